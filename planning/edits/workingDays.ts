import { durationOf, isWorkingDay, spanFrom } from '@/planning/calendar';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Edit } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

/** A finished task is history, and a fixed one is on its day on purpose. */
export function isOffWorkingDays(task: Task, calendar: WorkCalendar): boolean {
  if (task.done || task.isFixed) return false;
  return !isWorkingDay(calendar, task.start) || !isWorkingDay(calendar, task.end);
}

export const moveOntoWorkingDays: Edit = (project, { calendar }) => ({
  ...project,
  tasks: project.tasks.map((task) =>
    isOffWorkingDays(task, calendar)
      ? { ...task, ...spanFrom(calendar, task.start, durationOf(calendar, task)) }
      : task,
  ),
});
