import { isSameSpan } from '@/planning/dates/days';
import { isPush } from '@/planning/merge/stamps';
import { itemsText, phaseOf } from '@/planning/outline/outline';
import type { Row } from '@/planning/outline/rows';
import type { Change, Changes, EditOutcome } from '@/types/edit.types';
import type { Phase, Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

const added = <T>(changes: Change<T>[]) =>
  changes.flatMap(({ before, after }) => (after && !before ? [after] : []));
const removed = <T>(changes: Change<T>[]) =>
  changes.flatMap(({ before, after }) => (before && !after ? [before] : []));
const touched = <T>(changes: Change<T>[]) => changes.map(({ before, after }) => (after ?? before)!);

/** Of some phases, the first that is not inside another of them. */
const outermost = (phases: Phase[]) => phases.find((phase) => !phaseOf({ phases }, phase));

/** The id of the first phase or task that is new. */
export function addedRowId({ phases, tasks }: Changes): string | undefined {
  return (outermost(added(phases)) ?? added(tasks).at(0))?.id;
}

/**
 * The id of the phase or task where changes are best seen. Among many, it is the first from
 * `topRow` down, so that shifting a long plan does not lose the user's place in it.
 */
export function changedRowId(changes: Changes, rows: Row[], topRow: number): string | undefined {
  // What a deletion leaves behind, such as a task that lost its predecessor, is not its result.
  if (removed(changes.phases).length + removed(changes.tasks).length > 0) return undefined;

  const { checklist, reminders, images } = changes;
  const ids = new Set([
    ...touched(changes.phases).map(({ id }) => id),
    ...touched(changes.tasks.filter((change) => !isPush(change))).map(({ id }) => id),
    ...touched<{ taskId: string }>([...checklist, ...reminders, ...images]).map(
      ({ taskId }) => taskId,
    ),
    ...touched(changes.dependencies).map(({ toTaskId }) => toTaskId),
  ]);
  // Pull in moves tasks and edits none.
  if (ids.size === 0 && changes.settings.length === 0) {
    for (const { id } of touched(changes.tasks)) ids.add(id);
  }
  return rows.find(({ id }, index) => index >= topRow && ids.has(id))?.id ?? [...ids].at(0);
}

/** What an Undo or Redo did that a single row cannot show, or null when one row shows it all. */
export function describeUnseen({ changes, project }: EditOutcome): string | null {
  const tasksText = (tasks: Task[]) =>
    tasks.length === 1 ? `“${tasks[0].name}”` : countText(tasks.length, 'task');
  const changedIn = (differs: (before: Task, after: Task) => boolean) =>
    touched(changes.tasks.filter(({ before, after }) => before && after && differs(before, after)));

  const lostPhases = removed(changes.phases);
  const lostPhase = outermost(lostPhases);
  const lost = removed(changes.tasks);
  if (lostPhase) {
    const all = [...lost, ...lostPhases];
    const holdsAll = all.every(
      (item) => item === lostPhase || phaseOf({ phases: lostPhases }, item),
    );
    return holdsAll ? `Removed the phase “${lostPhase.name}”` : `Removed ${itemsText(all)}`;
  }
  if (lost.length > 0) return `Removed ${tasksText(lost)}`;

  const returned = added(changes.tasks);
  if (returned.length > 0) return `Brought back ${tasksText(returned)}`;
  if (changes.settings.length > 0) return 'Changed the project’s settings';
  if (removed(changes.baselines).length > 0) return 'Removed the baseline';
  if (changes.baselines.length > 0) return 'Brought back the baseline';

  const moved = changedIn((before, after) => !isSameSpan(before, after));
  if (moved.length > 1) return `Moved ${tasksText(moved)} back`;

  const ticked = changedIn((before, after) => before.done !== after.done);
  if (ticked.length > 1) {
    return `Marked ${tasksText(ticked)} ${ticked[0].done ? 'done' : 'not done'}`;
  }

  const taskIdByPart = {
    dependencies: touched(changes.dependencies).at(0)?.toTaskId,
    checklist: touched(changes.checklist).at(0)?.taskId,
    reminders: touched(changes.reminders).at(0)?.taskId,
    images: touched(changes.images).at(0)?.taskId,
    notes: changedIn((before, after) => before.notes !== after.notes).at(0)?.id,
  };
  for (const [part, taskId] of Object.entries(taskIdByPart)) {
    const task = taskId && project.tasks.find(({ id }) => id === taskId);
    if (task) return `Changed the ${part} of “${task.name}”`;
  }
  return null;
}
