import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useReveal } from '@/hooks/project/useProject';
import { firstOverrun } from '@/planning/progress/taskState';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

interface OverrunNoticeProps {
  project: Project;
}

/** A fixed date is often far off screen when an edit runs over it, so this stays until it is met. */
export function OverrunNotice({ project }: OverrunNoticeProps) {
  const reveal = useReveal();
  const overrun = firstOverrun(project, useCalendar(project.settings));

  if (!overrun) return null;
  return (
    <Notice
      icon="fixed"
      tone="danger"
      title={`The plan runs ${countText(overrun.days, 'day')} past a fixed date`}
    >
      <ActionButton
        look="text"
        label="Show"
        onPress={() => reveal(project.id, overrun.task.id, { mode: 'gantt' })}
      />
    </Notice>
  );
}
