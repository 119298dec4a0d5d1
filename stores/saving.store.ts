import { createStore } from 'zustand/vanilla';

import type { ProjectStorage } from '@/services/projectStorage.service';
import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsState, ProjectsStore } from '@/stores/projects.store';
import type { Device } from '@/types/device.types';
import { logError } from '@/utils/log';

/** Long enough for an edit to be painted first, and for a burst of edits to become one write. */
const SAVE_DELAY_MS = 150;
const RETRY_DELAY_MS = 5000;

interface SavingNeeds {
  storage: ProjectStorage;
  projects: ProjectsStore;
  loading: LoadingStore;
  device: Pick<Device, 'watchForeground'>;
}

interface SavingState {
  hasFailed: boolean;
  /** Writes all that is waiting, now. */
  flush(): Promise<void>;
  /** Saves every change to the projects store until the returned function is called. */
  watch(): () => void;
}

export function createSavingStore({ storage, projects, loading, device }: SavingNeeds) {
  const waiting = new Set<string>();
  let writes = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SavingState>((set, get) => {
    function flushIn(delay: number) {
      timer ??= setTimeout(get().flush, delay);
    }

    async function writeWaiting() {
      let hasFailed = false;
      for (const id of [...waiting]) {
        waiting.delete(id);
        const project = projects.getState().loaded[id];
        try {
          await (project ? storage.save(project) : storage.remove(id));
        } catch (error) {
          logError('project save', error);
          waiting.add(id);
          hasFailed = true;
        }
      }
      if (hasFailed !== get().hasFailed) set({ hasFailed });
      if (hasFailed) flushIn(RETRY_DELAY_MS);
    }

    function noteChanges(now: ProjectsState, before: ProjectsState) {
      for (const id in now.loaded) if (now.loaded[id] !== before.loaded[id]) waiting.add(id);
      const kept = new Set(
        [...now.summaries, ...loading.getState().unreadable].map(({ id }) => id),
      );
      for (const { id } of before.summaries) if (!kept.has(id)) waiting.add(id);
      if (waiting.size > 0) flushIn(SAVE_DELAY_MS);
    }

    return {
      hasFailed: false,

      flush() {
        clearTimeout(timer);
        timer = undefined;
        writes = writes.then(writeWaiting);
        return writes;
      },

      watch() {
        const stopNoting = projects.subscribe(noteChanges);
        const stopFlushing = device.watchForeground(() => void get().flush());
        return () => {
          stopNoting();
          stopFlushing();
          void get().flush();
        };
      },
    };
  });
}
