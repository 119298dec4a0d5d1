import * as fc from 'fast-check';

import { schedulingCalendar } from '@/planning/dates/calendar';
import { partsOf } from '@/planning/dates/days';
import { gapFields } from '@/planning/dependencies/gaps';
import { pushTasks } from '@/planning/dependencies/pushing';
import { blankTask } from '@/planning/records';
import { aLink, aProject, aTask, day, taskNamed } from '@/test/support/builders';
import type { Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Dependency, ProjectSettings, Task } from '@/types/records.types';

export const SEEDED = { seed: 20270503, numRuns: 200 };

const nearMay = fc.integer({ min: day('2027-05-01'), max: day('2027-06-30') });

export const anyWorkWeek = fc.record({
  workingDaysOnly: fc.boolean(),
  weekendDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 }),
  extraDaysOff: fc.array(nearMay, { maxLength: 12 }),
});

const seldom = fc.nat(5).map((number) => number === 0);

const anyTask = fc.record({
  start: nearMay,
  extraDays: fc.nat(9),
  runsOnDaysOff: seldom,
  isFixed: seldom,
  progress: fc.constantFrom(0, 0, 0, 0, 0, 40, 100),
});

/** Tasks on any dates, with dependencies that hold no loop and may well be broken, in any calendar. */
export const anySchedule = fc
  .record({
    settings: anyWorkWeek,
    drawn: fc.array(anyTask, { minLength: 2, maxLength: 10 }),
    pairs: fc.uniqueArray(fc.tuple(fc.nat(9), fc.nat(9), fc.integer({ min: -4, max: 4 })), {
      selector: ([a, b]) => `${a} ${b}`,
      maxLength: 50,
      size: 'max',
    }),
    isUpsideDown: fc.boolean(),
  })
  .map(({ settings, drawn, pairs, isUpsideDown }) => {
    const tasks = drawn.map(({ extraDays, ...fields }, index) =>
      blankTask({
        ...fields,
        id: `${index}`,
        name: `${index}`,
        end: fields.start + extraDays,
        done: fields.progress === 100,
      }),
    );
    const dependencies = pairs
      .filter(([from, to]) => from < to && to < tasks.length)
      .map(([from, to, gap]) => withGap(`${from}`, `${to}`, gap));
    const project = aProject({
      settings,
      dependencies,
      tasks: isUpsideDown ? tasks.reverse() : tasks,
    });
    return { project, calendar: schedulingCalendar(project.settings, []) };
  });

/** A dependency whose gap is an overlap when it is negative. */
export function withGap(fromTaskId: string, toTaskId: string, gap: number): Dependency {
  return { ...aLink(fromTaskId, toTaskId), ...gapFields(gap) };
}

/** A task from one date of May 2027 to another. */
export function inMay(name: string, first: number, last: number, fields: Partial<Task> = {}): Task {
  const eve = day('2027-04-30');
  return {
    ...aTask({ name, done: fields.done ?? false }),
    start: eve + first,
    end: eve + last,
    ...fields,
  };
}

/** Each task's dates within their month, as in "A 3–7". */
export function datesIn({ tasks }: Project): string[] {
  return tasks.map(({ name, start, end }) => `${name} ${partsOf(start).date}–${partsOf(end).date}`);
}

export function pushAll(project: Project, calendar: WorkCalendar): Project {
  const ids = project.tasks.map(({ id }) => id);
  return { ...project, tasks: pushTasks(project, ids, calendar) };
}

/** The rules of the calendar, followed one day at a time. */
export function dayByDay({ workingDaysOnly, weekendDays, extraDaysOff }: ProjectSettings) {
  const isWorked = (date: number) =>
    !workingDaysOnly ||
    !(weekendDays.includes(new Date(date * 86_400_000).getUTCDay()) || extraDaysOff.includes(date));

  function workedAfter(date: number, count: number, runsOnDaysOff = false) {
    let reached = date;
    for (let left = Math.abs(count); left > 0;) {
      reached += Math.sign(count);
      if (runsOnDaysOff || isWorked(reached)) left--;
    }
    return reached;
  }

  function daysFrom(start: number, end: number, runsOnDaysOff = false) {
    let count = 0;
    for (let date = start; date <= end; date++) if (runsOnDaysOff || isWorked(date)) count++;
    return count;
  }

  const duration = ({ start, end, runsOnDaysOff }: Span & Partial<Task>) =>
    Math.max(1, daysFrom(start, end, runsOnDaysOff));

  /** An overlap's first day is the predecessor's last, whether or not that is worked. */
  const earliest = (end: number, { lagDays, overlapDays }: Dependency) =>
    overlapDays > 0 ? workedAfter(end, 1 - overlapDays) : workedAfter(end, lagDays) + 1;

  const startingFrom = (task: Task, date: number): Task => ({
    ...task,
    start: workedAfter(date - 1, 1, task.runsOnDaysOff),
    end: workedAfter(date - 1, duration(task), task.runsOnDaysOff),
  });

  /** Those that do not hold, and end on a task that is neither fixed nor finished. */
  const brokenIn = (project: Project) =>
    project.dependencies.filter((dependency) => {
      const { start, isFixed, done } = taskNamed(project, dependency.toTaskId);
      const { end } = taskNamed(project, dependency.fromTaskId);
      return !isFixed && !done && start < earliest(end, dependency);
    });

  return { workedAfter, daysFrom, duration, earliest, startingFrom, brokenIn };
}
