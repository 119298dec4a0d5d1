import { Gone } from '@/components/layout/Gone';
import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useClose, useCloseThen, type ScreenProps } from '@/hooks/useAppNavigation';
import { deleteRows, removePhase } from '@/planning/edits/phases';
import { contentsOf, isTask, itemsText } from '@/planning/outline/outline';
import { byId } from '@/planning/records';
import type { Edit } from '@/types/edit.types';

export function DeletePhaseSheet({ route }: ScreenProps<'DeletePhase'>) {
  const { projectId, phaseId } = route.params;
  const project = useProject();
  const { edit } = useEditing(projectId);
  const close = useClose();
  const closeThen = useCloseThen();
  const phase = byId(project.phases).get(phaseId);
  const contents = contentsOf(project, phaseId);
  const isEmpty = contents.length === 0;
  const kind = contents.some(isTask) ? 'tasks' : 'phases';
  const deleteBy = (change: Edit) => closeThen(() => edit(change, 'Phase deleted'));

  if (!phase) return <Gone />;
  return (
    <Sheet title={`Delete “${phase.name}”?`}>
      <Label ink="muted">
        {isEmpty ? 'It has no tasks.' : `Should its ${itemsText(contents)} go too?`}
      </Label>
      {!isEmpty && (
        <ActionButton
          look="plain"
          label={`Keep the ${kind}`}
          onPress={deleteBy(removePhase(phaseId))}
        />
      )}
      <ActionButton
        look="danger"
        label={isEmpty ? 'Delete' : `Delete the ${kind} too`}
        onPress={deleteBy(deleteRows([phaseId]))}
      />
      <ActionButton look="text" label="Cancel" onPress={close} />
    </Sheet>
  );
}
