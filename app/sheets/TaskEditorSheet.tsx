import { TaskForm } from '@/components/task/TaskForm';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function TaskEditorSheet({ route }: ScreenProps<'TaskEditor'>) {
  const project = useProject();
  return <TaskForm key={route.params.taskId} project={project} params={route.params} />;
}
