import { refusePlan, type Refusal } from '@/planning/allowance';
import { addsAny } from '@/planning/changes';
import type { Tier } from '@/types/billing.types';
import type { Edit, EditOutcome } from '@/types/edit.types';

/** Marks an edit as one that brings lost work back. */
export function asRestoring(edit: Edit): Edit {
  return Object.assign(edit, { isRestoring: true });
}

/** Lost work comes back at any tier, but tasks that return count against the limit as new ones do. */
export function refuseRestoring(tier: Tier, { project, changes }: EditOutcome): Refusal | null {
  return addsAny(changes.tasks) ? refusePlan(tier, project) : null;
}
