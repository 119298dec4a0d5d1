import { WORKED_WEEKEND_NOTE, draftWeek } from '@/formats/import/draft/rows';
import {
  child,
  children,
  flagOf,
  numberOf,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import { ALLOWED_DAYS, partsOf, weekdayOf } from '@/planning/dates/days';
import type { Day, Span, Weekday, WorkCalendar } from '@/types/calendar.types';
import type { DraftWeek, ImportNote } from '@/types/import.types';

const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

function weekendOf(calendars: XmlElement): Weekday[] {
  const dayTypes = child(calendars, 'day-types');
  // Older versions wrap the week in a calendar element.
  const holder = children(dayTypes, 'calendar')[0] ?? dayTypes;
  if (flagOf(child(holder, 'only-show-weekends'), 'value')) return [];
  const [week] = children(holder, 'default-week');
  if (!week) return [0, 6];
  return WEEKDAY_NAMES.flatMap((name, weekday) => (flagOf(week, name) ? weekday : []));
}

/** A date without a year comes round every year. */
function dateTypesOf(calendars: XmlElement): (day: Day) => string | undefined {
  const types = new Map<string, string>();
  for (const entry of children(calendars, 'date')) {
    const key = ['year', 'month', 'date'].map((part) => numberOf(entry, part) ?? '').join('-');
    types.set(key, textOf(entry, 'type') || 'HOLIDAY');
  }
  return (day) => {
    const { year, month, date } = partsOf(day);
    return types.get(`${year}-${month}-${date}`) ?? types.get(`-${month}-${date}`);
  };
}

/** Also gives the file's exact calendar, which unlike a project's can work one weekend date. */
export function readGanttProjectWeek(
  project: XmlElement,
  reach: Span,
  notes: ImportNote[],
): { week: DraftWeek; calendar: WorkCalendar } {
  const calendars = child(project, 'calendars');
  const week = draftWeek(weekendOf(calendars));
  const typeOf = dateTypesOf(calendars);
  const allDaysOff: Day[] = [];
  let worksWeekend = false;

  const last = Math.min(reach.end, ALLOWED_DAYS.end);
  for (let day = Math.max(reach.start, ALLOWED_DAYS.start); day <= last; day++) {
    const type = typeOf(day);
    const isWeekend = week.weekendDays.includes(weekdayOf(day));
    if (type === 'HOLIDAY') week.extraDaysOff.push(day);
    if (isWeekend && type === 'WORKING_DAY') worksWeekend = true;
    else if (isWeekend || type === 'HOLIDAY') allDaysOff.push(day);
  }
  if (worksWeekend) notes.push(WORKED_WEEKEND_NOTE);
  return { week, calendar: calendarWithDaysOff(draftWeek([], allDaysOff), []) };
}
