import { isWorkingDay } from '@/planning/dates/calendar';
import { peopleOn, tasksOf } from '@/planning/people/names';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

/** A project and the calendar of its working days. */
export interface Schedule {
  project: Project;
  calendar: WorkCalendar;
}

/** One person's unfinished work in one project. */
export interface Job extends Schedule {
  /** Sorted by start, and never empty. */
  tasks: Task[];
}

/** Whether a project takes up anyone's time. */
export function booksPeople({ tasks, isArchived }: Project): boolean {
  return !isArchived && peopleOn(tasks).length > 0;
}

const unfinishedByStart = memoize((tasks: Task[]) =>
  tasks.filter(({ done }) => !done).sort((a, b) => a.start - b.start),
);

export function jobsOf(person: string, schedules: readonly Schedule[]): Job[] {
  return schedules
    .map(({ project, calendar }) => {
      return { project, calendar, tasks: tasksOf(person, unfinishedByStart(project.tasks)) };
    })
    .filter(({ tasks }) => tasks.length > 0);
}

/** The days from today on that tasks cover, as spans that do not overlap. Takes tasks by start. */
function spansAhead(tasks: readonly Task[], today: Day): Span[] {
  const spans: Span[] = [];
  let next = today;
  for (const { start, end } of tasks) {
    if (end < next) continue;
    spans.push({ start: Math.max(start, next), end });
    next = end + 1;
  }
  return spans;
}

/** Each day from today on that a job is worked, once and in no set order. */
export function daysWorked({ tasks, calendar }: Job, today: Day): Day[] {
  const days: Day[] = [];
  for (const { start, end } of spansAhead(tasks, today)) {
    for (let day = start; day <= end; day++) if (isWorkingDay(calendar, day)) days.push(day);
  }
  const onDaysOff = tasks.filter((task) => task.runsOnDaysOff);
  for (const { start, end } of spansAhead(onDaysOff, today)) {
    for (let day = start; day <= end; day++) if (!isWorkingDay(calendar, day)) days.push(day);
  }
  return days;
}
