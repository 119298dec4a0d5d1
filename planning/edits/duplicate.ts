import { TEXT_LIMITS } from '@/constants/limits';
import { nameForCopy } from '@/planning/names';
import {
  isPhase,
  outermostOf,
  phaseOf,
  withContents,
  type OutlineItem,
} from '@/planning/outline/outline';
import { placeAfter, placedAt, withItems } from '@/planning/outline/placing';
import type { Edit } from '@/types/edit.types';
import type { Stamped } from '@/types/records.types';
import { groupBy } from '@/utils/groupBy';

/**
 * Copies tasks, and phases with all that is inside them, to under the last original in each phase.
 * Checklists, reminders and the dependencies among the copied tasks come along, and images do not.
 */
export function duplicateRows(ids: readonly string[]): Edit {
  return (project, { newId, deviceId }) => {
    const originals = outermostOf(project, ids);
    const copyIds = new Map(withContents(project, originals).map(({ id }) => [id, newId()]));
    const phaseNames = project.phases.map(({ name }) => name);

    function copyOf(item: OutlineItem): OutlineItem {
      const phaseId = copyIds.get(item.phaseId ?? '') ?? null;
      const copy = { ...item, id: copyIds.get(item.id)!, phaseId };
      // Phases are chosen by name, so two side by side must not share one.
      if (isPhase(item) && !phaseId) {
        copy.name = nameForCopy(item.name, phaseNames, TEXT_LIMITS.phaseName);
        phaseNames.push(copy.name);
      }
      return copy;
    }

    function withCopies<T extends Stamped & { taskId: string }>(records: T[]): T[] {
      const owned = records.filter(({ taskId }) => copyIds.has(taskId));
      return records.concat(
        owned.map((record) => ({ ...record, id: newId(), taskId: copyIds.get(record.taskId)! })),
      );
    }

    const groups = groupBy(originals, (item) => phaseOf(project, item));
    const copies = [...groups.values()].flatMap((siblings) => {
      const place = placeAfter(project, siblings.at(-1)!);
      return placedAt(project, place, withContents(project, siblings).map(copyOf), deviceId);
    });
    const dependencies = project.dependencies.flatMap((dependency) => {
      const fromTaskId = copyIds.get(dependency.fromTaskId);
      const toTaskId = copyIds.get(dependency.toTaskId);
      return fromTaskId && toTaskId ? { ...dependency, id: newId(), fromTaskId, toTaskId } : [];
    });

    return {
      ...withItems(project, copies),
      checklist: withCopies(project.checklist),
      reminders: withCopies(project.reminders),
      dependencies: project.dependencies.concat(dependencies),
    };
  };
}
