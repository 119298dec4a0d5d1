import type { Day as DayOfWeek, Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';

import { folded } from '@/formats/import/text';
import type { Weekday } from '@/types/calendar.types';
import { memoize } from '@/utils/memoize';

const LOCALES = [de, es, fr, it, nl, pt, enUS];

const wordsOf = memoize((locales: typeof LOCALES) => {
  // Excel shortens März in a way of its own.
  const months = new Map([['mrz', 3]]);
  const weekdays = new Map<string, Weekday>([
    ['tues', 2],
    ['thur', 4],
    ['thurs', 4],
  ]);
  const plain = (word: string) => folded(word).split(/[.-]/)[0];
  for (const { localize } of locales) {
    for (const width of ['abbreviated', 'wide'] as const) {
      for (let month = 0; month < 12; month++) {
        months.set(plain(localize.month(month as Month, { width })), month + 1);
      }
      for (let weekday = 0; weekday < 7; weekday++) {
        weekdays.set(plain(localize.day(weekday as DayOfWeek, { width })), weekday);
      }
    }
  }
  return { months, weekdays };
});

/** Takes a folded word. January is 1. */
export function monthNamed(word: string): number | undefined {
  return wordsOf(LOCALES).months.get(word);
}

export function weekdayNamed(word: string): Weekday | undefined {
  return wordsOf(LOCALES).weekdays.get(word);
}
