import { RECORD_KINDS, recordsOf } from '@/planning/records';
import type { Change } from '@/types/edit.types';
import type { Project, Seen } from '@/types/project.types';
import type { Stamp, Stamped, Task } from '@/types/records.types';

/** Stands for the device in a stamp that no person's edit made. */
export const NOBODY = '';

const NEVER_EDITED: Stamp = { at: 0, by: NOBODY };

/** Later than every stamp in the project, so that a slow clock loses no edit. */
export function nextEditTime(project: Project, now: number): number {
  return Math.max(now, project.updatedAt + 1);
}

/** Not `localeCompare`, since every device must reach the same answer. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function compareStamps(a: Stamp, b: Stamp): number {
  return a === b ? 0 : a.at - b.at || compareText(a.by, b.by);
}

/** The first when they are equal. */
export function newerStamp(a = NEVER_EDITED, b = NEVER_EDITED): Stamp {
  return compareStamps(a, b) < 0 ? b : a;
}

/** Every device that made a change, with when it did. */
export function authorsOf({ at, by, alsoBy }: Stamp): Seen {
  return { ...alsoBy, [by]: at };
}

/** When a device made a change, or 0 if it did not. */
export function timeBy(deviceId: string, stamp: Stamp): number {
  return stamp.by === deviceId ? stamp.at : (stamp.alsoBy?.[deviceId] ?? 0);
}

/** The time of a device's latest edit that whoever made a change knew of. */
export function seenUpTo(stamp: Stamp, deviceId: string): number {
  return Math.max(timeBy(deviceId, stamp), stamp.seen?.[deviceId] ?? 0);
}

/**
 * The newer of two stamps of the very same change, naming the authors of both. Each of them is then
 * told if the change is set aside.
 */
export function sharedStamp(a = NEVER_EDITED, b = NEVER_EDITED): Stamp {
  if (!b.alsoBy && compareStamps(a, b) === 0) return a;
  let shared = newerStamp(a, b);
  for (const [device, at] of Object.entries(authorsOf(shared === a ? b : a))) {
    if (device === NOBODY || timeBy(device, shared) >= at) continue;
    shared = { ...shared, alsoBy: { ...shared.alsoBy, [device]: at } };
  }
  return shared;
}

/** The edit that gave an aspect its value. Adding a record sets all of its aspects. */
export function stampOf({ stamps }: Stamped, aspect: string): Stamp {
  const edit = stamps[aspect] ?? NEVER_EDITED;
  return stamps.added ? newerStamp(edit, stamps.added) : edit;
}

/** The edit that last put a record into the plan. */
export function arrivalOf({ stamps }: Stamped): Stamp {
  return newerStamp(stamps.restored, stamps.added);
}

export function stampsOf({ stamps }: Stamped): Stamp[] {
  return Object.values(stamps).filter((stamp) => stamp !== undefined);
}

/** When a person last edited a record, or 0. */
export function lastEditTime(record: Stamped): number {
  return Math.max(0, ...stampsOf(record).map(({ at }) => at));
}

/** Whether a dependency moved the task, and no person. */
export function isPush({ before, after }: Change<Task>): boolean {
  if (!before || !after || before.start === after.start) return false;
  return before.stamps.dates === after.stamps.dates;
}

/** Completes a project that has just been read, from the stamps that it holds. */
export function withLatestEdits(read: Omit<Project, 'seen'>): Project {
  const project: Project = { ...read, seen: {} };
  function note(stamp: Stamp | null | undefined) {
    if (!stamp) return;
    project.updatedAt = Math.max(project.updatedAt, stamp.at);
    project.seen[stamp.by] = Math.max(project.seen[stamp.by] ?? 0, stamp.at);
    for (const by in stamp.alsoBy) note({ at: stamp.alsoBy[by], by });
  }
  function noteRecord({ stamps }: Stamped) {
    for (const name in stamps) note(stamps[name]);
  }

  for (const kind of RECORD_KINDS) recordsOf(project, kind).forEach(noteRecord);
  for (const { stamp, record } of project.tombstones) {
    note(stamp);
    if (record) noteRecord(record);
  }
  for (const { pushedAt } of project.tasks) {
    if (pushedAt > project.updatedAt) project.updatedAt = pushedAt;
  }
  return project;
}
