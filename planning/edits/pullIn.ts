import { replaceRecords } from '@/planning/changes';
import { taskCalendar, workingDayAt, workingDayNumber } from '@/planning/dates/calendar';
import { earliestStart } from '@/planning/dependencies/gaps';
import { graphOf, taskPositions, type GraphNode } from '@/planning/dependencies/graph';
import { isPushable, landingFrom } from '@/planning/dependencies/pushing';
import { isPush } from '@/planning/merge/stamps';
import { byId, pickByIds } from '@/planning/records';
import { movedTask } from '@/planning/taskFields';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Changes, Edit, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

export function isDoneEarly(task: Task, today: Day): boolean {
  return task.done && task.end > today;
}

/**
 * Brings forward what follows some tasks. Their direct successors go to their earliest day, and later
 * tasks keep the spare days that they had. A task that was finished before its end then ends today.
 */
export function pullIn(taskIds: readonly string[], today: Day): Edit {
  const ids = new Set(taskIds);
  const edit: Edit = (project) => {
    const endedToday = pickByIds(project.tasks, taskIds)
      .filter((task) => isDoneEarly(task, today))
      .map((task) => movedTask(task, { start: Math.min(task.start, today), end: today }));
    return { ...project, tasks: replaceRecords(project.tasks, byId(endedToday)) };
  };
  edit.moveAfterwards = (project, calendar) =>
    pullTasks(project, calendar, today, taskIds, (from, to, gap) => {
      if (ids.has(to.id)) return Infinity;
      return ids.has(from.id) ? 0 : spareDays(calendar, from, to, gap);
    });
  return edit;
}

/** Wins back the days that a change of calendar has freed. The spare days from before it survive. */
export function pullInSince(before: Project, calendarBefore: WorkCalendar, today: Day): Edit {
  const tasksBefore = byId(before.tasks);
  const asBefore = (task: Task) => tasksBefore.get(task.id) ?? task;
  const edit: Edit = (project) => project;
  edit.moveAfterwards = (project, calendar) =>
    pullTasks(project, calendar, today, [...tasksBefore.keys()], (from, to, gap) =>
      spareDays(calendarBefore, asBefore(from), asBefore(to), gap),
    );
  return edit;
}

/** How many days of its own calendar a task starts later than one predecessor allows. */
function spareDays(calendar: WorkCalendar, from: Task, to: Task, gap: number): number {
  const own = taskCalendar(calendar, to);
  const allowed = earliestStart(calendar, from.end, gap);
  return workingDayNumber(own, to.start) - workingDayNumber(own, allowed);
}

/**
 * Moves a task earlier when one of its dependencies has more spare days than it is to keep, as far
 * as its other dependencies and today allow. `daysToKeep` is given the tasks as they are in `project`.
 * It looks only at the tasks of `firstIds`, their successors, and those of a task that it has moved.
 */
function pullTasks(
  project: Project,
  calendar: WorkCalendar,
  today: Day,
  firstIds: readonly string[],
  daysToKeep: (from: Task, to: Task, gap: number) => number,
): Task[] {
  const graph = graphOf(project.dependencies);
  const positions = taskPositions(graph, project.tasks);
  const tasks = project.tasks.slice();

  /** Counts in the numbers of the task's own working days. */
  function pulledStart(task: Task, { incoming }: GraphNode): Day {
    const own = taskCalendar(calendar, task);
    let wanted = Infinity;
    let earliest = workingDayNumber(own, today);
    for (const { from, gap } of incoming) {
      const position = positions[from.index];
      const allowed = workingDayNumber(own, earliestStart(calendar, tasks[position].end, gap));
      const withDaysKept = allowed + daysToKeep(project.tasks[position], task, gap);
      earliest = Math.max(earliest, allowed);
      wanted = Math.min(wanted, withDaysKept);
    }
    return wanted === Infinity ? task.start : workingDayAt(own, Math.max(earliest, wanted));
  }

  const reached = new Set(firstIds.flatMap((id) => graph.nodes.get(id) ?? []));
  const reachSuccessors = (node: GraphNode) => node.outgoing.forEach(({ to }) => reached.add(to));
  [...reached].forEach(reachSuccessors);

  for (const node of graph.sorted) {
    if (!reached.has(node)) continue;
    const position = positions[node.index];
    const task = tasks[position];
    if (!isPushable(task) || task.progress > 0) continue;
    const start = pulledStart(task, node);
    if (start < task.start) {
      tasks[position] = movedTask(task, landingFrom(calendar, task, start), project.updatedAt);
      reachSuccessors(node);
    }
  }
  return tasks;
}

/** The tasks that a person has just shortened, moved earlier or finished before their end. */
export function idsEndingSooner(changes: Changes, today: Day): string[] {
  const ids: string[] = [];
  for (const change of changes.tasks) {
    const { before, after } = change;
    if (!before || !after) continue;
    const isTickedEarly = !before.done && isDoneEarly(after, today);
    if (isTickedEarly || (after.end < before.end && !isPush(change))) ids.push(after.id);
  }
  return ids;
}

export function countPulledIn({ changes }: EditOutcome): number {
  return changes.tasks.filter(isPush).length;
}
