import * as fc from 'fast-check';

import { changeCalendar } from '@/planning/edits/calendarChange';
import { aContext, aLink, aProject, aTask, datesOf, day, edited } from '@/test/support/builders';
import type { Project } from '@/types/project.types';

const settings = { workingDaysOnly: true };
const A = aTask({ name: 'A', start: '2027-05-03', end: '2027-05-07' });
const B = aTask({ name: 'B', start: '2027-05-10', end: '2027-05-11' });

const changed = (project: Project, fields) =>
  edited(project, changeCalendar(fields, aContext(project).calendar));
const takingOff = (project: Project, ...dates: string[]) =>
  changed(project, { extraDaysOff: dates.map(day) });

test('a day off inside a task moves its end, and pushes its successor', () => {
  const plan = aProject({ settings, tasks: [A, B], dependencies: [aLink('A', 'B')] });

  const after = takingOff(plan, '2027-05-05');

  expect(datesOf(after, 'A')).toEqual(['2027-05-03', '2027-05-10']);
  expect(datesOf(after, 'B')).toEqual(['2027-05-11', '2027-05-12']);
});

test('a task whose whole week is taken off moves to the next week', () => {
  const plan = aProject({ settings, tasks: [aTask({ start: '2027-02-01', end: '2027-02-05' })] });

  const after = takingOff(plan, ...[1, 2, 3, 4, 5].map((date) => `2027-02-0${date}`));

  expect(datesOf(after, 'Task')).toEqual(['2027-02-08', '2027-02-12']);
});

test('a day off inside a gap pushes the successor', () => {
  const later = aTask({ name: 'B', start: '2027-05-12' });
  const plan = aProject({ settings, tasks: [A, later], dependencies: [aLink('A', 'B', 2)] });

  expect(datesOf(takingOff(plan, '2027-05-10'), 'B')[0]).toBe('2027-05-13');
});

test('a day that is worked again brings the end forward', () => {
  const plan = aProject({
    settings: { ...settings, extraDaysOff: [day('2027-05-05')] },
    tasks: [A],
  });

  expect(datesOf(takingOff(plan), 'A')).toEqual(['2027-05-03', '2027-05-06']);
});

test.each([{ done: true }, { isFixed: true }, { runsOnDaysOff: true }])(
  'a task with %j stays',
  (fields) => {
    const plan = aProject({ settings, tasks: [{ ...A, ...fields }] });

    expect(datesOf(takingOff(plan, '2027-05-05'), 'A')).toEqual(['2027-05-03', '2027-05-07']);
  },
);

test('a task that was typed onto a Saturday stays when another day is taken off', () => {
  const plan = aProject({ settings, tasks: [aTask({ start: '2027-05-15' })] });

  expect(datesOf(takingOff(plan, '2027-05-05'), 'Task')[0]).toBe('2027-05-15');
});

describe('after any change of calendar', () => {
  const FIRST = day('2027-05-03');
  const calendars = fc.record({
    workingDaysOnly: fc.boolean(),
    weekendDays: fc.uniqueArray(fc.nat(6), { maxLength: 4 }),
    extraDaysOff: fc.uniqueArray(fc.nat(60).map((offset) => FIRST + offset)),
  });
  const chains = fc.array(fc.tuple(fc.nat(3), fc.nat(8)), { minLength: 2 }).map((steps) => {
    let end = FIRST;
    return steps.map(([slack, length], place) => {
      const start = end + 1 + slack;
      end = start + length;
      return { ...aTask({ name: `T${place}` }), start, end };
    });
  });

  function countByDay({ start, end }, { workingDaysOnly, weekendDays, extraDaysOff }) {
    let count = 0;
    for (let each = start; each <= end; each++) {
      const isOff = weekendDays.includes((each + 4) % 7) || extraDaysOff.includes(each);
      if (!workingDaysOnly || !isOff) count++;
    }
    return Math.max(1, count);
  }

  function forAnyChange(check) {
    const holds = fc.property(chains, calendars, calendars, (tasks, before, after) => {
      const dependencies = tasks.slice(1).map((task, place) => aLink(tasks[place].id, task.id));
      const plan = aProject({ settings: before, tasks, dependencies });
      check(plan, changed(plan, after));
    });
    fc.assert(holds, { seed: 16, numRuns: 300 });
  }

  test('every task has the duration that it had, counted day by day', () => {
    const durations = ({ tasks, settings }) => tasks.map((task) => countByDay(task, settings));

    forAnyChange((before, after) => expect(durations(after)).toEqual(durations(before)));
  });

  test('every task still starts after its predecessor', () => {
    forAnyChange((_before, { tasks }) =>
      expect(tasks.slice(1).filter((task, place) => task.start <= tasks[place].end)).toEqual([]),
    );
  });
});
