import type { Files, OutgoingFile } from '@/types/sharing.types';

function download({ name, mimeType, content }: OutgoingFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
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
    return file ? { name: file.name, url: URL.createObjectURL(file) } : null;
  },

  async open(url) {
    const response = await fetch(url);
    return { name: '', bytes: new Uint8Array(await response.arrayBuffer()) };
  },
};
