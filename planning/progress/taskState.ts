import { overrunDays } from '@/planning/dependencies/gaps';
import { decidingPredecessor } from '@/planning/dependencies/pushing';
import { latenessOf, type Lateness } from '@/planning/progress/progress';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';
import type { DateText } from '@/utils/dateText';

export const LATENESS_WORDS = { late: 'Late', overdue: 'Overdue' };

/** What is amiss with a task. */
export interface TaskState {
  lateness: Lateness;
  /** By how many calendar days its predecessors run past its fixed date. */
  overrun: number;
}

/** With no `today`, as when late warnings are locked, nothing is late. */
export function taskStateOf(
  project: Project,
  task: Task,
  today: Day | null,
  calendar: WorkCalendar,
): TaskState {
  const predecessor = task.isFixed ? decidingPredecessor(project, task.id, calendar) : null;
  return {
    lateness: today === null ? null : latenessOf(task, today, calendar),
    overrun: predecessor ? overrunDays(calendar, predecessor.task, task, predecessor.gap) : 0,
  };
}

/** The first unfinished task whose fixed date is overrun. */
export function firstOverrun(
  project: Project,
  calendar: WorkCalendar,
): { task: Task; days: number } | null {
  for (const task of project.tasks) {
    if (!task.isFixed || task.done) continue;
    const days = taskStateOf(project, task, null, calendar).overrun;
    if (days > 0) return { task, days };
  }
  return null;
}

export function overrunText(days: number): string {
  return `${countText(days, 'day')} over`;
}

/** "Electrics, 6 May 2027 to 10 May 2027, 10% done" */
export function describeProgress(
  name: string,
  span: Span,
  progress: number,
  dates: DateText,
): string {
  return `${name}, ${dates.spoken(span.start)} to ${dates.spoken(span.end)}, ${progress}% done`;
}

/** Says in words all that a bar says by its shape and colour. */
export function describeTask(
  task: Task,
  { lateness, overrun }: TaskState,
  isCritical: boolean,
  dates: DateText,
): string {
  const facts = [
    describeProgress(task.name, task, task.progress, dates),
    task.isMilestone && 'milestone',
    lateness,
    task.isFixed && 'fixed date',
    overrun > 0 && overrunText(overrun),
    isCritical && 'critical',
    ...task.people,
  ];
  return facts.filter(Boolean).join(', ');
}
