import { startTransition, useContext, useDeferredValue, useLayoutEffect, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DragContext } from '@/hooks/chart/useDragging';
import { positionOf, type Viewport } from '@/hooks/chart/useViewport';
import { useView } from '@/hooks/project/useProject';
import type { DateScale } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import { anchorOf, windowAround, windowInSight, type Position } from '@/planning/geometry/viewport';
import type { View } from '@/stores/views.store';
import { clamp } from '@/utils/clamp';

/** The chart's position in whole steps. The UI thread reports it only when it changes. */
function useAnchor(projectId: string, layout: Layout, { scroll, opening }: Viewport): Position {
  const { dayWidth } = layout;
  const [reported, setReported] = useState({ ...anchorOf(layout, opening.position), dayWidth });
  const isDragging = useContext(DragContext) !== null;
  function report(anchor: typeof reported) {
    // React draws a transition in slices, between frames and taps. But it lets every other update
    // go first, and a dragged bar sends those without a pause.
    if (isDragging) setReported(anchor);
    else startTransition(() => setReported(anchor));
  }
  useAnimatedReaction(
    () => ({ ...anchorOf(layout, positionOf(scroll)), dayWidth }),
    (now, before) => {
      const isSame =
        now.middleDay === before?.middleDay &&
        now.topRow === before.topRow &&
        now.dayWidth === before.dayWidth;
      if (!isSame) scheduleOnRN(report, now);
    },
  );

  // A step in Month is many screens long in Day. So after a zoom, until the UI thread reports
  // again, the anchor comes from the position in the views store.
  function anchorFor({ middleDay, topRow }: View): Position {
    if (reported.dayWidth === dayWidth || middleDay === null || topRow === null) return reported;
    return anchorOf(layout, { middleDay, topRow });
  }
  const middleDay = useView(projectId, (view) => anchorFor(view).middleDay);
  const topRow = useView(projectId, (view) => anchorFor(view).topRow);
  return { middleDay, topRow };
}

/** Which rows and days have views, and which of them the UI thread is showing. */
export function useMountedWindow(projectId: string, layout: Layout, viewport: Viewport) {
  const { scroll, opening } = viewport;
  const anchor = useAnchor(projectId, layout, viewport);
  // So that the chart opens sooner, its first frame holds only what is in sight.
  const isFirstFrame = useDeferredValue(false, true);
  const window = isFirstFrame
    ? windowInSight(layout, opening.position)
    : windowAround(layout, anchor);

  // What is shown never leaves what is mounted: a fling that outruns React waits, and is not blank.
  const mounted = useSharedValue({ ...layout, ...window });
  useLayoutEffect(() => mounted.set({ ...layout, ...window }), [mounted, layout, window]);
  const shownDates = useDerivedValue((): DateScale => {
    const { days, gridWidth, dayWidth: drawnWidth } = mounted.get();
    const half = gridWidth / 2 / drawnWidth;
    const middleDay = clamp(scroll.middleDay.get(), [days.start + half, days.end + 1 - half]);
    const dayWidth = scroll.dayWidth.get();
    return { origin: middleDay - gridWidth / 2 / dayWidth, dayWidth };
  });
  const shownY = useDerivedValue(() => {
    const { firstRow, endRow, rowHeight, gridHeight } = mounted.get();
    return clamp(scroll.topRow.get() * rowHeight, [
      firstRow * rowHeight,
      endRow * rowHeight - gridHeight,
    ]);
  });

  return { window, isFirstFrame, shownDates, shownY };
}
