import { placeAtEnd, putAt } from '@/planning/placing';
import { keepWhere, patchRecord, withoutOrphans } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

/** Adds tasks of one phase at its end. */
export function addTasks(tasks: Task[]): Edit {
  return (project, { deviceId }) =>
    putAt(project, placeAtEnd(project, tasks.at(0)?.phaseId ?? null), tasks, deviceId);
}

export function updateTask(taskId: string, fields: Partial<Task>): Edit {
  return (project) => ({ ...project, tasks: patchRecord(project.tasks, taskId, fields) });
}

export function deleteTasks(taskIds: readonly string[]): Edit {
  const doomed = new Set(taskIds);
  return (project) =>
    withoutOrphans({ ...project, tasks: keepWhere(project.tasks, (task) => !doomed.has(task.id)) });
}
