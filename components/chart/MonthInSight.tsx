import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { periodsIn } from '@/planning/geometry/columns';
import { leftEdge, type Layout } from '@/planning/geometry/viewport';
import type { Day } from '@/types/calendar.types';

interface MonthInSightProps {
  layout: Layout;
  firstDay: Day;
  lastDay: Day;
  shownX: SharedValue<number>;
}

/**
 * Names the month in the middle of the grid. Every mounted month has a name ready and the UI thread
 * shows the right one, so scrolling renders nothing.
 */
export function MonthInSight({ layout, firstDay, lastDay, shownX }: MonthInSightProps) {
  return periodsIn({ start: firstDay, end: lastDay }, 'month', 0).map(({ start, end }) => (
    <MonthName key={start} layout={layout} firstDay={start} lastDay={end} shownX={shownX} />
  ));
}

function MonthName({ layout, firstDay, lastDay, shownX }: MonthInSightProps) {
  const dates = useDateText();
  const from = leftEdge(layout, firstDay);
  const until = leftEdge(layout, lastDay + 1);
  const showing = useAnimatedStyle(() => ({
    opacity: shownX.get() >= from && shownX.get() < until ? 1 : 0,
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.month, { width: layout.nameWidth, height: layout.headerHeight }, showing]}
    >
      <Label kind="title" isChrome>
        {dates.monthAndYear(firstDay)}
      </Label>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  month: {
    position: 'absolute',
    justifyContent: 'center',
    paddingLeft: SPACE.md,
    pointerEvents: 'none',
  },
});
