import {
  datesIn,
  faultsIn,
  lengthOfPlan,
  type WrittenDate,
  type WrittenSpan,
} from '@/formats/import/dates/dateOrder';
import { inAnyOrder } from '@/formats/import/dates/readDate';
import { quoted } from '@/formats/import/text';
import { dayOf, isoFromDay, partsOf } from '@/planning/dates/days';
import type { ImportNote } from '@/types/import.types';

/** A workbook's date cells reach the reader in this form. */
const isDateCell = ({ text, readings }: WrittenDate) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && readings.dayFirst !== null;

function swapped(written: WrittenDate | null): WrittenDate | null {
  if (!written || !isDateCell(written)) return written;
  const { year, month, date } = partsOf(written.readings.dayFirst!);
  return { ...written, readings: inAnyOrder(dayOf(year, date, month)) };
}

/**
 * A spreadsheet that expects the other order stores 03/05 as the wrong date and leaves 14/05 as
 * text. So where only days past the 12th are text, and the plan makes more sense with the date
 * cells swapped back, they are.
 */
export function withSwapsUndone(spans: WrittenSpan[], notes: ImportNote[]): WrittenSpan[] {
  const dates = datesIn(spans);
  const texts = dates.filter(({ readings }) => readings.dayFirst !== readings.monthFirst);
  if (texts.length === 0 || texts.some(({ hasYear }) => !hasYear)) return spans;
  const [order, other] =
    texts[0].readings.dayFirst === null
      ? (['monthFirst', 'dayFirst'] as const)
      : (['dayFirst', 'monthFirst'] as const);
  const cells = dates.filter(isDateCell);
  const fitsPattern =
    texts.every(({ readings }) => readings[other] === null) &&
    cells.every(({ readings }) => partsOf(readings[order]!).date <= 12);
  if (!fitsPattern) return spans;

  const unswapped = spans.map(({ start, end }) => ({ start: swapped(start), end: swapped(end) }));
  const faultCount = (rows: WrittenSpan[]) => faultsIn(rows, order).filter(Boolean).length;
  const gain =
    faultCount(spans) - faultCount(unswapped) ||
    lengthOfPlan(dates, order) - lengthOfPlan(datesIn(unswapped), order);
  if (gain <= 0) return spans;

  for (const cell of cells) {
    const meant = isoFromDay(swapped(cell)!.readings[order]!);
    if (meant === cell.text) continue;
    const message = `The spreadsheet seems to have swapped day and month in ${quoted(cell.text)}, so it is read as ${quoted(meant)}.`;
    notes.push({ row: cell.row, kind: 'assumed', message });
  }
  return unswapped;
}
