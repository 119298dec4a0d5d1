import { LIGHT } from '@/constants/theme';
import { polygon, rectangle } from '@/formats/pdf/svg';
import { arrowHeadPath, arrowLinePath, type Point } from '@/planning/geometry/arrows';
import type { Box, Scale } from '@/planning/geometry/bars';
import { blend } from '@/utils/colours';

// The shapes that the chart and its legend share.

const TINT_SHARE = 0.3;
const BASELINE_HEIGHT = 2;
const BASELINE_SHARE = 0.65;

export function barMark(box: Box, colour: string, progress: number, radius = 2): string {
  const whole = rectangle(box, blend(colour, LIGHT.card, TINT_SHARE), radius, colour);
  if (progress === 0) return whole;
  return whole + rectangle({ ...box, width: (box.width * progress) / 100 }, colour, radius);
}

export function diamondMark({ left, top, width, height }: Box, colour: string): string {
  const x = left + width / 2;
  const y = top + height / 2;
  return polygon([x, top, left + width, y, x, top + height, left, y], colour);
}

/** A thin bar whose ends point down at the tasks that it spans. */
export function phaseMark({ left, top, width, height }: Box, progress: number): string {
  const right = left + width;
  const waist = top + height / 2;
  const bottom = top + height;
  const tooth = Math.min(height / 2.5, width / 2);
  const end = (x: number, inner: number) =>
    polygon([x, top, inner, top, inner, waist, x, bottom], LIGHT.navy);
  return (
    barMark({ left, top, width, height: height / 2 }, LIGHT.navy, progress, 0) +
    end(left, left + tooth) +
    end(right, right - tooth)
  );
}

/** Lies just under the box. */
export function baselineMark(box: Box): string {
  return rectangle(
    { ...box, top: box.top + box.height + 0.8, height: BASELINE_HEIGHT },
    blend(LIGHT.muted, LIGHT.card, BASELINE_SHARE),
  );
}

/** A map pin, centred on a point. */
export function pinMark({ x, y }: Point): string {
  const outline = `M${x.toFixed(2)} ${y + 4}l-2.3-3.7a2.8 2.8 0 1 1 4.6 0z`;
  const hole = 'm0-6.3a1 1 0 1 0 .01 0z';
  return `<path d="${outline}${hole}" fill="${LIGHT.text}" fill-rule="evenodd"/>`;
}

/** One shape for any number of arrows, since a preview makes a native view of each shape. */
export function arrowLines(scale: Scale, routes: Point[][], colour: string): string {
  const path = routes.map((route) => arrowLinePath(scale, route)).join('');
  return path && `<path d="${path}" fill="none" stroke="${colour}" stroke-width=".45"/>`;
}

export function arrowHeads(scale: Scale, routes: Point[][], colour: string): string {
  const path = routes.map((route) => arrowHeadPath(scale, route)).join('');
  return path && `<path d="${path}" fill="${colour}" stroke="${colour}" stroke-width=".7"/>`;
}
