import { dependencyBetween } from '@/planning/dependencies/graph';
import { withoutRepeats } from '@/planning/dependencies/loops';
import { PlanError } from '@/planning/planError';
import { blankDependency, byId } from '@/planning/records';
import type { Edit } from '@/types/edit.types';

const REPEAT_MESSAGE = 'These tasks are already linked.';

export function addDependency(fromTaskId: string, toTaskId: string, lagDays = 0): Edit {
  return (project, { newId }) => {
    const { dependencies } = project;
    const tasks = byId(project.tasks);
    if (!tasks.has(fromTaskId) || !tasks.has(toTaskId)) return project;
    if (dependencyBetween(dependencies, { fromTaskId, toTaskId })) {
      throw new PlanError(REPEAT_MESSAGE);
    }
    const added = blankDependency(newId(), fromTaskId, toTaskId, lagDays);
    return { ...project, dependencies: dependencies.concat(added) };
  };
}

/** Makes each task start after the one before it. A dependency that is there keeps its gap. */
export function chainTasks(taskIds: readonly string[]): Edit {
  return (project, { newId }) => {
    const ids = taskIds.filter((id) => byId(project.tasks).has(id));
    const chain = ids.slice(1).map((id, index) => blankDependency(newId(), ids[index], id));
    const dependencies = withoutRepeats(project.dependencies.concat(chain));
    if (dependencies.length === project.dependencies.length) throw new PlanError(REPEAT_MESSAGE);
    return { ...project, dependencies };
  };
}
