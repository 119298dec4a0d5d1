import { MS_PER_DAY } from '@/constants/time';
import { copyProject } from '@/planning/creating/copyProject';
import { deleteTasks } from '@/planning/edits/tasks';
import { createProjectStorage } from '@/services/projectStorage.service';
import { clearUnusedImages, eraseWithImages } from '@/stores/imageCleanup';
import { createFakeImageFiles } from '@/test/fakes/photos';
import { NOW, aProject, aTask, anImage, newId } from '@/test/support/builders';
import { aDiskWith, openProjectStores } from '@/test/support/projectStores';
import type { Conflict } from '@/types/sync.types';

const tiles = anImage('Task', { fileName: 'tiles.jpg' });
const bare = aProject({ tasks: [aTask()] });
const kitchen = { ...bare, images: [tiles] };

async function launch(keyValue: Awaited<ReturnType<typeof aDiskWith>>) {
  const imageFiles = createFakeImageFiles();
  for (const fileName of ['tiles.jpg', 'stray.jpg']) await imageFiles.writeBase64(fileName, 'AAAA');
  return { ...(await openProjectStores({ keyValue })), imageFiles };
}

async function filesLeftBy(app: Awaited<ReturnType<typeof launch>>) {
  await clearUnusedImages(app);
  return app.imageFiles.list();
}

test('only a file that nothing refers to is cleared', async () => {
  expect(await filesLeftBy(await launch(await aDiskWith([kitchen])))).toEqual(['tiles.jpg']);
});

test('the images of a recently deleted project are kept', async () => {
  const disk = await aDiskWith([]);
  await createProjectStorage(disk).saveAsDeleted(kitchen, NOW);

  expect(await filesLeftBy(await launch(disk))).toEqual(['tiles.jpg']);
});

test('the images of an erased project are cleared', async () => {
  const app = await launch(await aDiskWith([kitchen]));
  app.recentlyDeleted.getState().deleteProject('Kitchen');
  await app.recentlyDeleted.getState().erase('Kitchen');

  expect(await filesLeftBy(app)).toEqual([]);
});

test('erasing a project spares a photo that was picked for an unsaved task', async () => {
  const app = await launch(await aDiskWith([kitchen]));
  app.recentlyDeleted.getState().deleteProject('Kitchen');
  await app.imageFiles.writeBase64('picked.jpg', 'AAAA');

  await eraseWithImages(app, 'Kitchen');

  expect(app.imageFiles.list()).toContain('picked.jpg');
});

test('an image that only an earlier version shows is kept', async () => {
  const disk = await aDiskWith([kitchen]);
  const nextDay = createProjectStorage(disk, () => Date.now() + 2 * MS_PER_DAY);
  await nextDay.save({ ...(await nextDay.load('Kitchen')), images: [] });

  expect(await filesLeftBy(await launch(disk))).toEqual(['tiles.jpg']);
});

test('erasing a duplicate leaves the images of the original', async () => {
  const duplicate = copyProject(kitchen, newId, NOW);
  const app = await launch(await aDiskWith([kitchen, duplicate]));
  app.recentlyDeleted.getState().deleteProject(duplicate.id);
  await app.recentlyDeleted.getState().erase(duplicate.id);

  expect(await filesLeftBy(app)).toEqual(['tiles.jpg']);
});

test('an image that Undo can bring back is kept', async () => {
  const app = await launch(await aDiskWith([kitchen]));
  app.projects.getState().edit('Kitchen', deleteTasks(['Task']));

  expect(await filesLeftBy(app)).toEqual(['tiles.jpg']);
});

test('an image that Redo can bring back is kept', async () => {
  const app = await launch(await aDiskWith([bare]));
  app.projects.getState().edit('Kitchen', (project) => ({ ...project, images: [tiles] }));
  app.projects.getState().undo('Kitchen');

  expect(await filesLeftBy(app)).toEqual(['tiles.jpg']);
});

test('an image that a merge set aside is kept', async () => {
  const conflict: Conflict = {
    id: 'conflict',
    kind: 'images',
    recordId: tiles.id,
    aspect: null,
    mine: tiles,
  };
  const app = await launch(await aDiskWith([{ ...bare, conflicts: [conflict] }]));

  expect(await filesLeftBy(app)).toEqual(['tiles.jpg']);
});

test('a photo picked while the projects load is kept', async () => {
  const app = await launch(await aDiskWith([kitchen]));
  app.loading.setState({ stage: 'listed' });
  app.projects.setState({ loaded: {} });

  const filesLeft = filesLeftBy(app);
  await app.imageFiles.writeBase64('picked.jpg', 'AAAA');
  await app.loading.getState().loadRest();

  expect(await filesLeft).toEqual(['tiles.jpg', 'picked.jpg']);
});

test('nothing is cleared while a project is unreadable', async () => {
  const disk = await aDiskWith([kitchen]);
  for (const [key, value] of disk.values) {
    if (value.includes('tiles.jpg')) disk.values.set(key, '{');
  }

  expect(await filesLeftBy(await launch(disk))).toEqual(['tiles.jpg', 'stray.jpg']);
});

test('nothing is cleared when the list of projects could not be read', async () => {
  const disk = await aDiskWith([kitchen]);
  disk.getAllKeys = () => Promise.reject(new Error('The database is locked'));

  expect(await filesLeftBy(await launch(disk))).toEqual(['tiles.jpg', 'stray.jpg']);
});
