import { idsWithAncestors, type Outline } from '@/planning/outline/outline';
import { includesPerson } from '@/planning/people/names';
import type { PersonFilter } from '@/types/people.types';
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
