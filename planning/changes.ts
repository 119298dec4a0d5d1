import { RECORD_KINDS, byId, recordsOf } from '@/planning/records';
import type { Change, Changes } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

interface Identified {
  id: string;
}

/** Records are immutable, so one has changed exactly when it is another object. */
export function diffRecords<T extends Identified>(before: T[], after: T[]): Change<T>[] {
  const changes: Change<T>[] = [];
  if (before === after) return changes;

  // Most edits leave every record in its place, which needs no look-up by id.
  const shared = Math.min(before.length, after.length);
  let index = 0;
  for (; index < shared; index++) {
    const old = before[index];
    const current = after[index];
    if (old === current) continue;
    if (old.id !== current.id) break;
    changes.push({ before: old, after: current });
  }

  let sameAtEnd = 0;
  while (index + sameAtEnd < shared && before.at(-1 - sameAtEnd) === after.at(-1 - sameAtEnd)) {
    sameAtEnd++;
  }

  const unmatched = new Map<string, T>();
  for (const old of before.slice(index, before.length - sameAtEnd)) unmatched.set(old.id, old);
  for (const current of after.slice(index, after.length - sameAtEnd)) {
    const old = unmatched.get(current.id);
    unmatched.delete(current.id);
    if (old !== current) changes.push({ before: old, after: current });
  }
  for (const old of unmatched.values()) changes.push({ before: old, after: undefined });
  return changes;
}

export function diffProjects(before: Project, after: Project): Changes {
  const entries = RECORD_KINDS.map((kind) => [
    kind,
    diffRecords(recordsOf(before, kind), recordsOf(after, kind)),
  ]);
  const conflicts = diffRecords(before.conflicts, after.conflicts);
  return { ...Object.fromEntries(entries), conflicts };
}

export function countChanges(changes: Changes): number {
  return RECORD_KINDS.reduce(
    (count, kind) => count + changes[kind].length,
    changes.conflicts.length,
  );
}

export function idOf({ before, after }: Change<Identified>): string {
  return (after ?? before)!.id;
}

export function addsAny(changes: Change<unknown>[]): boolean {
  return changes.some(({ before }) => !before);
}

export function addedIn<T>(changes: Change<T>[]): T[] {
  return changes.flatMap(({ before, after }) => (after && !before ? [after] : []));
}

export function deletedIn<T>(changes: Change<T>[]): T[] {
  return changes.flatMap(({ before, after }) => (before && !after ? [before] : []));
}

/** Each record as the change left it, or as it last was if the change deleted it. */
export function touchedIn<T>(changes: Change<T>[]): T[] {
  return changes.map(({ before, after }) => (after ?? before)!);
}

/** Swaps in records by id. `undefined` deletes one, and an unknown id is added at the end. */
export function replaceRecords<T extends Identified>(
  records: T[],
  replacements: ReadonlyMap<string, T | undefined>,
): T[] {
  if (replacements.size === 0) return records;
  const result: (T | undefined)[] = records.slice();
  let unplaced = replacements.size;
  // From the end, which is where new records are.
  for (let index = records.length - 1; index >= 0 && unplaced > 0; index--) {
    const { id } = records[index];
    if (!replacements.has(id)) continue;
    result[index] = replacements.get(id);
    unplaced--;
  }
  if (unplaced > 0) {
    for (const [id, added] of replacements) if (!byId(records).has(id)) result.push(added);
  }
  return result.includes(undefined) ? result.filter((record) => !!record) : (result as T[]);
}

/** Puts records back exactly as they were before some changes. */
export function withoutChanges<T extends Identified>(records: T[], changes: Change<T>[]): T[] {
  return replaceRecords(records, new Map(changes.map((change) => [idOf(change), change.before])));
}
