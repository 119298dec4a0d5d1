import { useContext } from 'react';

import { ProjectContext } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';

/** Shows a toast. One that is raised within a project belongs to that project. */
export function useSay(): (text: string) => void {
  const { say } = useActions();
  const projectId = useContext(ProjectContext)?.id;
  return (text) => say(text, { projectId });
}
