import { replaceRecords } from '@/planning/changes';
import { countWorkingDays, durationOf, taskCalendar } from '@/planning/dates/calendar';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { ChecklistItem, Task } from '@/types/records.types';
import { groupBy } from '@/utils/groupBy';
import { memoize } from '@/utils/memoize';

export type Lateness = 'late' | 'overdue' | null;

/** Progress and the checkmark always change together. */
export function progressFields(
  progress: number,
): Pick<Task, 'progress' | 'done' | 'enteredProgress'> {
  return { progress, done: progress === 100, enteredProgress: null };
}

export const enteredProgressOf = (task: Task) => task.enteredProgress ?? task.progress;

/** Rounded, but never up to 100, which would call unfinished work done. */
export function roundPercent(percent: number): number {
  return percent < 100 ? Math.min(99, Math.round(percent)) : 100;
}

export function checklistProgress(items: readonly Pick<ChecklistItem, 'checked'>[]): number {
  return roundPercent((items.filter((item) => item.checked).length / items.length) * 100);
}

/** What the progress of several tasks is weighted by: calendar days, of which a milestone has one. */
export interface Work {
  days: number;
  /** The sum of each task's days times its percentage. */
  percentDays: number;
}

export function workOf(tasks: readonly Task[]): Work {
  let days = 0;
  let percentDays = 0;
  for (let index = 0; index < tasks.length; index++) {
    const task = tasks[index];
    const length = task.end - task.start + 1;
    days += length;
    percentDays += task.progress * length;
  }
  return { days, percentDays };
}

export function percentOf({ days, percentDays }: Work): number {
  return days === 0 ? 0 : roundPercent(percentDays / days);
}

export function overallProgress(tasks: readonly Task[]): number {
  return percentOf(workOf(tasks));
}

/** Rounded as actual progress is, or one item of three would be late after one day of three. */
export function expectedProgress(task: Task, today: Day, calendar: WorkCalendar): number {
  const own = taskCalendar(calendar, task);
  const elapsed = Math.max(0, countWorkingDays(own, task.start, today - 1));
  return roundPercent((elapsed / durationOf(own, task)) * 100);
}

export function latenessOf(task: Task, today: Day, calendar: WorkCalendar): Lateness {
  if (task.done || today <= task.start) return null;
  if (today > task.end) return 'overdue';
  return task.progress < expectedProgress(task, today, calendar) ? 'late' : null;
}

/** By task id. */
export const checklistsOf = memoize((checklist: ChecklistItem[]) =>
  groupBy(checklist, (item) => item.taskId),
);

export function hasChecklist({ checklist }: Project, taskId: string): boolean {
  return checklistsOf(checklist).has(taskId);
}

const progressByTask = memoize((checklist: ChecklistItem[]) => {
  const lists = [...checklistsOf(checklist)];
  return new Map(lists.map(([taskId, items]) => [taskId, checklistProgress(items)]));
});

/**
 * Sets the progress of every task that has a checklist. That is nobody's edit, so what a person
 * entered is kept, and counts again if a merge or an Undo takes the checklist away.
 */
export function withChecklistProgress(project: Project): Project {
  const isCovered = (task: Task) => task.enteredProgress !== null;
  if (project.checklist.length === 0 && !project.tasks.some(isCovered)) return project;
  const wanted = progressByTask(project.checklist);
  const updated = new Map<string, Task>();
  for (const task of project.tasks) {
    const entered = enteredProgressOf(task);
    const progress = wanted.get(task.id) ?? entered;
    if (progress === task.progress) continue;
    const enteredProgress = progress === entered ? null : entered;
    updated.set(task.id, { ...task, ...progressFields(progress), enteredProgress });
  }
  return { ...project, tasks: replaceRecords(project.tasks, updated) };
}
