import { createStore } from 'zustand/vanilla';

import type { ProjectStorage } from '@/services/projectStorage.service';
import type { ProjectsState, ProjectsStore } from '@/stores/projects.store';
import {
  findDeleted,
  type RecentlyDeletedState,
  type RecentlyDeletedStore,
} from '@/stores/recentlyDeleted.store';
import type { Device } from '@/types/device.types';
import { logError } from '@/utils/log';

/** Long enough for an edit to be painted first, and for a burst of edits to become one write. */
const SAVE_DELAY_MS = 150;
const RETRY_DELAY_MS = 5000;

interface SavingOptions {
  storage: ProjectStorage;
  projects: ProjectsStore;
  recentlyDeleted: RecentlyDeletedStore;
  device: Pick<Device, 'watchForeground'>;
}

interface SavingState {
  hasFailed: boolean;
  /** Writes all that is waiting, now. */
  flush(): Promise<void>;
  /** Saves every change and deletion until the returned function is called. */
  watch(): () => void;
}

export function createSavingStore({ storage, projects, recentlyDeleted, device }: SavingOptions) {
  const waiting = new Set<string>();
  let writes = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function write(projectId: string) {
    const project = projects.getState().loaded[projectId];
    const deleted = findDeleted(recentlyDeleted.getState(), projectId);
    if (project) await storage.save(project);
    else if (deleted?.project) await storage.saveAsDeleted(deleted.project, deleted.deletedAt);
  }

  return createStore<SavingState>((set, get) => {
    function flushIn(delay: number) {
      timer ??= setTimeout(get().flush, delay);
    }

    async function writeWaiting() {
      let hasFailed = false;
      for (const id of [...waiting]) {
        waiting.delete(id);
        try {
          await write(id);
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
      if (waiting.size > 0) flushIn(SAVE_DELAY_MS);
    }

    function noteDeletions({ deleted }: RecentlyDeletedState, before: RecentlyDeletedState) {
      for (const each of deleted) if (!before.deleted.includes(each)) waiting.add(each.summary.id);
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
        const stops = [
          projects.subscribe(noteChanges),
          recentlyDeleted.subscribe(noteDeletions),
          device.watchForeground(() => void get().flush()),
        ];
        return () => {
          for (const stop of stops) stop();
          void get().flush();
        };
      },
    };
  });
}
