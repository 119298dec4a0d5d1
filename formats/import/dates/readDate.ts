import { isExists } from 'date-fns/isExists';

import { monthInFurtherLanguage, monthNamed, weekdayNamed } from '@/formats/import/dates/words';
import { dayOf, startOfMonth, weekdayOf } from '@/planning/dates/days';
import type { Day, Span, Weekday } from '@/types/calendar.types';
import type { DateOrder } from '@/types/import.types';

/** What a date means in each order, or null where there is no such day. */
export type Readings = Record<DateOrder, Day | null>;

/** The result for a day and month without a year, such as "3 May". Compared by identity. */
export const NO_YEAR: Readings = { dayFirst: null, monthFirst: null, yearFirst: null };

const TIME =
  /(?:t|,? (?:at )?)\d\d?(?::\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]\.?m\.?)?| ?[ap]m)(?: ?[^\d\s+-]{1,4})?(?: ?[+-]\d\d?(?::?\d\d)?)?(?: \(.*\))?$/;
const ORDINAL = /(\d)(?:st|nd|rd|th|er|o)\b/g;
const FILLER = /\b(?:of|the|del?)\b|\(.\)|오전|오후|[年月日년월일]| [гр]\.$/g;
/** As Microsoft Project writes dates in every language: "пн 03.05.27". */
const AFTER_SHORT_WEEKDAY = /^[^\d\s]{2,4} (\d\d){1,2}[./-]\d\d[./-](\d\d){1,2}$/;
/** Two-digit years from here on lie in the last century. */
const CENTURY_PIVOT = 70;

function dayFrom(year: string, month: string | number, date: string): Day | null {
  if ((year.length !== 2 && year.length !== 4) || date.length > 2) return null;
  const century = Number(year) < CENTURY_PIVOT ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  if (!isExists(fullYear, Number(month) - 1, Number(date))) return null;
  return dayOf(fullYear, Number(month), Number(date));
}

export function inAnyOrder(day: Day | null): Readings {
  return { dayFirst: day, monthFirst: day, yearFirst: day };
}

function readNumbers([first, second, third]: string[], weekday?: Weekday): Readings | null {
  if (first.length === 4) return inAnyOrder(dayFrom(first, second, third));
  if (first.length > 2 || second.length > 2 || third.length === 1) return null;
  const onWeekday = (day: Day | null) =>
    day === null || weekday === undefined || weekdayOf(day) === weekday ? day : null;
  return {
    dayFirst: onWeekday(dayFrom(third, second, first)),
    monthFirst: onWeekday(dayFrom(third, first, second)),
    yearFirst: onWeekday(dayFrom(first, second, third)),
  };
}

function readWithMonthName(text: string, numbers: string[], words: string[]): Readings | null {
  const word = words[words.length - 1];
  const isBetweenNumbers = text.split(word).every((side) => /\d/.test(side));
  const month = monthNamed(word) ?? (isBetweenNumbers ? monthInFurtherLanguage(word) : undefined);
  const hasOtherWord = words.length > 1 && weekdayNamed(words[0]) === undefined;
  if (month === undefined || hasOtherWord) return null;
  if (numbers.length === 1) return numbers[0].length <= 2 ? NO_YEAR : inAnyOrder(null);
  const [date, year] = numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  return inAnyOrder(dayFrom(year, month, date));
}

function monthsFrom(year: string, month: number, count: number): Span {
  const start = dayOf(Number(year), month, 1);
  return { start, end: startOfMonth(start, count) - 1 };
}

/** The days of a month that is written without a day, as in "Jan 2027". Takes folded text. */
export function readMonth(text: string): Span | null {
  const [, word = '', year] = /^([^\d\s.,/-]+)[ .,/-]+(\d{4})$/.exec(text) ?? [];
  const month = monthNamed(word);
  return month === undefined ? null : monthsFrom(year, month, 1);
}

/** The days of a calendar quarter, as in "Q4 2027" or "2027 Q4". Takes folded text. */
export function readQuarter(text: string): Span | null {
  const quarterFirst = text.replace(/^(\d{4})[ .,/-]*(q\d)$/, '$2 $1');
  const [, quarter, year] = /^q([1-4])[ .,/-]*(\d{4})$/.exec(quarterFirst) ?? [];
  return quarter ? monthsFrom(year, Number(quarter) * 3 - 2, 3) : null;
}

/** Takes folded text, and drops any time of day. Null when it does not look like one date. */
export function readDate(text: string): Readings | null {
  const date = text.replace(TIME, '').replace(ORDINAL, '$1').replace(FILLER, ' ');
  const numbers = /^((?:19|2\d)\d\d)(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/\d+/g) ?? [];
  const words: string[] = date.match(/[^\d\s.,/()'’-]+/g) ?? [];
  if (numbers.length === 0 || numbers.length > 3 || words.length > 2) return null;

  if (numbers.length < 3) {
    if (words.length > 0) return readWithMonthName(date, numbers, words);
    return /^\d\d?(\/\d\d?|\.\d\d?\.)$/.test(date) ? NO_YEAR : null;
  }
  if (words.length === 0) return readNumbers(numbers);
  const weekday = weekdayNamed(words[0]);
  const hasWeekday = weekday !== undefined || AFTER_SHORT_WEEKDAY.test(date);
  return words.length === 1 && hasWeekday ? readNumbers(numbers, weekday) : null;
}
