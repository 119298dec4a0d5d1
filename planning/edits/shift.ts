import {
  addWorkingDays,
  durationOf,
  startsOrEndsOnDayOff,
  workingDaysUntil,
} from '@/planning/dates/calendar';
import { landingFrom } from '@/planning/dependencies/pushing';
import { movedTask } from '@/planning/taskFields';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Edit } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

/** One signed distance in both units, since a task that runs on days off counts calendar days. */
export interface Shift {
  workingDays: number;
  calendarDays: number;
}

/** With a five-day week, 5 working days are 7 calendar days, and 6 are 8. */
export function shiftOfDays(calendar: WorkCalendar, workingDays: number): Shift {
  const perWeek = calendar.workedPlaces.length;
  const calendarDays = Math.trunc(workingDays / perWeek) * 7 + (workingDays % perWeek);
  return { workingDays, calendarDays };
}

export function shiftBetween(calendar: WorkCalendar, from: Day, to: Day): Shift {
  return { workingDays: workingDaysUntil(calendar, from, to), calendarDays: to - from };
}

/** Whole weeks keep a task's weekday, unless that day is then a holiday. */
export function shiftedSpan(calendar: WorkCalendar, task: Task, shift: Shift): Span {
  const moved = { start: task.start + shift.calendarDays, end: task.end + shift.calendarDays };
  if (task.runsOnDaysOff) return moved;
  if (shift.calendarDays % 7 !== 0) {
    return landingFrom(calendar, task, addWorkingDays(calendar, task.start, shift.workingDays));
  }
  // Dates that were typed onto a day off stay on one, if that keeps the duration.
  const keepsWeekdays =
    durationOf(calendar, moved) === durationOf(calendar, task) &&
    (!startsOrEndsOnDayOff(calendar, moved) || startsOrEndsOnDayOff(calendar, task));
  return keepsWeekdays ? moved : landingFrom(calendar, task, moved.start);
}

export function shiftTasksBy(isChosen: (task: Task) => boolean, shift: Shift): Edit {
  return (project, { calendar }) => {
    if (shift.calendarDays === 0) return project;
    const tasks = project.tasks.map((task) =>
      isChosen(task) ? movedTask(task, shiftedSpan(calendar, task, shift)) : task,
    );
    return { ...project, tasks };
  };
}

/** Moves each chosen task by a number of days of the project's calendar. */
export function shiftTasks(isChosen: (task: Task) => boolean, days: number): Edit {
  return (project, context) =>
    shiftTasksBy(isChosen, shiftOfDays(context.calendar, days))(project, context);
}
