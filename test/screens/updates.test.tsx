import { act } from '@testing-library/react-native';

import { launchApp, openProject, type RunningApp } from '@/test/support/app';
import { aProject, aTask, day } from '@/test/support/builders';
import { changing } from '@/test/support/sync/edits';
import { shareBetweenTwoPhones } from '@/test/support/twoPhones';
import type { Task } from '@/types/records.types';

const KITCHEN = aProject({
  tasks: [aTask({ name: 'Pipes', people: ['Sam'] }), aTask({ name: 'Tiles', people: ['Ana'] })],
});

function changePipes(app: RunningApp, fields: Partial<Task>) {
  act(
    () => void app.stores.projects.getState().edit(KITCHEN.id, changing('tasks', 'Pipes', fields)),
  );
}

async function afterTellingSam() {
  const app = await openProject(KITCHEN);
  await app.press('Share', 'Send an update', 'Sam', 'Send text', 'Close');
  return app;
}

test('the text goes exactly as previewed', async () => {
  const app = await openProject(KITCHEN, { tier: 'premium' });

  await app.press('Share', 'Send an update', 'Sam', 'This week', 'Send text');

  expect(app.getByText(/^Kitchen: update for Sam/).props.children).toBe(
    app.services.links.shared[0],
  );
});

test('the picture is shared as a PNG named for its recipient', async () => {
  const app = await openProject(KITCHEN);

  await app.press('Share', 'Send an update', 'Sam', 'Send picture');

  expect(app.services.files.shared).toMatchObject([
    { name: 'Kitchen – Sam.png', mimeType: 'image/png' },
  ]);
});

test('a picture needs Pro', async () => {
  const app = await openProject(KITCHEN, { tier: 'premium' });

  await app.press('Share', 'Send an update', 'Send picture');

  expect(app.getAllByText(/Updates as pictures/)).not.toHaveLength(0);
  expect(app.services.files.shared).toEqual([]);
});

test('someone who lost their only task still needs telling after a restart', async () => {
  const first = await afterTellingSam();
  changePipes(first, { people: [] });
  await act(() => first.stores.saving.getState().flush());
  await first.quit();
  const app = await launchApp(first.services);

  await app.press(/^Kitchen, /, 'Share', 'Send an update');

  expect(app.control('Sam, needs telling')).toBeOnTheScreen();
});

test('the Share sheet names who needs telling', async () => {
  const app = await afterTellingSam();

  changePipes(app, { end: day('2027-05-07') });

  expect(app.getByText('Needs telling: Sam')).toBeOnTheScreen();
});

test("a renaming that the project's Undo takes back leaves the last update with its person", async () => {
  const app = await afterTellingSam();
  await app.press('Close', 'Back', /^People/, /^Sam, /, 'Rename');
  await app.type('Name', 'Samuel');
  await app.press('Save', 'Back', /^Kitchen, /);
  await app.fire(app.getByLabelText('Undo'), 'press');
  changePipes(app, { end: day('2027-05-07') });

  await app.press('Share');

  expect(app.getByText('Needs telling: Sam')).toBeOnTheScreen();
});

test('earlier updates that cannot be read are reported', async () => {
  const app = await openProject(KITCHEN);
  await app.press('Share');
  jest.spyOn(app.stores.storage, 'readLocal').mockRejectedValueOnce(new Error('Disk'));

  await app.press('Send an update');

  expect(app.getByText(/Earlier updates couldn't be read/)).toBeOnTheScreen();
});

test('sending the text clears the mark', async () => {
  const app = await afterTellingSam();
  changePipes(app, { end: day('2027-05-07') });

  await app.press('Send an update', 'Sam, needs telling', 'Send text');

  expect(app.queryByText(/Needs telling/)).toBeNull();
});

test('Undo brings the mark back for an update that was not sent after all', async () => {
  const app = await afterTellingSam();
  changePipes(app, { end: day('2027-05-07') });

  await app.press(
    'Send an update',
    'Sam, needs telling',
    'Send text',
    'Undo',
    'Close',
    'Send an update',
  );

  expect(app.getByText('Needs telling: Sam')).toBeOnTheScreen();
});

test('PDF options exports what was chosen', async () => {
  const app = await openProject(KITCHEN);

  await app.press('Export', 'PDF options', 'Sam', 'Export PDF');

  expect(app.services.printer.shared).toMatchObject([
    { fileName: 'Kitchen – Sam.pdf', html: expect.not.stringContaining('Tiles') },
  ]);
});

async function afterAnothersChange() {
  const { owner, guest, syncBoth } = await shareBetweenTwoPhones(KITCHEN);
  changePipes(owner, { notes: 'Use copper' });
  await syncBoth();
  return guest;
}

test("another's change is announced", async () => {
  const guest = await afterAnothersChange();

  expect(guest.getByText('1 change since you last looked')).toBeOnTheScreen();
});

test("See what shows another's change", async () => {
  const guest = await afterAnothersChange();

  await guest.press('See what');

  expect(guest.getByText('Use copper')).toBeOnTheScreen();
});

test('a change that has been looked at is no longer announced', async () => {
  const guest = await afterAnothersChange();

  await guest.press('See what');
  await guest.press('Close');

  expect(guest.queryByText(/since you last looked/)).toBeNull();
});
