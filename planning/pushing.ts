import { addWorkingDays, countWorkingDays, durationOf, spanFrom } from '@/planning/calendar';
import { graphOf, taskPositions } from '@/planning/graph';
import { byId } from '@/planning/records';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Project, Task } from '@/types/project.types';

type Schedule = Pick<Project, 'tasks' | 'dependencies' | 'updatedAt'>;

/** The first date after a predecessor's end and the lag. It may be a day off. */
export function earliestStart(calendar: WorkCalendar, end: Day, lagDays: number): Day {
  if (lagDays === 0) return end + 1;
  return addWorkingDays(calendar, end + 1, lagDays - 1) + 1;
}

/** By how many days a link is broken, as when its successor's date is fixed. */
export function overrunDays(calendar: WorkCalendar, from: Span, to: Span, lagDays: number): number {
  const earliest = earliestStart(calendar, from.end, lagDays);
  if (earliest <= to.start) return 0;
  return countWorkingDays(calendar, to.start, earliest - 1) || earliest - to.start;
}

/**
 * Moves tasks later until the links around the changed tasks hold, in one pass. Links elsewhere are
 * left alone, so that a change of calendar never surfaces as a jump after an unrelated edit.
 */
export function pushTasks(
  schedule: Schedule,
  changedIds: readonly string[],
  calendar: WorkCalendar,
): Task[] {
  if (changedIds.length === 0) return schedule.tasks;
  const graph = graphOf(schedule.dependencies);
  const changedNodes = changedIds.flatMap((id) => graph.nodes.get(id) ?? []);
  if (changedNodes.length === 0) return schedule.tasks;

  const hasChanged = new Uint8Array(graph.nodes.size);
  for (const node of changedNodes) hasChanged[node.index] = 1;
  const tasks = schedule.tasks.slice();
  const positions = taskPositions(graph, tasks);

  for (const { index, incoming } of graph.sorted) {
    const task = tasks[positions[index]];
    let earliest = task.start;
    for (let edge = 0; edge < incoming.length; edge++) {
      const { from, link } = incoming[edge];
      if (!hasChanged[from.index] && !hasChanged[index]) continue;
      const allowed = earliestStart(calendar, tasks[positions[from.index]].end, link.lagDays);
      if (allowed > earliest) earliest = allowed;
    }
    if (earliest === task.start || task.isFixed) continue;

    const { start, end } = spanFrom(calendar, earliest, durationOf(calendar, task));
    tasks[positions[index]] = { ...task, start, end, pushedAt: schedule.updatedAt };
    hasChanged[index] = 1;
  }
  return tasks;
}

/** The predecessor that decides how early a task can start. */
export function decidingPredecessor(
  project: Project,
  taskId: string,
  calendar: WorkCalendar,
): { task: Task; lagDays: number; earliest: Day } | null {
  let deciding = null;
  for (const { link } of graphOf(project.dependencies).nodes.get(taskId)?.incoming ?? []) {
    const task = byId(project.tasks).get(link.fromTaskId)!;
    const earliest = earliestStart(calendar, task.end, link.lagDays);
    if (!deciding || earliest > deciding.earliest) {
      deciding = { task, lagDays: link.lagDays, earliest };
    }
  }
  return deciding;
}
