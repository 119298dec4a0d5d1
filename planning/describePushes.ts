import { isSameSpan } from '@/planning/days';
import { isPush } from '@/planning/stamps';
import type { EditOutcome } from '@/types/edit.types';
import { countText } from '@/utils/countText';

/** What dependencies did to an edit, in words, or null when they did nothing. */
export function describePushes({ changes, heldBy }: EditOutcome): string | null {
  let moved = 0;
  let hasPushed = false;
  for (const change of changes.tasks) {
    if (!change.before || !change.after || isSameSpan(change.before, change.after)) continue;
    moved++;
    hasPushed ||= isPush(change);
  }
  const facts = [
    heldBy && `Has to wait for “${heldBy.name}”`,
    hasPushed && `Moved ${countText(moved, 'task')}`,
  ];
  return facts.filter(Boolean).join(' · ') || null;
}
