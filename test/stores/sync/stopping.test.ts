import { restoreConflict } from '@/planning/edits/conflicts';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { DriveError } from '@/services/drive/driveError';
import { anImage, anItem } from '@/test/support/builders';
import { aDiskWith } from '@/test/support/projectStores';
import { adding } from '@/test/support/sync/edits';
import {
  ID,
  XENA,
  YURI,
  aKitchen,
  aPhone,
  syncInTurn,
  twoPhones,
  type Phone,
} from '@/test/support/sync/phones';

const askFirst = (...risks: string[]) => ({ outcome: 'askFirst', risks });
const namesOn = (phone: Phone) => phone.project().tasks.map(({ name }) => name);

function fillDrive(phone: Phone) {
  phone.controls.intercept = (call, perform) =>
    call === 'upload' ? Promise.reject(new DriveError('full')) : perform();
}

async function afterTheOwnerStops() {
  const { x, y, folder } = await twoPhones();
  y.edit(updateTask('A', { name: 'Strip' }));
  await y.sync();

  await x.state().stopSharing(ID);
  await y.sync();
  return { x, y, folder };
}

test("an owner who stops sharing keeps the others' last edits", async () => {
  const { x } = await afterTheOwnerStops();

  expect(x.project()).toMatchObject({ drive: null, tasks: [{ name: 'Strip' }, {}, {}] });
});

test('the owner stops sharing for everyone', async () => {
  const { y, folder } = await afterTheOwnerStops();

  expect(folder.isTrashed).toBe(true);
  expect(y.status().label).toBe('No access');
});

test('an owner who is offline is not told that sharing has stopped', async () => {
  const { x } = await twoPhones();
  x.controls.failure = 'offline';

  expect(await x.state().stopSharing(ID)).toEqual(askFirst('unfetched', 'othersKeepAccess'));
  expect(x.project().drive).not.toBeNull();
});

test('a phone can stop syncing by itself while offline', async () => {
  const { y } = await twoPhones();
  y.controls.failure = 'offline';

  await y.state().stopSyncingHere(ID);

  expect(y.status().state).toBe('local');
});

test('a participant who stops sends their last edit and leaves the share standing', async () => {
  const { x, y } = await twoPhones();
  y.edit(updateTask('A', { name: 'Strip' }));

  await y.state().stopSharing(ID);
  await x.sync();

  expect([x.status().state, y.status().state]).toEqual(['synced', 'local']);
  expect(x.project().tasks[0].name).toBe('Strip');
});

test('an edit that a full Drive refused keeps the project shared until the user agrees', async () => {
  const { x, folder } = await twoPhones();
  fillDrive(x);
  x.edit(updateTask('A', { name: 'Strip' }));

  expect(await x.state().stopSharing(ID)).toEqual(askFirst('unsent', 'unfetched'));
  expect(folder.roles.has(YURI)).toBe(true);
});

test('once the owner agrees to a failed sync, sharing ends for everyone', async () => {
  const { x, folder } = await twoPhones();
  fillDrive(x);
  x.edit(updateTask('A', { name: 'Strip' }));

  await x.state().stopSharing(ID, ['unsent', 'unfetched']);

  expect([x.project().drive, folder.roles.has(YURI)]).toEqual([null, false]);
});

test("an owner on Free is told that the others' edits were not fetched", async () => {
  const { x } = await twoPhones();
  x.dials.tier = 'free';

  expect(await x.state().stopSharing(ID)).toEqual(askFirst('unfetched'));
});

test('a participant who is offline is told of their unsent edit', async () => {
  const { y } = await twoPhones();
  y.controls.failure = 'offline';
  y.edit(updateTask('A', { name: 'Strip' }));

  expect(await y.state().stopSharing(ID)).toEqual(askFirst('unsent', 'unfetched'));
});

test('an image that never reached the pack counts as unsent', async () => {
  const { x, pack } = await twoPhones();
  pack.text = 'damaged';
  x.imageFiles.files.set('sink.jpg', btoa('sink'));
  x.edit(adding('images', anImage('A', { fileName: 'sink.jpg' })));

  await x.sync();

  expect(x.state().risksOfLeaving(x.project())).toContain('unsent');
});

test('when Drive fails to remove someone, the owner is told that they keep access', async () => {
  const { x } = await twoPhones();
  x.during('removeParticipant', () => Promise.reject(new DriveError('failed')));

  expect(await x.state().stopSharing(ID)).toEqual(askFirst('othersKeepAccess'));
  expect(x.project().drive).not.toBeNull();
});

