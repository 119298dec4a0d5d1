import { xOf } from '@/planning/geometry/bars';
import { isFitted, middleDayOf, type Layout, type Plan } from '@/planning/geometry/layout';
import type { Row } from '@/planning/outline/rows';
import type { Span } from '@/types/calendar.types';
import { clamp, type Range } from '@/utils/clamp';

/** In days and rows and not in points, so that zooming and rotating keep the middle date. */
export interface Position {
  middleDay: number;
  topRow: number;
}

export const AXES = ['middleDay', 'topRow'] as const;

export type ScrollBounds = Record<keyof Position, Range>;

/** The part of the plan that has views. `endRow` is excluded. */
export interface MountedWindow {
  firstRow: number;
  endRow: number;
  days: Span;
}

export interface RowSlot {
  row: Row;
  index: number;
  slot: number;
}

/**
 * In points. The mounted window moves each time the chart scrolls by a `step`, and reaches past
 * what is in sight by at least the `spare`.
 */
const UP_AND_DOWN = { step: 144, spare: 200 };
/** The step is long, because a day has few views and each move redraws the longest arrows. */
const SIDEWAYS = { step: 432, spare: 200 };
/** Fit scrolls sideways only while a bar is dragged to an edge, and then slowly. */
const SIDEWAYS_IN_FIT = { step: 144, spare: 72 };

/** How far outside the window a bar is cut off: further than its marks and handles reach. */
const CUT_MARGIN = 144;

const DAYS_PAST_PLAN = 45;

/** The x, on the chart's scale, of the grid's left edge. */
export function leftEdge(layout: Layout, middleDay: number): number {
  'worklet';
  return xOf(layout, middleDay) - layout.gridWidth / 2;
}

function sidewaysOf(layout: Layout) {
  'worklet';
  return isFitted(layout) ? SIDEWAYS_IN_FIT : SIDEWAYS;
}

function rowsInStep(layout: Layout): number {
  'worklet';
  return Math.ceil(UP_AND_DOWN.step / layout.rowHeight);
}

/** A position rounded to whole steps. The mounted window lies around this anchor. */
export function anchorOf(layout: Layout, { middleDay, topRow }: Position): Position {
  'worklet';
  const daysInStep = sidewaysOf(layout).step / layout.dayWidth;
  return {
    middleDay: Math.round(middleDay / daysInStep) * daysInStep,
    // A long glide can begin or end above the first row, and a negative row would count from the end.
    topRow: Math.floor(Math.max(0, topRow) / rowsInStep(layout)) * rowsInStep(layout),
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

const spareRows = (layout: Layout) => Math.round(UP_AND_DOWN.spare / layout.rowHeight);

function mostMountedRows(layout: Layout): number {
  return Math.floor(rowsPerScreen(layout)) + rowsInStep(layout) + 2 * spareRows(layout);
}

/** How many days are mounted on each side of the anchor. */
function reachOf(layout: Layout): number {
  const { step, spare } = sidewaysOf(layout);
  return ((layout.gridWidth + step) / 2 + spare) / layout.dayWidth;
}

export function windowAround(layout: Layout, { middleDay, topRow }: Position): MountedWindow {
  return {
    firstRow: Math.max(0, topRow - spareRows(layout)),
    endRow: topRow - spareRows(layout) + mostMountedRows(layout),
    days: daysAround(middleDay, reachOf(layout)),
  };
}

/**
 * With its slot as its key, a row that enters the window takes over the views of one that left.
 * They come in the order of the slots, because React Native moves a first child to the end by
 * detaching all the others. Screen readers go by where a view stands.
 */
export function rowSlots(layout: Layout, rows: Row[], firstRow: number, endRow: number): RowSlot[] {
  const slotCount = mostMountedRows(layout);
  return rows
    .slice(firstRow, endRow)
    .map((row, at) => ({ row, index: firstRow + at, slot: (firstRow + at) % slotCount }))
    .sort((a, b) => a.slot - b.slot);
}

/** The same for the mounted days. */
export function daySlots(layout: Layout, { start, end }: Span) {
  const slotCount = Math.floor(2 * reachOf(layout)) + 2;
  return Array.from({ length: end - start + 1 }, (_, at) => start + at)
    .map((day) => ({ day, slot: day % slotCount }))
    .sort((a, b) => a.slot - b.slot);
}

/** A bar longer than the window is cut off outside it, so that no view is as wide as the plan. */
export function drawnPart(layout: Layout, mountedDays: Span, span: Span): Span {
  'worklet';
  if (span.end - span.start <= mountedDays.end - mountedDays.start) return span;
  const margin = Math.ceil(CUT_MARGIN / layout.dayWidth);
  const drawable: Range = [mountedDays.start - margin, mountedDays.end + margin];
  return { start: clamp(span.start, drawable), end: clamp(span.end, drawable) };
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
  return { middleDay: clamp(middleDay, bounds.middleDay), topRow: clamp(topRow, bounds.topRow) };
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
  return { offset: (clamp(value, [min, max]) - min) / scrollPerPoint, length, scrollPerPoint };
}
