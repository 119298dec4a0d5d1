import { Sheet } from '@/components/layout/Sheet';
import { FilterChoice } from '@/components/people/ProjectFilter';
import { ActionButton } from '@/components/ui/ActionButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Pair } from '@/components/ui/Pair';
import { Panel } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { VIEW_MODES } from '@/constants/viewModes';
import { useProject, useView } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import { useClose } from '@/hooks/useAppNavigation';
import { rowInPlaceOf } from '@/planning/outline/rows';
import type { View } from '@/stores/views.store';

export function ViewMenuSheet() {
  const project = useProject();
  const { id, phases } = project;
  const { currentView, putProject, changeView } = useActions();
  const close = useClose();
  const { mode, showsCriticalPath } = useView(id, (view) => view);

  function choose(fields: Partial<View>) {
    changeView(id, fields);
    close();
  }

  function collapseOnly(collapsedPhaseIds: string[]) {
    const { topRow } = currentView(id);
    const changed = { ...project, collapsedPhaseIds };
    putProject(changed);
    choose({ revealId: rowInPlaceOf(project, Math.round(topRow ?? 0), changed)?.id ?? null });
  }

  return (
    <Sheet title="View">
      <Panel isFlush>
        {VIEW_MODES.map(({ value, label, icon }) => (
          <MenuRow
            key={value}
            icon={icon}
            label={label}
            isChosen={value === mode}
            onPress={() => choose({ mode: value })}
          />
        ))}
      </Panel>
      {mode !== 'images' && <FilterChoice project={project} />}
      {phases.length > 0 && mode !== 'images' && (
        <Pair>
          <ActionButton
            look="plain"
            label="Collapse all"
            onPress={() => collapseOnly(phases.map((phase) => phase.id))}
          />
          <ActionButton look="plain" label="Expand all" onPress={() => collapseOnly([])} />
        </Pair>
      )}
      <SwitchRow
        label="Critical path"
        detail="Highlight the tasks that decide the end date"
        feature="criticalPath"
        value={showsCriticalPath}
        onChange={(isOn) => choose({ mode: 'gantt', showsCriticalPath: isOn })}
      />
    </Sheet>
  );
}
