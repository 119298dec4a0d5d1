import { refuseLargeFile } from '@/formats/envelope/size';
import { PlanError } from '@/planning/planError';
import type { Files, OutgoingFile } from '@/types/sharing.types';

function download({ name, mimeType, text }: OutgoingFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Sharing and saving both download the file. */
export const browserFiles: Files = {
  share: async (file) => download(file),

  async save(file) {
    download(file);
    return file.name;
  },

  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    refuseLargeFile(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async open() {
    throw new PlanError('A browser cannot open a file by its address. Pick it under Import.');
  },
};
