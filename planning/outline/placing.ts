import { mergeInOrder, orderedBetween } from '@/planning/outline/ordering';
import {
  childrenOf,
  isPhase,
  isTask,
  phaseOf,
  type Member,
  type Outline,
  type OutlineItem,
} from '@/planning/outline/outline';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import { groupBy } from '@/utils/groupBy';

/** Where rows can go: before the child of a phase that has this index, or after its last. */
export interface Place {
  phaseId: string | null;
  index: number;
}

export function placeBefore(outline: Outline, item: Member): Place {
  const phaseId = phaseOf(outline, item)?.id ?? null;
  return { phaseId, index: childrenOf(outline, phaseId).findIndex(({ id }) => id === item.id) };
}

/** For a phase, that is after all that is inside it. */
export function placeAfter(outline: Outline, item: Member): Place {
  const { phaseId, index } = placeBefore(outline, item);
  return { phaseId, index: index + 1 };
}

/** The end of a phase, or of the plan when there is no such phase. */
export function placeAtEnd(outline: Outline, wantedPhaseId: string | null): Place {
  const phaseId = byId(outline.phases).get(wantedPhaseId ?? '')?.id ?? null;
  return { phaseId, index: childrenOf(outline, phaseId).length };
}

function replaceInOrder<T extends OutlineItem>(sorted: T[], items: T[]): T[] {
  const replaced = new Set(items.flatMap(({ id }) => byId(sorted).get(id) ?? []));
  const others = replaced.size === 0 ? sorted : sorted.filter((item) => !replaced.has(item));
  return mergeInOrder(others, items);
}

/** Adds or replaces tasks and phases, and keeps both lists sorted. */
export function withItems(project: Project, items: OutlineItem[]): Project {
  return {
    ...project,
    tasks: replaceInOrder(project.tasks, items.filter(isTask)),
    phases: replaceInOrder(project.phases, items.filter(isPhase)),
  };
}

/** The records that `putAt` stores, for an edit that puts items at several places at once. */
export function placedAt(
  outline: Outline,
  { phaseId, index }: Place,
  items: OutlineItem[],
  deviceId: string,
): OutlineItem[] {
  const given = byId(items);
  const isStaying = ({ id }: OutlineItem) => !given.has(id);
  const siblings = childrenOf(outline, phaseId);
  const above = siblings.slice(0, index).findLast(isStaying)?.order ?? null;
  const below = siblings.slice(index).filter(isStaying);

  const groups = groupBy(items, (item) => (given.has(item.phaseId ?? '') ? item.phaseId : phaseId));
  return [...groups].flatMap(([parentId, group]) => {
    const members = group.map((item) => ({ ...item, phaseId: parentId }));
    return parentId === phaseId
      ? orderedBetween(above, below, members, deviceId)
      : orderedBetween(null, [], members, deviceId);
  });
}

/**
 * Puts tasks and phases, new or already in the plan, at a place in the order given. One whose
 * `phaseId` names another of them goes inside that one.
 */
export function putAt(
  project: Project,
  place: Place,
  items: OutlineItem[],
  deviceId: string,
): Project {
  return withItems(project, placedAt(project, place, items, deviceId));
}
