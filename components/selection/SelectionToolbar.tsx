import { ActivityIndicator, ScrollView, View, type DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { TierTag } from '@/components/ui/TierTag';
import { SIZE, SPACE } from '@/constants/theme';
import { useBusyPress } from '@/hooks/feedback/useBusyPress';
import { useSelectionActions, type SelectionAction } from '@/hooks/tasks/useSelectionActions';
import { useGate } from '@/hooks/tiers/useTier';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { isTask, type OutlineItem } from '@/planning/outline/outline';
import type { Project } from '@/types/project.types';
import { afterPaint } from '@/utils/afterPaint';

export const SELECTION_RAIL_WIDTH = 176;
/** From here, all the actions fit in one row beside the Project List. */
const WIDE_WINDOW = 1000;

interface SelectionToolbarProps {
  project: Project;
  items: OutlineItem[];
}

/** Takes the toolbar's place while selecting: along the bottom, or at the side where height is scarce. */
export function SelectionToolbar({ project, items }: SelectionToolbarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isShort, width } = useWindowLayout();
  const actions = useSelectionActions(project, items);
  const columnsAlongBottom = Math.ceil(actions.length / (width >= WIDE_WINDOW ? 1 : 2));
  const columns = isShort ? 2 : columnsAlongBottom;
  const taskCount = items.filter(isTask).length;

  return (
    <View role="toolbar" style={[styles.toolbar, isShort ? styles.rail : styles.bar]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.actions, { paddingBottom: Math.max(bottom, SPACE.xs) }]}
      >
        {actions.map((action) => (
          <ActionTile
            key={action.icon}
            action={action}
            disabled={items.length === 0 || taskCount < action.fewestTasks}
            width={`${100 / columns}%`}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface ActionTileProps {
  action: SelectionAction;
  disabled: boolean;
  width: DimensionValue;
}

function ActionTile({
  action: { label, icon, feature, isDanger, run },
  disabled,
  width,
}: ActionTileProps) {
  const styles = useStyles();
  const palette = usePalette();
  const gate = useGate();
  const ink = isDanger ? 'danger' : 'action';
  // Thousands of rows take a moment, so the spinner is drawn first. It does not wait for a sheet.
  const { isBusy, press } = useBusyPress(async () => {
    await afterPaint();
    void gate(feature, run);
  });

  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      style={[styles.action, { width }]}
    >
      <Line gap={SPACE.xs} style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator color={palette[ink]} />
        ) : (
          <Glyph name={icon} size={22} ink={ink} />
        )}
        {feature && <TierTag feature={feature} />}
      </Line>
      <Label kind="small" ink={ink} isChrome adjustsFontSizeToFit>
        {label}
      </Label>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  toolbar: { backgroundColor: palette.card, borderColor: palette.border },
  bar: { borderTopWidth: 1 },
  rail: { width: SELECTION_RAIL_WIDTH, borderLeftWidth: 1, backgroundColor: palette.page },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: SPACE.xs },
  icon: { minHeight: SPACE.lg },
  action: { minHeight: SIZE.button, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
