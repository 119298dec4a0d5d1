import { Directory, File, Paths } from 'expo-file-system';

import type { ImageFiles } from '@/types/photos.types';

const folder = () => new Directory(Paths.document, 'images');

/** Names also come from other people's projects, so none may lead out of the folder. */
const plainName = (fileName: string) => fileName.replace(/^\.|[^\w.-]|^$/g, '_');

const fileNamed = (fileName: string) => new File(folder(), plainName(fileName));

/** Writes aside and then moves, so that a full disk cannot leave half an image in place. */
async function writeWhole(fileName: string, write: (draft: File) => unknown) {
  const draft = new File(Paths.cache, `${plainName(fileName)}.part`);
  await write(draft);
  folder().create({ idempotent: true });
  await draft.move(fileNamed(fileName), { overwrite: true });
}

export function createImageFiles(): ImageFiles {
  return {
    uriOf: (fileName) => fileNamed(fileName).uri,
    exists: (fileName) => fileNamed(fileName).exists,
    readBase64: (fileName) => fileNamed(fileName).base64(),
    writeBase64: (fileName, data) =>
      writeWhole(fileName, (draft) => draft.write(data, { encoding: 'base64' })),
    readBytes: (fileName) => fileNamed(fileName).bytes(),
    writeBytes: (fileName, bytes) => writeWhole(fileName, (draft) => draft.write(bytes)),

    list() {
      const entries = folder().exists ? folder().list() : [];
      return entries.map(({ name }) => name);
    },

    remove: (fileName) => fileNamed(fileName).delete(),
  };
}
