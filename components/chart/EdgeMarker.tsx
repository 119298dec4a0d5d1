import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { Glyph } from '@/components/ui/Glyph';
import { CHART } from '@/constants/chart';
import { CORNER, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { barBox, barOf, offScreenSide, type DateScale } from '@/planning/geometry/bars';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import { blend, shadeFor } from '@/utils/colours';

interface EdgeMarkerProps {
  row: Row;
  index: number;
  // Not the whole layout, which changes all through a pinch.
  rowHeight: number;
  barHeight: number;
  gridWidth: number;
  shownDates: DerivedValue<DateScale>;
}

/** A chevron at the side of the grid beyond which a row's bar lies. */
export const EdgeMarker = memo(function EdgeMarker(props: EdgeMarkerProps) {
  const { row, index, rowHeight, barHeight, gridWidth, shownDates } = props;
  const palette = usePalette();
  const { span, shape } = barOf(row);
  const colour = isPhaseRow(row) ? palette.muted : shadeFor(palette, row.colour);

  // Derived first, so that the view is touched when the side changes and not on every frame.
  const side = useDerivedValue(() => {
    if (!span) return 0;
    const { origin, dayWidth } = shownDates.get();
    const bar = barBox({ origin, dayWidth, rowHeight, barHeight }, span, 0, shape === 'milestone');
    return offScreenSide(bar, 0, gridWidth);
  });
  const placed = useAnimatedStyle(() => ({
    opacity: Math.abs(side.get()),
    transform: [
      { translateX: side.get() * (gridWidth / 2 - CHART.markerInset) },
      { scaleX: side.get() },
    ],
  }));

  const size = Math.min(CHART.markerSize, rowHeight - SPACE.xs);
  const look = {
    top: index * rowHeight + (rowHeight - size) / 2,
    right: (gridWidth - size) / 2,
    width: size,
    height: size,
    backgroundColor: blend(colour, palette.card, 0.18),
  };
  return (
    <Animated.View style={[styles.marker, look, placed]}>
      <Glyph name="forward" size={16} colour={colour} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
