import { addWorkingDays, taskCalendar } from '@/planning/dates/calendar';
import { hasChecklist, latenessOf } from '@/planning/progress/progress';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

/** What a person says of a task that is behind. */
export type Answer = { kind: 'done' | 'onTrack' | 'notStarted' } | { kind: 'longer'; until: Day };

export type AnswerKind = Answer['kind'];

/** By task id. */
export type Answers = Readonly<Record<string, Answer | undefined>>;

/** The tasks that are overdue, should have started or are short of their percentage. */
export function tasksBehind({ tasks }: Project, today: Day, calendar: WorkCalendar): Task[] {
  return tasks.filter((task) => latenessOf(task, today, calendar) !== null);
}

/** For a task that is behind. Few people keep percentages current, so a low one proves little. */
export function isOverdueOrNotStarted(task: Task, today: Day): boolean {
  return task.end < today || task.progress === 0;
}

/** Only the answers that can be true of a task. */
export function answerKindsFor(project: Project, task: Task, today: Day): AnswerKind[] {
  const kinds: AnswerKind[] = ['done'];
  // A checklist decides its task's percentage, so no answer can raise that.
  if (task.end >= today && !hasChecklist(project, task.id)) kinds.push('onTrack');
  kinds.push('longer');
  if (task.progress === 0 && !task.isMilestone) kinds.push('notStarted');
  return kinds;
}

/** "Needs longer" starts at one working day after the task's end, or after today if that is later. */
export function defaultAnswer(
  kind: AnswerKind,
  task: Task,
  today: Day,
  calendar: WorkCalendar,
): Answer {
  if (kind !== 'longer') return { kind };
  return {
    kind,
    until: addWorkingDays(taskCalendar(calendar, task), Math.max(task.end, today), 1),
  };
}

/** The soonest end for a task that needs longer: a day more, and not in the past. */
export function soonestLaterEnd(task: Task, today: Day, calendar: WorkCalendar): Day {
  return addWorkingDays(taskCalendar(calendar, task), Math.max(task.end, today - 1), 1);
}
