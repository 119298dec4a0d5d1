import type { HolidayCountry, YearRange } from '@/types/holidays.types';

const NAGER_YEARS_AHEAD = 5;

/** Britain's holidays are listed by nation, so with no region it would lose New Year's Day. */
const DEFAULT_REGIONS: Record<string, string> = { GB: 'GB-ENG' };

/** Required on first use, so that start-up does not pay for it. */
function catalogue(): { tableYears: YearRange; countries: HolidayCountry[] } {
  return require('@/constants/holidays/countries.generated.json');
}

/** Countries and their regions, both in order of their English names. */
export function holidayCountries(): HolidayCountry[] {
  return catalogue().countries;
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
    table: country?.isInTable ? catalogue().tableYears : null,
  };
}

export function coveredYears(country: string, thisYear: number): YearRange | null {
  const { nager, table } = yearsBySource(country, thisYear);
  if (!nager || !table) return nager ?? table;
  return { first: Math.min(nager.first, table.first), last: Math.max(nager.last, table.last) };
}
