import {
  durationOf,
  taskCalendar,
  workingDayAt,
  workingDayNumber,
} from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { latestEnd } from '@/planning/dependencies/gaps';
import { graphOf, taskPositions } from '@/planning/dependencies/graph';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

/**
 * By task id, how many days of its own calendar each task can slip before the project's end moves
 * or a fixed date is overrun. Tasks with none are the critical path.
 */
export function slackByTask(
  { tasks, dependencies }: Pick<Project, 'tasks' | 'dependencies'>,
  calendar: WorkCalendar,
): Map<string, number> {
  function slackUntil(task: Task, lastDay: Day): number {
    const own = taskCalendar(calendar, task);
    const days = workingDayNumber(own, lastDay + 1) - workingDayNumber(own, task.start);
    return Math.max(0, days - durationOf(own, task));
  }

  function latestStart(task: Task, days: number): Day {
    if (task.isFixed || days === 0) return task.start;
    const own = taskCalendar(calendar, task);
    return workingDayAt(own, workingDayNumber(own, task.start) + days);
  }

  const projectEnd = overallSpan(tasks)?.end ?? 0;
  const graph = graphOf(dependencies);
  const positions = taskPositions(graph, tasks);
  const lastDays = new Int32Array(graph.nodes.size).fill(projectEnd);
  const slack = new Map<string, number>();

  for (const { index, incoming } of graph.sorted.slice().reverse()) {
    const task = tasks[positions[index]];
    const days = slackUntil(task, lastDays[index]);
    slack.set(task.id, days);
    // A finished task is never pushed, so no delay passes through it.
    if (task.done) continue;
    const start = latestStart(task, days);
    for (const { from, gap } of incoming) {
      lastDays[from.index] = Math.min(lastDays[from.index], latestEnd(calendar, start, gap));
    }
  }

  for (const task of tasks) {
    if (!slack.has(task.id)) slack.set(task.id, slackUntil(task, projectEnd));
  }
  return slack;
}
