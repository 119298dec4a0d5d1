import { visiblyChangedAspects, looksAlike } from '@/planning/aspects';
import { diffProjects, diffRecords, idOf, replaceRecords } from '@/planning/changes';
import { dependencyBetween } from '@/planning/graph';
import { checklistsOf } from '@/planning/progress';
import {
  RECORD_KINDS,
  byId,
  keepWhere,
  latestVersion,
  recordsOf,
  taskIdsOf,
} from '@/planning/records';
import { arrivalOf, compareStamps, seenUpTo, stampOf, stampsOf, timeBy } from '@/planning/stamps';
import type { Project } from '@/types/project.types';
import type {
  ChecklistItem,
  Dependency,
  RecordKind,
  Stamp,
  Stamped,
  Tombstone,
} from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';
import { memoize } from '@/utils/memoize';

/** Keeps the conflicts that are still open, and adds those that this merge has caused. */
export function withConflicts(local: Project, merged: Project, deviceId: string): Project {
  const found = findConflicts(local, merged, deviceId);
  const open = keepWhere(local.conflicts, (conflict) => !isSettled(conflict, merged, found));

  // Someone else's deletion that settles this person's is theirs too, should it be set aside.
  const shared = new Map<string, Tombstone>();
  for (const { recordId, mine } of local.conflicts) {
    const tombstone = byId(merged.tombstones).get(recordId);
    if (mine || !tombstone?.stamp || tombstone.stamp.by === deviceId) continue;
    const alsoBy = { ...tombstone.stamp.alsoBy, [deviceId]: local.updatedAt };
    shared.set(recordId, { ...tombstone, stamp: { ...tombstone.stamp, alsoBy } });
  }
  return {
    ...merged,
    tombstones: replaceRecords(merged.tombstones, shared),
    conflicts: found.length === 0 ? open : open.concat(found),
  };
}

function isSettled(conflict: Conflict, merged: Project, found: Conflict[]): boolean {
  const { id, kind, recordId, mine } = conflict;
  if (byId(found).has(id)) return true;
  // Only the latest set-aside baseline is kept, since several could outgrow a stored value.
  if (kind === 'baselines' && found.some((other) => other.kind === kind)) return true;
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
    if (itemsOf(local, mine.id).length > 0) return false;
    if (compareStamps(winner, edit) > 0) return isUnseenBy(winner, edit);
    const items = itemsOf(merged, mine.id);
    return items.length > 0 && items.every((item) => isUnseenBy(arrivalOf(item), edit));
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
    if (mine && itemsOf(merged, recordId).length > 0) changed.add('progress');
    for (const aspect of changed) {
      if (isOverwritten(mine!, current, aspect)) report(stampOf(mine!, aspect), aspect, mine!);
    }

    const oldDeletion = byId(local.tombstones).get(recordId)?.stamp;
    const newDeletion = byId(merged.tombstones).get(recordId)?.stamp;
    if (oldDeletion && !newDeletion && isUnseenBy(arrivalOf(current), oldDeletion)) {
      report(oldDeletion, null, null);
    }
    if (mine && newDeletion && !oldDeletion && !hasTwin(kind, mine, merged)) {
      const edit = workOn(local, recordId).find((stamp) => isUnseenBy(newDeletion, stamp));
      if (edit) report(edit, null, mine);
    }
  }

  const changes = diffProjects(local, merged);
  const tombstones = diffRecords(local.tombstones, merged.tombstones);
  for (const kind of RECORD_KINDS) {
    for (const change of changes[kind]) check(kind, idOf(change));
  }
  // A record can also change while it is out of the plan.
  for (const { before, after } of tombstones) if (before && after) check(after.kind, after.id);
  for (const taskId of checklistsOf(allItems(merged)).keys()) {
    if (itemsOf(local, taskId).length === 0) check('tasks', taskId);
  }
  return conflicts;
}

/** The records of a kind that nobody has deleted: those in the plan, and those gone with a task. */
function undeleted(project: Project, kind: RecordKind): Stamped[] {
  const goneWithTasks = project.tombstones.flatMap((tombstone) =>
    tombstone.kind === kind && !tombstone.stamp ? (tombstone.record ?? []) : [],
  );
  return recordsOf(project, kind).concat(goneWithTasks);
}

const allItems = memoize((project: Project) => undeleted(project, 'checklist') as ChecklistItem[]);

function itemsOf(project: Project, taskId: string): ChecklistItem[] {
  return checklistsOf(allItems(project)).get(taskId) ?? [];
}

/** By id, the edits of each record and of anything in it, which deleting it would undo. */
const workById = memoize((project: Project) => {
  const work = new Map<string, Stamp[]>();
  function note(id: string | null, stamps: Stamp[]) {
    if (!id || stamps.length === 0) return;
    if (!work.has(id)) work.set(id, []);
    work.get(id)!.push(...stamps);
  }
  for (const record of RECORD_KINDS.flatMap((kind) => undeleted(project, kind))) {
    for (const id of [record.id, ...taskIdsOf(record)]) note(id, stampsOf(record));
  }
  for (const row of [...project.tasks, ...project.phases]) {
    note(row.phaseId, [stampOf(row, 'place')]);
  }
  return work;
});

const workOn = (project: Project, id: string) => workById(project).get(id) ?? [];

/** When two people add the same dependency, one copy is dropped and nothing is lost. */
function hasTwin(kind: RecordKind, record: Stamped, merged: Project): boolean {
  if (kind !== 'dependencies') return false;
  const twin = dependencyBetween(merged.dependencies, record as Dependency);
  return twin !== undefined && looksAlike(kind, twin, record);
}
