import { addedIn, deletedIn, touchedIn } from '@/planning/changes';
import { isSameSpan } from '@/planning/dates/days';
import { itemsText, outermostPhase, phaseOf } from '@/planning/outline/outline';
import type { EditOutcome } from '@/types/edit.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

/** What an Undo or Redo did that a single row cannot show, or null when one row shows it all. */
export function describeUndo(
  { changes, project }: EditOutcome,
  direction: 'undo' | 'redo',
): string | null {
  const tasksText = (tasks: Task[]) =>
    tasks.length === 1 ? `“${tasks[0].name}”` : countText(tasks.length, 'task');
  const changedIn = (differs: (before: Task, after: Task) => boolean) =>
    touchedIn(
      changes.tasks.filter(({ before, after }) => before && after && differs(before, after)),
    );

  const deletedPhases = deletedIn(changes.phases);
  const deletedPhase = outermostPhase(deletedPhases);
  const deletedTasks = deletedIn(changes.tasks);
  if (deletedPhase) {
    const all = [...deletedTasks, ...deletedPhases];
    const holdsAll = all.every(
      (item) => item === deletedPhase || phaseOf({ phases: deletedPhases }, item),
    );
    return holdsAll ? `Removed the phase “${deletedPhase.name}”` : `Removed ${itemsText(all)}`;
  }
  if (deletedTasks.length > 0) return `Removed ${tasksText(deletedTasks)}`;

  const returned = addedIn(changes.tasks);
  if (returned.length > 0) return `Brought back ${tasksText(returned)}`;
  if (changes.settings.length > 0) return 'Changed the project’s settings';
  if (deletedIn(changes.baselines).length > 0) return 'Removed the baseline';
  if (changes.baselines.length > 0) return 'Brought back the baseline';

  const moved = changedIn((before, after) => !isSameSpan(before, after));
  if (moved.length > 1) {
    return direction === 'undo'
      ? `Moved ${tasksText(moved)} back`
      : `Moved ${tasksText(moved)} again`;
  }

  const ticked = changedIn((before, after) => before.done !== after.done);
  if (ticked.length > 1) {
    return `Marked ${tasksText(ticked)} ${ticked[0].done ? 'done' : 'not done'}`;
  }

  const taskIdByPart = {
    dependencies: touchedIn(changes.dependencies).at(0)?.toTaskId,
    checklist: touchedIn(changes.checklist).at(0)?.taskId,
    reminders: touchedIn(changes.reminders).at(0)?.taskId,
    images: touchedIn(changes.images).at(0)?.taskId,
    notes: changedIn((before, after) => before.notes !== after.notes).at(0)?.id,
  };
  for (const [part, taskId] of Object.entries(taskIdByPart)) {
    const task = taskId && project.tasks.find(({ id }) => id === taskId);
    if (task) return `Changed the ${part} of “${task.name}”`;
  }
  return null;
}
