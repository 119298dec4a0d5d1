import { readList } from '@/formats/quickAdd/readList';
import { placementAtEnd } from '@/planning/creating/newTasks';
import { quickAdd } from '@/planning/edits/quickAdd';
import { updateTask } from '@/planning/edits/tasks';
import {
  aProject,
  aTask,
  anOutline,
  datesOf,
  day,
  edited,
  outlineText,
  taskNamed,
} from '@/test/support/builders';
import { createDateText } from '@/utils/dateText';

const TODAY = day('2027-05-03');
const WORKING_DAYS = aProject({ settings: { workingDaysOnly: true } });

function added(list: string, project = WORKING_DAYS, phaseId?: string) {
  const lines = readList(list, { dates: createDateText('en-GB'), today: TODAY, knownPeople: [] });
  const placement = placementAtEnd(project, TODAY, phaseId);
  return edited(
    project,
    quickAdd(lines, { placement, parentId: phaseId ?? null, duration: 1 }, true),
  );
}

test('tasks follow each other in working days', () => {
  const project = added('Pipes 3d\nTiles 1w\nGrout');

  expect(datesOf(project, 'Tiles')).toEqual(['2027-05-06', '2027-05-12']);
  expect(datesOf(project, 'Grout')).toEqual(['2027-05-13', '2027-05-13']);
});

test('a milestone takes no day', () => {
  const project = added('Build 3d\nSigned off 0d\nPaint 2d');

  expect(datesOf(project, 'Signed off')).toEqual(['2027-05-05', '2027-05-05']);
  expect(datesOf(project, 'Paint')).toEqual(['2027-05-06', '2027-05-07']);
});

test('a milestone stays on the last day of a task that grows', () => {
  const project = added('Build 3d\nSigned off 0d');

  const grown = edited(
    project,
    updateTask(taskNamed(project, 'Build').id, { end: day('2027-05-07') }),
  );

  expect(datesOf(grown, 'Signed off')).toEqual(['2027-05-07', '2027-05-07']);
});

test('a milestone that opens a plan shares its day with the first task', () => {
  const project = added('Kick-off 0d\nDesign 2d');

  expect(datesOf(project, 'Kick-off')).toEqual(['2027-05-03', '2027-05-03']);
  expect(datesOf(project, 'Design')).toEqual(['2027-05-03', '2027-05-04']);
});

test('a milestone added to a plan stands on the last day of its last task', () => {
  const project = added('Done 0d\nTidy', aProject({ tasks: [aTask({ end: '2027-05-06' })] }));

  expect(datesOf(project, 'Done')).toEqual(['2027-05-06', '2027-05-06']);
  expect(datesOf(project, 'Tidy')).toEqual(['2027-05-07', '2027-05-07']);
});

test('the tasks after a dated one follow on from it', () => {
  expect(datesOf(added('Deliver 18 Jun\nFit 2d'), 'Fit')).toEqual(['2027-06-21', '2027-06-22']);
});

test('Link in order never moves a typed date', () => {
  const project = added('Build 2w\nOrder tiles 5 May');

  expect(datesOf(project, 'Order tiles')).toEqual(['2027-05-05', '2027-05-05']);
});

test('a task dated on a day off runs on days off', () => {
  const project = added('Move 2d 15 May');

  expect(datesOf(project, 'Move')).toEqual(['2027-05-15', '2027-05-16']);
  expect(taskNamed(project, 'Move').runsOnDaysOff).toBe(true);
});

test('a length counts back from the date that it is due by', () => {
  expect(datesOf(added('Pack 3d by 18 May'), 'Pack')).toEqual(['2027-05-14', '2027-05-18']);
});

test('each heading starts a phase at the end of the plan', () => {
  const plan = aProject({ outline: anOutline('Old(A)') });

  expect(outlineText(added('B\nFirst:\nC\nSecond:\nD', plan))).toBe('Old(A B) First(C) Second(D)');
});

test('each phase has a colour of its own', () => {
  const { tasks } = added('First:\nA\nB\nSecond:\nC\nThird:\nD');

  expect(new Set(tasks.map(({ colour }) => colour)).size).toBe(3);
});

test('an indented heading nests', () => {
  expect(outlineText(added('House:\n  Roof:\n    A\n  B\nYard:\nC'))).toBe(
    'House(Roof(A) B) Yard(C)',
  );
});

test.each([
  'Walls:\nA\n Roof:\nB',
  'Walls:\n  A\n Roof:\n  B',
  'Walls:\n A\n Roof:\n B',
  'Walls:\n\tA\n Roof:\n\tB',
])('a stray space nests no heading in %j', (list) => {
  expect(outlineText(added(list))).toBe('Walls(A) Roof(B)');
});

test('a stray space leaves an inner heading beside the one before it', () => {
  expect(outlineText(added('House:\n  Walls:\n    A\n   Roof:\n    B'))).toBe(
    'House(Walls(A) Roof(B))',
  );
});

test.each([
  ['tabs', 'House:\n\tRoof:\n\t\tA\n\tB'],
  ['single spaces', 'House:\n Roof:\n  A\n B'],
])('a list that is indented by %s throughout nests', (_, list) => {
  expect(outlineText(added(list))).toBe('House(Roof(A) B)');
});

test('Markdown headings nest by their level', () => {
  expect(outlineText(added('# House\n## Roof\n- A\n## Walls\n- B\n# Yard\n- C'))).toBe(
    'House(Roof(A) Walls(B)) Yard(C)',
  );
});

test('a heading that names a phase of the plan adds to it', () => {
  const plan = aProject({ outline: anOutline('Roof(A) Yard(B)') });

  expect(outlineText(added('roof:\nC', plan))).toBe('Roof(A C) Yard(B)');
});

test('a list added to a phase keeps its own phases inside that one', () => {
  const plan = aProject({ outline: anOutline('Roof(A) Yard(B)') });

  expect(outlineText(added('Tiles:\nC', plan, 'Roof'))).toBe('Roof(A Tiles(C)) Yard(B)');
});

test('a name that is too long is refused by its line', () => {
  expect(() => added(`Paint\n\n${'x'.repeat(121)}`)).toThrow('Line 3: Up to 120 characters.');
});
