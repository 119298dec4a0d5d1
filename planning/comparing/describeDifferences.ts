import type { Difference } from '@/planning/comparing/comparePlans';
import { aspectTexts, recordTitle } from '@/planning/comparing/recordTexts';
import { itemsInOrder } from '@/planning/outline/outline';
import { hasItsTasks, taskIdsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { DateText } from '@/utils/dateText';

/** The two states of a plan that were compared. */
export interface ComparedPlans {
  earlier: Project;
  later: Project;
}

function rankOf({ before, after, aspects }: Difference): number {
  if (!after) return 0;
  if (!before) return 1;
  return aspects.length === 1 && aspects[0] === 'dates' ? 3 : 2;
}

/**
 * Leaves out what only came or went with its task, such as a deleted task's checklist. Changes of
 * dates alone come last, or the rest would be lost among the many tasks that one edit can push.
 * Differences of the same sort follow the outline.
 */
export function differencesToShow(differences: Difference[], { earlier, later }: ComparedPlans) {
  const shown = differences.filter(({ before, after }) => {
    const record = (before ?? after)!;
    return hasItsTasks(earlier, record) && hasItsTasks(later, record);
  });
  const rows = [...itemsInOrder(earlier), ...itemsInOrder(later)];
  const places = new Map(rows.map(({ id }, place) => [id, place]));
  const placeOf = ({ id, before, after }: Difference) =>
    places.get(taskIdsOf((before ?? after)!).at(-1) ?? id) ?? -1;
  return shown.sort((a, b) => rankOf(a) - rankOf(b) || placeOf(a) - placeOf(b));
}

/** A difference in words. A record that was added or deleted has no `values`. */
export function describeDifference(
  { kind, before, after, aspects }: Difference,
  { earlier, later }: ComparedPlans,
  dates: DateText,
) {
  const title = after ? recordTitle(kind, after, later) : recordTitle(kind, before!, earlier);
  if (!before || !after) return { title, values: [] };

  const old = aspectTexts(kind, before, aspects, earlier, dates);
  const current = aspectTexts(kind, after, aspects, later, dates);
  const values = Object.keys(old)
    .filter((label) => old[label] !== current[label])
    .map((label) => ({ label, before: old[label], after: current[label] }));
  return { title, values };
}
