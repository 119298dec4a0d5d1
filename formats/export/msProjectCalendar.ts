import { isoFromDay, weekdayOf } from '@/planning/days';
import type { WorkCalendar } from '@/types/calendar.types';

export const CALENDAR_UID = 1;
export const WORKDAY = { from: '08:00:00', to: '17:00:00', minutes: 480 } as const;

const WORKING_TIMES = {
  WorkingTime: [
    { FromTime: WORKDAY.from, ToTime: '12:00:00' },
    { FromTime: '13:00:00', ToTime: WORKDAY.to },
  ],
};

/** Days off are written in both the old form and the new, as Project itself writes them. */
export function calendarElement({ workedPlaces, daysOff }: WorkCalendar) {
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
    UID: CALENDAR_UID,
    Name: 'Standard',
    IsBaseCalendar: 1,
    BaseCalendarUID: -1,
    WeekDays: {
      WeekDay: [
        ...week,
        ...periods.map((TimePeriod) => ({ DayType: 0, DayWorking: 0, TimePeriod })),
      ],
    },
    Exceptions: exceptions.length > 0 ? { Exception: exceptions } : undefined,
  };
}
