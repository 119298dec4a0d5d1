import { overlaps, startOfWeek } from '@/planning/dates/days';
import { depthOf, idsWithAncestors } from '@/planning/outline/outline';
import { rowsOf, type Row } from '@/planning/outline/rows';
import { tasksOf } from '@/planning/people/names';
import { withoutOrphans } from '@/planning/records';
import type { Day, Span, Weekday } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

// The ways of cutting a plan down for someone who only reads it.

/** Whole weeks, beginning with this one. No number of weeks means the whole plan, and no period. */
export function periodOf(weeks: number | undefined, today: Day, weekStart: Weekday) {
  const start = startOfWeek(today, weekStart);
  return weeks === undefined ? undefined : { start, end: start + weeks * 7 - 1 };
}

/** The plan as if it held only one person's tasks, so that no total gives away anyone else's. */
export function partFor(project: Project, person: string | undefined): Project {
  if (person === undefined) return project;
  const tasks = tasksOf(person, project.tasks);
  const kept = idsWithAncestors(project, tasks);
  const phases = project.phases.filter(({ id }) => kept.has(id));
  return withoutOrphans({ ...project, tasks, phases });
}

/** The tasks that touch a period, under their phases. A phase keeps its whole dates and progress. */
export function rowsDuring(project: Project, period: Span | undefined): Row[] {
  if (!period) return rowsOf(project);
  const tasks = project.tasks.filter((task) => overlaps(task, period));
  const kept = idsWithAncestors(project, tasks);
  return rowsOf(project).filter(({ id }) => kept.has(id));
}

/** Fewer rows than this say nothing about a plan. */
const FEWEST_COLLAPSED_ROWS = 3;

/** Each way to fit the rows in `mostRows` by hiding the deeper levels of the outline, fullest first. */
export function collapsedToFit(project: Project, rows: Row[], mostRows: number): Row[][] {
  const choices: Row[][] = [];
  for (let depth = 0; choices[0]?.length !== rows.length; depth++) {
    const shown = rows.filter((row) => depthOf(project, row) <= depth);
    if (shown.length > mostRows) break;
    choices.unshift(shown);
  }
  return choices.filter(({ length }) => length >= FEWEST_COLLAPSED_ROWS);
}
