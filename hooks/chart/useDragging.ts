import { createContext, useCallback, useEffect, useState } from 'react';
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
import type { Span, WorkCalendar } from '@/types/calendar.types';
import { clamp } from '@/utils/clamp';

/** Within this many points of the grid's side, a drag scrolls the chart, faster the nearer it is. */
const EDGE_REACH = 36;
/** How far a finger must move towards an edge that it was near to begin with. */
const MOVE_TO_EDGE = 4;
const EDGE_POINTS_A_SECOND = 280;

/** A bar that is being dragged: by which part, from which dates, and where the finger has it now. */
export interface Drag extends BarMove, Pick<RowBar, 'runsOnDaysOff'> {
  grip: Grip;
}

/** A context, so that a bar reaching another day renders the layers and not the gesture detector. */
export const DragContext = createContext<Drag | null>(null);

/** Where the finger is, and where it and the chart were when the bar was lifted. */
interface Finger {
  x: number;
  firstX: number;
  firstMiddleDay: number;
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
  const finger = useSharedValue<Finger | null>(null);

  const showLift = (lifted: Drag) => {
    device.haptic('lift');
    setDrag(lifted);
    onLift(lifted);
  };
  const showStep = (moved: Drag) => {
    device.haptic('tick');
    setDrag(moved);
  };
  const showLetGo = (dropped: Drag | null) => {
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

  /** Takes the bar to the finger, and tells whether it is now away from where it was lifted. */
  const carryTo = (x: number) => {
    'worklet';
    const held = liveDrag.get();
    const before = finger.get();
    if (!held || !before) return false;
    const { firstX, firstMiddleDay } = before;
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

  const letGo = (isDropped: boolean) => {
    'worklet';
    const held = liveDrag.get();
    if (!held) return;
    liveDrag.set(null);
    finger.set(null);
    scheduleOnRN(showLetGo, isDropped ? held : null);
  };

  useScrollAtEdge(drag !== null, scroll, scene, finger, carryTo);
  return { drag, liveDrag, dragging: { lift, carryTo, letGo } };
}

/** Scrolls the dates while a dragging finger is near a side of the grid, and takes the bar along. */
function useScrollAtEdge(
  isDragging: boolean,
  scroll: Scroll,
  scene: SharedValue<Scene>,
  finger: SharedValue<Finger | null>,
  carryTo: (x: number) => void,
) {
  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const current = finger.get();
      if (!current) return;
      const { x, firstX } = current;
      const { layout } = scene.get();
      // A bar that is lifted near an edge stays put until the finger heads for that edge.
      const left = Math.min(layout.nameWidth + EDGE_REACH, firstX - MOVE_TO_EDGE);
      const right = Math.max(
        layout.nameWidth + layout.gridWidth - EDGE_REACH,
        firstX + MOVE_TO_EDGE,
      );
      const depth = clamp((x - clamp(x, [left, right])) / EDGE_REACH, [-1, 1]);
      if (depth === 0) return;
      const seconds = (timeSincePreviousFrame ?? 0) / 1000;
      const points = depth * EDGE_POINTS_A_SECOND * seconds;
      scroll.middleDay.set(scroll.middleDay.get() + points / layout.dayWidth);
      carryTo(x);
    },
    [finger, scene, scroll, carryTo],
  );
  const eachFrame = useFrameCallback(scrollAtEdge, false);
  useEffect(() => eachFrame.setActive(isDragging), [eachFrame, isDragging]);
}
