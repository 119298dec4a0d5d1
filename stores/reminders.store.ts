import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isSchedulable, wantedNotifications } from '@/planning/reminders';
import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsStore } from '@/stores/projects.store';
import type { Device } from '@/types/device.types';
import type {
  NotificationPermission,
  Notifier,
  PendingNotification,
} from '@/types/notifications.types';
import { logError } from '@/utils/log';

/** An edit is painted before any of this work, and a burst of edits shares one pass. */
const RECONCILE_DELAY_MS = 200;

interface RemindersOptions {
  notifier: Notifier;
  projects: ProjectsStore;
  loading: LoadingStore;
  device: Pick<Device, 'now' | 'watchForeground'>;
}

interface RemindersState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  ringsOnTime: boolean;
  /** For when a reminder is added. Prompts at most once in a run of the app. */
  askPermission(): Promise<void>;
  /** For the banner: prompts while the system still will, and otherwise opens its settings. */
  allowNotifications(): Promise<void>;
  allowRingingOnTime(): Promise<void>;
  /** Makes the pending notifications the wanted ones, after any pass under way. Never rejects. */
  reconcile(): Promise<void>;
  /** Reconciles after every change and return to the app until the returned function is called. */
  watch(): () => void;
}

/** What a failed call leaves undone still differs from what is wanted, so the next pass does it. */
function leaveForNextPass(error: unknown) {
  logError('reminders', error);
}

export function createRemindersStore({ notifier, projects, loading, device }: RemindersOptions) {
  let held: Map<string, PendingNotification> | undefined;
  let passes = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasAsked = false;

  /**
   * These have no text, so none equals a wanted notification and the first pass schedules all again.
   * It has to: a force-stop on Android clears the alarms and leaves them listed.
   */
  async function heldAtLaunch() {
    await notifier.prepare();
    return new Map((await notifier.pending()).map((pending) => [pending.id, pending]));
  }

  async function updateScheduler(isGranted: boolean) {
    const pending = (held ??= await heldAtLaunch());
    const now = device.now();
    const wanted = isGranted
      ? wantedNotifications(Object.values(projects.getState().loaded), now)
      : [];
    const wantedIds = new Set(wanted.map(({ id }) => id));

    for (const { id, fireAt } of [...pending.values()]) {
      if (wantedIds.has(id)) continue;
      // One that is due is left to arrive, which on Android can take an hour.
      if (!isSchedulable(fireAt, now)) pending.delete(id);
      else await notifier.cancel(id).then(() => pending.delete(id), leaveForNextPass);
    }
    for (const notification of wanted) {
      if (shallow(pending.get(notification.id), notification)) continue;
      await notifier
        .schedule(notification)
        .then(() => pending.set(notification.id, notification), leaveForNextPass);
    }
  }

  function enqueue(work: () => Promise<void>) {
    passes = passes.then(work).catch(leaveForNextPass);
    return passes;
  }

  function stopTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  return createStore<RemindersState>((set, get) => {
    async function readPermission() {
      set({ permission: await notifier.permission() });
      set({ ringsOnTime: await notifier.ringsOnTime() });
    }

    function recheckPermission() {
      void enqueue(readPermission);
      return get().reconcile();
    }

    async function prompt() {
      hasAsked = true;
      await notifier.requestPermission().catch((error) => {
        logError('notification permission', error);
        hasAsked = false;
      });
      await recheckPermission();
    }

    function reconcileSoon() {
      timer ??= setTimeout(get().reconcile, RECONCILE_DELAY_MS);
    }

    return {
      permission: null,
      ringsOnTime: true,

      async askPermission() {
        if (!hasAsked && get().permission !== 'granted') await prompt();
      },

      allowNotifications: () =>
        get().permission === 'askable' ? prompt() : notifier.openSettings(),

      async allowRingingOnTime() {
        await notifier.requestRingingOnTime().catch((error) => logError('exact alarms', error));
        // An alarm stays inexact until it is set again, as all are at launch.
        void enqueue(async () => (held = undefined));
        await recheckPermission();
      },

      reconcile() {
        stopTimer();
        return enqueue(async () => {
          // Sooner, the reminders of projects not yet read would be cancelled.
          if (loading.getState().stage !== 'complete') return;
          if (get().permission === null) await readPermission();
          await updateScheduler(get().permission === 'granted');
        });
      },

      watch() {
        const stops = [
          stopTimer,
          projects.subscribe(reconcileSoon),
          loading.subscribe(() => void get().reconcile()),
          // Leaving counts too, since a timer may never run in the background.
          device.watchForeground(() => void recheckPermission()),
        ];
        void get().reconcile();
        return () => stops.forEach((stop) => stop());
      },
    };
  });
}
