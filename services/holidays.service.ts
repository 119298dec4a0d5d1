import { HttpStatusCode, create as createHttpClient } from 'axios';
import { z } from 'zod';

import { dayFromIso } from '@/planning/dates/days';
import { yearsBySource } from '@/planning/dates/holidayCountries';
import { completedFromTable, tableRows } from '@/services/holidayTable.service';
import type { HolidayRow, HolidaySource, YearRange } from '@/types/holidays.types';

const NAGER_ADDRESS = 'https://nagerholidays.com';
const TIMEOUT_MS = 10_000;

const replySchema = z.array(
  z.object({
    date: z.iso.date(),
    name: z.string(),
    nationalHoliday: z.boolean(),
    subdivisionCodes: z.array(z.string()).nullish(),
    holidayTypes: z.array(z.string()),
  }),
);

function readPublicHolidays(reply: unknown): HolidayRow[] {
  return replySchema
    .parse(reply)
    .filter(({ holidayTypes }) => holidayTypes.includes('Public'))
    .map(({ date, name, nationalHoliday, subdivisionCodes }) => ({
      day: dayFromIso(date),
      name,
      places: nationalHoliday ? null : (subdivisionCodes ?? []),
    }));
}

function covers(range: YearRange | null, year: number): boolean {
  return range !== null && year >= range.first && year <= range.last;
}

/** Nager.Date for the years that it serves, and the bundled table for what it lacks. */
export function createHolidaySource({
  address = NAGER_ADDRESS,
  timeoutMs = TIMEOUT_MS,
  now = () => Date.now(),
} = {}): HolidaySource {
  const http = createHttpClient({ baseURL: address, timeout: timeoutMs });

  return {
    async fetchYear(country, year) {
      const years = yearsBySource(country, new Date(now()).getFullYear());
      const isInTable = covers(years.table, year);
      if (!covers(years.nager, year)) return isInTable ? tableRows(country, year) : null;

      const { status, data } = await http.get<unknown>(`/api/v4/Holidays/${country}/${year}`);
      // The live service can lag behind its source, and answers so for a country it has yet to add.
      if (status === HttpStatusCode.NoContent && isInTable) return tableRows(country, year);
      const rows = readPublicHolidays(data);
      return isInTable ? completedFromTable(country, year, rows) : rows;
    },
  };
}
