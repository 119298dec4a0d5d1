import { durationOf, workingDayNumber } from '@/planning/calendar';
import { overallSpan } from '@/planning/days';
import { graphOf, taskPositions } from '@/planning/graph';
import type { Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

/** The days that a predecessor can slip before it reaches its successor. */
export function linkGap(calendar: WorkCalendar, from: Span, to: Span, lagDays: number): number {
  const gap = workingDayNumber(calendar, to.start) - workingDayNumber(calendar, from.end + 1);
  return Math.max(0, gap - lagDays);
}

/**
 * By task id, how many days of the calendar each task can slip before the project's end moves or a
 * fixed date is overrun. Tasks with none are the critical path.
 */
export function slackByTask(
  { tasks, dependencies }: Pick<Project, 'tasks' | 'dependencies'>,
  calendar: WorkCalendar,
): Map<string, number> {
  const afterEnd = workingDayNumber(calendar, (overallSpan(tasks)?.end ?? 0) + 1);
  const starts = tasks.map((task) => workingDayNumber(calendar, task.start));
  const durations = tasks.map((task) => durationOf(calendar, task));
  const roomBefore = (limit: number, position: number) =>
    Math.max(0, limit - starts[position] - durations[position]);
  const slack = tasks.map((_, position) => roomBefore(afterEnd, position));

  const graph = graphOf(dependencies);
  const positions = taskPositions(graph, tasks);
  for (const node of graph.sorted.slice().reverse()) {
    const position = positions[node.index];
    for (const { to, link } of node.outgoing) {
      const next = positions[to.index];
      const latestStart = starts[next] + (tasks[next].isFixed ? 0 : slack[next]);
      slack[position] = Math.min(slack[position], roomBefore(latestStart - link.lagDays, position));
    }
  }

  const byTask = new Map<string, number>();
  tasks.forEach((task, position) => byTask.set(task.id, slack[position]));
  return byTask;
}
