import { RECORD_KINDS, byId, recordsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Dependency, Stamped, Task } from '@/types/records.types';

/** Not `localeCompare`, since every device must reach the same answer. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function compareStamps({ stamp: a }: Stamped, { stamp: b }: Stamped): number {
  return a.updatedAt - b.updatedAt || compareText(a.deviceId, b.deviceId);
}

/** Compares plain data in depth. */
export function isEqual(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return false;
  for (const key in a) if (a[key] !== b[key] && !isEqual(a[key], b[key])) return false;
  return Object.keys(a).length === Object.keys(b).length;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** The same text for equal data, whatever the order of its fields. */
export function fingerprint(data: object): string {
  return JSON.stringify(data, (_key, value: unknown) => {
    if (!isObject(value) || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)));
  });
}

/** Whether a user could tell two versions apart. */
export function looksAlike(a: Stamped, b: Stamped): boolean {
  const unseen = { id: '', stamp: null, pushedAt: 0 };
  return isEqual({ ...a, ...unseen }, { ...b, ...unseen });
}

export function pushedAtOf(record: Stamped & Partial<Pick<Task, 'pushedAt'>>): number {
  return record.pushedAt ?? 0;
}

/** The tasks that a record cannot exist without. */
export function ownerIdsOf(record: Stamped & Partial<Dependency & { taskId: string }>): string[] {
  return [record.taskId, record.fromTaskId, record.toTaskId].filter((id) => id !== undefined);
}

/** Whether a copy has every record and deletion exactly as the project has it. */
export function holdsAllOf(copy: Project, project: Project): boolean {
  function holds(held: Stamped[], wanted: Stamped[]) {
    const index = byId(held);
    return wanted.every((record) => isEqual(record, index.get(record.id)));
  }
  return (
    holds(copy.tombstones, project.tombstones) &&
    RECORD_KINDS.every((kind) => holds(recordsOf(copy, kind), recordsOf(project, kind)))
  );
}
