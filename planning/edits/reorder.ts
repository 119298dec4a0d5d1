import { ancestorsOf, depthOf, itemById } from '@/planning/outline';
import { placeAfter, placeAtEnd, placeBefore, putAt, type Place } from '@/planning/placing';
import { isPhaseRow, rowsOf } from '@/planning/rows';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import { isEqual } from '@/utils/isEqual';

/**
 * Where a row lands when it is dragged by some rows and, sideways, by some levels. Below the last
 * row of a phase it can stand inside or outside, and keeps as near to the level asked for as it can.
 */
function landingOf(project: Project, rowId: string, places: number, levels: number): Place | null {
  const rows = rowsOf(project, project.collapsedPhaseIds);
  const from = rows.findIndex((row) => row.id === rowId);
  const to = from + places;
  if (from < 0 || to < 0 || to >= rows.length) return null;

  const ownDepth = depthOf(project, rows[from]);
  let end = from + 1;
  while (rows[end] && depthOf(project, rows[end]) > ownDepth) end++;
  const above = rows[to < end ? Math.min(to, from) - 1 : to];
  const below = rows[to < from ? to : Math.max(to + 1, end)];

  const deepest = above ? depthOf(project, above) + Number(isPhaseRow(above)) : 0;
  const depth = Math.max(0, Math.min(ownDepth + levels, deepest));
  if (below && depth <= depthOf(project, below)) {
    return placeBefore(project, itemById(project, below.id)!);
  }
  const last = above && itemById(project, above.id);
  const path = last ? [last, ...ancestorsOf(project, last)].reverse() : [];
  return placeAtEnd(project, path[depth - 1]?.id ?? null);
}

/** Moves a row among the rows in sight. A phase takes its contents along. */
export function moveRow(rowId: string, places: number, levels = 0): Edit {
  return (project, { deviceId }) => {
    const item = itemById(project, rowId);
    const place = landingOf(project, rowId, places, levels);
    if (!item || !place) return project;
    const isThere = [placeBefore, placeAfter].some((side) => isEqual(side(project, item), place));
    return isThere ? project : putAt(project, place, [item], deviceId);
  };
}
