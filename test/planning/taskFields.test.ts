import { isAlikeButForSpan, movedTask } from '@/planning/taskFields';
import { aTask } from '@/test/support/builders';

const task = aTask({ people: ['Ana'] });
const FIELDS = Object.keys(task);

test('a moved task keeps every other field', () => {
  const marked = Object.fromEntries(FIELDS.map((field) => [field, `its ${field}`]));

  expect(movedTask(marked, { start: 1, end: 2 })).toEqual({ ...marked, start: 1, end: 2 });
});

test('every field that a person edits, but for the start and end, tells two versions apart', () => {
  const ignored = FIELDS.filter((field) => isAlikeButForSpan(task, { ...task, [field]: 'other' }));

  expect(ignored.sort()).toEqual(['end', 'id', 'pushedAt', 'stamps', 'start']);
});

test('the same people in another list are no difference', () => {
  expect(isAlikeButForSpan(task, { ...task, people: ['Ana'] })).toBe(true);
});
