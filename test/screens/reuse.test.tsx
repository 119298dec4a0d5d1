import { createFakeHolidaySource } from '@/test/fakes/holidays';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { launchApp, wait } from '@/test/support/app';
import { aProject, aReminder, aTask, day } from '@/test/support/builders';

const KITCHEN = aProject({
  tasks: [aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-06', progress: 25 })],
  reminders: [aReminder('Tiling', { kind: 'end' })],
});

async function archiveKitchen(options: Parameters<typeof launchApp>[0] = {}) {
  const notifier = createFakeNotifier({ permission: 'granted' });
  const app = await launchApp({ projects: [KITCHEN], notifier, ...options });
  await app.press('Actions for Kitchen', 'Archive');
  return app;
}

describe('Duplicate', () => {
  test('makes an exact copy unless told otherwise', async () => {
    const app = await launchApp({ projects: [KITCHEN] });

    await app.press('Actions for Kitchen', 'Duplicate', 'Create copy');

    expect(app.project('Kitchen copy').tasks).toMatchObject([
      { start: day('2027-05-03'), progress: 25 },
    ]);
  });

  test('makes a fresh start from a chosen date', async () => {
    const app = await launchApp({ projects: [KITCHEN] });

    await app.press('Actions for Kitchen', 'Duplicate', 'Fresh start');
    await app.pick('Start date', '2027-09-06');
    await app.press('Create copy');

    expect(app.project('Kitchen copy').tasks).toMatchObject([
      { start: day('2027-09-06'), progress: 0 },
    ]);
  });

  test('offers a fresh start the holidays that arrive after it', async () => {
    const holidays = createFakeHolidaySource({ GB: [{ date: '2027-05-04', name: 'Coronation' }] });
    const answer = holidays.hang();
    const settings = { ...KITCHEN.settings, workingDaysOnly: true, holidayCountry: 'GB' };
    const app = await launchApp({ projects: [{ ...KITCHEN, settings }], holidays });
    await app.press('Actions for Kitchen', 'Duplicate', 'Fresh start', 'Create copy');

    answer();
    await wait();
    await app.press(/^Kitchen copy, /);

    expect(app.control('Keep durations')).toBeOnTheScreen();
  });

  test('shows the copy of an archived project in the list', async () => {
    const app = await archiveKitchen();

    await app.press('Archived', 'Actions for Kitchen', 'Duplicate', 'Create copy');

    expect(app.control(/^Kitchen copy, /)).toBeOnTheScreen();
  });
});

describe('an archived project', () => {
  test('is out of the list, also after a restart', async () => {
    const first = await archiveKitchen();
    await first.quit();

    const app = await launchApp(first.services);

    expect(app.queryByText('Kitchen')).toBeNull();
    expect(app.control('Archived')).toBeOnTheScreen();
  });

  test('is out of Today', async () => {
    const tasks = [aTask({ name: 'Digging', start: '2027-05-03', end: '2027-05-06' })];
    const app = await archiveKitchen({ projects: [KITCHEN, aProject({ name: 'Garden', tasks })] });

    await app.press(/^Today/);

    expect(app.getByText('Digging')).toBeOnTheScreen();
    expect(app.queryByText('Tiling')).toBeNull();
  });

  test('rings no reminder', async () => {
    const app = await archiveKitchen();

    expect(app.services.notifier.scheduled()).toEqual([]);
  });

  test('comes back with its reminders', async () => {
    const app = await archiveKitchen();

    await app.press('Archived', 'Actions for Kitchen', 'Unarchive');

    expect(app.control(/^Kitchen, /)).toBeOnTheScreen();
    expect(app.services.notifier.scheduled()).toHaveLength(1);
  });

  test('can be opened, and brought back from there', async () => {
    const app = await archiveKitchen();

    await app.press('Archived', /^Kitchen, /, 'Unarchive');

    expect(app.project().isArchived).toBe(false);
  });

  test('counts against the free limits', async () => {
    const app = await archiveKitchen({ tier: 'free' });

    await app.press('New project');

    expect(app.control(/^Buy Premium/)).toBeOnTheScreen();
  });

  test('leaves the pane beside the list', async () => {
    const app = await archiveKitchen({ window: { width: 1024, height: 768 } });

    expect(app.queryByText('Tiling')).toBeNull();
  });
});

test('the way to archived projects goes with the last of them', async () => {
  const app = await archiveKitchen();

  await app.press('Undo this change');

  expect(app.queryByText('Archived')).toBeNull();
});
