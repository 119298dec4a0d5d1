import { readDateCell } from '@/formats/import/dates/dateCell';
import { cellText, cellValue } from '@/formats/import/sheet/cells';
import { headerWords } from '@/formats/import/sheet/headerWords';
import { shorten } from '@/formats/import/text';
import type { Span } from '@/types/calendar.types';
import type { SheetRow } from '@/types/import.types';

/** A column, with enough of its contents to judge what it is for. */
export interface Candidate {
  index: number;
  header: string;
  words: string;
  /** Its first filled cells, however far down they lie. */
  samples: string[];
  /** Its cells in the top rows, filled or not, to compare with other columns. */
  cells: string[];
}

const SAMPLES_PER_COLUMN = 40;
const COMPARED_ROWS = 200;
const SAMPLE_LENGTH = 200;

/** Leaves out the columns that hold nothing. */
export function candidatesOf(headerRow: SheetRow, rows: SheetRow[]): Candidate[] {
  const valueIn = (row: SheetRow, index: number) => shorten(cellValue(row, index), SAMPLE_LENGTH);
  const samples: string[][] = [];
  for (const row of rows) {
    row.cells.forEach((cell, index) => {
      if (samples[index]?.length === SAMPLES_PER_COLUMN || cell.trim() === '') return;
      samples[index] ??= [];
      const value = valueIn(row, index);
      if (value) samples[index].push(value);
    });
  }
  return samples.flatMap((values, index) => {
    const header = shorten(cellText(headerRow, index), SAMPLE_LENGTH);
    const cells = rows.slice(0, COMPARED_ROWS).map((row) => valueIn(row, index));
    return { index, header, words: headerWords(header), samples: values, cells };
  });
}

/** A share that leaves room for a few typos. */
export const NEARLY_ALL = 0.8;

/** The share of the items that pass, and 0 of none. */
export function shareOf<Item>(items: Item[], test: (item: Item) => unknown): number {
  return items.filter(test).length / (items.length || 1);
}

export function mostly(test: (cell: string) => unknown) {
  return ({ samples }: Candidate) => shareOf(samples, test) >= 0.5;
}

/** The dates of the top rows, in whichever order of day and month lets more of them run forwards. */
export function roughSpans(
  start: Candidate | undefined,
  end: Candidate | undefined,
): (Span | null)[] {
  if (!start || !end) return [];
  const dates = start.cells.map((cell, row) => [
    readDateCell(cell)[0],
    readDateCell(end.cells[row])[0],
  ]);
  const [dayFirst, monthFirst] = (['dayFirst', 'monthFirst'] as const).map((order) =>
    dates.map(([first, last]) => {
      const span = { start: first?.[order] ?? NaN, end: last?.[order] ?? NaN };
      return span.start <= span.end ? span : null;
    }),
  );
  return shareOf(monthFirst, Boolean) > shareOf(dayFirst, Boolean) ? monthFirst : dayFirst;
}
