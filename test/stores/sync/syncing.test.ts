import { PLAN_LIMITS } from '@/constants/limits';
import { editAsOtherParticipant } from '@/dev/otherParticipant';
import { writeEnvelope } from '@/formats/envelope/write';
import { addDependency } from '@/planning/edits/dependencies';
import { updateTask } from '@/planning/edits/tasks';
import { aProject, datesOf, day } from '@/test/support/builders';
import { ID, YURI, ZOE, requestsOf, syncInTurn, twoPhones } from '@/test/support/sync/phones';

const rename = updateTask('A', { name: 'Strip' });

test('a sync with nothing new is one small request', async () => {
  const { x } = await twoPhones();

  expect(await requestsOf(x, x.sync)).toEqual(['inspect']);
});

test('sending downloads nothing', async () => {
  const { x } = await twoPhones();
  x.edit(rename);

  expect(await requestsOf(x, x.sync)).toEqual(['inspect', 'upload']);
});

test('receiving uploads nothing', async () => {
  const { x, y } = await twoPhones();
  x.edit(rename);
  await x.sync();

  expect(await requestsOf(y, y.sync)).toEqual(['inspect', 'download']);
});

test('syncs asked for during a sync become one more, after it', async () => {
  const { x } = await twoPhones();
  const later: Promise<void>[] = [];
  x.edit(rename);
  x.during('inspect', () => later.push(x.sync(), x.sync(), x.sync()));

  const requests = await requestsOf(x, () => x.sync().then(() => Promise.all(later)));

  expect(requests).toEqual(['inspect', 'upload', 'inspect']);
});

describe.each(['inspect', 'download', 'upload'] as const)('during the %s', (call) => {
  async function bothEdited() {
    const phones = await twoPhones();
    phones.y.edit(updateTask('B', { name: 'Tile' }));
    await phones.y.sync();
    phones.x.edit(rename);
    return phones;
  }

  test('an edit is kept and reaches the other phone', async () => {
    const { x, y } = await bothEdited();
    x.during(call, () => x.edit(updateTask('C', { name: 'Paint' })));

    await syncInTurn(x, x, y);

    expect(y.project().tasks.map(({ name }) => name)).toEqual(['Strip', 'Tile', 'Paint']);
  });

  test('a project that is deleted does not come back', async () => {
    const { x, file } = await bothEdited();
    x.during(call, () => x.projects.getState().remove(ID));

    await x.sync();

    expect(x.projects.getState().summaries).toEqual([]);
    expect(file.isTrashed).toBe(false);
  });
});

describe.each([
  ['offline', 'pending', 'syncNow'],
  ['busy', 'pending', 'syncNow'],
  ['full', 'error', 'syncNow'],
  ['notPicked', 'error', 'pickAgain'],
] as const)('the failure %s', (failure, state, remedy) => {
  async function afterFailing() {
    const { x, file } = await twoPhones();
    x.edit(rename);
    x.controls.failure = failure;
    await x.sync();
    return { x, file };
  }

  test(`is shown as ${state}`, async () => {
    const { x } = await afterFailing();

    expect(x.status()).toMatchObject({ state, remedies: [remedy] });
  });

  test('holds the edit up only until it has passed', async () => {
    const { x, file } = await afterFailing();

    x.controls.failure = null;
    await x.sync();

    expect(file.text).toContain('Strip');
    expect(x.status().state).toBe('synced');
  });
});

async function editingOnFree() {
  const { x, file } = await twoPhones();
  x.dials.tier = 'free';
  x.edit(rename);
  return { x, file };
}

test('below Premium an edit waits without a request', async () => {
  const { x } = await editingOnFree();

  expect(await requestsOf(x, x.sync)).toEqual([]);
  expect(x.status()).toMatchObject({ state: 'pending', remedies: ['upgrade'] });
});

test('an edit that waited for Premium is sent after the purchase', async () => {
  const { x, file } = await editingOnFree();
  await x.sync();

  x.dials.tier = 'premium';
  await x.sync();

  expect(file.text).toContain('Strip');
});

async function afterARefusedToken() {
  const { x, file } = await twoPhones();
  x.edit(rename);
  x.controls.signedInAs = null;
  await x.sync();
  return { x, file };
}

test('a refused token asks for sign-in', async () => {
  const { x } = await afterARefusedToken();

  expect(x.status()).toMatchObject({ state: 'error', remedies: ['signIn'] });
  expect(x.state().account).toBeNull();
});

test('signing in again sends the waiting edit', async () => {
  const { x, file } = await afterARefusedToken();

  await x.state().signIn();
  await new Promise((resolve) => setImmediate(resolve));

  expect(file.text).toContain('Strip');
});

test('another account is told apart from a missing file', async () => {
  const { y } = await twoPhones();
  y.controls.chooses = ZOE;

  await y.state().signIn();
  await y.sync();

  expect(y.status().label).toBe('Wrong account');
});

test('picking the files again restores lost access', async () => {
  const { y, file } = await twoPhones();
  file.pickedBy.delete(YURI);
  await y.sync();
  expect(y.status().remedies).toEqual(['pickAgain', 'stopSharing']);

  await y.state().pickAgain(ID);
  await y.sync();

  expect(y.status().state).toBe('synced');
});

test("a viewer keeps their own edit and still receives the others'", async () => {
  const { x, y, folder } = await twoPhones();
  folder.roles.set(YURI, 'viewer');
  x.edit(rename);
  y.edit(updateTask('B', { name: 'Tile' }));

  await syncInTurn(x, y);

  expect(y.project().tasks.map(({ name }) => name)).toEqual(['Strip', 'Tile', 'C']);
  expect(y.status().label).toBe('Read-only');
});

async function withTheFileInTheBin() {
  const { y, file, folder } = await twoPhones();
  folder.isTrashed = true;
  y.edit(rename);

  await y.sync();
  return { y, file };
}

test('a file in the bin is not written to', async () => {
  const { y, file } = await withTheFileInTheBin();

  expect(y.status().label).toBe('File gone');
  expect(file.text).not.toContain('Strip');
});

test('the local copy stays when the file is in the bin', async () => {
  const { y } = await withTheFileInTheBin();

  expect(y.project().tasks).toHaveLength(3);
});

test.each([
  ['cut short', 'Unreadable', '{"formatVersion":1,"proj'],
  ['empty', 'Unreadable', ''],
  ["another project's", 'Unreadable', writeEnvelope(aProject({ name: 'Shed' }), 'drive')],
  ['of a newer format', 'Update needed', '{"formatVersion":3}'],
])('a file that is %s is never overwritten', async (_kind, label, text) => {
  const { x, y, file } = await twoPhones();
  await y.drive.client.upload(file.id, text);
  x.edit(rename);

  await syncInTurn(x, x);

  expect(file.text).toBe(text);
  expect(x.status()).toMatchObject({ state: 'error', label });
});

test('a merged plan that nobody could read back is not uploaded', async () => {
  const { x, y } = await twoPhones();
  x.edit(updateTask('B', { end: day(`${PLAN_LIMITS.lastYear}-12-31`) }));
  y.edit(addDependency('B', 'C'));

  await syncInTurn(x, y, x);

  expect([x.status().label, y.status().label]).toEqual(['Synced', 'Too large']);
});

test("the dev panel's other participant makes an edit that arrives", async () => {
  const { world, x } = await twoPhones();

  const sentence = await editAsOtherParticipant(world, x.device);
  await x.sync();

  expect(sentence).toBe('yuri lengthened "A".');
  expect(datesOf(x.project(), 'A')).toEqual(['2027-05-03', '2027-05-07']);
});
