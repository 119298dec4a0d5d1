import { isSameSpan } from '@/planning/dates/days';
import { isPush } from '@/planning/merge/stamps';
import type { Changes, EditOutcome } from '@/types/edit.types';
import { countText } from '@/utils/countText';

/** The changes that gave a task other dates. */
export function movesIn({ tasks }: Changes): Changes['tasks'] {
  return tasks.filter(({ before, after }) => before && after && !isSameSpan(before, after));
}

/** What dependencies did to an edit, in words, or null when they did nothing. */
export function describePushes({ changes, heldBy }: EditOutcome): string | null {
  const moves = movesIn(changes);
  const facts = [
    heldBy && `Has to wait for “${heldBy.name}”`,
    moves.some(isPush) && `Moved ${countText(moves.length, 'task')}`,
  ];
  return facts.filter(Boolean).join(' · ') || null;
}
