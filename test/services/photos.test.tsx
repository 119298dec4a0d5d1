import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createImageFiles } from '@/services/imageFiles.service';
import { createPhotoPicker } from '@/services/photos.service';

// The file system is Expo's own in-memory one.
jest.mock('expo-image-picker');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const system = jest.mocked(ImagePicker);
const imageFiles = createImageFiles();
const picker = createPhotoPicker(imageFiles);
const saveAsync = jest.fn(async () => ({ base64: 'AAAA' }));
const resize = jest.fn().mockReturnThis();
const release = jest.fn();

function userPicks(count: number, size = { width: 3024, height: 4032 }) {
  const assets = Array.from({ length: count }, () => ({ uri: 'file:///photo.heic', ...size }));
  system.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  const context = { resize, release, renderAsync: async () => ({ ...size, saveAsync, release }) };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
}

function empty(directory: Directory) {
  for (const entry of directory.list()) entry.delete();
}

beforeEach(() => {
  jest.clearAllMocks();
  empty(Paths.document);
});

describe('picking', () => {
  test('the picker offers images only, up to the limit', async () => {
    userPicks(2);

    const photos = await picker.pick(3);

    expect(system.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
    expect(imageFiles.list()).toEqual([photos[0].fileName, photos[1].fileName]);
  });

  test('with no room left the picker does not open', async () => {
    expect(await picker.pick(0)).toEqual([]);
    expect(system.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('cancelling picks nothing', async () => {
    system.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await picker.pick(10)).toEqual([]);
  });

  test('iOS alone asks for permission, and picking goes on without it', async () => {
    userPicks(1);

    expect(await picker.pick(1)).toHaveLength(1);
    expect(system.requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(
      Platform.OS === 'ios' ? 1 : 0,
    );
  });

  test('a portrait photo is shrunk to 1,600 pixels high', async () => {
    userPicks(1);

    expect(await picker.pick(1)).toMatchObject([{ width: 1200, height: 1600 }]);
    expect(resize.mock.calls).toEqual([[{ width: 1200, height: 1600 }]]);
  });

  test('a small photo keeps its size and is still encoded afresh as JPEG', async () => {
    userPicks(1, { width: 640, height: 480 });

    expect(await picker.pick(1)).toMatchObject([{ width: 640, height: 480 }]);
    expect(saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.7, base64: true }]]);
  });

  test('a photo over 300 KB is encoded smaller until it fits', async () => {
    const tooLarge = { base64: 'A'.repeat(420_000) };
    saveAsync.mockResolvedValueOnce(tooLarge).mockResolvedValueOnce(tooLarge);
    userPicks(1);

    const [photo] = await picker.pick(1);

    expect(photo).toMatchObject({ width: 900, height: 1200 });
    expect(await imageFiles.readBase64(photo.fileName)).toBe('AAAA');
  });

  test('both images and both contexts are released when encoding fails', async () => {
    saveAsync.mockRejectedValueOnce(new Error('The disk is full'));
    userPicks(1);

    await expect(picker.pick(1)).rejects.toThrow('The disk is full');
    expect(release).toHaveBeenCalledTimes(4);
  });
});

describe('image files', () => {
  test('there are none before the first is saved', () => {
    expect([imageFiles.list(), imageFiles.exists('tiles.jpg')]).toEqual([[], false]);
  });

  test('writing a name again replaces its bytes', async () => {
    await imageFiles.writeBase64('tiles.jpg', btoa('old'));
    await imageFiles.writeBase64('tiles.jpg', btoa('new'));

    expect(await new File(Paths.document, 'images', 'tiles.jpg').text()).toBe('new');
  });

  test('a removed file is gone', async () => {
    await imageFiles.writeBase64('tiles.jpg', 'AAAA');

    imageFiles.remove('tiles.jpg');

    expect(imageFiles.list()).toEqual([]);
  });

  test('a name with a path in it stays inside the folder', async () => {
    await imageFiles.writeBase64('../tiles.jpg', 'AAAA');

    expect(Paths.document.list().map(({ name }) => name)).toEqual(['images']);
  });

  test('a photo outlives an emptied cache and a moved documents folder', async () => {
    userPicks(1);
    const [{ fileName }] = await picker.pick(1);
    const moved = new Directory('file:///updated/document');
    moved.create({ intermediates: true });

    empty(Paths.cache);
    await new Directory(Paths.document, 'images').move(moved);
    const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
    const uri = imageFiles.uriOf(fileName);
    documents.mockRestore();

    expect(uri).toBe(`file:///updated/document/images/${fileName}`);
    expect(await new File(uri).base64()).toBe('AAAA');
  });
});
