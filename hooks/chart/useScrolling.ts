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
import { thumbOf, within, type Position, type Range } from '@/planning/geometry/viewport';

type Axis = keyof Position;

/** In points a second. */
const SLOWEST_FLING = 60;
const RESTING_SPEED = 10;

export type Scrolling = ReturnType<typeof useScrolling>;

/** What a ScrollView would do, in both directions at once. Every function is a worklet. */
export function useScrolling(
  scroll: Scroll,
  scene: SharedValue<Scene>,
  onRest: (position: Position, wasUpOrDown: boolean) => void,
) {
  const coastingAxes = useSharedValue(0);
  /** By how many points the present pull has gone further up or down than sideways. */
  const upOrDownLead = useSharedValue(0);
  const wasUpOrDown = useSharedValue(false);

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

  const reportIfResting = () => {
    'worklet';
    if (coastingAxes.get() > 0) return;
    scheduleOnRN(onRest, positionOf(scroll), wasUpOrDown.get());
    wasUpOrDown.set(false);
  };

  const coast = (axis: Axis, speed: number, unit: number) => {
    'worklet';
    if (Math.abs(speed) < SLOWEST_FLING) return;
    coastingAxes.set(coastingAxes.get() + 1);
    const onEnd = (isFinished?: boolean) => {
      coastingAxes.set(Math.max(0, coastingAxes.get() - 1));
      if (isFinished) reportIfResting();
    };
    // A decay ends at a velocity of 1, so it is given one in multiples of the speed to end at.
    const momentum = { velocity: -speed / RESTING_SPEED, velocityFactor: RESTING_SPEED / unit };
    scroll[axis].set(
      withDecay({ ...momentum, clamp: rangeOf(axis), reduceMotion: ReduceMotion.Never }, onEnd),
    );
  };

  /** Stops a fling, and tells whether there was one. A glide goes on unless the finger moves. */
  const halt = () => {
    'worklet';
    if (coastingAxes.get() === 0) return false;
    cancelAnimation(scroll.middleDay);
    cancelAnimation(scroll.topRow);
    coastingAxes.set(0);
    return true;
  };

  const pull = (byX: number, byY: number) => {
    'worklet';
    upOrDownLead.set(upOrDownLead.get() + Math.abs(byY) - Math.abs(byX));
    advance('middleDay', -byX / scroll.dayWidth.get());
    advance('topRow', -byY / scene.get().layout.rowHeight);
  };

  const pullThumb = (axis: Axis, points: number) => {
    'worklet';
    const { layout, bounds } = scene.get();
    wasUpOrDown.set(axis === 'topRow');
    advance(axis, points * thumbOf(layout, axis, 0, bounds[axis]).scrollPerPoint);
  };

  /** Lets go of the chart, which coasts on if it has the speed. */
  const release = (speedX: number, speedY: number) => {
    'worklet';
    if (upOrDownLead.get() !== 0) wasUpOrDown.set(upOrDownLead.get() > 0);
    upOrDownLead.set(0);
    coast('middleDay', speedX, scroll.dayWidth.get());
    coast('topRow', speedY, scene.get().layout.rowHeight);
    reportIfResting();
  };

  return { halt, pull, pullThumb, release };
}
