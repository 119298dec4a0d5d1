import { createStore } from 'zustand/vanilla';

import { localDay, localMoment } from '@/planning/dates/days';
import type { Day } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';

interface TodayState {
  today: Day;
  /** Keeps it true at midnight and on return to the app, until the returned function is called. */
  watch(): () => void;
}

export function createTodayStore(device: Device) {
  const readClock = () => localDay(new Date(device.now()));

  return createStore<TodayState>((set) => ({
    today: readClock(),

    watch() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function refresh() {
        const today = readClock();
        set({ today });
        clearTimeout(timer);
        timer = setTimeout(refresh, localMoment(today + 1, 0).getTime() - device.now());
      }
      refresh();
      const stop = device.watchForeground(refresh);
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
  }));
}
