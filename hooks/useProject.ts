import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useApp';
import { rowsOf, type Row } from '@/planning/rows';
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
