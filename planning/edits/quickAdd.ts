import { PLAN_LIMITS, TEXT_LIMITS } from '@/constants/limits';
import { TASK_LIMIT_MESSAGE } from '@/planning/allowance';
import { listedPlan, type ListOptions, type ListedLine } from '@/planning/creating/listedPlan';
import { lengthProblem } from '@/planning/names';
import { placeAtEnd, putAt } from '@/planning/outline/placing';
import { PlanError } from '@/planning/planError';
import { byId } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import { groupBy } from '@/utils/groupBy';

export function listProblem(lines: ListedLine[]): string | null {
  if (lines.length > PLAN_LIMITS.tasks) return TASK_LIMIT_MESSAGE;
  for (const { kind, name, lineNumber } of lines) {
    const problem = lengthProblem(name, TEXT_LIMITS[`${kind}Name`]);
    if (problem) return `Line ${lineNumber}: ${problem}`;
  }
  return null;
}

export function countTasks(lines: ListedLine[]): number {
  return lines.filter(({ kind }) => kind === 'task').length;
}

/** What the free tier can take of a list: its first tasks, with any people left in their names. */
export function freePartOf(lines: ListedLine[], room: number): ListedLine[] {
  const last = lines
    .filter(({ kind }) => kind === 'task')
    .slice(0, room)
    .at(-1)!;
  return lines
    .slice(0, lines.indexOf(last) + 1)
    .map((line) =>
      line.kind === 'task'
        ? { ...line, name: [line.name, ...line.people].join(' @'), people: [] }
        : line,
    );
}

export function quickAdd(
  lines: ListedLine[],
  options: ListOptions,
  addsDependencies: boolean,
): Edit {
  return (project, context) => {
    const problem = listProblem(lines);
    if (problem) throw new PlanError(problem);
    const { items, dependencies } = listedPlan(project, lines, options, context);
    const added = items.filter(({ id }) => !byId(project.phases).has(id));

    // Each new row goes to the end of the nearest phase around it that the plan already has.
    const targetPhaseIds = new Map<string | null, string | null>();
    for (const { id, phaseId } of added) {
      const isInNewPhase = targetPhaseIds.has(phaseId);
      targetPhaseIds.set(id, isInNewPhase ? targetPhaseIds.get(phaseId)! : phaseId);
    }
    let result = project;
    for (const [phaseId, rows] of groupBy(added, ({ id }) => targetPhaseIds.get(id) ?? null)) {
      result = putAt(result, placeAtEnd(result, phaseId), rows, context.deviceId);
    }
    return addsDependencies
      ? { ...result, dependencies: result.dependencies.concat(dependencies) }
      : result;
  };
}
