import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Gone } from '@/components/layout/Gone';
import { SampleScope } from '@/components/sample/SampleScope';
import { Working } from '@/components/ui/Working';
import { SAMPLE_ID } from '@/constants/samplePlan';
import { ProjectContext } from '@/hooks/project/useProject';
import { useActions, useStores } from '@/hooks/useApp';

interface WithProjectProps {
  projectId: string;
  children: ReactNode;
}

/** Shows its children once their project has been read, and closes the route if it is gone. */
export function WithProject(props: WithProjectProps) {
  const loaded = <LoadedProject {...props} />;
  return props.projectId === SAMPLE_ID ? <SampleScope>{loaded}</SampleScope> : loaded;
}

function LoadedProject({ projectId, children }: WithProjectProps) {
  const { projects } = useStores();
  const { loadProject } = useActions();
  const project = useStore(projects, (state) => state.loaded[projectId]);
  const isListed = useStore(projects, (state) =>
    state.summaries.some(({ id }) => id === projectId),
  );
  useEffect(() => void loadProject(projectId), [loadProject, projectId]);

  if (project) return <ProjectContext value={project}>{children}</ProjectContext>;
  return isListed ? <Working label="Opening…" /> : <Gone />;
}
