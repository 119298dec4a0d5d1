/** The width of one day at each fixed zoom, closest first. In Fit it depends on the plan. */
export const DAY_WIDTHS = { day: 36, week: 14, month: 4 } as const;

export const ZOOMS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'fit', label: 'Fit' },
] as const;

export type Zoom = (typeof ZOOMS)[number]['value'];

export const CHART = {
  rowHeight: 52,
  /** The part of a row, and of the header, that is text and so grows with the system's text size. */
  rowTextHeight: 34,
  lowestRow: 22,
  nameLineHeight: 15,
  headerHeight: 52,
  lowHeaderHeight: 34,
  barHeight: 28,
  lowestBar: 14,
  narrowestBar: 4,
  nameWidth: 132,
  wideNameWidth: 180,
  /** What is left clear at each side of a plan that is shown whole. */
  planMargin: 12,
  handleWidth: 10,
  markerSize: 24,
  /** From the grid's edge to the middle of an edge marker. */
  markerInset: 24,
} as const;

export const TOUCH = {
  holdMs: 300,
  /** How long a finger must rest on the end of an unselected bar before it takes hold. */
  restMs: 100,
  /** How far a finger may wander and still be a tap or a hold. */
  slop: 10,
  /** How far a finger on a bar may wander and still be resting. */
  restSlop: 6,
} as const;
