import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { SIZE, SPACE } from '@/constants/theme';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export const RAIL_WIDTH = 68;

const TOOLS = [
  { label: 'Share', icon: 'share', route: 'Share' },
  { label: 'Export', icon: 'document', route: 'Export' },
  { label: 'Find', icon: 'search', route: 'Find' },
  { label: 'Settings', icon: 'settings', route: 'ProjectSettings' },
] as const;

interface ProjectToolbarProps {
  projectId: string;
}

/** Along the bottom, or down the side where height is scarce, with Add task raised in the middle. */
export function ProjectToolbar({ projectId }: ProjectToolbarProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const { addTaskNearSelection } = useRowActions(projectId);

  const tools = TOOLS.map(({ label, icon, route }) => (
    <Tappable
      key={label}
      aria-label={label}
      onPress={() => navigation.navigate(route, { projectId })}
      style={styles.slot}
    >
      <Glyph name={icon} size={22} ink="muted" />
      <Label kind="small" ink="muted" isChrome>
        {label}
      </Label>
    </Tappable>
  ));

  return (
    <View
      role="toolbar"
      style={[
        styles.toolbar,
        isShort ? styles.rail : styles.bar,
        { paddingBottom: Math.max(bottom, SPACE.sm) },
      ]}
    >
      {tools.slice(0, 2)}
      <View style={styles.slot}>
        <GlyphButton icon="add" label="Add task" isRaised onPress={addTaskNearSelection} />
      </View>
      {tools.slice(2)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toolbar: { paddingTop: SPACE.sm, backgroundColor: palette.card, borderColor: palette.border },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: RAIL_WIDTH, borderLeftWidth: 1, backgroundColor: palette.page },
  slot: { flex: 1, minHeight: SIZE.target, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
