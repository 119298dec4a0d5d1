import { DRIVE_LOGINS } from '@/dev/driveLogins';
import { createFakeDrive } from '@/test/fakes/drive';
import { launchApp, openProject, resizeWindow, type RunningApp } from '@/test/support/app';
import { aPhase, aProject, aReminder, aTask } from '@/test/support/builders';
import { shareBetweenTwoPhones } from '@/test/support/twoPhones';

const KITCHEN = aProject({ tasks: [aTask({ name: 'Tiling', start: '2027-05-05' })] });

async function writeNotes(app: RunningApp, notes: string) {
  await app.press('Tiling');
  await app.type('Notes', notes);
  await app.press('Save');
}

test('a build without a Google client id says that Drive is not set up', async () => {
  const app = await openProject(KITCHEN);

  await app.press('Share', 'Share via Drive');

  expect(app.getByText(/not set up/)).toBeOnTheScreen();
});

test('a shared project has a badge in the Project List', async () => {
  const { guest } = await shareBetweenTwoPhones(KITCHEN);

  await guest.press('Back');

  expect(guest.getByText('Shared')).toBeOnTheScreen();
});

test('the same account finds its project under Import on a second device', async () => {
  const cloud = createFakeDrive(DRIVE_LOGINS);
  const phone = await openProject(KITCHEN, { drive: cloud.connect() });
  await phone.press('Share', 'Share via Drive');
  const tablet = await launchApp({ drive: cloud.connect() });

  await tablet.press('Import', 'From Google Drive', 'Kitchen');

  expect(tablet.bar('Tiling')).toBeOnTheScreen();
});

describe('an overwritten edit', () => {
  async function inReview() {
    const phones = await shareBetweenTwoPhones(KITCHEN);
    phones.setOffline(true);
    await writeNotes(phones.owner, 'Grey grout');
    await writeNotes(phones.guest, 'White grout');
    phones.setOffline(false);
    await phones.syncBoth();
    await phones.owner.press('Review');
    return phones;
  }

  test('is shown beside the winner', async () => {
    const { owner } = await inReview();

    expect(owner.getByLabelText('Notes, yours: Grey grout')).toBeOnTheScreen();
    expect(owner.getByLabelText('Notes, now: White grout')).toBeOnTheScreen();
  });

  test('shares one label with the winner, so that neither is pushed out of line', async () => {
    const { owner } = await inReview();

    expect(owner.getAllByText(/^Notes/, { includeHiddenElements: true })).toHaveLength(1);
  });

  test('is restored with one tap', async () => {
    const { owner, guest, syncBoth } = await inReview();

    await owner.press('Restore mine');
    await syncBoth();

    expect(guest.project().tasks[0].notes).toBe('Grey grout');
  });
});

test("Review leaves the year out of this year's dates", async () => {
  const { owner, guest, setOffline, syncBoth } = await shareBetweenTwoPhones(KITCHEN);
  setOffline(true);
  await owner.perform('Tiling', 'moveLater');
  await guest.perform('Tiling', 'moveEarlier');
  setOffline(false);
  await syncBoth();

  await owner.press('Review');

  expect(owner.getByText('6 May')).toBeOnTheScreen();
});

test('Undo says that it leaves alone what the other has changed since', async () => {
  const { owner, guest, syncBoth } = await shareBetweenTwoPhones(KITCHEN);
  await writeNotes(owner, 'Grey grout');
  await syncBoth();
  await writeNotes(guest, 'White grout');
  await syncBoth();

  await owner.press('Undo');

  expect(owner.getByText('What someone else has changed since stays as it is.')).toBeOnTheScreen();
  expect(owner.project().tasks[0].notes).toBe('White grout');
});

test('an editor that is open during a sync saves only what was changed in it', async () => {
  const { owner, guest, syncBoth } = await shareBetweenTwoPhones(KITCHEN);
  await owner.press('Tiling');
  await owner.type('Notes', 'Grey grout');
  await guest.perform('Tiling', 'moveLater');
  await syncBoth();

  await owner.press('Save');

  expect(owner.project().tasks[0]).toMatchObject({
    notes: 'Grey grout',
    start: KITCHEN.tasks[0].start + 1,
  });
});

test('an open phase editor keeps a new name that syncs in', async () => {
  const { owner, guest, syncBoth } = await shareBetweenTwoPhones({
    ...KITCHEN,
    phases: [aPhase('Walls')],
  });
  for (const app of [owner, guest]) {
    await app.perform('Walls', 'longpress');
    await app.press('Edit phase');
  }
  await guest.type('Name', 'Surfaces');
  await guest.press('Save');
  await syncBoth();

  await owner.press('Tiling', 'Save');

  expect(owner.bar('Surfaces phase')).toBeOnTheScreen();
});

test('a reminder follows dates that were merged in', async () => {
  const { owner, guest, syncBoth } = await shareBetweenTwoPhones({
    ...KITCHEN,
    reminders: [aReminder('Tiling')],
  });
  owner.services.notifier.setPermission('granted');

  await guest.perform('Tiling', 'moveLater');
  await syncBoth();

  expect(owner.services.notifier.scheduled()).toMatchObject([
    { fireAt: Date.parse('2027-05-06T09:00') },
  ]);
});

test('an expired authorisation prompts for sign-in, after which the project syncs', async () => {
  const { owner, drives } = await shareBetweenTwoPhones(KITCHEN);
  drives[0].controls.signedInAs = null;
  await owner.returnToApp();

  await owner.fire(owner.getByLabelText('Sign in'), 'press');

  expect(owner.control('Drive: Synced')).toBeOnTheScreen();
});

test('a participant who is removed in Settings keeps a copy and can stop sharing', async () => {
  const { owner, guest, syncBoth } = await shareBetweenTwoPhones(KITCHEN);
  await owner.press('Settings', `Remove ${DRIVE_LOGINS[1].name}`, 'Remove');
  await syncBoth();

  await guest.press('Stop sharing', 'Stop sharing');

  expect(guest.project()).toMatchObject({ drive: null, tasks: [{ name: 'Tiling' }] });
});

test('on a narrow phone the sync tag gives up its words but keeps its name', async () => {
  const { owner } = await shareBetweenTwoPhones(KITCHEN);
  expect(owner.control('Drive: Synced')).toHaveTextContent('Synced');

  await resizeWindow({ width: 320 });

  expect(owner.control('Drive: Synced')).not.toHaveTextContent('Synced');
});

test('Stop sharing leaves the owner with a local project', async () => {
  const { owner } = await shareBetweenTwoPhones(KITCHEN);

  await owner.press(/^Drive: /, 'Stop sharing', 'Stop sharing');

  expect(owner.project().drive).toBeNull();
  expect(owner.bar('Tiling')).toBeOnTheScreen();
});
