import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useApp';
import { rowsOf, withTaskInSight, type Row } from '@/planning/rows';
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

export function useRows({ tasks, phases, collapsedPhaseIds }: Project): Row[] {
  return useMemo(
    () => rowsOf({ tasks, phases }, collapsedPhaseIds),
    [tasks, phases, collapsedPhaseIds],
  );
}

/** Selects a task and brings its bar into sight, with any other change of view that is wanted. */
export function useReveal() {
  const { projects, views } = useStores();
  return (projectId: string, taskId: string, view?: Partial<View>) => {
    const project = projects.getState().loaded[projectId];
    const opened = withTaskInSight(project, taskId);
    if (opened !== project) projects.getState().put(opened);
    views.getState().change(projectId, { ...view, selectedId: taskId, revealId: taskId });
  };
}
