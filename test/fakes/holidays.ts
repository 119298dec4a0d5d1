import { dayFromIso } from '@/planning/dates/days';
import type { HolidaySource } from '@/types/holidays.types';

interface ListedHoliday {
  /** `YYYY-MM-DD`. */
  date: string;
  name: string;
  /** National when left out. */
  regions?: string[];
}

/** Serves fixed lists, given by country. */
export function createFakeHolidaySource(lists: Record<string, ListedHoliday[]> = {}) {
  const calls: string[] = [];
  let isFailing = false;
  let answerable = Promise.resolve();

  const source: HolidaySource = {
    async fetchYear(country, year) {
      calls.push(`${country} ${year}`);
      await answerable;
      if (isFailing) throw new Error('Network Error');
      return (lists[country] ?? [])
        .filter(({ date }) => date.startsWith(`${year}-`))
        .map(({ date, name, regions }) => ({
          day: dayFromIso(date),
          name,
          places: regions ?? null,
        }));
    },
  };

  return {
    ...source,
    /** Each call so far, such as `GB 2027`. */
    calls,
    setFailing(next: boolean) {
      isFailing = next;
    },
    /** Calls get no answer until the returned function is called. */
    hang(): () => void {
      let answer: () => void;
      answerable = new Promise((resolve) => (answer = resolve));
      return () => answer();
    },
  };
}
