import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/types/sharing.types';

export const phoneClipboard: Clipboard = {
  read: () => getStringAsync(),

  async write(text) {
    await setStringAsync(text);
  },
};
