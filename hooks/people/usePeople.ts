import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/hooks/useApp';
import { initialsAmong, initialsOf } from '@/planning/people/initials';
import { booksPeople } from '@/planning/people/jobs';
import { alphabetical, distinctPeople, peopleOn, personKey } from '@/planning/people/names';
import type { ProjectsState } from '@/stores/projects.store';
import type { Project } from '@/types/project.types';
import { memoize } from '@/utils/memoize';

type Loaded = ProjectsState['loaded'];

function peopleIn(projects: Project[]): string[] {
  return alphabetical(distinctPeople(projects.flatMap(({ tasks }) => peopleOn(tasks))));
}

const namesIn = memoize((loaded: Loaded) => peopleIn(Object.values(loaded)));
const activeNamesIn = memoize((loaded: Loaded) =>
  peopleIn(Object.values(loaded).filter(booksPeople)),
);
const initialsIn = memoize((loaded: Loaded) => initialsAmong(namesIn(loaded)));

/** The names used in any project, in alphabetical order. */
export function useKnownPeople(): string[] {
  return useStore(
    useStores().projects,
    useShallow((state) => namesIn(state.loaded)),
  );
}

/** The names used in projects that are not archived, in alphabetical order. */
export function useActivePeople(): string[] {
  return useStore(
    useStores().projects,
    useShallow((state) => activeNamesIn(state.loaded)),
  );
}

/** A person has the same initials in every project. */
export function useInitials(name: string): string {
  const { projects } = useStores();
  const known = useStore(projects, (state) => initialsIn(state.loaded).get(personKey(name)));
  return known ?? initialsOf(name);
}
