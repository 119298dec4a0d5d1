import { isOrder } from '@/planning/outline/ordering';
import type { OutlineItem } from '@/planning/outline/outline';
import { withItems } from '@/planning/outline/placing';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Phase } from '@/types/records.types';

// When a phase is removed, each of its rows gets an order of three parts: the phase's order, the
// phase's id and its own order. That sorts where the phase stood, comes out the same on every
// device for a row that arrives later, and tells where the row belongs if the phase comes back.
// If the phase around it is removed too, that one's order and id go in front in the same way.

/** Begins with the lowest digits, so that a joined order sorts straight after its first part. */
const SEPARATOR = '00000000z';

/** Added to an own order that ends in 0, such as `a0`, since a joined order may not. */
const FILLER = '000000001';

/** A phase's id as it stands in an order, which holds only letters and digits. */
const plainId = ({ id }: Phase) => id.replace(/[^a-z\d]/gi, '');

function outOfPhase(phase: Phase, item: OutlineItem): OutlineItem {
  const own = item.order.endsWith('0') ? item.order + FILLER : item.order;
  const order = [phase.order, plainId(phase), own].join(SEPARATOR);
  return { ...item, phaseId: phase.phaseId, order };
}

/** Moves a row outwards, until it stands in a phase that exists or at the top level. */
function outOfRemovedPhases(removed: ReadonlyMap<string, Phase>, item: OutlineItem): OutlineItem {
  const passed = new Set<Phase>();
  let placed = item;
  let phase = removed.get(item.phaseId ?? '');
  while (phase && !passed.has(phase)) {
    passed.add(phase);
    placed = outOfPhase(phase, placed);
    phase = removed.get(phase.phaseId ?? '');
  }
  // Two people may have put two phases inside each other before they were removed.
  const isInLoop = phase !== undefined;
  return isInLoop ? { ...placed, phaseId: null } : placed;
}

/** Moves a row back into the innermost phase that its order names and that exists again. */
function intoReturnedPhase(
  phasesByPlainId: ReadonlyMap<string, Phase>,
  item: OutlineItem,
): OutlineItem {
  const parts = item.order.split(SEPARATOR);
  const innermost = parts.slice(0, -1).findLastIndex((part) => phasesByPlainId.has(part));
  if (innermost < 0) return item;
  const own = parts.slice(innermost + 1).join(SEPARATOR);
  const withoutFiller = own.endsWith(FILLER) ? own.slice(0, -FILLER.length) : own;
  // An order can end in the filler's digits by itself, and is then valid only with them.
  const order = [withoutFiller, own].find(isOrder);
  return order ? { ...item, phaseId: phasesByPlainId.get(parts[innermost])!.id, order } : item;
}

/**
 * Leaves the contents of each removed phase where it stood, and gives them back to a phase that has
 * returned. Like a push this is nobody's edit, so it replaces nothing that a partner did to a row.
 *
 * `formerPhases` are those before the change, since a private project keeps nothing that is deleted.
 */
export function withContentsInPlace(project: Project, formerPhases: Phase[]): Project {
  const deleted = project.tombstones.flatMap(({ kind, record }) =>
    kind === 'phases' && record ? (record as Phase) : [],
  );
  const removed = byId(
    [...formerPhases, ...deleted].filter(({ id }) => !byId(project.phases).has(id)),
  );
  if (removed.size === 0 && project.phases.length === 0) return project;
  const phasesByPlainId = new Map(project.phases.map((phase) => [plainId(phase), phase]));
  const moved: OutlineItem[] = [];
  for (const item of [...project.tasks, ...project.phases]) {
    const wasMovedOut = item.order.includes(SEPARATOR);
    if (!wasMovedOut && !removed.has(item.phaseId ?? '')) continue;
    const placed = intoReturnedPhase(phasesByPlainId, outOfRemovedPhases(removed, item));
    if (placed !== item) moved.push(placed);
  }
  return withItems(project, moved);
}
