import { updateTask } from '@/planning/edits/tasks';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import {
  ID,
  XENA,
  YURI,
  ZOE,
  aPhone,
  aWorld,
  anOwner,
  syncInTurn,
  twoPhones,
} from '@/test/support/sync/phones';

const JOINED = { outcome: 'joined', projectId: ID };

async function invited(keyValue = createFakeKeyValue()) {
  const world = aWorld();
  const x = await anOwner(world);
  await x.state().invite(ID, YURI);
  return { world, x, y: await aPhone(world, YURI, { keyValue }), link: x.joinLink() };
}

test('joining on Premium keeps the ids of the project and all that is in it', async () => {
  const { x, y, link } = await invited();
  y.dials.tier = 'premium';

  expect(await y.state().join(link)).toEqual(JOINED);
  expect({ ...y.project(), drive: null }).toEqual({ ...x.project(), drive: null });
});

test('joining twice opens the same project with its unsent edit, even offline', async () => {
  const { x, y } = await twoPhones();
  y.edit(updateTask('A', { name: 'Strip' }));
  y.controls.failure = 'offline';

  expect(await y.state().join(x.joinLink())).toEqual(JOINED);
  expect(y.projects.getState().summaries).toHaveLength(1);
  expect(y.project().tasks[0].name).toBe('Strip');
});

test('a free user is sent to Upgrade before any sign-in', async () => {
  const { y, link } = await invited();
  y.dials.tier = 'free';

  expect(await y.state().join(link)).toEqual({ outcome: 'refused', refusal: { feature: 'drive' } });
  expect(y.controls.signedInAs).toBeNull();
});

test('backing out of sign-in joins nothing', async () => {
  const { y, link } = await invited();
  y.controls.chooses = null;

  expect(await y.state().join(link)).toEqual({ outcome: 'cancelled' });
});

test('picking one file of the two joins nothing and says what to do', async () => {
  const { y, link } = await invited();
  y.controls.picks = 1;

  await expect(y.state().join(link)).rejects.toThrow('Select both of its files');
  expect(y.project()).toBeUndefined();
});

test('an account that was not invited is named', async () => {
  const { y, link } = await invited();
  y.controls.chooses = ZOE;

  await expect(y.state().join(link)).rejects.toThrow("can't be opened as zoe@example.com");
});

test('an unreadable project of the same id is not overwritten', async () => {
  const { y, link } = await invited(createFakeKeyValue(new Map([[`project/${ID}`, '{"form']])));

  await expect(y.state().join(link)).rejects.toThrow("can't be read");
  expect(y.project()).toBeUndefined();
});

describe('with a copy that has stopped syncing', () => {
  async function withPrivateEdit() {
    const phones = await twoPhones();
    await phones.y.state().stopSharing(ID);
    phones.y.edit(updateTask('A', { name: 'Strip' }));
    phones.x.edit(updateTask('B', { name: 'Tile' }));
    await phones.x.sync();
    return phones;
  }

  test('joining asks first and changes nothing', async () => {
    const { x, y } = await withPrivateEdit();
    const before = y.project();

    expect(await y.state().join(x.joinLink())).toEqual({
      outcome: 'askToCombine',
      name: 'Kitchen',
    });
    expect(y.project()).toBe(before);
  });

  test('combining keeps the work of both', async () => {
    const { x, y } = await withPrivateEdit();

    await y.state().join(x.joinLink(), { combine: true });
    await syncInTurn(y, x);

    expect(x.project().tasks.map(({ name }) => name)).toEqual(['Strip', 'Tile', 'C']);
  });
});

async function onASecondDevice() {
  const { world } = await invited();
  const tablet = await aPhone(world, XENA);
  const [found] = (await tablet.state().listDriveProjects())!;
  return { tablet, found };
}

test("the owner's second device finds the project", async () => {
  const { found } = await onASecondDevice();

  expect(found).toMatchObject({ name: 'Kitchen', isMine: true, isOnThisDevice: false });
});

test("the owner's second device joins as the owner", async () => {
  const { tablet, found } = await onASecondDevice();

  await tablet.state().join(found);

  expect(await tablet.state().invite(ID, ZOE)).toHaveLength(3);
  expect(await tablet.state().listDriveProjects()).toMatchObject([{ isOnThisDevice: true }]);
});

test('a project that is shared but not yet picked is not listed', async () => {
  const { y } = await invited();

  expect(await y.state().listDriveProjects()).toEqual([]);
});
