import { BAND_ROWS, type Arrow } from '@/planning/geometry/arrowIndex';
import { arrowHeadPath, arrowLinePath, arrowRoute, type Point } from '@/planning/geometry/arrows';
import { barBox, xOf, type Box, type Scale } from '@/planning/geometry/bars';
import type { Span } from '@/types/calendar.types';
import { clamp, type Range } from '@/utils/clamp';

export type ArrowTone = 'plain' | 'critical' | 'overrun';

/** The arrows of one tone that cross a few rows, in a box no larger than they need. */
export interface ArrowBand extends Box {
  tone: ArrowTone;
  lines: string;
  heads: string;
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

interface RoutedArrow {
  tone: ArrowTone;
  route: Point[];
  reach: Range;
}

function routeArrows(
  scale: Scale,
  arrows: Arrow[],
  firstRow: number,
  toneOf: (arrow: Arrow) => ArrowTone,
): RoutedArrow[] {
  const top = firstRow * scale.rowHeight;
  const bottom = top + BAND_ROWS * scale.rowHeight;
  // An end beyond the band is drawn on the row next to it. Arrows from one task to many far rows
  // then coincide, and only one of them is drawn.
  const nearRows: Range = [firstRow - 1, firstRow + BAND_ROWS];
  const routed = new Map<string, RoutedArrow>();

  for (const arrow of arrows) {
    const { from, to } = arrow;
    const fromRow = clamp(arrow.fromRow, nearRows);
    const toRow = clamp(arrow.toRow, nearRows);
    if (fromRow === toRow) continue;
    const tone = toneOf(arrow);
    const key = `${tone} ${fromRow} ${from.end} ${toRow} ${to.start} ${to.isMilestone}`;
    if (routed.has(key)) continue;

    const fromBox = barBox(scale, from, fromRow, from.isMilestone);
    const toBox = barBox(scale, to, toRow, to.isMilestone);
    const route = arrowRoute(scale, fromBox, toBox, to.isMilestone);
    routed.set(key, { tone, route, reach: reachOf(scale, route, top, bottom) });
  }
  return [...routed.values()];
}

/** A band no wider than the mounted days is drawn whole, so that it stays as it is when they move. */
function drawnRange(routed: RoutedArrow[], mounted: Range): Range {
  const left = routed.reduce((least, { reach }) => Math.min(least, reach[0]), Infinity);
  const right = routed.reduce((most, { reach }) => Math.max(most, reach[1]), -Infinity);
  const isMounted = left < mounted[1] && right > mounted[0];
  return isMounted && right - left <= mounted[1] - mounted[0] ? [left, right] : mounted;
}

/**
 * On Android an SVG is a bitmap. Cutting the arrows into bands keeps each one small, and a scroll
 * or an edit redraws only the bands that it changes.
 */
export function arrowBandsAt(
  scale: Scale,
  arrows: Arrow[],
  firstRow: number,
  days: Span,
  toneOf: (arrow: Arrow) => ArrowTone,
): ArrowBand[] {
  const routed = routeArrows(scale, arrows, firstRow, toneOf);
  const xRange = drawnRange(routed, [xOf(scale, days.start), xOf(scale, days.end + 1)]);
  const top = firstRow * scale.rowHeight;
  const height = BAND_ROWS * scale.rowHeight;
  const bands = new Map<ArrowTone, ArrowBand>();

  for (const { tone, route, reach } of routed) {
    const [left, right] = reach.map((x) => clamp(x, xRange));
    if (left >= right) continue;

    const band = bands.get(tone) ?? { tone, left, width: 0, top, height, lines: '', heads: '' };
    const bandRight = Math.max(band.left + band.width, right);
    band.left = Math.min(band.left, left);
    band.width = bandRight - band.left;
    band.lines += arrowLinePath(scale, route);
    band.heads += arrowHeadPath(scale, route);
    bands.set(tone, band);
  }
  return [...bands.values()];
}
