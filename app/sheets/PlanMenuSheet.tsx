import { Sheet } from '@/components/layout/Sheet';
import { SelectRow } from '@/components/selection/SelectRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useCloseThen, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { removeBaseline, saveBaseline } from '@/planning/progress/baseline';

export function PlanMenuSheet({ route, navigation }: ScreenProps<'PlanMenu'>) {
  const project = useProject();
  const { edit } = useEditing(project.id);
  const closeThen = useCloseThen();
  const dates = useDateText();
  const today = useToday();
  const baseline = project.baselines.at(0);

  return (
    <Sheet title={project.settings.name}>
      <Panel isFlush>
        <MenuRow
          icon="quickAdd"
          label="Quick add"
          detail="Type or paste many tasks at once"
          onPress={() => navigation.replace('QuickAdd', route.params)}
        />
        <MenuRow
          icon="folder"
          label="Add phase"
          detail="Group tasks under a heading"
          onPress={() => navigation.replace('PhaseEditor', route.params)}
        />
        <MenuRow
          icon="edit"
          label="Rename"
          onPress={() => navigation.replace('RenameProject', route.params)}
        />
        <MenuRow
          icon="history"
          label="Earlier versions"
          detail="See what has changed, or go back"
          onPress={() => navigation.replace('EarlierVersions', route.params)}
        />
      </Panel>
      {project.tasks.length > 0 && (
        <Panel isFlush>
          <SelectRow />
          <MenuRow
            icon="shift"
            label="Shift the plan"
            detail="Move many tasks earlier or later"
            onPress={() => navigation.replace('ShiftPlan', route.params)}
          />
          <MenuRow
            icon="baseline"
            label="Save baseline"
            detail={
              baseline
                ? `Replaces the one from ${dates.day(baseline.savedOn)}`
                : 'Keep these dates to compare with later'
            }
            feature="baseline"
            onPress={closeThen(() => edit(saveBaseline(today), 'Baseline saved'))}
          />
          {baseline && (
            <MenuRow
              icon="delete"
              label="Remove baseline"
              isDanger
              onPress={closeThen(() => edit(removeBaseline, 'Baseline removed'))}
            />
          )}
        </Panel>
      )}
    </Sheet>
  );
}
