import { fromUint8Array, toUint8Array } from 'js-base64';

import { shrinkPhoto, type PixelSize } from '@/services/photoShrinking.service';
import type { ImageFiles, PhotoPicker } from '@/types/photos.types';

const KEY_PREFIX = 'image-file:';
const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** Keeps images in `localStorage`, which holds about a dozen at full size. */
export function createBrowserImageFiles(): ImageFiles {
  const read = (fileName: string) => localStorage.getItem(KEY_PREFIX + fileName);

  const imageFiles: ImageFiles = {
    uriOf: (fileName) => JPEG_URI_PREFIX + (read(fileName) ?? ''),
    exists: (fileName) => read(fileName) !== null,
    async readBase64(fileName) {
      const data = read(fileName);
      if (data === null) throw new Error(`No such file: ${fileName}`);
      return data;
    },
    writeBase64: async (fileName, data) => localStorage.setItem(KEY_PREFIX + fileName, data),
    readBytes: async (fileName) => toUint8Array(await imageFiles.readBase64(fileName)),
    writeBytes: (fileName, bytes) => imageFiles.writeBase64(fileName, fromUint8Array(bytes)),
    list: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    remove: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  };
  return imageFiles;
}

function chooseImages(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = true;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function encodeJpeg(bitmap: ImageBitmap, size: PixelSize, quality: number) {
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', quality).slice(JPEG_URI_PREFIX.length);
}

export function createBrowserPhotoPicker(imageFiles: ImageFiles): PhotoPicker {
  async function keep(file: File) {
    const bitmap = await createImageBitmap(file);
    const { base64, ...size } = await shrinkPhoto(bitmap, (target, quality) =>
      encodeJpeg(bitmap, target, quality),
    );
    const fileName = `${crypto.randomUUID()}.jpg`;
    await imageFiles.writeBase64(fileName, base64);
    return { fileName, ...size };
  }

  return { pick: async (limit) => Promise.all((await chooseImages()).slice(0, limit).map(keep)) };
}
