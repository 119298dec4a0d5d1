import { xOf } from '@/planning/geometry/bars';
import { isFitted, middleDayOf, type Layout, type Plan } from '@/planning/geometry/layout';
import type { Span } from '@/types/calendar.types';

/** In days and rows and not in points, so that zooming and rotating keep the middle date. */
export interface Position {
  middleDay: number;
  topRow: number;
}

export const AXES = ['middleDay', 'topRow'] as const;

export type Range = [min: number, max: number];

export type ScrollBounds = Record<keyof Position, Range>;

/** The part of the plan that has views. `endRow` is excluded. */
export interface MountedWindow {
  firstRow: number;
  endRow: number;
  days: Span;
}

/** In points, how far the chart scrolls before the mounted window moves up or down. */
const ROW_STEP = 144;
/** Longer sideways, because a day has few views and each move redraws every arrow. */
const DAY_STEP = 432;
/** In points, the least by which the mounted window reaches past what is in sight. */
const WINDOW_SPARE = 200;

/** How far outside the window a bar is cut off: further than its marks and handles reach. */
const CUT_MARGIN = 144;

const DAYS_PAST_PLAN = 45;

export function within(value: number, [min, max]: Range): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** The x, on the chart's scale, of the grid's left edge. */
export function leftEdge(layout: Layout, middleDay: number): number {
  'worklet';
  return xOf(layout, middleDay) - layout.gridWidth / 2;
}

function rowsInStep(layout: Layout): number {
  'worklet';
  return Math.ceil(ROW_STEP / layout.rowHeight);
}

/** The step of the scroll that a position is in. The mounted window changes only with this. */
export function anchorOf(layout: Layout, { middleDay, topRow }: Position): Position {
  'worklet';
  const daysInStep = DAY_STEP / layout.dayWidth;
  return {
    middleDay: Math.round(middleDay / daysInStep) * daysInStep,
    topRow: Math.floor(topRow / rowsInStep(layout)) * rowsInStep(layout),
  };
}

export const daysPerScreen = (layout: Layout) => layout.gridWidth / layout.dayWidth;
export const rowsPerScreen = (layout: Layout) => layout.gridHeight / layout.rowHeight;

function daysAround(middleDay: number, reach: number): Span {
  return { start: Math.floor(middleDay - reach), end: Math.floor(middleDay + reach) };
}

/** Exactly what can be seen from a position. */
export function windowInSight(layout: Layout, { middleDay, topRow }: Position): MountedWindow {
  return {
    firstRow: Math.floor(topRow),
    endRow: Math.ceil(topRow + rowsPerScreen(layout)),
    days: daysAround(middleDay, daysPerScreen(layout) / 2),
  };
}

const spareRows = (layout: Layout) => Math.round(WINDOW_SPARE / layout.rowHeight);

function mostMountedRows(layout: Layout): number {
  return Math.floor(rowsPerScreen(layout)) + rowsInStep(layout) + 2 * spareRows(layout);
}

/** As a key, this hands the views of a row that leaves the window to the row that enters it. */
export const slotOf = (layout: Layout, row: number) => row % mostMountedRows(layout);

export function windowAround(layout: Layout, { middleDay, topRow }: Position): MountedWindow {
  const reach = (layout.gridWidth + DAY_STEP) / 2 + WINDOW_SPARE;
  return {
    firstRow: Math.max(0, topRow - spareRows(layout)),
    endRow: topRow - spareRows(layout) + mostMountedRows(layout),
    days: daysAround(middleDay, reach / layout.dayWidth),
  };
}

/** A bar longer than the window is cut off outside it, so that no view is as wide as the plan. */
export function drawnPart(layout: Layout, mountedDays: Span, span: Span): Span {
  'worklet';
  if (span.end - span.start <= mountedDays.end - mountedDays.start) return span;
  const margin = Math.ceil(CUT_MARGIN / layout.dayWidth);
  const drawable: Range = [mountedDays.start - margin, mountedDays.end + margin];
  return { start: within(span.start, drawable), end: within(span.end, drawable) };
}

/** Reaches today, both ends of the plan, and the empty row under the last one. */
export function scrollBounds(layout: Layout, { span, rows, today }: Plan): ScrollBounds {
  return {
    middleDay: isFitted(layout)
      ? [middleDayOf(span), middleDayOf(span)]
      : [Math.min(today, span.start) - DAYS_PAST_PLAN, Math.max(today, span.end) + DAYS_PAST_PLAN],
    topRow: [0, Math.max(0, rows.length + 1 - rowsPerScreen(layout))],
  };
}

export function withinBounds({ middleDay, topRow }: Position, bounds: ScrollBounds): Position {
  return { middleDay: within(middleDay, bounds.middleDay), topRow: within(topRow, bounds.topRow) };
}

const SHORTEST_THUMB = 44;

/** Where a scroll thumb lies along the grid, and how much one point of its travel scrolls. */
export function thumbOf(layout: Layout, axis: keyof Position, value: number, [min, max]: Range) {
  'worklet';
  const track = axis === 'topRow' ? layout.gridHeight : layout.gridWidth;
  const inSight = track / (axis === 'topRow' ? layout.rowHeight : layout.dayWidth);
  // With so little to scroll, the thumb would be a line down the whole edge.
  if (max - min < inSight / 4) return { offset: 0, length: 0, scrollPerPoint: 0 };
  const length = Math.max(SHORTEST_THUMB, (track * inSight) / (max - min + inSight));
  const scrollPerPoint = (max - min) / (track - length);
  return { offset: (within(value, [min, max]) - min) / scrollPerPoint, length, scrollPerPoint };
}
