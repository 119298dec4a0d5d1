import { act } from '@testing-library/react-native';

import { renamePerson } from '@/planning/edits/people';
import { filterFor } from '@/planning/people/filter';
import { openProject, type RunningApp } from '@/test/support/app';
import { aPhase, aProject, aTask, outlineText, taskNamed } from '@/test/support/builders';

const kitchen = aProject({
  phases: [aPhase('Pipes'), aPhase('Walls')],
  tasks: [
    aTask({ name: 'Drain', phaseId: 'Pipes', people: ['Plumber'] }),
    aTask({ name: 'Tiles', phaseId: 'Walls', people: ['Tiler'] }),
    aTask({ name: 'Paint', phaseId: 'Walls' }),
    aTask({ name: 'Grout', phaseId: 'Walls', people: ['tiler'] }),
  ],
});

async function showTiler() {
  const app = await openProject(kitchen);
  await app.press(/^View: /, 'Tiler');
  return app;
}

const rowsOn = (app: RunningApp) =>
  app
    .getAllByLabelText(/ to .*% done/)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);

test('there is no choice of person until a task has one', async () => {
  const app = await openProject(aProject({ tasks: [aTask()] }));
  await app.press(/^View: /);
  expect(app.queryByText('Everyone')).toBeNull();
});

test('the chart shows one person’s tasks in their phases, and says so', async () => {
  const app = await showTiler();
  expect(rowsOn(app)).toEqual(['Walls phase', 'Tiles', 'Grout']);
  expect(app.getByText('Only Tiler')).toBeTruthy();
});

test('choosing a person opens the phases around their tasks', async () => {
  const app = await openProject(kitchen);
  await app.press(/^View: /, 'Collapse all', /^View: /, 'Tiler');
  expect(rowsOn(app)).toEqual(['Walls phase', 'Tiles', 'Grout']);
});

test('the project’s Undo of a renaming brings the old name back', async () => {
  const app = await showTiler();
  act(() => void app.stores.projects.getState().edit(kitchen.id, renamePerson('Tiler', 'Ana')));
  expect(app.getByText('Only Ana')).toBeTruthy();

  await app.press('Undo');

  expect(app.getByText('Only Tiler')).toBeTruthy();
});

test('handing over one of their tasks leaves the person shown', async () => {
  const app = await showTiler();
  await app.press(/^Tiles, /, 'Tiler', 'Plumber', 'Save');
  expect(app.getByText('Only Tiler')).toBeTruthy();
});

test('Show all brings every row back', async () => {
  const app = await showTiler();
  await app.press('Show all');
  expect(rowsOn(app)).toHaveLength(6);
});

test('a task that is taken from the person stays in sight', async () => {
  const app = await showTiler();
  await app.press(/^Tiles, /, 'Tiler', 'Save');
  expect(rowsOn(app)).toContain('Tiles');
  expect(app.getByText('1 of 4 tasks, and 1 other')).toBeTruthy();
});

test('an Undo shows its task, whoever that belongs to', async () => {
  const app = await openProject(kitchen);
  await app.press(/^Paint, /, 'Plumber', 'Save', /^View: /, 'Tiler', 'Undo');
  expect(rowsOn(app)).toContain('Paint');
});

test('a new task starts with the person who is shown', async () => {
  const app = await showTiler();
  await app.press('Add task');
  await app.type('Name', 'Seal');
  await app.press('Save');
  expect(taskNamed(app.project(), 'Seal').people).toEqual(['Tiler']);
});

test('a row moves past its neighbour in sight, and hidden rows keep their order', async () => {
  const app = await showTiler();
  await app.press(/^View: /, 'List');

  await app.perform('Reorder Tiles', 'moveDown');

  expect(outlineText(app.project())).toBe('Pipes(Drain) Walls(Paint Grout Tiles)');
});

test('a phase moves past its neighbour in sight', async () => {
  const app = await openProject(
    aProject({
      phases: [aPhase('Bath'), aPhase('Roof'), aPhase('Hall')],
      tasks: [
        aTask({ name: 'Tiles', phaseId: 'Bath', people: ['Tiler'] }),
        aTask({ name: 'Floor', phaseId: 'Hall', people: ['Tiler'] }),
      ],
    }),
  );

  await app.press(/^View: /, 'Tiler', /^View: /, 'List', 'Actions for Hall', 'Move up');

  expect(outlineText(app.project())).toBe('Hall(Floor) Bath(Tiles) Roof()');
});

test('Select acts on no hidden task', async () => {
  const app = await showTiler();
  await app.press('Plan actions', 'Select', 'Select all', 'Delete', 'Delete');
  expect(outlineText(app.project())).toBe('Pipes(Drain) Walls(Paint)');
});

describe('with hundreds of people', () => {
  const crowd = aProject({
    tasks: Array.from({ length: 200 }, (_, index) =>
      aTask({ name: `Job ${index}`, people: [`Worker ${100 + index}`] }),
    ),
  });

  test('the distant chips are not drawn', async () => {
    const app = await openProject(crowd);
    await app.press(/^View: /);
    expect(app.queryByRole('radio', { name: 'Worker 140' })).toBeNull();
  });

  test('scrolling the strip draws the next chips', async () => {
    const app = await openProject(crowd);
    await app.press(/^View: /);

    await app.fire(app.getByLabelText('Whose tasks'), 'scroll', {
      nativeEvent: {
        contentOffset: { x: 2000 },
        contentSize: { width: 2500 },
        layoutMeasurement: { width: 390 },
      },
    });

    expect(app.control('Worker 140')).toBeTruthy();
  });

  test('the chosen chip is drawn however far along it is', async () => {
    const app = await openProject(crowd);
    const personFilter = filterFor('Worker 180', [crowd]);
    act(() => app.stores.projects.getState().put({ ...app.project(), personFilter }));

    await app.press(/^View: /);

    expect(app.getByRole('radio', { name: 'Worker 180' })).toBeChecked();
  });
});
