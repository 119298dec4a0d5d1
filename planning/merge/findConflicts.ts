import { changedAspects, looksAlike } from '@/planning/aspects';
import { diffProjects, diffRecords, idOf } from '@/planning/changes';
import { dependencyBetween } from '@/planning/graph';
import { checklistsOf, hasChecklist } from '@/planning/progress';
import {
  RECORD_KINDS,
  byId,
  keepWhere,
  latestVersion,
  recordsOf,
  taskIdsOf,
} from '@/planning/records';
import { arrivalOf, compareStamps, newerStamp, stampOf, stampsOf } from '@/planning/stamps';
import type { Project } from '@/types/project.types';
import type { Dependency, RecordKind, Stamp, Stamped } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

/** The conflicts that are still open, and those that this merge has caused. */
export function conflictsAfterMerge(local: Project, merged: Project, deviceId: string): Conflict[] {
  const found = findConflicts(local, merged, deviceId);
  const open = keepWhere(local.conflicts, (conflict) => !isSettled(conflict, merged, found));
  return found.length === 0 ? open : open.concat(found);
}

function isSettled(conflict: Conflict, merged: Project, found: Conflict[]): boolean {
  const { id, kind, recordId, aspect, mine } = conflict;
  if (byId(found).has(id)) return true;
  // Only the latest set-aside baseline is kept, since several could outgrow a stored value.
  if (kind === 'baselines' && found.some((other) => other.kind === kind)) return true;
  // Someone else has since restored what this person wanted kept, or deleted what they wanted gone.
  const isInPlan = byId(recordsOf(merged, kind)).has(recordId);
  return !aspect && (mine ? isInPlan : !!byId(merged.tombstones).get(recordId)?.stamp);
}

/** This device's edits in `local` that others set aside in `merged` without having seen them. */
function findConflicts(local: Project, merged: Project, deviceId: string): Conflict[] {
  const conflicts: Conflict[] = [];
  let myWork: Map<string, Stamp> | undefined;

  function isUnseenBy(winner: Stamp, edit: Stamp): boolean {
    if (edit.by !== deviceId) return false;
    const seen = winner.by === deviceId ? winner.at : (winner.seen?.[deviceId] ?? 0);
    // A later edit under our own id is from a phone restored from the same backup, and that phone
    // cannot have seen what never left this one.
    return (
      seen < edit.at ||
      (seen > edit.at && edit.at > (local.drive?.sentUpTo ?? 0) && winner.by === deviceId)
    );
  }

  function isOverwritten(mine: Stamped, current: Stamped, aspect: string): boolean {
    const [edit, winner] = [stampOf(mine, aspect), stampOf(current, aspect)];
    if (aspect !== 'progress') return isUnseenBy(winner, edit);
    // Nobody entered the progress that a checklist sets, but a first item replaces what was entered.
    if (hasChecklist(local, mine.id)) return false;
    if (compareStamps(winner, edit) > 0) return isUnseenBy(winner, edit);
    const items = checklistsOf(merged.checklist).get(mine.id);
    return items?.every((item) => isUnseenBy(arrivalOf(item), edit)) ?? false;
  }

  function check(kind: RecordKind, recordId: string) {
    const mine = latestVersion(local, kind, recordId);
    const current = latestVersion(merged, kind, recordId);
    if (!current) return;
    function report(edit: Stamp, aspect: string | null, version: Stamped | null) {
      const id = [recordId, edit.at, aspect].join('@');
      conflicts.push({ id, kind, recordId, aspect, mine: version } as Conflict);
    }

    for (const aspect of mine ? changedAspects(kind, mine, current) : []) {
      if (isOverwritten(mine!, current, aspect)) report(stampOf(mine!, aspect), aspect, mine!);
    }

    const oldDeletion = byId(local.tombstones).get(recordId)?.stamp;
    const newDeletion = byId(merged.tombstones).get(recordId)?.stamp;
    if (oldDeletion && !newDeletion && isUnseenBy(arrivalOf(current), oldDeletion)) {
      report(oldDeletion, null, null);
    }
    if (mine && newDeletion && !oldDeletion && !hasTwin(kind, mine, merged)) {
      myWork ??= latestWorkOf(deviceId, local);
      const edit = myWork.get(recordId);
      if (edit && isUnseenBy(newDeletion, edit)) report(edit, null, mine);
    }
  }

  const changes = diffProjects(local, merged);
  const tombstones = diffRecords(local.tombstones, merged.tombstones);
  for (const kind of RECORD_KINDS) {
    for (const change of changes[kind]) check(kind, idOf(change));
  }
  // A record can also change while it is out of the plan.
  for (const { before, after } of tombstones) if (before && after) check(after.kind, after.id);
  return conflicts;
}

/** By id, a device's latest edit of each record or of anything in it, which a deletion undoes. */
function latestWorkOf(deviceId: string, project: Project): Map<string, Stamp> {
  const work = new Map<string, Stamp>();
  function note(id: string | null, stamp: Stamp) {
    if (id && stamp.by === deviceId) work.set(id, newerStamp(stamp, work.get(id)));
  }
  const withTheirTasks = project.tombstones.flatMap(
    ({ stamp, record }) => (!stamp && record) || [],
  );
  const records = RECORD_KINDS.flatMap((kind) => recordsOf(project, kind)).concat(withTheirTasks);
  for (const record of records) {
    for (const stamp of stampsOf(record)) {
      for (const id of [record.id, ...taskIdsOf(record)]) note(id, stamp);
    }
  }
  for (const task of project.tasks) note(task.phaseId, stampOf(task, 'place'));
  return work;
}

/** When two people add the same dependency, one copy is dropped and nothing is lost. */
function hasTwin(kind: RecordKind, record: Stamped, merged: Project): boolean {
  if (kind !== 'dependencies') return false;
  const twin = dependencyBetween(merged.dependencies, record as Dependency);
  return twin !== undefined && looksAlike(kind, twin, record);
}
