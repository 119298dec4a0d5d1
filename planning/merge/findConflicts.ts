import { diffProjects, diffRecords, touchedIn } from '@/planning/changes';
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

/** A device's copy of a project before and after a merge. */
interface Merge {
  local: Project;
  merged: Project;
  deviceId: string;
}

/** One record before and after a merge. */
interface Versions {
  kind: RecordKind;
  mine: Stamped;
  current: Stamped;
}

/** Keeps the conflicts that are still open, and adds those that this merge has caused. */
export function withConflicts(local: Project, merged: Project, deviceId: string): Project {
  const found = findConflicts({ local, merged, deviceId });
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

/** This device's edits that others set aside without having seen them. */
function findConflicts(merge: Merge): Conflict[] {
  const tombstones = diffRecords(merge.local.tombstones, merge.merged.tombstones);
  const conflicts: Conflict[] = [];
  for (const versions of changedVersions(merge, touchedIn(tombstones))) {
    const { kind, mine } = versions;
    for (const aspect of editedAspects(kind, mine)) {
      if (!isOverwritten(merge, versions, aspect)) continue;
      conflicts.push(conflictOver(stampOf(mine, aspect), kind, mine.id, aspect, mine));
    }
  }
  return conflicts.concat(tombstones.flatMap((change) => deletionConflict(merge, change) ?? []));
}

function conflictOver(
  edit: Stamp,
  kind: RecordKind,
  recordId: string,
  aspect: string | null,
  mine: Stamped | null,
): Conflict {
  return { id: `${recordId}@${edit.at}@${aspect ?? ''}`, kind, recordId, aspect, mine } as Conflict;
}

/** The records in which the merge may have replaced an edit, each once. */
function changedVersions({ local, merged }: Merge, changedTombstones: Tombstone[]) {
  const changed = new Map<string, Versions>();
  function add(kind: RecordKind, mine?: Stamped | null, current?: Stamped | null) {
    if (mine && current) changed.set(mine.id, { kind, mine, current });
  }
  const addById = (kind: RecordKind, id: string) =>
    add(kind, latestVersion(local, kind, id), latestVersion(merged, kind, id));

  const changes = diffProjects(local, merged);
  for (const kind of RECORD_KINDS) {
    for (const { before, after } of changes[kind]) {
      // A push changes no stamp, and sets nothing aside.
      if (before?.stamps !== after?.stamps) add(kind, before, after);
    }
  }
  // A checklist can replace a task's progress without stamping the task.
  for (const { before, after } of changes.tasks) {
    if (before?.progress !== after?.progress) add('tasks', before, after);
  }
  for (const id of undeletedChecklists(merged).keys()) {
    if (!undeletedChecklists(local).has(id)) addById('tasks', id);
  }
  for (const { kind, id } of changedTombstones) addById(kind, id);
  return changed.values();
}

/** Whether this device made `edit`, and whoever made `winner` did not know of it. */
function isUnseenBy({ local, deviceId }: Merge, winner: Stamp, edit: Stamp): boolean {
  const madeAt = timeBy(deviceId, edit);
  if (madeAt === 0) return false;
  const seen = seenUpTo(winner, deviceId);
  // A later edit under our own id is from a phone restored from the same backup, and that phone
  // cannot have seen what never left this one.
  const isUnsent = madeAt > (local.drive?.sentUpTo ?? 0);
  return seen < madeAt || (seen > madeAt && isUnsent && winner.by === deviceId);
}

function isOverwritten(merge: Merge, versions: Versions, aspect: string): boolean {
  if (aspect === 'progress') return isProgressOverwritten(merge, versions);
  const { kind, mine, current } = versions;
  const isUnseen = isUnseenBy(merge, stampOf(current, aspect), stampOf(mine, aspect));
  return isUnseen && looksDifferent(kind, mine, current, aspect);
}

/** Nobody entered the progress that a checklist sets, but a first item replaces what was entered. */
function isProgressOverwritten(merge: Merge, { mine, current }: Versions): boolean {
  const { local, merged, deviceId } = merge;
  if (undeletedChecklists(local).has(mine.id)) return false;
  const hasItems = undeletedChecklists(merged).has(mine.id);
  if (!hasItems && !looksDifferent('tasks', mine, current, 'progress')) return false;

  const edit = stampOf(mine, 'progress');
  const winner = stampOf(current, 'progress');
  const isShared = winner.alsoBy?.[deviceId] === timeBy(deviceId, edit);
  if (!isShared && compareStamps(winner, edit) > 0) return isUnseenBy(merge, winner, edit);
  return itemsEverAddedTo(merged, mine.id).some((item) => isUnseenBy(merge, arrivalOf(item), edit));
}

/** For a record that was out of the plan before the merge, or is after it. */
function deletionConflict(merge: Merge, { before, after }: Change<Tombstone>): Conflict | null {
  const { local, merged } = merge;
  const { kind, id } = (after ?? before)!;
  const mine = latestVersion(local, kind, id);
  const current = latestVersion(merged, kind, id);
  const deletion = after?.stamp;
  if (!current) return null;

  // It had been deleted, perhaps on this device, and someone else's edit may have brought it back.
  if (before?.stamp) {
    const isBackUnseen = !deletion && isUnseenBy(merge, arrivalOf(current), before.stamp);
    if (!isBackUnseen) return null;
    const deletedAt = timeBy(merge.deviceId, before.stamp);
    return { ...conflictOver(before.stamp, kind, id, null, null), deletedAt };
  }

  // The merge may have deleted it, with work of this device's in it.
  if (!mine || !deletion || keptDuplicateOf(kind, mine, merged)) return null;
  const edit = workOn(local, id).find((stamp) => isUnseenBy(merge, deletion, stamp));
  // A dependency from a template or an import has no author, so its drop is told to everyone.
  const hasNoAuthor = deletion.by === NOBODY && lastEditTime(mine) === 0;
  return edit || hasNoAuthor ? conflictOver(edit ?? deletion, kind, id, null, mine) : null;
}
