import { WORKED_WEEKEND_NOTE, draftWeek } from '@/formats/import/draft/rows';
import { quoted } from '@/formats/import/text';
import {
  child,
  children,
  dayIn,
  flagOf,
  numberOf,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import { ALLOWED_DAYS, weekdayOf } from '@/planning/dates/days';
import type { Day, Span } from '@/types/calendar.types';
import type { DraftWeek, ImportNote } from '@/types/import.types';

const EXCEPTION_DAY_TYPE = 0;
const DAILY_TYPES = [1, 7];

function periodOf(exception: XmlElement): Span | null {
  const period = child(exception, 'TimePeriod');
  const start = dayIn(period, 'FromDate');
  return start === null ? null : { start, end: dayIn(period, 'ToDate') ?? start };
}

/** The period of a weekly or yearly rule spans its whole series, and is not a run of days off. */
function isRunOfDays(exception: XmlElement): boolean {
  const period = periodOf(exception);
  const isDaily = DAILY_TYPES.includes(numberOf(exception, 'Type') ?? 1);
  return period?.start === period?.end || (isDaily && (numberOf(exception, 'Period') ?? 1) <= 1);
}

/** Ascending, and each day once however the periods overlap. */
function daysOf(exceptions: XmlElement[]): Day[] {
  const periods = exceptions.flatMap((exception) => periodOf(exception) ?? []);
  const days: Day[] = [];
  let day = ALLOWED_DAYS.start;
  for (const { start, end } of periods.sort((a, b) => a.start - b.start)) {
    for (day = Math.max(day, start); day <= Math.min(end, ALLOWED_DAYS.end); day++) days.push(day);
  }
  return days;
}

function weekDaysOf(calendar: XmlElement): XmlElement[] {
  return children(child(calendar, 'WeekDays'), 'WeekDay');
}

/** Files may hold exceptions in both an old and a new form. The old one lists every date. */
function exceptionsOf(calendar: XmlElement, notes: ImportNote[]): XmlElement[] {
  const listed = weekDaysOf(calendar).filter(
    (day) => numberOf(day, 'DayType') === EXCEPTION_DAY_TYPE,
  );
  const rules = children(child(calendar, 'Exceptions'), 'Exception');
  for (const rule of listed.length === 0 ? rules : []) {
    if (isRunOfDays(rule)) continue;
    const message = `The repeating calendar rule ${quoted(textOf(rule, 'Name'))} is left out. No task moves.`;
    notes.push({ row: null, kind: 'leftOut', message });
  }
  return listed.concat(rules.filter(isRunOfDays));
}

/** The UIDs of the calendars, besides the project's, in which every day of the week is worked. */
export function calendarsWithoutWeekend(project: XmlElement): Set<string> {
  const isWorked = (day: XmlElement) =>
    numberOf(day, 'DayType') !== EXCEPTION_DAY_TYPE && flagOf(day, 'DayWorking');
  return new Set(
    children(child(project, 'Calendars'), 'Calendar')
      .filter((calendar) => weekDaysOf(calendar).filter(isWorked).length === 7)
      .map((calendar) => textOf(calendar, 'UID'))
      .filter((uid) => uid !== textOf(project, 'CalendarUID')),
  );
}

export function readMsProjectWeek(project: XmlElement, notes: ImportNote[]): DraftWeek {
  const calendars = children(child(project, 'Calendars'), 'Calendar');
  const withUid = (uid: string) => calendars.find((calendar) => textOf(calendar, 'UID') === uid);
  const own = withUid(textOf(project, 'CalendarUID')) ?? calendars[0] ?? {};
  const layers = [own, withUid(textOf(own, 'BaseCalendarUID')) ?? {}];

  const weekDays = layers.flatMap(weekDaysOf);
  const weekendDays = [0, 1, 2, 3, 4, 5, 6].filter((weekday) => {
    const entry = weekDays.find((day) => numberOf(day, 'DayType') === weekday + 1);
    return entry ? !flagOf(entry, 'DayWorking') : weekday === 0 || weekday === 6;
  });

  const exceptions = layers.flatMap((calendar) => exceptionsOf(calendar, notes));
  const worked = daysOf(exceptions.filter((exception) => flagOf(exception, 'DayWorking')));
  if (worked.some((day) => weekendDays.includes(weekdayOf(day)))) notes.push(WORKED_WEEKEND_NOTE);
  return draftWeek(
    weekendDays,
    daysOf(exceptions.filter((exception) => !flagOf(exception, 'DayWorking'))),
  );
}
