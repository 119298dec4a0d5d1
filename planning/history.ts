import { countChanges } from '@/planning/changes';
import type { Changes } from '@/types/edit.types';

const MOST_STEPS = 100;

/** Bounds memory when every step pushes thousands of tasks. */
const MOST_RECORDS = 100_000;

export interface Step extends Changes {
  /** Whether another device's work has come in since. */
  predatesMerge?: boolean;
}

export interface History {
  undo: Step[];
  redo: Step[];
}

export const NO_HISTORY: History = { undo: [], redo: [] };

export function afterMerge({ undo, redo }: History): History {
  const mark = (step: Step) => ({ ...step, predatesMerge: true });
  return { undo: undo.map(mark), redo: redo.map(mark) };
}

/** Adds a step, forgetting the oldest ones when there are too many. */
export function withStep(steps: Step[], step: Step): Step[] {
  if (countChanges(step) === 0) return steps;
  const kept = [...steps, step].slice(-MOST_STEPS);
  let records = kept.reduce((sum, each) => sum + countChanges(each), 0);
  while (records > MOST_RECORDS && kept.length > 1) records -= countChanges(kept.shift()!);
  return kept;
}
