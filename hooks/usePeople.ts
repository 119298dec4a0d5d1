import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/hooks/useApp';
import { initialsAmong, initialsOf } from '@/planning/people/initials';
import { alphabetical, distinctPeople, peopleOn, personKey } from '@/planning/people/names';
import type { ProjectsState } from '@/stores/projects.store';
import { memoize } from '@/utils/memoize';

type Loaded = ProjectsState['loaded'];

const namesIn = memoize((loaded: Loaded) =>
  alphabetical(distinctPeople(Object.values(loaded).flatMap(({ tasks }) => peopleOn(tasks)))),
);
const initialsIn = memoize((loaded: Loaded) => initialsAmong(namesIn(loaded)));

/** The names used in any project, in alphabetical order. */
export function useKnownPeople(): string[] {
  return useStore(
    useStores().projects,
    useShallow((state) => namesIn(state.loaded)),
  );
}

/** A person has the same initials in every project. */
export function useInitials(name: string): string {
  const { projects } = useStores();
  const known = useStore(projects, (state) => initialsIn(state.loaded).get(personKey(name)));
  return known ?? initialsOf(name);
}
