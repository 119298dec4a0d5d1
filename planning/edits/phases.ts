import { deleteTasks } from '@/planning/edits/tasks';
import { itemsInOrder, outermostOf, withContents } from '@/planning/outline/outline';
import { placeAfter, placeAtEnd, placeBefore, putAt } from '@/planning/outline/placing';
import { blankPhase, byId, keepWhere, latestVersion, patchRecord } from '@/planning/records';
import { repair } from '@/planning/repair';
import type { Edit } from '@/types/edit.types';
import type { Phase } from '@/types/records.types';

/** The phase stands where the first of its members stood, and with none at the end of its parent. */
export function addPhase(name: string, memberIds: readonly string[], parentId?: string): Edit {
  return (project, { newId, deviceId }) => {
    const phase = blankPhase({ id: newId(), name });
    const members = outermostOf(project, memberIds);
    const place =
      members.length > 0 ? placeBefore(project, members[0]) : placeAtEnd(project, parentId ?? null);
    const contents = members.map((member) => ({ ...member, phaseId: phase.id }));
    return putAt(project, place, [phase, ...contents], deviceId);
  };
}

/**
 * Saves what was changed of a phase since it was `opened`, bringing it back if someone has removed
 * it meanwhile. `membership` says, by task id, which tasks join it and which leave it.
 */
export function savePhase(
  opened: Phase,
  name: string,
  membership: ReadonlyMap<string, boolean>,
): Edit {
  const { id } = opened;
  return (project, { deviceId }) => {
    let saved = project;
    if (!byId(project.phases).has(id)) {
      const removed = latestVersion(project, 'phases', id) ?? opened;
      saved = repair({ ...project, phases: project.phases.concat(removed) }, project);
    }
    const phase = byId(saved.phases).get(id)!;
    const items = itemsInOrder(saved);
    const joiningFrom = (start: number, end?: number) =>
      items.slice(start, end).filter((item) => membership.get(item.id) && item.phaseId !== id);
    const leaving = items.filter(
      (item) => membership.get(item.id) === false && item.phaseId === id,
    );

    // Rows from above the phase join at its top and the others at its end, so they keep their order.
    saved = putAt(saved, { phaseId: id, index: 0 }, joiningFrom(0, items.indexOf(phase)), deviceId);
    saved = putAt(saved, placeAtEnd(saved, id), joiningFrom(items.indexOf(phase)), deviceId);
    saved = putAt(saved, placeAfter(saved, phase), leaving, deviceId);
    return {
      ...saved,
      phases: patchRecord(saved.phases, id, name === opened.name ? {} : { name }),
    };
  };
}

/** Its contents stay where they are. */
export function removePhase(phaseId: string): Edit {
  return (project) => ({ ...project, phases: project.phases.filter(({ id }) => id !== phaseId) });
}

/** Deletes tasks, and phases with all that is inside them. */
export function deleteRows(ids: readonly string[]): Edit {
  return (project, context) => {
    const deleted = byId(withContents(project, outermostOf(project, ids)));
    const phases = keepWhere(project.phases, ({ id }) => !deleted.has(id));
    return deleteTasks([...deleted.keys()])({ ...project, phases }, context);
  };
}
