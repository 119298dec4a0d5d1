import type { Stamped } from '@/types/records.types';

interface Ordered extends Stamped {
  order: number;
}

/** The room left between neighbours, so that moving a row changes that row alone. */
export const ORDER_GAP = 32_768;

function compareOrder(a: Ordered, b: Ordered): number {
  // Two devices can give the same order to different rows, and both must sort them alike.
  return a.order - b.order || (a.id < b.id ? -1 : 1);
}

/** Gives back the same list when it is sorted already. */
export function inOrder<T extends Ordered>(records: T[]): T[] {
  for (let index = 1; index < records.length; index++) {
    if (records[index - 1].order < records[index].order) continue;
    if (compareOrder(records[index - 1], records[index]) > 0) {
      return records.slice().sort(compareOrder);
    }
  }
  return records;
}

/**
 * Puts records into a sorted list at an index. Only when the gap there has run out are the rows
 * after it renumbered, and then as few as will do.
 */
export function insertInOrder<T extends Ordered>(records: T[], index: number, added: T[]): T[] {
  const low =
    index > 0
      ? records[index - 1].order
      : (records[0]?.order ?? 0) - ORDER_GAP * (added.length + 1);
  const placed = added.slice();
  let next = index;
  while (next < records.length && records[next].order - low <= placed.length) {
    placed.push(records[next++]);
  }
  const step =
    next < records.length
      ? Math.floor((records[next].order - low) / (placed.length + 1))
      : ORDER_GAP;
  const numbered = placed.map((record, place) => ({ ...record, order: low + step * (place + 1) }));
  return records.slice(0, index).concat(numbered, records.slice(next));
}

/** Moves a record to just after another, or to the top when there is none. */
export function moveAfter<T extends Ordered>(
  records: T[],
  id: string,
  afterId: string | null,
): T[] {
  const from = records.findIndex((record) => record.id === id);
  const others = records.filter((record) => record.id !== id);
  const to = others.findIndex((record) => record.id === afterId) + 1;
  return from < 0 || from === to ? records : insertInOrder(others, to, [records[from]]);
}

export function moveToIndex<T extends Ordered>(records: T[], id: string, index: number): T[] {
  if (index < 0 || index >= records.length) return records;
  const others = records.filter((record) => record.id !== id);
  return moveAfter(records, id, others[index - 1]?.id ?? null);
}
