import { createStore } from 'zustand/vanilla';

import type { ProjectStorage } from '@/services/projectStorage.service';
import { newestFirst, type ProjectsStore } from '@/stores/projects.store';
import type { RecentlyDeletedStore } from '@/stores/recentlyDeleted.store';
import type { Project } from '@/types/project.types';
import type { UnreadableProject } from '@/types/storage.types';
import { logError } from '@/utils/log';

interface LoadingOptions {
  storage: ProjectStorage;
  projects: ProjectsStore;
  recentlyDeleted: RecentlyDeletedStore;
  readDeviceId(): Promise<string>;
  /** Awaited before each project that is read in the background, so that the screen stays live. */
  pauseForDrawing?(): Promise<void>;
}

export interface LoadingState {
  /** `listed` is enough to show the Project List. `complete` means every project has been tried. */
  stage: 'starting' | 'failed' | 'listed' | 'complete';
  unreadable: UnreadableProject[];
  loadList(): Promise<void>;
  /** Gives null for a project that is gone or unreadable. */
  loadProject(projectId: string): Promise<Project | null>;
  loadRest(): Promise<void>;
  discardUnreadable(projectId: string): Promise<void>;
}

export type LoadingStore = ReturnType<typeof createLoadingStore>;

/** Fills the projects store from storage: first the summaries, then each project in full. */
export function createLoadingStore(options: LoadingOptions) {
  const { storage, projects, recentlyDeleted, readDeviceId, pauseForDrawing } = options;
  const underWay = new Map<string, Promise<Project | null>>();

  return createStore<LoadingState>((set, get) => {
    const otherUnreadable = (projectId: string) =>
      get().unreadable.filter(({ id }) => id !== projectId);
    const findListed = (projectId: string) =>
      [...projects.getState().summaries, ...get().unreadable].find(({ id }) => id === projectId);

    async function read(projectId: string): Promise<Project | null> {
      const project = await storage.load(projectId).catch((error) => {
        logError('project load', error);
        return null;
      });
      underWay.delete(projectId);
      const listed = findListed(projectId);
      if (!listed) return null;

      if (project) {
        projects.getState().put(project);
        if (otherUnreadable(projectId).length < get().unreadable.length) {
          set({ unreadable: otherUnreadable(projectId) });
        }
      } else {
        set({ unreadable: [...otherUnreadable(projectId), { id: projectId, name: listed.name }] });
        projects.getState().remove(projectId);
      }
      return project;
    }

    return {
      stage: 'starting',
      unreadable: [],

      async loadList() {
        try {
          const [deviceId, { summaries, deleted, unreadable }] = await Promise.all([
            readDeviceId(),
            storage.list(),
          ]);
          projects.setState({ deviceId, summaries: summaries.sort(newestFirst) });
          recentlyDeleted.setState({ deleted });
          set({ stage: 'listed', unreadable });
        } catch (error) {
          logError('project list', error);
          set({ stage: 'failed' });
        }
      },

      async loadProject(projectId) {
        const loaded = projects.getState().loaded[projectId];
        if (loaded || !findListed(projectId)) return loaded ?? null;
        const reading = underWay.get(projectId) ?? read(projectId);
        underWay.set(projectId, reading);
        return reading;
      },

      async loadRest() {
        if (get().stage !== 'listed') return;
        for (const { id } of projects.getState().summaries) {
          await pauseForDrawing?.();
          await get().loadProject(id);
        }
        set({ stage: 'complete' });
      },

      async discardUnreadable(projectId) {
        await storage.erase(projectId);
        set({ unreadable: otherUnreadable(projectId) });
      },
    };
  });
}
