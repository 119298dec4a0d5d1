import { Sheet } from '@/components/layout/Sheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { VIEW_MODES } from '@/constants/viewModes';
import { useStores } from '@/hooks/useApp';
import { useClose } from '@/hooks/useAppNavigation';
import { useProject, useView } from '@/hooks/useProject';
import type { View } from '@/stores/views.store';

export function ViewMenuSheet() {
  const { id } = useProject();
  const { views } = useStores();
  const close = useClose();
  const { mode, showsCriticalPath } = useView(id, (view) => view);

  function choose(fields: Partial<View>) {
    views.getState().change(id, fields);
    close();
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
