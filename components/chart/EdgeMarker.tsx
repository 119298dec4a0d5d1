import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Glyph } from '@/components/ui/Glyph';
import { CHART } from '@/constants/chart';
import { CORNER } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { barBox } from '@/planning/geometry/bars';
import { offScreenSide, targetOf } from '@/planning/geometry/hitTest';
import type { Layout } from '@/planning/geometry/viewport';
import { isPhaseRow, type Row } from '@/planning/rows';
import { blend, shadeFor } from '@/utils/colours';

interface EdgeMarkerProps {
  row: Row;
  layout: Layout;
  shownX: SharedValue<number>;
}

/** A chevron at the side of the grid beyond which a row's bar lies. */
export function EdgeMarker({ row, layout, shownX }: EdgeMarkerProps) {
  const palette = usePalette();
  const { gridWidth } = layout;
  const { span, shape } = targetOf(row);
  const bar = span && barBox(layout, span, 0, shape === 'milestone');
  const colour = isPhaseRow(row) ? palette.muted : shadeFor(palette, row.colour);

  // Derived first, so that the view is touched when the side changes and not on every frame.
  const side = useDerivedValue(() => (bar ? offScreenSide(bar, shownX.get(), gridWidth) : 0));
  const placed = useAnimatedStyle(() => ({
    opacity: Math.abs(side.get()),
    transform: [
      { translateX: side.get() * (gridWidth / 2 - CHART.markerInset) },
      { scaleX: side.get() },
    ],
  }));

  const look = {
    right: (gridWidth - CHART.markerSize) / 2,
    backgroundColor: blend(colour, palette.card, 0.18),
  };
  return (
    <Animated.View style={[styles.marker, look, placed]}>
      <Glyph name="forward" size={16} colour={colour} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: CHART.markerSize,
    height: CHART.markerSize,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
