import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Label } from '@/components/ui/Label';
import { CHART } from '@/constants/chart';
import { CORNER, SHADOW, SPACE } from '@/constants/theme';
import type { Drag } from '@/hooks/chart/useDragging';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { durationOf, taskCalendar } from '@/planning/dates/calendar';
import type { MovePreview } from '@/planning/edits/moveBar';
import type { Layout } from '@/planning/geometry/layout';
import type { ProjectSettings } from '@/types/records.types';
import { durationText, shiftText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

const HEIGHT = 56;

interface DragLabelProps {
  drag: Drag;
  preview: MovePreview;
  settings: ProjectSettings;
  index: number;
  layout: Layout;
  shownY: SharedValue<number>;
}

/** Above the dragged row and so clear of the thumb: where the bar would land, and what follows. */
export function DragLabel({ drag, preview, settings, index, layout, shownY }: DragLabelProps) {
  const styles = useStyles();
  const dates = useDateText();
  const calendar = useCalendar(settings);
  const { landing, landings, endShift } = preview;
  const duration = durationOf(taskCalendar(calendar, drag), landing);
  const length = durationText(duration, settings.workingDaysOnly && !drag.runsOnDaysOff);
  const landingText = spanText(landing, dates.withWeekday);

  const top = layout.headerHeight + (index + 0.5) * layout.rowHeight - CHART.rowHeight / 2 - HEIGHT;
  const aboveRow = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(-SPACE.sm, top - shownY.get()) }],
  }));

  return (
    <Animated.View style={[styles.place, aboveRow]}>
      <View style={styles.label}>
        <Label kind="tag" ink="onNavy" isChrome>
          {drag.shape === 'milestone' ? landingText : `${landingText} · ${length}`}
        </Label>
        {(endShift !== 0 || landings.size > 1) && (
          <Label kind="small" ink="onNavyMuted" isChrome>
            {endShift === 0 ? 'Project end stays the same' : `Project ends ${shiftText(endShift)}`}
          </Label>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: 'absolute',
    zIndex: 2,
    height: HEIGHT,
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  label: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: CORNER.card,
    backgroundColor: palette.navy,
    boxShadow: SHADOW.floating,
  },
}));
