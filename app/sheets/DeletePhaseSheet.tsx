import { Sheet } from '@/components/layout/Sheet';
import { Gone } from '@/components/project/WithProject';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { useClose, useCloseThen, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { deletePhase } from '@/planning/edits/phases';
import { countText } from '@/utils/countText';

export function DeletePhaseSheet({ route }: ScreenProps<'DeletePhase'>) {
  const { projectId, phaseId } = route.params;
  const { phases, tasks } = useProject();
  const { edit } = useEditing(projectId);
  const close = useClose();
  const closeThen = useCloseThen();
  const phase = phases.find(({ id }) => id === phaseId);
  const count = tasks.filter((task) => task.phaseId === phaseId).length;
  const remove = (fate: 'keep' | 'delete') =>
    closeThen(() => edit(deletePhase(phaseId, fate), 'Phase deleted'));

  if (!phase) return <Gone />;
  return (
    <Sheet title={`Delete “${phase.name}”?`}>
      <Label ink="muted">
        {count > 0 ? `Should its ${countText(count, 'task')} go too?` : 'It has no tasks.'}
      </Label>
      {count > 0 && <ActionButton look="plain" label="Keep the tasks" onPress={remove('keep')} />}
      <ActionButton
        look="danger"
        label={count > 0 ? 'Delete the tasks too' : 'Delete'}
        onPress={remove('delete')}
      />
      <ActionButton look="link" label="Cancel" onPress={close} />
    </Sheet>
  );
}
