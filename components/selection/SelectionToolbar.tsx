import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { TierTag } from '@/components/ui/TierTag';
import { SIZE, SPACE } from '@/constants/theme';
import { useSelectionActions, type SelectionAction } from '@/hooks/useSelectionActions';
import { themedStyles } from '@/hooks/useTheme';
import { useGate } from '@/hooks/useTier';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { isTask, type OutlineItem } from '@/planning/outline';
import type { Project } from '@/types/project.types';

export const SELECTION_RAIL_WIDTH = 176;

interface SelectionToolbarProps {
  project: Project;
  items: OutlineItem[];
}

/** Takes the toolbar's place while selecting: two rows along the bottom, or two columns at the side. */
export function SelectionToolbar({ project, items }: SelectionToolbarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const gate = useGate();
  const actions = useSelectionActions(project, items);
  const taskCount = items.filter(isTask).length;

  function buttonFor({ label, icon, fewestTasks, feature, isDanger, run }: SelectionAction) {
    const ink = isDanger ? 'danger' : 'action';
    return (
      <Tappable
        key={icon}
        aria-label={label}
        disabled={items.length === 0 || taskCount < fewestTasks}
        onPress={() => gate(feature, run)}
        style={[styles.action, { width: isShort ? '50%' : '25%' }]}
      >
        <Line gap={SPACE.xs}>
          <Glyph name={icon} size={22} ink={ink} />
          {feature && <TierTag feature={feature} />}
        </Line>
        <Label kind="small" ink={ink} isChrome adjustsFontSizeToFit>
          {label}
        </Label>
      </Tappable>
    );
  }

  return (
    <View role="toolbar" style={[styles.toolbar, isShort ? styles.rail : styles.bar]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.actions, { paddingBottom: Math.max(bottom, SPACE.xs) }]}
      >
        {actions.map(buttonFor)}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toolbar: { backgroundColor: palette.card, borderColor: palette.border },
  bar: { borderTopWidth: 1 },
  rail: { width: SELECTION_RAIL_WIDTH, borderLeftWidth: 1, backgroundColor: palette.page },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: SPACE.xs },
  action: { minHeight: SIZE.button, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
