import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { DAY_WIDTHS } from '@/constants/chart';
import { xOf, type DateScale } from '@/planning/geometry/bars';

interface StretchingLayerProps {
  testID?: string;
  /** The scale at which React drew the children. */
  drawn: DateScale;
  shownDates: DerivedValue<DateScale>;
  /** Left out for a layer that does not scroll up and down. */
  shownY?: DerivedValue<number>;
  children: ReactNode;
}

/**
 * Follows the scroll and the pinch on the UI thread. The inner view scales from what was drawn to
 * Day, and the outer from Day to what is shown. So neither thread needs the other's scale, and
 * React can redraw in the middle of a pinch without a jump.
 */
export function StretchingLayer({
  testID,
  drawn,
  shownDates,
  shownY,
  children,
}: StretchingLayerProps) {
  const { origin, dayWidth } = drawn;
  const toShown = useAnimatedStyle(() => ({
    transform: [
      { translateX: xOf(shownDates.get(), origin) },
      { translateY: shownY ? -shownY.get() : 0 },
      { scaleX: shownDates.get().dayWidth / DAY_WIDTHS.day },
    ],
  }));
  const fromDrawn = { transform: [{ scaleX: DAY_WIDTHS.day / dayWidth }] };

  return (
    <Animated.View testID={testID} style={[styles.layer, toShown]}>
      <View style={[styles.layer, fromDrawn]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, transformOrigin: 'left' },
});
