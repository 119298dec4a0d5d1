import type { Links } from '@/types/sharing.types';

export function createFakeLinks() {
  const shared: string[] = [];
  const listeners = new Set<(url: string) => void>();
  const waiting: string[] = [];

  const links: Links = {
    watch(listener) {
      listeners.add(listener);
      for (const url of waiting.splice(0)) listener(url);
      return () => void listeners.delete(listener);
    },
    async shareText(text) {
      shared.push(text);
      return true;
    },
  };

  return {
    ...links,
    shared,
    /**
     * The system opens the app with a URL. Before the app is rendered that is a cold start, where
     * iOS gives the URL twice: as the one that launched the app, and as an event.
     */
    open(url: string) {
      if (listeners.size === 0) waiting.push(url, url);
      for (const listener of listeners) listener(url);
    },
  };
}
