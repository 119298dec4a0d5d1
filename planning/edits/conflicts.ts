import { withAspects } from '@/planning/aspects';
import { replaceRecords } from '@/planning/changes';
import { setDone } from '@/planning/edits/saveDraft';
import { PlanError } from '@/planning/planError';
import { hasChecklist } from '@/planning/progress';
import {
  byId,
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

/** Makes the set-aside edit again, and brings back whole any task that it needs. */
export function restoreConflict(conflict: Conflict): Edit {
  return asRestoring((project, context) => {
    const reviewed = dismissConflicts([conflict])(project, context);
    const restored = repair(withMyVersion(reviewed, conflict), project);
    const { kind, recordId, aspect, mine } = conflict;
    if (kind !== 'tasks' || aspect !== 'progress' || !hasChecklist(restored, recordId)) {
      return restored;
    }
    if (mine?.done) return setDone(recordId, true)(restored, context);
    throw new PlanError('Its checklist sets its progress now. Remove the items to restore yours.');
  });
}

function withMyVersion(project: Project, { kind, recordId, aspect, mine }: Conflict): Project {
  const records = recordsOf(project, kind);
  if (!mine) {
    const others = keepWhere(records, ({ id }) => id !== recordId);
    return withRecords(project, kind, others);
  }
  const latest = latestVersion(project, kind, recordId) ?? mine;
  const version = aspect ? withAspects(kind, latest, mine, [aspect]) : latest;
  // A dependency that is first in the list stays when the repair finds a loop.
  const restored = byId(records).has(recordId)
    ? replaceRecords(records, new Map([[recordId, version]]))
    : [version, ...records];
  return withTasksOf(version, withRecords(project, kind, restored));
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
