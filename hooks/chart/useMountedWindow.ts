import { useDeferredValue, useLayoutEffect, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { positionOf, type Scroll } from '@/hooks/chart/useViewport';
import { xOf } from '@/planning/geometry/bars';
import {
  anchorOf,
  leftEdge,
  windowAround,
  windowInSight,
  within,
  type Layout,
} from '@/planning/geometry/viewport';

/** Which rows and days have views, and how far those views are moved to follow the scroll. */
export function useMountedWindow(layout: Layout, scroll: Scroll) {
  const [opening] = useState(() => positionOf(scroll));
  const [anchorDay, setAnchorDay] = useState(anchorOf(layout, opening).middleDay);
  const [anchorRow, setAnchorRow] = useState(anchorOf(layout, opening).topRow);
  // The first frame holds only the names and bars in sight. The rest follows in the background.
  const isComplete = useDeferredValue(true, false);
  const window = isComplete
    ? windowAround(layout, { middleDay: anchorDay, topRow: anchorRow })
    : windowInSight(layout, opening);

  useAnimatedReaction(
    () => anchorOf(layout, positionOf(scroll)),
    (anchor, previous) => {
      if (anchor.middleDay !== previous?.middleDay) scheduleOnRN(setAnchorDay, anchor.middleDay);
      if (anchor.topRow !== previous?.topRow) scheduleOnRN(setAnchorRow, anchor.topRow);
    },
  );

  // What is shown never leaves what is mounted: a fling that outruns React waits, and is not blank.
  const mounted = useSharedValue(window);
  useLayoutEffect(() => mounted.set(window), [mounted, window]);
  const shownX = useDerivedValue(() => {
    const { start, end } = mounted.get().days;
    const furthest = xOf(layout, end + 1) - layout.gridWidth;
    return within(leftEdge(layout, scroll.middleDay.get()), [xOf(layout, start), furthest]);
  });
  const shownY = useDerivedValue(() => {
    const { firstRow, endRow } = mounted.get();
    const { rowHeight, gridHeight } = layout;
    return within(scroll.topRow.get() * rowHeight, [
      firstRow * rowHeight,
      endRow * rowHeight - gridHeight,
    ]);
  });

  return { window, isComplete, shownX, shownY };
}
