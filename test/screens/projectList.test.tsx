import { fireEvent } from '@testing-library/react-native';

import { launchApp, openProject, wait, type RunningApp } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';
import { aDiskWith } from '@/test/support/projectStores';

const KITCHEN = aProject({
  tasks: [aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-06', progress: 25 })],
});
const namesIn = (app: RunningApp) =>
  app.stores.projects.getState().summaries.map(({ name }) => name);

test('a card shows the name, the date range and the progress', async () => {
  const app = await launchApp({ projects: [KITCHEN] });

  expect(app.control('Kitchen, 3 May – 6 May · 1 task, 25% done')).toBeOnTheScreen();
});

test('a project can be renamed', async () => {
  const app = await launchApp({ projects: [KITCHEN] });

  await app.press('Actions for Kitchen', 'Rename');
  await app.type('Name', 'Bathroom');
  await app.press('Save');

  expect(app.control(/^Bathroom, /)).toBeOnTheScreen();
});

test('a double tap on Create copy makes one copy', async () => {
  const app = await launchApp({ projects: [KITCHEN] });
  await app.press('Actions for Kitchen', 'Duplicate');

  fireEvent.press(app.control('Create copy'));
  await app.press('Create copy');

  expect(namesIn(app)).toEqual(['Kitchen copy', 'Kitchen']);
});

test.each([
  ['Cancel', ['Kitchen']],
  ['Delete', []],
])('deleting a project asks, and %s is obeyed', async (answer, names) => {
  const app = await launchApp({ projects: [KITCHEN] });

  await app.press('Actions for Kitchen', 'Delete', answer);

  expect(namesIn(app)).toEqual(names);
});

describe('storage', () => {
  test('an edit is there after a restart', async () => {
    const first = await openProject(KITCHEN);
    await first.perform('Tiling', 'lengthen');
    await first.quit();

    const app = await openProject(KITCHEN, first.services);

    expect(app.bar('Tiling')).toHaveAccessibleName(/3 May 2027 to 7 May 2027/);
  });

  async function afterAFailedSave() {
    const app = await openProject(KITCHEN);
    app.services.keyValue.allowWrites(0);
    await app.perform('Tiling', 'lengthen');
    return app;
  }

  test('a failed save is shown', async () => {
    const app = await afterAFailedSave();

    expect(app.getByText('Changes are not saved yet')).toBeOnTheScreen();
  });

  test('a failed save is no longer shown once it has worked', async () => {
    const app = await afterAFailedSave();

    app.services.keyValue.allowWrites(Infinity);
    await app.press('Try again');

    expect(app.queryByText('Changes are not saved yet')).toBeNull();
  });

  test('an unreadable project is reported and left on the disk as it is', async () => {
    const keyValue = await aDiskWith([KITCHEN]);
    keyValue.values.set('part/Kitchen/1', '[{"id":');
    const before = Object.fromEntries(keyValue.values);

    const app = await launchApp({ keyValue });
    await wait(10_000);

    expect(app.getByText("“Kitchen” can't be read")).toBeOnTheScreen();
    expect(Object.fromEntries(keyValue.values)).toMatchObject(before);
  });

  test('a disk that fails at launch is not taken for an empty one', async () => {
    const keyValue = await aDiskWith([KITCHEN]);
    jest.spyOn(keyValue, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked'));
    const app = await launchApp({ keyValue });

    await app.press('Try again');

    expect(app.control(/^Kitchen, /)).toBeOnTheScreen();
  });
});

test('a screen that crashes offers a way back to the projects', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const MomentPicker = () => {
    throw new Error('The picker is broken');
  };
  const app = await openProject(KITCHEN, { MomentPicker });

  await app.press('Tiling', /^Start, /, 'Back to projects');

  expect(app.control(/^Kitchen, /)).toBeOnTheScreen();
});
