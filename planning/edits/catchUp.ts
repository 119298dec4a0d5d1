import { soonestLaterEnd, tasksBehind, type Answer, type Answers } from '@/planning/catchUp';
import { setDone } from '@/planning/edits/saveDraft';
import { updateTask } from '@/planning/edits/tasks';
import { expectedProgress, hasChecklist } from '@/planning/progress';
import { landingFrom, pushTasks } from '@/planning/pushing';
import { byId } from '@/planning/records';
import type { Day, Span } from '@/types/calendar.types';
import type { Edit } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

/** A milestone has no length, so it moves instead. */
function spanUntil(task: Task, until: Day): Span {
  const end = Math.max(task.end, until);
  return { start: task.isMilestone ? end : task.start, end };
}

/** `task` is where the answers before this one leave it. */
function answerTask(task: Task, answer: Answer, today: Day): Edit {
  if (answer.kind === 'done') return setDone(task.id, true);
  return (project, context) => {
    const { calendar } = context;
    const update = (fields: Partial<Task>) => updateTask(task.id, fields)(project, context);
    if (answer.kind === 'notStarted') return update(landingFrom(calendar, task, today));

    // Work that will end when its owner says is on track, and must not be asked about again today.
    const span = answer.kind === 'longer' ? spanUntil(task, answer.until) : {};
    if (hasChecklist(project, task.id)) return update(span);
    const expected = expectedProgress({ ...task, ...span }, today, calendar);
    return update({ ...span, progress: Math.max(task.progress, Math.min(expected, 99)) });
  };
}

/** Applies the answers from the earliest task on, since each can push the tasks of later ones. */
export function catchUp(answers: Answers, today: Day): Edit {
  return (project, context) => {
    // Someone else may have dealt with a task since it was answered.
    const answered = tasksBehind(project, today, context.calendar).filter(({ id }) => answers[id]);
    const ids = answered.sort((a, b) => a.start - b.start).map(({ id }) => id);
    let updated = project;
    for (const [turn, id] of ids.entries()) {
      const pushed = pushTasks(updated, ids.slice(0, turn), context.calendar);
      const task = pushed.find((each) => each.id === id)!;
      updated = answerTask(task, answers[id]!, today)(updated, context);
    }
    return updated;
  };
}

export function oneMoreDay(taskId: string, today: Day): Edit {
  return (project, context) => {
    const task = byId(project.tasks).get(taskId);
    if (!task) return project;
    const until = soonestLaterEnd(task, today, context.calendar);
    return updateTask(taskId, spanUntil(task, until))(project, context);
  };
}
