import { CHART } from '@/constants/chart';
import { barBox, barOf, offScreenSide, type Box, type RowBar } from '@/planning/geometry/bars';
import { narrowestDay, type Layout, type Plan } from '@/planning/geometry/layout';
import {
  leftEdge,
  scrollBounds,
  thumbOf,
  type MountedWindow,
  type Position,
  type ScrollBounds,
} from '@/planning/geometry/viewport';
import type { Day } from '@/types/calendar.types';

/** What the UI thread knows of the chart: the mounted rows only. */
export interface Scene {
  layout: Layout;
  firstRow: number;
  /** One for each mounted row, from `firstRow` on. */
  bars: RowBar[];
  bounds: ScrollBounds;
  /** The width of a day at which a pinch stops. */
  narrowestDay: number;
  selectedId: string | null;
  /** In Select, a finger ticks rows and takes hold of no bar. */
  isSelecting: boolean;
}

/** In Fit a bar can be too small to aim at, so the rest of its `row` stands for it. */
type RowZone = 'name' | 'body' | 'start' | 'end' | 'marker' | 'row' | 'grid';

export interface Hit {
  zone: RowZone | 'header' | 'rowThumb' | 'dayThumb';
  day: Day;
  target: RowBar | null;
}

export const NEW_ROW: RowBar = { id: '', shape: 'new', span: null };

// In points: how far from each part a finger still counts as being on it.
const NARROWEST_BODY = 16;
const END_REACH_INWARD = 14;
const END_REACH_OUTWARD = 30;
/** Shorter, so that a hold on the name beside a bar moves the bar and does not resize it. */
const END_REACH_BESIDE_NAME = 18;
const MILESTONE_REACH = 10;
const CHEVRON_REACH = 36;
const THUMB_REACH = 12;

export function sceneOf(
  layout: Layout,
  plan: Plan,
  { firstRow, endRow }: Pick<MountedWindow, 'firstRow' | 'endRow'>,
  selection: Pick<Scene, 'selectedId' | 'isSelecting'>,
): Scene {
  const { rows, span } = plan;
  const bars = rows.slice(firstRow, endRow).map(barOf);
  if (firstRow <= rows.length && rows.length < endRow) bars.push(NEW_ROW);
  return {
    layout,
    firstRow,
    bars,
    bounds: scrollBounds(layout, plan),
    narrowestDay: narrowestDay(layout, span),
    ...selection,
  };
}

/**
 * How far into a bar a finger counts as being on its end. For a tiny bar this is negative: the ends
 * begin outside it, which leaves a body wide enough to take hold of.
 */
export function endInset({ width }: Pick<Box, 'width'>): number {
  'worklet';
  return Math.min(END_REACH_INWARD, width / 5, (width - NARROWEST_BODY) / 2);
}

function zoneInRow(layout: Layout, target: RowBar, gridLeft: number, gridX: number): RowZone {
  'worklet';
  if (gridX < 0) return 'name';
  const elsewhere = layout.zoom === 'fit' ? 'row' : 'grid';
  if (!target.span) return gridX + layout.nameWidth < CHART.nameWidth ? 'name' : 'grid';

  const bar = barBox(layout, target.span, 0, target.shape === 'milestone');
  const side = offScreenSide(bar, gridLeft, layout.gridWidth);
  if (side !== 0) {
    const fromEdge = side < 0 ? gridX : layout.gridWidth - gridX;
    return fromEdge <= CHART.markerInset * 2 ? 'marker' : elsewhere;
  }

  const fromMiddle = gridLeft + gridX - (bar.left + bar.width / 2);
  const pastEnd = Math.abs(fromMiddle) - bar.width / 2;
  if (target.shape !== 'bar') return pastEnd <= MILESTONE_REACH ? 'body' : elsewhere;
  if (pastEnd <= -endInset(bar)) return 'body';
  const reach = layout.nameWidth > 0 ? END_REACH_OUTWARD : END_REACH_BESIDE_NAME;
  if (pastEnd > reach) return elsewhere;
  return fromMiddle < 0 ? 'start' : 'end';
}

/** Finds by arithmetic what lies under a point of the chart. */
export function hitTest(scene: Scene, position: Position, x: number, y: number): Hit {
  'worklet';
  const { layout } = scene;
  const gridX = x - layout.nameWidth;
  const gridY = y - layout.headerHeight;
  const gridLeft = leftEdge(layout, position.middleDay);
  const day = layout.origin + Math.floor((gridLeft + gridX) / layout.dayWidth);
  if (gridY < 0) {
    return { zone: gridX >= 0 && layout.shadesDaysOff ? 'header' : 'grid', day, target: null };
  }

  const isOnThumb = (axis: keyof Position, along: number, fromEdge: number) => {
    const { offset, length } = thumbOf(layout, axis, position[axis], scene.bounds[axis]);
    return fromEdge <= THUMB_REACH && along >= offset && along < offset + length;
  };
  if (isOnThumb('topRow', gridY, layout.gridWidth - gridX)) {
    return { zone: 'rowThumb', day, target: null };
  }
  if (isOnThumb('middleDay', gridX, layout.gridHeight - gridY)) {
    return { zone: 'dayThumb', day, target: null };
  }

  const row = Math.floor(position.topRow + gridY / layout.rowHeight);
  const target = scene.bars[row - scene.firstRow] ?? null;
  const zone = target ? zoneInRow(layout, target, gridLeft, gridX) : 'grid';
  if (!scene.isSelecting || zone === 'marker') return { zone, day, target };
  // In Select the whole row is one checkbox, apart from the chevron that folds a phase.
  const isOnChevron = zone === 'name' && target?.shape === 'phase' && x < CHEVRON_REACH;
  return {
    zone: isOnChevron ? zone : 'grid',
    day,
    target: target?.shape === 'new' ? null : target,
  };
}
