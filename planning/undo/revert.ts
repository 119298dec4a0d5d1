import {
  addsAny,
  deletedIn,
  diffProjects,
  idOf,
  replaceRecords,
  withoutChanges,
} from '@/planning/changes';
import { isSameSpan } from '@/planning/dates/days';
import { settle, tidy } from '@/planning/dependencies/settle';
import { changedAspects, withAspects } from '@/planning/merge/aspects';
import { stampChanges } from '@/planning/merge/stamping';
import { NOBODY, compareStamps, nextEditTime, stampOf } from '@/planning/merge/stamps';
import { withoutLoopingMoves } from '@/planning/outline/phaseLoops';
import { withContentsInPlace } from '@/planning/outline/removedPhases';
import { hasChecklist, progressFields } from '@/planning/progress/progress';
import { RECORD_KINDS, byId, recordsOf, taskIdsOf, withRecords } from '@/planning/records';
import { repair } from '@/planning/repair';
import type { Step } from '@/planning/undo/history';
import type { Change, EditContext, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { RecordKind, Stamped, Task } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

/**
 * Takes a step back. Reverting the changes that it reports is Redo.
 *
 * A step that never left this device is erased, stamps and all, so that it cannot beat someone
 * else's edit. Any other is taken back by a new edit, which leaves alone what others have changed.
 */
export function revert(project: Project, step: Step, context: EditContext): EditOutcome {
  const current = {
    ...project,
    updatedAt: nextEditTime(project, context.now),
    conflicts: withoutChanges(project.conflicts, conflictsToRevert(step)),
  };
  const reverted = step.isUnsent ? erase(current, step) : editBack(current, step, context);
  const isPartial = step.predatesMerge && !isTakenBack(reverted, step);
  return { project: reverted, changes: diffProjects(project, reverted), isPartial };
}

/**
 * The step's changes to the Review list, less any conflict that it added for a dependency that it
 * dropped. Only erasing the step brings such a dependency back, so otherwise the conflict is needed.
 */
function conflictsToRevert({ conflicts, tombstones, isUnsent }: Step): Change<Conflict>[] {
  const dropped = tombstones.flatMap(({ after }) => (after?.stamp?.by === NOBODY ? after : []));
  return conflicts.filter(({ after }) => isUnsent || !after || !byId(dropped).has(after.recordId));
}

function erase(project: Project, step: Step): Project {
  let erased = { ...project, tombstones: withoutChanges(project.tombstones, step.tombstones) };
  for (const kind of RECORD_KINDS) {
    erased = withRecords(erased, kind, withoutChanges(recordsOf(project, kind), step[kind]));
  }
  return tidy(erased);
}

function editBack(project: Project, step: Step, { deviceId, calendarFor }: EditContext): Project {
  let edited = project;
  for (const kind of RECORD_KINDS) {
    edited = withRecords(edited, kind, withoutEdits(project, kind, step, deviceId));
  }
  const bringsTasksBack = step.tasks.some(({ after }) => !after);
  if (step.predatesMerge || bringsTasksBack) {
    edited = repair(withoutLoopingMoves(withTasksInUse(edited, project), project), project);
  }
  if (addsAny(step.checklist)) edited = withProgressUncovered(edited);

  const stamped = stampChanges(project, edited, diffProjects(project, edited), deviceId);
  const tasks = withoutSideEffects(stamped, step.tasks, deviceId);
  const reverted = withContentsInPlace({ ...stamped, tasks }, project.phases);
  // A deleted task returns with the dates that it was deleted with, which may be from before a push.
  const hasOtherDates = deletedIn(step.tasks).some(
    (task) => !isSameSpan(task, byId(reverted.tasks).get(task.id) ?? task),
  );
  return step.predatesMerge || hasOtherDates
    ? settle(reverted, diffProjects(project, reverted), calendarFor(reverted.settings))
    : tidy(reverted);
}

/** Progress that shows again once a checklist is taken back is an edit, like all that Undo restores. */
function withProgressUncovered(project: Project): Project {
  const tasks = project.tasks.map((task) =>
    task.enteredProgress === null || hasChecklist(project, task.id)
      ? task
      : { ...task, ...progressFields(task.enteredProgress) },
  );
  return { ...project, tasks };
}

function isEditedByOthers(current: Stamped, afterStep: Stamped, aspect: string, deviceId: string) {
  const stamp = stampOf(current, aspect);
  return stamp.by !== deviceId && compareStamps(stamp, stampOf(afterStep, aspect)) !== 0;
}

/** Those of some aspects that are still as a step left them. */
function untouchedAspects(
  kind: RecordKind,
  aspects: string[],
  current: Stamped,
  afterStep: Stamped,
  deviceId: string,
): string[] {
  if (current === afterStep) return aspects;
  const changed = changedAspects(kind, afterStep, current);
  return aspects.filter(
    (aspect) =>
      !changed.includes(aspect) && !isEditedByOthers(current, afterStep, aspect, deviceId),
  );
}

/** Takes back what the person did to the records of one kind. */
function withoutEdits(project: Project, kind: RecordKind, step: Step, deviceId: string): Stamped[] {
  const records = recordsOf(project, kind);
  const reverted = new Map<string, Stamped | undefined>();
  const tombstonesOfStep = byId(step.tombstones.flatMap(({ after }) => after ?? []));
  for (const change of step[kind] as Change<Stamped>[]) {
    const { before, after } = change;
    // A change with no new stamp is a side effect, which `withoutSideEffects` takes back.
    if (before?.stamps === after?.stamps) continue;
    const id = idOf(change);
    const current = byId(records).get(id);

    if (before && after && current) {
      const edited = changedAspects(kind, before, after).filter(
        (aspect) => before.stamps[aspect] !== after.stamps[aspect],
      );
      const aspects = untouchedAspects(kind, edited, current, after, deviceId);
      reverted.set(id, withAspects(kind, current, before, aspects));
    } else if (!before && after && current) {
      const isInUse = Object.keys(current.stamps).some((aspect) =>
        isEditedByOthers(current, after, aspect, deviceId),
      );
      if (!isInUse) reverted.set(id, undefined);
    } else if (!after && !current) {
      const tombstone = byId(project.tombstones).get(id);
      const isDeletedSince =
        tombstone?.stamp &&
        tombstone.stamp.by !== deviceId &&
        tombstone.stamp.at !== tombstonesOfStep.get(id)?.stamp?.at;
      if (!isDeletedSince) reverted.set(id, tombstone?.record ?? before);
    }
  }
  return replaceRecords(records, reverted);
}

/** What a dependency or a checklist did to a task goes back the same way, with no new stamp. */
function withoutSideEffects(project: Project, changes: Change<Task>[], deviceId: string): Task[] {
  const tasks = byId(project.tasks);
  const reverted = new Map<string, Task>();
  for (const { before, after } of changes) {
    const current = before && tasks.get(before.id);
    if (!before || !after || !current) continue;
    const unstamped = changedAspects('tasks', before, after).filter(
      (aspect) => before.stamps[aspect] === after.stamps[aspect],
    );
    const aspects = untouchedAspects('tasks', unstamped, current, after, deviceId);
    if (aspects.length === 0) continue;
    const task = withAspects('tasks', current, before, aspects);
    if (aspects.includes('dates')) task.pushedAt = project.updatedAt;
    reverted.set(task.id, task);
  }
  return replaceRecords(project.tasks, reverted);
}

/** Removing a task would take along whatever someone else has added to it, so such a task stays. */
function withTasksInUse(edited: Project, project: Project): Project {
  const inUse = new Map<string, Task | undefined>();
  for (const kind of RECORD_KINDS) {
    for (const id of recordsOf(edited, kind).flatMap(taskIdsOf)) {
      if (!byId(edited.tasks).has(id)) inUse.set(id, byId(project.tasks).get(id));
    }
  }
  return { ...edited, tasks: replaceRecords(edited.tasks, inUse) };
}

/** Whether all that a step changed is again as it was before. */
function isTakenBack(project: Project, step: Step): boolean {
  return RECORD_KINDS.every((kind) =>
    step[kind].every((change: Change<Stamped>) => {
      const { before, after } = change;
      const current = byId(recordsOf(project, kind)).get(idOf(change));
      if (!before || !after || !current) return Boolean(before) === Boolean(current);
      const remaining = changedAspects(kind, before, current);
      return !changedAspects(kind, before, after).some((aspect) => remaining.includes(aspect));
    }),
  );
}
