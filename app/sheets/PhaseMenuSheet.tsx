import { Gone } from '@/components/layout/Gone';
import { Sheet } from '@/components/layout/Sheet';
import { MoveToPhaseRow } from '@/components/project/MoveToPhaseRow';
import { SelectRow } from '@/components/selection/SelectRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useCloseThen, type ScreenProps } from '@/hooks/useAppNavigation';
import { duplicateRows } from '@/planning/edits/duplicate';
import { stepPhase } from '@/planning/edits/reorder';
import { pathText } from '@/planning/outline/outline';
import { siblingsInSight } from '@/planning/outline/rows';
import { byId } from '@/planning/records';

export function PhaseMenuSheet({ route, navigation }: ScreenProps<'PhaseMenu'>) {
  const { projectId, phaseId } = route.params;
  const project = useProject();
  const { edit } = useEditing(projectId);
  const { addTask } = useRowActions(projectId);
  const closeThen = useCloseThen();
  const phase = byId(project.phases).get(phaseId);

  if (!phase) return <Gone />;
  const siblings = siblingsInSight(project, phase);
  const path = pathText(project, phase);
  const step = (direction: -1 | 1) =>
    closeThen(() => edit(stepPhase(phaseId, direction), `Moved “${phase.name}”`));

  return (
    <Sheet title={phase.name} subtitle={path && `In ${path}`}>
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
          icon="addFolder"
          label="Add phase inside"
          onPress={() => navigation.replace('PhaseEditor', { projectId, parentId: phaseId })}
        />
      </Panel>
      <Panel isFlush>
        <MenuRow
          icon="edit"
          label="Edit phase"
          detail="Its name and its tasks"
          onPress={() => navigation.replace('PhaseEditor', route.params)}
        />
        <MenuRow
          icon="copy"
          label="Duplicate"
          onPress={closeThen(() => edit(duplicateRows([phaseId]), 'Phase duplicated'))}
        />
        {siblings[0] !== phase && <MenuRow icon="up" label="Move up" onPress={step(-1)} />}
        {siblings.at(-1) !== phase && <MenuRow icon="down" label="Move down" onPress={step(1)} />}
        <MoveToPhaseRow item={phase} />
        <SelectRow rowId={phaseId} />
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
