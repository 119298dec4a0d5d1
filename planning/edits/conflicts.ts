import { replaceRecords } from '@/planning/changes';
import { setDone } from '@/planning/edits/saveDraft';
import { changedAspects, withAspects } from '@/planning/merge/aspects';
import { asEntered } from '@/planning/merge/stamping';
import { NOBODY } from '@/planning/merge/stamps';
import { withRoomForMove } from '@/planning/outline/phaseLoops';
import { PlanError } from '@/planning/planError';
import { hasChecklist, withChecklistProgress } from '@/planning/progress/progress';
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
import { asRestoring } from '@/planning/undo/restoring';
import type { Edit, EditContext } from '@/types/edit.types';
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

/** Makes the set-aside edit again, and brings back whole any task that it needs. */
export function restoreConflict(conflict: Conflict): Edit {
  return asRestoring(
    (project, context) =>
      withDeletedVersionBack(project, conflict) ??
      dismissConflicts([conflict])(withMyEdit(project, conflict, context), context),
  );
}

/**
 * A deleted record may hold someone else's edit, which Restore would overwrite unseen. So the first
 * tap only brings the record back, and the conflict stays open to show both. Null in any other case.
 */
function withDeletedVersionBack(project: Project, conflict: Conflict): Project | null {
  const { kind, recordId, aspect, mine } = conflict;
  const { record, stamp } = byId(project.tombstones).get(recordId) ?? {};
  if (!mine || !record || kind === 'baselines') return null;

  const withTasks = withTasksOf(record, project);
  const isDeletedItself = stamp && stamp.by !== NOBODY;
  if (isDeletedItself && !hasItsTasks(project, record)) return repair(withTasks, project);

  if (!aspect) return null;
  const back = repair(withVersion(withTasks, conflict, record), project);
  const isSetByChecklist = aspect === 'progress' && hasChecklist(back, recordId);
  return isSetByChecklist || changedAspects(kind, record, mine).includes(aspect) ? back : null;
}

function withMyEdit(project: Project, conflict: Conflict, context: EditContext): Project {
  const { kind, recordId, aspect, mine } = conflict;
  if (!mine) {
    if (byId(project.tombstones).get(recordId)?.stamp === null) {
      throw new PlanError('It has gone with its task, so there is nothing to delete.');
    }
    return repair(withVersion(project, conflict, undefined), project);
  }

  // Every baseline has the same id, so the latest under that id may be another baseline altogether.
  const latest = kind === 'baselines' ? mine : (latestVersion(project, kind, recordId) ?? mine);
  const aspects = aspect ? [aspect] : [];
  const version = asEntered(withAspects(kind, latest, mine, aspects), aspects);
  const withTasks = withTasksOf(version, project);
  const placed = aspect === 'place' ? withPhaseOf(version, withTasks) : withTasks;
  const wanted = withRoomForMove(withVersion(placed, conflict, version), project, recordId);
  const restored = repair(wanted, project);
  if (kind !== 'tasks' || aspect !== 'progress' || !hasChecklist(restored, recordId)) {
    return restored;
  }
  if (!mine.done) {
    throw new PlanError('Its checklist sets its progress now. Remove the items to restore yours.');
  }
  // A checklist sets the progress now, so Done is restored by checking every item.
  const finished = setDone(recordId, true)(withChecklistProgress(restored), context);
  const checklist = finished.checklist.map((item) =>
    item.taskId === recordId ? asEntered(item, ['checked']) : item,
  );
  return { ...finished, checklist };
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
