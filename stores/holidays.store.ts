import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { MS_PER_DAY } from '@/constants/time';
import { schedulingCalendar } from '@/planning/dates/calendar';
import { localDay, partsOf } from '@/planning/dates/days';
import { coveredYears, defaultRegion } from '@/planning/dates/holidayCountries';
import { summarize } from '@/planning/progress/summary';
import { readCached, writeCached } from '@/services/cache.service';
import type { Day, Holiday, WorkCalendar } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';
import type { HolidayRow, HolidaySettings, HolidaySource, YearRange } from '@/types/holidays.types';
import type { Project } from '@/types/project.types';
import type { ProjectSettings } from '@/types/records.types';
import type { KeyValueStore } from '@/types/storage.types';
import { logError } from '@/utils/log';
import { memoize } from '@/utils/memoize';

/** Governments add and move holidays, so an older list is used and also fetched again. */
const FRESH_FOR_MS = 30 * MS_PER_DAY;

/** How long a person is kept waiting. Holidays that take longer raise a notice when they arrive. */
const BRIEF_WAIT_MS = 2000;

const NO_HOLIDAYS: Holiday[] = [];

const cachedYearSchema = z.object({
  fetchedAt: z.number(),
  rows: z.array(
    z.object({ day: z.number(), name: z.string(), places: z.array(z.string()).nullable() }),
  ),
});

interface HolidaysOptions {
  source: HolidaySource;
  keyValue: KeyValueStore;
  device: Pick<Device, 'now' | 'watchForeground'>;
}

type RowsByYear = Record<number, HolidayRow[]>;

interface HolidaysState {
  rowsByCountry: Record<string, RowsByYear>;
  /** The years that have been asked for. */
  yearsByCountry: Record<string, number[] | undefined>;
  /** Years that are neither cached nor reachable. */
  failures: { country: string; year: number }[];
  /** Loads every year that is covered, once, so that no edit has to wait for one. Never rejects. */
  request(country: string | null): Promise<void>;
  /** The same, but gives up waiting after a moment. */
  requestBriefly(country: string): Promise<void>;
  /** Tries the failed years again. */
  retry(): Promise<void>;
  /** Retries on each return to the app until the returned function is called. */
  watch(): () => void;
}

export type HolidaysStore = ReturnType<typeof createHolidaysStore>;

function yearsIn({ first, last }: YearRange): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function createHolidaysStore({ source, keyValue, device }: HolidaysOptions) {
  const loads = new Map<string, Promise<void>>();
  const keyOf = (country: string, year: number) => `holidays:${country}:${year}`;
  let retrying: Promise<unknown> | null = null;

  return createStore<HolidaysState>((set, get) => {
    const otherFailures = (country: string, year: number) =>
      get().failures.filter((failure) => failure.country !== country || failure.year !== year);

    function show(country: string, year: number, rows: HolidayRow[]) {
      const { rowsByCountry } = get();
      const years = { ...rowsByCountry[country], [year]: rows };
      set({ rowsByCountry: { ...rowsByCountry, [country]: years } });
    }

    async function load(country: string, year: number) {
      const key = keyOf(country, year);
      const cached = await readCached(keyValue, key, cachedYearSchema);
      if (cached) show(country, year, cached.rows);
      if (cached && device.now() - cached.fetchedAt < FRESH_FOR_MS) return;

      let rows: HolidayRow[] | null;
      try {
        rows = await source.fetchYear(country, year);
      } catch (error) {
        logError('holidays', error);
        if (!cached) set({ failures: [...otherFailures(country, year), { country, year }] });
        return;
      }

      const failures = otherFailures(country, year);
      if (failures.length < get().failures.length) set({ failures });
      if (!rows) return;
      show(country, year, rows);
      await writeCached(keyValue, key, { fetchedAt: device.now(), rows });
    }

    async function loadCountry(country: string) {
      const covered = coveredYears(country, partsOf(localDay(new Date(device.now()))).year);
      const years = covered ? yearsIn(covered) : [];
      set({ yearsByCountry: { ...get().yearsByCountry, [country]: years } });
      await Promise.all(years.map((year) => load(country, year)));
    }

    return {
      rowsByCountry: {},
      yearsByCountry: {},
      failures: [],

      async request(country) {
        if (!country) return;
        if (!loads.has(country)) loads.set(country, loadCountry(country));
        await loads.get(country);
      },

      requestBriefly: (country) =>
        new Promise((resolve) => {
          const timer = setTimeout(resolve, BRIEF_WAIT_MS);
          void get()
            .request(country)
            .then(() => {
              clearTimeout(timer);
              resolve();
            });
        }),

      async retry() {
        retrying ??= Promise.all(get().failures.map(({ country, year }) => load(country, year)));
        await retrying;
        retrying = null;
      },

      watch: () =>
        device.watchForeground((isForeground) => {
          if (isForeground) void get().retry();
        }),
    };
  });
}

function daysOffIn(place: string, years: RowsByYear): Holiday[] {
  const byDay = new Map<Day, Holiday>();
  for (const { day, name, places } of Object.values(years).flat()) {
    const isDayOff = places === null || places.includes(place);
    if (isDayOff && !byDay.has(day)) byDay.set(day, { day, name });
  }
  return [...byDay.values()].sort((a, b) => a.day - b.day);
}

const listsByPlace = memoize((_years: RowsByYear) => new Map<string, Holiday[]>());

/** A project's days off so far, one for each date and in order. The same list until more arrive. */
export function holidaysFor(state: HolidaysState, settings: HolidaySettings): Holiday[] {
  const { holidayCountry, holidayRegion } = settings;
  const years = holidayCountry && state.rowsByCountry[holidayCountry];
  if (!years) return NO_HOLIDAYS;

  const place = holidayRegion ?? defaultRegion(holidayCountry) ?? holidayCountry;
  const lists = listsByPlace(years);
  const holidays = lists.get(place) ?? daysOffIn(place, years);
  lists.set(place, holidays);
  return holidays;
}

/** The calendar in which a project counts, with the holidays that have arrived so far. */
export function calendarOf(state: HolidaysState, settings: ProjectSettings): WorkCalendar {
  return schedulingCalendar(settings, holidaysFor(state, settings));
}

/** The years of a plan whose holidays are expected and have not arrived. */
export function missingYears(state: HolidaysState, project: Project): number[] {
  const country = project.settings.holidayCountry ?? '';
  const { span } = summarize(project);
  const isInPlan = (year: number) =>
    !span || (year >= partsOf(span.start).year && year <= partsOf(span.end).year);
  const expected = state.yearsByCountry[country] ?? [];
  return expected.filter((year) => !state.rowsByCountry[country]?.[year] && isInPlan(year));
}

export function areHolidaysUnavailable(state: HolidaysState, project: Project): boolean {
  const failed = state.failures.filter(
    ({ country }) => country === project.settings.holidayCountry,
  );
  return failed.some(({ year }) => missingYears(state, project).includes(year));
}
