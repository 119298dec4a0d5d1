import { createFakeNotifier } from '@/test/fakes/notifier';
import { launchApp, openProject } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

const KITCHEN = aProject({
  tasks: [aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-07' })],
});

async function addReminder(notifier = createFakeNotifier()) {
  const app = await openProject(KITCHEN, { notifier });
  await app.press('Tiling', 'Add reminder');
  return app;
}

test.each([
  ['Day before start', 'Sun 2 May at 09:00 has passed'],
  ['Day before end', 'Thu 6 May at 09:00'],
  ['On the end', 'Fri 7 May at 09:00'],
])('a reminder for "%s" says: %s', async (kind, words) => {
  const app = await addReminder();

  await app.press(kind);

  expect(app.getByText(words)).toBeOnTheScreen();
});

test('a custom reminder is scheduled for the date and time that were picked', async () => {
  const app = await addReminder();

  await app.press('Custom');
  await app.pick('Reminder date', '2027-05-20');
  await app.pick('Time', '2027-05-20T18:30');
  await app.press('Save');

  expect(app.services.notifier.scheduled()).toMatchObject([
    { fireAt: Date.parse('2027-05-20T18:30') },
  ]);
});

test('permission is not asked for before there is a reminder', async () => {
  const app = await openProject(KITCHEN);
  await app.press('Tiling');

  expect(app.services.notifier.calls).not.toContain('request');
});

test('permission is asked for with the first reminder', async () => {
  const app = await openProject(KITCHEN);
  await app.press('Tiling');

  await app.press('Add reminder');

  expect(app.services.notifier.calls).toContain('request');
});

describe('with permission denied', () => {
  test('a banner prompts while the system will, and then leads to its settings', async () => {
    const app = await addReminder(createFakeNotifier({ answer: 'denied' }));

    await app.press('Save', 'Allow', 'Open settings');

    expect(app.services.notifier.calls).toContain('openSettings');
  });

  async function savedWithoutPermission() {
    const notifier = createFakeNotifier({ answer: 'denied' });
    const app = await addReminder(notifier);
    await app.press('Save');
    return { notifier, app };
  }

  test('a saved reminder is not scheduled', async () => {
    const { notifier } = await savedWithoutPermission();

    expect(notifier.scheduled()).toHaveLength(0);
  });

  test('a saved reminder is scheduled on return once it is granted', async () => {
    const { notifier, app } = await savedWithoutPermission();

    notifier.setPermission('granted');
    await app.returnToApp();

    expect(notifier.scheduled()).toHaveLength(1);
  });
});

describe('where the system may hold reminders back', () => {
  const WARNING = 'Reminders may ring late';

  test('the first reminder asks to ring on time', async () => {
    const app = await addReminder();

    expect(app.getByText(WARNING)).toBeOnTheScreen();
  });

  test('allowing it takes the warning away', async () => {
    const app = await addReminder();

    await app.press('Allow');

    expect(app.queryByText(WARNING)).toBeNull();
  });

  test('allowing it sets earlier reminders again', async () => {
    const app = await addReminder();
    await app.press('On the end', 'Save');
    expect(app.services.notifier.late()).toHaveLength(1);

    await app.press('Tiling', 'Allow');

    expect(app.services.notifier.late()).toHaveLength(0);
    expect(app.services.notifier.scheduled()).toHaveLength(1);
  });

  test('the chart carries no banner about it', async () => {
    const app = await addReminder();

    await app.press('Save');

    expect(app.queryByText(WARNING)).toBeNull();
  });
});

describe('a tap that launches the app', () => {
  async function launchByTap(taskId: string) {
    const notifier = createFakeNotifier();
    notifier.tap({ projectId: 'Kitchen', taskId });
    return launchApp({ projects: [KITCHEN], notifier });
  }

  test('opens the task', async () => {
    const app = await launchByTap('Tiling');

    expect(app.getByLabelText('Name')).toHaveDisplayValue('Tiling');
  });

  test('opens the project and says so when the task is gone', async () => {
    const app = await launchByTap('Plumbing');

    expect(app.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
    expect(app.getByText('That task has been deleted.')).toBeOnTheScreen();
  });
});
