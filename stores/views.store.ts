import { createStore } from 'zustand/vanilla';

import type { Zoom } from '@/constants/chart';
import type { ViewMode } from '@/constants/viewModes';

/** How a project is being looked at. It lasts until the app closes. */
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
  change(projectId: string, fields: Partial<View>): void;
}

export function viewOf(state: ViewsState, projectId: string): View {
  return state.byProject[projectId] ?? FIRST_VIEW;
}

export function createViewsStore() {
  return createStore<ViewsState>((set) => ({
    byProject: {},
    change: (projectId, fields) =>
      set((state) => ({
        byProject: { ...state.byProject, [projectId]: { ...viewOf(state, projectId), ...fields } },
      })),
  }));
}
