import { freshStart } from '@/planning/creating/freshStart';
import { saveBaseline } from '@/planning/progress/baseline';
import {
  aLink,
  aProject,
  aTask,
  anItem,
  datesOf,
  day,
  edited,
  taskNamed,
  weekdaysOnly,
} from '@/test/support/builders';

const DONE = { progress: 100, done: true };
const KITCHEN = aProject({
  tasks: [
    aTask({ name: 'Plaster', start: '2027-05-06', end: '2027-05-07', ...DONE }),
    aTask({ name: 'Dry', start: '2027-05-08', end: '2027-05-09', runsOnDaysOff: true, ...DONE }),
    aTask({ name: 'Paint', start: '2027-05-10', end: '2027-05-11', isFixed: true, progress: 50 }),
  ],
  dependencies: [aLink('Plaster', 'Dry'), aLink('Dry', 'Paint')],
  checklist: [anItem('Plaster', 'Ceiling', true)],
});

const from = (iso: string, project = KITCHEN) => freshStart(project, day(iso), weekdaysOnly);

test('all progress is cleared', () => {
  const { tasks, checklist } = from('2027-09-02');

  expect(tasks).toMatchObject(Array(3).fill({ progress: 0, done: false }));
  expect(checklist).toMatchObject([{ text: 'Ceiling', checked: false }]);
});

test('the first task starts on the day, and keeps its working days', () => {
  expect(datesOf(from('2027-09-03'), 'Plaster')).toEqual(['2027-09-03', '2027-09-06']);
});

test('a fixed date moves with the plan and stays fixed', () => {
  expect(taskNamed(from('2027-09-02'), 'Paint')).toMatchObject({
    start: day('2027-09-06'),
    isFixed: true,
  });
});

test('drying that no longer falls on a weekend does not overrun a fixed date', () => {
  const fresh = from('2027-09-06');

  expect(datesOf(fresh, 'Dry')).toEqual(['2027-09-08', '2027-09-09']);
  expect(datesOf(fresh, 'Paint')).toEqual(['2027-09-10', '2027-09-13']);
});

test('the old baseline is left behind', () => {
  const withBaseline = edited(KITCHEN, saveBaseline(day('2027-05-03')));

  expect(from('2027-09-02', withBaseline).baselines).toEqual([]);
});
