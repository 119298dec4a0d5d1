import { memo } from 'react';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CHART } from '@/constants/chart';
import { SPACE } from '@/constants/theme';
import type { Scene } from '@/hooks/chart/hitTest';
import { usePalette } from '@/hooks/useTheme';
import { barOf, type DateScale } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import {
  areSameMarkers,
  chevronsPath,
  discsPath,
  markersOf,
  type Marker,
} from '@/planning/geometry/markers';
import type { Row } from '@/planning/outline/rows';
import { blend, shadeFor } from '@/utils/colours';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SIDES = [-1, 1] as const;

interface EdgeMarkersProps {
  rows: Row[];
  firstRow: number;
  endRow: number;
  layout: Layout;
  liftedId?: string;
  scene: SharedValue<Scene>;
  shownDates: DerivedValue<DateScale>;
}

/**
 * For each bar that is out of sight, a chevron at the side of the grid beyond which it lies. Most
 * rows of a long plan have one, so those of a side share one narrow drawing.
 */
export function EdgeMarkers({
  rows,
  firstRow,
  endRow,
  layout,
  liftedId,
  scene,
  shownDates,
}: EdgeMarkersProps) {
  const markers = useSharedValue<Marker[]>([]);
  useAnimatedReaction(
    () => markersOf(scene.get(), shownDates.get(), liftedId),
    (now, before) => {
      if (!before || !areSameMarkers(now, before)) markers.set(now);
    },
  );

  const { rowHeight, nameWidth, gridWidth } = layout;
  const colours = [...new Set(rows.slice(firstRow, endRow).map((row) => barOf(row).colour))];
  const radius = Math.min(CHART.markerSize, rowHeight - SPACE.xs) / 2;
  const top = firstRow * rowHeight;
  const height = (endRow - firstRow) * rowHeight;
  const leftOf = (side: number) =>
    nameWidth + (side < 0 ? CHART.markerInset : gridWidth - CHART.markerInset) - radius;

  return (
    <>
      {SIDES.map((side) => (
        <Svg
          key={side}
          pointerEvents="none"
          width={2 * radius}
          height={height}
          viewBox={`${-radius} ${top} ${2 * radius} ${height}`}
          style={{ position: 'absolute', left: leftOf(side), top }}
        >
          {colours.map((colour) => (
            <MarkersOfColour
              key={colour ?? 'phases'}
              side={side}
              colour={colour}
              radius={radius}
              markers={markers}
            />
          ))}
        </Svg>
      ))}
    </>
  );
}

interface MarkersOfColourProps extends Pick<Marker, 'side' | 'colour'> {
  markers: SharedValue<Marker[]>;
  radius: number;
}

/** The UI thread writes the paths, so a bar that leaves the grid or enters it renders nothing. */
const MarkersOfColour = memo(function MarkersOfColour(props: MarkersOfColourProps) {
  const { side, colour, radius, markers } = props;
  const palette = usePalette();
  const ink = colour ? shadeFor(palette, colour) : palette.muted;

  const own = useDerivedValue(() =>
    markers.get().filter((marker) => marker.side === side && marker.colour === colour),
  );
  const discs = useAnimatedProps(() => ({ d: discsPath(own.get(), radius) }));
  const chevrons = useAnimatedProps(() => ({ d: chevronsPath(own.get()) }));

  return (
    <>
      <AnimatedPath animatedProps={discs} fill={blend(ink, palette.card, 0.18)} />
      <AnimatedPath
        testID={side < 0 ? 'earlier-markers' : 'later-markers'}
        animatedProps={chevrons}
        fill="none"
        stroke={ink}
        strokeWidth={1.5}
      />
    </>
  );
});
