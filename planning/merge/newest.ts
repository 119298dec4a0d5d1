import { replaceRecords } from '@/planning/changes';
import {
  compareStamps,
  compareText,
  fingerprint,
  isEqual,
  pushedAtOf,
} from '@/planning/merge/versions';
import { RECORD_KINDS, byId, keepWhere, recordsOf, withRecords } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { ChecklistItem, Stamped } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

const taskIdsIn = memoize((items: ChecklistItem[]) => new Set(items.map((item) => item.taskId)));

/**
 * The last tie-break. Progress that a checklist sets is worked out again after the merge, so it
 * ranks below any that stands on its own, and two such values are a draw.
 */
function contentRank(record: Stamped, project: Project): string {
  const isComputed = taskIdsIn(project.checklist).has(record.id);
  return fingerprint(isComputed ? { ...record, done: false, progress: -1 } : record);
}

/** The newest version of every record, or its tombstone. Absence never means deletion. */
export function newestOfEach(local: Project, remote: Project): Project {
  function isNewer(theirs: Stamped, ours: Stamped): boolean {
    const lead = compareStamps(theirs, ours) || pushedAtOf(theirs) - pushedAtOf(ours);
    if (lead !== 0 || isEqual(theirs, ours)) return lead > 0;
    return compareText(contentRank(theirs, remote), contentRank(ours, local)) > 0;
  }

  function unite<T extends Stamped>(ours: T[], theirs: T[]): T[] {
    const held = byId(ours);
    const winners = new Map<string, T>();
    for (const record of theirs) {
      const rival = held.get(record.id);
      if (!rival || isNewer(record, rival)) winners.set(record.id, record);
    }
    return replaceRecords(ours, winners);
  }

  const tombstones = unite(local.tombstones, remote.tombstones);
  const buried = byId(tombstones);
  const outlived = new Set<Stamped>();
  let united = local;
  for (const kind of RECORD_KINDS) {
    const live = keepWhere(unite(recordsOf(local, kind), recordsOf(remote, kind)), (record) => {
      const tombstone = buried.get(record.id);
      if (!tombstone) return true;
      if (kind !== 'settings' && compareStamps(tombstone, record) >= 0) return false;
      outlived.add(tombstone);
      return true;
    });
    united = withRecords(united, kind, live);
  }
  return {
    ...united,
    updatedAt: Math.max(local.updatedAt, remote.updatedAt),
    tombstones: keepWhere(tombstones, (tombstone) => !outlived.has(tombstone)),
  };
}
