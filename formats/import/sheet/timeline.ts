import { looksLikeDate, readDateCell } from '@/formats/import/dates/dateCell';
import { NO_YEAR } from '@/formats/import/dates/readDate';
import { monthNamed, weekdayNamed } from '@/formats/import/dates/words';
import { readWithoutYear } from '@/formats/import/dates/years';
import { cellText, filledCells, oncePerText } from '@/formats/import/sheet/cells';
import { folded } from '@/formats/import/text';
import type { SheetRow } from '@/types/import.types';

/** How many filled rows are searched for a timeline's headings. */
const REACH = 15;
/** This many evenly spaced headings in a series, such as weeks 1 to 4, make a timeline. */
const SHORTEST_RUN = 4;
/** From one heading to the next: 1, or the days in a week, a fortnight or a month. */
const STEPS = [[1], [7], [14], [28, 29, 30, 31]];

/** Where a heading such as "3 May", "Week 3" or "May" stands in its series. A date may read two ways. */
function positionsInSeries(cell: string): (number | null)[] {
  if (looksLikeDate(cell)) {
    const [written] = readDateCell(cell);
    const [date = written] = written === NO_YEAR ? readWithoutYear(cell) : [];
    return [date.dayFirst, date.monthFirst];
  }
  const text = folded(cell);
  const number = /^\D{0,10}(\d{1,5})(?!\d|[.,]\d)/.exec(text)?.[1];
  const position = number ?? monthNamed(text.replace('.', '')) ?? weekdayNamed(text);
  return position === undefined ? [] : [Number(position)];
}

interface Heading {
  column: number;
  positions: (number | null)[];
}

function isSeries(run: Heading[]): boolean {
  const stepsOf = (valueOf: (heading: Heading) => number) =>
    run.slice(1).map((heading, before) => valueOf(heading) - valueOf(run[before]));
  if (run.length < SHORTEST_RUN || new Set(stepsOf(({ column }) => column)).size > 1) return false;
  return run[0].positions.some((_, reading) => {
    const steps = stepsOf(({ positions }) => positions[reading] ?? NaN);
    return STEPS.some((allowed) => steps.every((step) => allowed.includes(step)));
  });
}

/** The rows with their grid of days, weeks or months emptied, or null when they have none. */
export function withoutTimeline(rows: SheetRow[]): { rows: SheetRow[]; headingRow: number } | null {
  const positionsOf = oncePerText(positionsInSeries);
  const isLabel = (text: string) =>
    /[a-z]{4}|[^ -~]{2}/i.test(text) && positionsOf(text).length === 0;
  let first = Infinity;
  let last = -1;
  let headingRow = Infinity;

  rows.slice(0, REACH).forEach((row, position) => {
    const headings = row.cells
      .map((_, column) => ({ column, positions: positionsOf(cellText(row, column)) }))
      .filter(({ positions }) => positions.length > 0);
    // A task's own numbers may form a series by chance, but each of those has a header above it.
    const hasHeaders = (run: Heading[]) =>
      rows.slice(0, position).some((above) => {
        const texts = run.map(({ column }) => cellText(above, column));
        return texts.every(Boolean) && texts.some(isLabel);
      });
    const start = headings.findIndex((_, at) => {
      const run = headings.slice(at, at + SHORTEST_RUN);
      return isSeries(run) && !hasHeaders(run);
    });
    if (start < 0 || headings[start].column === 0) return;
    const width = headings[start + 1].column - headings[start].column;
    headingRow = Math.min(headingRow, row.number);
    first = Math.min(first, headings[start].column);
    last = Math.max(last, headings[headings.length - 1].column + width - 1);
  });

  if (last < 0) return null;
  const emptied = (cell: string, column: number) => (column < first || column > last ? cell : '');
  const table = rows
    .map((row) => ({ ...row, cells: row.cells.map(emptied) }))
    .filter((row) => filledCells(row).length > 0);
  return { rows: table, headingRow };
}
