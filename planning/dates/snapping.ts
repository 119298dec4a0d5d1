import { durationOf, spanFrom, workingDayOnOrAfter } from '@/planning/dates/calendar';
import type { Span, WorkCalendar } from '@/types/calendar.types';

/** The part of a bar that a finger holds. */
export type Grip = 'body' | 'start' | 'end';

/** Where a span lands when one part of it is dragged by whole days. */
export function dragSpan(span: Span, grip: Grip, days: number, calendar: WorkCalendar): Span {
  'worklet';
  const { start, end } = span;
  if (days === 0) return { start, end };
  if (grip === 'body') return spanFrom(calendar, start + days, durationOf(calendar, span));
  if (grip === 'start') {
    return { start: Math.min(workingDayOnOrAfter(calendar, start + days), end), end };
  }
  return { start, end: Math.max(workingDayOnOrAfter(calendar, end + days), start) };
}
