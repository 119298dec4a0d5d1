import { act } from '@testing-library/react-native';

import { setDone } from '@/planning/edits/saveDraft';
import { deleteTasks } from '@/planning/edits/tasks';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { launchApp, wait } from '@/test/support/app';
import { aLink, aProject, aReminder, aTask, taskNamed } from '@/test/support/builders';

const KITCHEN = aProject({
  settings: { workingDaysOnly: true },
  tasks: [
    aTask({ name: 'Tiling', start: '2027-05-03', end: '2027-05-07' }),
    aTask({ name: 'Grout', start: '2027-05-10' }),
  ],
  dependencies: [aLink('Tiling', 'Grout')],
  reminders: [aReminder('Tiling', { kind: 'end' })],
});

async function ring() {
  const notifier = createFakeNotifier({ permission: 'granted' });
  const app = await launchApp({ projects: [KITCHEN], notifier });
  const notification = notifier.ring();
  async function press(answer: 'done' | 'oneMoreDay') {
    notification.press(answer);
    await wait();
  }
  return { app, press };
}

test('Done opens the project with the task finished', async () => {
  const { app, press } = await ring();

  await press('done');

  expect(app.bar('Tiling')).toHaveAccessibleName(/100% done/);
  expect(app.getByText('“Tiling” is done')).toBeOnTheScreen();
});

test('One more day adds a working day and pushes what follows', async () => {
  const { app, press } = await ring();

  await press('oneMoreDay');

  expect(app.datesOf('Tiling')).toEqual(['2027-05-03', '2027-05-10']);
  expect(app.datesOf('Grout')).toEqual(['2027-05-11', '2027-05-11']);
});

describe('an answer that launches the app', () => {
  async function launchWithOneMoreDay() {
    const { app: closed, press } = await ring();
    await closed.quit();
    await press('oneMoreDay');
    return launchApp(closed.services);
  }

  test('opens on the result', async () => {
    const app = await launchWithOneMoreDay();

    expect(app.bar('Tiling')).toHaveAccessibleName(/to 10 May 2027/);
  });

  test('can be undone', async () => {
    const app = await launchWithOneMoreDay();

    await app.press('Undo this change');

    expect(app.datesOf('Tiling')[1]).toBe('2027-05-07');
  });
});

test('a second answer to the same notification does nothing', async () => {
  const { app, press } = await ring();
  await press('oneMoreDay');

  await press('done');

  expect(taskNamed(app.project(), 'Tiling').done).toBe(false);
});

test('a notification that was answered does nothing at the next launch', async () => {
  const { app: closed, press } = await ring();
  await press('oneMoreDay');
  await closed.quit();

  await press('oneMoreDay');
  const app = await launchApp(closed.services);

  expect(app.datesOf('Tiling')[1]).toBe('2027-05-10');
});

test('the reminder rings again on the new end, and can be answered again', async () => {
  const { app, press } = await ring();
  await press('oneMoreDay');

  app.services.notifier.ring().press('done');
  await wait();

  expect(taskNamed(app.project(), 'Tiling').done).toBe(true);
});

test('a task that was finished meanwhile gets no more days', async () => {
  const { app, press } = await ring();
  act(() => void app.stores.projects.getState().edit('Kitchen', setDone('Tiling', true)));

  await press('oneMoreDay');

  expect(app.getByText('“Tiling” is already done.')).toBeOnTheScreen();
  expect(app.datesOf('Tiling')[1]).toBe('2027-05-07');
});

test('an answer about a deleted task says so', async () => {
  const { app, press } = await ring();
  act(() => void app.stores.projects.getState().edit('Kitchen', deleteTasks(['Tiling'])));

  await press('done');

  expect(app.getByText('That task has been deleted.')).toBeOnTheScreen();
});

test('an answer does not close a form with changes unasked', async () => {
  const { app, press } = await ring();
  await app.press(/^Kitchen, /, 'Add task');
  await app.type('Name', 'Seal');

  await press('done');
  await app.press('Keep editing');

  expect(app.getByLabelText('Name')).toHaveDisplayValue('Seal');
  expect(taskNamed(app.project(), 'Tiling').done).toBe(true);
});
