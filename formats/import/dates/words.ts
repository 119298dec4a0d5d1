import type { Day as DayOfWeek, Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';

import { folded } from '@/formats/import/text';
import { dayOf } from '@/planning/dates/days';
import type { Weekday } from '@/types/calendar.types';
import { createDateText, type DateText } from '@/utils/dateText';
import { memoize } from '@/utils/memoize';

const LOCALES = [de, es, fr, it, nl, pt, enUS];
/** The device knows their months, so they add nothing to the bundle. */
const FURTHER_LANGUAGES = 'ar cs da el fi hu id nb pl ro ru sv tr uk'.split(' ');

export const WORD = /[^\d\s.,/-]+/g;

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

export const wordsIn = (text: string): string[] => folded(text).match(WORD) ?? [];

/** Each folded name of a month with its number, learnt from how the device writes a locale's dates. */
export function monthNamesOf({ short, spoken }: DateText): [string, number][] {
  const days = Array.from({ length: 12 }, (_, month) => dayOf(2033, month + 1, 22));
  const words = days.map((day) => wordsIn(`${short(day)} ${spoken(day)}`));
  // A word that several months share is no name, like the "de" in "22 de junio".
  const isName = (word: string) => words.filter((ofMonth) => ofMonth.includes(word)).length === 1;
  return words.flatMap((ofMonth, month) =>
    ofMonth.filter(isName).map((word): [string, number] => [word, month + 1]),
  );
}

const monthsIn = memoize(
  (languages: string[]) =>
    new Map(languages.flatMap((language) => monthNamesOf(createDateText(language)))),
);

/** Slow the first time, so only for a word that stands between a day and a year. */
export function monthInFurtherLanguage(word: string): number | undefined {
  return monthsIn(FURTHER_LANGUAGES).get(word);
}

export function weekdayNamed(word: string): Weekday | undefined {
  return wordsOf(LOCALES).weekdays.get(word);
}
