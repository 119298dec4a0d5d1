import { countChanges, diffRecords } from '@/planning/changes';
import type { Change, Changes, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Tombstone } from '@/types/records.types';

const MOST_STEPS = 100;

/** Bounds memory when every step pushes thousands of tasks. */
const MOST_RECORDS = 100_000;

export interface Step extends Changes {
  tombstones: Change<Tombstone>[];
  /** Whether it made new stamps that cannot have left this device, so that it can be erased. */
  isUnsent: boolean;
  /** Whether another device's work has come in since. */
  predatesMerge: boolean;
}

export interface History {
  undo: Step[];
  redo: Step[];
}

export const NO_HISTORY: History = { undo: [], redo: [] };

export function stepOf(before: Project, outcome: EditOutcome, isUnsent: boolean): Step {
  const tombstones = diffRecords(before.tombstones, outcome.project.tombstones);
  return { ...outcome.changes, tombstones, isUnsent, predatesMerge: false };
}

function withEveryStep({ undo, redo }: History, marks: Partial<Step>): History {
  const mark = (step: Step) => ({ ...step, ...marks });
  return { undo: undo.map(mark), redo: redo.map(mark) };
}

export function afterSending(history: History): History {
  return withEveryStep(history, { isUnsent: false });
}

/** A step may have beaten an edit that the merge then let go, so it can no longer be erased. */
export function afterMerge(history: History): History {
  return withEveryStep(history, { isUnsent: false, predatesMerge: true });
}

/** Adds a step, forgetting the oldest ones when there are too many. */
export function withStep(steps: Step[], step: Step): Step[] {
  if (countChanges(step) === 0) return steps;
  const kept = [...steps, step].slice(-MOST_STEPS);
  let records = kept.reduce((sum, each) => sum + countChanges(each), 0);
  while (records > MOST_RECORDS && kept.length > 1) records -= countChanges(kept.shift()!);
  return kept;
}
