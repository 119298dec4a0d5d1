import { readBackup } from '@/formats/backup/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { copyProject } from '@/planning/creating/copyProject';
import { createBackups } from '@/stores/backups';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import { createFakeImageFiles } from '@/test/fakes/photos';
import IMAGES from '@/test/fixtures/version1/imageFiles.json';
import STORAGE from '@/test/fixtures/version1/storage.json';
import { NOW, aProject, aTask, newId } from '@/test/support/builders';
import { openProjectStores } from '@/test/support/projectStores';

const device = createFakeDevice();
const report = async () => {};

async function aPhone(options: Parameters<typeof openProjectStores>[0] = {}, images = {}) {
  const stores = await openProjectStores(options);
  const imageFiles = createFakeImageFiles(new Map(Object.entries(images)));
  const all = () =>
    stores.projects.getState().summaries.map(({ id }) => stores.projects.getState().loaded[id]);
  return {
    ...stores,
    ...createBackups({ currentTier: () => 'pro', ...options, ...stores, imageFiles }),
    imageFiles,
    all,
    /** Each plan without its ids, and each picture with the name of its task. */
    shown: () =>
      all().map((project) => [
        writeEnvelope(copyProject(project, newId, NOW), 'link'),
        project.images.map(({ taskId, fileName }) => [
          project.tasks.find(({ id }) => id === taskId)!.name,
          imageFiles.files.get(fileName),
        ]),
      ]),
  };
}

/** A phone with a shared project that has three images and a local one, and its backup. */
async function aBackedUpPhone() {
  const values = new Map(
    Object.entries(STORAGE).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const phone = await aPhone({ keyValue: createFakeKeyValue(values) }, IMAGES);
  return {
    phone,
    backup: await readBackup(await phone.make(['Kitchen', 'Garden'], report), report, device),
  };
}

test('a new phone gets every project and picture, in the same order', async () => {
  const { phone, backup } = await aBackedUpPhone();
  const fresh = await aPhone();

  await fresh.restore(backup, report);

  expect(fresh.shown()).toEqual(phone.shown());
  expect(fresh.imageFiles.list()).toHaveLength(3);
});

test('a task keeps its people', async () => {
  const [phone, fresh] = [await aPhone(), await aPhone()];
  phone.projects.getState().add(aProject({ tasks: [aTask({ people: ['Tiler', '田中'] })] }));

  await fresh.restore(
    await readBackup(await phone.make(['Kitchen'], report), report, device),
    report,
  );

  expect(fresh.all()[0].tasks[0].people).toEqual(['Tiler', '田中']);
});

test('a restored project is not tied to Drive', async () => {
  const { backup } = await aBackedUpPhone();
  const fresh = await aPhone();

  await fresh.restore(backup, report);

  expect(fresh.all()).toMatchObject([{ drive: null }, { drive: null }]);
});

test('restoring on the same phone overwrites no project and no image', async () => {
  const { phone, backup } = await aBackedUpPhone();
  phone.imageFiles.files.set('sink.jpg', btoa('another picture'));
  const before = phone.projects.getState().loaded;

  await phone.restore(backup, report);

  expect(phone.all()).toHaveLength(4);
  expect(phone.projects.getState().loaded).toMatchObject(before);
  expect(phone.imageFiles.files.get('sink.jpg')).toBe(btoa('another picture'));
});

test('two projects on the free tier are refused together', async () => {
  const { backup } = await aBackedUpPhone();
  const fresh = await aPhone({ currentTier: () => 'free' });
  const [, garden] = backup.projects;

  const refusal = await fresh.restore({ ...backup, projects: [garden, garden] }, report);

  expect(refusal).toEqual({ feature: 'moreProjects' });
  expect(fresh.all()).toEqual([]);
});

test('when only the first project fits, no project and no image is left behind', async () => {
  const { backup } = await aBackedUpPhone();
  const fresh = await aPhone();
  const [kitchen, garden] = backup.projects;
  fresh.keyValue.leaveFree(4000);

  await expect(fresh.restore({ ...backup, projects: [garden, kitchen] }, report)).rejects.toThrow(
    'full',
  );

  expect([...fresh.keyValue.values.keys()]).toEqual(['deviceId']);
  expect([fresh.all(), fresh.imageFiles.list()]).toEqual([[], []]);
});

test('an archived project comes back archived', async () => {
  const { phone } = await aBackedUpPhone();
  const { loaded, put } = phone.projects.getState();
  put({ ...loaded.Garden, isArchived: true });
  const backup = await readBackup(await phone.make(['Kitchen', 'Garden'], report), report, device);
  const fresh = await aPhone();

  await fresh.restore(backup, report);

  const archived = fresh.all().filter(({ isArchived }) => isArchived);
  expect(archived).toMatchObject([{ settings: { name: 'Garden' } }]);
});
