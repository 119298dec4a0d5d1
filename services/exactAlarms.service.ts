import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { expo } from '@/app.json';
import type { Notifier } from '@/types/notifications.types';

const ANDROID_14 = 34;
const KEY = 'exactAlarms.allowed';

/**
 * From Android 14 a reminder can be an hour late until the user allows exact alarms.
 * expo-notifications 57 cannot read that setting, so the user's answer is remembered: in the secure
 * store, which like the setting is left out of backups.
 */
export const exactAlarms: Pick<Notifier, 'ringsOnTime' | 'requestRingingOnTime'> = {
  async ringsOnTime() {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_14) return true;
    return (await SecureStore.getItemAsync(KEY)) !== null;
  },

  async requestRingingOnTime() {
    const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${expo.android.package}`,
    });
    if (resultCode === ResultCode.Success) await SecureStore.setItemAsync(KEY, 'true');
  },
};
