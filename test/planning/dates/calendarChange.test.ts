import * as fc from 'fast-check';

import { applyEdit } from '@/planning/applyEdit';
import { isPushable } from '@/planning/dependencies/pushing';
import { changeCalendar } from '@/planning/edits/calendarChange';
import { pullInSince } from '@/planning/edits/pullIn';
import { stepOf } from '@/planning/undo/history';
import { revert } from '@/planning/undo/revert';
import {
  aContext,
  aLink,
  aProject,
  aTask,
  datesOf,
  day,
  edited,
  isoDates,
} from '@/test/support/builders';
import { SEEDED, anySchedule, anyWorkWeek, dayByDay, pushAll } from '@/test/support/schedules';
import type { EditOutcome } from '@/types/edit.types';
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
  function forAnyChange(check: (before: Project, outcome: EditOutcome) => void) {
    const holds = fc.property(anySchedule, anyWorkWeek, ({ project, calendar }, week) => {
      const plan = pushAll(project, calendar);
      check(plan, applyEdit(plan, changeCalendar(week, calendar), aContext(plan)));
    });
    fc.assert(holds, SEEDED);
  }

  const durationsIn = (plan: Project) => plan.tasks.map(dayByDay(plan.settings).duration);
  const brokenIn = (plan: Project) => dayByDay(plan.settings).brokenIn(plan);
  const pulledIn = (before: Project, after: Project) =>
    edited(after, pullInSince(before, aContext(before).calendar, day('2027-05-03')));

  test('every task has the duration that it had, counted day by day', () => {
    forAnyChange((before, { project }) => {
      const isMovable = (_, place) => isPushable(before.tasks[place]);

      expect(durationsIn(project).filter(isMovable)).toEqual(durationsIn(before).filter(isMovable));
    });
  });

  test('each dependency holds or ends on a fixed or finished task', () => {
    forAnyChange((_, { project }) => expect(brokenIn(project)).toEqual([]));
  });

  test('Undo restores every date', () => {
    forAnyChange((before, outcome) => {
      const step = stepOf(before, outcome, false);
      const undone = revert(outcome.project, step, aContext(outcome.project));

      expect(undone.project.tasks.map(isoDates)).toEqual(before.tasks.map(isoDates));
    });
  });

  test('Pull in breaks no dependency', () => {
    forAnyChange((before, { project }) => expect(brokenIn(pulledIn(before, project))).toEqual([]));
  });

  test('Pull in changes no duration', () => {
    forAnyChange((before, { project }) =>
      expect(durationsIn(pulledIn(before, project))).toEqual(durationsIn(project)),
    );
  });
});
