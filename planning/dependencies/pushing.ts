import { durationOf, spanFrom, taskCalendar } from '@/planning/dates/calendar';
import { ALLOWED_DAYS } from '@/planning/dates/days';
import { earliestStart } from '@/planning/dependencies/gaps';
import { graphOf, taskPositions } from '@/planning/dependencies/graph';
import { byId } from '@/planning/records';
import { movedTask } from '@/planning/taskFields';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

type PushedPlan = Pick<Project, 'tasks' | 'dependencies' | 'updatedAt'>;

/** A fixed date is on its day on purpose, and a finished task's dates record what happened. */
export function isPushable(task: Task): boolean {
  return !task.isFixed && !task.done;
}

/** Where a task lands, with its duration, when it may start on a given day. */
export function landingFrom(calendar: WorkCalendar, task: Task, earliest: Day): Span {
  const own = taskCalendar(calendar, task);
  return spanFrom(own, earliest, durationOf(own, task));
}

/**
 * Moves tasks later until the dependencies around the changed tasks hold, in one pass. Others are
 * left alone, so that one which Keep dates left broken moves nothing after an unrelated edit.
 */
export function pushTasks(
  plan: PushedPlan,
  changedIds: readonly string[],
  calendar: WorkCalendar,
): Task[] {
  if (changedIds.length === 0) return plan.tasks;
  const graph = graphOf(plan.dependencies);
  if (!changedIds.some((id) => graph.nodes.has(id))) return plan.tasks;

  const tasks = plan.tasks.slice();
  const positions = taskPositions(graph, tasks);
  const hasChanged = new Uint8Array(graph.nodes.size);
  const earliest = new Int32Array(graph.nodes.size).fill(ALLOWED_DAYS.start);

  for (const id of changedIds) {
    const node = graph.nodes.get(id);
    if (!node || hasChanged[node.index]) continue;
    const { index, incoming } = node;
    hasChanged[index] = 1;
    for (const { from, gap } of incoming) {
      // The pass below starts from every changed task.
      if (hasChanged[from.index]) continue;
      const allowed = earliestStart(calendar, tasks[positions[from.index]].end, gap);
      earliest[index] = Math.max(earliest[index], allowed);
    }
  }

  // Counted loops, because without a JIT an iterator costs more than the work in it.
  for (let turn = 0; turn < graph.sorted.length; turn++) {
    const { index, outgoing } = graph.sorted[turn];
    const position = positions[index];
    const start = earliest[index];
    let task = tasks[position];
    if (start > task.start && isPushable(task)) {
      task = movedTask(task, landingFrom(calendar, task, start), plan.updatedAt);
      tasks[position] = task;
    } else if (!hasChanged[index]) {
      continue;
    }
    for (let edge = 0; edge < outgoing.length; edge++) {
      const { to, gap } = outgoing[edge];
      earliest[to.index] = Math.max(earliest[to.index], earliestStart(calendar, task.end, gap));
    }
  }
  return tasks;
}

/** For a plan that is being made, in which every dependency must hold. */
export function withAllPushed(project: Project, calendar: WorkCalendar): Project {
  const ids = project.tasks.map(({ id }) => id);
  return { ...project, tasks: pushTasks(project, ids, calendar) };
}

/** The predecessor that decides how early a task can start. */
export function decidingPredecessor(
  project: Project,
  taskId: string,
  calendar: WorkCalendar,
): { task: Task; gap: number; earliest: Day } | null {
  let deciding = null;
  for (const { from, gap } of graphOf(project.dependencies).nodes.get(taskId)?.incoming ?? []) {
    const task = byId(project.tasks).get(from.taskId);
    // The dependencies of an open editor can name a task that someone else has since deleted.
    if (!task) continue;
    const earliest = earliestStart(calendar, task.end, gap);
    if (!deciding || earliest > deciding.earliest) {
      deciding = { task, gap, earliest };
    }
  }
  return deciding;
}
