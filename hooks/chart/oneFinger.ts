import { Platform } from 'react-native';
import { Gesture, MouseButton, PointerType } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH } from '@/constants/chart';
import { SPACE } from '@/constants/theme';
import { hitTest, type Scene } from '@/hooks/chart/hitTest';
import {
  gripOnHold,
  intentOnMove,
  isOnlyWobbling,
  isScrollingAfterAll,
  type Touch,
} from '@/hooks/chart/touch';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import type { Dragging } from '@/hooks/chart/useDragging';
import type { Scrolling } from '@/hooks/chart/useScrolling';
import { positionOf, type Scroll } from '@/hooks/chart/useViewport';
import type { Point } from '@/planning/geometry/arrows';

/** The screen's edge is left to the swipe that goes back on iOS. */
const HIT_SLOP = { left: Platform.OS === 'ios' ? -SPACE.md : 0 };

interface OneFingerParts {
  scroll: Scroll;
  scene: SharedValue<Scene>;
  touch: SharedValue<Touch | null>;
  scrolling: Scrolling;
  dragging: Dragging;
  actions: ChartActions;
}

/** Gesture events carry no time of their own. */
function eventTime(): number {
  'worklet';
  return Date.now();
}

/** The pan, the hold and the tap all watch the same finger, and share what they know in `touch`. */
export function oneFingerGestures(parts: OneFingerParts) {
  const { scroll, scene, touch, scrolling, dragging } = parts;
  const { onTap, onMenu } = parts.actions;

  const hitAt = (x: number, y: number) => {
    'worklet';
    return hitTest(scene.get(), positionOf(scroll), x, y);
  };

  const updateTouch = (fields: Partial<Touch>) => {
    'worklet';
    const current = touch.get();
    if (current) touch.set({ ...current, ...fields });
  };

  const startScrollOrDrag = (current: Touch, to: Point) => {
    'worklet';
    const intent = intentOnMove(current, to, eventTime());
    const { target } = current.hit;
    if (intent === 'wait') return;
    if (intent !== 'scroll' && target?.span) {
      dragging.lift(target, target.span, intent, current.x);
      updateTouch({ mode: 'dragging' });
    } else {
      updateTouch({ mode: 'scrolling', hasMoved: true });
    }
  };

  const continueDrag = (current: Touch, to: Point) => {
    'worklet';
    if (isScrollingAfterAll(current, to)) {
      dragging.letGo(false);
      updateTouch({ mode: 'scrolling', hasMoved: true });
    } else if (!isOnlyWobbling(current, to) && dragging.carryTo(to.x)) {
      updateTouch({ hasMoved: true });
    }
  };

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .hitSlop(HIT_SLOP)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y, pointerType }) => {
      'worklet';
      const stoppedFling = scrolling.stopFling();
      const hit = hitAt(x, y);
      touch.set({
        hit,
        x,
        y,
        downAt: eventTime(),
        isMouse: pointerType === PointerType.MOUSE,
        isOnSelected: hit.target?.id === scene.get().selectedId,
        stoppedFling,
        mode: 'undecided',
        isHeld: false,
        hasMoved: false,
      });
    })
    .onChange(({ x, y, changeX, changeY }) => {
      'worklet';
      let current = touch.get();
      if (current?.mode === 'undecided') startScrollOrDrag(current, { x, y });
      current = touch.get();
      if (current?.mode === 'dragging') continueDrag(current, { x, y });
      current = touch.get();
      if (current?.mode !== 'scrolling') return;
      if (current.hit.zone === 'rowThumb') scrolling.dragThumb('topRow', changeY);
      else if (current.hit.zone === 'dayThumb') scrolling.dragThumb('middleDay', changeX);
      else scrolling.scrollBy(changeX, changeY);
    })
    .onFinalize(({ velocityX, velocityY }, isFinished) => {
      'worklet';
      const current = touch.get();
      dragging.letGo(isFinished && current?.hasMoved === true);
      if (!current || current.mode === 'ignored') return;
      const isOnThumb = current.hit.zone === 'rowThumb' || current.hit.zone === 'dayThumb';
      const isThrown = isFinished && current.mode === 'scrolling' && !isOnThumb;
      if (isThrown) scrolling.release(velocityX, velocityY);
      else if (current.hasMoved || current.stoppedFling) scrolling.release(0, 0);
    });

  const hold = Gesture.LongPress()
    .withTestId('chart-hold')
    .hitSlop(HIT_SLOP)
    .minDuration(TOUCH.holdMs)
    .maxDistance(TOUCH.slop)
    .onStart(() => {
      'worklet';
      const current = touch.get();
      if (current?.mode !== 'undecided' || !current.hit.target) return;
      const { target, day, zone } = current.hit;
      const grip = gripOnHold(current.hit);
      if (grip) {
        dragging.lift(target, target.span ?? { start: day, end: day }, grip, current.x);
        updateTouch({ mode: 'dragging', isHeld: true });
      } else if (zone === 'name') {
        updateTouch({ mode: 'ignored' });
        scheduleOnRN(onMenu, current.hit);
      }
    })
    .onEnd((_, isFinished) => {
      'worklet';
      const current = touch.get();
      if (isFinished && current?.isHeld && !current.hasMoved) scheduleOnRN(onMenu, current.hit);
    });

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .hitSlop(HIT_SLOP)
    .maxDuration(TOUCH.holdMs)
    .maxDistance(TOUCH.slop)
    .onEnd((_, isFinished) => {
      'worklet';
      const current = touch.get();
      if (!isFinished || !current || current.mode === 'ignored') return;
      if (!current.hasMoved && !current.isHeld && !current.stoppedFling) {
        scheduleOnRN(onTap, current.hit);
      }
    });

  // Gesture Handler cannot tell mouse buttons apart on iOS, where a held click opens the menu.
  const rightClick = Gesture.Tap()
    .enabled(Platform.OS !== 'ios')
    .mouseButton(MouseButton.RIGHT)
    .onEnd(({ x, y, pointerType }, isFinished) => {
      'worklet';
      if (isFinished && pointerType === PointerType.MOUSE) scheduleOnRN(onMenu, hitAt(x, y));
    });

  /** Called when a second finger arrives, to cancel whatever the first had begun. */
  const cancelTouch = () => {
    'worklet';
    updateTouch({ mode: 'ignored', isHeld: false });
    dragging.letGo(false);
    scrolling.stopFling();
  };

  return { gestures: [pan, hold, tap, rightClick], cancelTouch };
}
