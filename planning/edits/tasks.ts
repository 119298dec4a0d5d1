import { insertInOrder } from '@/planning/ordering';
import { keepWhere, patchRecord, withoutOrphans } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { Stamped, Task } from '@/types/records.types';

/** Adds tasks at the end of their phase. */
export function addTasks(tasks: Task[]): Edit {
  return (project, { deviceId }) => ({
    ...project,
    tasks: insertInOrder(project.tasks, project.tasks.length, tasks, deviceId),
  });
}

export function updateTask(taskId: string, fields: Partial<Task>): Edit {
  return (project) => ({ ...project, tasks: patchRecord(project.tasks, taskId, fields) });
}

/** The copy goes under the original, with its checklist and reminders but no links or images. */
export function duplicateTask(taskId: string): Edit {
  return (project, { newId, deviceId }) => {
    const index = project.tasks.findIndex((task) => task.id === taskId);
    if (index < 0) return project;
    const copy = { ...project.tasks[index], id: newId() };

    function withCopies<T extends Stamped & { taskId: string }>(records: T[]): T[] {
      const owned = records.filter((record) => record.taskId === taskId);
      return records.concat(owned.map((record) => ({ ...record, id: newId(), taskId: copy.id })));
    }

    return {
      ...project,
      tasks: insertInOrder(project.tasks, index + 1, [copy], deviceId),
      checklist: withCopies(project.checklist),
      reminders: withCopies(project.reminders),
    };
  };
}

export function deleteTasks(taskIds: readonly string[]): Edit {
  const doomed = new Set(taskIds);
  return (project) =>
    withoutOrphans({ ...project, tasks: keepWhere(project.tasks, (task) => !doomed.has(task.id)) });
}
