import { diffRecords, replaceRecords } from '@/planning/changes';
import { dependencyBetween } from '@/planning/dependencies/graph';
import { looksAlike } from '@/planning/merge/aspects';
import { NOBODY, stampOf, timeBy } from '@/planning/merge/stamps';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Dependency, RecordKind, Stamp, Stamped, Tombstone } from '@/types/records.types';

/** When two people add the same dependency, one is dropped and its twin stands for both. */
export function twinOf(kind: RecordKind, dropped: Stamped, project: Project): Dependency | null {
  if (kind !== 'dependencies') return null;
  const twin = dependencyBetween(project.dependencies, dropped as Dependency);
  return twin && looksAlike(kind, twin, dropped) ? twin : null;
}

/**
 * Where someone else's edit has come to stand for one made on this device, names this device as an
 * author too, so that it is told if that edit is set aside in turn.
 */
export function withSharedEdits(local: Project, merged: Project, deviceId: string): Project {
  function shared(stamp: Stamp): Stamp {
    if (stamp.by === deviceId) return stamp;
    return { ...stamp, alsoBy: { ...stamp.alsoBy, [deviceId]: local.updatedAt } };
  }

  const deletions = new Map<string, Tombstone>();
  for (const { recordId, mine } of local.conflicts) {
    const tombstone = byId(merged.tombstones).get(recordId);
    if (mine || !tombstone?.stamp) continue;
    deletions.set(recordId, { ...tombstone, stamp: shared(tombstone.stamp) });
  }

  const twins = new Map<string, Dependency>();
  for (const { before, after } of diffRecords(local.tombstones, merged.tombstones)) {
    if (before?.stamp || after?.stamp?.by !== NOBODY || !after.record) continue;
    const twin = twinOf(after.kind, after.record, merged);
    if (!twin || timeBy(deviceId, stampOf(after.record, 'gap')) === 0) continue;
    twins.set(twin.id, { ...twin, stamps: { ...twin.stamps, gap: shared(stampOf(twin, 'gap')) } });
  }

  return {
    ...merged,
    tombstones: replaceRecords(merged.tombstones, deletions),
    dependencies: replaceRecords(merged.dependencies, twins),
  };
}
