import { randomBytes } from 'node:crypto';

import { pick, saveDocuments } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { zipSync } from 'fflate';

import { phoneFiles } from '@/services/files.service';
import { newId } from '@/test/support/builders';

// The file system is Expo's own in-memory one.
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const plan = { name: 'Flat #2.json', mimeType: 'application/json', content: '{"name":"基礎"}' };
const CANCELLED = { code: 'OPERATION_CANCELED' };
const DOWNLOAD_URL =
  'content://com.android.providers.downloads.documents/document/msf%3A1000012345';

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
  await phoneFiles.share({ ...plan, content: 'an earlier and longer export' });
  await phoneFiles.share(plan);

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(new File(uri).name).toBe('Flat #2.json');
  expect(await new File(uri).text()).toBe('{"name":"基礎"}');
  expect(options).toMatchObject({ mimeType: 'application/json' });
});

describe('Save to Files', () => {
  function dialogSaves(outcome: object) {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ uri: DOWNLOAD_URL, name: null, error: null, ...outcome }]);
  }

  test("hands the system's save dialog the whole file and its name", async () => {
    dialogSaves({});

    await phoneFiles.save(plan);

    const [{ sourceUris, ...options }] = jest.mocked(saveDocuments).mock.lastCall!;
    expect(await new File(sourceUris[0]).text()).toBe(plan.content);
    expect(options).toEqual({ fileName: plan.name, mimeType: plan.mimeType, copy: true });
  });

  test('gives the name that the user chose', async () => {
    dialogSaves({ name: 'Flat (1).json' });

    expect(await phoneFiles.save(plan)).toBe('Flat (1).json');
  });

  test('gives nothing when the dialog is closed', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLED);

    expect(await phoneFiles.save(plan)).toBeNull();
  });

  test('passes on any other failure of the dialog', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(new Error('No activity'));

    await expect(phoneFiles.save(plan)).rejects.toThrow('No activity');
  });

  test('fails when Android reports a failed copy inside its result', async () => {
    dialogSaves({ error: 'No data was copied to the destination file' });

    await expect(phoneFiles.save(plan)).rejects.toThrow('No data was copied');
  });
});

describe('receiving', () => {
  test('a picked file gives its shown name and its URL', async () => {
    const { uri } = aFile(aFolder(), '1042', 'abc');
    jest.mocked(pick).mockResolvedValue([{ name: 'Kitchen.json', uri }]);

    expect(await phoneFiles.pick()).toEqual({ name: 'Kitchen.json', url: uri });
  });

  test('closing the picker gives nothing', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLED);

    expect(await phoneFiles.pick()).toBeNull();
  });

  test("the id at the end of a content URL is not taken for the file's name", async () => {
    jest.spyOn(File.prototype, 'bytes').mockResolvedValueOnce(Uint8Array.of(97));

    expect(await phoneFiles.open(DOWNLOAD_URL)).toEqual({ name: '', bytes: Uint8Array.of(97) });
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

  test('a backup over 25 MB is read whole', async () => {
    const zip = zipSync(
      { 'Spanwise backup/images/a.jpg': randomBytes(26 * 2 ** 20) },
      { level: 0 },
    );
    const large = new File(aFolder(), 'Backup.zip');
    large.write(zip);

    const { bytes } = await phoneFiles.open(large.uri);

    expect(Buffer.compare(bytes, zip)).toBe(0);
  });
});
