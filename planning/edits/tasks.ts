import { replaceRecords } from '@/planning/changes';
import { withDone } from '@/planning/editor/taskDraft';
import { placeAtEnd, putAt } from '@/planning/outline/placing';
import { checklistsOf } from '@/planning/progress/progress';
import { byId, keepWhere, patchRecord, pickByIds, withoutOrphans } from '@/planning/records';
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

export function updateTasks(
  taskIds: readonly string[],
  fieldsFor: (task: Task) => Partial<Task>,
): Edit {
  const chosenIds = new Set(taskIds);
  return (project) => ({
    ...project,
    tasks: project.tasks.map((task) =>
      chosenIds.has(task.id) ? { ...task, ...fieldsFor(task) } : task,
    ),
  });
}

/** The editor's Done switch for many tasks, in one pass over the plan. */
export function setAllDone(taskIds: readonly string[], done: boolean): Edit {
  return (project) => {
    const checklists = checklistsOf(project.checklist);
    // Done touches only the task and its checklist, so the rest of each draft can be empty.
    const rest = { seen: project.seen, dependencies: [], reminders: [], images: [] };
    const drafts = pickByIds(project.tasks, taskIds).map((task) =>
      withDone({ ...rest, task, checklist: checklists.get(task.id) ?? [] }, done),
    );
    return {
      ...project,
      tasks: replaceRecords(project.tasks, byId(drafts.map(({ task }) => task))),
      checklist: replaceRecords(
        project.checklist,
        byId(drafts.flatMap(({ checklist }) => checklist)),
      ),
    };
  };
}

export function deleteTasks(taskIds: readonly string[]): Edit {
  const deletedIds = new Set(taskIds);
  return (project) =>
    withoutOrphans({
      ...project,
      tasks: keepWhere(project.tasks, (task) => !deletedIds.has(task.id)),
    });
}
