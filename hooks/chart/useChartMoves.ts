import { useRef } from 'react';
import { Easing, withTiming } from 'react-native-reanimated';

import { positionOf, type Scroll, type Viewport } from '@/hooks/chart/useViewport';
import { useSay } from '@/hooks/feedback/useSay';
import { useActions } from '@/hooks/useApp';
import { useDateText, useToday } from '@/hooks/useDateText';
import {
  isFitted,
  layoutOf,
  planOf,
  zoomAfterPinch,
  type Layout,
} from '@/planning/geometry/layout';
import {
  positionLeavingFit,
  positionShowingBars,
  positionShowingRow,
  startingPosition,
  todayPosition,
} from '@/planning/geometry/places';
import {
  AXES,
  daysPerScreen,
  rowsPerScreen,
  scrollBounds,
  withinBounds,
  type Position,
} from '@/planning/geometry/viewport';

const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };
/** Bars look stretched while a zoom is animated, so a zoom by more than this factor is not. */
const MOST_STRETCH = 2;

export type ChartMoves = ReturnType<typeof useChartMoves>;

/**
 * Every move that the chart makes by itself. The views store holds the position where the chart
 * rests or is heading. The functions read the stores when called, so an edit does not replace them.
 */
export function useChartMoves(projectId: string, { frame, scroll, opening }: Viewport) {
  const { currentProject, currentView, changeView } = useActions();
  const today = useToday();
  const say = useSay();
  const dates = useDateText();
  const isPinching = useRef(false);

  function readChart() {
    const view = currentView(projectId);
    const plan = planOf(currentProject(projectId), today);
    const stored = {
      middleDay: view.middleDay ?? opening.position.middleDay,
      topRow: view.topRow ?? opening.position.topRow,
    };
    return { plan, stored, layout: layoutOf(frame, view, plan), selectedId: view.selectedId };
  }

  const glide = (key: keyof Scroll, to: number) => scroll[key].set(withTiming(to, GLIDE));
  const jump = (key: keyof Scroll, to: number) => scroll[key].set(to);

  /** An axis that need not move is left alone, since a finger or a fling may be scrolling it. */
  function move(from: Position, to: Position, go = glide) {
    for (const axis of AXES) if (to[axis] !== from[axis]) go(axis, to[axis]);
    changeView(projectId, to);
  }

  /** Follows a change of zoom, window or plan. */
  function followLayout(before?: Layout) {
    if (isPinching.current) return;
    const { layout, plan, stored, selectedId } = readChart();
    const hasLeftFit = before && isFitted(before) && layout.zoom !== 'fit';
    const to = hasLeftFit
      ? positionLeavingFit(before, layout, plan, stored, selectedId)
      : positionShowingBars(layout, plan, stored);
    const stretch = scroll.dayWidth.get() / layout.dayWidth;
    const go = Math.max(stretch, 1 / stretch) > MOST_STRETCH ? jump : glide;
    if (stretch !== 1) go('dayWidth', layout.dayWidth);
    move(stored, to, go);
  }

  /** After a scroll up or down the dates go to the bars. Sideways, empty dates may be the aim. */
  function restingPosition(position: Position, wasVertical: boolean) {
    const { layout, plan } = readChart();
    return wasVertical
      ? positionShowingBars(layout, plan, position)
      : withinBounds(position, scrollBounds(layout, plan));
  }

  function onRest(position: Position, wasVertical: boolean) {
    move(position, restingPosition(position, wasVertical));
  }

  function turnPage(axis: keyof Position, pages: number) {
    const { layout, stored } = readChart();
    const page = Math.floor(axis === 'topRow' ? rowsPerScreen(layout) : daysPerScreen(layout));
    const turned = { ...stored, [axis]: stored[axis] + pages * Math.max(1, page) };
    move(stored, restingPosition(turned, axis === 'topRow'));
  }

  function onPinch(dayWidth: number, position: Position) {
    isPinching.current = true;
    changeView(projectId, { pinchedWidth: dayWidth, ...position });
  }

  function onPinchEnd(dayWidth: number, position: Position) {
    isPinching.current = false;
    const { layout, plan } = readChart();
    changeView(projectId, { ...zoomAfterPinch(layout, plan.span, dayWidth), ...position });
    followLayout();
  }

  function showRow(id: string) {
    const { layout, plan, stored } = readChart();
    const index = plan.rows.findIndex((row) => row.id === id);
    if (index >= 0) move(positionOf(scroll), positionShowingRow(layout, plan, stored, index));
  }

  /** Chooses the zoom and the position as when a project is opened for the first time. */
  function showAll() {
    const { plan } = readChart();
    const layout = layoutOf(frame, { zoom: null, pinchedWidth: null }, plan);
    changeView(projectId, { zoom: layout.zoom, pinchedWidth: null });
    move(positionOf(scroll), startingPosition(layout, plan), jump);
  }

  function showToday() {
    const { layout, plan } = readChart();
    const to = todayPosition(layout, plan);
    move(positionOf(scroll), to);
    if (Math.abs(today + 0.5 - to.middleDay) < daysPerScreen(layout) / 2) return;
    say(`Today is outside the plan, which runs ${dates.span(plan.span)}.`);
  }

  return { followLayout, onRest, turnPage, onPinch, onPinchEnd, showRow, showAll, showToday };
}
