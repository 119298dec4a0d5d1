import { EVERY_DAY } from '@/planning/dates/calendar';
import { updateTask } from '@/planning/edits/tasks';
import { describeSlip, saveBaseline } from '@/planning/progress/baseline';
import { aLink, aProject, aTask, day, edited } from '@/test/support/builders';

const TODAY = day('2027-05-03');
const PLAN = edited(
  aProject({
    tasks: [
      aTask({ name: 'Dress' }),
      aTask({ name: 'Wedding', start: '2027-09-04', isFixed: true }),
    ],
    dependencies: [aLink('Dress', 'Wedding')],
  }),
  saveBaseline(TODAY),
);

test('a plan that keeps to its baseline ends as planned', () => {
  expect(describeSlip(PLAN, TODAY, EVERY_DAY)).toBe('Ends as planned');
});

test('a plan with a task two months overdue is behind', () => {
  expect(describeSlip(PLAN, day('2027-07-03'), EVERY_DAY)).toBe('Behind plan: 1 overdue');
});

test('a plan that runs over a fixed date is behind', () => {
  const overrun = edited(PLAN, updateTask('Dress', { end: day('2027-09-04') }));

  expect(describeSlip(overrun, TODAY, EVERY_DAY)).toBe('Behind plan: a fixed date is overrun');
});
