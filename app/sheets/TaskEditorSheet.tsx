import { TaskForm } from '@/components/task/TaskForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useProject } from '@/hooks/useProject';

export function TaskEditorSheet({ route }: ScreenProps<'TaskEditor'>) {
  const project = useProject();
  return <TaskForm key={route.params.taskId} project={project} params={route.params} />;
}
