import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useActions, useStores } from '@/hooks/useApp';
import { withRowInSight } from '@/planning/outline/rows';
import { byId } from '@/planning/records';
import { viewOf, type View } from '@/stores/views.store';
import type { Project } from '@/types/project.types';

export const ProjectContext = createContext<Project | null>(null);

/** The project that the route's `projectId` names. */
export function useProject(): Project {
  const project = useContext(ProjectContext);
  if (!project) throw new Error('This component must be inside WithProject');
  return project;
}

export function useSummaries() {
  return useStore(useStores().projects, (state) => state.summaries);
}

export function useView<Part>(projectId: string, select: (view: View) => Part): Part {
  return useStore(useStores().views, (state) => select(viewOf(state, projectId)));
}

/** Brings a task or a phase into sight and selects the task, with any other change of view. */
export function useReveal() {
  const { currentProject, currentView, putProject, changeView } = useActions();
  return (projectId: string, rowId: string, view?: Partial<View>) => {
    const project = currentProject(projectId);
    const opened = withRowInSight(project, rowId);
    if (opened !== project) putProject(opened);
    const showsNoRows = currentView(projectId).mode === 'images';
    changeView(projectId, {
      ...(showsNoRows && { mode: 'gantt' }),
      ...view,
      selectedId: byId(project.tasks).has(rowId) ? rowId : null,
      revealId: rowId,
    });
  };
}
