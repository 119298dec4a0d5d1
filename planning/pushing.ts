import { addWorkingDays, countWorkingDays, durationOf, spanFrom } from '@/planning/calendar';
import { ALLOWED_DAYS } from '@/planning/days';
import { graphOf, taskPositions } from '@/planning/graph';
import { byId, movedTask } from '@/planning/records';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

type Schedule = Pick<Project, 'tasks' | 'dependencies' | 'updatedAt'>;

/** The first date after a predecessor's end and the lag. It may be a day off. */
export function earliestStart(calendar: WorkCalendar, end: Day, lagDays: number): Day {
  if (lagDays === 0) return end + 1;
  return addWorkingDays(calendar, end, lagDays) + 1;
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
  const changedNodes = [...new Set(changedIds)].flatMap((id) => graph.nodes.get(id) ?? []);
  if (changedNodes.length === 0) return schedule.tasks;

  const tasks = schedule.tasks.slice();
  const positions = taskPositions(graph, tasks);
  const hasChanged = new Uint8Array(graph.nodes.size);
  const earliest = new Int32Array(graph.nodes.size).fill(ALLOWED_DAYS.start);

  for (const { index, incoming } of changedNodes) {
    hasChanged[index] = 1;
    for (const { from, lagDays } of incoming) {
      const allowed = earliestStart(calendar, tasks[positions[from.index]].end, lagDays);
      earliest[index] = Math.max(earliest[index], allowed);
    }
  }

  // Counted loops, because without a JIT an iterator costs more than the work in it.
  const { sorted } = graph;
  const { updatedAt } = schedule;
  for (let turn = 0; turn < sorted.length; turn++) {
    const { index, outgoing } = sorted[turn];
    const position = positions[index];
    const start = earliest[index];
    let task = tasks[position];
    if (start > task.start && !task.isFixed) {
      task = movedTask(task, spanFrom(calendar, start, durationOf(calendar, task)), updatedAt);
      tasks[position] = task;
    } else if (!hasChanged[index]) {
      continue;
    }
    for (let edge = 0; edge < outgoing.length; edge++) {
      const { toIndex, lagDays } = outgoing[edge];
      const allowed = earliestStart(calendar, task.end, lagDays);
      if (allowed > earliest[toIndex]) earliest[toIndex] = allowed;
    }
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
