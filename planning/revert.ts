import { diffProjects, hasSameContent, replaceRecords } from '@/planning/changes';
import type { Step } from '@/planning/history';
import { withoutRepeatsOrLoops } from '@/planning/loops';
import { ownerIdsOf } from '@/planning/merge/versions';
import { RECORD_KINDS, byId, recordsOf, withRecords, withoutOrphans } from '@/planning/records';
import { settle, tidy } from '@/planning/settle';
import { isKnockOn, nextEditTime, stampChanges } from '@/planning/stamps';
import type { Change, EditContext, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Stamped, Task } from '@/types/records.types';

function restoreEdited(records: Stamped[], changes: Change<Stamped>[]): Stamped[] {
  const restored = new Map<string, Stamped | undefined>();
  for (const change of changes) {
    if (isKnockOn(change)) continue;
    const { id } = (change.after ?? change.before)!;
    if (hasSameContent(byId(records).get(id), change.after)) restored.set(id, change.before);
  }
  return replaceRecords(records, restored);
}

/** A task that was only pushed goes back as a push too, keeping the stamp that it has now. */
function restoreKnockOns(project: Project, changes: Change<Task>[]): Project {
  const restored = new Map<string, Task>();
  const tasks = byId(project.tasks);
  for (const change of changes) {
    const { before, after } = change;
    const current = before && isKnockOn(change) ? tasks.get(before.id) : undefined;
    if (!before || !current || !hasSameContent(current, after)) continue;
    const pushedAt = before.start === current.start ? current.pushedAt : project.updatedAt;
    restored.set(before.id, { ...before, stamp: current.stamp, pushedAt });
  }
  return { ...project, tasks: replaceRecords(project.tasks, restored) };
}

/** Removing a task would take along whatever someone else has added to it, so such a task stays. */
function withTasksInUse(restored: Project, before: Project): Project {
  const needed = new Map<string, Task | undefined>();
  const orphans = diffProjects(restored, withoutOrphans(restored));
  for (const kind of RECORD_KINDS) {
    for (const id of orphans[kind].flatMap((orphan) => ownerIdsOf(orphan.before!))) {
      if (!byId(restored.tasks).has(id)) needed.set(id, byId(before.tasks).get(id));
    }
  }
  return { ...restored, tasks: replaceRecords(restored.tasks, needed) };
}

/** Restored links come last in the list, so they are the ones to give way. */
function withoutMisfits(project: Project): Project {
  const whole = withoutOrphans(project);
  return { ...whole, dependencies: withoutRepeatsOrLoops(whole.dependencies) };
}

/**
 * Takes a step back, as a new edit with new stamps. Reverting the changes that it reports is Redo.
 * A record that someone else has changed since is left alone, and when a merge has come between,
 * what is restored is made to fit their work.
 */
export function revert(project: Project, step: Step, context: EditContext): EditOutcome {
  let restored = { ...project, updatedAt: nextEditTime(project, context.now) };
  for (const kind of RECORD_KINDS) {
    restored = withRecords(restored, kind, restoreEdited(recordsOf(project, kind), step[kind]));
  }
  if (step.predatesMerge) restored = withoutMisfits(withTasksInUse(restored, project));

  restored = stampChanges(restored, diffProjects(project, restored), context.deviceId);
  restored = restoreKnockOns(restored, step.tasks);
  restored = step.predatesMerge
    ? settle(restored, diffProjects(project, restored), context.calendar)
    : tidy(restored);
  return { project: restored, changes: diffProjects(project, restored) };
}
