import { authorsOf, seenUpTo, stampOf, stampsOf } from '@/planning/merge/stamps';
import { byId, taskIdsOf } from '@/planning/records';
import type { Project, Seen } from '@/types/project.types';
import type { Stamp, Stamped, Tombstone } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

export function phaseIdOf(record: Stamped & { phaseId?: string | null }): string | null {
  return record.phaseId ?? null;
}

/**
 * Some edits arrive and are never on screen: a dependency on a task that had been deleted by then,
 * or a move of such a task into a phase. By the id of the other task or the phase, this gives the
 * time of each device's first.
 */
const firstHiddenEdits = memoize((tombstones: Tombstone[]) => {
  const firsts = new Map<string, Seen>();

  /** Notes edits under each of `ownerIds`, unless whoever deleted one of `hiddenWith` had seen them. */
  function note(edits: Stamp[], hiddenWith: string[], ownerIds: string[]) {
    const deletions = hiddenWith.flatMap((id) => byId(tombstones).get(id)?.stamp ?? []);
    for (const [device, at] of edits.flatMap((edit) => Object.entries(authorsOf(edit)))) {
      if (deletions.some((deletion) => seenUpTo(deletion, device) >= at)) continue;
      for (const id of ownerIds) {
        const known = firsts.get(id);
        firsts.set(id, { ...known, [device]: Math.min(at, known?.[device] ?? at) });
      }
    }
  }

  for (const { id, kind, stamp, record } of tombstones) {
    if (!record) continue;
    const [taskIds, phaseId] = [taskIdsOf(record), phaseIdOf(record)];
    if (kind === 'dependencies' && !stamp) note(stampsOf(record), taskIds, taskIds);
    if (phaseId) note([stampOf(record, 'place')], [id], [phaseId]);
  }
  return firsts;
});

/**
 * `seen` without some edits, given by their device and time. One time stands for all of a device's
 * work, so its later edits count as unseen too. At worst their author is offered something that was
 * replaced knowingly.
 */
export function seenBefore(seen: Seen, unseen: Seen): Seen {
  const earlier = Object.entries(seen).map(([device, at]) => [
    device,
    Math.min(at, (unseen[device] ?? Infinity) - 1),
  ]);
  return Object.fromEntries(earlier);
}

/** By device, the time up to which its work on a record has been on this device's screen. */
export function seenOnScreen(project: Project, recordId: string): Seen {
  const hidden = firstHiddenEdits(project.tombstones).get(recordId);
  return hidden ? seenBefore(project.seen, hidden) : project.seen;
}
