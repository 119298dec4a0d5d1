import { replaceRecords } from '@/planning/changes';
import { RECORD_KINDS, byId, recordsOf, withRecords } from '@/planning/records';
import type { Change, Changes } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Stamp, Stamped, Tombstone } from '@/types/records.types';

/** Later than every stamp in the project, so that a slow clock loses no edit. */
export function nextEditTime(project: Project, now: number): number {
  return Math.max(now, project.updatedAt + 1);
}

/** True of a task that a dependency or its checklist changed, and no person. */
export function isKnockOn({ before, after }: Change<Stamped>): boolean {
  return before?.stamp === after?.stamp;
}

/** Marks changes that the project already holds as this device's, at the project's `updatedAt`. */
export function stampChanges(project: Project, changes: Changes, deviceId: string): Project {
  const { updatedAt } = project;
  const buried = byId(project.tombstones);
  const tombstones = new Map<string, Tombstone | undefined>();
  const firstStamp: Stamp = { updatedAt, deviceId, seen: { [deviceId]: updatedAt } };
  const stampOver = (previous: Stamped | undefined): Stamp =>
    previous ? { ...firstStamp, seen: { ...previous.stamp.seen, ...firstStamp.seen } } : firstStamp;

  let stamped = project;
  for (const kind of RECORD_KINDS) {
    const records = new Map<string, Stamped>();
    for (const { before, after } of changes[kind]) {
      if (after) {
        records.set(after.id, { ...after, stamp: stampOver(before ?? buried.get(after.id)) });
        if (buried.has(after.id)) tombstones.set(after.id, undefined);
      } else if (before) {
        tombstones.set(before.id, { id: before.id, kind, stamp: stampOver(before) });
      }
    }
    stamped = withRecords(stamped, kind, replaceRecords(recordsOf(stamped, kind), records));
  }
  return { ...stamped, tombstones: replaceRecords(project.tombstones, tombstones) };
}
