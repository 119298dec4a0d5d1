import { useCalendar } from '@/hooks/project/useCalendar';
import { useView } from '@/hooks/project/useProject';
import { useHasFeature } from '@/hooks/tiers/useTier';
import { useToday } from '@/hooks/useDateText';
import { slackByTask } from '@/planning/dependencies/slack';
import { taskStateOf, type TaskState } from '@/planning/progress/taskState';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

export function useTaskStates(project: Project): (task: Task) => TaskState {
  const calendar = useCalendar(project.settings);
  const today = useToday();
  const warns = useHasFeature('lateWarnings');
  return (task) => taskStateOf(project, task, warns ? today : null, calendar);
}

/** Each task's slack while the critical path is shown, and otherwise null. */
export function useSlack({ id, settings, tasks, dependencies }: Project) {
  const calendar = useCalendar(settings);
  const isWanted = useView(id, (view) => view.showsCriticalPath);
  const isUnlocked = useHasFeature('criticalPath');
  return isWanted && isUnlocked ? slackByTask({ tasks, dependencies }, calendar) : null;
}
