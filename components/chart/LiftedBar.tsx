import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { BarShape, cornerOf } from '@/components/chart/BarShape';
import { Handles } from '@/components/chart/Handles';
import { SHADOW } from '@/constants/theme';
import type { Drag } from '@/hooks/chart/useDragging';
import { usePalette } from '@/hooks/useTheme';
import { barBox } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import { drawnPart } from '@/planning/geometry/viewport';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { Span } from '@/types/calendar.types';
import { shadeFor } from '@/utils/colours';

const SNAP = { duration: 70 };

interface LiftedBarProps {
  drag: Drag;
  liveDrag: SharedValue<Drag | null>;
  /** None while a new bar is being drawn. */
  row: Row | undefined;
  index: number;
  layout: Layout;
  /** The mounted days. */
  days: Span;
}

/** The bar under the finger. The UI thread moves it, however busy React is with the preview. */
export function LiftedBar({ drag, liveDrag, row, index, layout, days }: LiftedBarProps) {
  const palette = usePalette();
  const { shape, grip, to } = drag;
  const isMilestone = shape === 'milestone';
  const isBar = shape === 'bar' || shape === 'new';
  const box = barBox(layout, to, index, isMilestone);

  const liveBox = useDerivedValue(() =>
    barBox(layout, drawnPart(layout, days, liveDrag.get()?.to ?? to), index, isMilestone),
  );
  // A new width needs a layout pass, so it changes once for each day and is never eased.
  const sized = useAnimatedStyle(() => ({ width: liveBox.get().width }));
  const placed = useAnimatedStyle(() => {
    const { left } = liveBox.get();
    return { transform: [{ translateX: grip === 'body' ? withTiming(left, SNAP) : left }] };
  });

  let colour = palette.action;
  if (row) colour = isPhaseRow(row) ? palette.phase : shadeFor(palette, row.colour);

  return (
    <Animated.View
      testID="lifted"
      style={[
        styles.lifted,
        isBar && { borderRadius: cornerOf(box.height), boxShadow: SHADOW.floating },
        { top: box.top, height: box.height },
        sized,
        placed,
      ]}
    >
      <BarShape
        shape={shape}
        box={{ left: 0, top: 0, width: '100%', height: box.height }}
        colour={colour}
        progress={row?.progress ?? 0}
      />
      {isBar && <Handles bar={box} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', left: 0 },
});
