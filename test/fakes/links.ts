import type { Links } from '@/types/sharing.types';

export function createFakeLinks() {
  const shared: string[] = [];
  const clipboard = { text: '', reads: 0 };
  const listeners = new Set<(url: string) => void>();
  const waiting: string[] = [];
  let failure: Error | null = null;

  const links: Links = {
    watch(listener) {
      listeners.add(listener);
      for (const url of waiting.splice(0)) listener(url);
      return () => void listeners.delete(listener);
    },
    async shareText(text) {
      if (failure) throw failure;
      shared.push(text);
      return true;
    },
    async readClipboard() {
      if (failure) throw failure;
      clipboard.reads++;
      return clipboard.text;
    },
    async writeClipboard(text) {
      if (failure) throw failure;
      clipboard.text = text;
    },
  };

  return {
    ...links,
    shared,
    clipboard,
    /**
     * The system opens the app with a URL. Before the app is rendered that is a cold start, where
     * iOS gives the URL twice: as the one that launched the app, and as an event.
     */
    open(url: string) {
      if (listeners.size === 0) waiting.push(url, url);
      for (const listener of listeners) listener(url);
    },
    /** Sharing and the clipboard throw this until it is set to null. */
    failWith(error: Error | null) {
      failure = error;
    },
  };
}
