import type { Zoom } from '@/constants/chart';
import { isWorkingDay } from '@/planning/calendar';
import { runsOf, startOfMonth, startOfWeek } from '@/planning/days';
import type { Day, Span, Weekday, WorkCalendar } from '@/types/calendar.types';

function periodAround(day: Day, unit: Zoom, weekStart: Weekday): Span {
  if (unit === 'day') return { start: day, end: day };
  if (unit === 'month') return { start: startOfMonth(day), end: startOfMonth(day, 1) - 1 };
  const start = startOfWeek(day, weekStart);
  return { start, end: start + 6 };
}

/** The whole days, weeks or months that touch a span: the cells of a date header. */
export function periodsIn(span: Span, unit: Zoom, weekStart: Weekday): Span[] {
  const periods: Span[] = [];
  let day = span.start;
  while (day <= span.end) {
    const period = periodAround(day, unit, weekStart);
    periods.push(period);
    day = period.end + 1;
  }
  return periods;
}

/** Each unbroken run of days off within a span, to be shaded as one column. */
export function daysOffIn(span: Span, calendar: WorkCalendar): Span[] {
  const daysOff: Day[] = [];
  for (let day = span.start; day <= span.end; day++) {
    if (!isWorkingDay(calendar, day)) daysOff.push(day);
  }
  return runsOf(daysOff);
}
