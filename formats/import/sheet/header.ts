import { isQuarter, looksLikeDate } from '@/formats/import/dates/dateCell';
import { readAmount } from '@/formats/import/sheet/amounts';
import { cellValue, filledCells } from '@/formats/import/sheet/cells';
import { headerWords, isHeaderFor, isKnownHeader } from '@/formats/import/sheet/headerWords';
import { isWording } from '@/formats/import/sheet/marks';
import { oneLine } from '@/formats/import/text';
import type { SheetRow } from '@/types/import.types';

/** How many filled rows are searched for the header. */
export const HEADER_REACH = 50;

/** A title may hold a date too, so the first task must also fill as many cells as most such rows. */
function firstTaskPosition(rows: SheetRow[], hasValue: boolean[]): number {
  const widths = rows.map((row) => filledCells(row).length);
  const sorted = widths.filter((_, position) => hasValue[position]).sort((a, b) => a - b);
  const usual = sorted[sorted.length >> 1];
  return widths.findIndex((width, position) => hasValue[position] && width >= usual);
}

/**
 * Whether this row heads a block of facts about the project and not the table. Such a block has a
 * single row of dates, and then Start and End are headers again.
 */
function headsProjectFacts(rows: SheetRow[], isDated: boolean[], position: number): boolean {
  const names = (role: 'start' | 'end', { cells }: SheetRow) =>
    cells.findIndex((cell) => isHeaderFor(role, cell));
  const next = rows.findIndex(
    (row, at) =>
      at > position &&
      !isDated[at] &&
      names('start', row) >= 0 &&
      names('end', row) > names('start', row),
  );
  const datedRows = (from: number, to?: number) => isDated.slice(from, to).filter(Boolean).length;
  const isRepeat = String(rows[next]?.cells) === String(rows[position].cells);
  return next >= 0 && !isRepeat && datedRows(position, next) === 1 && datedRows(next) > 0;
}

/** Finds a header in any language: the nearest row of words over each of a task's dates or amounts. */
function headerAbove(rows: SheetRow[], task: number, isValue: (cell: string) => unknown): number {
  const labelsEveryValue = (row: SheetRow) =>
    rows[task].cells.every((cell, index) => !isValue(cell) || cellValue(row, index));
  for (let position = task - 1; position >= 0; position--) {
    const { cells } = rows[position];
    if (cells.length > 1 && !cells.some(isValue) && labelsEveryValue(rows[position])) {
      return position;
    }
  }
  return -1;
}

/** The header's position among the rows, or -1 when the sheet has none. */
export function findHeader(allRows: SheetRow[]): number {
  const rows = allRows.slice(0, HEADER_REACH);
  const dateColumns = rows.map(({ cells }) => cells.findIndex(looksLikeDate));
  const isDated = dateColumns.map((column) => column >= 0);

  const scores = rows.map(({ cells }, position) => {
    if (!isDated[position]) {
      const known = cells.filter(isKnownHeader).length;
      return known >= 2 && headsProjectFacts(rows, isDated, position) ? 0 : known;
    }
    // A header may run on into a timeline of dates, but only after its words.
    const known = cells.slice(0, dateColumns[position]).filter(isKnownHeader).length;
    return known >= 3 ? known : 0;
  });
  const firstTask = firstTaskPosition(
    rows,
    isDated.map((dated, position) => dated && scores[position] === 0),
  );
  const best = scores.indexOf(Math.max(...scores));
  const isAboveTasks = firstTask < 0 || best < firstTask;
  if (scores[best] >= (isAboveTasks ? 2 : 3)) return best;
  if (firstTask >= 0) return headerAbove(rows, firstTask, looksLikeDate);

  const named = rows.findIndex(({ cells }) => cells.some((cell) => isHeaderFor('name', cell)));
  if (named >= 0) return named;
  const isValue = (cell: string) => readAmount(cell) || isQuarter(cell);
  const hasValue = rows.map(({ cells }) => cells.some(isValue));
  return headerAbove(rows, firstTaskPosition(rows, hasValue), isValue);
}

/** The project's name, from the rows above the header: one with a label, or else a lone cell. */
export function titleIn(rowsAbove: SheetRow[]): string {
  const filled = rowsAbove.map(filledCells);
  const labelled = filled.find(([label]) => /^project( title| name)?$/.test(headerWords(label)));
  const title =
    labelled?.[1] ?? filled.find((cells) => cells.length === 1 && isWording(cells[0]))?.[0];
  return oneLine(title ?? '').replace(/^project( title| name)? ?: */i, '');
}
