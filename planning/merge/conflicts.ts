import { diffProjects, replaceRecords } from '@/planning/changes';
import { linkLike, withoutClashes } from '@/planning/merge/links';
import { compareStamps, looksAlike, ownerIdsOf } from '@/planning/merge/versions';
import { RECORD_KINDS, byId, recordsOf, withRecords, withoutOrphans } from '@/planning/records';
import type { Change, Edit, EditContext } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Stamped } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

/** The edits made on this device that are in `local` and were set aside on the way to `merged`. */
export function findConflicts(
  local: Project,
  merged: Project,
  { deviceId, now }: Pick<EditContext, 'deviceId' | 'now'>,
): Conflict[] {
  function isUnseenBy(winner: Stamped, loser: Stamped): boolean {
    const myEdit = loser.stamp.seen[deviceId] ?? 0;
    const seen = winner.stamp.seen[deviceId] ?? 0;
    // A later edit under our own id is from a phone restored from the same backup, and that phone
    // cannot have seen what never left this one.
    const isUnsent = loser.stamp.deviceId === deviceId && myEdit > (local.drive?.sentUpTo ?? 0);
    return seen < myEdit || (seen > myEdit && isUnsent);
  }

  function causeOf({ before, after }: Change<Stamped>, loser: Stamped): Conflict['cause'] | null {
    const winner = after ?? byId(merged.tombstones).get(loser.id)!;
    const isMine = loser.stamp.deviceId === deviceId;
    if (!after && compareStamps(winner, loser) === 0) return isMine ? 'dropped' : null;
    if (!isUnseenBy(winner, loser) || (!before && !isMine)) return null;
    return before && after && looksAlike(before, after) ? null : 'overwritten';
  }

  const changes = diffProjects(local, merged);
  const conflicts: Conflict[] = [];
  for (const kind of RECORD_KINDS) {
    for (const change of changes[kind]) {
      const loser = change.before ?? byId(local.tombstones).get(change.after!.id);
      const cause = loser && causeOf(change, loser);
      if (!cause) continue;
      conflicts.push({
        id: `${loser.id}@${loser.stamp.updatedAt}@${loser.stamp.deviceId}`,
        kind,
        recordId: loser.id,
        cause,
        mine: change.before ?? null,
        tasks: ownerIdsOf(loser).map((id) => byId(local.tasks).get(id)!),
        foundAt: now,
      } as Conflict);
    }
  }
  return conflicts.filter((conflict) => !isSameLinkTwice(conflict, merged));
}

/** Only the latest set-aside baseline is kept, since several could outgrow a stored value. */
export function withConflicts(earlier: Conflict[], found: Conflict[]): Conflict[] {
  if (found.length === 0) return earlier;
  const hasBaseline = found.some(({ kind }) => kind === 'baselines');
  return earlier.filter(({ kind }) => !hasBaseline || kind !== 'baselines').concat(found);
}

/** When two people draw the same link, one copy is dropped and nothing is lost. */
function isSameLinkTwice({ kind, mine }: Conflict, merged: Project): boolean {
  if (kind !== 'dependencies' || !mine) return false;
  const kept = linkLike(merged, mine);
  return kept !== undefined && looksAlike(kept, mine);
}

/** Makes the set-aside version the current one, bringing back any task that it needs. */
export function restoreVersion({ kind, recordId, mine, tasks }: Conflict): Edit {
  return (project) => {
    const missing = tasks.filter((task) => !byId(project.tasks).has(task.id));
    const whole =
      missing.length > 0 ? { ...project, tasks: project.tasks.concat(missing) } : project;
    const version = new Map([[recordId, mine ?? undefined]]);
    const restored = withRecords(whole, kind, replaceRecords(recordsOf(whole, kind), version));
    if (kind !== 'dependencies' || !mine) return withoutOrphans(restored);
    return { ...restored, dependencies: withoutClashes(restored.dependencies, [mine]) };
  };
}
