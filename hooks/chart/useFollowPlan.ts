import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { ChartMoves } from '@/hooks/chart/useChartMoves';
import type { Viewport } from '@/hooks/chart/useViewport';
import { useView } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import type { Layout, Plan } from '@/planning/geometry/layout';

/** Moves the chart when its measures or its plan change, and to a row that is asked for. */
export function useFollowPlan(
  projectId: string,
  { opening }: Viewport,
  moves: ChartMoves,
  layout: Layout,
  { rows, span }: Plan,
) {
  const { changeView } = useActions();
  const revealId = useView(projectId, (view) => view.revealId);

  useEffect(() => {
    changeView(projectId, { zoom: opening.layout.zoom, ...opening.position });
  }, [changeView, projectId, opening]);

  const last = useRef({ layout, rowCount: rows.length });
  const follow = useEffectEvent(() => {
    const before = last.current;
    last.current = { layout, rowCount: rows.length };
    // The old zoom and position mean nothing once a plan is emptied, or filled from a list.
    const isNewPlan = before.rowCount === 0 ? rows.length > 1 : rows.length === 0;
    if (isNewPlan) moves.showAll();
    moves.followLayout(before.layout);
  });
  useLayoutEffect(() => follow(), [layout, rows.length, span.start, span.end]);

  const reveal = useEffectEvent((id: string) => {
    changeView(projectId, { revealId: null });
    moves.showRow(id);
  });
  useEffect(() => {
    if (revealId) reveal(revealId);
  }, [revealId]);
}
