import { holidayCatalogue } from '@/constants/holidays/catalogue';
import type { HolidayCountry, YearRange } from '@/types/holidays.types';

const NAGER_YEARS_AHEAD = 5;

/** Britain's holidays are listed by nation, so with no region it would lose New Year's Day. */
const DEFAULT_REGIONS: Record<string, string> = { GB: 'GB-ENG' };

/** Countries and their regions, both in order of their English names. */
export function holidayCountries(): HolidayCountry[] {
  return holidayCatalogue().countries;
}

export function findHolidayCountry(code: string | null): HolidayCountry | null {
  return holidayCountries().find((country) => country.code === code) ?? null;
}

export function defaultRegion(country: string): string | null {
  return DEFAULT_REGIONS[country] ?? null;
}

/** The years that each source has for a country, or null where it lacks the country. */
export function yearsBySource(code: string, thisYear: number) {
  const country = findHolidayCountry(code);
  return {
    nager: country?.isInNager ? { first: thisYear, last: thisYear + NAGER_YEARS_AHEAD } : null,
    table: country?.isInTable ? holidayCatalogue().tableYears : null,
  };
}

export function coveredYears(country: string, thisYear: number): YearRange | null {
  const { nager, table } = yearsBySource(country, thisYear);
  if (!nager || !table) return nager ?? table;
  return { first: Math.min(nager.first, table.first), last: Math.max(nager.last, table.last) };
}
