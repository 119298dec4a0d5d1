import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { Weekday, getCalendars, getLocales } from 'expo-localization';
import { fromUint8Array } from 'js-base64';
import { AppState } from 'react-native';

import type { Device, HapticCue } from '@/types/device.types';
import { logError } from '@/utils/log';

const HAPTICS: Record<HapticCue, () => Promise<void>> = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createDevice(): Device {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    locale: locale.languageTag,
    country: locale.regionCode,
    weekStart: calendar.firstWeekday === Weekday.SUNDAY ? 0 : 1,
    uses24HourClock: calendar.uses24hourClock,
    now: () => Date.now(),
    newId: () => randomUUID(),
    async sha256(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
      return fromUint8Array(new Uint8Array(hash));
    },
    // A computer or a tablet may have nothing to vibrate.
    haptic: (cue) => void HAPTICS[cue]().catch((error) => logError('haptics', error)),
    watchForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
