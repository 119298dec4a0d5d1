import { replaceRecords } from '@/planning/changes';
import { changedAspects, looksDifferent, valuesOf, withAspects } from '@/planning/merge/aspects';
import {
  compareStamps,
  compareText,
  lastEditTime,
  newerStamp,
  sharedStamp,
  stampOf,
} from '@/planning/merge/stamps';
import { hasChecklist } from '@/planning/progress/progress';
import { RECORD_KINDS, byId, recordsOf, withRecords } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { RecordKind, Stamp, Stamped, Stamps, Tombstone } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';

type Version = Stamped & { pushedAt?: number };

/** Gives back `ours` when they have nothing to add. The two versions differ in `changed`. */
function mergeStamps(kind: RecordKind, ours: Stamped, theirs: Stamped, changed: string[]): Stamps {
  let { stamps } = ours;
  for (const name in theirs.stamps) {
    const theirStamp = theirs.stamps[name];
    const isDisputed = changed.some(
      (aspect) =>
        (aspect === name || name === 'added') && looksDifferent(kind, ours, theirs, aspect),
    );
    // Where both sides entered the same value, the stamp names both as its authors.
    const stamp = isDisputed
      ? newerStamp(stamps[name], theirStamp)
      : sharedStamp(stamps[name], theirStamp);
    if (theirStamp && stamp !== stamps[name]) stamps = { ...stamps, [name]: stamp };
  }
  return stamps;
}

/** Above 0 when their version of an aspect is the newer. A push counts only under the same edit. */
function compareVersions(theirs: Version, ours: Version, aspect: string): number {
  const comparison = compareStamps(stampOf(theirs, aspect), stampOf(ours, aspect));
  return comparison || (aspect === 'dates' ? (theirs.pushedAt ?? 0) - (ours.pushedAt ?? 0) : 0);
}

/**
 * The newest version of every aspect of every record. A record is deleted when no edit of it is
 * newer than its deletion. Absence never means deletion.
 */
export function newestOfEach(local: Project, remote: Project): Project {
  /**
   * Equal stamps can carry unequal values: progress that a checklist has set, or the edits of two
   * phones restored from one backup. Progress that stands on its own beats any that a checklist
   * will set again, and otherwise any rule will do that every device follows.
   */
  function theyWinTie(kind: RecordKind, theirs: Version, ours: Version, aspect: string): boolean {
    if (aspect === 'progress' && hasChecklist(remote, theirs.id)) return false;
    if (aspect === 'progress' && hasChecklist(local, ours.id)) return true;
    const textOf = (version: Version) => JSON.stringify(valuesOf(kind, version, aspect));
    return compareText(textOf(theirs), textOf(ours)) > 0;
  }

  function mergeRecord(kind: RecordKind, ours: Version, theirs: Version): Version {
    const changed = changedAspects(kind, ours, theirs);
    const stamps = mergeStamps(kind, ours, theirs, changed);
    const taken = changed.filter((aspect) => {
      const comparison = compareVersions(theirs, ours, aspect);
      return comparison === 0 ? theyWinTie(kind, theirs, ours, aspect) : comparison > 0;
    });
    const hasNewPush =
      theirs.pushedAt !== ours.pushedAt && compareVersions(theirs, ours, 'dates') > 0;
    if (stamps === ours.stamps && taken.length === 0 && !hasNewPush) return ours;
    const isAllTheirs = taken.length === changed.length && theirs.pushedAt === ours.pushedAt;
    if (isAllTheirs && stamps !== ours.stamps && isEqual(stamps, theirs.stamps)) return theirs;

    const merged = withAspects(kind, ours, theirs, taken);
    merged.stamps = stamps;
    if (hasNewPush) merged.pushedAt = theirs.pushedAt;
    return merged;
  }

  const ourTombstones = byId(local.tombstones);
  const tombstones = new Map<string, Tombstone | undefined>();

  function mergeKind(kind: RecordKind): Stamped[] {
    const ourRecords = byId(recordsOf(local, kind));
    const records = new Map<string, Stamped | undefined>();

    function take(id: string, theirs: Stamped | null, theirDeletion: Stamp | null) {
      const tombstone = ourTombstones.get(id);
      const ours = ourRecords.get(id) ?? tombstone?.record ?? null;
      const ourDeletion = tombstone?.stamp ?? null;
      const record = ours && theirs ? mergeRecord(kind, ours, theirs) : (ours ?? theirs);
      const stamp = standingDeletion(record, ourDeletion, theirDeletion);
      if (record === ours && stamp === ourDeletion) return;
      records.set(id, stamp || !record ? undefined : record);
      if (stamp) tombstones.set(id, { id, kind, stamp, record });
      else if (tombstone) tombstones.set(id, undefined);
    }

    for (const record of recordsOf(remote, kind)) take(record.id, record, null);
    for (const tombstone of remote.tombstones) {
      if (tombstone.kind === kind) take(tombstone.id, tombstone.record, tombstone.stamp);
    }
    return replaceRecords(recordsOf(local, kind), records);
  }

  let merged = local;
  for (const kind of RECORD_KINDS) merged = withRecords(merged, kind, mergeKind(kind));
  const hasSameRecords = RECORD_KINDS.every((kind) => merged[kind] === local[kind]);
  if (hasSameRecords && tombstones.size === 0) return local;
  return { ...merged, tombstones: replaceRecords(local.tombstones, tombstones) };
}

/** The newer of two deletions, unless the record has been edited since. */
function standingDeletion(record: Stamped | null, ours: Stamp | null, theirs: Stamp | null) {
  const deletion = ours && theirs ? sharedStamp(ours, theirs) : (ours ?? theirs);
  return deletion && record && lastEditTime(record) > deletion.at ? null : deletion;
}
