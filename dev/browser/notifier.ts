import { createFakeNotifier } from '@/test/fakes/notifier';
import type { Notifier } from '@/types/notifications.types';

/**
 * A browser cannot schedule notifications, so they are only held. With `?notifications=denied` the
 * prompt is refused, and the banner's link stands in for allowing them in system settings.
 * In the console, `ringReminder().press('done')` answers the soonest, as does `'oneMoreDay'`.
 */
export function createBrowserNotifier(): Notifier {
  const isDenied = new URLSearchParams(location.search).get('notifications') === 'denied';
  const notifier = createFakeNotifier({
    permission: isDenied ? 'askable' : 'granted',
    answer: 'denied',
    ringsOnTime: !isDenied,
  });
  Object.assign(globalThis, { ringReminder: notifier.ring });

  return {
    ...notifier,
    async openSettings() {
      notifier.setPermission('granted');
      // The app reads the permission again when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
