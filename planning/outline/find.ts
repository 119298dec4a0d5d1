import type { Task } from '@/types/records.types';
import { memoize } from '@/utils/memoize';
import { foldText, matcherFor } from '@/utils/searchText';

export interface Search {
  query: string;
  notDone: boolean;
  late: boolean;
  milestones: boolean;
}

const searchableText = memoize((task: Task) => foldText(`${task.name}\n${task.notes}`));

/** The tasks whose name and notes hold every word of a query. */
export function matchingTasks(tasks: Task[], query: string): Task[] {
  if (query.trim() === '') return tasks;
  const matches = matcherFor(query);
  return tasks.filter((task) => matches(searchableText(task)));
}

export function findTasks(tasks: Task[], search: Search, isLate: (task: Task) => boolean): Task[] {
  const filtered = tasks.filter(
    (task) =>
      (!search.notDone || !task.done) &&
      (!search.milestones || task.isMilestone) &&
      (!search.late || isLate(task)),
  );
  return matchingTasks(filtered, search.query);
}

/** The tasks that one could be made to follow: those above it, nearest first, then those below. */
export function likelyPredecessors(
  tasks: Task[],
  taskId: string,
  predecessorIds: string[],
): Task[] {
  const found = tasks.findIndex(({ id }) => id === taskId);
  const index = found < 0 ? tasks.length : found;
  const taken = new Set(predecessorIds);
  return tasks
    .slice(0, index)
    .reverse()
    .concat(tasks.slice(index + 1))
    .filter(({ id }) => !taken.has(id));
}
