import { errorCodes, pick, saveDocuments } from '@react-native-documents/picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { IMPORT_LIMITS } from '@/constants/limits';
import { BYTES_TO_RECOGNISE, isBackup, checkBackupSize } from '@/formats/backup/contents';
import { checkFileSize } from '@/formats/envelope/size';
import type { Files, OutgoingFile } from '@/types/sharing.types';

const SLICE_BYTES = 4 * 2 ** 20;

/** Null when a native dialog rejects with the code that means the user closed it. */
export async function unlessCancelled<T>(dialog: Promise<T>, code: string): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (Object(error).code === code) return null;
    throw error;
  }
}

/** It stays in the cache after sharing, because on Android the other app reads it later. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

function writeToCache({ name, content }: OutgoingFile): File {
  const file = outgoingFile(name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

/** For "Open with", iOS leaves a copy in the app's Inbox. Its path may begin with /private. */
function isInboxCopy(file: File): boolean {
  return file.uri.includes(`${Paths.document.uri.replace('file://', '')}Inbox/`);
}

/**
 * Only a backup may be larger than other files. Android would run out of memory reading it in one
 * go, and cannot read another app's file in slices, so it is copied first.
 */
async function readLargeBackup(file: File): Promise<Uint8Array> {
  checkBackupSize(file.size);
  const copy = new File(Paths.cache, 'incoming.zip');
  await file.copy(copy, { overwrite: true });
  const handle = copy.open(FileMode.ReadOnly);
  try {
    if (!isBackup(handle.readBytes(BYTES_TO_RECOGNISE))) checkFileSize(file.size);
    const bytes = new Uint8Array(file.size);
    handle.offset = 0;
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      bytes.set(handle.readBytes(SLICE_BYTES), start);
    }
    return bytes;
  } finally {
    handle.close();
    copy.delete();
  }
}

async function readBytes(file: File): Promise<Uint8Array> {
  try {
    return await (file.size > IMPORT_LIMITS.fileBytes ? readLargeBackup(file) : file.bytes());
  } finally {
    if (isInboxCopy(file) && file.exists) file.delete();
  }
}

/** A `content:` URL ends in its provider's id for the file, such as `msf:1000012345`. */
function nameInUrl(file: File): string {
  return file.uri.startsWith('content:') ? '' : file.name;
}

export const phoneFiles: Files = {
  async share(file) {
    await shareAsync(writeToCache(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });
  },

  async save(file) {
    // The system's save dialog, because Android's folder picker bars Downloads.
    const dialog = saveDocuments({
      sourceUris: [writeToCache(file).uri],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    });
    const [saved] = (await unlessCancelled(dialog, errorCodes.OPERATION_CANCELED)) ?? [];
    if (!saved) return null;
    if (saved.error) throw new Error(saved.error);
    return saved.name ?? file.name;
  },

  async pick() {
    // Any type, because Android filters on whatever type the file's provider claims.
    const [picked] = (await unlessCancelled(pick(), errorCodes.OPERATION_CANCELED)) ?? [];
    if (!picked) return null;
    return { name: picked.name ?? '', url: picked.uri };
  },

  async open(url) {
    const file = new File(url);
    return { name: nameInUrl(file), bytes: await readBytes(file) };
  },
};
