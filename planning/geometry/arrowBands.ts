import { arrowHeadPath, arrowLinePath, arrowRoute, type Point } from '@/planning/geometry/arrows';
import { barBox, xOf, type Box, type Scale } from '@/planning/geometry/bars';
import { BAND_ROWS, within, type MountedWindow, type Range } from '@/planning/geometry/viewport';
import { graphOf, taskPositions } from '@/planning/graph';
import type { Row } from '@/planning/rows';
import type { Dependency, Task } from '@/types/records.types';

export type ArrowTone = 'plain' | 'critical' | 'overrun';

export interface Arrow {
  from: Task;
  to: Task;
  fromRow: number;
  toRow: number;
  lagDays: number;
}

/** The arrows of one tone that cross a few rows, in a box no larger than they need. */
export interface ArrowBand extends Box {
  tone: ArrowTone;
  lines: string;
  heads: string;
}

/** The links that start in, end in or pass through some rows, unless a collapsed phase hides an end. */
export function arrowsAcross(
  rows: Row[],
  links: Dependency[],
  firstRow: number,
  endRow: number,
): Arrow[] {
  if (links.length === 0) return [];
  const graph = graphOf(links);
  const positions = taskPositions(graph, rows);
  const arrows: Arrow[] = [];
  for (const { from, to, link } of graph.edges) {
    const fromRow = positions[from.index];
    const toRow = positions[to.index];
    const isOutside = fromRow < firstRow ? toRow < firstRow : fromRow >= endRow && toRow >= endRow;
    if (isOutside || fromRow < 0 || toRow < 0) continue;
    arrows.push({
      from: rows[fromRow] as Task,
      to: rows[toRow] as Task,
      fromRow,
      toRow,
      lagDays: link.lagDays,
    });
  }
  return arrows;
}

/** The leftmost and rightmost x of a route between two heights, with room for its head. */
function reachOf(scale: Scale, route: Point[], top: number, bottom: number): Range {
  const xs: number[] = [];
  for (let index = 1; index < route.length; index++) {
    const a = route[index - 1];
    const b = route[index];
    if (Math.max(a.y, b.y) >= top && Math.min(a.y, b.y) <= bottom) xs.push(a.x, b.x);
  }
  const margin = scale.barHeight / 4;
  return [Math.min(...xs) - margin, Math.max(...xs) + margin];
}

type ToneOf = (arrow: Arrow) => ArrowTone;

function bandsAt(scale: Scale, arrows: Arrow[], firstRow: number, xRange: Range, toneOf: ToneOf) {
  const top = firstRow * scale.rowHeight;
  const height = BAND_ROWS * scale.rowHeight;
  const bands = new Map<ArrowTone, ArrowBand>();
  // Ends beyond the band are drawn just outside it, so thousands of arrows from one task are a few.
  const nearRows: Range = [firstRow - 1, firstRow + BAND_ROWS];
  const drawn = new Set<string>();

  for (const arrow of arrows) {
    const { from, to } = arrow;
    const fromRow = within(arrow.fromRow, nearRows);
    const toRow = within(arrow.toRow, nearRows);
    if (fromRow === toRow) continue;
    const tone = toneOf(arrow);
    const likeness = `${tone} ${fromRow} ${from.end} ${toRow} ${to.start} ${to.isMilestone}`;
    if (drawn.has(likeness)) continue;
    drawn.add(likeness);

    const fromBox = barBox(scale, from, fromRow, from.isMilestone);
    const route = arrowRoute(
      scale,
      fromBox,
      barBox(scale, to, toRow, to.isMilestone),
      to.isMilestone,
    );
    const [left, right] = reachOf(scale, route, top, top + height).map((x) => within(x, xRange));
    if (left >= right) continue;

    const band = bands.get(tone) ?? { tone, left, width: 0, top, height, lines: '', heads: '' };
    const bandRight = Math.max(band.left + band.width, right);
    band.left = Math.min(band.left, left);
    band.width = bandRight - band.left;
    band.lines += arrowLinePath(scale, route);
    band.heads += arrowHeadPath(scale, route);
    bands.set(tone, band);
  }
  return bands.values();
}

/**
 * On Android an SVG is a bitmap. Cutting the arrows into bands keeps each one small, and a scroll
 * or an edit redraws only the bands that it changes.
 */
export function arrowBands(
  scale: Scale,
  arrows: Arrow[],
  window: MountedWindow,
  toneOf: ToneOf,
): ArrowBand[] {
  const xRange: Range = [xOf(scale, window.days.start), xOf(scale, window.days.end + 1)];
  const bands: ArrowBand[] = [];
  for (let row = window.firstRow; row < window.endRow; row += BAND_ROWS) {
    bands.push(...bandsAt(scale, arrows, row, xRange, toneOf));
  }
  return bands;
}
