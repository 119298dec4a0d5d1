import { openProject } from '@/test/support/app';
import { aPhase, aProject, aTask, anOutline, outlineText } from '@/test/support/builders';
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
  ['Keep the tasks', 'A B Finish(C)'],
  ['Delete the tasks too', 'Finish(C)'],
])('deleting a phase asks about its tasks: %s', async (answer, outline) => {
  const app = await openProject(PLAN);

  await app.perform('Prepare', 'longpress');
  await app.press('Delete', answer);

  expect(app.queryByText('Prepare')).toBeNull();
  expect(outlineText(app.project())).toBe(outline);
});

test('Undo puts the kept tasks of a deleted phase back into it', async () => {
  const app = await openProject(PLAN);
  await app.perform('Prepare', 'longpress');
  await app.press('Delete', 'Keep the tasks');

  await app.press('Undo this change');

  expect(app.bar('Prepare phase')).toHaveAccessibleName(/3 May 2027 to 5 May 2027/);
});

describe('in a plan with a phase inside another', () => {
  const NESTED = aProject({ outline: anOutline('A Build(B Roof(C)) D') });

  test('dragging the outer phase moves the tasks of the inner one too', async () => {
    const app = await openProject(NESTED);

    await holdAndDrag(barAt(app, 'Build phase').middle, days(2));

    expect([...'ABCD'].map((name) => app.datesOf(name)[0].slice(-2))).toEqual([
      '03',
      '05',
      '05',
      '03',
    ]);
  });

  test("a phase's menu adds a phase inside it", async () => {
    const app = await openProject(NESTED, { tier: 'free' });

    await app.perform('Build', 'longpress');
    await app.press('Add phase inside');
    await app.type('Name', 'Walls');
    await app.press('Save');

    expect(outlineText(app.project())).toBe('A Build(B Roof(C) Walls()) D');
  });

  test.each([
    ['A', 'Roof', 'Build(B Roof(C A)) D'],
    ['Roof', 'No phase', 'A Build(B) Roof(C) D'],
  ])('the menu of %s moves it to %s', async (row, phase, outline) => {
    const app = await openProject(NESTED);

    await app.perform(row, 'longpress');
    await app.press('Move to phase', phase);

    expect(outlineText(app.project())).toBe(outline);
  });

  test('a phase is not offered a place inside itself', async () => {
    const app = await openProject(NESTED);

    await app.perform('Build', 'longpress');
    await app.press('Move to phase');

    expect(app.queryByRole('radio', { name: /Build|Roof/ })).toBeNull();
  });

  test('a task given a phase in the editor goes to its end', async () => {
    const app = await openProject(NESTED);

    await app.press('A', 'Phase, No phase', 'Roof', 'Save');

    expect(outlineText(app.project())).toBe('Build(B Roof(C A)) D');
  });

  test('a screen reader is told which phase a row is in', async () => {
    const app = await openProject(NESTED);

    expect(app.control('C').props.accessibilityHint).toBe('In Roof');
  });

  test('Collapse all closes the inner phases too', async () => {
    const app = await openProject(NESTED);

    await app.press(/^View: /, 'Collapse all', 'Build');

    expect(app.getByText('B')).toBeOnTheScreen();
    expect(app.queryByText('C')).toBeNull();
  });

  test('Expand all shows every task', async () => {
    const app = await openProject({ ...NESTED, collapsedPhaseIds: ['Build', 'Roof'] });

    await app.press(/^View: /, 'Expand all');

    expect(app.getByText('C')).toBeOnTheScreen();
  });

  test('Find lists tasks under the names of their phases', async () => {
    const app = await openProject(NESTED);

    await app.press('Find');

    expect(app.getByRole('heading', { name: 'Build › Roof' })).toBeOnTheScreen();
  });
});

test('a plan without phases is not offered Collapse all', async () => {
  const app = await openProject(aProject({ tasks: [aTask()] }));

  await app.press(/^View: /);

  expect(app.queryByText('Collapse all')).toBeNull();
});
