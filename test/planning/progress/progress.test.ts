import { EVERY_DAY } from '@/planning/dates/calendar';
import { latenessOf, overallProgress } from '@/planning/progress/progress';
import { aTask, day, weekdaysOnly } from '@/test/support/builders';

describe('project progress', () => {
  test('weighs a task by its calendar days and a milestone as one', () => {
    const tasks = [
      aTask({ start: '2027-05-03', end: '2027-05-11', progress: 50 }),
      aTask({ isMilestone: true, done: true }),
    ];

    expect(overallProgress(tasks)).toBe(55);
  });

  test('is not rounded up to 100 while work remains', () => {
    const tasks = [aTask({ start: '2027-01-01', end: '2027-12-31', done: true }), aTask()];

    expect(overallProgress(tasks)).toBe(99);
  });
});

describe('lateness', () => {
  test.each([
    ['2027-05-03', 0, null],
    ['2027-05-05', 50, null],
    ['2027-05-05', 49, 'late'],
    ['2027-05-07', 99, 'overdue'],
  ])('on %s a task of 3–6 May at %i percent is %s', (today, progress, lateness) => {
    const task = aTask({ start: '2027-05-03', end: '2027-05-06', progress });

    expect(latenessOf(task, day(today), EVERY_DAY)).toBe(lateness);
  });

  test('a weekend does not count as elapsed in working days', () => {
    const fridayToMonday = aTask({ start: '2027-05-07', end: '2027-05-10', progress: 50 });

    expect(latenessOf(fridayToMonday, day('2027-05-10'), weekdaysOnly)).toBeNull();
  });

  test('a third done after one day of three is not late', () => {
    const task = aTask({ start: '2027-05-03', end: '2027-05-05', progress: 33 });

    expect(latenessOf(task, day('2027-05-04'), EVERY_DAY)).toBeNull();
  });

  test('a weekend counts as elapsed for a task that runs on days off', () => {
    const task = aTask({
      start: '2027-05-07',
      end: '2027-05-10',
      progress: 50,
      runsOnDaysOff: true,
    });

    expect(latenessOf(task, day('2027-05-10'), weekdaysOnly)).toBe('late');
  });

  test('a finished task is never overdue', () => {
    expect(latenessOf(aTask({ done: true }), day('2027-06-01'), EVERY_DAY)).toBeNull();
  });
});
