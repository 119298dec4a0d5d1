import {
  ancestorsOf,
  itemById,
  outermostOf,
  perOutline,
  withContents,
  type Outline,
  type OutlineItem,
} from '@/planning/outline';
import { byId } from '@/planning/records';
import { memoize } from '@/utils/memoize';

const selectedIn = perOutline((outline) =>
  memoize((ids: string[]) => withContents(outline, outermostOf(outline, ids))),
);

/**
 * What some selected ids stand for now, from top to bottom. A phase stands for all that is inside
 * it, and a row that has been deleted since for nothing.
 */
export function selectedItems(outline: Outline, ids: string[]): OutlineItem[] {
  return selectedIn(outline)(ids);
}

/** A phase is selected whole or not at all, so clearing a row clears the phases around it. */
export function toggleRow(outline: Outline, ids: string[], rowId: string): string[] {
  const item = itemById(outline, rowId);
  if (!item) return ids;
  const selected = selectedItems(outline, ids);
  const tapped = withContents(outline, [item]);
  const cleared = byId([...tapped, ...ancestorsOf(outline, item)]);
  const next = byId(selected).has(rowId)
    ? selected.filter(({ id }) => !cleared.has(id))
    : selected.concat(tapped);
  return next.map(({ id }) => id);
}
