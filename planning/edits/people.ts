import { distinctPeople, includesPerson, isSamePerson } from '@/planning/people/names';
import type { Edit } from '@/types/edit.types';
import type { PeopleChange } from '@/types/people.types';
import type { Task } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';

function settingPeople(peopleFor: (task: Task) => string[]): Edit {
  return (project) => ({
    ...project,
    tasks: project.tasks.map((task) => {
      const people = peopleFor(task);
      return isEqual(people, task.people) ? task : { ...task, people };
    }),
  });
}

export function withPeopleChange(people: string[], { added, removed }: PeopleChange): string[] {
  return distinctPeople([...people, ...added]).filter((name) => !includesPerson(removed, name));
}

export function changePeople(taskIds: readonly string[], change: PeopleChange): Edit {
  const chosen = new Set(taskIds);
  return settingPeople(({ id, people }) =>
    chosen.has(id) ? withPeopleChange(people, change) : people,
  );
}

/** Where the new name is someone else's, the two become one person. */
export function renamePerson(from: string, to: string): Edit {
  return settingPeople(({ people }) =>
    includesPerson(people, from)
      ? distinctPeople(people.map((name) => (isSamePerson(name, from) ? to : name)))
      : people,
  );
}
