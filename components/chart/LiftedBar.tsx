import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { BarFill } from '@/components/chart/BarFill';
import { Handles } from '@/components/chart/Handles';
import { CORNER, SHADOW } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { Drag } from '@/planning/drag';
import { barBox } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/viewport';
import { isPhaseRow, type Row } from '@/planning/rows';
import { shadeFor } from '@/utils/colours';

const SNAP = { duration: 70 };

interface LiftedBarProps {
  drag: Drag;
  liveDrag: SharedValue<Drag | null>;
  /** None while a new bar is being drawn. */
  row: Row | undefined;
  index: number;
  layout: Layout;
}

/** The bar under the finger. The UI thread moves it, however busy React is with the preview. */
export function LiftedBar({ drag, liveDrag, row, index, layout }: LiftedBarProps) {
  const palette = usePalette();
  const { shape, to } = drag;
  const isMilestone = shape === 'milestone';
  const isBar = shape === 'bar' || shape === 'new';
  const box = barBox(layout, to, index, isMilestone);

  const following = useAnimatedStyle(() => {
    const { left, width } = barBox(layout, liveDrag.get()?.to ?? to, index, isMilestone);
    return { left: withTiming(left, SNAP), width: withTiming(width, SNAP) };
  });

  let colour = palette.action;
  if (row) colour = isPhaseRow(row) ? palette.phase : shadeFor(palette, row.colour);

  return (
    <Animated.View
      testID="lifted"
      style={[
        styles.lifted,
        isBar && styles.shadow,
        { top: box.top, height: box.height },
        following,
      ]}
    >
      <BarFill shape={shape} colour={colour} progress={row?.progress ?? 0} />
      {isBar && <Handles barWidth={box.width} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute' },
  shadow: { borderRadius: CORNER.bar, boxShadow: SHADOW.floating },
});
