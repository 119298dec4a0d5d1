import { Label } from '@/components/ui/Label';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useHasFeature } from '@/hooks/tiers/useTier';
import { decidingPredecessor, isPushable } from '@/planning/dependencies/pushing';
import { slackByTask } from '@/planning/dependencies/slack';
import { draftOf, type TaskDraft } from '@/planning/editor/taskDraft';
import { changedAspects } from '@/planning/merge/aspects';
import { overrunText, taskStateOf } from '@/planning/progress/taskState';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { durationText } from '@/utils/countText';
import { isEqual } from '@/utils/isEqual';

interface ScheduleNoteProps {
  project: Project;
  draft: TaskDraft;
}

/** The saved task's slack or overrun. It is hidden once the draft's dates or dependencies differ. */
export function ScheduleNote({ project, draft: { task, dependencies } }: ScheduleNoteProps) {
  const saved = byId(project.tasks).get(task.id);
  const isAsSaved =
    saved &&
    !changedAspects('tasks', saved, task).includes('dates') &&
    isEqual(draftOf(project, saved).dependencies, dependencies);
  return isAsSaved ? <SavedNote project={project} task={saved} /> : null;
}

function SavedNote({ project, task }: { project: Project; task: Task }) {
  const calendar = useCalendar(project.settings);
  const knowsSlack = useHasFeature('criticalPath');
  const { overrun } = taskStateOf(project, task, null, calendar);

  if (overrun > 0) {
    const predecessor = decidingPredecessor(project, task.id, calendar);
    return (
      <Label
        kind="control"
        ink="danger"
      >{`“${predecessor?.task.name}” runs ${overrunText(overrun)}`}</Label>
    );
  }
  if (!knowsSlack || !isPushable(task)) return null;
  const slack = slackByTask(project, calendar).get(task.id);
  return (
    <Label kind="control" ink="muted">
      {slack
        ? `Can slip ${durationText(slack, project.settings.workingDaysOnly && !task.runsOnDaysOff)}`
        : 'On the critical path: it has no days to spare'}
    </Label>
  );
}
