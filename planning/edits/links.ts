import { PlanError } from '@/planning/planError';
import { blankLink, byId } from '@/planning/records';
import type { Edit } from '@/types/edit.types';

export function addDependency(fromTaskId: string, toTaskId: string, lagDays = 0): Edit {
  return (project, { newId }) => {
    const { dependencies } = project;
    const tasks = byId(project.tasks);
    if (!tasks.has(fromTaskId) || !tasks.has(toTaskId)) return project;
    if (dependencies.some((link) => link.fromTaskId === fromTaskId && link.toTaskId === toTaskId)) {
      throw new PlanError('These tasks are already linked.');
    }
    const link = blankLink(newId(), fromTaskId, toTaskId, lagDays);
    return { ...project, dependencies: dependencies.concat(link) };
  };
}
