import {
  ReduceMotion,
  cancelAnimation,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Scene } from '@/hooks/chart/hitTest';
import { positionOf, type Scroll } from '@/hooks/chart/useViewport';
import { thumbOf, type Position } from '@/planning/geometry/viewport';
import { clamp, type Range } from '@/utils/clamp';

type Axis = keyof Position;

/** In points a second. */
const SLOWEST_FLING = 60;
const RESTING_SPEED = 10;

export type Scrolling = ReturnType<typeof useScrolling>;

/** What a ScrollView would do, in both directions at once. Every function is a worklet. */
export function useScrolling(
  scroll: Scroll,
  scene: SharedValue<Scene>,
  onRest: (position: Position, wasVertical: boolean) => void,
) {
  const flingingAxes = useSharedValue(0);
  /** By how many points the present swipe has gone further up or down than sideways. */
  const verticalLead = useSharedValue(0);
  const wasVertical = useSharedValue(false);

  /** A drag can carry the chart past its bounds, and it must not jump back from there. */
  const rangeOf = (axis: Axis): Range => {
    'worklet';
    const [min, max] = scene.get().bounds[axis];
    return [Math.min(min, scroll[axis].get()), Math.max(max, scroll[axis].get())];
  };

  const advance = (axis: Axis, amount: number) => {
    'worklet';
    scroll[axis].set(clamp(scroll[axis].get() + amount, rangeOf(axis)));
  };

  const reportIfResting = () => {
    'worklet';
    if (flingingAxes.get() > 0) return;
    scheduleOnRN(onRest, positionOf(scroll), wasVertical.get());
    wasVertical.set(false);
  };

  const fling = (axis: Axis, speed: number, pointsPerUnit: number) => {
    'worklet';
    if (Math.abs(speed) < SLOWEST_FLING) return;
    flingingAxes.set(flingingAxes.get() + 1);
    const onEnd = (isFinished?: boolean) => {
      flingingAxes.set(Math.max(0, flingingAxes.get() - 1));
      if (isFinished) reportIfResting();
    };
    // `withDecay` stops at a velocity of 1, so the velocity is scaled to make that RESTING_SPEED.
    const momentum = {
      velocity: -speed / RESTING_SPEED,
      velocityFactor: RESTING_SPEED / pointsPerUnit,
    };
    scroll[axis].set(
      withDecay({ ...momentum, clamp: rangeOf(axis), reduceMotion: ReduceMotion.Never }, onEnd),
    );
  };

  /** Tells whether there was a fling to stop. A move that the chart makes by itself carries on. */
  const stopFling = () => {
    'worklet';
    if (flingingAxes.get() === 0) return false;
    cancelAnimation(scroll.middleDay);
    cancelAnimation(scroll.topRow);
    flingingAxes.set(0);
    return true;
  };

  const scrollBy = (byX: number, byY: number) => {
    'worklet';
    verticalLead.set(verticalLead.get() + Math.abs(byY) - Math.abs(byX));
    advance('middleDay', -byX / scroll.dayWidth.get());
    advance('topRow', -byY / scene.get().layout.rowHeight);
  };

  const dragThumb = (axis: Axis, points: number) => {
    'worklet';
    const { layout, bounds } = scene.get();
    wasVertical.set(axis === 'topRow');
    advance(axis, points * thumbOf(layout, axis, 0, bounds[axis]).scrollPerPoint);
  };

  /** Lets go of the chart, which coasts on if it has the speed. */
  const release = (speedX: number, speedY: number) => {
    'worklet';
    if (verticalLead.get() !== 0) wasVertical.set(verticalLead.get() > 0);
    verticalLead.set(0);
    fling('middleDay', speedX, scroll.dayWidth.get());
    fling('topRow', speedY, scene.get().layout.rowHeight);
    reportIfResting();
  };

  return { stopFling, scrollBy, dragThumb, release };
}
