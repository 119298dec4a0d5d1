import * as fc from 'fast-check';

import { durationOf, spanFrom } from '@/planning/calendar';
import { overallSpan } from '@/planning/days';
import { shiftTasks } from '@/planning/edits/shift';
import { pushTasks } from '@/planning/pushing';
import { slackByTask } from '@/planning/slack';
import { edited, taskNamed } from '@/test/support/builders';
import { SEEDED, anySchedule, dayByDay } from '@/test/support/schedules';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

function pushAll(project: Project, calendar: WorkCalendar): Project {
  return {
    ...project,
    tasks: pushTasks(
      project,
      project.tasks.map(({ id }) => id),
      calendar,
    ),
  };
}

function forAnyPlan(check: (before: Project, after: Project, calendar: WorkCalendar) => void) {
  fc.assert(
    fc.property(anySchedule, ({ project, calendar }) =>
      check(project, pushAll(project, calendar), calendar),
    ),
    SEEDED,
  );
}

test('pushing gives the dates that a day-by-day reference gives', () => {
  forAnyPlan((before, after) => {
    const { earliest, workedAfter, duration } = dayByDay(before.settings);
    const spans = new Map(before.tasks.map(({ id, start, end }) => [id, { start, end }]));
    for (let round = 0; round < before.tasks.length; round++) {
      for (const { fromTaskId, toTaskId, lagDays } of before.dependencies) {
        const eve = earliest(spans.get(fromTaskId)!.end, lagDays) - 1;
        const span = spans.get(toTaskId)!;
        if (span.start <= eve) {
          spans.set(toTaskId, {
            start: workedAfter(eve, 1),
            end: workedAfter(eve, duration(span)),
          });
        }
      }
    }

    expect(after.tasks).toMatchObject([...spans.values()]);
  });
});

test('pushing keeps every duration', () => {
  forAnyPlan((before, after) => {
    const { duration } = dayByDay(before.settings);
    expect(after.tasks.map(duration)).toEqual(before.tasks.map(duration));
  });
});

test('pushing leaves no link broken', () => {
  forAnyPlan((_, after) => {
    const { earliest } = dayByDay(after.settings);
    const broken = after.dependencies.filter(
      (link) =>
        taskNamed(after, link.toTaskId).start <
        earliest(taskNamed(after, link.fromTaskId).end, link.lagDays),
    );
    expect(broken).toEqual([]);
  });
});

test('pushing pulls nothing earlier', () => {
  forAnyPlan((before, after) => {
    expect(after.tasks.filter((task, index) => task.start < before.tasks[index].start)).toEqual([]);
  });
});

test('a second pass changes nothing', () => {
  forAnyPlan((_, after, calendar) => expect(pushAll(after, calendar)).toEqual(after));
});

test("a delay of a task's slack leaves the project's end alone, and one day more moves it", () => {
  forAnyPlan((before, _, calendar) => {
    const onWorkingDays = before.tasks.map((task) => ({
      ...task,
      ...spanFrom(calendar, task.start, durationOf(calendar, task)),
    }));
    const plan = pushAll({ ...before, tasks: onWorkingDays }, calendar);
    const endAfter = (id: string, days: number) =>
      overallSpan(
        edited(
          plan,
          shiftTasks((task) => task.id === id, days),
        ).tasks,
      )!.end;

    for (const [id, slack] of slackByTask(plan, calendar)) {
      expect(endAfter(id, slack)).toBe(endAfter(id, 0));
      expect(endAfter(id, slack + 1)).toBeGreaterThan(endAfter(id, 0));
    }
  });
});
