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
import { byId, patchRecord } from '@/planning/records';
import { movedTask } from '@/planning/taskFields';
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
function withExpectedProgress(task: Task, today: Day, calendar: WorkCalendar): Task {
  const expected = Math.min(expectedProgress(task, today, calendar), 99);
  return { ...task, progress: Math.max(task.progress, expected) };
}

function withTasks(project: Project, changed: Task[]): Project {
  return { ...project, tasks: replaceRecords(project.tasks, byId(changed)) };
}

/**
 * The tasks answered with "Needs longer", on their new dates. Each should end on the chosen day
 * even if an earlier answer delays its start, so it is pushed first and given its end after that.
 */
function lengthenedTasks(
  project: Project,
  answered: Task[],
  answers: Answers,
  calendar: WorkCalendar,
): Task[] {
  const lengthened: Task[] = [];
  let { tasks } = project;
  let changedIds = answered.map(({ id }) => id);
  for (const task of answered.slice().sort((a, b) => a.start - b.start)) {
    const answer = answers[task.id];
    if (answer?.kind !== 'longer') continue;
    tasks = pushTasks({ ...project, tasks }, changedIds, calendar);
    const pushed = tasks.find(({ id }) => id === task.id)!;
    const span = spanUntil(pushed, answer.until);
    lengthened.push(movedTask(task, span));
    tasks = patchRecord(tasks, task.id, span);
    changedIds = [task.id];
  }
  return lengthened;
}

export function catchUp(answers: Answers, today: Day): Edit {
  return (project, context) => {
    const { calendar } = context;
    // Someone else may have dealt with a task since it was answered.
    const answered = tasksBehind(project, today, calendar).filter(({ id }) => answers[id]);
    const answeredWith = (kind: AnswerKind) =>
      answered.filter(({ id }) => answers[id]?.kind === kind);

    let updated = project;
    for (const { id } of answeredWith('done')) updated = setDone(id, true)(updated, context);
    const startingToday = answeredWith('notStarted').map((task) =>
      movedTask(task, landingFrom(calendar, task, today)),
    );
    updated = withTasks(updated, startingToday);

    // A lengthened task counts as on track too, or Catch up would at once ask about it again.
    const lengthened = lengthenedTasks(updated, answered, answers, calendar);
    const onTrack = [...lengthened, ...answeredWith('onTrack')].map((task) =>
      hasChecklist(project, task.id) ? task : withExpectedProgress(task, today, calendar),
    );
    return withTasks(updated, onTrack);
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
