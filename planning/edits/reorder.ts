import { ancestorsOf, depthOf, itemById, outermostOf, phaseOf } from '@/planning/outline/outline';
import { placeAfter, placeAtEnd, placeBefore, putAt, type Place } from '@/planning/outline/placing';
import { isPhaseRow, rowsInSight, siblingsInSight } from '@/planning/outline/rows';
import { PlanError } from '@/planning/planError';
import { byId } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

/** Where a row lands when it is dragged by some rows, or null when it goes nowhere. */
function landingOf(project: Project, rowId: string, distance: number): Place | null {
  const rows = rowsInSight(project);
  const from = rows.findIndex((row) => row.id === rowId);
  const to = from + distance;
  if (from < 0 || to < 0 || to >= rows.length) return null;
  const ownDepth = depthOf(project, rows[from]);
  // A phase that is dragged no further than its own contents stays where it is.
  const passed = rows.slice(from + 1, to + 1);
  if (distance >= 0 && passed.every((row) => depthOf(project, row) > ownDepth)) return null;

  const indexBelow = distance < 0 ? to : to + 1;
  const [above, below] = [rows[indexBelow - 1], rows[indexBelow]];
  if (!above) return { phaseId: null, index: 0 };
  const around = ancestorsOf(project, above).reverse();
  if (isPhaseRow(above)) around.push(above.phase);

  // Under the last row of a phase there is a place inside it and one outside, so the row keeps its
  // depth if it can. A task always enters the phase straight above, which may be empty or collapsed.
  const entersPhase = isPhaseRow(above) && !isPhaseRow(rows[from]);
  const depth = entersPhase ? around.length : Math.min(ownDepth, around.length);
  return below && depth <= depthOf(project, below)
    ? placeBefore(project, below)
    : placeAtEnd(project, around[depth - 1]?.id ?? null);
}

/** Moves a row up or down among the rows in sight. A phase takes its contents along. */
export function moveRow(rowId: string, distance: number): Edit {
  return (project, { deviceId }) => {
    const place = landingOf(project, rowId, distance);
    return place ? putAt(project, place, [itemById(project, rowId)!], deviceId) : project;
  };
}

/** Moves a phase past its neighbour in sight at the same level. */
export function stepPhase(id: string, direction: -1 | 1): Edit {
  return (project, { deviceId }) => {
    const phase = byId(project.phases).get(id);
    if (!phase) return project;
    const siblings = siblingsInSight(project, phase);
    const neighbour = siblings[siblings.indexOf(phase) + direction];
    const side = direction < 0 ? placeBefore : placeAfter;
    return neighbour ? putAt(project, side(project, neighbour), [phase], deviceId) : project;
  };
}

/**
 * Moves rows to the end of a phase, or to the top level for `null`. Rows that come out of a phase
 * inside it stay nearby instead, straight under the phase that they left.
 */
export function moveToPhase(ids: readonly string[], phaseId: string | null): Edit {
  return (project, { deviceId }) => {
    const target = byId(project.phases).get(phaseId ?? '');
    const moved = outermostOf(project, ids).filter((item) => phaseOf(project, item) !== target);
    if (moved.length === 0) return project;
    if (target && [target, ...ancestorsOf(project, target)].some(({ id }) => byId(moved).has(id))) {
      throw new PlanError('A phase cannot go inside itself.');
    }
    const formerPhase = ancestorsOf(project, moved[0]).find(
      (phase) => phaseOf(project, phase) === target,
    );
    const place = formerPhase ? placeAfter(project, formerPhase) : placeAtEnd(project, phaseId);
    return putAt(project, place, moved, deviceId);
  };
}
