import {
  ReduceMotion,
  cancelAnimation,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';

import type { Scroll } from '@/hooks/chart/useViewport';
import type { Scene } from '@/planning/geometry/hitTest';
import {
  thumbOf,
  within,
  type Layout,
  type Position,
  type Range,
} from '@/planning/geometry/viewport';

type Axis = keyof Position;

/** In points a second. */
const SLOWEST_FLING = 60;
const RESTING_SPEED = 10;

export type Scrolling = ReturnType<typeof useScrolling>;

/** What a ScrollView would do, in both directions at once. Every function is a worklet. */
export function useScrolling(layout: Layout, scroll: Scroll, scene: SharedValue<Scene>) {
  const coastingAxes = useSharedValue(0);

  /** A drag can carry the chart past its bounds, and it must not jump back from there. */
  const rangeOf = (axis: Axis): Range => {
    'worklet';
    const [min, max] = scene.get().bounds[axis];
    return [Math.min(min, scroll[axis].get()), Math.max(max, scroll[axis].get())];
  };

  const advance = (axis: Axis, amount: number) => {
    'worklet';
    scroll[axis].set(within(scroll[axis].get() + amount, rangeOf(axis)));
  };

  const coast = (axis: Axis, speed: number, unit: number) => {
    'worklet';
    if (Math.abs(speed) < SLOWEST_FLING) return;
    coastingAxes.set(coastingAxes.get() + 1);
    const onRest = () => coastingAxes.set(Math.max(0, coastingAxes.get() - 1));
    // A decay ends at a velocity of 1, so it is given one in multiples of the speed to end at.
    const momentum = { velocity: -speed / RESTING_SPEED, velocityFactor: RESTING_SPEED / unit };
    scroll[axis].set(
      withDecay({ ...momentum, clamp: rangeOf(axis), reduceMotion: ReduceMotion.Never }, onRest),
    );
  };

  /** Tells whether the chart was still moving. */
  const halt = () => {
    'worklet';
    const wasCoasting = coastingAxes.get() > 0;
    cancelAnimation(scroll.middleDay);
    cancelAnimation(scroll.topRow);
    coastingAxes.set(0);
    return wasCoasting;
  };

  const pull = (byX: number, byY: number) => {
    'worklet';
    advance('middleDay', -byX / layout.dayWidth);
    advance('topRow', -byY / layout.rowHeight);
  };

  const pullThumb = (axis: Axis, points: number) => {
    'worklet';
    advance(axis, points * thumbOf(layout, axis, 0, scene.get().bounds[axis]).scrollPerPoint);
  };

  const fling = (speedX: number, speedY: number) => {
    'worklet';
    coast('middleDay', speedX, layout.dayWidth);
    coast('topRow', speedY, layout.rowHeight);
  };

  return { halt, pull, pullThumb, fling };
}
