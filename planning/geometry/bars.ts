import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { Day, Span } from '@/types/calendar.types';

export interface DateScale {
  /** The day whose left edge is at x = 0. */
  origin: Day;
  dayWidth: number;
}

/** How dates and rows become points, on the screen or on a page. */
export interface Scale extends DateScale {
  rowHeight: number;
  barHeight: number;
  /** Keeps a short task in a long plan from vanishing. */
  narrowestBar?: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** What a row draws on the grid. `new` stands for the empty row under the last one. */
export interface RowBar {
  id: string;
  shape: 'bar' | 'milestone' | 'phase' | 'new';
  span: Span | null;
  /** Only a task has one. */
  colour?: string;
  runsOnDaysOff?: boolean;
}

const DIAMOND_TO_BAR = 6 / 7;
/** In points. So little of a bar is easily missed at an edge, or lies under the scroll thumb. */
const SLIVER = 8;

export function barOf(row: Row): RowBar {
  if (isPhaseRow(row)) return { id: row.id, shape: 'phase', span: row.span };
  return {
    id: row.id,
    shape: row.isMilestone ? 'milestone' : 'bar',
    span: { start: row.start, end: row.end },
    colour: row.colour,
    runsOnDaysOff: row.runsOnDaysOff,
  };
}

/** The left edge of a day's column. */
export function xOf(scale: DateScale, day: Day): number {
  'worklet';
  return (day - scale.origin) * scale.dayWidth;
}

/** Where the today line and a milestone stand. */
export function middleOf(scale: DateScale, day: Day): number {
  'worklet';
  return xOf(scale, day + 0.5);
}

export function widthOf(scale: DateScale, span: Span): number {
  'worklet';
  return (span.end - span.start + 1) * scale.dayWidth;
}

/** The box around a bar, or around the corners of a milestone's diamond. */
export function barBox(scale: Scale, span: Span, row: number, isMilestone: boolean): Box {
  'worklet';
  const height = isMilestone ? scale.barHeight * DIAMOND_TO_BAR : scale.barHeight;
  const top = row * scale.rowHeight + (scale.rowHeight - height) / 2;
  if (isMilestone) {
    return { left: middleOf(scale, span.start) - height / 2, top, width: height, height };
  }
  const width = Math.max(widthOf(scale, span), scale.narrowestBar ?? 0);
  return { left: xOf(scale, span.start), top, width, height };
}

/** -1 for a bar off the grid's left but for a sliver, 1 for one off its right, and otherwise 0. */
export function offScreenSide(bar: Box, gridLeft: number, gridWidth: number): -1 | 0 | 1 {
  'worklet';
  if (bar.left + bar.width <= gridLeft + SLIVER) return -1;
  return bar.left >= gridLeft + gridWidth - SLIVER ? 1 : 0;
}
