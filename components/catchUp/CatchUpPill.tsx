import type { StyleProp, ViewStyle } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useTasksBehind } from '@/hooks/tasks/useTasksBehind';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { isOverdueOrNotStarted } from '@/planning/progress/catchUp';
import { countText, numberText } from '@/utils/countText';

interface CatchUpPillProps {
  /** Leave it out to count the tasks of every project. */
  projectId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shown only while a task is overdue or should have started. */
export function CatchUpPill({ projectId, style }: CatchUpPillProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const behind = useTasksBehind(projectId).flatMap(({ tasks }) => tasks);
  const count = behind.length;

  if (!behind.some((task) => isOverdueOrNotStarted(task, today))) return null;
  return (
    <Tappable
      aria-label={`Catch up, ${countText(count, 'task')} behind`}
      onPress={() => navigation.navigate('CatchUp', projectId ? { projectId } : undefined)}
      style={[styles.target, style]}
    >
      <Line gap={6} style={styles.pill}>
        <Glyph name="clock" size={16} ink="warning" />
        <Label kind="control" ink="warning" isChrome>{`Catch up · ${numberText(count)}`}</Label>
      </Line>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: SIZE.target, justifyContent: 'center' },
  pill: {
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.cards,
    borderRadius: CORNER.pill,
    backgroundColor: palette.warningTint,
    boxShadow: SHADOW.resting,
  },
}));
