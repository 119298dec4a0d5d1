import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CORNER } from '@/constants/theme';
import type { Viewport } from '@/hooks/chart/useViewport';
import { themedStyles } from '@/hooks/useTheme';
import { thumbOf, type Position } from '@/planning/geometry/viewport';

const THICKNESS = 4;

interface ScrollThumbProps {
  axis: keyof Position;
  viewport: Viewport;
  min: number;
  max: number;
}

export function ScrollThumb({ axis, viewport: { layout, scroll }, min, max }: ScrollThumbProps) {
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
