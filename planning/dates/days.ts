import { PLAN_LIMITS } from '@/constants/limits';
import { MS_PER_DAY } from '@/constants/time';
import type { Day, Span, Weekday } from '@/types/calendar.types';

const WEEKDAY_OF_DAY_ZERO = 4;

/** The month counts from 1. Months and dates past their end roll over. */
export function dayOf(year: number, month: number, date: number): Day {
  return Math.floor(Date.UTC(year, month - 1, date) / MS_PER_DAY);
}

export function partsOf(day: Day): { year: number; month: number; date: number } {
  const utc = new Date(day * MS_PER_DAY);
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, date: utc.getUTCDate() };
}

/** The dates that a plan may use. */
export const ALLOWED_DAYS: Span = {
  start: dayOf(PLAN_LIMITS.firstYear, 1, 1),
  end: dayOf(PLAN_LIMITS.lastYear, 12, 31),
};

/** Takes a valid `YYYY-MM-DD`. */
export function dayFromIso(iso: string): Day {
  return Math.floor(Date.parse(iso) / MS_PER_DAY);
}

export function isoFromDay(day: Day): string {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The date that the device's clock shows at a moment. */
export function localDay(moment: Date): Day {
  return dayOf(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());
}

/** The time that the device's clock shows at a moment, as `HH:mm`. */
export function clockTime(moment: Date): string {
  return moment.toTimeString().slice(0, 5);
}

/** The moment when the device's clock shows a date and time. Noon exists on every date. */
export function localMoment(day: Day, hours = 12, minutes = 0): Date {
  const { year, month, date } = partsOf(day);
  return new Date(year, month - 1, date, hours, minutes);
}

export function weekdayOf(day: Day): Weekday {
  return (((day + WEEKDAY_OF_DAY_ZERO) % 7) + 7) % 7;
}

export function startOfWeek(day: Day, weekStart: Weekday): Day {
  return day - ((weekdayOf(day) - weekStart + 7) % 7);
}

/** The first of the day's month, or of a month that many later. */
export function startOfMonth(day: Day, monthsLater = 0): Day {
  const { year, month } = partsOf(day);
  return dayOf(year, month + monthsLater, 1);
}

/** From the earliest start to the latest end, or null when there is nothing. */
export function overallSpan(spans: readonly Span[]): Span | null {
  if (spans.length === 0) return null;
  let { start, end } = spans[0];
  for (const span of spans) {
    if (span.start < start) start = span.start;
    if (span.end > end) end = span.end;
  }
  return { start, end };
}

export function isSameSpan(a: Span, b: Span): boolean {
  'worklet';
  return a.start === b.start && a.end === b.end;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start <= b.end && b.start <= a.end;
}

export function includesDay({ start, end }: Span, day: Day): boolean {
  return start <= day && day <= end;
}

export function isSameYear(a: Day, b: Day): boolean {
  return partsOf(a).year === partsOf(b).year;
}

/** Joins neighbouring days into spans. */
export function runsOf(days: readonly Day[]): Span[] {
  const runs: Span[] = [];
  for (const day of days) {
    const last = runs.at(-1);
    if (last?.end === day - 1) last.end = day;
    else runs.push({ start: day, end: day });
  }
  return runs;
}
