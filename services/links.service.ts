import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Share } from 'react-native';

import type { Links } from '@/types/sharing.types';

export const phoneLinks: Links = {
  watch(listener) {
    function deliver(url: string) {
      // Both platforms keep the latest URL, warm ones too, and would give it to the next watcher.
      clearInitialURL();
      listener(url);
    }

    const subscription = addEventListener('url', ({ url }) => deliver(url));
    const waiting = getLinkingURL();
    if (waiting) deliver(waiting);
    return () => subscription.remove();
  },

  async shareText(text) {
    // Android ignores `url`, so a link goes as the message.
    const { action } = await Share.share({ message: text });
    return action !== Share.dismissedAction;
  },
};
