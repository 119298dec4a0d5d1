import type { Files, IncomingFile, OutgoingFile } from '@/types/sharing.types';

type Content = string | Uint8Array;

function incoming(content: Content): IncomingFile {
  return {
    name: '',
    bytes: typeof content === 'string' ? new TextEncoder().encode(content) : content,
  };
}

export function createFakeFiles() {
  const shared: OutgoingFile[] = [];
  const saved: OutgoingFile[] = [];
  const offered = new Map<string, IncomingFile>();
  let picked: Awaited<ReturnType<Files['pick']>> = null;
  let isSaveCancelled = false;
  let failure: Error | null = null;

  const files: Files = {
    async share(file) {
      if (failure) throw failure;
      shared.push(file);
    },
    async save(file) {
      if (failure) throw failure;
      if (isSaveCancelled) return null;
      saved.push(file);
      return file.name;
    },
    async pick() {
      if (failure) throw failure;
      return picked;
    },
    async open(url) {
      const file = offered.get(url);
      if (failure || !file) throw failure ?? new Error(`No file at ${url}`);
      return file;
    },
  };

  return {
    ...files,
    shared,
    saved,
    /** The file that the user picks from now on. Until then they close the picker. */
    willPick(name: string, content: Content) {
      picked = { name, url: this.offer(content) };
    },
    willCancelSave(isCancelled = true) {
      isSaveCancelled = isCancelled;
    },
    /** Gives the URL of Android's "Open with", which tells nothing of the file's name. */
    offer(content: Content): string {
      const url = `content://com.android.providers.downloads.documents/document/msf%3A${1000012345 + offered.size}`;
      offered.set(url, incoming(content));
      return url;
    },
    /** Every call throws this until it is set to null. */
    failWith(error: Error | null) {
      failure = error;
    },
  };
}
