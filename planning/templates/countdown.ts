import { addWorkingDays, durationOf, spanFrom, taskCalendar } from '@/planning/dates/calendar';
import { gapOf, latestEnd } from '@/planning/dependencies/gaps';
import { withAllPushed } from '@/planning/dependencies/pushing';
import { byId } from '@/planning/records';
import { movedTask } from '@/planning/taskFields';
import { listedTasks, rangeOf, templateDraft } from '@/planning/templates/draft';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import type { BigDay, Template, TemplateLength } from '@/types/template.types';

// Fits a template between a start and its big day, which is the `end` of each span here.

const SHRINK_STEP = 0.95;

function inWorkingDays(calendar: WorkCalendar, calendarDays: number): number {
  return Math.round((calendarDays * calendar.workedPlaces.length) / 7);
}

/** For a big day that is too near: the days needed, and the start or the big day that would do. */
export interface Shortfall {
  fewestDays: number;
  latestStart: Day;
  earliestEnd: Day;
}

export function shortfallOf(bigDay: BigDay, calendar: WorkCalendar, span: Span): Shortfall | null {
  const fewestDays = inWorkingDays(calendar, bigDay.fewestDays);
  const latestStart = addWorkingDays(calendar, span.end, -fewestDays);
  const earliestEnd = spanFrom(calendar, span.start, fewestDays).end + 1;
  return span.start > latestStart ? { fewestDays, latestStart, earliestEnd } : null;
}

function endingBefore(calendar: WorkCalendar, task: Task, day: Day, daysToSpare = 0): Task {
  const own = taskCalendar(calendar, task);
  const duration = durationOf(own, task);
  const start = addWorkingDays(own, day, -(duration + daysToSpare));
  return movedTask(task, spanFrom(own, start, duration));
}

/** Moves tasks earlier until none runs into the big day, from the last dependency to the first. */
function withNoOverrun(project: Project, calendar: WorkCalendar): Project {
  const tasks = new Map(byId(project.tasks));
  for (const dependency of [...project.dependencies].reverse()) {
    const from = tasks.get(dependency.fromTaskId)!;
    const latest = latestEnd(calendar, tasks.get(dependency.toTaskId)!.start, gapOf(dependency));
    if (from.end > latest) tasks.set(from.id, endingBefore(calendar, from, latest + 1));
  }
  return { ...project, tasks: [...tasks.values()] };
}

/** Scales the template's lengths to the span, which must have no shortfall. */
export function countdownOf(
  template: Template,
  bigDay: BigDay,
  base: Project,
  calendar: WorkCalendar,
  { start, end }: Span,
): Project {
  const listed = listedTasks(template);

  function atScale(scale: number): Project {
    function daysOf(length: TemplateLength) {
      const [usual, most] = rangeOf(length);
      return inWorkingDays(calendar, Math.min(usual * scale, most));
    }

    const draft = templateDraft(template, base, calendar, start, daysOf);
    const tasks = draft.tasks.map((task, place) => {
      const { name, daysToSpare } = listed[place];
      if (name === bigDay.name) return { ...task, start: end, end, isFixed: true };
      if (daysToSpare === undefined) return task;
      return endingBefore(calendar, task, end, daysOf(daysToSpare));
    });
    const plan = withNoOverrun(withAllPushed({ ...draft, tasks }, calendar), calendar);
    // Holidays, and tasks that cannot shrink below a day, can leave it a little too long.
    return plan.tasks.some((task) => task.start < start) ? atScale(scale * SHRINK_STEP) : plan;
  }

  return atScale((end - start) / bigDay.usualDays);
}
