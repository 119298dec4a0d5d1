import { weekdayOf } from '@/planning/dates/days';
import { countBelow, tallyOf } from '@/planning/dates/tally';
import type { Day, Holiday, Span, WorkCalendar } from '@/types/calendar.types';
import type { ProjectSettings, Task } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

// Working days are numbered in sequence. A day and its number convert both ways without walking
// the calendar, so a duration is a subtraction however long it is.
// The order of the functions matters, because a worklet can call only those defined above it.

type WorkWeek = Pick<ProjectSettings, 'weekendDays' | 'extraDaysOff'>;

/** The calendar that skips a project's days off, whether or not its durations do. */
export function calendarWithDaysOff(week: WorkWeek, holidays: readonly Holiday[]): WorkCalendar {
  const isWorked = (day: Day) => !week.weekendDays.includes(weekdayOf(day));
  const places = [0, 1, 2, 3, 4, 5, 6];
  const workedPlaces = places.filter(isWorked);
  const listed = new Set([...week.extraDaysOff, ...holidays.map((holiday) => holiday.day)]);
  const calendar: WorkCalendar = {
    workedPlaces,
    workedBefore: places.map((place) => workedPlaces.filter((worked) => worked < place).length),
    daysOff: tallyOf([...listed].filter(isWorked).sort((a, b) => a - b)),
    daysOffNumbers: tallyOf([]),
  };
  return {
    ...calendar,
    daysOffNumbers: tallyOf(calendar.daysOff.values.map((day) => workingDayNumber(calendar, day))),
  };
}

/** Built once for each pair of settings and holidays. */
const calendarsOf = memoize((week: WorkWeek) =>
  memoize((holidays: readonly Holiday[]) => calendarWithDaysOff(week, holidays)),
);

/** The calendar in which a project counts durations and lags. */
export function schedulingCalendar(
  settings: WorkWeek & Pick<ProjectSettings, 'workingDaysOnly'>,
  holidays: readonly Holiday[],
): WorkCalendar {
  return settings.workingDaysOnly ? calendarsOf(settings)(holidays) : EVERY_DAY;
}

/** A day off has the number of the next working day. */
export function workingDayNumber(calendar: WorkCalendar, day: Day): number {
  'worklet';
  const place = ((day % 7) + 7) % 7;
  const inEarlierWeeks = ((day - place) / 7) * calendar.workedPlaces.length;
  return inEarlierWeeks + calendar.workedBefore[place] - countBelow(calendar.daysOff, day);
}

export function workingDayAt(calendar: WorkCalendar, number: number): Day {
  'worklet';
  const { workedPlaces } = calendar;
  const perWeek = workedPlaces.length;
  const withDaysOff = number + countBelow(calendar.daysOffNumbers, number + 1);
  const place = ((withDaysOff % perWeek) + perWeek) % perWeek;
  return ((withDaysOff - place) / perWeek) * 7 + workedPlaces[place];
}

export function countWorkingDays(calendar: WorkCalendar, start: Day, end: Day): number {
  'worklet';
  return workingDayNumber(calendar, end + 1) - workingDayNumber(calendar, start);
}

export function isWorkingDay({ workedPlaces, daysOff }: WorkCalendar, day: Day): boolean {
  const nextDayOff = daysOff.values[countBelow(daysOff, day)];
  return nextDayOff !== day && workedPlaces.includes(((day % 7) + 7) % 7);
}

export function startsOrEndsOnDayOff(calendar: WorkCalendar, { start, end }: Span): boolean {
  return !isWorkingDay(calendar, start) || !isWorkingDay(calendar, end);
}

/** Always a working day: from a Saturday, both 0 days and 1 day lead to Monday. */
export function addWorkingDays(calendar: WorkCalendar, day: Day, days: number): Day {
  'worklet';
  if (days > 0) return workingDayAt(calendar, workingDayNumber(calendar, day + 1) + days - 1);
  return workingDayAt(calendar, workingDayNumber(calendar, day) + days);
}

export function workingDayOnOrAfter(calendar: WorkCalendar, day: Day): Day {
  'worklet';
  return addWorkingDays(calendar, day, 0);
}

/** The days that `addWorkingDays` must add to reach `to`, or the working day after it. */
export function workingDaysUntil(calendar: WorkCalendar, from: Day, to: Day): number {
  return to > from
    ? countWorkingDays(calendar, from + 1, to - 1) + 1
    : countWorkingDays(calendar, from, to - 1);
}

/** At least 1, also for a task that was typed onto days off. */
export function durationOf(calendar: WorkCalendar, span: Span): number {
  'worklet';
  return countWorkingDays(calendar, span.start, span.end) || 1;
}

/** Starts on the first working day from `earliest` and ends where the duration runs out. */
export function spanFrom(calendar: WorkCalendar, earliest: Day, duration: number): Span {
  'worklet';
  const first = workingDayNumber(calendar, earliest);
  return {
    start: workingDayAt(calendar, first),
    end: workingDayAt(calendar, first + duration - 1),
  };
}

export const EVERY_DAY = calendarWithDaysOff({ weekendDays: [], extraDaysOff: [] }, []);

/** The calendar in which one task counts its duration and finds a day to start on. */
export function taskCalendar(
  calendar: WorkCalendar,
  task: Partial<Pick<Task, 'runsOnDaysOff'>>,
): WorkCalendar {
  'worklet';
  return task.runsOnDaysOff ? EVERY_DAY : calendar;
}
