import { CHART } from '@/constants/chart';
import { barBox, barOf, offScreenSide, type Box, type Scale } from '@/planning/geometry/bars';
import { fittedDates, type Layout } from '@/planning/geometry/layout';
import type { Row } from '@/planning/outline/rows';
import type { Span } from '@/types/calendar.types';
import { clamp } from '@/utils/clamp';

// Where a name stands when there is no name column. Every x counts from the grid's left edge.

const NAME_GAP = 3;
/** Clears the handle of a selected bar. */
const HANDLE_GAP = 16;
const EDGE_GAP = 4;

/** The widest that a name can be: the most room that Fit leaves before, inside or after its bar. */
export function roomForName(layout: Layout, planSpan: Span, row: Row, hasHandles: boolean): number {
  const { gridWidth } = layout;
  const { span, shape } = barOf(row);
  if (!span) return gridWidth - 2 * CHART.planMargin;
  const bar = barBox(
    { ...layout, ...fittedDates(planSpan, gridWidth) },
    span,
    0,
    shape === 'milestone',
  );
  const gap = hasHandles ? HANDLE_GAP : NAME_GAP;
  const beside = Math.max(bar.left, gridWidth - bar.left - bar.width) - gap - EDGE_GAP;
  // A point less, since a measured width is rounded.
  return Math.floor(Math.max(beside, bar.width - 2 * HANDLE_GAP)) - 1;
}

/** What a name must not cover: its bar, the place where a drag would land it, and all between. */
export function boxToClear(scale: Scale, span: Span, landing: Span, isMilestone: boolean): Box {
  'worklet';
  const from = barBox(scale, span, 0, isMilestone);
  const to = barBox(scale, landing, 0, isMilestone);
  const left = Math.min(from.left, to.left);
  return { ...from, left, width: Math.max(from.left + from.width, to.left + to.width) - left };
}

/** After its bar, or else before it, or else inside it, and always wholly in the grid. */
export function nameLeft(
  bar: Box | null,
  width: number,
  gridWidth: number,
  hasHandles: boolean,
): number {
  'worklet';
  if (!bar) return CHART.planMargin;
  const gap = hasHandles ? HANDLE_GAP : NAME_GAP;
  const hasMarker = offScreenSide(bar, 0, gridWidth) !== 0;
  const first = hasMarker ? CHART.markerInset + CHART.markerSize / 2 : EDGE_GAP;
  const last = gridWidth - first - width;

  const after = Math.max(first, bar.left + bar.width + gap);
  if (after <= last) return after;
  const before = Math.min(last, bar.left - gap - width);
  if (before >= first) return before;
  return clamp(bar.left + (bar.width - width) / 2, [EDGE_GAP, gridWidth - EDGE_GAP - width]);
}

/**
 * After the bar and any name beside it, or else before them, or else inside the bar's end. Null if
 * they would cover the name even there, or if the bar is out of sight.
 */
export function avatarsLeft(
  bar: Box,
  nameWidth: number,
  width: number,
  gridWidth: number,
  hasHandles: boolean,
): number | null {
  'worklet';
  if (offScreenSide(bar, 0, gridWidth) !== 0) return null;
  const gap = hasHandles ? HANDLE_GAP : NAME_GAP;
  const name = nameWidth > 0 ? nameLeft(bar, nameWidth, gridWidth, hasHandles) : bar.left;

  const after = Math.max(bar.left + bar.width + gap, name + nameWidth);
  if (after + width <= gridWidth - EDGE_GAP) return after;
  const before = Math.min(bar.left - gap, name) - width;
  if (before >= EDGE_GAP) return before;
  const atEnd = Math.min(bar.left + bar.width, gridWidth) - gap - width;
  const coversName = atEnd < name + nameWidth && atEnd + width > name;
  return coversName ? null : atEnd;
}
