import { launchApp, wait, type RunningApp } from '@/test/support/app';
import { aProject } from '@/test/support/builders';
import { barAt, holdAndDrag } from '@/test/support/finger';

const ON_TIME = /^First dinner, 25 May 2027/;

async function openSample(options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp({ tier: 'free', ...options });
  await app.press('Try a sample plan');
  return app;
}

const followHints = (app: RunningApp) => app.press('Show me', 'Show me', 'Show me');

test('one tap and one drag show a free user a delay rippling through a plan', async () => {
  const app = await openSample();
  expect(app.bar('First dinner')).toHaveAccessibleName(ON_TIME);

  await holdAndDrag(barAt(app, 'Kitchen delivery').middle, 75);

  expect(app.bar('First dinner')).toHaveAccessibleName(/^First dinner, 1 June 2027/);
});

test('the hints lead through a delay and back without a drag', async () => {
  const app = await openSample();

  await followHints(app);

  expect(app.bar('First dinner')).toHaveAccessibleName(ON_TIME);
});

test('the last hint leads to a project of one’s own, within the free limits', async () => {
  const app = await openSample();
  await followHints(app);

  await app.press('New project');
  await app.type('Name', 'Garden');
  await app.press('Create');

  expect(app.stores.projects.getState().summaries).toMatchObject([{ name: 'Garden' }]);
});

test('Undo brings the first hint back', async () => {
  const app = await openSample();

  await app.press('Show me', 'Undo this change');

  expect(app.getByText('The delivery is delayed')).toBeOnTheScreen();
});

test('the task under way shows as late', async () => {
  const app = await openSample();

  expect(app.bar('Electrics')).toHaveAccessibleName(/, late/);
});

test('Catch up does not compete with the first hint', async () => {
  const app = await openSample();

  expect(app.queryByLabelText(/^Catch up/)).toBeNull();
});

test('delaying the task before the delivery does not ask for a move that it blocks', async () => {
  const app = await openSample();

  await app.perform('Plastering', 'moveLater');

  expect(app.getByText('The delivery is delayed')).toBeOnTheScreen();
});

test('the hints win back the whole of a long delay', async () => {
  const app = await openSample();
  await app.press('Show me');
  await app.perform('Kitchen delivery', 'moveLater');

  await app.press('Show me', 'Show me');

  expect(app.bar('First dinner')).toHaveAccessibleName(ON_TIME);
});

test('nothing is stored', async () => {
  const app = await launchApp({ tier: 'free' });
  const before = new Map(app.services.keyValue.values);

  await app.press('Try a sample plan', 'Show me', 'Week');
  await wait(10_000);
  await app.quit();

  expect(app.services.keyValue.values).toEqual(before);
});

test('the list stays empty, and the sample starts afresh from it', async () => {
  const app = await openSample();

  await app.press('Show me', 'Back', 'Try a sample plan');

  expect(app.bar('First dinner')).toHaveAccessibleName(ON_TIME);
});

test.each([
  [['Share']],
  [['Export']],
  [['Settings']],
  [['Add task']],
  [['Plan actions', 'Quick add']],
  [['Plan actions', 'Add phase']],
  [['Plan actions', 'Earlier versions']],
])('%p says that this is only a sample', async (taps) => {
  const app = await openSample({ tier: 'pro' });

  await app.press(...taps);

  expect(app.getByRole('heading', { name: 'This is only a sample' })).toBeOnTheScreen();
});

test('a task cannot be duplicated', async () => {
  const app = await openSample();

  await app.perform('Tiling', 'longpress');
  await app.press('Duplicate');

  expect(app.getByText('Nothing can be added to the sample plan.')).toBeOnTheScreen();
});

test('with two panes it stands beside the empty list', async () => {
  const app = await openSample({ window: { width: 1024, height: 768 } });

  expect(app.bar('First dinner')).toBeOnTheScreen();
  expect(app.control('Create your first project')).toBeOnTheScreen();
});

test('it is not offered once there is a project', async () => {
  const app = await launchApp({ projects: [aProject()] });

  expect(app.queryByText('Try a sample plan')).toBeNull();
});
