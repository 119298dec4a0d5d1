import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { refuseLargeFile } from '@/formats/envelope/size';
import { unusedFileName } from '@/formats/fileName';
import type { Files } from '@/types/sharing.types';

/** Closing the folder picker rejects, with one code on iOS and another on Android. */
const CANCEL_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Null when a native dialog rejects with one of the codes that mean the user closed it. */
export async function unlessCancelled<T>(dialog: Promise<T>, codes: string[]): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (codes.includes(Object(error).code)) return null;
    throw error;
  }
}

/** It stays in the cache after sharing, because on Android the other app reads it later. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** For "Open with", iOS leaves a copy in the app's Inbox. Its path may begin with /private. */
function isInboxCopy(file: File): boolean {
  return file.uri.includes(`${Paths.document.uri.replace('file://', '')}Inbox/`);
}

async function readBytes(file: File): Promise<Uint8Array> {
  try {
    refuseLargeFile(file.size);
    return await file.bytes();
  } finally {
    if (isInboxCopy(file) && file.exists) file.delete();
  }
}

export const phoneFiles: Files = {
  async share({ name, mimeType, text }) {
    const file = outgoingFile(name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async save({ name, mimeType, text }) {
    const folder = await unlessCancelled(Directory.pickDirectoryAsync(), CANCEL_CODES);
    if (!folder) return null;
    const takenNames = folder.list().map((entry) => entry.name);
    const freeName = unusedFileName(name, takenNames);
    const file = folder.createFile(freeName, mimeType);
    try {
      file.write(text);
    } catch (error) {
      // Half a file would pass for a backup.
      file.delete();
      throw error;
    }
    return freeName;
  },

  async pick() {
    // Any type, because Android filters on whatever type the file's provider claims. No copy,
    // because a video picked by mistake would be copied whole before it was refused.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ name, uri }] = assets;
    return { name, bytes: await readBytes(new File(uri)) };
  },

  async open(url) {
    const file = new File(url);
    return { name: file.name, bytes: await readBytes(file) };
  },
};
