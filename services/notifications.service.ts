import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { REMINDER_BUTTONS } from '@/constants/reminders';
import { exactAlarms } from '@/services/exactAlarms.service';
import type { Notifier } from '@/types/notifications.types';
import { logError } from '@/utils/log';

const CHANNEL_ID = 'reminders';
const ANSWERABLE_CATEGORY = 'taskDue';

const targetSchema = z.object({ projectId: z.string(), taskId: z.string() });

async function makeChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Task reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function makeButtons() {
  const actions = REMINDER_BUTTONS.map(({ answer, title }) => ({
    identifier: answer,
    buttonTitle: title,
    // The types call this the default, but iOS opens the app only when it is given.
    options: { opensAppToForeground: true },
  }));
  await Notifications.setNotificationCategoryAsync(ANSWERABLE_CATEGORY, actions);
}

export function createNotifier(): Notifier {
  return {
    ...exactAlarms,

    async prepare() {
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      await makeChannel();
      await makeButtons();
    },

    async permission() {
      const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
      const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
      if (status === 'granted' || isProvisional) return 'granted';
      // From Android 13 the status is `denied` even before the user has been asked.
      return canAskAgain ? 'askable' : 'denied';
    },

    async requestPermission() {
      // Android 13 shows its prompt only to an app that has a channel.
      await makeChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    openSettings: () => Linking.openSettings(),

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireAt: Number(content.data?.fireAt),
      }));
    },

    async schedule({ id, fireAt, title, body, isAnswerable, projectId, taskId }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS keeps a date as an interval, so only the data can say later when it fires.
        content: {
          title,
          body,
          sound: true,
          data: { projectId, taskId, fireAt },
          ...(isAnswerable && { categoryIdentifier: ANSWERABLE_CATEGORY }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    watchTaps(listener) {
      function report(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const { identifier, content } = response.notification.request;
        const target = targetSchema.safeParse(content.data);
        if (!target.success) return;
        const answer = REMINDER_BUTTONS.find(
          (each) => each.answer === response.actionIdentifier,
        )?.answer;
        if (!answer) return listener(target.data);

        // Android takes a notification away after a tap on it, but not after a tap on its button.
        Notifications.dismissNotificationAsync(identifier).catch((error) =>
          logError('reminder dismissal', error),
        );
        listener({
          ...target.data,
          button: { answer, ringId: `${identifier}@${content.data?.fireAt}` },
        });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      const launchingTap = Notifications.getLastNotificationResponse();
      if (launchingTap) report(launchingTap);
      return () => subscription.remove();
    },
  };
}
