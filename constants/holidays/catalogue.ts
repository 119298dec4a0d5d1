import type { HolidayCountry, YearRange } from '@/types/holidays.types';

/** Required on first use, so that start-up does not pay for it. */
export function holidayCatalogue(): { tableYears: YearRange; countries: HolidayCountry[] } {
  return require('@/constants/holidays/countries.generated.json');
}
