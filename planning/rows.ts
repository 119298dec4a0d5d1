import { overallSpan } from '@/planning/days';
import { overallProgress } from '@/planning/progress';
import type { Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Phase, Task } from '@/types/records.types';

export interface PhaseRow {
  id: string;
  phase: Phase;
  tasks: Task[];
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

const latestRows = new WeakMap<Phase, PhaseRow>();

/** The same object for as long as nothing in the phase changes, so that its row does not render. */
function phaseRow(phase: Phase, tasks: Task[], isCollapsed: boolean): PhaseRow {
  const latest = latestRows.get(phase);
  const hasSameTasks =
    latest?.tasks.length === tasks.length &&
    latest.tasks.every((task, index) => task === tasks[index]);
  if (hasSameTasks && latest.isCollapsed === isCollapsed) return latest;

  const row = {
    id: phase.id,
    phase,
    tasks,
    span: overallSpan(tasks),
    progress: overallProgress(tasks),
    isCollapsed,
  };
  latestRows.set(phase, row);
  return row;
}

/** Tasks outside any phase come first, as do those whose phase another device has deleted. */
export function rowsOf(
  { tasks, phases }: Pick<Project, 'tasks' | 'phases'>,
  collapsedPhaseIds: readonly string[] = [],
): Row[] {
  if (phases.length === 0) return tasks;

  const rows: Row[] = [];
  const members = new Map<string | null, Task[]>(phases.map((phase) => [phase.id, []]));
  for (const task of tasks) (members.get(task.phaseId) ?? rows).push(task);

  const collapsed = new Set(collapsedPhaseIds);
  for (const phase of phases) {
    const own = members.get(phase.id)!;
    const isCollapsed = collapsed.has(phase.id);
    rows.push(phaseRow(phase, own, isCollapsed));
    if (!isCollapsed) for (const task of own) rows.push(task);
  }
  return rows;
}

/** Opens the phase that hides a task, if one does. */
export function withTaskInSight(project: Project, taskId: string): Project {
  const phaseId = project.tasks.find((task) => task.id === taskId)?.phaseId;
  return phaseId && project.collapsedPhaseIds.includes(phaseId)
    ? togglePhase(project, phaseId)
    : project;
}

export function togglePhase(project: Project, phaseId: string): Project {
  const collapsed = new Set(project.collapsedPhaseIds);
  if (!collapsed.delete(phaseId)) collapsed.add(phaseId);
  return { ...project, collapsedPhaseIds: [...collapsed] };
}
