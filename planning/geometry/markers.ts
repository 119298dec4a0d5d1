import { barBox, offScreenSide, type DateScale, type RowBar } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';

const CHEVRON_ARM = 3.5;

/** What stands at a side of the grid for a bar that lies beyond it. */
export interface Marker {
  side: -1 | 1;
  /** The middle of its row. */
  y: number;
  colour: RowBar['colour'];
}

/** A lifted bar has none, since it is under the finger and no longer at its stored dates. */
export function markersOf(
  { layout, firstRow, bars }: { layout: Layout; firstRow: number; bars: RowBar[] },
  shownDates: DateScale,
  liftedId?: string,
): Marker[] {
  'worklet';
  const scale = { ...layout, ...shownDates };
  const markers: Marker[] = [];
  bars.forEach(({ id, span, shape, colour }, offset) => {
    if (!span || id === liftedId) return;
    const box = barBox(scale, span, firstRow + offset, shape === 'milestone');
    const side = offScreenSide(box, 0, layout.gridWidth);
    if (side !== 0) markers.push({ side, y: box.top + box.height / 2, colour });
  });
  return markers;
}

export function areSameMarkers(a: Marker[], b: Marker[]): boolean {
  'worklet';
  return (
    a.length === b.length &&
    a.every(
      ({ side, y, colour }, at) => side === b[at].side && y === b[at].y && colour === b[at].colour,
    )
  );
}

/** SVG path data for each marker's disc, centred on x = 0. */
export function discsPath(markers: Marker[], radius: number): string {
  'worklet';
  const halfCircleTo = `A${radius} ${radius} 0 0 0`;
  return markers
    .map(({ y }) => `M${-radius} ${y}${halfCircleTo} ${radius} ${y}${halfCircleTo} ${-radius} ${y}`)
    .join('');
}

/** SVG path data for the chevron on each disc. */
export function chevronsPath(markers: Marker[]): string {
  'worklet';
  return markers
    .map(({ side, y }) => {
      const tip = (side * CHEVRON_ARM) / 2;
      return `M${-tip} ${y - CHEVRON_ARM}L${tip} ${y}L${-tip} ${y + CHEVRON_ARM}`;
    })
    .join('');
}
