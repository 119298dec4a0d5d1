import { updateTask } from '@/planning/edits/tasks';
import { createProjectStorage } from '@/services/projectStorage.service';
import { ID, XENA, aPhone, requestsOf, twoPhones, type Phone } from '@/test/support/sync/phones';

const rename = updateTask('A', { name: 'Strip' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function watching() {
  const phones = await twoPhones();
  const stop = phones.x.state().watch();
  await jest.advanceTimersByTimeAsync(0);
  return { ...phones, stop };
}

const requestsWithin = (seconds: number, phone: Phone) =>
  requestsOf(phone, () => jest.advanceTimersByTimeAsync(seconds * 1000));

test('an edit left unsent goes out at the next launch, with no new sign-in', async () => {
  const { world, x, file } = await twoPhones();
  x.edit(rename);
  await createProjectStorage(x.keyValue).save(x.project());
  const restarted = await aPhone(world, XENA, x);
  restarted.loading.setState({ stage: 'listed' });

  restarted.state().watch();
  await restarted.loading.getState().loadRest();
  await jest.advanceTimersByTimeAsync(0);

  expect(restarted.state().account?.email).toBe(XENA);
  expect(file.text).toContain('Strip');
});

test('a burst of edits is sent shortly afterwards as one upload', async () => {
  const { x } = await watching();

  x.edit(rename);
  x.edit(updateTask('B', { name: 'Tile' }));

  expect(x.status().state).toBe('pending');
  expect(await requestsWithin(5, x)).toEqual(['inspect', 'upload']);
  expect(await requestsWithin(120, x)).toEqual([]);
});

test('a project is synced on opening, then twice a minute', async () => {
  const { x } = await watching();

  x.state().setOpenProject(ID);

  expect(await requestsWithin(60, x)).toEqual(['inspect', 'inspect', 'inspect']);
});

test('a project is no longer synced once it is closed', async () => {
  const { x } = await watching();

  x.state().setOpenProject(ID);
  await requestsWithin(60, x);

  x.state().setOpenProject(null);

  expect(await requestsWithin(60, x)).toEqual([]);
});

async function leavingWithAnEdit() {
  const { x } = await watching();
  x.state().setOpenProject(ID);
  await requestsWithin(0, x);
  x.edit(rename);
  x.device.setForeground(false);
  return { x, onLeaving: await requestsWithin(0, x) };
}

test('leaving the app sends what waits', async () => {
  const { onLeaving } = await leavingWithAnEdit();

  expect(onLeaving).toEqual(['inspect', 'upload']);
});

test('nothing is requested while the app is left', async () => {
  const { x } = await leavingWithAnEdit();

  expect(await requestsWithin(120, x)).toEqual([]);
});

test('returning to the app syncs at once', async () => {
  const { x } = await leavingWithAnEdit();

  x.device.setForeground(true);

  expect(await requestsWithin(0, x)).toEqual(['inspect']);
});

test('an edit made offline is sent by itself once the network is back', async () => {
  const { x, file } = await watching();
  x.controls.failure = 'offline';
  x.edit(rename);
  await requestsWithin(10, x);

  x.controls.failure = null;
  await requestsWithin(30, x);

  expect(file.text).toContain('Strip');
});

test('a spent quota is not tried again by the clock', async () => {
  const { x } = await watching();
  x.controls.failure = 'overQuota';

  x.state().setOpenProject(ID);

  expect(await requestsWithin(300, x)).toEqual(['inspect']);
});

test('no timer is left once watching stops', async () => {
  const { x, stop } = await watching();
  x.edit(rename);

  stop();

  expect(jest.getTimerCount()).toBe(0);
});
