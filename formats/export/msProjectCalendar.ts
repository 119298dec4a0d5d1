import { EVERY_DAY, durationOf, taskCalendar } from '@/planning/dates/calendar';
import { isoFromDay, weekdayOf } from '@/planning/dates/days';
import type { Span, WorkCalendar } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';

export const CALENDAR_UIDS = { none: -1, project: 1, everyDay: 2 } as const;
export const WORKDAY = { from: '08:00:00', to: '17:00:00', minutes: 480 } as const;

const WORKING_TIMES = {
  WorkingTime: [
    { FromTime: WORKDAY.from, ToTime: '12:00:00' },
    { FromTime: '13:00:00', ToTime: WORKDAY.to },
  ],
};

const workingTime = (minutes: number) => `PT${Math.floor(minutes / 60)}H${minutes % 60}M0S`;

type TaskFields = Partial<Pick<Task, 'isMilestone' | 'runsOnDaysOff' | 'progress'>>;

/** Whole days as Project's moments and working times. A milestone is its day's first moment. */
export function timesOf(calendar: WorkCalendar, span: Span, task: TaskFields = {}) {
  const { progress = 0 } = task;
  const isMoment = task.isMilestone && span.start === span.end;
  const start = `${isoFromDay(span.start)}T${WORKDAY.from}`;
  const finish = isMoment ? start : `${isoFromDay(span.end)}T${WORKDAY.to}`;
  const minutes = isMoment ? 0 : durationOf(taskCalendar(calendar, task), span) * WORKDAY.minutes;
  const minutesDone = Math.round((minutes * progress) / 100);
  return {
    start,
    finish,
    duration: workingTime(minutes),
    actualStart: progress > 0 ? start : undefined,
    actualFinish: progress === 100 ? finish : undefined,
    done: workingTime(minutesDone),
    remaining: workingTime(minutes - minutesDone),
  };
}

/** Days off are written in both the old form and the new, as Project itself writes them. */
function calendarElement(uid: number, name: string, { workedPlaces, daysOff }: WorkCalendar) {
  const worked = workedPlaces.map(weekdayOf);
  const week = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
    worked.includes(weekday)
      ? { DayType: weekday + 1, DayWorking: 1, WorkingTimes: WORKING_TIMES }
      : { DayType: weekday + 1, DayWorking: 0 },
  );
  const periods = daysOff.values
    .map(isoFromDay)
    .map((date) => ({ FromDate: `${date}T00:00:00`, ToDate: `${date}T23:59:00` }));
  const exceptions = periods.map((TimePeriod) => ({
    EnteredByOccurrences: 0,
    TimePeriod,
    Occurrences: 1,
    Name: 'Day off',
    Type: 1,
    DayWorking: 0,
  }));
  return {
    UID: uid,
    Name: name,
    IsBaseCalendar: 1,
    BaseCalendarUID: CALENDAR_UIDS.none,
    WeekDays: {
      WeekDay: [
        ...week,
        ...periods.map((TimePeriod) => ({ DayType: 0, DayWorking: 0, TimePeriod })),
      ],
    },
    Exceptions: exceptions.length > 0 ? { Exception: exceptions } : undefined,
  };
}

/** The second calendar is for tasks that run on days off. */
export function calendarElements(calendar: WorkCalendar) {
  return [
    calendarElement(CALENDAR_UIDS.project, 'Standard', calendar),
    calendarElement(CALENDAR_UIDS.everyDay, 'Every day', EVERY_DAY),
  ];
}
