import type { Zoom } from '@/constants/chart';
import { xOf, type Scale } from '@/planning/geometry/bars';
import type { Day, Span } from '@/types/calendar.types';

/** The chart's measures. The grid is what the name column and the date header leave. */
export interface Layout extends Scale {
  zoom: Zoom;
  nameWidth: number;
  headerHeight: number;
  gridWidth: number;
  gridHeight: number;
}

/** In days and rows and not in points, so that zooming and rotating keep the middle date. */
export interface Position {
  middleDay: number;
  topRow: number;
}

export type Range = [min: number, max: number];

export type ScrollBounds = Record<keyof Position, Range>;

/** The part of the plan that has views. `endRow` is excluded. */
export interface MountedWindow {
  firstRow: number;
  endRow: number;
  days: Span;
}

/** The window moves in steps of this many rows and points, with at least a step to spare. */
export const BAND_ROWS = 6;
const BLOCK_WIDTH = 252;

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

/** The step of the scroll that a position is in. The mounted window changes only with this. */
export function anchorOf(layout: Layout, { middleDay, topRow }: Position): Position {
  'worklet';
  const blockDays = BLOCK_WIDTH / layout.dayWidth;
  return {
    middleDay: Math.round(middleDay / blockDays) * blockDays,
    topRow: Math.floor(topRow / BAND_ROWS) * BAND_ROWS,
  };
}

export const daysInSight = (layout: Layout) => layout.gridWidth / layout.dayWidth;
export const rowsInSight = (layout: Layout) => layout.gridHeight / layout.rowHeight;

function daysAround(middleDay: number, reach: number): Span {
  return { start: Math.floor(middleDay - reach), end: Math.floor(middleDay + reach) };
}

/** Exactly what can be seen from a position. */
export function windowInSight(layout: Layout, { middleDay, topRow }: Position): MountedWindow {
  return {
    firstRow: Math.floor(topRow),
    endRow: Math.ceil(topRow + rowsInSight(layout)),
    days: daysAround(middleDay, daysInSight(layout) / 2),
  };
}

export function windowAround(layout: Layout, anchor: Position): MountedWindow {
  const bands = Math.ceil(rowsInSight(layout) / BAND_ROWS) + 2;
  return {
    firstRow: Math.max(0, anchor.topRow - BAND_ROWS),
    endRow: anchor.topRow + bands * BAND_ROWS,
    days: daysAround(
      anchor.middleDay,
      (layout.gridWidth / 2 + 1.5 * BLOCK_WIDTH) / layout.dayWidth,
    ),
  };
}

/** Reaches today, both ends of the plan, and the empty row under the last one. */
export function scrollBounds(
  layout: Layout,
  plan: Span | null,
  rowCount: number,
  today: Day,
): ScrollBounds {
  return {
    middleDay: [
      Math.min(today, plan?.start ?? today) - DAYS_PAST_PLAN,
      Math.max(today, plan?.end ?? today) + DAYS_PAST_PLAN,
    ],
    topRow: [0, Math.max(0, rowCount + 1.25 - rowsInSight(layout))],
  };
}

/** On today or the plan's nearer end, with most of the room on the side where the work is. */
export function openingDay(layout: Layout, plan: Span | null, today: Day): number {
  const day = plan ? within(today, [plan.start, plan.end]) : today;
  let shareBefore = 0.25;
  if (plan && today > plan.start) shareBefore = today > plan.end ? 0.75 : 0.45;
  const firstDay = day - Math.floor(daysInSight(layout) * shareBefore);
  return firstDay + daysInSight(layout) / 2;
}

/** The middle day that shows all of a bar, or the start of one too long for that. */
export function middleDayShowing(layout: Layout, span: Span): number {
  return Math.min((span.start + span.end + 1) / 2, span.start + daysInSight(layout) * 0.35);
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
