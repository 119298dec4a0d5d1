import { Gesture, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DAY_WIDTHS, TOUCH } from '@/constants/chart';
import type { Scene } from '@/hooks/chart/hitTest';
import type { ChartMoves } from '@/hooks/chart/useChartMoves';
import type { Scrolling } from '@/hooks/chart/useScrolling';
import { positionOf, type Scroll } from '@/hooks/chart/useViewport';
import { clamp } from '@/utils/clamp';

/** The UI thread stretches the bars by up to this factor before React draws them again. */
const REDRAW_STRETCH = 1.15;

export interface Pinch {
  /** The date between the fingers, which stays there. */
  day: number;
  firstWidth: number;
  /** Null on a trackpad, which reports no fingers. */
  firstGap: number | null;
  /** The width of a day that React was last told of. Null until the scale has changed. */
  reportedWidth: number | null;
}

interface TwoFingerParts {
  scroll: Scroll;
  scene: SharedValue<Scene>;
  pinch: SharedValue<Pinch | null>;
  scrolling: Scrolling;
  moves: ChartMoves;
  cancelTouch(): void;
}

function betweenFingers({ allTouches: [a, b] }: GestureTouchEvent) {
  'worklet';
  return b ? { x: (a.x + b.x) / 2, gap: Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)) } : null;
}

/**
 * A pinch and a pan that run together. The pinch follows the touches themselves, because Android's
 * recogniser ignores the first 24 points or so of a spread. Only a trackpad, which reports no
 * touches, uses the recogniser's `scale`.
 */
export function twoFingerGestures(parts: TwoFingerParts) {
  const { scroll, scene, pinch, scrolling, cancelTouch } = parts;
  const { onPinch, onPinchEnd } = parts.moves;

  const fromMiddle = (x: number) => {
    'worklet';
    const { nameWidth, gridWidth } = scene.get().layout;
    return Math.max(0, x - nameWidth) - gridWidth / 2;
  };

  const begin = (x: number, firstGap: number | null) => {
    'worklet';
    if (pinch.get()) return;
    cancelTouch();
    const firstWidth = scroll.dayWidth.get();
    const day = scroll.middleDay.get() + fromMiddle(x) / firstWidth;
    pinch.set({ day, firstWidth, firstGap, reportedWidth: null });
  };

  const zoom = (current: Pinch, x: number, scale: number) => {
    'worklet';
    const width = clamp(current.firstWidth * scale, [scene.get().narrowestDay, DAY_WIDTHS.day]);
    scroll.dayWidth.set(width);
    scroll.middleDay.set(current.day - fromMiddle(x) / width);
    const { reportedWidth } = current;
    if (reportedWidth && Math.max(width / reportedWidth, reportedWidth / width) < REDRAW_STRETCH) {
      return;
    }
    pinch.set({ ...current, reportedWidth: width });
    scheduleOnRN(onPinch, width, positionOf(scroll));
  };

  const finish = () => {
    'worklet';
    if (pinch.get()?.reportedWidth) {
      scheduleOnRN(onPinchEnd, scroll.dayWidth.get(), positionOf(scroll));
    }
    pinch.set(null);
  };

  const pinching = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onTouchesDown((event) => {
      'worklet';
      const fingers = betweenFingers(event);
      if (fingers) begin(fingers.x, fingers.gap);
    })
    .onTouchesMove((event) => {
      'worklet';
      const fingers = betweenFingers(event);
      const current = pinch.get();
      if (!fingers || !current?.firstGap) return;
      if (current.reportedWidth || Math.abs(fingers.gap - current.firstGap) >= TOUCH.slop) {
        zoom(current, fingers.x, fingers.gap / current.firstGap);
      }
    })
    .onStart(({ focalX }) => {
      'worklet';
      begin(focalX, null);
    })
    .onUpdate(({ focalX, scale }) => {
      'worklet';
      const current = pinch.get();
      if (current?.firstGap === null) zoom(current, focalX, scale);
    })
    .onTouchesUp(finish)
    .onFinalize(finish);

  const panning = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onStart(() => {
      'worklet';
      cancelTouch();
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      // A pinch that is under way keeps its date between the fingers by itself.
      scrolling.scrollBy(pinch.get()?.reportedWidth ? 0 : changeX, changeY);
    })
    .onEnd(({ velocityX, velocityY, pointerType }) => {
      'worklet';
      // Fingers leave the glass unevenly, which would fling the chart after every pinch.
      if (pointerType === PointerType.TOUCH) scrolling.release(0, 0);
      else scrolling.release(velocityX, velocityY);
    });

  return [pinching, panning];
}
