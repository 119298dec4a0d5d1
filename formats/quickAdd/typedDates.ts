import { readDateCell } from '@/formats/import/dates/dateCell';
import { WORD } from '@/formats/import/dates/words';
import { folded } from '@/formats/import/text';
import type { LocaleDates } from '@/formats/quickAdd/localeDates';
import { ALLOWED_DAYS, includesDay, partsOf } from '@/planning/dates/days';
import type { Day, Span } from '@/types/calendar.types';

/** A date without a year is the next such day, unless it was at most this many days ago. */
const RECENT_DAYS = 60;

// The importer reads anything that could be a date. Beside a name, only these shapes count as one.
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
const TO = '[-~〜]| (?:to|until|through|bis|au|al|~) ';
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

/** Puts months in English, which the importer reads, and drops weekdays, which add nothing. */
function simplified(text: string, { months, weekdays }: LocaleDates): string {
  const isWeekday = (word: string) => weekdays.has(word) && !months.has(word);
  return folded(text)
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/([^\s.,-]+)\.?,? /g, (whole, word: string) => (isWeekday(word) ? '' : whole))
    .replace(WORD, (word) => months.get(word) ?? word);
}

/** Numbers that are more often a fraction, a size or a version than a date. */
function isInDoubt(text: string, { separator }: LocaleDates): boolean {
  const hasWordOrYear = /[^\d./-]|\d{4}/.test(text);
  if (hasWordOrYear) return false;
  const isFraction = /^\d\/\d$/.test(text) && text[0] <= text[2];
  const isDecimal = /(^|-)\d+\.\d+$/.test(text);
  const hasDateSeparator = text.includes(separator) || text.includes('/');
  return isFraction || isDecimal || text === '24/7' || !hasDateSeparator;
}

function readDays(text: string, { order }: LocaleDates, today: Day): (Day | null)[] {
  if (HAS_YEAR.test(text)) return readDateCell(text).map((readings) => readings[order]);
  // The year is added at the end. Locales that write it first have the month before the day.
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
  locale: LocaleDates,
  today: Day,
): Partial<Span> | null {
  const plain = simplified(typed, locale);
  const [leadIn = '', endWord] = LEAD_IN.exec(plain) ?? [];
  const text = plain.slice(leadIn.length);
  if (!DATE_OR_RANGE.test(text) || isInDoubt(plain, locale)) return null;

  const days = readDays(text, locale, today);
  const isAllowed = (day: Day | null): day is Day => day !== null && includesDay(ALLOWED_DAYS, day);
  if (days.length === 0 || !days.every(isAllowed)) return null;
  const [start, end] = days;
  if (days.length === 1) return endWord ? { end: start } : { start };
  return start <= end ? { start, end } : null;
}
