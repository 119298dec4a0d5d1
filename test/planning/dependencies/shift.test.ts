import { shiftTasks } from '@/planning/edits/shift';
import { aLink, aProject, aTask, datesOf, day, edited } from '@/test/support/builders';
import { datesIn, inMay } from '@/test/support/schedules';

const settings = { workingDaysOnly: true };
const shiftAll = (days: number) => shiftTasks(() => true, days);

test('an event fixed on a Saturday is on Saturday a week later', () => {
  const plan = aProject({
    settings,
    tasks: [
      aTask({ name: 'Prepare', start: '2027-06-07', end: '2027-06-11' }),
      aTask({ name: 'Event', start: '2027-06-12', isFixed: true }),
    ],
    dependencies: [aLink('Prepare', 'Event')],
  });

  expect(datesOf(edited(plan, shiftAll(5)), 'Event')).toEqual(['2027-06-19', '2027-06-19']);
});

describe('with Monday 10 May off', () => {
  const plan = aProject({
    settings: { ...settings, extraDaysOff: [day('2027-05-10')] },
    tasks: [inMay('A', 3, 4)],
  });

  test('whole weeks that pass over it keep the weekday', () => {
    expect(datesIn(edited(plan, shiftAll(10)))).toEqual(['A 17–18']);
  });

  test('a task that lands on it starts the day after and keeps its duration', () => {
    expect(datesIn(edited(plan, shiftAll(5)))).toEqual(['A 11–12']);
  });
});

test.each([
  [1, 'Cure 8–10'],
  [5, 'Cure 14–16'],
  [11, 'Cure 22–24'],
])('a shift of %i working days takes a task that runs on days off to "%s"', (days, dates) => {
  const plan = aProject({ settings, tasks: [inMay('Cure', 7, 9, { runsOnDaysOff: true })] });

  expect(datesIn(edited(plan, shiftAll(days)))).toEqual([dates]);
});
