import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeImageFiles } from '@/test/fakes/photos';
import { launchApp, openProject, wait } from '@/test/support/app';
import { aProject, aTask, anImage } from '@/test/support/builders';

const tasks = [aTask({ name: 'Tiling' }), aTask({ name: 'Paint' })];
const KITCHEN = aProject({
  tasks,
  images: [anImage('Tiling', { fileName: 'tiles.jpg' }), anImage('Paint')],
});
const withTilesFile = () => ({
  imageFiles: createFakeImageFiles(new Map([['tiles.jpg', 'AAAA']])),
});

async function openImages(project = KITCHEN) {
  const app = await openProject(project, withTilesFile());
  await app.press(/^View/, 'Images');
  return app;
}

test('the empty Images view says how to attach one', async () => {
  const app = await openImages(aProject({ tasks }));

  expect(app.getByText('No images yet')).toBeOnTheScreen();
});

test('a missing file shows a placeholder under its caption', async () => {
  const app = await openImages();

  expect(app.control('Image of Paint')).toHaveTextContent(/Image missing/);
});

test('a swipe in full screen shows the next image', async () => {
  const app = await openImages();
  await app.press('Image of Tiling');

  act(() => fireGestureHandler(getByGestureTestId('image-pan'), [{ translationX: -150 }]));
  await wait();

  expect(app.getByRole('heading', { name: 'Paint' })).toBeOnTheScreen();
});

test('an image is deleted from full screen', async () => {
  const app = await openImages();

  await app.press('Image of Tiling', 'Delete', 'Delete');

  expect(app.project().images).toMatchObject([{ taskId: 'Paint' }]);
});

test('picking several at once stops at ten and says why', async () => {
  const app = await openProject(
    aProject({ tasks, images: Array.from({ length: 8 }, () => anImage('Paint')) }),
  );
  app.services.photoPicker.willPick(5);

  await app.press('Tiling', 'Attach image', 'Save');

  expect(app.getByText('Up to 10 images per project.')).toBeOnTheScreen();
  expect(app.project().images).toHaveLength(10);
});

test("undoing a task's deletion brings its image back", async () => {
  const app = await openProject(KITCHEN, withTilesFile());

  await app.press('Tiling', 'Delete task', 'Delete', 'Undo this change', /^View/, 'Images');

  expect(app.getByTestId('stored-image')).toBeOnTheScreen();
});

test.each([
  [['Kitchen copy'], ['tiles.jpg']],
  [['Kitchen copy', 'Kitchen'], []],
])(
  'after duplicating and erasing %j, the next launch keeps the files %j',
  async (deleted, files) => {
    const first = await launchApp({ projects: [KITCHEN], ...withTilesFile() });
    await first.press('Actions for Kitchen', 'Duplicate', 'Create copy');
    for (const name of deleted) {
      await first.press(`Actions for ${name}`, 'Delete', 'Delete');
      await first.press('Recently deleted', 'Erase now', 'Erase');
    }
    await first.quit();

    const app = await launchApp(first.services);

    expect(app.services.imageFiles.list()).toEqual(files);
  },
);
