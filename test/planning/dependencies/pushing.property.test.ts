import * as fc from 'fast-check';

import { overallSpan } from '@/planning/dates/days';
import { earliestStart, gapOf, latestEnd, widestGap } from '@/planning/dependencies/gaps';
import { landingFrom } from '@/planning/dependencies/pushing';
import { slackByTask } from '@/planning/dependencies/slack';
import { updateTask } from '@/planning/edits/tasks';
import { edited, isoDates, taskNamed } from '@/test/support/builders';
import { SEEDED, anySchedule, dayByDay, pushAll } from '@/test/support/schedules';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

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
    const { earliest, startingFrom } = dayByDay(before.settings);
    const tasks = new Map(before.tasks.map((task) => [task.id, task]));
    for (let round = 0; round < before.tasks.length; round++) {
      for (const dependency of before.dependencies) {
        const allowed = earliest(tasks.get(dependency.fromTaskId)!.end, dependency);
        const task = tasks.get(dependency.toTaskId)!;
        if (task.start < allowed && !task.isFixed && !task.done) {
          tasks.set(task.id, startingFrom(task, allowed));
        }
      }
    }

    expect(after.tasks.map(isoDates)).toEqual([...tasks.values()].map(isoDates));
  });
});

test('pushing keeps every duration', () => {
  forAnyPlan((before, after) => {
    const { duration } = dayByDay(before.settings);
    expect(after.tasks.map(duration)).toEqual(before.tasks.map(duration));
  });
});

test('pushing leaves no dependency broken', () => {
  forAnyPlan((_, after) => expect(dayByDay(after.settings).brokenIn(after)).toEqual([]));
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
      ...landingFrom(calendar, task, task.start),
      isFixed: false,
    }));
    const plan = pushAll({ ...before, tasks: onWorkingDays }, calendar);
    const { startingFrom, workedAfter } = dayByDay(plan.settings);
    function endAfter(id: string, days: number) {
      const task = taskNamed(plan, id);
      const delayed = startingFrom(task, workedAfter(task.start, days, task.runsOnDaysOff));
      return overallSpan(edited(plan, updateTask(id, delayed)).tasks)!.end;
    }

    for (const [id, slack] of slackByTask(plan, calendar)) {
      expect(endAfter(id, slack)).toBe(endAfter(id, 0));
      expect(endAfter(id, slack + 1)).toBeGreaterThan(endAfter(id, 0));
    }
  });
});

test('the widest gap allows a start, and one day more does not', () => {
  forAnyPlan(({ tasks: [{ end }, { start }] }, _, calendar) => {
    const gap = widestGap(calendar, end, start);

    expect(earliestStart(calendar, end, gap)).toBeLessThanOrEqual(start);
    expect(earliestStart(calendar, end, gap + 1)).toBeGreaterThan(start);
  });
});

test('the latest end allows a start, and one day later does not', () => {
  forAnyPlan((plan, _, calendar) => {
    for (const dependency of plan.dependencies) {
      const { start } = taskNamed(plan, dependency.toTaskId);
      const gap = gapOf(dependency);
      const end = latestEnd(calendar, start, gap);

      expect(earliestStart(calendar, end, gap)).toBeLessThanOrEqual(start);
      expect(earliestStart(calendar, end + 1, gap)).toBeGreaterThan(start);
    }
  });
});
