import { replaceRecords } from '@/planning/changes';
import { taskCalendar, workingDayOnOrAfter } from '@/planning/dates/calendar';
import { decidingPredecessor, isPushable, pushTasks } from '@/planning/dependencies/pushing';
import { byId } from '@/planning/records';
import { movedTask } from '@/planning/taskFields';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

interface Move {
  before: Task;
  after: Task;
}

function startsEarlier(change: Change<Task>): change is Move {
  return !!change.before && !!change.after && change.after.start < change.before.start;
}

/**
 * When only the start was moved, and further back than a predecessor allows, it stops on the
 * earliest day. A push would keep the longer duration, and so move the end, which nobody asked for.
 */
function withStartsStopped(project: Project, moves: Move[], calendar: WorkCalendar): Project {
  const stopped = new Map<string, Task>();
  for (const { before, after } of moves) {
    if (after.end !== before.end || !isPushable(after)) continue;
    const earliest = decidingPredecessor(project, after.id, calendar)?.earliest;
    if (earliest === undefined || earliest <= after.start) continue;
    // Even the old start is too early, so the task is pushed whole, with its new duration.
    if (earliest > before.start) continue;
    const first = workingDayOnOrAfter(taskCalendar(calendar, after), earliest);
    const start = Math.min(first, before.start);
    stopped.set(after.id, movedTask(after, { start, end: after.end }));
  }
  return { ...project, tasks: replaceRecords(project.tasks, stopped) };
}

/**
 * Lands each task that a person put too early on its earliest day. This comes before stamping, so
 * that a task which ends up just as it was counts as not edited.
 */
export function holdBack(
  edited: Project,
  changes: Change<Task>[],
  calendar: WorkCalendar,
): { project: Project; heldBy?: Task } {
  const moves = changes.filter(startsEarlier);
  if (moves.length === 0) return { project: edited };

  const movedIds = moves.map(({ after }) => after.id);
  const tasks = pushTasks(withStartsStopped(edited, moves, calendar), movedIds, calendar);
  const held = new Map<string, Task>();
  for (const { after } of moves) {
    const landing = byId(tasks).get(after.id)!;
    if (landing !== after) held.set(after.id, movedTask(after, landing));
  }

  const [firstId] = held.keys();
  return {
    project: { ...edited, tasks: replaceRecords(edited.tasks, held) },
    heldBy: decidingPredecessor({ ...edited, tasks }, firstId, calendar)?.task,
  };
}
