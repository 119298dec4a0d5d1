import { useEffect, useEffectEvent } from 'react';

import { glide, positionOf, type Viewport } from '@/hooks/chart/useViewport';
import { useStores } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { useView } from '@/hooks/useProject';
import { targetOf } from '@/planning/geometry/hitTest';
import {
  middleDayShowing,
  openingDay,
  rowsInSight,
  windowInSight,
  within,
  type ScrollBounds,
} from '@/planning/geometry/viewport';
import type { Row } from '@/planning/rows';

/** Scrolls when the plan shrinks from under the viewport, and to a row that is asked for. */
export function useFollowPlan(
  projectId: string,
  { layout, scroll }: Viewport,
  rows: Row[],
  bounds: ScrollBounds,
) {
  const { views } = useStores();
  const today = useToday();
  const revealId = useView(projectId, (view) => view.revealId);

  const keepInBounds = useEffectEvent(() => {
    for (const axis of ['middleDay', 'topRow'] as const) {
      const value = scroll[axis].get();
      if (within(value, bounds[axis]) !== value) glide(scroll[axis], within(value, bounds[axis]));
    }
  });
  const [firstDay, lastDay] = bounds.middleDay;
  const lastRow = bounds.topRow[1];
  useEffect(() => keepInBounds(), [firstDay, lastDay, lastRow]);

  const returnToToday = useEffectEvent(() =>
    glide(scroll.middleDay, openingDay(layout, null, today)),
  );
  const isEmpty = rows.length === 0;
  useEffect(() => {
    if (isEmpty) returnToToday();
  }, [isEmpty]);

  const reveal = useEffectEvent((id: string) => {
    views.getState().change(projectId, { revealId: null });
    const index = rows.findIndex((row) => row.id === id);
    if (index < 0) return;
    const { firstRow, endRow, days } = windowInSight(layout, positionOf(scroll));
    if (index <= firstRow || index >= endRow - 1) {
      glide(scroll.topRow, within(index - Math.floor(rowsInSight(layout) / 3), bounds.topRow));
    }
    const { span } = targetOf(rows[index]);
    if (span && (span.start <= days.start || span.start >= days.end)) {
      glide(scroll.middleDay, middleDayShowing(layout, span));
    }
  });
  useEffect(() => {
    if (revealId) reveal(revealId);
  }, [revealId]);
}
