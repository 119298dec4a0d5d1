import { IMAGE_LIMIT_MESSAGE } from '@/planning/allowance';
import { updateTask } from '@/planning/edits/tasks';
import { DriveError } from '@/services/drive/driveError';
import { anImage } from '@/test/support/builders';
import { adding, removing } from '@/test/support/sync/edits';
import {
  ZOE,
  aGuest,
  requestsOf,
  syncInTurn,
  twoPhones,
  type Phone,
} from '@/test/support/sync/phones';

function attach(phone: Phone, name: string) {
  phone.imageFiles.files.set(`${name}.jpg`, btoa(name));
  return phone.edit(adding('images', anImage('A', { id: name, fileName: `${name}.jpg` })));
}

const picturesOn = (phone: Phone) => [...phone.imageFiles.files.values()].map(atob).sort();

test('an image attached by either after joining reaches the other', async () => {
  const { x, y } = await twoPhones();
  attach(x, 'sink');
  attach(y, 'tap');

  await syncInTurn(x, y, x);

  for (const phone of [x, y]) {
    expect(picturesOn(phone)).toEqual(['sink', 'tap']);
    expect(phone.state().imagesArrived).toBe(1);
    expect(await requestsOf(phone, phone.sync)).toEqual(['inspect']);
  }
});

test('someone who joins later gets the earlier images', async () => {
  const { world, x } = await twoPhones();
  attach(x, 'sink');
  await x.sync();

  expect(picturesOn(await aGuest(world, x, ZOE))).toEqual(['sink']);
});

test("an image that another's upload overwrote is put back in the pack", async () => {
  const { x, y, pack } = await twoPhones();
  attach(x, 'sink');
  attach(y, 'tap');
  y.during('upload', x.sync);
  await y.sync();
  expect(pack.text).not.toContain('sink');

  await syncInTurn(x, y);

  expect(picturesOn(y)).toEqual(['sink', 'tap']);
});

test('an image attached during an upload is not announced before its picture', async () => {
  const { x, file } = await twoPhones();
  attach(x, 'sink');
  x.during('upload', () => attach(x, 'tap'));

  await x.sync();

  expect(file.text).toContain('sink.jpg');
  expect(file.text).not.toContain('tap.jpg');
  expect(x.status().label).toBe('Waiting');
});

test('a pack that Drive refuses does not hold up the plan', async () => {
  const { x, file } = await twoPhones();
  attach(x, 'sink');
  x.during('upload', () => Promise.reject(new DriveError('full')));

  await x.sync();

  expect(file.text).toContain('sink.jpg');
  expect(x.status().label).toBe('Drive full');
});

async function afterDeletingAnImage() {
  const { x, pack } = await twoPhones();
  attach(x, 'sink');
  await x.sync();

  x.edit(removing('images', 'sink'));
  await x.sync();
  return { x, pack };
}

test('a deleted image leaves the pack', async () => {
  const { pack } = await afterDeletingAnImage();

  expect(pack.text).not.toContain(btoa('sink'));
});

test('Undo puts a deleted image back in the pack', async () => {
  const { x, pack } = await afterDeletingAnImage();

  x.undo();
  await x.sync();

  expect(pack.text).toContain(btoa('sink'));
});

test('editing a task transfers no image', async () => {
  const { x } = await twoPhones();
  attach(x, 'sink');
  await x.sync();

  x.edit(updateTask('A', { name: 'Strip' }));

  expect(await requestsOf(x, x.sync)).toEqual(['inspect', 'upload', 'inspect']);
});

async function afterMergingTwelve() {
  const { x, y } = await twoPhones();
  for (let number = 0; number < 12; number++) attach(number < 6 ? x : y, `photo${number}`);

  await syncInTurn(x, y, x);
  return x;
}

test('a merge keeps all of twelve images', async () => {
  const x = await afterMergingTwelve();

  expect(picturesOn(x)).toHaveLength(12);
});

test('a thirteenth image is refused after a merge of twelve', async () => {
  const x = await afterMergingTwelve();

  expect(attach(x, 'extra')).toEqual({ refusal: { message: IMAGE_LIMIT_MESSAGE } });
});

test.each([
  ['damaged', '{"formatVersion":1,"ima'],
  ["another project's", '{"formatVersion":1,"projectId":"Shed","images":{}}'],
])('a pack that is %s is left alone while the plan still syncs', async (_kind, text) => {
  const { x, file, pack } = await twoPhones();
  pack.text = text;
  attach(x, 'sink');

  await x.sync();

  expect(pack.text).toBe(text);
  expect(file.text).toContain('sink.jpg');
  expect(x.status().label).toBe('Images stuck');
});
