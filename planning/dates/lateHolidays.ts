import { schedulingCalendar } from '@/planning/dates/calendar';
import { partsOf } from '@/planning/dates/days';
import { keepDurations } from '@/planning/edits/calendarChange';
import { stampOf } from '@/planning/merge/stamps';
import type { Holiday } from '@/types/calendar.types';
import type { Edit } from '@/types/edit.types';
import type { AwaitedHolidays, Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

/** Notes that an edit was counted without the holidays of some years, if any were missing. */
export function withAwaitedHolidays(before: Project, after: Project, missing: number[]): Project {
  const hasOtherHolidays =
    before.settings.holidayCountry !== after.settings.holidayCountry ||
    before.settings.holidayRegion !== after.settings.holidayRegion ||
    before.settings.workingDaysOnly !== after.settings.workingDaysOnly;
  const awaited = hasOtherHolidays ? null : after.awaitedHolidays;
  if (missing.length === 0 || !after.settings.workingDaysOnly) {
    return awaited === after.awaitedHolidays ? after : { ...after, awaitedHolidays: awaited };
  }

  // Choosing a country concerns every task. Any other edit concerns only the tasks that it moves,
  // which are later found by their stamps.
  const from = hasOtherHolidays ? 0 : (awaited?.from ?? after.updatedAt);
  const years = [...new Set([...(awaited?.years ?? []), ...missing])];
  return { ...after, awaitedHolidays: { years, from, to: after.updatedAt } };
}

/** Notes that every task was placed without the holidays of some years, if any were missing. */
export function placedWithoutHolidays(project: Project, years: number[]): Project {
  const awaitedHolidays = years.length > 0 ? { years, from: 0, to: project.updatedAt } : null;
  return { ...project, awaitedHolidays };
}

/** Makes room for holidays that have arrived, in the tasks that were placed without them. */
export function makeRoomForHolidays({ years, from, to }: AwaitedHolidays, holidays: Holiday[]) {
  const known = holidays.filter(({ day }) => !years.includes(partsOf(day).year));
  function wasPlacedWithout(task: Task): boolean {
    const placedAt = Math.max(stampOf(task, 'dates').at, task.pushedAt);
    return placedAt >= from && placedAt <= to;
  }

  const edit: Edit = (project) => project;
  edit.moveAfterwards = (project, calendar) =>
    keepDurations(project, schedulingCalendar(project.settings, known), calendar, wasPlacedWithout);
  return edit;
}
