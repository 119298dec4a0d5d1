import {
  ancestorsOf,
  isTask,
  itemById,
  outermostOf,
  perOutline,
  withContents,
  type OutlineItem,
} from '@/planning/outline/outline';
import { showsTask } from '@/planning/people/filter';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import { memoize } from '@/utils/memoize';

const selectedIn = perOutline((outline) =>
  memoize((ids: string[]) => withContents(outline, outermostOf(outline, ids))),
);

/**
 * What some selected ids stand for now, from top to bottom. A phase stands for all that is inside
 * it, and a row that has been deleted since for nothing. While one person's tasks are shown, only
 * those can be selected, since an action on a phase would reach its hidden tasks too.
 */
export function selectedItems(project: Project, ids: string[]): OutlineItem[] {
  const { personFilter } = project;
  const items = selectedIn(project)(ids);
  return personFilter
    ? items.filter((item) => isTask(item) && showsTask(personFilter, item))
    : items;
}

/** A phase is selected whole or not at all, so clearing a row clears the phases around it. */
export function toggleRow(project: Project, ids: string[], rowId: string): string[] {
  const item = itemById(project, rowId);
  if (!item) return ids;
  const selected = selectedItems(project, ids);
  const tapped = selectedItems(project, [rowId]);
  const cleared = byId([...tapped, ...ancestorsOf(project, item)]);
  const next = tapped.every(({ id }) => byId(selected).has(id))
    ? selected.filter(({ id }) => !cleared.has(id))
    : selected.concat(tapped);
  return next.map(({ id }) => id);
}
