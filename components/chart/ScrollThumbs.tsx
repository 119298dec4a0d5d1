import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { CORNER } from '@/constants/theme';
import type { Scroll } from '@/hooks/chart/useViewport';
import { themedStyles } from '@/hooks/useTheme';
import type { Layout, Plan } from '@/planning/geometry/layout';
import { scrollBounds, thumbOf, type Position } from '@/planning/geometry/viewport';

const THICKNESS = 4;

interface ScrollThumbsProps {
  layout: Layout;
  plan: Plan;
  scroll: Scroll;
}

export function ScrollThumbs({ layout, plan, scroll }: ScrollThumbsProps) {
  const { middleDay, topRow } = scrollBounds(layout, plan);
  const shared = { layout, scroll };
  return (
    <>
      <Thumb {...shared} axis="middleDay" min={middleDay[0]} max={middleDay[1]} />
      <Thumb {...shared} axis="topRow" min={topRow[0]} max={topRow[1]} />
    </>
  );
}

interface ThumbProps {
  axis: keyof Position;
  layout: Layout;
  scroll: Scroll;
  min: number;
  max: number;
}

function Thumb({ axis, layout, scroll, min, max }: ThumbProps) {
  const styles = useStyles();
  const value = scroll[axis];
  // In a long plan a thumb moves by less than a point in most frames, which then update no view.
  const offset = useDerivedValue(() =>
    Math.round(thumbOf(layout, axis, value.get(), [min, max]).offset),
  );
  const sliding = useAnimatedStyle(() => ({
    transform: [axis === 'topRow' ? { translateY: offset.get() } : { translateX: offset.get() }],
  }));

  const { length } = thumbOf(layout, axis, min, [min, max]);
  const place =
    axis === 'topRow'
      ? { top: layout.headerHeight, right: 2, width: THICKNESS, height: length }
      : { left: layout.nameWidth, bottom: 2, width: length, height: THICKNESS };
  return <Animated.View testID={`${axis}-thumb`} style={[styles.thumb, place, sliding]} />;
}

const useStyles = themedStyles((palette) => ({
  thumb: { position: 'absolute', borderRadius: CORNER.pill, backgroundColor: palette.outline },
}));
