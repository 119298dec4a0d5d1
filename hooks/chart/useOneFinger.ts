import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH } from '@/constants/chart';
import { SPACE } from '@/constants/theme';
import type { Hit, Scene } from '@/hooks/chart/hitTest';
import {
  gripOnHold,
  intentOnMove,
  isOnlyWobbling,
  isScrollingAfterAll,
  type Touch,
} from '@/hooks/chart/touch';
import type { Dragging } from '@/hooks/chart/useDragging';
import type { Scrolling } from '@/hooks/chart/useScrolling';
import type { Point } from '@/planning/geometry/arrows';

/** The screen's edge is left to the swipe that goes back on iOS. */
const SURFACE = { left: Platform.OS === 'ios' ? -SPACE.md : 0 };

interface OneFingerParts {
  scene: SharedValue<Scene>;
  hitAt(x: number, y: number): Hit;
  scrolling: Scrolling;
  dragging: Dragging;
  onTap(hit: Hit): void;
  onMenu(hit: Hit): void;
}

/** Gesture events carry no time of their own. */
function eventTime(): number {
  'worklet';
  return Date.now();
}

/** A pan, a hold and a tap that watch the same finger and agree through `touch` on what it does. */
export function useOneFinger({ scene, hitAt, scrolling, dragging, onTap, onMenu }: OneFingerParts) {
  const touch = useSharedValue<Touch | null>(null);

  const note = (facts: Partial<Touch>) => {
    'worklet';
    const current = touch.get();
    if (current) touch.set({ ...current, ...facts });
  };

  const setOff = (current: Touch, to: Point) => {
    'worklet';
    const intent = intentOnMove(current, to, eventTime());
    const { target } = current.hit;
    if (intent === 'wait') return;
    if (intent !== 'scroll' && target?.span) {
      dragging.lift(target, target.span, intent, current.x);
      note({ mode: 'dragging' });
    } else {
      note({ mode: 'scrolling', hasMoved: true });
    }
  };

  const carry = (current: Touch, to: Point) => {
    'worklet';
    if (isScrollingAfterAll(current, to)) {
      dragging.release(false);
      note({ mode: 'scrolling', hasMoved: true });
    } else if (!isOnlyWobbling(current, to) && dragging.follow(to.x)) {
      note({ hasMoved: true });
    }
  };

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .hitSlop(SURFACE)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y, pointerType }) => {
      'worklet';
      const stoppedFling = scrolling.halt();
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
      if (current?.mode === 'undecided') setOff(current, { x, y });
      current = touch.get();
      if (current?.mode === 'dragging') carry(current, { x, y });
      current = touch.get();
      if (current?.mode !== 'scrolling') return;
      if (current.hit.zone === 'rowThumb') scrolling.pullThumb('topRow', changeY);
      else if (current.hit.zone === 'dayThumb') scrolling.pullThumb('middleDay', changeX);
      else scrolling.pull(changeX, changeY);
    })
    .onFinalize(({ velocityX, velocityY }, isFinished) => {
      'worklet';
      const current = touch.get();
      dragging.release(isFinished && current?.hasMoved === true);
      if (!current || current.mode === 'spent') return;
      const isOnThumb = current.hit.zone === 'rowThumb' || current.hit.zone === 'dayThumb';
      const isThrown = isFinished && current.mode === 'scrolling' && !isOnThumb;
      if (isThrown) scrolling.release(velocityX, velocityY);
      else if (current.hasMoved || current.stoppedFling) scrolling.release(0, 0);
    });

  const hold = Gesture.LongPress()
    .withTestId('chart-hold')
    .hitSlop(SURFACE)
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
        note({ mode: 'dragging', isHeld: true });
      } else if (zone === 'name') {
        note({ mode: 'spent' });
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
    .hitSlop(SURFACE)
    .maxDuration(TOUCH.holdMs)
    .maxDistance(TOUCH.slop)
    .onEnd((_, isFinished) => {
      'worklet';
      const current = touch.get();
      if (!isFinished || !current || current.mode === 'spent') return;
      if (!current.hasMoved && !current.isHeld && !current.stoppedFling) {
        scheduleOnRN(onTap, current.hit);
      }
    });

  /** For when a second finger arrives: whatever the first had begun comes to nothing. */
  const interrupt = () => {
    'worklet';
    note({ mode: 'spent', isHeld: false });
    dragging.release(false);
    scrolling.halt();
  };

  return { gestures: [pan, hold, tap], interrupt };
}
