import { looksAlike, withAspects } from '@/planning/aspects';
import { replaceRecords } from '@/planning/changes';
import { setDone } from '@/planning/edits/saveDraft';
import { isBackInPlan } from '@/planning/merge/findConflicts';
import { withRoomForMove } from '@/planning/phaseLoops';
import { PlanError } from '@/planning/planError';
import { hasChecklist } from '@/planning/progress';
import {
  byId,
  hasItsTasks,
  keepWhere,
  latestVersion,
  recordsOf,
  taskIdsOf,
  withRecords,
} from '@/planning/records';
import { repair } from '@/planning/repair';
import { asRestoring } from '@/planning/restoring';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Stamped } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

/** Keeps the plan as it is. It is an edit all the same, so that it can be undone. */
export function dismissConflicts(conflicts: Conflict[]): Edit {
  return (project) => ({
    ...project,
    conflicts: keepWhere(project.conflicts, ({ id }) => !byId(conflicts).has(id)),
  });
}

/**
 * Makes the set-aside edit again, and brings back whole any task that it needs. If what comes back
 * holds an edit that this would replace unseen, the conflict stays open to show that edit first.
 */
export function restoreConflict(conflict: Conflict): Edit {
  return asRestoring((project, context) => {
    const { kind, recordId, aspect, mine } = conflict;
    const finish = (restored: Project, answered: Conflict[]) => {
      const whole = repair(restored, project);
      const granted = whole.conflicts.filter((each) => isBackInPlan(each, whole));
      return dismissConflicts([...answered, ...granted])(whole, context);
    };
    if (!mine) return finish(withVersion(project, conflict, undefined), [conflict]);

    const latest = latestVersion(project, kind, recordId) ?? mine;
    const withTasks = withTasksOf(latest, project);
    const deleterId = byId(project.tombstones).get(recordId)?.stamp?.by;
    if (deleterId && !hasItsTasks(project, latest)) return finish(withTasks, []);

    const version = aspect ? withAspects(kind, latest, mine, [aspect]) : latest;
    if (!byId(recordsOf(project, kind)).has(recordId) && !looksAlike(kind, version, latest)) {
      return finish(withVersion(withTasks, conflict, latest), []);
    }

    const placed = aspect === 'place' ? withPhaseOf(version, withTasks) : withTasks;
    const wanted = withRoomForMove(withVersion(placed, conflict, version), project, recordId);
    const restored = finish(wanted, [conflict]);
    if (kind !== 'tasks' || aspect !== 'progress' || !hasChecklist(restored, recordId)) {
      return restored;
    }
    if (!byId(project.tasks).has(recordId)) {
      return finish(withVersion(project, conflict, latest), []);
    }
    if (mine.done) return setDone(recordId, true)(restored, context);
    throw new PlanError('Its checklist sets its progress now. Remove the items to restore yours.');
  });
}

function withVersion(project: Project, { kind, recordId }: Conflict, version?: Stamped): Project {
  const records = recordsOf(project, kind);
  // A dependency that is first in the list stays when the repair finds a loop.
  const changed =
    version && !byId(records).has(recordId)
      ? [version, ...records]
      : replaceRecords(records, new Map([[recordId, version]]));
  return withRecords(project, kind, changed);
}

function withTasksOf(record: Stamped, project: Project): Project {
  const missingIds = taskIdsOf(record).filter((id) => !byId(project.tasks).has(id));
  const missing = missingIds.map((id) => {
    const task = latestVersion(project, 'tasks', id);
    if (!task) throw new PlanError('Its task has been deleted since, so it cannot be restored.');
    return task;
  });
  return { ...project, tasks: project.tasks.concat(missing) };
}

function withPhaseOf(
  { phaseId }: Stamped & { phaseId?: string | null },
  project: Project,
): Project {
  const phase = phaseId && latestVersion(project, 'phases', phaseId);
  if (!phase || project.phases.includes(phase)) return project;
  return { ...project, phases: project.phases.concat(phase) };
}
