import { replaceRecords } from '@/planning/changes';
import { landingFrom, pushTasks } from '@/planning/dependencies/pushing';
import { setDone } from '@/planning/edits/saveDraft';
import { updateTask } from '@/planning/edits/tasks';
import {
  soonestLaterEnd,
  tasksBehind,
  type AnswerKind,
  type Answers,
} from '@/planning/progress/catchUp';
import { expectedProgress, hasChecklist } from '@/planning/progress/progress';
import { byId, movedTask, patchRecord } from '@/planning/records';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

/** A milestone has no length, so it moves instead. */
function spanUntil(task: Task, until: Day): Span {
  const end = Math.max(task.end, until);
  return { start: task.isMilestone ? end : task.start, end };
}

/** Never 100%, which would call the task done. */
function onTrack(project: Project, task: Task, today: Day, calendar: WorkCalendar): Task {
  if (hasChecklist(project, task.id)) return task;
  const expected = Math.min(expectedProgress(task, today, calendar), 99);
  return { ...task, progress: Math.max(task.progress, expected) };
}

/**
 * A task that needs longer ends when it was said to, even if an answer about its predecessor
 * delays its start. So these answers are tried from the earliest on, each with its pushes.
 */
function spansOfLonger(
  project: Project,
  answered: Task[],
  answers: Answers,
  calendar: WorkCalendar,
) {
  const spans = new Map<string, Span>();
  let { tasks } = project;
  let changedIds = answered.map(({ id }) => id);
  for (const { id } of answered.slice().sort((a, b) => a.start - b.start)) {
    const answer = answers[id];
    if (answer?.kind !== 'longer') continue;
    tasks = pushTasks({ ...project, tasks }, changedIds, calendar);
    const span = spanUntil(
      tasks.find((task) => task.id === id)!,
      answer.until,
    );
    spans.set(id, span);
    tasks = patchRecord(tasks, id, span);
    changedIds = [id];
  }
  return spans;
}

export function catchUp(answers: Answers, today: Day): Edit {
  return (project, context) => {
    const { calendar } = context;
    // Someone else may have dealt with a task since it was answered.
    const answered = tasksBehind(project, today, calendar).filter(({ id }) => answers[id]);
    const answeredWith = (kind: AnswerKind) =>
      answered.filter(({ id }) => answers[id]?.kind === kind);

    let updated = project;
    const put = (tasks: Task[]) => ({
      ...updated,
      tasks: replaceRecords(updated.tasks, byId(tasks)),
    });
    for (const { id } of answeredWith('done')) updated = setDone(id, true)(updated, context);
    updated = put(
      answeredWith('notStarted').map((task) => movedTask(task, landingFrom(calendar, task, today))),
    );

    // Work that will end when its owner says is on track too, or it would be asked about again.
    const spans = spansOfLonger(updated, answered, answers, calendar);
    const longer = answeredWith('longer').map((task) => movedTask(task, spans.get(task.id)!));
    return put(
      [...longer, ...answeredWith('onTrack')].map((task) =>
        onTrack(project, task, today, calendar),
      ),
    );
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
