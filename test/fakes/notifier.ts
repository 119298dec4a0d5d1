import type {
  NotificationPermission,
  NotificationTap,
  NotificationTarget,
  Notifier,
  ReminderAnswer,
  ReminderNotification,
} from '@/types/notifications.types';

interface Options {
  permission?: NotificationPermission;
  /** What the user says to the prompt. */
  answer?: 'granted' | 'denied';
  ringsOnTime?: boolean;
}

/** Like Android 14: it prompts a second time after a refusal, and is late unless allowed. */
export function createFakeNotifier({
  permission = 'askable',
  answer = 'granted',
  ringsOnTime = false,
}: Options = {}) {
  const held = new Map<string, ReminderNotification>();
  const calls: ('request' | 'openSettings' | 'pending' | 'schedule' | 'cancel')[] = [];
  const listeners = new Set<(tap: NotificationTap) => void>();
  let unheardTaps: NotificationTap[] = [];
  const lateIds = new Set<string>();
  let promptsLeft = 2;
  let failuresLeft = 0;

  /** What is pending, soonest first. */
  const scheduled = () => [...held.values()].sort((a, b) => a.fireAt - b.fireAt);

  function callScheduler(call: 'pending' | 'schedule' | 'cancel') {
    calls.push(call);
    if (failuresLeft-- > 0) throw new Error('The scheduler failed');
  }

  /** Of the taps before anything listens, the system keeps only the last. */
  function deliver(...reports: NotificationTap[]) {
    if (listeners.size === 0) unheardTaps = reports;
    for (const tap of reports) listeners.forEach((listener) => listener(tap));
  }

  const notifier: Notifier = {
    prepare: async () => {},
    permission: async () => permission,
    async requestPermission() {
      calls.push('request');
      if (permission !== 'askable') return;
      if (answer === 'granted' || --promptsLeft === 0) permission = answer;
    },
    openSettings: async () => void calls.push('openSettings'),
    ringsOnTime: async () => ringsOnTime,
    requestRingingOnTime: async () => void (ringsOnTime = true),
    async pending() {
      callScheduler('pending');
      return [...held.values()].map(({ id, fireAt }) => ({ id, fireAt }));
    },
    async schedule(notification) {
      callScheduler('schedule');
      held.set(notification.id, notification);
      if (ringsOnTime) lateIds.delete(notification.id);
      else lateIds.add(notification.id);
    },
    async cancel(id) {
      callScheduler('cancel');
      held.delete(id);
    },
    watchTaps(listener) {
      listeners.add(listener);
      for (const tap of unheardTaps.splice(0)) listener(tap);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...notifier,
    calls,
    scheduled,
    /** What is pending and was scheduled before ringing on time was allowed. */
    late: () => [...held.values()].filter(({ id }) => lateIds.has(id)),
    /** As the user would in system settings. */
    setPermission(next: NotificationPermission) {
      permission = next;
    },
    failNextCalls(count: number) {
      failuresLeft = count;
    },
    /** A tap before anything listens is the one that launches the app. */
    tap: ({ projectId, taskId }: NotificationTarget) => deliver({ projectId, taskId }),
    /**
     * Rings the soonest notification. Its buttons can be pressed again and again, as on Android
     * until it is dismissed, and each press is reported twice, as one can be during a launch.
     */
    ring() {
      const [{ id, fireAt, isAnswerable, projectId, taskId }] = scheduled();
      held.delete(id);
      return {
        press(answer: ReminderAnswer) {
          if (!isAnswerable) throw new Error('This notification has no buttons');
          const tap = { projectId, taskId, button: { answer, ringId: `${id}@${fireAt}` } };
          deliver(tap, { ...tap });
        },
      };
    },
  };
}
