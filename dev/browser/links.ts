import type { Links } from '@/types/sharing.types';

/** Takes the link off the page's address, so that a reload does not deliver it again. */
function takeIncomingUrl(): string | null {
  const address = new URL(window.location.href);
  const opened = address.searchParams.get('open');
  if (!opened && !address.hash) return null;

  const url = `${opened ?? 'spanwise://import'}${address.hash}`;
  address.searchParams.delete('open');
  address.hash = '';
  window.history.replaceState(null, '', address);
  return url;
}

/** `#<payload>` or `?open=<url>` on the page's address is an incoming link. Sharing copies. */
export const browserLinks: Links = {
  watch(listener) {
    function deliver() {
      const url = takeIncomingUrl();
      if (url) listener(url);
    }

    window.addEventListener('hashchange', deliver);
    deliver();
    return () => window.removeEventListener('hashchange', deliver);
  },
  shareText: (text) => navigator.clipboard.writeText(text).then(() => true),
};
