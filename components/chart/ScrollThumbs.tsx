import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CORNER } from '@/constants/theme';
import type { Scroll } from '@/hooks/chart/useViewport';
import { themedStyles } from '@/hooks/useTheme';
import type { Layout, Plan } from '@/planning/geometry/layout';
import { AXES, scrollBounds, thumbOf, type Position } from '@/planning/geometry/viewport';

const THICKNESS = 4;

interface ScrollThumbsProps {
  layout: Layout;
  plan: Plan;
  scroll: Scroll;
}

export function ScrollThumbs({ layout, plan, scroll }: ScrollThumbsProps) {
  const bounds = scrollBounds(layout, plan);
  return AXES.map((axis) => (
    <Thumb
      key={axis}
      axis={axis}
      layout={layout}
      scroll={scroll}
      min={bounds[axis][0]}
      max={bounds[axis][1]}
    />
  ));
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
  const sliding = useAnimatedStyle(() => {
    const { offset } = thumbOf(layout, axis, value.get(), [min, max]);
    return { transform: [axis === 'topRow' ? { translateY: offset } : { translateX: offset }] };
  });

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
