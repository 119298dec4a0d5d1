import { diffProjects, diffRecords } from '@/planning/changes';
import { editedAspects, looksAlike, looksDifferent } from '@/planning/merge/aspects';
import { keptDuplicateOf, withSharedEdits } from '@/planning/merge/sharedEdits';
import {
  NOBODY,
  arrivalOf,
  compareStamps,
  lastEditTime,
  seenUpTo,
  stampOf,
  timeBy,
} from '@/planning/merge/stamps';
import { undeletedChecklists, itemsEverAddedTo, workOn } from '@/planning/merge/work';
import { RECORD_KINDS, byId, keepWhere, latestVersion, recordsOf } from '@/planning/records';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { RecordKind, Stamp, Stamped, Tombstone } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

/** Keeps the conflicts that are still open, and adds those that this merge has caused. */
export function withConflicts(local: Project, merged: Project, deviceId: string): Project {
  const found = findConflicts(local, merged, deviceId);
  const open = keepWhere(local.conflicts, (conflict) => !isResolved(conflict, merged, found));
  // Of two conflicts over one edit, the first holds it as it was entered.
  const known = byId(open);
  const added = found.filter(({ id }) => !known.has(id));
  const conflicts = added.length === 0 ? open : open.concat(added);
  return { ...withSharedEdits(local, merged, deviceId), conflicts };
}

function isResolved(conflict: Conflict, merged: Project, found: Conflict[]): boolean {
  const { kind, recordId, aspect, mine } = conflict;
  // Only the latest set-aside baseline is kept, since several could outgrow a stored value.
  const replacesIt = (other: Conflict) =>
    other.kind === kind && (other.aspect === aspect || other.mine === mine);
  if (kind === 'baselines' && found.some(replacesIt)) return true;
  // Someone else has since restored what this person wanted kept, or deleted what they wanted gone.
  return mine ? isBackInPlan(conflict, merged) : !!byId(merged.tombstones).get(recordId)?.stamp;
}

/** Whether all that a conflict asks is to have a record back, and it is. */
export function isBackInPlan(
  { kind, recordId, aspect, mine }: Conflict,
  project: Project,
): boolean {
  if (aspect || !mine) return false;
  const current = byId(recordsOf(project, kind)).get(recordId);
  return !!current && (kind !== 'baselines' || looksAlike(kind, mine, current));
}

/** This device's edits in `local` that others set aside in `merged` without having seen them. */
function findConflicts(local: Project, merged: Project, deviceId: string): Conflict[] {
  const conflicts: Conflict[] = [];
  const checked = new Set<string>();

  /** Whether this device made `edit`, and whoever made `winner` did not know of it. */
  function isUnseenBy(winner: Stamp, edit: Stamp): boolean {
    const madeAt = timeBy(deviceId, edit);
    if (madeAt === 0) return false;
    const seen = seenUpTo(winner, deviceId);
    // A later edit under our own id is from a phone restored from the same backup, and that phone
    // cannot have seen what never left this one.
    const isUnsent = madeAt > (local.drive?.sentUpTo ?? 0);
    return seen < madeAt || (seen > madeAt && isUnsent && winner.by === deviceId);
  }

  function report(
    kind: RecordKind,
    recordId: string,
    edit: Stamp,
    aspect: string | null,
    mine: Stamped | null,
  ) {
    const id = `${recordId}@${edit.at}@${aspect ?? ''}`;
    conflicts.push({ id, kind, recordId, aspect, mine } as Conflict);
  }

  function isOverwritten(kind: RecordKind, mine: Stamped, current: Stamped, aspect: string) {
    if (aspect === 'progress') return isProgressOverwritten(mine, current);
    const isUnseen = isUnseenBy(stampOf(current, aspect), stampOf(mine, aspect));
    return isUnseen && looksDifferent(kind, mine, current, aspect);
  }

  /** Nobody entered the progress that a checklist sets, but a first item replaces what was entered. */
  function isProgressOverwritten(mine: Stamped, current: Stamped): boolean {
    if (undeletedChecklists(local).has(mine.id)) return false;
    const hasItems = undeletedChecklists(merged).has(mine.id);
    if (!hasItems && !looksDifferent('tasks', mine, current, 'progress')) return false;

    const edit = stampOf(mine, 'progress');
    const winner = stampOf(current, 'progress');
    const isShared = winner.alsoBy?.[deviceId] === timeBy(deviceId, edit);
    if (!isShared && compareStamps(winner, edit) > 0) return isUnseenBy(winner, edit);
    return itemsEverAddedTo(merged, mine.id).some((item) => isUnseenBy(arrivalOf(item), edit));
  }

  function checkAspects(kind: RecordKind, mine: Stamped | null, current: Stamped | null) {
    if (!mine || !current || checked.has(mine.id)) return;
    checked.add(mine.id);
    for (const aspect of editedAspects(kind, mine)) {
      if (isOverwritten(kind, mine, current, aspect)) {
        report(kind, mine.id, stampOf(mine, aspect), aspect, mine);
      }
    }
  }

  /** For a record that was out of the plan before the merge, or is after it. */
  function checkDeleted({ before, after }: Change<Tombstone>) {
    const { kind, id } = (after ?? before)!;
    const mine = latestVersion(local, kind, id);
    const current = latestVersion(merged, kind, id);
    if (!current) return;
    checkAspects(kind, mine, current);

    const oldDeletion = before?.stamp;
    const newDeletion = after?.stamp;
    // This device deleted it, and someone else's edit has brought it back.
    if (oldDeletion && !newDeletion && isUnseenBy(arrivalOf(current), oldDeletion)) {
      report(kind, id, oldDeletion, null, null);
    }
    // The merge has deleted it, perhaps with work of this device's in it.
    if (mine && newDeletion && !oldDeletion && !keptDuplicateOf(kind, mine, merged)) {
      const edit = workOn(local, id).find((stamp) => isUnseenBy(newDeletion, stamp));
      // A dependency from a template or an import has no author, so its drop is told to everyone.
      const hasNoAuthor = newDeletion.by === NOBODY && lastEditTime(mine) === 0;
      if (edit || hasNoAuthor) report(kind, id, edit ?? newDeletion, null, mine);
    }
  }

  const changes = diffProjects(local, merged);
  for (const kind of RECORD_KINDS) {
    for (const { before, after } of changes[kind]) {
      // A push changes no stamp, and sets nothing aside.
      if (before && after && before.stamps !== after.stamps) checkAspects(kind, before, after);
    }
  }
  // A checklist can replace a task's progress without stamping the task.
  for (const { before, after } of changes.tasks) {
    if (before && after && before.progress !== after.progress) checkAspects('tasks', before, after);
  }
  for (const id of undeletedChecklists(merged).keys()) {
    if (undeletedChecklists(local).has(id)) continue;
    checkAspects('tasks', latestVersion(local, 'tasks', id), latestVersion(merged, 'tasks', id));
  }
  diffRecords(local.tombstones, merged.tombstones).forEach(checkDeleted);
  return conflicts;
}
