import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { FREE_LIMITS } from '@/constants/limits';
import { useTier } from '@/hooks/tiers/useTier';
import { allowsTasks, tierIncludes } from '@/planning/allowance';
import type { ListedLine } from '@/planning/creating/listedPlan';
import { countTasks } from '@/planning/edits/quickAdd';
import type { Project } from '@/types/project.types';

interface FreePartNoticeProps {
  project: Project;
  lines: ListedLine[];
  /** `room` is how many more tasks the free tier allows. */
  onAdd(room: number): unknown;
}

/** Offers what can be added of a list without a purchase, when the whole list cannot. */
export function FreePartNotice({ project, lines, onAdd }: FreePartNoticeProps) {
  const tier = useTier();
  const room = FREE_LIMITS.tasks - project.tasks.length;
  const allFit = allowsTasks(tier, project.tasks.length + countTasks(lines));
  const hasLockedPeople =
    !tierIncludes(tier, 'people') &&
    lines.some((line) => line.kind === 'task' && line.people.length > 0);

  if (room <= 0 || (allFit && !hasLockedPeople)) return null;
  const [title, action] = allFit
    ? ['People need Premium', 'Add as text']
    : [`Free has room for ${room} of these`, `Add the first ${room === 1 ? 'one' : room}`];
  return (
    <Notice icon={allFit ? 'people' : 'quickAdd'} tone="action" title={title}>
      <ActionButton look="text" label={action} onPress={() => onAdd(room)} />
    </Notice>
  );
}
