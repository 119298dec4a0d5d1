import { pushTasks } from '@/planning/dependencies/pushing';
import { restoreConflict } from '@/planning/edits/conflicts';
import { setDone } from '@/planning/edits/saveDraft';
import { updateTask } from '@/planning/edits/tasks';
import { PlanError } from '@/planning/planError';
import { byId, patchRecord } from '@/planning/records';
import { aContext, edited } from '@/test/support/builders';
import type { Phone } from '@/test/support/sync/phones';
import { DELETED, presenceKey, screenOf, type Thing } from '@/test/support/sync/screen';
import type { Project } from '@/types/project.types';

/** A value that someone entered. A deletion is one too. */
export interface Entered {
  key: string;
  thing: Thing;
  /** The value as entered, and wherever the app has moved it since. */
  values: string[];
}

export function has(project: Project, recordId: string): boolean {
  return screenOf(project).has(presenceKey(recordId));
}

export function isIn(project: Project, entered: Entered): boolean {
  const shown = screenOf(project).get(entered.key)?.value ?? DELETED;
  const hasValue = entered.values.includes(shown) || wasMovedIn(project, entered);
  return hasValue && entered.thing.within.every((id) => has(project, id));
}

/** Whether a plan shows new dates or a new place that the app itself has made of those entered. */
export function wasMovedIn(project: Project, { key, thing, values }: Entered): boolean {
  const wasMoved = { dates: wasPushed, place: hasFollowedItsPhase }[thing.name];
  const shown = screenOf(project).get(key)?.value;
  if (!wasMoved || !shown || values.includes(shown)) return false;
  return values.some((old) =>
    wasMoved(project, JSON.parse(old), JSON.parse(shown), thing.recordId),
  );
}

/** Whether a task stands later than it was put, and would land there if it were put back. */
function wasPushed(project: Project, put, shown, taskId: string): boolean {
  const hasPredecessor = project.dependencies.some(({ toTaskId }) => toTaskId === taskId);
  if (!hasPredecessor || put.start >= shown.start) return false;
  const tasks = patchRecord(project.tasks, taskId, { progress: 0, done: false });
  const unfinished = { ...project, tasks, checklist: [] };
  const landed = byId(edited(unfinished, updateTask(taskId, put)).tasks).get(taskId)!;
  // A task that has been finished since has missed the later pushes.
  const expected = byId(project.tasks).get(taskId)!.done
    ? byId(pushTasks(unfinished, [taskId], aContext(project).calendar)).get(taskId)!
    : shown;
  return Object.keys(shown).every((field) => landed[field] === expected[field]);
}

/** A row that is let out of a removed phase, or taken back in, keeps its own part of its order. */
function hasFollowedItsPhase(project: Project, put, shown): boolean {
  if (put.phaseId && !has(project, put.phaseId)) return shown.order.includes(put.order);
  return put.order.includes(shown.phaseId) && put.order.includes(shown.order);
}

/** Tries "Restore mine" on a copy. It can take up to three taps, as when the task is gone too. */
export function canBeRestored(phone: Phone, entered: Entered): boolean {
  const { name, recordId, value, within } = entered.thing;
  // Done ticks every item, also one that arrived behind the editor, and clearing it takes that back.
  if (name === 'tick' && isIn(edited(phone.project(), setDone(within[0], false)), entered)) {
    return true;
  }
  // A percentage has to wait until the checklist that sets the progress is removed.
  const isPercentage = name === 'progress' && !JSON.parse(value).done;

  function isBackAfter(taps: number, plan: Project): boolean {
    if (taps === 0) return isIn(plan, entered);
    const checklist = plan.checklist.filter(({ taskId }) => !isPercentage || taskId !== recordId);
    return afterEachRestore({ ...plan, checklist }, phone).some((next) =>
      isBackAfter(taps - 1, next),
    );
  }
  return [1, 2, 3].some((taps) => isBackAfter(taps, phone.project()));
}

function afterEachRestore(project: Project, phone: Phone): Project[] {
  const { deviceId } = phone.projects.getState();
  return project.conflicts.flatMap((conflict) => {
    try {
      return edited(project, restoreConflict(conflict), { deviceId });
    } catch (error) {
      if (error instanceof PlanError) return [];
      throw error;
    }
  });
}
