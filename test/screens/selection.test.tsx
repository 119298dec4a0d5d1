import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { TASK_COLOURS } from '@/constants/taskColours';
import { comparePlans } from '@/planning/comparing/comparePlans';
import { deleteTasks } from '@/planning/edits/tasks';
import { openProject, wait } from '@/test/support/app';
import { aProject, anOutline, edited, outlineText } from '@/test/support/builders';
import { barAt, days, holdAndDrag, touchDown } from '@/test/support/finger';

const OUTLINE = 'A Build(B Roof(C)) D';
const PLAN = aProject({ outline: anOutline(OUTLINE) });

async function selecting(names: string[], options: Parameters<typeof openProject>[1] = {}) {
  const app = await openProject(PLAN, options);
  await app.press('Plan actions', 'Select', ...names);
  return app;
}

test('Select takes no room until it is asked for', async () => {
  const app = await openProject(PLAN);

  expect(app.queryByRole('checkbox')).toBeNull();
  expect(app.queryByText('Link in order')).toBeNull();
});

test("a row's menu begins a selection with that row", async () => {
  const app = await openProject(PLAN, { tier: 'free' });

  await app.perform('B', 'longpress');
  await app.press('Select');

  expect(app.control('B')).toBeChecked();
});

test('selecting a phase selects all that is inside it', async () => {
  const app = await selecting(['Build']);

  expect(app.getByText('2 tasks and 2 phases')).toBeOnTheScreen();
});

test('clearing a task clears the phases around it', async () => {
  const app = await selecting(['Select all', 'C']);

  expect(app.getByText('3 tasks')).toBeOnTheScreen();
});

test('a tap beside a bar selects its row', async () => {
  const app = await selecting([]);
  const { x, y } = barAt(app, 'D').end;

  await touchDown({ x: x + days(1.5), y }).lift();

  expect(app.control('D')).toBeChecked();
});

test('no bar can be dragged while selecting', async () => {
  const app = await selecting(['A']);

  await holdAndDrag(barAt(app, 'A').middle, days(2));

  expect(app.datesOf('A')[0]).toBe('2027-05-03');
});

test('a selection begun on the chart goes on in the List', async () => {
  const app = await selecting(['A']);

  await app.press(/^View: /, 'List', /^D, /, 'Roof');

  expect(app.getByText('3 tasks and 1 phase')).toBeOnTheScreen();
});

test('Move shifts the selected tasks and no others', async () => {
  const app = await selecting(['A', 'Roof'], { tier: 'free' });

  await app.press('Move', 'Move 2 tasks');

  expect([...'ABCD'].map((name) => app.datesOf(name)[0].slice(-2))).toEqual([
    '10',
    '03',
    '10',
    '03',
  ]);
});

test('Move says so when dependencies hold every selected task', async () => {
  const app = await selecting(['A', 'D', 'Link in order', 'A']);

  await app.press('Move', 'Earlier');

  expect(app.control('Nothing would move')).toBeDisabled();
});

test('Link in order goes from top to bottom, whichever was tapped first', async () => {
  const app = await selecting(['D', 'A', 'C']);

  await app.press('Link in order');

  expect([...'ACD'].map((name) => app.datesOf(name)[0].slice(-2))).toEqual(['03', '04', '05']);
});

test('Link in order needs Pro', async () => {
  const app = await selecting(['A', 'D'], { tier: 'premium' });

  await app.press('Link in order');

  expect(app.control(/^Buy Pro/)).toBeOnTheScreen();
  expect(app.project().dependencies).toEqual([]);
});

test('Phase moves the rows into the phase that is chosen', async () => {
  const app = await selecting(['D', 'A']);

  await app.press('Phase', 'Roof');

  expect(outlineText(app.project())).toBe('Build(B Roof(C A D))');
});

test('Phase can put a new phase around tasks and phases', async () => {
  const app = await selecting(['Build', 'D']);

  await app.press('Phase', 'New phase');
  await app.type('Name', 'House');
  await app.press('Save');

  expect(outlineText(app.project())).toBe('A House(Build(B Roof(C)) D)');
});

test('Colour goes to the tasks inside a selected phase', async () => {
  const app = await selecting(['Build']);
  const { name, light } = TASK_COLOURS[3];

  await app.press('Colour', name);

  expect(app.project().tasks.map(({ colour }) => colour === light)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('Done turns into Not done once all the selected tasks are', async () => {
  const app = await selecting(['A', 'D']);

  await app.press('Done');

  expect(app.control('Not done')).toBeOnTheScreen();
});

test('Duplicate leaves the copies selected', async () => {
  const app = await selecting(['Roof']);

  await app.press('Duplicate');

  expect(app.control('Roof copy')).toBeChecked();
  expect(app.control('Roof')).not.toBeChecked();
});

test('Duplicate counts against the free limit', async () => {
  const app = await selecting(['A', 'D'], { tier: 'free' });

  await app.press('Duplicate');

  expect(outlineText(app.project())).toBe(OUTLINE);
});

test('Delete takes a phase with all that is inside it', async () => {
  const app = await selecting(['A', 'Build']);

  await app.press('Delete', 'Delete');

  expect(outlineText(app.project())).toBe('D');
});

test.each([
  [['Move', 'Move 3 tasks']],
  [['Link in order']],
  [['Colour', 'Plum']],
  [['Done']],
  [['Duplicate']],
  [['Delete', 'Delete']],
])('in the List, %j on nested phases is one Undo step', async (presses) => {
  const app = await selecting(['A']);
  await app.press(/^View: /, 'List', 'Build', ...presses);

  await app.press('Undo this change');

  expect(comparePlans(PLAN, app.project())).toEqual([]);
});

test('a selected row that a sync deletes drops out of the selection', async () => {
  const app = await selecting(['A', 'B', 'D']);
  const synced = edited(app.project(), deleteTasks(['B']), { deviceId: 'partner' });
  act(() => app.stores.projects.getState().put(synced));

  await app.press('Link in order');

  expect(app.getByText('2 tasks')).toBeOnTheScreen();
  expect(app.project().dependencies).toMatchObject([{ fromTaskId: 'A', toTaskId: 'D' }]);
});

test('Stop selecting brings the toolbar back', async () => {
  const app = await selecting(['A', 'Stop selecting']);

  expect(app.control('Add task')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button ends selecting and stays in the project', async () => {
    const app = await selecting(['A']);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await wait();

    expect(app.control('Add task')).toBeOnTheScreen();
  });
}
