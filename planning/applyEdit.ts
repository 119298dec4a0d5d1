import { countChanges, diffProjects } from '@/planning/changes';
import { holdBack } from '@/planning/dependencies/holdingBack';
import { LOOP_MESSAGE, hasLoop } from '@/planning/dependencies/loops';
import { settle } from '@/planning/dependencies/settle';
import { isBackInPlan } from '@/planning/merge/findConflicts';
import { stampChanges } from '@/planning/merge/stamping';
import { nextEditTime } from '@/planning/merge/stamps';
import { PlanError } from '@/planning/planError';
import { keepWhere } from '@/planning/records';
import type { Edit, EditContext, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

/**
 * The path of every edit: make it, stamp what the person changed, then push what depends on that.
 * The changes it reports are one Undo step.
 */
export function applyEdit(project: Project, edit: Edit, context: EditContext): EditOutcome {
  const requested = edit(project, context);
  const requests = diffProjects(project, requested);
  if (requests.dependencies.length > 0 && hasLoop(requested.dependencies)) {
    throw new PlanError(LOOP_MESSAGE);
  }

  const hasSameSettings = requested.settings === project.settings;
  const calendar = hasSameSettings ? context.calendar : context.calendarFor(requested.settings);
  const { project: edited, heldBy } = holdBack(requested, requests.tasks, calendar);
  const own = heldBy ? diffProjects(project, edited) : requests;
  // Conflicts stay on this device, so discarding one leaves nothing to upload.
  const isPlanEdited = countChanges(own) > own.conflicts.length || !!edit.moveAfterwards;
  const updatedAt = isPlanEdited ? nextEditTime(project, context.now) : project.updatedAt;
  const stamped = stampChanges(project, { ...edited, updatedAt }, own, context.deviceId);
  const settled = settle(stamped, own, calendar);
  if (edit.moveAfterwards) settled.tasks = edit.moveAfterwards(settled, calendar);
  settled.conflicts = keepWhere(settled.conflicts, (each) => !isBackInPlan(each, settled));
  const changes = diffProjects(project, settled);
  return { project: countChanges(changes) > 0 ? settled : project, changes, heldBy };
}
