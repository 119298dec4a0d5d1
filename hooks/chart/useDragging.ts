import { useEffect, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Scene } from '@/hooks/chart/hitTest';
import type { Scroll } from '@/hooks/chart/useViewport';
import { useServices } from '@/hooks/useApp';
import { taskCalendar } from '@/planning/dates/calendar';
import { isSameSpan } from '@/planning/dates/days';
import { dragSpan, type Grip } from '@/planning/dates/snapping';
import type { BarMove } from '@/planning/edits/moveBar';
import type { RowBar } from '@/planning/geometry/bars';
import { within } from '@/planning/geometry/viewport';
import type { Span, WorkCalendar } from '@/types/calendar.types';

/** Within this many points of the grid's side, a drag scrolls the chart, faster the nearer it is. */
const EDGE_REACH = 36;
const EDGE_POINTS_A_SECOND = 280;

/** A bar that is being dragged: by which part, from which dates, and where the finger has it now. */
export interface Drag extends BarMove, Pick<RowBar, 'runsOnDaysOff'> {
  grip: Grip;
}

interface DragListeners {
  onLift(drag: Drag): void;
  onDrop(drag: Drag): void;
}

export type Dragging = ReturnType<typeof useDragging>['dragging'];

/**
 * Carries a bar on the UI thread, in `liveDrag`. React hears of it, in `drag`, only when it reaches
 * another day, and the store only when it is dropped.
 */
export function useDragging(
  scroll: Scroll,
  scene: SharedValue<Scene>,
  calendar: WorkCalendar,
  { onLift, onDrop }: DragListeners,
) {
  const { device } = useServices();
  const [drag, setDrag] = useState<Drag | null>(null);
  const liveDrag = useSharedValue<Drag | null>(null);
  const finger = useSharedValue({ x: 0, firstX: 0, firstMiddleDay: 0 });

  const showLift = (lifted: Drag) => {
    device.haptic('lift');
    setDrag(lifted);
    onLift(lifted);
  };
  const showStep = (moved: Drag) => {
    device.haptic('tick');
    setDrag(moved);
  };
  const showRelease = (dropped: Drag | null) => {
    setDrag(null);
    if (dropped) onDrop(dropped);
  };

  const lift = ({ id, shape, runsOnDaysOff }: RowBar, from: Span, grip: Grip, x: number) => {
    'worklet';
    const lifted = { id, shape, runsOnDaysOff, grip, from, to: from };
    finger.set({ x, firstX: x, firstMiddleDay: scroll.middleDay.get() });
    liveDrag.set(lifted);
    scheduleOnRN(showLift, lifted);
  };

  /** Tells whether the bar is now away from where it was lifted. */
  const follow = (x: number) => {
    'worklet';
    const held = liveDrag.get();
    if (!held) return false;
    const { firstX, firstMiddleDay } = finger.get();
    finger.set({ x, firstX, firstMiddleDay });
    const days = Math.round(
      (x - firstX) / scroll.dayWidth.get() + scroll.middleDay.get() - firstMiddleDay,
    );
    const grip = held.shape === 'new' && days < 0 ? 'start' : held.grip;
    const moved = { ...held, to: dragSpan(held.from, grip, days, taskCalendar(calendar, held)) };
    if (!isSameSpan(moved.to, held.to)) {
      liveDrag.set(moved);
      scheduleOnRN(showStep, moved);
    }
    return days !== 0;
  };

  const release = (isDropped: boolean) => {
    'worklet';
    const held = liveDrag.get();
    if (!held) return;
    liveDrag.set(null);
    scheduleOnRN(showRelease, isDropped ? held : null);
  };

  const scrollAtEdge = ({ timeSincePreviousFrame }: FrameInfo) => {
    'worklet';
    const { x, firstX } = finger.get();
    const { layout } = scene.get();
    // A bar that is lifted near an edge stays put until the finger heads for that edge.
    const left = Math.min(layout.nameWidth + EDGE_REACH, firstX - 4);
    const right = Math.max(layout.nameWidth + layout.gridWidth - EDGE_REACH, firstX + 4);
    const depth = within((x - within(x, [left, right])) / EDGE_REACH, [-1, 1]);
    if (depth === 0 || !liveDrag.get()) return;
    const seconds = (timeSincePreviousFrame ?? 0) / 1000;
    const points = depth * EDGE_POINTS_A_SECOND * seconds;
    scroll.middleDay.set(scroll.middleDay.get() + points / layout.dayWidth);
    follow(x);
  };
  const eachFrame = useFrameCallback(scrollAtEdge, false);
  const isDragging = drag !== null;
  useEffect(() => eachFrame.setActive(isDragging), [eachFrame, isDragging]);

  return { drag, liveDrag, dragging: { lift, follow, release } };
}
