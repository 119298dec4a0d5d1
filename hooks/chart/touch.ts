import { TOUCH } from '@/constants/chart';
import type { Hit } from '@/hooks/chart/hitTest';
import type { Grip } from '@/planning/dates/snapping';
import type { Point } from '@/planning/geometry/arrows';

/** One finger or mouse on the chart, from where it came down. */
export interface Touch {
  hit: Hit;
  x: number;
  y: number;
  downAt: number;
  isMouse: boolean;
  isOnSelected: boolean;
  /** A finger that stops a fling was not aimed at what happened to be under it. */
  stoppedFling: boolean;
  /** It is `ignored` once it has opened a menu, or a second finger has arrived. */
  mode: 'undecided' | 'scrolling' | 'dragging' | 'ignored';
  /** Whether it lifted a bar by holding still. */
  isHeld: boolean;
  /** Whether it has scrolled the chart or taken a bar to another day. */
  hasMoved: boolean;
}

function isMoreUpOrDown(touch: Touch, { x, y }: Point): boolean {
  'worklet';
  return Math.abs(y - touch.y) > Math.abs(x - touch.x);
}

/** What a finger means by moving before its hold is up. In doubt it scrolls, which edits nothing. */
export function intentOnMove(touch: Touch, to: Point, now: number): Grip | 'scroll' | 'wait' {
  'worklet';
  const { zone } = touch.hit;
  const distance = Math.hypot(to.x - touch.x, to.y - touch.y);
  if (zone === 'start' || zone === 'end') {
    if (touch.isMouse) return zone;
    if (distance < TOUCH.restSlop) return 'wait';
    const isMeant = touch.isOnSelected || now - touch.downAt >= TOUCH.restMs;
    return isMeant && !touch.stoppedFling && !isMoreUpOrDown(touch, to) ? zone : 'scroll';
  }
  if (zone === 'body' && touch.isMouse) return distance < TOUCH.restSlop ? 'wait' : zone;
  return distance < TOUCH.slop ? 'wait' : 'scroll';
}

/** A thumb that rested long enough to lift a bar, and then sets off up or down, meant to scroll. */
export function isScrollingAfterAll(touch: Touch, to: Point): boolean {
  'worklet';
  if (touch.isMouse || touch.hasMoved) return false;
  return Math.abs(to.y - touch.y) >= TOUCH.slop && isMoreUpOrDown(touch, to);
}

/** A resting finger rolls by a few points, which in month view would already be a day. */
export function isOnlyWobbling(touch: Touch, to: Point): boolean {
  'worklet';
  if (touch.isMouse || touch.hasMoved) return false;
  return Math.abs(to.x - touch.x) < TOUCH.restSlop || isMoreUpOrDown(touch, to);
}

/** The part of a bar that a hold lifts. On the empty last row, that is the end of a new bar. */
export function gripOnHold({ zone, target }: Hit): Grip | null {
  'worklet';
  if (zone === 'body' || zone === 'start' || zone === 'end') return zone;
  if (zone === 'row') return 'body';
  return zone === 'grid' && target?.shape === 'new' ? 'end' : null;
}
