import { looksLikeDate } from '@/formats/import/dates/dateCell';
import { cellValue, filledCells } from '@/formats/import/sheet/cells';
import { headerWords, isKnownHeader, isNameHeader } from '@/formats/import/sheet/headerWords';
import { oneLine } from '@/formats/import/text';
import type { SheetRow } from '@/types/import.types';

/** How many filled rows are searched for the header. */
export const HEADER_REACH = 50;

/** The place of the first dated row that is as full as most, which a dated title is not. */
function firstTaskPlace(rows: SheetRow[], isDated: boolean[]): number {
  const widths = rows.map((row) => filledCells(row).length);
  const datedWidths = widths.filter((_, place) => isDated[place]).sort((a, b) => a - b);
  const usual = datedWidths[datedWidths.length >> 1];
  return widths.findIndex((width, place) => isDated[place] && width >= usual);
}

/** The header's place among the rows, or -1 when the sheet has none. */
export function findHeader(allRows: SheetRow[]): number {
  const rows = allRows.slice(0, HEADER_REACH);
  const dateColumns = rows.map(({ cells }) => cells.findIndex(looksLikeDate));
  const isDated = dateColumns.map((column) => column >= 0);

  const scores = rows.map(({ cells }, place) => {
    if (!isDated[place]) return cells.filter(isKnownHeader).length;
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
  if (firstTask < 0) return rows.findIndex(({ cells }) => cells.some(isNameHeader));

  const labelsEveryDate = (row: SheetRow) =>
    rows[firstTask].cells.every((cell, index) => !looksLikeDate(cell) || cellValue(row, index));
  for (let place = firstTask - 1; place >= 0; place--) {
    if (!isDated[place] && rows[place].cells.length > 1 && labelsEveryDate(rows[place])) {
      return place;
    }
  }
  return -1;
}

/** The project's name, from the rows above the header: one with a label, or else a lone cell. */
export function titleIn(rowsAbove: SheetRow[]): string {
  const filled = rowsAbove.map(filledCells);
  const labelled = filled.find(([label]) => /^project( title| name)?$/.test(headerWords(label)));
  return oneLine(labelled?.[1] ?? filled.find((cells) => cells.length === 1)?.[0] ?? '');
}
