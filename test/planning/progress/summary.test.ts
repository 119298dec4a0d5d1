import { isoFromDay } from '@/planning/dates/days';
import { describeOverdue, summarize } from '@/planning/progress/summary';
import { aProject, aTask, day, isoDates } from '@/test/support/builders';

/** One task a day from 3 May 2027, the latest first. */
function aPlanOf(count: number) {
  const tasks = Array.from({ length: count }, (_, index) =>
    aTask({ name: `Task ${index}`, start: isoFromDay(day('2027-05-03') + count - 1 - index) }),
  );
  return aProject({ tasks });
}

test('one summary counts the overdue tasks of any later day', () => {
  const summary = summarize(aPlanOf(500));

  expect(describeOverdue(summary, day('2027-05-03'))).toBeNull();
  expect(describeOverdue(summary, day('2027-05-04'))).toBe('1 overdue');
  expect(describeOverdue(summary, day('2027-08-10'))).toBe('99 overdue');
  expect(describeOverdue(summary, day('2027-08-11'))).toBe('99+ overdue');
});

test('a finished task is not counted as overdue', () => {
  const summary = summarize(aProject({ tasks: [aTask({ done: true })] }));

  expect(describeOverdue(summary, day('2028-01-01'))).toBeNull();
});

test('the miniature of a short plan has a bar for each task', () => {
  expect(summarize(aPlanOf(2)).miniature.map(isoDates)).toEqual([
    ['2027-05-04', '2027-05-04'],
    ['2027-05-03', '2027-05-03'],
  ]);
});

test('a bar in the miniature of a long plan covers a run of tasks', () => {
  const { miniature } = summarize(aPlanOf(160));

  expect(isoDates(miniature[15])).toEqual(['2027-05-03', '2027-05-12']);
});

test('the summary of 5,000 tasks is under 2 KB', () => {
  expect(JSON.stringify(summarize(aPlanOf(5000))).length).toBeLessThan(2000);
});
