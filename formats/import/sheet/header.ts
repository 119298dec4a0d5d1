import { looksLikeDate } from '@/formats/import/dates/dateCell';
import { readAmount } from '@/formats/import/sheet/amounts';
import { cellValue, filledCells } from '@/formats/import/sheet/cells';
import { headerWords, isHeaderFor, isKnownHeader } from '@/formats/import/sheet/headerWords';
import { isWording } from '@/formats/import/sheet/marks';
import { oneLine } from '@/formats/import/text';
import type { SheetRow } from '@/types/import.types';

/** How many filled rows are searched for the header. */
export const HEADER_REACH = 50;

/** The place of the first row with a value that is as full as most, which a dated title is not. */
function firstTaskPlace(rows: SheetRow[], hasValue: boolean[]): number {
  const widths = rows.map((row) => filledCells(row).length);
  const sorted = widths.filter((_, place) => hasValue[place]).sort((a, b) => a - b);
  const usual = sorted[sorted.length >> 1];
  return widths.findIndex((width, place) => hasValue[place] && width >= usual);
}

/** A block of facts about the project has a Start and one row of dates, before the table's own Start. */
function labelsFacts(rows: SheetRow[], isDated: boolean[], place: number): boolean {
  const names = (role: 'start' | 'end', { cells }: SheetRow) =>
    cells.findIndex((cell) => isHeaderFor(role, cell));
  const next = rows.findIndex(
    (row, at) =>
      at > place &&
      !isDated[at] &&
      names('start', row) >= 0 &&
      names('end', row) > names('start', row),
  );
  const datedRows = (from: number, to?: number) => isDated.slice(from, to).filter(Boolean).length;
  const isRepeat = String(rows[next]?.cells) === String(rows[place].cells);
  return next >= 0 && !isRepeat && datedRows(place, next) === 1 && datedRows(next) > 0;
}

/** The nearest row above a task's that holds no value itself, and a label over each of the task's. */
function labelsAbove(rows: SheetRow[], task: number, isValue: (cell: string) => unknown): number {
  const labelsEveryValue = (row: SheetRow) =>
    rows[task].cells.every((cell, index) => !isValue(cell) || cellValue(row, index));
  for (let place = task - 1; place >= 0; place--) {
    const { cells } = rows[place];
    if (cells.length > 1 && !cells.some(isValue) && labelsEveryValue(rows[place])) return place;
  }
  return -1;
}

/** The header's place among the rows, or -1 when the sheet has none. */
export function findHeader(allRows: SheetRow[]): number {
  const rows = allRows.slice(0, HEADER_REACH);
  const dateColumns = rows.map(({ cells }) => cells.findIndex(looksLikeDate));
  const isDated = dateColumns.map((column) => column >= 0);

  const scores = rows.map(({ cells }, place) => {
    if (!isDated[place]) {
      const known = cells.filter(isKnownHeader).length;
      return known >= 2 && labelsFacts(rows, isDated, place) ? 0 : known;
    }
    // A header may run on into a timeline of dates, but only after its words.
    const known = cells.slice(0, dateColumns[place]).filter(isKnownHeader).length;
    return known >= 3 ? known : 0;
  });
  const firstTask = firstTaskPlace(
    rows,
    isDated.map((dated, place) => dated && scores[place] === 0),
  );
  const best = scores.indexOf(Math.max(...scores));
  const isAboveTasks = firstTask < 0 || best < firstTask;
  if (scores[best] >= (isAboveTasks ? 2 : 3)) return best;
  if (firstTask >= 0) return labelsAbove(rows, firstTask, looksLikeDate);

  const named = rows.findIndex(({ cells }) => cells.some((cell) => isHeaderFor('name', cell)));
  if (named >= 0) return named;
  const hasAmount = rows.map(({ cells }) => cells.some(readAmount));
  return labelsAbove(rows, firstTaskPlace(rows, hasAmount), readAmount);
}

/** The project's name, from the rows above the header: one with a label, or else a lone cell. */
export function titleIn(rowsAbove: SheetRow[]): string {
  const filled = rowsAbove.map(filledCells);
  const labelled = filled.find(([label]) => /^project( title| name)?$/.test(headerWords(label)));
  const title =
    labelled?.[1] ?? filled.find((cells) => cells.length === 1 && isWording(cells[0]))?.[0];
  return oneLine(title ?? '').replace(/^project( title| name)? ?: */i, '');
}
