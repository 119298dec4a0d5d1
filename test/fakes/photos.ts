import type { ImageFiles, PhotoPicker } from '@/types/photos.types';

export function createFakeImageFiles(files = new Map<string, string>()) {
  const imageFiles: ImageFiles = {
    uriOf: (fileName) => `file:///documents/images/${fileName}`,
    exists: (fileName) => files.has(fileName),
    async readBase64(fileName) {
      const data = files.get(fileName);
      if (data === undefined) throw new Error(`No such file: ${fileName}`);
      return data;
    },
    writeBase64: async (fileName, data) => void files.set(fileName, data),
    readBytes: async (fileName) => Buffer.from(await imageFiles.readBase64(fileName), 'base64'),
    writeBytes: (fileName, bytes) =>
      imageFiles.writeBase64(fileName, Buffer.from(bytes).toString('base64')),
    list: () => [...files.keys()],
    remove: (fileName) => void files.delete(fileName),
  };

  return { ...imageFiles, files };
}

export function createFakePhotoPicker(imageFiles: ImageFiles) {
  const limits: number[] = [];
  let choice: number | Error = 1;

  async function savePhoto() {
    const fileName = `${crypto.randomUUID()}.jpg`;
    await imageFiles.writeBase64(fileName, btoa(`photo ${fileName}`));
    return { fileName, width: 1600, height: 1200 };
  }

  const picker: PhotoPicker = {
    async pick(limit) {
      limits.push(limit);
      if (choice instanceof Error) throw choice;
      return Promise.all(Array.from({ length: Math.min(choice, limit) }, savePhoto));
    },
  };

  return {
    ...picker,
    /** The limit of each pick so far. */
    limits,
    /** How many photos the user picks from now on (0 cancels), or the error that picking throws. */
    willPick(next: number | Error) {
      choice = next;
    },
  };
}
