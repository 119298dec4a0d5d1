import { openProject } from '@/test/support/app';
import { aProject, aTask, outlineText } from '@/test/support/builders';

const THREE_TASKS = aProject({ tasks: ['A', 'B', 'C'].map((name) => aTask({ name })) });

async function typeList(list: string, project = aProject(), options = {}) {
  const app = await openProject(project, options);
  await app.press('Plan actions', 'Quick add');
  await app.type('Task names', list);
  return app;
}

test('a pasted list becomes tasks in sequence', async () => {
  const app = await openProject(aProject());

  await app.press('Type or paste a list');
  await app.type('Task names', '1. Strip out\r\n\r\n- Plumbing 3d\nPaint ');
  await app.press('Days each, one more', 'Add 3 tasks');

  expect(app.taskNames()).toEqual(['Strip out', 'Plumbing', 'Paint']);
  expect(app.datesOf('Paint')).toEqual(['2027-05-08', '2027-05-09']);
});

test('after a Friday, a plan of working days offers Monday as the start', async () => {
  const tasks = [aTask({ start: '2027-05-07' })];
  const app = await typeList('Paint', aProject({ tasks, settings: { workingDaysOnly: true } }));

  expect(app.control('Start, Mon 10 May')).toBeOnTheScreen();
});

test('the preview shows each line as it was read', async () => {
  const app = await typeList('Bathroom:\nPipes 3d\nSign-off 0d 18 Jun');

  expect(app.getByRole('heading', { name: 'Bathroom · 2 tasks' })).toBeOnTheScreen();
  expect(app.getByLabelText('Pipes, 3 May 2027 – 5 May 2027')).toBeOnTheScreen();
  expect(app.getByLabelText('Sign-off, 18 June 2027, milestone')).toBeOnTheScreen();
});

test('the new tasks can be linked in order, on from the last task', async () => {
  const app = await typeList('Paint\nClean', THREE_TASKS);
  await app.press('Link in order', 'Add 2 tasks');

  await app.perform('C', 'moveLater');

  expect(app.datesOf('Clean')).toEqual(['2027-05-06', '2027-05-06']);
});

test('a list with its phases and dependencies is one Undo step', async () => {
  const app = await typeList('Finish:\nPaint\nClean');

  await app.press('Link in order', 'Add 2 tasks', 'Undo this change');

  expect(app.project()).toMatchObject({ tasks: [], phases: [], dependencies: [] });
});

test('past the free limit, those that fit can be added', async () => {
  const app = await typeList('Finish:\nD\nE\nLater:\nF', THREE_TASKS, { tier: 'free' });

  await app.press('Add the first 2');

  expect(outlineText(app.project())).toBe('A B C Finish(D E)');
});

test('past the free limit, the whole list is added after a purchase', async () => {
  const app = await typeList('D\nE\nF', THREE_TASKS, { tier: 'free' });

  await app.press('Add 3 tasks', 'Buy Premium');

  expect(outlineText(app.project())).toBe('A B C D E F');
});

test("it is one tap from a new task's editor", async () => {
  const app = await openProject(THREE_TASKS);

  await app.press('Add task', 'Add several at once');

  expect(app.getByLabelText('Task names')).toBeOnTheScreen();
});

test('a name typed in the editor begins the list', async () => {
  const app = await openProject(THREE_TASKS);
  await app.press('Add task');
  await app.type('Name', 'Paint');

  await app.press('Add several at once');

  expect(app.getByLabelText('Task names')).toHaveDisplayValue('Paint');
});

test('notes typed in the editor are not dropped without a question', async () => {
  const app = await openProject(THREE_TASKS);
  await app.press('Add task');
  await app.type('Notes', 'Two coats');

  await app.press('Add several at once');

  expect(app.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('weeks and days add up', async () => {
  const app = await typeList('Dig 1w 2d');

  await app.press('Add 1 task');

  expect(app.datesOf('Dig')).toEqual(['2027-05-03', '2027-05-11']);
});

test('the start stands above the preview, where a long list cannot hide it', async () => {
  const app = await typeList('Dig\nPour');

  const headings = app.getAllByRole('heading', { name: /^(Start|2 tasks)$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['Start', '2 tasks']);
});

test('the list begins on the start that is picked', async () => {
  const app = await typeList('Dig');

  await app.pick('Start', '2027-06-01');
  await app.press('Add 1 task');

  expect(app.datesOf('Dig')).toEqual(['2027-06-01', '2027-06-01']);
});

test('an @name becomes a person', async () => {
  const app = await typeList('Pipes 3d @Plumber', aProject(), { tier: 'premium' });

  await app.press('Add 1 task');

  expect(app.project().tasks).toMatchObject([{ name: 'Pipes', people: ['Plumber'] }]);
});

test('on the free tier an @name can stay in the name', async () => {
  const app = await typeList('Pipes 3d @Plumber', aProject(), { tier: 'free' });

  await app.press('Add as text');

  expect(app.project().tasks).toMatchObject([{ name: 'Pipes @Plumber', people: [] }]);
});
