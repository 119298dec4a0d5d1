import { durationOf, spanFrom, startsOrEndsOnDayOff } from '@/planning/dates/calendar';
import { isSameSpan } from '@/planning/dates/days';
import { overrunDays } from '@/planning/dependencies/gaps';
import { graphOf } from '@/planning/dependencies/graph';
import { isPushable, landingFrom, pushTasks } from '@/planning/dependencies/pushing';
import { updateSettings } from '@/planning/edits/settings';
import { summarize } from '@/planning/progress/summary';
import { byId } from '@/planning/records';
import { movedTask } from '@/planning/taskFields';
import type { CalendarEffect, WorkCalendar } from '@/types/calendar.types';
import type { Edit, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { ProjectSettings, Task } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';

const CALENDAR_SETTINGS = [
  'workingDaysOnly',
  'weekendDays',
  'extraDaysOff',
  'holidayCountry',
  'holidayRegion',
] as const;

export function hasSameCalendar(a: ProjectSettings, b: ProjectSettings): boolean {
  return CALENDAR_SETTINGS.every((name) => isEqual(a[name], b[name]));
}

function followsCalendar(task: Task): boolean {
  return isPushable(task) && !task.runsOnDaysOff;
}

/** Moves tasks so that each has as many working days in a new calendar as it had in the old one. */
export function keepDurations(
  project: Project,
  before: WorkCalendar,
  after: WorkCalendar,
  isChosen: (task: Task) => boolean = () => true,
): Task[] {
  if (before === after) return project.tasks;
  const changedIds: string[] = [];
  const tasks = project.tasks.map((task) => {
    if (!followsCalendar(task) || !isChosen(task)) return task;
    const duration = durationOf(before, task);
    const span = spanFrom(after, task.start, duration);
    if (isSameSpan(span, task)) return task;
    // Dates that were typed onto a day off stay as given, unless this change is what touches them.
    const isUntouched =
      durationOf(after, task) === duration &&
      isSameSpan(span, spanFrom(before, task.start, duration));
    if (isUntouched) return task;
    changedIds.push(task.id);
    return movedTask(task, span, project.updatedAt);
  });

  // A day off inside a gap or an overlap can break a dependency between tasks that did not move.
  const edgesWithGaps = graphOf(project.dependencies).edges.filter(({ gap }) => gap !== 0);
  for (const edge of edgesWithGaps) {
    const from = byId(project.tasks).get(edge.from.taskId)!;
    const to = byId(project.tasks).get(edge.to.taskId)!;
    if (overrunDays(after, from, to, edge.gap) > overrunDays(before, from, to, edge.gap)) {
      changedIds.push(to.id);
    }
  }
  return pushTasks({ ...project, tasks }, changedIds, after);
}

/** Changes the settings and keeps every duration. `before` is the calendar until now. */
export function changeCalendar(fields: Partial<ProjectSettings>, before: WorkCalendar): Edit {
  const edit = updateSettings(fields);
  edit.moveAfterwards = (project, after) => keepDurations(project, before, after);
  return edit;
}

/** Null when keeping the durations moves nothing, so that there is nothing to ask. */
export function effectOf(
  before: Project,
  { project, changes }: EditOutcome,
): CalendarEffect | null {
  if (changes.tasks.length === 0) return null;
  return {
    taskCount: changes.tasks.length,
    oldEnd: summarize(before).span!.end,
    newEnd: summarize(project).span!.end,
  };
}

export function isOffWorkingDays(task: Task, calendar: WorkCalendar): boolean {
  return startsOrEndsOnDayOff(calendar, task) && followsCalendar(task);
}

export const moveOntoWorkingDays: Edit = (project, { calendar }) => ({
  ...project,
  tasks: project.tasks.map((task) =>
    isOffWorkingDays(task, calendar)
      ? movedTask(task, landingFrom(calendar, task, task.start))
      : task,
  ),
});
