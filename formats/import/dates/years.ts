import { readDateCell, type DateCell } from '@/formats/import/dates/dateCell';
import { dayOf, partsOf } from '@/planning/dates/days';
import type { Day } from '@/types/calendar.types';

/** Every day and month exists in it. */
const LEAP_YEAR = 2000;
/** A date further than this from its neighbour lies across New Year. */
const FURTHEST_DAYS = 270;

/** Reads a cell that gives no year as if it were in a leap year. */
export function readWithoutYear(cell: string): DateCell {
  return readDateCell(`${cell} ${LEAP_YEAR}`);
}

/** The same day and month in another year, or null for a 29 February that it lacks. */
export function inYear(day: Day, year: number): Day | null {
  const { month, date } = partsOf(day);
  const moved = dayOf(year, month, date);
  return partsOf(moved).month === month ? moved : null;
}

/** The same day and month in a neighbour's year, or across New Year from it. */
export function inYearOf(day: Day, neighbour: Day, mostDaysBefore = FURTHEST_DAYS): Day | null {
  const { month, date } = partsOf(day);
  const { year } = partsOf(neighbour);
  const daysAfter = dayOf(year, month, date) - neighbour;
  if (daysAfter < -mostDaysBefore) return inYear(day, year + 1);
  const isLastYear = daysAfter > Math.max(FURTHEST_DAYS, 365 - mostDaysBefore);
  return inYear(day, isLastYear ? year - 1 : year);
}
