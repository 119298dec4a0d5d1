import { Sheet } from '@/components/layout/Sheet';
import { Gone } from '@/components/project/WithProject';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useCloseThen, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { useRowActions } from '@/hooks/useRowActions';
import { stepPhase } from '@/planning/edits/phases';

export function PhaseMenuSheet({ route, navigation }: ScreenProps<'PhaseMenu'>) {
  const { projectId, phaseId } = route.params;
  const { phases } = useProject();
  const { edit } = useEditing(projectId);
  const { addTask } = useRowActions(projectId);
  const closeThen = useCloseThen();
  const index = phases.findIndex(({ id }) => id === phaseId);

  if (index < 0) return <Gone />;
  return (
    <Sheet title={phases[index].name}>
      <Panel isFlush>
        <MenuRow
          icon="add"
          label="Add task here"
          onPress={closeThen(() => addTask(undefined, phaseId))}
        />
        <MenuRow
          icon="quickAdd"
          label="Quick add"
          onPress={() => navigation.replace('QuickAdd', route.params)}
        />
        <MenuRow
          icon="edit"
          label="Edit phase"
          detail="Its name and its tasks"
          onPress={() => navigation.replace('PhaseEditor', route.params)}
        />
        {index > 0 && (
          <MenuRow
            icon="up"
            label="Move up"
            onPress={closeThen(() => edit(stepPhase(phaseId, -1)))}
          />
        )}
        {index < phases.length - 1 && (
          <MenuRow
            icon="down"
            label="Move down"
            onPress={closeThen(() => edit(stepPhase(phaseId, 1)))}
          />
        )}
        <MenuRow
          icon="delete"
          label="Delete"
          isDanger
          onPress={() => navigation.replace('DeletePhase', route.params)}
        />
      </Panel>
    </Sheet>
  );
}
