import { applyEdit } from '@/planning/applyEdit';
import { isoFromDay } from '@/planning/dates/days';
import { catchUp, oneMoreDay } from '@/planning/edits/catchUp';
import { answerKindsFor, tasksBehind, type Answers } from '@/planning/progress/catchUp';
import { describeCatchUp } from '@/planning/progress/describeCatchUp';
import {
  aContext,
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

const WEDNESDAY = day('2027-05-12');
const settings = { workingDaysOnly: true };

const wall = aTask({ name: 'Wall', start: '2027-05-03', end: '2027-05-07' });
const wires = aTask({ name: 'Wires', start: '2027-05-10', end: '2027-05-13' });
const paint = aTask({ name: 'Paint', start: '2027-05-14', end: '2027-05-17' });
const dependencies = [aLink('Wall', 'Wires'), aLink('Wires', 'Paint')];
const PLAN = aProject({ settings, tasks: [wall, wires, paint], dependencies });

const until = (date: string) => ({ kind: 'longer', until: day(date) }) as const;
const answered = (answers: Answers, project = PLAN) => edited(project, catchUp(answers, WEDNESDAY));

function effectOf(answers: Answers, project = PLAN) {
  const outcome = applyEdit(project, catchUp(answers, WEDNESDAY), aContext(project));
  return describeCatchUp(project, outcome, weekdaysOnly, isoFromDay).text;
}

test('what is overdue or should have started is behind', () => {
  expect(tasksBehind(PLAN, WEDNESDAY, weekdaysOnly).map(({ name }) => name)).toEqual([
    'Wall',
    'Wires',
  ]);
});

test.each([
  ['an overdue task', wall, ['done', 'longer', 'notStarted']],
  ['a task short of its percentage', { ...wires, progress: 10 }, ['done', 'onTrack', 'longer']],
  ['a missed milestone', aTask({ isMilestone: true }), ['done', 'longer']],
])('%s is offered only what can be true of it', (_, task, kinds) => {
  expect(answerKindsFor(PLAN, task, WEDNESDAY)).toEqual(kinds);
});

test('a task with a checklist cannot be called on track', () => {
  const project = aProject({ tasks: [wires], checklist: [anItem('Wires', 'Sockets')] });

  expect(answerKindsFor(project, wires, WEDNESDAY)).not.toContain('onTrack');
});

test('Done keeps the dates', () => {
  const project = answered({ Wall: { kind: 'done' } });

  expect(taskNamed(project, 'Wall')).toMatchObject({
    done: true,
    start: wall.start,
    end: wall.end,
  });
});

test('On track brings the percentage up to date', () => {
  expect(taskNamed(answered({ Wires: { kind: 'onTrack' } }), 'Wires').progress).toBe(50);
});

test('Not started moves the task to today and pushes the rest', () => {
  const project = answered({ Wall: { kind: 'notStarted' } });

  expect(datesOf(project, 'Wall')).toEqual(['2027-05-12', '2027-05-18']);
  expect(datesOf(project, 'Wires')).toEqual(['2027-05-19', '2027-05-24']);
});

test('two tasks in a chain that are not started keep their order', () => {
  const project = answered({ Wires: { kind: 'notStarted' }, Wall: { kind: 'notStarted' } });

  expect(datesOf(project, 'Wires')).toEqual(['2027-05-19', '2027-05-24']);
});

test('Needs longer moves only the end', () => {
  expect(datesOf(answered({ Wall: until('2027-05-13') }), 'Wall')).toEqual([
    '2027-05-03',
    '2027-05-13',
  ]);
});

test('a task that needs longer ends when it was said to, though its predecessor pushes it', () => {
  const project = answered({ Wall: until('2027-05-13'), Wires: until('2027-05-21') });

  expect(datesOf(project, 'Wires')).toEqual(['2027-05-14', '2027-05-21']);
});

test('a task that is done is not pushed by one that needs longer', () => {
  const project = answered({ Wall: until('2027-05-13'), Wires: { kind: 'done' } });

  expect(datesOf(project, 'Wires')).toEqual(['2027-05-10', '2027-05-13']);
});

test('a milestone that needs longer moves', () => {
  const project = aProject({ tasks: [aTask({ isMilestone: true })] });

  expect(datesOf(answered({ Task: until('2027-05-13') }, project), 'Task')).toEqual([
    '2027-05-13',
    '2027-05-13',
  ]);
});

test.each([
  { kind: 'done' },
  { kind: 'onTrack' },
  { kind: 'notStarted' },
  until('2027-05-14'),
] as const)('a task answered with $kind is no longer behind', (answer) => {
  const project = answered({ Wall: { kind: 'done' }, Wires: answer });

  expect(tasksBehind(project, WEDNESDAY, weekdaysOnly)).toEqual([]);
});

test('the effect says how many tasks move and where the plan ends', () => {
  expect(effectOf({ Wires: until('2027-05-17') })).toBe(
    '2 tasks move. The plan ends 2027-05-19, 2 days later.',
  );
});

test('the effect says so when nothing moves', () => {
  expect(effectOf({ Wall: { kind: 'done' } })).toBe(
    'Nothing moves. The plan still ends 2027-05-17.',
  );
});

test('the effect names a fixed date that would be missed', () => {
  const project = aProject({
    settings,
    tasks: [wall, wires, { ...paint, isFixed: true }],
    dependencies,
  });

  expect(effectOf({ Wires: until('2027-05-14') }, project)).toContain(
    'Work runs 1 day past “Paint”, fixed on 2027-05-14.',
  );
});

test('the effect names a fixed date that an answer moves', () => {
  const project = aProject({ settings, tasks: [{ ...wall, isFixed: true }] });

  expect(effectOf({ Wall: { kind: 'notStarted' } }, project)).toContain(
    'The fixed date of “Wall” changes.',
  );
});

test('one more day after a Friday is the Monday', () => {
  expect(datesOf(edited(PLAN, oneMoreDay('Wall', wall.end)), 'Wall')[1]).toBe('2027-05-10');
});

test('one more day asked for days later reaches today', () => {
  expect(datesOf(edited(PLAN, oneMoreDay('Wall', WEDNESDAY)), 'Wall')[1]).toBe('2027-05-12');
});
