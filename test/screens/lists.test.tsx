import { fireEvent } from '@testing-library/react-native';

import { launchApp, openProject, wait, type RunningApp } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

const KITCHEN = aProject({
  tasks: [
    aTask({ name: 'Order', start: '2027-04-30' }),
    aTask({ name: 'Tiling', start: '2027-05-01', end: '2027-05-05' }),
  ],
});
const GARDEN = aProject({
  name: 'Garden',
  tasks: [
    aTask({ name: 'Mow' }),
    aTask({ name: 'Sow', start: '2027-05-08' }),
    aTask({ name: 'Harvest', start: '2027-08-01' }),
  ],
});

describe('the List view', () => {
  async function openList() {
    const app = await openProject(KITCHEN);
    await app.press(/^View/, 'List');
    return app;
  }

  test('says late and overdue in words', async () => {
    const app = await openList();

    expect(app.bar('Order')).toHaveTextContent(/Overdue/);
    expect(app.bar('Tiling')).toHaveTextContent(/Late/);
  });

  test("ticks a task off, which raises the project's progress", async () => {
    const app = await openList();

    await app.press('Tiling done');

    expect(app.getByText('30 Apr – 5 May · 83% done')).toBeOnTheScreen();
  });

  test('reorders without dragging', async () => {
    const app = await openList();

    await app.perform('Reorder Order', 'moveDown');

    expect(app.taskNames()).toEqual(['Tiling', 'Order']);
  });
});

test('a task in the List can be delayed a day without swiping', async () => {
  const app = await openProject(GARDEN);
  await app.press(/^View/, 'List');

  await app.perform(/^Sow, /, 'delay');

  expect(app.datesOf('Sow')).toEqual(['2027-05-09', '2027-05-09']);
});

describe('Today', () => {
  async function openToday(window = {}) {
    const app = await launchApp({ projects: [KITCHEN, GARDEN], window });
    await app.press('Today, 1 under way · 1 due · 1 overdue');
    return app;
  }

  async function holdRow(app: RunningApp, name: RegExp) {
    fireEvent(app.control(name), 'longPress');
    await wait();
  }

  test('groups the tasks of every project', async () => {
    const app = await openToday();

    const lines = app
      .getAllByText(
        /^(Overdue|Due today|Under way|Starting this week) · |^(Order|Tiling|Mow|Sow|Harvest)$/,
      )
      .map(({ props }) => props.children);

    expect(lines).toEqual([
      'Overdue · 1',
      'Order',
      'Due today · 1',
      'Mow',
      'Under way · 1',
      'Tiling',
      'Starting this week · 1',
      'Sow',
    ]);
  });

  test('ticks a task off in its own project', async () => {
    const app = await openToday();

    await app.press('Mow done');

    expect(app.project('Garden').tasks[0].done).toBe(true);
  });

  test('keeps a ticked task in its place', async () => {
    const app = await openToday();

    await app.press('Mow done');

    expect(app.control('Mow done')).toBeChecked();
  });

  test.each([
    ['phone', {}],
    ['tablet', { width: 1024, height: 768 }],
  ])("on a %s, Select in a task's menu goes to its project", async (_device, window) => {
    const app = await openToday(window);
    await holdRow(app, /^Sow, /);

    await app.press('Select');

    expect(app.control('Sow')).toBeChecked();
  });

  test("Add dependency in a task's menu goes to its project, and asks for the other task", async () => {
    const app = await openToday();
    await holdRow(app, /^Sow, /);

    await app.press('Add dependency');

    expect(app.getByText('Tap the task that starts after “Sow”')).toBeOnTheScreen();
  });

  test('opens a task', async () => {
    const app = await openToday();

    await app.press(/^Sow, /);

    expect(app.getByLabelText('Name')).toHaveDisplayValue('Sow');
  });
});
