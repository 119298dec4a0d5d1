import { diffRecords, replaceRecords } from '@/planning/changes';
import { dependencyBetween } from '@/planning/dependencies/graph';
import { looksAlike } from '@/planning/merge/aspects';
import { stampOf, timeBy } from '@/planning/merge/stamps';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Dependency, RecordKind, Stamp, Stamped, Tombstone } from '@/types/records.types';

/** When two people add the same dependency, one is dropped. This gives the one that was kept. */
export function keptDuplicateOf(
  kind: RecordKind,
  dropped: Stamped,
  project: Project,
): Dependency | null {
  if (kind !== 'dependencies') return null;
  const kept = dependencyBetween(project.dependencies, dropped as Dependency);
  return kept && looksAlike(kind, kept, dropped) ? kept : null;
}

/**
 * Where someone else's edit has come to stand for one made on this device, names this device as an
 * author too, so that it is told if that edit is set aside in turn.
 */
export function withSharedEdits(local: Project, merged: Project, deviceId: string): Project {
  function withThisDevice(stamp: Stamp, at = local.updatedAt): Stamp {
    if (stamp.by === deviceId) return stamp;
    return { ...stamp, alsoBy: { ...stamp.alsoBy, [deviceId]: at } };
  }

  // A record whose deletion awaits Review here, and which someone else has now deleted too.
  const deletions = new Map<string, Tombstone>();
  for (const { recordId, mine, deletedAt } of local.conflicts) {
    const tombstone = byId(merged.tombstones).get(recordId);
    if (mine || !tombstone?.stamp) continue;
    deletions.set(recordId, { ...tombstone, stamp: withThisDevice(tombstone.stamp, deletedAt) });
  }

  // A dependency of this device's that has been dropped for a duplicate.
  const dependencies = new Map<string, Dependency>();
  for (const { before, after } of diffRecords(local.tombstones, merged.tombstones)) {
    if (before?.stamp || !after?.stamp || !after.record) continue;
    const kept = keptDuplicateOf(after.kind, after.record, merged);
    if (!kept || timeBy(deviceId, stampOf(after.record, 'gap')) === 0) continue;
    dependencies.set(kept.id, {
      ...kept,
      stamps: { ...kept.stamps, gap: withThisDevice(stampOf(kept, 'gap')) },
    });
  }

  return {
    ...merged,
    tombstones: replaceRecords(merged.tombstones, deletions),
    dependencies: replaceRecords(merged.dependencies, dependencies),
  };
}
