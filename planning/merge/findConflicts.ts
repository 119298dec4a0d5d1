import { diffProjects, diffRecords, idOf } from '@/planning/changes';
import { visiblyChangedAspects } from '@/planning/merge/aspects';
import { twinOf, withSharedEdits } from '@/planning/merge/sharedEdits';
import {
  NOBODY,
  arrivalOf,
  compareStamps,
  lastEditTime,
  seenUpTo,
  stampOf,
  timeBy,
} from '@/planning/merge/stamps';
import { allChecklists, everyItemOf, workOn } from '@/planning/merge/work';
import { RECORD_KINDS, byId, keepWhere, latestVersion, recordsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { RecordKind, Stamp, Stamped } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

/** Keeps the conflicts that are still open, and adds those that this merge has caused. */
export function withConflicts(local: Project, merged: Project, deviceId: string): Project {
  const found = findConflicts(local, merged, deviceId);
  const open = keepWhere(local.conflicts, (conflict) => !isSettled(conflict, merged, found));
  // Of two conflicts over one edit, the first holds it as it was entered.
  const added = found.filter(({ id }) => !byId(open).has(id));
  const conflicts = added.length === 0 ? open : open.concat(added);
  return { ...withSharedEdits(local, merged, deviceId), conflicts };
}

function isSettled(conflict: Conflict, merged: Project, found: Conflict[]): boolean {
  const { kind, recordId, aspect, mine } = conflict;
  // Only the latest set-aside baseline is kept, since several could outgrow a stored value.
  const isLater = (other: Conflict) => other.kind === kind && other.aspect === aspect;
  if (kind === 'baselines' && found.some(isLater)) return true;
  // Someone else has since restored what this person wanted kept, or deleted what they wanted gone.
  return mine ? isBackInPlan(conflict, merged) : !!byId(merged.tombstones).get(recordId)?.stamp;
}

/** Whether all that a conflict asks is to have a record back, and it is. */
export function isBackInPlan(
  { kind, recordId, aspect, mine }: Conflict,
  project: Project,
): boolean {
  return !aspect && mine !== null && byId(recordsOf(project, kind)).has(recordId);
}

/** This device's edits in `local` that others set aside in `merged` without having seen them. */
function findConflicts(local: Project, merged: Project, deviceId: string): Conflict[] {
  const conflicts: Conflict[] = [];
  const checked = new Set<string>();

  function isUnseenBy(winner: Stamp, edit: Stamp): boolean {
    const madeAt = timeBy(deviceId, edit);
    if (madeAt === 0) return false;
    const seen = seenUpTo(winner, deviceId);
    // A later edit under our own id is from a phone restored from the same backup, and that phone
    // cannot have seen what never left this one.
    const isUnsent = madeAt > (local.drive?.sentUpTo ?? 0);
    return seen < madeAt || (seen > madeAt && isUnsent && winner.by === deviceId);
  }

  function isOverwritten(mine: Stamped, current: Stamped, aspect: string): boolean {
    const [edit, winner] = [stampOf(mine, aspect), stampOf(current, aspect)];
    if (aspect !== 'progress') return isUnseenBy(winner, edit);
    // Nobody entered the progress that a checklist sets, but a first item replaces what was entered.
    if (allChecklists(local).has(mine.id)) return false;
    const isReplaced = compareStamps(winner, edit) > 0 && !winner.alsoBy?.[deviceId];
    if (isReplaced) return isUnseenBy(winner, edit);
    return everyItemOf(merged, mine.id).some((item) => isUnseenBy(arrivalOf(item), edit));
  }

  function check(kind: RecordKind, recordId: string) {
    if (checked.has(recordId)) return;
    checked.add(recordId);
    const mine = latestVersion(local, kind, recordId);
    const current = latestVersion(merged, kind, recordId);
    if (!current) return;
    function report(edit: Stamp, aspect: string | null, version: Stamped | null) {
      const id = [recordId, edit.at, aspect].join('@');
      conflicts.push({ id, kind, recordId, aspect, mine: version } as Conflict);
    }

    const changed = new Set(mine && visiblyChangedAspects(kind, mine, current));
    if (mine && allChecklists(merged).has(recordId)) changed.add('progress');
    for (const aspect of changed) {
      if (isOverwritten(mine!, current, aspect)) report(stampOf(mine!, aspect), aspect, mine!);
    }

    const oldDeletion = byId(local.tombstones).get(recordId)?.stamp;
    const newDeletion = byId(merged.tombstones).get(recordId)?.stamp;
    if (oldDeletion && !newDeletion && isUnseenBy(arrivalOf(current), oldDeletion)) {
      report(oldDeletion, null, null);
    }
    if (mine && newDeletion && !oldDeletion && !twinOf(kind, mine, merged)) {
      const edit = workOn(local, recordId).find((stamp) => isUnseenBy(newDeletion, stamp));
      // A dependency from a template or an import has no author, so its drop is told to everyone.
      const isAnyones = newDeletion.by === NOBODY && lastEditTime(mine) === 0;
      if (edit || isAnyones) report(edit ?? newDeletion, null, mine);
    }
  }

  const changes = diffProjects(local, merged);
  const tombstones = diffRecords(local.tombstones, merged.tombstones);
  for (const kind of RECORD_KINDS) {
    for (const change of changes[kind]) {
      // A push changes no stamp, and sets nothing aside.
      if (change.before?.stamps !== change.after?.stamps) check(kind, idOf(change));
    }
  }
  for (const { before, after } of changes.tasks) {
    if (before && before.progress !== after?.progress) check('tasks', before.id);
  }
  // A record can also change while it is out of the plan.
  for (const { before, after } of tombstones) if (before && after) check(after.kind, after.id);
  for (const taskId of allChecklists(merged).keys()) {
    if (!allChecklists(local).has(taskId)) check('tasks', taskId);
  }
  return conflicts;
}
