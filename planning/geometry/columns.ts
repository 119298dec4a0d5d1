import { isWorkingDay } from '@/planning/dates/calendar';
import { partsOf, runsOf, startOfMonth, startOfWeek } from '@/planning/dates/days';
import type { Day, Span, Weekday, WorkCalendar } from '@/types/calendar.types';

const MONTHS_IN = {
  month: 1,
  quarter: 3,
  year: 12,
  twoYears: 24,
  fiveYears: 60,
  tenYears: 120,
  twentyYears: 240,
  hundredYears: 1200,
};

export type Unit = 'day' | 'week' | keyof typeof MONTHS_IN;

/** The two lines of a date header. Years stand alone. */
export interface HeaderUnits {
  upper: Unit;
  lower: Unit | null;
}

/** Finest first, each with the days in its shortest cell. */
const HEADERS: (HeaderUnits & { days: number })[] = [
  { upper: 'month', lower: 'day', days: 1 },
  { upper: 'month', lower: 'week', days: 7 },
  { upper: 'year', lower: 'month', days: 28 },
  { upper: 'year', lower: 'quarter', days: 90 },
  { upper: 'year', lower: null, days: 365 },
  { upper: 'twoYears', lower: null, days: 730 },
  { upper: 'fiveYears', lower: null, days: 1825 },
  { upper: 'tenYears', lower: null, days: 3650 },
  { upper: 'twentyYears', lower: null, days: 7300 },
];

/** The finest units whose labels fit their cells, on the screen or on a page. */
export function headerUnits(dayWidth: number, labelWidth: (unit: Unit) => number): HeaderUnits {
  return (
    HEADERS.find(({ upper, lower, days }) => days * dayWidth >= labelWidth(lower ?? upper)) ?? {
      upper: 'hundredYears',
      lower: null,
    }
  );
}

export const dateLabel = (day: Day) => String(partsOf(day).date);
export const quarterLabel = (day: Day) => `Q${Math.ceil(partsOf(day).month / 3)}`;
export const yearLabel = (day: Day) => String(partsOf(day).year);

function periodAround(day: Day, unit: Unit, weekStart: Weekday): Span {
  if (unit === 'day') return { start: day, end: day };
  if (unit === 'week') {
    const start = startOfWeek(day, weekStart);
    return { start, end: start + 6 };
  }
  const { year, month } = partsOf(day);
  const start = startOfMonth(day, -((year * 12 + month - 1) % MONTHS_IN[unit]));
  return { start, end: startOfMonth(start, MONTHS_IN[unit]) - 1 };
}

/** The whole periods of a unit that touch a span: the cells of a date header. */
export function periodsIn(span: Span, unit: Unit, weekStart: Weekday): Span[] {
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
