import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { ZOOMS, type Zoom } from '@/constants/chart';
import type { ViewMode } from '@/constants/viewModes';
import { readCached, writeCached } from '@/services/cache.service';
import type { KeyValueStore } from '@/types/storage.types';

const ZOOMS_KEY = 'zooms';
const zoomsSchema = z.array(z.tuple([z.string(), z.enum(ZOOMS.map(({ value }) => value))]));

/** How a project is being looked at. Only the zoom outlasts a run of the app. */
export interface View {
  mode: ViewMode;
  zoom: Zoom;
  showsCriticalPath: boolean;
  /** The task last touched. */
  selectedId: string | null;
  /** A row that the chart should scroll to. */
  revealId: string | null;
  /** The predecessor of a link whose other task has yet to be tapped. */
  linkFromId: string | null;
}

const FIRST_VIEW: View = {
  mode: 'gantt',
  zoom: 'day',
  showsCriticalPath: false,
  selectedId: null,
  revealId: null,
  linkFromId: null,
};

interface ViewsState {
  byProject: Record<string, View>;
  readZooms(): Promise<void>;
  change(projectId: string, fields: Partial<View>): void;
}

export function viewOf(state: ViewsState, projectId: string): View {
  return state.byProject[projectId] ?? FIRST_VIEW;
}

export function createViewsStore(keyValue: KeyValueStore) {
  return createStore<ViewsState>((set, get) => ({
    byProject: {},

    async readZooms() {
      const zooms = (await readCached(keyValue, ZOOMS_KEY, zoomsSchema)) ?? [];
      set({
        byProject: Object.fromEntries(zooms.map(([id, zoom]) => [id, { ...FIRST_VIEW, zoom }])),
      });
    },

    change(projectId, fields) {
      const byProject = {
        ...get().byProject,
        [projectId]: { ...viewOf(get(), projectId), ...fields },
      };
      set({ byProject });
      if (!fields.zoom) return;
      const zooms = Object.entries(byProject).map(([id, { zoom }]) => [id, zoom]);
      void writeCached(keyValue, ZOOMS_KEY, zooms);
    },
  }));
}
