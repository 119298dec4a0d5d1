import { MenuRow } from '@/components/ui/MenuRow';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useChoosePhase } from '@/hooks/tasks/useChoosePhase';
import { useCloseThen } from '@/hooks/useAppNavigation';
import { moveToPhase } from '@/planning/edits/reorder';
import type { OutlineItem } from '@/planning/outline/outline';

/** For the menu of a task or a phase. It is left out while there is nowhere to move to. */
export function MoveToPhaseRow({ item }: { item: OutlineItem }) {
  const project = useProject();
  const { edit } = useEditing(project.id);
  const choosePhase = useChoosePhase(project);
  const closeThen = useCloseThen();

  async function move() {
    const phaseId = await choosePhase(item);
    if (phaseId !== undefined) edit(moveToPhase([item.id], phaseId), `Moved “${item.name}”`);
  }

  if (project.phases.every(({ id }) => id === item.id)) return null;
  return <MenuRow icon="folder" label="Move to phase" onPress={closeThen(move)} />;
}
