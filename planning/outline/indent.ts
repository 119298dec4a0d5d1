/** Each level is set in by less than the one before, so that a deep name still has room. */
const STEPS_BY_DEPTH = [0, 1, 1.7, 2.2, 2.6, 2.9];

export const DEEPEST_INDENT = STEPS_BY_DEPTH.length - 1;

/** How far a row is set in, given how far the first level is. */
export function indentOf(depth: number, step: number): number {
  return Math.round(step * STEPS_BY_DEPTH[Math.min(depth, DEEPEST_INDENT)]);
}
