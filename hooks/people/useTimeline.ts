import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LANE } from '@/constants/lanes';
import type { Day, Span } from '@/types/calendar.types';
import { clamp } from '@/utils/clamp';

/** How many days are rendered on each side of those in sight. */
const SPARE_DAYS = 14;
/** How far a finger travels before its direction is judged. */
const SLOP = 10;

export interface Timeline {
  /** The day at the lanes' left edge, with its fraction. It moves on the UI thread. */
  leftDay: SharedValue<number>;
  /** The first day of the week at the left edge. React renders only when this changes. */
  weekInSight: Day;
  /** The days that are rendered. */
  mounted: Span;
  /** Positions count from this day, so that they stay the same as the mounted days change. */
  origin: Day;
}

/** The sideways scroll that all lanes share. It opens on `thisWeek`, the first day of a week. */
export function useTimeline(thisWeek: Day, work: Span, width: number) {
  const leftDay = useSharedValue(thisWeek);
  const [weekInSight, setWeekInSight] = useState(thisWeek);
  const daysInSight = Math.ceil(width / LANE.dayWidth);
  const bounds: [Day, Day] = [Math.min(thisWeek, work.start), Math.max(thisWeek + 7, work.end)];

  useAnimatedReaction(
    () => thisWeek + 7 * Math.floor((leftDay.get() - thisWeek) / 7),
    (week, previous) => {
      if (previous !== null && week !== previous) scheduleOnRN(setWeekInSight, week);
    },
  );

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      'worklet';
      cancelAnimation(leftDay);
    })
    .onChange(({ changeX }) => {
      'worklet';
      leftDay.set(clamp(leftDay.get() - changeX / LANE.dayWidth, bounds));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      leftDay.set(withDecay({ velocity: -velocityX / LANE.dayWidth, clamp: bounds }));
    });

  function showWeekOf(day: Day) {
    const week = clamp(thisWeek + 7 * Math.floor((day - thisWeek) / 7), bounds);
    // A longer move jumps, since an animation would pass over days that are not rendered.
    leftDay.set(Math.abs(week - leftDay.get()) <= SPARE_DAYS ? withTiming(week) : week);
  }

  const mounted = {
    start: weekInSight - SPARE_DAYS,
    end: weekInSight + 7 + daysInSight + SPARE_DAYS,
  };
  const timeline: Timeline = { leftDay, weekInSight, mounted, origin: thisWeek };
  return { timeline, gesture, showWeekOf };
}
