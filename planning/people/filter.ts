import { idsWithAncestors, type Outline } from '@/planning/outline/outline';
import { distinctPeople, includesPerson, isSamePerson, tasksOf } from '@/planning/people/names';
import { byId } from '@/planning/records';
import type { PersonFilter } from '@/types/people.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

export function filterFor(person: string, outlines: readonly Outline[]): PersonFilter {
  const others = outlines.flatMap(({ tasks, phases }) => [
    ...phases,
    ...tasks.filter(({ people }) => !includesPerson(people, person)),
  ]);
  return { person, hiddenIds: new Set(others.map(({ id }) => id)) };
}

export function showsTask({ person, hiddenIds }: PersonFilter, task: Task): boolean {
  return !hiddenIds.has(task.id) || includesPerson(task.people, person);
}

/** The ids of the rows that a filter shows, with the phases around them. */
export function shownIds(outline: Outline, filter: PersonFilter): Set<string> {
  return idsWithAncestors(outline, [
    ...outline.tasks.filter((task) => showsTask(filter, task)),
    ...outline.phases.filter(({ id }) => !filter.hiddenIds.has(id)),
  ]);
}

export function alsoShowing(filter: PersonFilter, rowId: string): PersonFilter {
  const hiddenIds = new Set(filter.hiddenIds);
  return hiddenIds.delete(rowId) ? { ...filter, hiddenIds } : filter;
}

/**
 * Keeps a project's filter on a person whose name has changed. That is read from the tasks, since
 * an Undo, a sync or an earlier version can bring it about as well as a renaming.
 */
export function withFilterRenamed(project: Project, previous: Project | undefined): Project {
  const { personFilter: filter, tasks } = project;
  if (!filter || !previous) return project;
  const gained = tasksOf(filter.person, previous.tasks).flatMap(({ id, people }) =>
    (byId(tasks).get(id)?.people ?? []).filter((name) => !people.includes(name)),
  );
  if (distinctPeople(gained).length !== 1) return project;
  const [person] = gained;
  const isRenamed =
    isSamePerson(person, filter.person) || tasksOf(filter.person, tasks).length === 0;
  return isRenamed ? { ...project, personFilter: { ...filter, person } } : project;
}
