import type { Row } from '@/planning/outline/rows';
import type { Dependency, Task } from '@/types/records.types';

/** Arrows are drawn in bands of this many rows. */
export const BAND_ROWS = 6;
/** So that no band searches every dependency, those of each block of this many rows are kept. */
const BLOCK_ROWS = BAND_ROWS * 16;

/** A dependency with the rows of its two tasks. */
interface Ends {
  fromRow: number;
  toRow: number;
  dependency: Dependency;
}

export interface Arrow extends Ends {
  from: Task;
  to: Task;
}

interface ArrowIndex {
  rows: Row[];
  all: Ends[];
  byBlock: Ends[][];
}

const latestIndexes = new WeakMap<Dependency[], ArrowIndex>();

function isSameOrder(a: Row[], b: Row[]): boolean {
  return a === b || (a.length === b.length && a.every((row, index) => row.id === b[index].id));
}

/** The index is built again only when a dependency or the order of the rows changes. */
function indexOf(rows: Row[], dependencies: Dependency[]): ArrowIndex {
  const latest = latestIndexes.get(dependencies);
  const index =
    latest && isSameOrder(latest.rows, rows)
      ? { ...latest, rows }
      : { rows, all: endsOf(rows, dependencies), byBlock: [] };
  latestIndexes.set(dependencies, index);
  return index;
}

/** Leaves out a dependency with an end in a collapsed phase. */
function endsOf(rows: Row[], dependencies: Dependency[]): Ends[] {
  const rowById = new Map<string, number>();
  rows.forEach((row, index) => rowById.set(row.id, index));
  const ends: Ends[] = [];
  for (const dependency of dependencies) {
    const fromRow = rowById.get(dependency.fromTaskId);
    const toRow = rowById.get(dependency.toTaskId);
    if (fromRow !== undefined && toRow !== undefined) ends.push({ fromRow, toRow, dependency });
  }
  return ends;
}

function crossing(ends: Ends[], firstRow: number, rowCount: number): Ends[] {
  const endRow = firstRow + rowCount;
  return ends.filter(
    ({ fromRow, toRow }) =>
      (fromRow >= firstRow || toRow >= firstRow) && (fromRow < endRow || toRow < endRow),
  );
}

/** The first row of each band that touches some rows. */
export function bandsAcross(firstRow: number, endRow: number): number[] {
  const bands: number[] = [];
  for (let row = firstRow - (firstRow % BAND_ROWS); row < endRow; row += BAND_ROWS) bands.push(row);
  return bands;
}

/** The dependencies that start in, end in or pass through the band that begins at a row. */
export function arrowsInBand(rows: Row[], dependencies: Dependency[], firstRow: number): Arrow[] {
  if (dependencies.length === 0) return [];
  const { all, byBlock } = indexOf(rows, dependencies);
  const block = Math.floor(firstRow / BLOCK_ROWS);
  byBlock[block] ??= crossing(all, block * BLOCK_ROWS, BLOCK_ROWS);
  return crossing(byBlock[block], firstRow, BAND_ROWS).map(({ fromRow, toRow, dependency }) => ({
    fromRow,
    toRow,
    dependency,
    from: rows[fromRow] as Task,
    to: rows[toRow] as Task,
  }));
}