test('stopping after the project file was erased still ends access to the images', async () => {
  const { world, x, file, folder } = await twoPhones();
  world.files.delete(file.id);

  await x.state().stopSharing(ID, ['unfetched']);

  expect(folder.roles.has(YURI)).toBe(false);
});

describe('sharing again after stopping on one device', () => {
  async function stoppedHere() {
    const phones = await twoPhones();
    await phones.x.state().stopSyncingHere(ID);
    return phones;
  }

  test('uses the same files', async () => {
    const { world, x, file } = await stoppedHere();

    await x.state().share(ID);

    expect([x.project().drive!.fileId, world.files.size]).toEqual([file.id, 3]);
  });

  test('merges what both sides did meanwhile', async () => {
    const { x, y } = await stoppedHere();
    y.edit(updateTask('A', { name: 'Strip' }));
    await y.sync();
    x.edit(deleteTasks(['C']));

    await x.state().share(ID);
    await y.sync();

    expect(namesOn(x)).toEqual(['Strip', 'B']);
    expect(namesOn(y)).toEqual(['Strip', 'B']);
  });

  test('uses the same files after a restart', async () => {
    const { world, x, file } = await stoppedHere();
    const restarted = await aPhone(world, XENA, x);
    restarted.projects.getState().add(x.project());

    await restarted.state().share(ID);

    expect(restarted.project().drive!.fileId).toBe(file.id);
  });

  test("uses the same files on the owner's second device", async () => {
    const { world, x, file } = await stoppedHere();
    const tablet = await aPhone(world, XENA, { keyValue: await aDiskWith([x.project()]) });

    await tablet.state().share(ID);

    expect(tablet.project().drive!.fileId).toBe(file.id);
  });

  test('finds files that version 1 created', async () => {
    const { world, x, file } = await stoppedHere();
    delete file.properties!.projectId;
    const tablet = await aPhone(world, XENA, { keyValue: await aDiskWith([x.project()]) });

    await tablet.state().share(ID);

    expect(tablet.project().drive!.fileId).toBe(file.id);
  });

  test('does not give another project these files', async () => {
    const { world, x } = await stoppedHere();
    x.projects.getState().add({ ...aKitchen(), id: 'Shed' });

    await x.state().share('Shed');

    expect(world.files.size).toBe(6);
  });

  test('gives a former participant files of their own', async () => {
    const { world, y } = await twoPhones();
    await y.state().stopSyncingHere(ID);

    await y.state().share(ID);

    expect(world.files.size).toBe(6);
  });
});

test('sharing again after it ended for everyone lets nobody back in', async () => {
  const { x } = await twoPhones();
  await x.state().stopSharing(ID);

  await x.state().share(ID);

  expect(await x.state().participants(ID)).toMatchObject([{ email: XENA }]);
  expect(x.status().state).toBe('synced');
});

describe('a task that was deleted during an earlier share', () => {
  const withChecklist = () => twoPhones(aKitchen({ checklist: [anItem('A', 'Haggle')] }));
  const fileOf = (phone: Phone) => phone.drive.client.download(phone.project().drive!.fileId);

  test('does not reach the people of the next one', async () => {
    const { x } = await withChecklist();
    x.edit(updateTask('A', { notes: 'Budget' }));
    x.edit(deleteTasks(['A']));
    await x.state().stopSharing(ID);

    await x.state().share(ID);

    expect(await fileOf(x)).not.toMatch(/"Budget"|"Haggle"/);
  });

  test('is not brought along by a former participant who joins again', async () => {
    const { x, y } = await withChecklist();
    x.edit(deleteTasks(['A']));
    await syncInTurn(x, y);
    await x.state().stopSharing(ID);
    await x.state().share(ID);
    await x.state().invite(ID, YURI);

    await y.state().join(x.joinLink(), { combine: true });
    await y.sync();

    expect(await fileOf(y)).not.toContain('"Haggle"');
  });

  test('can still be restored whole from Review', async () => {
    const { x, y } = await withChecklist();
    x.edit(updateTask('A', { notes: 'Budget' }));
    y.edit(deleteTasks(['A']));
    await syncInTurn(y, x);
    await x.state().stopSharing(ID);
    await x.state().share(ID);

    x.edit(restoreConflict(x.project().conflicts[0]));

    expect(x.project()).toMatchObject({
      checklist: [{ text: 'Haggle' }],
      dependencies: [{ id: 'A>B' }],
    });
  });
});
