import { placeAfter, placeAtEnd, putAt } from '@/planning/placing';
import { keepWhere, patchRecord, withoutOrphans } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { Stamped, Task } from '@/types/records.types';

/** Adds tasks of one phase at its end. */
export function addTasks(tasks: Task[]): Edit {
  return (project, { deviceId }) =>
    putAt(project, placeAtEnd(project, tasks.at(0)?.phaseId ?? null), tasks, deviceId);
}

export function updateTask(taskId: string, fields: Partial<Task>): Edit {
  return (project) => ({ ...project, tasks: patchRecord(project.tasks, taskId, fields) });
}

/** The copy goes under the original, with its checklist and reminders but no links or images. */
export function duplicateTask(taskId: string): Edit {
  return (project, { newId, deviceId }) => {
    const original = project.tasks.find((task) => task.id === taskId);
    if (!original) return project;
    const copy = { ...original, id: newId() };

    function withCopies<T extends Stamped & { taskId: string }>(records: T[]): T[] {
      const owned = records.filter((record) => record.taskId === taskId);
      return records.concat(owned.map((record) => ({ ...record, id: newId(), taskId: copy.id })));
    }

    return {
      ...putAt(project, placeAfter(project, original), [copy], deviceId),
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
