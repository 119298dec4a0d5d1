import { openProject } from '@/test/support/app';
import { aPhase, aProject, aTask } from '@/test/support/builders';
import { barAt, days, holdAndDrag } from '@/test/support/finger';

const PLAN = aProject({
  phases: [aPhase('Prepare'), aPhase('Finish')],
  tasks: [
    aTask({ name: 'A', phaseId: 'Prepare', done: true }),
    aTask({ name: 'B', start: '2027-05-05', phaseId: 'Prepare' }),
    aTask({ name: 'C', start: '2027-05-06', phaseId: 'Finish' }),
  ],
});

test('a new phase takes the tasks that are ticked, and sums them up in its bar', async () => {
  const app = await openProject({ ...PLAN, phases: [] }, { tier: 'free' });

  await app.press('Plan actions', 'Add phase');
  await app.type('Name', 'Strip out');
  await app.press('A', 'B', 'Save');

  expect(app.control('Strip out phase, 3 May 2027 to 5 May 2027, 50% done')).toBeOnTheScreen();
});

test('a tap on a phase hides its tasks', async () => {
  const app = await openProject(PLAN);

  await app.press('Prepare');

  expect(app.queryByText('A')).toBeNull();
  expect(app.getByText('C')).toBeOnTheScreen();
});

test('dragging a phase moves all its tasks and no others', async () => {
  const app = await openProject(PLAN);

  await holdAndDrag(barAt(app, 'Prepare phase').middle, days(2));

  expect([...'ABC'].map((name) => app.datesOf(name)[0])).toEqual([
    '2027-05-05',
    '2027-05-07',
    '2027-05-06',
  ]);
});

test('a phase can be moved down', async () => {
  const app = await openProject(PLAN);

  await app.perform('Prepare', 'longpress');
  await app.press('Move down');

  expect(app.project().phases.map(({ name }) => name)).toEqual(['Finish', 'Prepare']);
});

test('the editor moves a task to another phase', async () => {
  const app = await openProject(PLAN);

  await app.press('B', 'Phase, Prepare', 'Finish', 'Save');

  expect(app.bar('Finish phase')).toHaveAccessibleName(/5 May 2027 to 6 May 2027/);
});

test.each([
  ['Keep the tasks', ['A', 'B', 'C']],
  ['Delete the tasks too', ['C']],
])('deleting a phase asks about its tasks: %s', async (answer, names) => {
  const app = await openProject(PLAN);

  await app.perform('Prepare', 'longpress');
  await app.press('Delete', answer);

  expect(app.queryByText('Prepare')).toBeNull();
  expect(app.taskNames()).toEqual(names);
});

test('Undo puts the kept tasks of a deleted phase back into it', async () => {
  const app = await openProject(PLAN);
  await app.perform('Prepare', 'longpress');
  await app.press('Delete', 'Keep the tasks');

  await app.press('Undo this change');

  expect(app.bar('Prepare phase')).toHaveAccessibleName(/3 May 2027 to 5 May 2027/);
});
