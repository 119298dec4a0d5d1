import { useRef } from 'react';
import { Easing, withTiming } from 'react-native-reanimated';

import { positionOf, type Scroll, type Viewport } from '@/hooks/chart/useViewport';
import { useSay } from '@/hooks/feedback/useSay';
import { useStores } from '@/hooks/useApp';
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
  daysInSight,
  rowsInSight,
  scrollBounds,
  withinBounds,
  type Position,
} from '@/planning/geometry/viewport';
import { viewOf, type View } from '@/stores/views.store';

const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };
/** Bars are stretched while the scale glides, so a change by more than this factor is a jump. */
const MOST_STRETCH = 2;

export type ChartMoves = ReturnType<typeof useChartMoves>;

/**
 * Every move that the chart makes by itself. The views store holds the place where the chart rests
 * or is heading. These read the stores when called, so no edit rebuilds a gesture.
 */
export function useChartMoves(projectId: string, { frame, scroll, opening }: Viewport) {
  const { projects, views } = useStores();
  const today = useToday();
  const say = useSay();
  const dates = useDateText();
  const isPinching = useRef(false);

  function current() {
    const view = viewOf(views.getState(), projectId);
    const plan = planOf(projects.getState().loaded[projectId], today);
    const place = {
      middleDay: view.middleDay ?? opening.position.middleDay,
      topRow: view.topRow ?? opening.position.topRow,
    };
    return { plan, place, layout: layoutOf(frame, view, plan), selectedId: view.selectedId };
  }

  const remember = (fields: Partial<View>) => views.getState().change(projectId, fields);
  const glide = (key: keyof Scroll, to: number) => scroll[key].set(withTiming(to, GLIDE));
  const jump = (key: keyof Scroll, to: number) => scroll[key].set(to);

  /** Leaves an axis alone that need not move, since a finger or a fling may have it. */
  function move(from: Position, to: Position, go = glide) {
    for (const axis of AXES) if (to[axis] !== from[axis]) go(axis, to[axis]);
    remember(to);
  }

  /** Follows a change of zoom, window or plan. */
  function adjust(before?: Layout) {
    if (isPinching.current) return;
    const { layout, plan, place, selectedId } = current();
    const hasLeftFit = before && isFitted(before) && layout.zoom !== 'fit';
    const to = hasLeftFit
      ? positionLeavingFit(before, layout, plan, place, selectedId)
      : positionShowingBars(layout, plan, place);
    const stretch = scroll.dayWidth.get() / layout.dayWidth;
    const go = Math.max(stretch, 1 / stretch) > MOST_STRETCH ? jump : glide;
    if (stretch !== 1) go('dayWidth', layout.dayWidth);
    move(place, to, go);
  }

  /** A scroll sideways may be meant to reach empty dates, and one up or down never is. */
  function restAt(position: Position, wasUpOrDown: boolean) {
    const { layout, plan } = current();
    return wasUpOrDown
      ? positionShowingBars(layout, plan, position)
      : withinBounds(position, scrollBounds(layout, plan));
  }

  function onRest(position: Position, wasUpOrDown: boolean) {
    move(position, restAt(position, wasUpOrDown));
  }

  function turnPage(axis: keyof Position, pages: number) {
    const { layout, place } = current();
    const page = Math.floor(axis === 'topRow' ? rowsInSight(layout) : daysInSight(layout));
    const turned = { ...place, [axis]: place[axis] + pages * Math.max(1, page) };
    move(place, restAt(turned, axis === 'topRow'));
  }

  function onPinch(dayWidth: number, position: Position) {
    isPinching.current = true;
    remember({ pinchedWidth: dayWidth, ...position });
  }

  function onPinchEnd(dayWidth: number, position: Position) {
    isPinching.current = false;
    const { layout, plan } = current();
    remember({ ...zoomAfterPinch(layout, plan.span, dayWidth), ...position });
    adjust();
  }

  function showRow(id: string) {
    const { layout, plan, place } = current();
    const index = plan.rows.findIndex((row) => row.id === id);
    if (index >= 0) move(positionOf(scroll), positionShowingRow(layout, plan, place, index));
  }

  /** As when a project is opened for the first time. */
  function showAll() {
    const { plan } = current();
    const layout = layoutOf(frame, { zoom: null, pinchedWidth: null }, plan);
    remember({ zoom: layout.zoom, pinchedWidth: null });
    move(positionOf(scroll), startingPosition(layout, plan), jump);
  }

  function showToday() {
    const { layout, plan } = current();
    const to = todayPosition(layout, plan);
    move(positionOf(scroll), to);
    if (Math.abs(today + 0.5 - to.middleDay) < daysInSight(layout) / 2) return;
    say(`Today is outside the plan, which runs ${dates.span(plan.span)}.`);
  }

  return { adjust, onRest, turnPage, onPinch, onPinchEnd, showRow, showAll, showToday };
}
