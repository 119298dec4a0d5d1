import { countChanges, diffProjects } from '@/planning/changes';
import { holdBack } from '@/planning/holdingBack';
import { LOOP_MESSAGE, hasLoop } from '@/planning/loops';
import { PlanError } from '@/planning/planError';
import { settle } from '@/planning/settle';
import { nextEditTime, stampChanges } from '@/planning/stamps';
import type { Edit, EditContext, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

/**
 * The path of every edit: make it, stamp what the person changed, then push what depends on that.
 * The changes it reports are one Undo step.
 */
export function applyEdit(project: Project, edit: Edit, context: EditContext): EditOutcome {
  const wished = edit(project, context);
  const wishes = diffProjects(project, wished);
  if (wishes.dependencies.length > 0 && hasLoop(wished.dependencies)) {
    throw new PlanError(LOOP_MESSAGE);
  }

  const { project: edited, heldBy } = holdBack(wished, wishes.tasks, context.calendar);
  const own = heldBy ? diffProjects(project, edited) : wishes;
  if (countChanges(own) === 0) return { project, changes: own, heldBy };

  const updatedAt = nextEditTime(project, context.now);
  const stamped = stampChanges({ ...edited, updatedAt }, own, context.deviceId);
  const settled = settle(stamped, own, context.calendar);
  return { project: settled, changes: diffProjects(project, settled), heldBy };
}
