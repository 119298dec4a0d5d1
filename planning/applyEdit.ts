import { countChanges, diffProjects } from '@/planning/changes';
import { LOOP_MESSAGE, hasLoop } from '@/planning/loops';
import { PlanError } from '@/planning/planError';
import { decidingPredecessor } from '@/planning/pushing';
import { settle } from '@/planning/settle';
import { nextEditTime, stampChanges } from '@/planning/stamps';
import type { Edit, EditContext, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

/**
 * The path of every edit: make it, stamp what the person changed, then push what depends on that.
 * The changes it reports are one Undo step.
 */
export function applyEdit(project: Project, edit: Edit, context: EditContext): EditOutcome {
  const edited = edit(project, context);
  const own = diffProjects(project, edited);
  if (countChanges(own) === 0) return { project, changes: own };
  if (own.dependencies.length > 0 && hasLoop(edited.dependencies))
    throw new PlanError(LOOP_MESSAGE);

  const updatedAt = nextEditTime(project, context.now);
  const stamped = stampChanges({ ...edited, updatedAt }, own, context.deviceId);
  const settled = settle(stamped, own, context.calendar);
  const changes = diffProjects(project, settled);

  const held = changes.tasks.find(
    ({ after }) => after?.stamp.updatedAt === updatedAt && after.pushedAt === updatedAt,
  )?.after;
  const heldBy = held && decidingPredecessor(settled, held.id, context.calendar)?.task;
  return { project: settled, changes, heldBy };
}
