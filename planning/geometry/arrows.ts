import type { Box, Scale } from '@/planning/geometry/bars';

export interface Point {
  x: number;
  y: number;
}

/** Arrows are measured in sevenths of a bar's height, so that they shrink with it on paper. */
function unitOf(scale: Scale): number {
  return scale.barHeight / 7;
}

/**
 * The corners of an arrow that leaves the end of one bar and comes down onto, or up under, the
 * start of another. Where the two overlap, it runs straight from bar to bar. When that start lies
 * further left still, it doubles back between the rows.
 */
export function arrowRoute(scale: Scale, from: Box, to: Box, toMilestone: boolean): Point[] {
  const unit = unitOf(scale);
  const exit = { x: from.left + from.width, y: from.top + from.height / 2 };
  const direction = to.top > from.top ? 1 : -1;
  const inset = toMilestone ? to.width / 2 : Math.min(to.width / 2, unit * 2.5);
  const middle = to.top + to.height / 2;
  const tip = { x: to.left + inset, y: middle - (direction * to.height) / 2 };

  if (tip.x > exit.x) return [exit, { x: tip.x, y: exit.y }, tip];
  // A diamond can be wider than its day, and so overhang a successor that starts in good time.
  if (tip.x > Math.max(from.left, exit.x - from.height / 2)) return [{ x: tip.x, y: exit.y }, tip];
  if (tip.x > from.left) return [{ x: tip.x, y: exit.y + (direction * from.height) / 2 }, tip];
  const turn = exit.x + unit * 2;
  const lane = middle - (direction * scale.rowHeight) / 2;
  return [exit, { x: turn, y: exit.y }, { x: turn, y: lane }, { x: tip.x, y: lane }, tip];
}

function write({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** A point a little way from a corner along a level or upright leg, never past its middle. */
function along(corner: Point, toward: Point, distance: number): Point {
  const step = (delta: number) => Math.sign(delta) * Math.min(distance, Math.abs(delta) / 2);
  return { x: corner.x + step(toward.x - corner.x), y: corner.y + step(toward.y - corner.y) };
}

/** SVG path data for a route's line, with rounded corners. */
export function arrowLinePath(scale: Scale, route: Point[]): string {
  const radius = unitOf(scale) * 1.25;
  let path = `M${write(route[0])}`;
  for (let index = 1; index < route.length - 1; index++) {
    const corner = route[index];
    const entry = along(corner, route[index - 1], radius);
    const exit = along(corner, route[index + 1], radius);
    path += `L${write(entry)}Q${write(corner)} ${write(exit)}`;
  }
  return `${path}L${write(route[route.length - 1])}`;
}

/** SVG path data for the filled head at a route's end. */
export function arrowHeadPath(scale: Scale, route: Point[]): string {
  const unit = unitOf(scale);
  const [before, tip] = route.slice(-2);
  const y = tip.y - Math.sign(tip.y - before.y) * unit * 1.5;
  return `M${write(tip)}L${write({ x: tip.x - unit, y })}L${write({ x: tip.x + unit, y })}Z`;
}
