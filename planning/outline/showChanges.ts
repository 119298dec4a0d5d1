import { addedIn, deletedIn, touchedIn } from '@/planning/changes';
import { isPush } from '@/planning/merge/stamps';
import { outermostPhase } from '@/planning/outline/outline';
import type { Row } from '@/planning/outline/rows';
import type { Changes } from '@/types/edit.types';

/** The id of the first phase or task that is new. */
export function addedRowId({ phases, tasks }: Changes): string | undefined {
  return (outermostPhase(addedIn(phases)) ?? addedIn(tasks).at(0))?.id;
}

/**
 * The id of the phase or task where changes are best seen. Among many, it is the first from
 * `topRow` down, so that shifting a long plan does not lose the user's place in it.
 */
export function changedRowId(changes: Changes, rows: Row[], topRow: number): string | undefined {
  // What a deletion leaves behind, such as a task that lost its predecessor, is not its result.
  if (deletedIn(changes.phases).length + deletedIn(changes.tasks).length > 0) return undefined;

  const { checklist, reminders, images } = changes;
  const ids = new Set([
    ...touchedIn(changes.phases).map(({ id }) => id),
    ...touchedIn(changes.tasks.filter((change) => !isPush(change))).map(({ id }) => id),
    ...touchedIn<{ taskId: string }>([...checklist, ...reminders, ...images]).map(
      ({ taskId }) => taskId,
    ),
    ...touchedIn(changes.dependencies).map(({ toTaskId }) => toTaskId),
  ]);
  // Pull in moves tasks and edits none.
  if (ids.size === 0 && changes.settings.length === 0) {
    for (const { id } of touchedIn(changes.tasks)) ids.add(id);
  }
  return rows.find(({ id }, index) => index >= topRow && ids.has(id))?.id ?? [...ids].at(0);
}
