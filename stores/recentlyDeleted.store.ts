import { createStore } from 'zustand/vanilla';

import { KEPT_DAYS } from '@/constants/limits';
import type { Refusal } from '@/planning/allowance';
import { localDay } from '@/planning/dates/days';
import { summarize } from '@/planning/progress/summary';
import type { ProjectStorage } from '@/services/projectStorage.service';
import type { ProjectsStore } from '@/stores/projects.store';
import type { Day } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';
import type { DeletedProject } from '@/types/storage.types';
import { logError } from '@/utils/log';

interface RecentlyDeletedOptions {
  storage: ProjectStorage;
  projects: ProjectsStore;
  device: Pick<Device, 'now' | 'watchForeground'>;
}

export interface RecentlyDeletedState {
  deleted: DeletedProject[];
  /** Takes a loaded project out of the projects store, which stops its reminders and its sync. */
  deleteProject(projectId: string): void;
  restore(projectId: string): Promise<Refusal | null>;
  erase(projectId: string): Promise<void>;
  /** Erases projects whose time is up, now and on each return to the app. Returns a way to stop. */
  watch(): () => void;
}

export type RecentlyDeletedStore = ReturnType<typeof createRecentlyDeletedStore>;

export function lastDayKept({ deletedAt }: DeletedProject): Day {
  return localDay(new Date(deletedAt)) + KEPT_DAYS.deletedProjects;
}

export function findDeleted({ deleted }: RecentlyDeletedState, projectId: string) {
  return deleted.find(({ summary }) => summary.id === projectId);
}

export function createRecentlyDeletedStore({ storage, projects, device }: RecentlyDeletedOptions) {
  return createStore<RecentlyDeletedState>((set, get) => {
    // Joining a shared project again brings it back, just as restoring it does.
    projects.subscribe(({ loaded }) => {
      const deleted = get().deleted.filter(({ summary }) => !loaded[summary.id]);
      if (deleted.length < get().deleted.length) set({ deleted });
    });

    function eraseExpired() {
      const today = localDay(new Date(device.now()));
      for (const entry of get().deleted.filter((each) => lastDayKept(each) < today)) {
        get()
          .erase(entry.summary.id)
          .catch((error) => logError('storage', error));
      }
    }

    return {
      deleted: [],

      deleteProject(projectId) {
        const project = projects.getState().loaded[projectId];
        if (!project) return;
        projects.getState().remove(projectId);
        const entry = { summary: summarize(project), deletedAt: device.now(), project };
        set({ deleted: [...get().deleted, entry] });
      },

      async restore(projectId) {
        const project = findDeleted(get(), projectId)?.project ?? (await storage.load(projectId));
        return findDeleted(get(), projectId) ? projects.getState().add(project) : null;
      },

      async erase(projectId) {
        const entry = findDeleted(get(), projectId);
        if (!entry) return;
        // It leaves the list first, or a save that is still waiting would write it again.
        set({ deleted: get().deleted.filter((other) => other !== entry) });
        try {
          await storage.erase(projectId);
        } catch (error) {
          set({ deleted: [...get().deleted, entry] });
          throw error;
        }
      },

      watch() {
        eraseExpired();
        return device.watchForeground(eraseExpired);
      },
    };
  });
}
