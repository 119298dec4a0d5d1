import { PlanError } from '@/planning/planError';
import { DriveError } from '@/services/drive/driveError';
import { createSyncStore } from '@/stores/sync/sync.store';
import { aDiskWith } from '@/test/support/projectStores';
import {
  ID,
  XENA,
  YURI,
  ZOE,
  aGuest,
  aKitchen,
  aPhone,
  aWorld,
  requestsOf,
  twoPhones,
} from '@/test/support/sync/phones';

async function unshared() {
  const world = aWorld();
  return { world, x: await aPhone(world, XENA, { keyValue: await aDiskWith([aKitchen()]) }) };
}

test('sharing signs in and makes a folder with the plan and an image pack', async () => {
  const { world, x } = await unshared();

  expect(await x.state().share(ID)).toBe(true);

  expect([...world.files.values()].map(({ name }) => name)).toEqual([
    'Kitchen (Spanwise)',
    'Kitchen.images.json',
    'Kitchen.spanwise.json',
  ]);
  expect(x.state().account).toEqual({ email: XENA, name: 'xena' });
  expect(x.status().state).toBe('synced');
});

test('backing out of sign-in shares nothing', async () => {
  const { x } = await unshared();
  x.controls.chooses = null;

  expect(await x.state().share(ID)).toBe(false);
  expect(x.status().state).toBe('local');
});

test('sharing needs Premium', async () => {
  const { x } = await unshared();
  x.dials.tier = 'free';

  await expect(x.state().share(ID)).rejects.toThrow('needs Premium');
});

test('a build without a client id says that Drive is not set up', async () => {
  const { x } = await unshared();
  const { share } = createSyncStore({ ...x, drive: null }).getState();

  await expect(share(ID)).rejects.toThrow('not set up');
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a share that loses reply %i resumes after a restart with no duplicates',
  async (lost) => {
    const { world, x } = await unshared();
    x.controls.intercept = async (_call, perform) => {
      const reply = await perform();
      if (x.drive.requests.length === lost) throw new DriveError('offline');
      return reply;
    };
    await expect(x.state().share(ID)).rejects.toThrow("can't be reached");

    const restarted = await aPhone(world, XENA, x);
    await restarted.state().share(ID);

    expect(world.files.size).toBe(3);
    expect(restarted.status().state).toBe('synced');
  },
);

async function sharedButNotUploaded() {
  const { world, x } = await unshared();
  x.controls.intercept = (call, perform) =>
    call === 'upload' && x.project().drive ? Promise.reject(new DriveError('offline')) : perform();
  await x.state().share(ID);
  return { world, x, file: world.files.get(x.project().drive!.fileId)! };
}

test('a share whose first upload fails shows as offline', async () => {
  const { x } = await sharedButNotUploaded();

  expect(x.status().label).toBe('Offline');
});

test('a share whose first upload fails is completed by the next sync', async () => {
  const { x, file } = await sharedButNotUploaded();

  x.controls.intercept = null;
  await x.sync();

  expect(file.text).toContain('Kitchen');
});

test('someone who joins before the first upload is told to wait for it', async () => {
  const { world, x } = await sharedButNotUploaded();

  await expect(aGuest(world, x, YURI)).rejects.toThrow("hasn't reached Google Drive yet");
});

test('a half-made share that was put in the bin is started afresh', async () => {
  const { world, x } = await unshared();
  x.during('upload', () => Promise.reject(new DriveError('offline')));
  await expect(x.state().share(ID)).rejects.toThrow(PlanError);
  for (const file of world.files.values()) file.isTrashed = true;

  await x.state().share(ID);

  expect(x.status().state).toBe('synced');
});

test('tapping Share twice makes one set of files', async () => {
  const { world, x } = await unshared();

  await Promise.all([x.state().share(ID), x.state().share(ID)]);

  expect(world.files.size).toBe(3);
});

test('a full disk is reported in plain words before anything is created', async () => {
  const { world, x } = await unshared();
  x.keyValue.allowWrites(0);

  await expect(x.state().share(ID)).rejects.toThrow(PlanError);
  expect(world.files.size).toBe(0);
});

test('a participant sees who takes part', async () => {
  const { y } = await twoPhones();

  expect(await y.state().participants(ID)).toMatchObject([
    { email: XENA, role: 'owner' },
    { email: YURI, role: 'editor' },
  ]);
});

test('a participant cannot invite', async () => {
  const { y } = await twoPhones();

  await expect(y.state().invite(ID, ZOE)).rejects.toThrow("Only the project's owner");
});

test.each([
  ['zoe@', 'Enter an e-mail address'],
  [' Xena@Example.com ', 'your own address'],
  ['nobody@example.com', 'has a Google account'],
])('inviting "%s" is refused', async (address, reason) => {
  const { x } = await twoPhones();

  await expect(x.state().invite(ID, address)).rejects.toThrow(reason);
});

test('an invitation counts when Drive shared and only its e-mail failed', async () => {
  const { x, folder } = await twoPhones();
  x.during('invite', () => {
    folder.roles.set(ZOE, 'editor');
    throw new DriveError('inviteRefused');
  });

  expect(await x.state().invite(ID, ZOE)).toHaveLength(3);
});

async function afterRemovingYuri() {
  const { x, y } = await twoPhones();
  const [, yuri] = await x.state().participants(ID);

  const left = await x.state().removeParticipant(ID, yuri.permissionId);
  await y.sync();
  return { y, left };
}

test('a removed participant loses access', async () => {
  const { y, left } = await afterRemovingYuri();

  expect(left).toMatchObject([{ email: XENA }]);
  expect(y.status().label).toBe('No access');
});

test('a removed participant keeps their copy', async () => {
  const { y } = await afterRemovingYuri();

  expect(y.project().tasks).toHaveLength(3);
});

test('signing out stops requests', async () => {
  const { x } = await twoPhones();

  await x.state().signOut();

  expect(await requestsOf(x, x.sync)).toEqual([]);
});

test('signing out forgets the account', async () => {
  const { x } = await twoPhones();

  await x.state().signOut();

  expect([x.state().account, x.controls.signedInAs]).toEqual([null, null]);
});
