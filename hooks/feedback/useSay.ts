import { useContext } from 'react';

import { ProjectContext } from '@/hooks/project/useProject';
import { useStores } from '@/hooks/useApp';

/** Shows a toast. One that is raised within a project belongs to that project. */
export function useSay(): (text: string) => void {
  const { messages } = useStores();
  const projectId = useContext(ProjectContext)?.id;
  return (text) => messages.getState().say(text, { projectId });
}
