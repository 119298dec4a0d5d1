import { distinctPeople, includesPerson, isSamePerson } from '@/planning/people/names';
import type { Edit } from '@/types/edit.types';
import type { PeopleChange } from '@/types/people.types';
import type { Task } from '@/types/records.types';

export function withPeopleChange(people: string[], { added, removed }: PeopleChange): string[] {
  return distinctPeople([...people, ...added]).filter((name) => !includesPerson(removed, name));
}

/** Where the new name is someone else's, the two become one person. */
export function renamePerson(from: string, to: string): Edit {
  function renamed(task: Task): Task {
    if (!includesPerson(task.people, from)) return task;
    const names = task.people.map((name) => (isSamePerson(name, from) ? to : name));
    return { ...task, people: distinctPeople(names) };
  }
  return (project) => ({ ...project, tasks: project.tasks.map(renamed) });
}
