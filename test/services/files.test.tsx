import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from '@/services/files.service';
import { newId } from '@/test/support/builders';

// The file system is Expo's own in-memory one.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const plan = { name: 'Flat #2.json', mimeType: 'application/json', text: '{"name":"基礎"}' };
const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync');

function aFolder(name = newId()): Directory {
  const folder = new Directory(Paths.document, name);
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

function aFile(folder: Directory, name: string, text: string): File {
  const file = new File(folder, name);
  file.write(text);
  return file;
}

test('the share sheet gets the latest text under a readable name', async () => {
  await phoneFiles.share({ ...plan, text: 'an earlier and longer export' });
  await phoneFiles.share(plan);

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(new File(uri).name).toBe('Flat #2.json');
  expect(await new File(uri).text()).toBe('{"name":"基礎"}');
  expect(options).toMatchObject({ mimeType: 'application/json' });
});

describe('Save to Files', () => {
  const kitchen = { ...plan, name: 'Kitchen.json' };

  test('writes into the picked folder', async () => {
    const folder = aFolder();
    pickFolder.mockResolvedValue(folder);

    expect(await phoneFiles.save(kitchen)).toBe('Kitchen.json');
    expect(await new File(folder, 'Kitchen.json').text()).toBe(plan.text);
  });

  test('leaves a file of the same name as it was', async () => {
    const folder = aFolder();
    const earlier = aFile(folder, 'Kitchen.json', 'last week');
    pickFolder.mockResolvedValue(folder);

    expect(await phoneFiles.save(kitchen)).toBe('Kitchen (2).json');
    expect(await earlier.text()).toBe('last week');
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'takes %s as a cancel',
    async (code) => {
      pickFolder.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

      expect(await phoneFiles.save(kitchen)).toBeNull();
    },
  );

  test('passes on any other failure of the picker', async () => {
    pickFolder.mockRejectedValue(new Error('No activity'));

    await expect(phoneFiles.save(kitchen)).rejects.toThrow('No activity');
  });

  test('leaves no file behind when writing fails', async () => {
    const folder = aFolder();
    pickFolder.mockResolvedValue(folder);
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('The disk is full');
    });

    await expect(phoneFiles.save(kitchen)).rejects.toThrow('The disk is full');
    expect(folder.list()).toEqual([]);
  });
});

describe('receiving', () => {
  test('a picked file of any type gives its shown name and its bytes', async () => {
    const { uri } = aFile(aFolder(), '1042', 'abc');
    const assets = [{ name: 'Kitchen.json', uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await phoneFiles.pick()).toEqual({
      name: 'Kitchen.json',
      bytes: Uint8Array.of(97, 98, 99),
    });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('closing the picker gives nothing', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneFiles.pick()).toBeNull();
  });

  test('the copy that iOS puts in the Inbox is read and removed', async () => {
    const copy = aFile(aFolder('Inbox'), 'My plan.json', 'a');

    expect(await phoneFiles.open(copy.uri)).toEqual({
      name: 'My plan.json',
      bytes: Uint8Array.of(97),
    });
    expect(copy.exists).toBe(false);
  });

  test("a file in someone else's Inbox folder is left in place", async () => {
    const original = aFile(aFolder('Mail/Inbox'), 'Kitchen.json', 'a');

    await phoneFiles.open(original.uri);

    expect(original.exists).toBe(true);
  });

  test('a file over 25 MB is refused unread', async () => {
    const large = new File(aFolder(), 'Film.mov');
    large.write(new Uint8Array(25 * 2 ** 20 + 1));
    const read = jest.spyOn(File.prototype, 'bytes').mockClear();

    await expect(phoneFiles.open(large.uri)).rejects.toThrow('Files can be up to 25 MB');
    expect(read).not.toHaveBeenCalled();
  });
});
