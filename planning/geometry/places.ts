import { CHART } from '@/constants/chart';
import { overallSpan } from '@/planning/dates/days';
import { middleDayOf, type Layout, type Plan } from '@/planning/geometry/layout';
import {
  daysPerScreen,
  rowsPerScreen,
  scrollBounds,
  withinBounds,
  type Position,
} from '@/planning/geometry/viewport';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { Day, Span } from '@/types/calendar.types';
import { clamp, type Range } from '@/utils/clamp';

// Where the chart scrolls to by itself.

/** How many rows are left above those that are scrolled to, to give bearings. */
const ROWS_ABOVE = 2;

const spanOf = (row: Row): Span | null => (isPhaseRow(row) ? row.span : row);

/** An open phase's bar only sums up the rows under it, so it does not count as work in sight. */
const workOf = (row: Row) => (isPhaseRow(row) && !row.isCollapsed ? null : spanOf(row));

/** The dates that are clear of the grid's edges. */
function datesInSight(layout: Layout, middleDay: number): Range {
  const reach = (layout.gridWidth / 2 - CHART.planMargin) / layout.dayWidth;
  return [middleDay - reach, middleDay + reach];
}

function countInSight(layout: Layout, middleDay: number, spans: Span[]): number {
  const [first, last] = datesInSight(layout, middleDay);
  return spans.filter(({ start, end }) => end + 1 > first && start < last).length;
}

/** The middle day that shows all of a span, or the start of one too long for that. */
function middleDayShowing(layout: Layout, span: Span): number {
  return Math.min(middleDayOf(span), span.start + daysPerScreen(layout) * 0.4);
}

/** The top row that shows most of the work on a day, or the work nearest to it. */
function topRowShowing(layout: Layout, rows: Row[], day: Day): number {
  let nearest: number[] = [];
  let leastDistance = Infinity;
  for (let index = 0; index < rows.length; index++) {
    const work = workOf(rows[index]);
    if (!work) continue;
    const distance = Math.max(0, work.start - day, day - work.end);
    if (distance < leastDistance) [nearest, leastDistance] = [[], distance];
    if (distance === leastDistance) nearest.push(index);
  }

  const above = Math.min(ROWS_ABOVE, Math.floor(rowsPerScreen(layout) / 3));
  let best = { row: 0, count: 0 };
  let end = 0;
  nearest.forEach((row, first) => {
    while (nearest[end] < row + rowsPerScreen(layout) - above) end++;
    if (end - first > best.count) best = { row, count: end - first };
  });
  return best.row - above;
}

/** On today or the plan's nearer end, with most of the room on the side where the work is. */
function openingPosition(layout: Layout, plan: Plan): Position {
  const { span, rows, today } = plan;
  const day = clamp(today, [span.start, span.end]);
  const half = daysPerScreen(layout) / 2;
  let shareBefore = 0.25;
  if (today > span.start) shareBefore = today > span.end ? 0.75 : 0.45;
  let middleDay = day - Math.floor(daysPerScreen(layout) * shareBefore) + half;

  const showingAll: Range = [span.end + 1 - half, span.start + half];
  const showsAll = showingAll[0] <= showingAll[1];
  if (showsAll && clamp(middleDay, showingAll) !== middleDay) {
    middleDay = middleDayOf(span);
  }
  // A plan that is over has no current work to go to.
  const topRow = showsAll && today > span.end ? 0 : topRowShowing(layout, rows, day);
  return withinBounds({ middleDay, topRow }, scrollBounds(layout, plan));
}

/** Where the chart was left, if it has been shown before. The List leaves only a top row. */
export function startingPosition(
  layout: Layout,
  plan: Plan,
  left?: Record<keyof Position, number | null>,
): Position {
  const opening = openingPosition(layout, plan);
  return positionShowingBars(layout, plan, {
    middleDay: left?.middleDay ?? opening.middleDay,
    topRow: left?.topRow ?? opening.topRow,
  });
}

export function todayPosition(layout: Layout, plan: Plan): Position {
  const topRow = topRowShowing(layout, plan.rows, plan.today);
  return withinBounds({ middleDay: plan.today + 0.5, topRow }, scrollBounds(layout, plan));
}

/** Moves only along an axis on which the row, or the start of its bar, is out of sight. */
export function positionShowingRow(
  layout: Layout,
  plan: Plan,
  from: Position,
  index: number,
): Position {
  const bounds = scrollBounds(layout, plan);
  let { middleDay, topRow } = withinBounds(from, bounds);
  if (index < topRow || index + 1 > topRow + rowsPerScreen(layout)) {
    topRow = index - Math.floor(rowsPerScreen(layout) / 3);
  }
  const span = spanOf(plan.rows[index]);
  if (span && countInSight(layout, middleDay, [{ start: span.start, end: span.start }]) === 0) {
    middleDay = middleDayShowing(layout, span);
  }
  return withinBounds({ middleDay, topRow }, bounds);
}

/** The same rows. When none of their bars is in sight, at the dates that show most of them. */
export function positionShowingBars(layout: Layout, plan: Plan, from: Position): Position {
  const bounds = scrollBounds(layout, plan);
  const { middleDay, topRow } = withinBounds(from, bounds);
  const spans = plan.rows
    .slice(Math.ceil(topRow), Math.floor(topRow + rowsPerScreen(layout)))
    .flatMap((row) => workOf(row) ?? []);
  const all = overallSpan(spans);
  if (!all || countInSight(layout, middleDay, spans) > 0) return { middleDay, topRow };

  let best = { middleDay, count: 0 };
  for (const span of [all, ...spans]) {
    const candidate = middleDayShowing(layout, span);
    const count = countInSight(layout, candidate, spans);
    if (count > best.count) best = { middleDay: candidate, count };
  }
  return withinBounds({ middleDay: best.middleDay, topRow }, bounds);
}

/** Fit's middle date was nobody's choice, so this looks for the selected task, and then today. */
export function positionLeavingFit(
  fit: Layout,
  layout: Layout,
  plan: Plan,
  from: Position,
  selectedId: string | null,
): Position {
  const wasInSight = (row: number) =>
    row > from.topRow - 1 && row < from.topRow + rowsPerScreen(fit);
  const selected = plan.rows.findIndex(({ id }) => id === selectedId);
  if (wasInSight(selected)) return positionShowingRow(layout, plan, from, selected);
  const opening = openingPosition(layout, plan);
  return positionShowingBars(layout, plan, wasInSight(opening.topRow) ? opening : from);
}
