import type { Holiday } from '@/types/calendar.types';
import type { ProjectSettings } from '@/types/records.types';

export type HolidaySettings = Pick<ProjectSettings, 'holidayCountry' | 'holidayRegion'>;

/** A public holiday somewhere in a country. */
export interface HolidayRow extends Holiday {
  /**
   * Where it is a day off, or null for everywhere. A place is a region such as `DE-BY`, or the
   * country's own code for a project with no region.
   */
  places: string[] | null;
}

export interface HolidaySource {
  /** Null for a year that nothing covers. Rejects when a covered year cannot be had. */
  fetchYear(country: string, year: number): Promise<HolidayRow[] | null>;
}

export interface HolidayRegion {
  code: string;
  name: string;
}

export interface HolidayCountry extends HolidayRegion {
  isInNager: boolean;
  isInTable: boolean;
  regions: HolidayRegion[];
}

/** Both ends are included. */
export interface YearRange {
  first: number;
  last: number;
}
