import { overallSpan } from '@/planning/dates/days';
import {
  ancestorsOf,
  childrenOf,
  isTask,
  itemById,
  perOutline,
  phasesInOrder,
  siblingsOf,
  withContents,
  type Member,
  type Outline,
  type OutlineItem,
} from '@/planning/outline/outline';
import { alsoShowing, filterFor, shownIds } from '@/planning/people/filter';
import { percentOf, workOf, type Work } from '@/planning/progress/progress';
import { byId, keepWhere } from '@/planning/records';
import type { Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Phase, Task } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';
import { memoize } from '@/utils/memoize';

/** Its figures take in the phase's tasks at any depth. */
export interface PhaseRow {
  id: string;
  /** The phase that it stands in. */
  phaseId: string | null;
  phase: Phase;
  taskCount: number;
  /** Null while the phase has no tasks. */
  span: Span | null;
  progress: number;
  isCollapsed: boolean;
}

/** A line of the chart, the list or the PDF. */
export type Row = Task | PhaseRow;

export function isPhaseRow(row: Row): row is PhaseRow {
  return 'phase' in row;
}

/** Null for a phase with no tasks. */
export function spanOfRow(row: Row): Span | null {
  return isPhaseRow(row) ? row.span : row;
}

type Totals = Work & Pick<PhaseRow, 'taskCount' | 'span'>;

/** Inner phases are added up first, so that each task is counted once however deep it stands. */
const totalsByPhase = perOutline((outline) => {
  const totals = new Map<string, Totals>();
  for (const phase of phasesInOrder(outline.phases).slice().reverse()) {
    const children = childrenOf(outline, phase.id);
    const tasks = children.filter(isTask);
    const sum = { ...workOf(tasks), taskCount: tasks.length, span: overallSpan(tasks) };
    for (const child of children) {
      const inner = isTask(child) ? undefined : totals.get(child.id);
      if (!inner?.span) continue;
      sum.days += inner.days;
      sum.percentDays += inner.percentDays;
      sum.taskCount += inner.taskCount;
      sum.span = overallSpan([inner.span, sum.span ?? inner.span]);
    }
    totals.set(phase.id, sum);
  }
  return totals;
});

const latestRows = new WeakMap<Phase, PhaseRow>();

/** The same object for as long as it says the same, so that its row does not render. */
function phaseRow(phase: Phase, totals: Totals, isCollapsed: boolean): PhaseRow {
  const { id, phaseId } = phase;
  const { taskCount, span } = totals;
  const row = { id, phaseId, phase, taskCount, span, progress: percentOf(totals), isCollapsed };
  if (!isEqual(row, latestRows.get(phase))) latestRows.set(phase, row);
  return latestRows.get(phase)!;
}

/** The outline from top to bottom, less what collapsed phases hide. */
export function rowsOf(outline: Outline, collapsedPhaseIds: readonly string[] = []): Row[] {
  if (outline.phases.length === 0) return outline.tasks;

  const collapsed = new Set(collapsedPhaseIds);
  const totals = totalsByPhase(outline);
  return withContents(outline, childrenOf(outline, null), ({ id }) => !collapsed.has(id)).map(
    (item) => (isTask(item) ? item : phaseRow(item, totals.get(item.id)!, collapsed.has(item.id))),
  );
}

/** The rows of the chart and the List. A phase's figures take in the tasks that a filter hides. */
export const rowsInSight = memoize((project: Project): Row[] => {
  const rows = rowsOf(project, project.collapsedPhaseIds);
  if (!project.personFilter) return rows;
  const shown = shownIds(project, project.personFilter);
  return rows.filter(({ id }) => shown.has(id));
});

/** What stands directly in the same phase as an item, less what a filter hides. */
export function siblingsInSight(project: Project, item: Member): OutlineItem[] {
  const shown = project.personFilter && shownIds(project, project.personFilter);
  return siblingsOf(project, item).filter(({ id }) => !shown || shown.has(id));
}

/** Shows only one person's tasks, and opens the phases around them. */
export function withPersonInSight(project: Project, person: string): Project {
  const personFilter = filterFor(person, [project]);
  const shown = shownIds(project, personFilter);
  const collapsedPhaseIds = keepWhere(project.collapsedPhaseIds, (id) => !shown.has(id));
  return { ...project, collapsedPhaseIds, personFilter };
}

/** Opens every phase that hides a row, and lets it through the filter. */
export function withRowInSight(project: Project, rowId: string): Project {
  const item = itemById(project, rowId);
  const around = byId(item ? ancestorsOf(project, item) : []);
  const collapsedPhaseIds = keepWhere(project.collapsedPhaseIds, (id) => !around.has(id));
  const personFilter = project.personFilter && alsoShowing(project.personFilter, rowId);
  return collapsedPhaseIds === project.collapsedPhaseIds && personFilter === project.personFilter
    ? project
    : { ...project, collapsedPhaseIds, personFilter };
}

export function togglePhase(project: Project, phaseId: string): Project {
  const collapsed = new Set(project.collapsedPhaseIds);
  if (!collapsed.delete(phaseId)) collapsed.add(phaseId);
  return { ...project, collapsedPhaseIds: [...collapsed] };
}

/** The row at an index, or the phase that hides it once other phases are collapsed. */
export function rowInPlaceOf(before: Project, index: number, after: Project): Member | undefined {
  const row = rowsInSight(before).at(index);
  const collapsed = new Set(after.collapsedPhaseIds);
  return (row && ancestorsOf(after, row).findLast(({ id }) => collapsed.has(id))) ?? row;
}
