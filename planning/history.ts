import { countChanges } from '@/planning/changes';
import type { Changes } from '@/types/edit.types';

const MOST_STEPS = 100;

/** Bounds memory when every step pushes thousands of tasks. */
const MOST_RECORDS = 100_000;

export interface History {
  undo: Changes[];
  redo: Changes[];
  /** Whether another device's work has come in since the history began. */
  hasMerged: boolean;
}

export const NO_HISTORY: History = { undo: [], redo: [], hasMerged: false };

/** Adds a step, forgetting the oldest ones when there are too many. */
export function withStep(steps: Changes[], step: Changes): Changes[] {
  if (countChanges(step) === 0) return steps;
  const kept = [...steps, step].slice(-MOST_STEPS);
  let records = kept.reduce((sum, each) => sum + countChanges(each), 0);
  while (records > MOST_RECORDS && kept.length > 1) records -= countChanges(kept.shift()!);
  return kept;
}
