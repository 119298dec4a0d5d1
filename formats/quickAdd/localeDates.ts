import { monthNamesOf, wordsIn } from '@/formats/import/dates/words';
import { folded } from '@/formats/import/text';
import { dayOf } from '@/planning/dates/days';
import type { DateOrder } from '@/types/import.types';
import { createDateText, type DateText } from '@/utils/dateText';
import { memoize } from '@/utils/memoize';

/** How dates are written in a locale. */
export interface LocaleDates {
  order: DateOrder;
  /** What stands between the numbers of a date. */
  separator: string;
  /** The English abbreviation of each month, by its names in lower case without accents. */
  months: ReadonlyMap<string, string>;
  weekdays: ReadonlySet<string>;
}

const ENGLISH = createDateText('en-US');

/** Its year, month and day all differ, so writing it shows the order of the three. */
const SAMPLE_DAY = dayOf(2033, 11, 22);

function orderOf(sample: string): DateOrder {
  if (sample.indexOf('33') < sample.indexOf('22')) return 'yearFirst';
  return sample.indexOf('11') < sample.indexOf('22') ? 'monthFirst' : 'dayFirst';
}

function monthNames(dates: DateText): [string, string][] {
  return monthNamesOf(dates).map(([word, month]) => [
    word,
    folded(ENGLISH.month(dayOf(2033, month, 1))),
  ]);
}

/**
 * Learnt from how the device writes dates. English names count too, but no other language's, or
 * "Order set 2" would be a day in an Italian September.
 */
export const localeDatesOf = memoize((dates: DateText): LocaleDates => {
  const sample = dates.numeric(SAMPLE_DAY);
  const week = Array.from({ length: 7 }, (_, days) => SAMPLE_DAY + days);
  const weekdayStyles = [dates.weekday, dates.weekdayShort, ENGLISH.weekday, ENGLISH.weekdayShort];
  return {
    order: orderOf(sample),
    separator: /[./-]/.exec(sample)?.[0] ?? '/',
    months: new Map([['sept', 'sep'], ...monthNames(ENGLISH), ...monthNames(dates)]),
    weekdays: new Set(weekdayStyles.flatMap((write) => week.map(write).flatMap(wordsIn))),
  };
});
