import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { MS_PER_DAY } from '@/constants/time';
import { partsOf } from '@/planning/days';
import { readCached, writeCached } from '@/services/cache.service';
import { defaultRegion } from '@/services/holidayCountries.service';
import type { Day, Holiday, Span } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';
import type { HolidayRow, HolidaySettings, HolidaySource } from '@/types/holidays.types';
import type { KeyValueStore } from '@/types/storage.types';
import { logError } from '@/utils/log';
import { memoize } from '@/utils/memoize';

/** Governments add and move holidays, so an older list is used and also fetched again. */
const FRESH_FOR_MS = 30 * MS_PER_DAY;

const NO_HOLIDAYS: Holiday[] = [];

const cachedYearSchema = z.object({
  fetchedAt: z.number(),
  rows: z.array(
    z.object({ day: z.number(), name: z.string(), places: z.array(z.string()).nullable() }),
  ),
});

interface HolidaysNeeds {
  source: HolidaySource;
  keyValue: KeyValueStore;
  device: Pick<Device, 'now' | 'watchForeground'>;
}

type RowsByYear = Record<number, HolidayRow[]>;

interface HolidaysState {
  rowsByCountry: Record<string, RowsByYear>;
  /** Years that are neither cached nor reachable. */
  failures: { country: string; year: number }[];
  /** Loads every year that the span touches, each once. Never rejects. */
  request(settings: HolidaySettings, span: Span): Promise<void>;
  /** Tries the failed years again. */
  retry(): Promise<void>;
  /** Retries on each return to the app until the returned function is called. */
  watch(): () => void;
}

export function createHolidaysStore({ source, keyValue, device }: HolidaysNeeds) {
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

    function loadOnce(country: string, year: number): Promise<void> {
      const key = keyOf(country, year);
      const loading = loads.get(key) ?? load(country, year);
      loads.set(key, loading);
      return loading;
    }

    return {
      rowsByCountry: {},
      failures: [],

      async request({ holidayCountry }, { start, end }) {
        if (!holidayCountry) return;
        const first = partsOf(start).year;
        const length = partsOf(end).year - first + 1;
        await Promise.all(
          Array.from({ length }, (_, index) => loadOnce(holidayCountry, first + index)),
        );
      },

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

export function areHolidaysUnavailable(state: HolidaysState, settings: HolidaySettings): boolean {
  return state.failures.some(({ country }) => country === settings.holidayCountry);
}
