import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { ZOOMS } from '@/constants/chart';
import { VIEW_MODES } from '@/constants/viewModes';
import { readCached, writeCached } from '@/services/cache.service';
import type { KeyValueStore } from '@/types/storage.types';

const VIEWS_KEY = 'views';
const VERSION_1_KEY = 'zooms';
/** A pinch changes the view many times a second. */
const WRITE_DELAY_MS = 200;

const zoomSchema = z.enum(ZOOMS.map(({ value }) => value));

/** The part of a view that outlasts a run of the app. */
const rememberedSchema = z.object({
  mode: z.enum(VIEW_MODES.map(({ value }) => value)),
  /** Null until the chart has been shown. */
  zoom: zoomSchema.nullable(),
  /** The width of a day, when a pinch has left it between two zooms. */
  pinchedWidth: z.number().positive().nullable(),
  /** The date in the middle of the chart. Null until the chart has been shown. */
  middleDay: z.number().nullable(),
  /** How many rows the chart or the List has scrolled past. Null until one has been shown. */
  topRow: z.number().nullable(),
});

type Remembered = z.infer<typeof rememberedSchema>;

const viewsSchema = z.array(z.tuple([z.string(), rememberedSchema]));
const version1Schema = z.array(z.tuple([z.string(), zoomSchema.transform((zoom) => ({ zoom }))]));

/** How a project is being looked at. */
export interface View extends Remembered {
  showsCriticalPath: boolean;
  /** The task last touched. */
  selectedId: string | null;
  /** The ids of the rows ticked in Select, or null while the user is not selecting. */
  selection: string[] | null;
  /** A row that the chart or the List should scroll to. */
  revealId: string | null;
  /** The predecessor of a dependency whose other task has yet to be tapped. */
  pendingPredecessorId: string | null;
}

const FIRST_VIEW: View = {
  mode: 'gantt',
  zoom: null,
  pinchedWidth: null,
  middleDay: null,
  topRow: null,
  showsCriticalPath: false,
  selectedId: null,
  selection: null,
  revealId: null,
  pendingPredecessorId: null,
};

interface ViewsState {
  byProject: Record<string, View>;
  readCache(): Promise<void>;
  change(projectId: string, fields: Partial<View>): void;
}

export function viewOf(state: ViewsState, projectId: string): View {
  return state.byProject[projectId] ?? FIRST_VIEW;
}

export function createViewsStore(keyValue: KeyValueStore) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ViewsState>((set, get) => ({
    byProject: {},

    async readCache() {
      const stored =
        (await readCached(keyValue, VIEWS_KEY, viewsSchema)) ??
        (await readCached(keyValue, VERSION_1_KEY, version1Schema)) ??
        [];
      const views = stored.map(([id, remembered]) => [id, { ...FIRST_VIEW, ...remembered }]);
      set({ byProject: Object.fromEntries(views) });
    },

    change(projectId, fields) {
      const view = { ...viewOf(get(), projectId), ...fields };
      set({ byProject: { ...get().byProject, [projectId]: view } });
      if (!Object.keys(fields).some((field) => field in rememberedSchema.shape)) return;
      clearTimeout(timer);
      timer = setTimeout(() => {
        // Parsing leaves out the fields that are not remembered.
        void writeCached(keyValue, VIEWS_KEY, viewsSchema.parse(Object.entries(get().byProject)));
      }, WRITE_DELAY_MS);
    },
  }));
}
