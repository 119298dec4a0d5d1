import { addWorkingDays, countWorkingDays } from '@/planning/dates/calendar';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Dependency } from '@/types/records.types';

// All the arithmetic of a dependency. Its lag and its overlap make one signed number, the gap: 2
// leaves two days free, 0 starts on the next day, and -1 starts on the predecessor's last day.
// A gap counts in the project's calendar, also between tasks that run on days off.

type GapFields = Pick<Dependency, 'lagDays' | 'overlapDays'>;

export function gapOf({ lagDays, overlapDays }: GapFields): number {
  return lagDays - overlapDays;
}

export function gapFields(gap: number): GapFields {
  return { lagDays: Math.max(0, gap), overlapDays: Math.max(0, -gap) };
}

/** The first date on which a successor may start. It may be a day off. */
export function earliestStart(calendar: WorkCalendar, end: Day, gap: number): Day {
  if (gap > 0) return addWorkingDays(calendar, end, gap) + 1;
  if (gap < -1) return addWorkingDays(calendar, end, gap + 1);
  return end + 1 + gap;
}

/** The last date on which a predecessor may end and still allow its successor's start. */
export function latestEnd(calendar: WorkCalendar, start: Day, gap: number): Day {
  if (gap > 0) return addWorkingDays(calendar, start, -gap) - 1;
  if (gap < -1) return addWorkingDays(calendar, start, -gap - 1);
  return start - 1 - gap;
}

/** The widest gap at which a predecessor's end allows a successor's start. */
export function widestGap(calendar: WorkCalendar, end: Day, start: Day): number {
  if (start > end) return countWorkingDays(calendar, end + 1, start - 1);
  if (start === end) return -1;
  // The two dates themselves count, even when they are days off.
  return -(countWorkingDays(calendar, start + 1, end - 1) + 2);
}

/** By how many calendar days a dependency is broken, as when its successor's date is fixed. */
export function overrunDays(calendar: WorkCalendar, from: Span, to: Span, gap: number): number {
  return Math.max(0, earliestStart(calendar, from.end, gap) - to.start);
}
