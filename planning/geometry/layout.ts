import { CHART, DAY_WIDTHS, type Zoom } from '@/constants/chart';
import { CHROME_TEXT_SCALE } from '@/constants/theme';
import type { DateScale, Scale } from '@/planning/geometry/bars';
import { rowsInSight, type Row } from '@/planning/outline/rows';
import { summarize } from '@/planning/progress/summary';
import type { Day, Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Phase } from '@/types/records.types';

/** What stays the same at every zoom. */
export interface Frame {
  width: number;
  height: number;
  /** The system's text size, and at least 1. */
  textScale: number;
  /** Coordinates count from a day near the plan, which keeps them small enough to be exact. */
  origin: Day;
}

/** As much of a project as decides the chart's measures. With no tasks, the span is today. */
export interface Plan {
  rows: Row[];
  phases: Phase[];
  span: Span;
  today: Day;
}

export interface ZoomChoice {
  /** Null until the project has been shown. */
  zoom: Zoom | null;
  /** The width of a day after a pinch, which changes none of the zoom's other measures. */
  pinchedWidth: number | null;
}

/** The chart's measures. The grid is what the name column and the date header leave. */
export interface Layout extends Scale {
  zoom: Zoom;
  isPinched: boolean;
  textScale: number;
  /** Zero where each name stands beside its bar. */
  nameWidth: number;
  headerHeight: number;
  gridWidth: number;
  gridHeight: number;
  shadesDaysOff: boolean;
}

const WIDE_CHART = 600;
const BAR_TO_ROW = 0.56;
/** Days narrower than this are not shaded, since weekends would be a pattern of thin stripes. */
const NARROWEST_SHADED_DAY = 3.5;
const NARROWEST_SHADED_DAY_IN_FIT = 9;
/** A pinch that ends within this share of a zoom's own scale lands on that zoom. */
const SNAP_SHARE = 0.04;

export function planOf(project: Project, today: Day): Plan {
  return {
    rows: rowsInSight(project),
    phases: project.phases,
    span: summarize(project).span ?? { start: today, end: today },
    today,
  };
}

export function isFitted(layout: Layout): boolean {
  'worklet';
  return layout.zoom === 'fit' && !layout.isPinched;
}

export const middleDayOf = (span: Span) => (span.start + span.end + 1) / 2;

function widthShowing(span: Span, gridWidth: number): number {
  return Math.min(DAY_WIDTHS.day, (gridWidth - 2 * CHART.planMargin) / (span.end - span.start + 1));
}

/** The dates as Fit shows them, counted from the grid's left edge. */
export function fittedDates(span: Span, gridWidth: number): DateScale {
  const dayWidth = widthShowing(span, gridWidth);
  return { origin: middleDayOf(span) - gridWidth / 2 / dayWidth, dayWidth };
}

function nameColumnWidth(width: number, zoom: Zoom, chromeScale: number): number {
  if (width >= WIDE_CHART) return Math.round(CHART.wideNameWidth * chromeScale);
  return zoom === 'fit' ? 0 : Math.round(Math.min(CHART.nameWidth * chromeScale, width / 2));
}

/** A height at the system's text size. Only the part of it that is text grows. */
function withTextScale(height: number, textHeight: number, scale: number): number {
  return Math.round(height + textHeight * (scale - 1));
}

function rowHeightOf(zoom: Zoom, gridHeight: number, rowCount: number, textScale: number): number {
  const full = withTextScale(CHART.rowHeight, CHART.rowTextHeight, textScale);
  if (zoom !== 'fit') return full;
  const lowest = withTextScale(CHART.lowestRow, CHART.nameLineHeight, textScale);
  // One more for the empty row under the last.
  return Math.max(lowest, Math.min(full, Math.floor(gridHeight / (rowCount + 1))));
}

export function layoutOf(frame: Frame, choice: ZoomChoice, plan: Plan): Layout {
  const { width, height, textScale, origin } = frame;
  const zoom = choice.zoom ?? firstZoom(frame, plan);
  const chromeScale = Math.min(textScale, CHROME_TEXT_SCALE);
  const nameWidth = nameColumnWidth(width, zoom, chromeScale);
  const header = nameWidth > 0 ? CHART.headerHeight : CHART.lowHeaderHeight;
  const headerHeight = withTextScale(header, CHART.rowTextHeight, chromeScale);
  const gridWidth = width - nameWidth;
  const gridHeight = height - headerHeight;
  const rowHeight = rowHeightOf(zoom, gridHeight, plan.rows.length, textScale);
  const barHeight = Math.min(CHART.barHeight, Math.round(rowHeight * BAR_TO_ROW));
  const dayWidth =
    choice.pinchedWidth ?? (zoom === 'fit' ? widthShowing(plan.span, gridWidth) : DAY_WIDTHS[zoom]);
  const narrowestShaded = zoom === 'fit' ? NARROWEST_SHADED_DAY_IN_FIT : NARROWEST_SHADED_DAY;

  return {
    origin,
    zoom,
    isPinched: choice.pinchedWidth !== null,
    textScale,
    dayWidth,
    rowHeight,
    barHeight: Math.max(CHART.lowestBar, barHeight),
    narrowestBar: CHART.narrowestBar,
    nameWidth,
    headerHeight,
    gridWidth,
    gridHeight,
    shadesDaysOff: dayWidth >= narrowestShaded,
  };
}

/** The closest zoom that shows all of a plan. That is never Month, since Fit is then closer. */
function firstZoom(frame: Frame, plan: Plan): Zoom {
  function showsAll(zoom: Zoom) {
    const layout = layoutOf(frame, { zoom, pinchedWidth: null }, plan);
    return (
      (plan.span.end - plan.span.start + 1) * layout.dayWidth <= layout.gridWidth &&
      plan.rows.length * layout.rowHeight <= layout.gridHeight
    );
  }
  return (['day', 'week'] as const).find(showsAll) ?? 'fit';
}

/** The width of a day at which a pinch stops: the whole plan, or Month if that is further out. */
export function narrowestDay(layout: Layout, span: Span): number {
  const whole = widthShowing(span, layout.gridWidth);
  return layout.zoom === 'fit' ? whole : Math.min(whole, DAY_WIDTHS.month);
}

/** A pinch that ends on a zoom's own scale chooses that zoom, and all the way out is Fit. */
export function zoomAfterPinch(layout: Layout, span: Span, dayWidth: number): ZoomChoice {
  const isNear = (width: number) => Math.abs(dayWidth / width - 1) <= SNAP_SHARE;
  const fixed = (['day', 'week', 'month'] as const).find((zoom) => isNear(DAY_WIDTHS[zoom]));
  if (fixed && layout.zoom !== 'fit') return { zoom: fixed, pinchedWidth: null };
  if (isNear(narrowestDay(layout, span))) return { zoom: 'fit', pinchedWidth: null };
  return { zoom: layout.zoom, pinchedWidth: dayWidth };
}
