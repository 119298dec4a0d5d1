import { durationOf } from '@/planning/dates/calendar';
import { startOfMonth } from '@/planning/dates/days';
import type { Day, WorkCalendar } from '@/types/calendar.types';

const DURATION = /^(\d{1,4})\s*(d|days?|w|wks?|weeks?|m|mos?|months?)?$/;

export interface Duration {
  count: number;
  unit: 'd' | 'w' | 'm';
}

/** Reads `5`, `5d`, `2w` or `3 months`. Anything else is null, and so is a count of 0. */
export function readDuration(text: string): Duration | null {
  const [, digits, unit = 'd'] = DURATION.exec(text.trim().toLowerCase()) ?? [];
  const count = Number(digits);
  return count > 0 ? { count, unit: unit[0] as Duration['unit'] } : null;
}

/**
 * A duration in days of a calendar. A week has as many as are worked in one, and months run up to
 * the date on which they began, or to the end of a month that is too short to have it.
 */
export function daysIn({ count, unit }: Duration, calendar: WorkCalendar, start: Day): number {
  if (unit === 'd') return count;
  if (unit === 'w') return count * calendar.workedPlaces.length;
  const sameDate = startOfMonth(start, count) + start - startOfMonth(start);
  const end = Math.min(sameDate, startOfMonth(start, count + 1)) - 1;
  return durationOf(calendar, { start, end });
}
