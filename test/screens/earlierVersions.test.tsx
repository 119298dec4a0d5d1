import { MS_PER_DAY } from '@/constants/time';
import { openProject, wait } from '@/test/support/app';
import { NOW, aProject, aTask } from '@/test/support/builders';

const KITCHEN = aProject({ tasks: [aTask({ name: 'Tiling', notes: 'Grey' })] });

async function lookingAtMonday() {
  const app = await openProject(KITCHEN, { tier: 'free' });
  jest.setSystemTime(NOW + MS_PER_DAY);
  await app.press(/^Tiling, /);
  await app.type('Notes', 'White');
  await app.press('Save', 'Plan actions', 'Earlier versions', 'Mon 3 May, 08:00');
  return app;
}

test('a plan that was never edited on another day says that it has no versions', async () => {
  const app = await openProject(KITCHEN);

  await app.press('Plan actions', 'Earlier versions');

  expect(app.getByText('No earlier versions yet')).toBeOnTheScreen();
});

test('a version shows the old value beside the new', async () => {
  const app = await lookingAtMonday();

  for (const text of ['1 difference from now', 'Grey', 'White']) {
    expect(app.getByText(text)).toBeOnTheScreen();
  }
});

test('restoring a version brings back its values', async () => {
  const app = await lookingAtMonday();

  await app.press('Restore this version');

  expect(app.project().tasks[0].notes).toBe('Grey');
});

test('restoring a version is one Undo step', async () => {
  const app = await lookingAtMonday();

  await app.press('Restore this version');

  await wait(10_000);
  await app.press('Undo');

  expect(app.project().tasks[0].notes).toBe('White');
});

test("restoring keeps today's work as a version, to come back to after a restart", async () => {
  const first = await lookingAtMonday();
  await first.press('Restore this version');
  await first.quit();

  const app = await openProject(KITCHEN, first.services);
  await app.press('Plan actions', 'Earlier versions', /^Tue 4 May/, 'Restore this version');

  expect(app.project().tasks[0].notes).toBe('White');
});
