import { readDateCell } from '@/formats/import/dates/dateCell';
import { folded } from '@/formats/import/text';
import { WORD, type DateHabits } from '@/formats/quickAdd/dateHabits';
import { ALLOWED_DAYS, partsOf } from '@/planning/dates/days';
import type { Day, Span } from '@/types/calendar.types';

/** A date without a year is the next such day, unless it was at most this many days ago. */
const RECENT_DAYS = 60;

// The importer takes whatever could be a date. Among other words, only these shapes are one.
const DAY = '\\d\\d?(?:st|nd|rd|th|er|\\.)?';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\\.?';
const YEAR = '(?:,? (?:de )?\\d{4})?';
const DATE = [
  `${DAY} ?(?:of |de )?${MONTH}${YEAR}`,
  `${MONTH} ${DAY}${YEAR}`,
  '\\d\\d?[./]\\d\\d?\\.?',
  '\\d{1,4}[./-]\\d\\d?[./-]\\d{1,4}',
  '(?:\\d{4}[年년] ?)?\\d\\d?[月월] ?\\d\\d?[日일]',
].join('|');
const TO = '[-~]| (?:to|until|through|bis|au|al|~) ';
const SHAPES = [
  DATE,
  `(?:${DATE})(?:${TO}| - )(?:${DATE})`,
  `${MONTH} ${DAY}(?:${TO}| - )${DAY}${YEAR}`,
  // With spaces, the dash more likely follows a name, as in "Room 12 - 27 May".
  `${DAY}(?:${TO})(?:${DATE})`,
];
const DATE_OR_RANGE = new RegExp(`^(?:${SHAPES.join('|')})$`);

const LEAD_IN = /^(?:on|from|(by|due|until)) /;
const HAS_YEAR = /\d{4}|\d([./-])\d\d?\1\d\d$/;

/** Months in English, which the importer reads, and no weekdays, which add nothing. */
function plainly(text: string, { months, weekdays }: DateHabits): string {
  const isWeekday = (word: string) => weekdays.has(word) && !months.has(word);
  return folded(text)
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/([^\s.,-]+)\.?,? /g, (whole, word: string) => (isWeekday(word) ? '' : whole))
    .replace(WORD, (word) => months.get(word) ?? word);
}

/** Numbers that are more often a part, a size or a version: "2/3", "24/7", "2.5", "1.2.27". */
function isInDoubt(text: string, { separator }: DateHabits): boolean {
  if (/[^\d./-]|\d{4}/.test(text)) return false;
  if (/^(\d\/\d|24\/7)$|(^|-)\d+\.\d+$/.test(text)) return true;
  return !text.includes(separator) && !text.includes('/');
}

function daysIn(text: string, { order }: DateHabits, today: Day): (Day | null)[] {
  if (HAS_YEAR.test(text)) return readDateCell(text).map((readings) => readings[order]);
  // The year goes last, and those who write it first have the month before the day.
  const withYearLast = order === 'dayFirst' ? order : 'monthFirst';
  const earliest = today - RECENT_DAYS;
  const inYear = (year: number) =>
    readDateCell(`${text} ${year}`).map((readings) => readings[withYearLast]);
  const { year } = partsOf(earliest);
  const days = inYear(year);
  return (days.at(-1) ?? -Infinity) >= earliest ? days : inYear(year + 1);
}

/** Reads text that is a date or a range and nothing else. "By 18 Jun" gives only an end. */
export function readTypedDates(
  typed: string,
  habits: DateHabits,
  today: Day,
): Partial<Span> | null {
  const plain = plainly(typed, habits);
  const [leadIn = '', endWord] = LEAD_IN.exec(plain) ?? [];
  const text = plain.slice(leadIn.length);
  if (!DATE_OR_RANGE.test(text) || isInDoubt(plain, habits)) return null;

  const days = daysIn(text, habits, today);
  const isAllowed = (day: Day | null): day is Day =>
    day !== null && day >= ALLOWED_DAYS.start && day <= ALLOWED_DAYS.end;
  if (days.length === 0 || !days.every(isAllowed)) return null;
  const [start, end] = days;
  if (days.length === 1) return endWord ? { end: start } : { start };
  return start <= end ? { start, end } : null;
}
