import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useReveal } from '@/hooks/useProject';
import { useTaskStates } from '@/hooks/useTaskStates';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

interface OverrunNoticeProps {
  project: Project;
}

/** A fixed date is often far off screen when an edit runs over it, so this stays until it is met. */
export function OverrunNotice({ project }: OverrunNoticeProps) {
  const stateOf = useTaskStates(project);
  const reveal = useReveal();
  const task = project.tasks.find(
    (each) => each.isFixed && !each.done && stateOf(each).overrun > 0,
  );

  if (!task) return null;
  return (
    <Notice
      icon="fixed"
      tone="danger"
      title={`The plan runs ${countText(stateOf(task).overrun, 'day')} past a fixed date`}
    >
      <ActionButton
        look="link"
        label="Show"
        onPress={() => reveal(project.id, task.id, { mode: 'gantt' })}
      />
    </Notice>
  );
}
