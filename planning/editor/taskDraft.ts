import { TEXT_LIMITS } from '@/constants/limits';
import {
  durationOf,
  isWorkingDay,
  spanFrom,
  taskCalendar,
  workingDayOnOrAfter,
} from '@/planning/dates/calendar';
import { lengthProblem, nameProblem } from '@/planning/names';
import { checklistProgress, progressFields } from '@/planning/progress/progress';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { ChecklistItem, Task } from '@/types/records.types';

/** A task and all that belongs to it, as the Task Editor holds it until Save. */
export interface TaskDraft extends Pick<
  Project,
  'checklist' | 'dependencies' | 'reminders' | 'images' | 'seen'
> {
  task: Task;
  /** The progress from before a first checklist item was typed, in case that is erased again. */
  progressBeforeChecklist?: number;
}

export function draftOf(project: Project, task: Task): TaskDraft {
  const isOwned = (record: { taskId: string }) => record.taskId === task.id;
  return {
    task,
    seen: project.seen,
    checklist: project.checklist.filter(isOwned),
    dependencies: project.dependencies.filter((dependency) => dependency.toTaskId === task.id),
    reminders: project.reminders.filter(isOwned),
    images: project.images.filter(isOwned),
  };
}

export function withFields(draft: TaskDraft, fields: Partial<Task>): TaskDraft {
  return { ...draft, task: { ...draft.task, ...fields } };
}

/** The end follows to keep the duration. A task that starts on a day off runs on days off. */
export function withStart(draft: TaskDraft, start: Day, calendar: WorkCalendar): TaskDraft {
  const runsOnDaysOff = draft.task.runsOnDaysOff || !isWorkingDay(calendar, start);
  return keepingDuration(draft, { start, runsOnDaysOff }, calendar);
}

/** The end follows to keep the duration. Turning it off moves the start to a working day. */
export function withRunsOnDaysOff(
  draft: TaskDraft,
  runsOnDaysOff: boolean,
  calendar: WorkCalendar,
): TaskDraft {
  const start = workingDayOnOrAfter(taskCalendar(calendar, { runsOnDaysOff }), draft.task.start);
  return keepingDuration(draft, { start, runsOnDaysOff }, calendar);
}

function keepingDuration(draft: TaskDraft, fields: Partial<Task>, calendar: WorkCalendar) {
  const { task } = draft;
  const changed = withFields(draft, fields);
  // An end before the start has no duration to keep, and the new start may be what corrects it.
  if (task.end < task.start) return changed;
  return withDuration(changed, durationOf(taskCalendar(calendar, task), task), calendar);
}

export function withDuration(
  draft: TaskDraft,
  duration: number,
  calendar: WorkCalendar,
): TaskDraft {
  const { task } = draft;
  return withFields(draft, {
    end: spanFrom(taskCalendar(calendar, task), task.start, duration).end,
  });
}

/** Leaves out rows that were added and left empty. */
export function writtenItems(checklist: ChecklistItem[]): ChecklistItem[] {
  return checklist.filter((item) => item.text.trim() !== '');
}

export function withChecklist(draft: TaskDraft, checklist: ChecklistItem[]): TaskDraft {
  const items = writtenItems(checklist);
  const hadNone = writtenItems(draft.checklist).length === 0;
  const progressBeforeChecklist = hadNone ? draft.task.progress : draft.progressBeforeChecklist;
  const progress =
    items.length > 0 ? checklistProgress(items) : (progressBeforeChecklist ?? draft.task.progress);
  return withFields({ ...draft, checklist, progressBeforeChecklist }, progressFields(progress));
}

/** Clearing Done brings back the progress and the ticks from before it was ticked. */
export function withDone(draft: TaskDraft, done: boolean): TaskDraft {
  if (done === draft.task.done) return draft;
  return done ? finished(draft) : reopened(draft);
}

function finished(draft: TaskDraft): TaskDraft {
  const checklist = draft.checklist.map((item) => ({
    ...item,
    checked: true,
    isCheckedByDone: !item.checked,
  }));
  const progressBeforeDone = draft.task.progress;
  return withFields({ ...draft, checklist }, { ...progressFields(100), progressBeforeDone });
}

function reopened(draft: TaskDraft): TaskDraft {
  const items = writtenItems(draft.checklist);
  const byDone = items.filter((item) => item.isCheckedByDone);
  // When every item was checked by hand, the last one stands for the work that remains.
  const toUncheck = byDone.length > 0 ? byDone : items.slice(-1);
  const checklist = draft.checklist.map((item) =>
    toUncheck.includes(item) ? { ...item, checked: false, isCheckedByDone: false } : item,
  );
  const fields = { ...progressFields(draft.task.progressBeforeDone), progressBeforeDone: 0 };
  return withChecklist(withFields(draft, fields), checklist);
}

/** By field, what must be put right before the draft can be saved. */
export function problemsOf({ task }: TaskDraft) {
  return {
    name: nameProblem(task.name, TEXT_LIMITS.taskName),
    end: task.end < task.start ? 'The end must not be before the start.' : null,
    notes: lengthProblem(task.notes, TEXT_LIMITS.notes),
  };
}
