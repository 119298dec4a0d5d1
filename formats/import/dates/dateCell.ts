import {
  NO_YEAR,
  inAnyOrder,
  readDate,
  readQuarter,
  type Readings,
} from '@/formats/import/dates/readDate';
import { folded } from '@/formats/import/text';

/** No date, one date, or the two ends of a range. */
export type DateCell = Readings[];

const LONGEST_CELL = 90;
const RANGE_MARK = / ?(?:→|->|~|〜|\.{2,3}) ?| (?:-|to|until|through|bis|au|al) /;
/** Spreadsheets count days from 30 December 1899. */
export const SERIAL_OF_DAY_ZERO = 25_569;

function halves(text: string): string[] {
  if (RANGE_MARK.test(text)) return text.split(RANGE_MARK);
  // Two dates written alike have as many hyphens each, so the one between them is the middle one.
  const parts = text.split('-');
  const middle = parts.length / 2;
  if (!Number.isInteger(middle)) return [text];
  return [parts.slice(0, middle).join('-').trim(), parts.slice(middle).join('-').trim()];
}

/** "28 Dec – 5 Jan 2028" starts in the year before. */
function withYearOf(from: string, to: string, end: Readings): Readings | null {
  const year = /\d{4}|\d\d$/.exec(to)?.[0] ?? '';
  const sameYear = readDate(`${from} ${year}`);
  const isInTime = (order: keyof Readings) =>
    (sameYear?.[order] ?? Infinity) <= (end[order] ?? -Infinity);
  if (isInTime('dayFirst') || isInTime('monthFirst')) return sameYear;
  return readDate(`${from} ${Number(year) - 1}`);
}

/** Either end may leave to the other what they share: "3–14 May 2027", "May 3–14, 2027". */
function readRange(from: string, to: string): DateCell {
  const month = /^([a-z]+)\.? \d+[a-z]*$/.exec(from)?.[1];
  const end = readDate(to) ?? (month ? readDate(`${month} ${to}`) : null);
  if (!end) return [];
  const date = /^(\d\d?)(?:\.|st|nd|rd|th)?$/.exec(from)?.[1];
  const written = readDate(date && /^\d\d?\D/.test(to) ? to.replace(/^\d+/, date) : from);
  const start = written === NO_YEAR && end !== NO_YEAR ? withYearOf(from, to, end) : written;
  return start ? [start, end] : [];
}

function readWrittenDates(cell: string): DateCell {
  if (cell.length > LONGEST_CELL || !/[\d０-９\u0660-\u0669]/.test(cell)) return [];
  const text = folded(cell).replace(/[\u2010-\u2015\u2212]/g, '-');
  const parts = halves(text);
  const range = parts.length === 2 ? readRange(parts[0], parts[1]) : [];
  if (range.length > 0) return range;
  const date = readDate(text);
  return date ? [date] : [];
}

export function looksLikeDate(cell: string): boolean {
  return readWrittenDates(cell).length > 0;
}

/** Apart from `looksLikeDate`, since a quarter is as often the name of a phase or a timeline's heading. */
export function isQuarter(cell: string): boolean {
  return cell.length <= LONGEST_CELL && readQuarter(folded(cell)) !== null;
}

/** For a column known to hold dates, where five digits are a date that has lost its format. */
export function readDateCell(cell: string): DateCell {
  if (!/^[2-7]\d{4}([.,]\d+)?$/.test(cell)) return readWrittenDates(cell);
  return [inAnyOrder(parseInt(cell, 10) - SERIAL_OF_DAY_ZERO)];
}
