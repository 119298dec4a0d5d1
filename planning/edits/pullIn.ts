import { taskCalendar, workingDayAt, workingDayNumber } from '@/planning/dates/calendar';
import { earliestStart } from '@/planning/dependencies/gaps';
import { graphOf, taskPositions, type GraphNode } from '@/planning/dependencies/graph';
import { isPushable, landingFrom } from '@/planning/dependencies/pushing';
import { isPush } from '@/planning/merge/stamps';
import { movedTask } from '@/planning/records';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Changes, Edit, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

export function isDoneEarly(task: Task, today: Day): boolean {
  return task.done && task.end > today;
}

/** Brings forward what follows some tasks. One that was finished before its end then ends today. */
export function pullIn(taskIds: readonly string[], today: Day): Edit {
  const ids = new Set(taskIds);
  const edit: Edit = (project) => ({
    ...project,
    tasks: project.tasks.map((task) =>
      isDoneEarly(task, today) && ids.has(task.id)
        ? movedTask(task, { start: Math.min(task.start, today), end: today })
        : task,
    ),
  });
  edit.moveAfterwards = (project, calendar) => pullSuccessors(project, ids, today, calendar);
  return edit;
}

/**
 * The direct successors go to their earliest day. Each later task gains as many days as a
 * predecessor of it did, so that the room which was left before it survives.
 */
function pullSuccessors(
  project: Project,
  taskIds: ReadonlySet<string>,
  today: Day,
  calendar: WorkCalendar,
): Task[] {
  const graph = graphOf(project.dependencies);
  const positions = taskPositions(graph, project.tasks);
  const tasks = project.tasks.slice();

  /** Counts in the numbers of the task's own working days. */
  function pulledStart(task: Task, { incoming }: GraphNode): Day {
    const own = taskCalendar(calendar, task);
    let earliest = workingDayNumber(own, today);
    let gain = 0;
    // A counted loop, because without a JIT an iterator costs more than the work in it.
    for (let edge = 0; edge < incoming.length; edge++) {
      const { from, gap } = incoming[edge];
      const position = positions[from.index];
      const allowed = workingDayNumber(own, earliestStart(calendar, tasks[position].end, gap));
      const allowedBefore = taskIds.has(from.taskId)
        ? Infinity
        : workingDayNumber(own, earliestStart(calendar, project.tasks[position].end, gap));
      if (allowed > earliest) earliest = allowed;
      if (allowedBefore - allowed > gain) gain = allowedBefore - allowed;
    }
    return workingDayAt(own, Math.max(earliest, workingDayNumber(own, task.start) - gain));
  }

  for (const node of graph.sorted) {
    const position = positions[node.index];
    const task = tasks[position];
    if (!isPushable(task) || task.progress > 0 || taskIds.has(task.id)) continue;
    const start = pulledStart(task, node);
    if (start < task.start) {
      tasks[position] = movedTask(task, landingFrom(calendar, task, start), project.updatedAt);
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
