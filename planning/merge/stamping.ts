import { addsAny, replaceRecords } from '@/planning/changes';
import { changedAspects } from '@/planning/merge/aspects';
import { withConflicts } from '@/planning/merge/findConflicts';
import { seenOnScreen } from '@/planning/merge/hiddenEdits';
import { NOBODY, authorsOf, stampOf } from '@/planning/merge/stamps';
import {
  RECORD_KINDS,
  byId,
  cloneRecord,
  hasItsTasks,
  recordsOf,
  withRecords,
} from '@/planning/records';
import type { Changes, Edit } from '@/types/edit.types';
import type { Project, Seen } from '@/types/project.types';
import type { RecordKind, Stamp, Stamped, Task, Tombstone } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

/**
 * For a form's Save, given the project's `seen` from when the form opened. What has synced in
 * behind the form then counts as replaced unknowingly, and is offered back to its author.
 */
export function havingSeen(seen: Seen, edit: Edit): Edit {
  return (project, context) => edit({ ...project, seen }, context);
}

/** A marker, known by its identity, that `stampChanges` replaces with a real stamp. */
const ENTERED: Stamp = { at: 0, by: NOBODY };

/** Makes aspects count as edited even if the plan already has the very same values. */
export function asEntered<T extends Stamped>(record: T, aspects: string[]): T {
  const marks = Object.fromEntries(aspects.map((aspect) => [aspect, ENTERED]));
  return { ...record, stamps: { ...record.stamps, ...marks } };
}

/**
 * Marks what differs between two projects as this device's edit, made at the later one's
 * `updatedAt`. Only an aspect whose value has changed is stamped, or the edit would replace someone
 * else's. Stamps and tombstones carry on from `project`, whatever the edit did to them.
 */
export function stampChanges(
  project: Project,
  edited: Project,
  changes: Changes,
  deviceId: string,
): Project {
  const stamping = stampingOf(project, edited, deviceId);
  const tombstones = new Map<string, Tombstone | undefined>();
  let stamped = { ...edited, seen: project.seen };
  for (const kind of RECORD_KINDS) {
    const records = new Map<string, Stamped>();
    for (const { before, after } of changes[kind]) {
      if (before && after) {
        records.set(after.id, stampChanged(stamping, kind, before, after));
      } else if (after) {
        records.set(after.id, stampAdded(stamping, kind, after));
        if (byId(project.tombstones).has(after.id)) tombstones.set(after.id, undefined);
      } else if (before) {
        tombstones.set(before.id, tombstoneFor(stamping, kind, before));
      }
    }
    stamped = withRecords(stamped, kind, replaceRecords(recordsOf(stamped, kind), records));
  }
  stamped.tombstones = replaceRecords(project.tombstones, tombstones);
  return addsAny(changes.tasks) ? withUnreturnedDeleted(stamping, stamped) : stamped;
}

type Stamping = ReturnType<typeof stampingOf>;

/** One edit, with the ways to make its stamps. */
function stampingOf(project: Project, edited: Project, deviceId: string) {
  /** It claims to have seen only as much of `replaced` as had arrived here. */
  function stampReplacing(replaced: Seen): Stamp {
    const stamp = { at: edited.updatedAt, by: deviceId };
    const seen = Object.entries(replaced)
      .filter(([device]) => device !== deviceId && device !== NOBODY)
      .map(([device, at]) => [device, Math.min(at, edited.seen[device] ?? 0)]);
    return seen.length > 0 ? { ...stamp, seen: Object.fromEntries(seen) } : stamp;
  }

  return {
    project,
    edited,
    deviceId,
    // Memoised so that the thousands of records of one edit share a few stamp objects.
    stampReplacing: memoize(stampReplacing),
    stampOver: memoize((old: Stamp) => stampReplacing({ ...old.seen, ...authorsOf(old) })),
  };
}

function stampChanged(stamping: Stamping, kind: RecordKind, before: Stamped, after: Stamped) {
  const { stampReplacing, stampOver } = stamping;
  const aspects = changedAspects(kind, before, after);
  if (after.stamps !== before.stamps) {
    aspects.push(...Object.keys(after.stamps).filter((name) => after.stamps[name] === ENTERED));
  }
  if (aspects.length === 0) return before;
  const stamps = { ...before.stamps };
  for (const aspect of aspects) {
    // Progress that a checklist covers has not been on screen.
    const wasCovered = aspect === 'progress' && (before as Task).enteredProgress !== null;
    stamps[aspect] = wasCovered ? stampReplacing({}) : stampOver(stampOf(before, aspect));
  }
  const stamped = cloneRecord(kind, after);
  stamped.stamps = stamps;
  return stamped;
}

function stampAdded(stamping: Stamping, kind: RecordKind, added: Stamped): Stamped {
  const { project, edited, deviceId, stampReplacing } = stamping;
  const tombstone = byId(project.tombstones).get(added.id);
  if (!tombstone?.record) return { ...added, stamps: { added: stampReplacing(project.seen) } };
  const record = stampChanged(stamping, kind, tombstone.record, added);
  const deletion = tombstone.stamp;
  if (!deletion) return record;
  // A form's Save can bring back a task without anyone having seen that it was deleted.
  const wasSeen = deletion.by === deviceId || edited.seen[deletion.by] >= deletion.at;
  const restored = stampReplacing(wasSeen ? authorsOf(deletion) : {});
  // Every baseline has the same id, so this is a new one and not the removed one coming back.
  if (kind === 'baselines') return { ...added, stamps: { added: restored } };
  return { ...record, stamps: { ...record.stamps, restored } };
}

/** What only went with its task has no stamp of its own, and so comes back with it. */
function tombstoneFor(stamping: Stamping, kind: RecordKind, deleted: Stamped) {
  const { project, edited, stampReplacing } = stamping;
  const { id } = deleted;
  const stamp = hasItsTasks(edited, deleted) ? stampReplacing(seenOnScreen(project, id)) : null;
  // What was deleted in private must not reach Drive if the project is shared later.
  const record = project.drive ? deleted : null;
  return stamp || record ? { id, kind, stamp, record } : undefined;
}

/**
 * When a task comes back but, say, one of its reminders does not, this edit has deleted that
 * reminder. The exception is a dependency that `repair` dropped, which is offered to its author.
 */
function withUnreturnedDeleted(stamping: Stamping, stamped: Project): Project {
  const { edited, deviceId } = stamping;
  const deleted = new Map<string, Tombstone | undefined>();
  const dropped = new Map<string, Tombstone>();
  for (const { id, kind, stamp, record } of stamped.tombstones) {
    if (stamp || !record || !hasItsTasks(edited, record)) continue;
    const drop = byId(edited.tombstones).get(id);
    if (drop?.stamp) dropped.set(id, drop);
    else deleted.set(id, tombstoneFor(stamping, kind, record));
  }

  const beforeDrops = { ...stamped, tombstones: replaceRecords(stamped.tombstones, deleted) };
  if (dropped.size === 0) return beforeDrops;
  const tombstones = replaceRecords(beforeDrops.tombstones, dropped);
  return withConflicts(beforeDrops, { ...beforeDrops, tombstones }, deviceId);
}
