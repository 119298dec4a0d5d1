import { diffRecords } from '@/planning/changes';
import { isSameSpan } from '@/planning/days';
import { addTasks } from '@/planning/edits/tasks';
import { withoutRepeatedLinks } from '@/planning/loops';
import { patchRecord, withoutOrphans } from '@/planning/records';
import { draftOf, withDone, writtenItems, type TaskDraft } from '@/planning/taskDraft';
import type { Change, Edit } from '@/types/edit.types';
import type { Stamped, Task } from '@/types/records.types';

const LISTS = ['checklist', 'dependencies', 'reminders', 'images'] as const;

function changedFields<T extends object>(before: T, after: T): Partial<T> {
  const fields: Partial<T> = {};
  for (const name in after) if (after[name] !== before[name]) fields[name] = after[name];
  return fields;
}

function isRealChange({ before, after }: Change<Stamped>): boolean {
  return !before || !after || Object.keys(changedFields(before, after)).length > 0;
}

function cleaned(draft: TaskDraft): TaskDraft {
  const checklist = writtenItems(draft.checklist).map((item) => ({
    ...item,
    text: item.text.trim(),
  }));
  return { ...draft, checklist, task: { ...draft.task, name: draft.task.name.trim() } };
}

export function hasDraftChanged(opened: TaskDraft, current: TaskDraft): boolean {
  const [before, after] = [cleaned(opened), cleaned(current)];
  const listChanges = LISTS.flatMap((list) => diffRecords<Stamped>(before[list], after[list]));
  return [{ before: before.task, after: after.task }, ...listChanges].some(isRealChange);
}

function carryOver<T extends Stamped>(records: T[], opened: T[], edited: T[]): T[] {
  let result = records;
  for (const { before, after } of diffRecords(opened, edited)) {
    if (before && after) result = patchRecord(result, after.id, changedFields(before, after));
    else if (after) result = result.filter(({ id }) => id !== after.id).concat(after);
    else result = result.filter(({ id }) => id !== before?.id);
  }
  return result;
}

function changedTaskFields(
  { task: before }: TaskDraft,
  { task, checklist }: TaskDraft,
): Partial<Task> {
  const { progress, done: _done, ...fields } = changedFields(before, task);
  // Fields that must agree are saved together, and a checklist sets the progress by itself.
  const hasNewDates = !isSameSpan(before, task) || before.isMilestone !== task.isMilestone;
  const hasNewProgress = progress !== undefined && checklist.length === 0;
  return {
    ...fields,
    ...(hasNewDates && { start: task.start, end: task.end, isMilestone: task.isMilestone }),
    ...(hasNewProgress && { progress, done: task.done }),
  };
}

/**
 * Saves only what was changed in the editor, so that whatever synced in while it was open is kept.
 * A task that is not in the project, being new or deleted by someone else, is saved whole.
 */
export function saveDraft(openedDraft: TaskDraft, currentDraft: TaskDraft): Edit {
  return (project, tools) => {
    const draft = cleaned(currentDraft);
    const { task } = draft;
    const isPresent = project.tasks.some(({ id }) => id === task.id);
    const opened = isPresent ? cleaned(openedDraft) : draftOf(project, task);
    const { tasks } = isPresent ? project : addTasks([task])(project, tools);
    const links = carryOver(project.dependencies, opened.dependencies, draft.dependencies);

    const saved = {
      ...project,
      tasks: patchRecord(tasks, task.id, changedTaskFields(opened, draft)),
      checklist: carryOver(project.checklist, opened.checklist, draft.checklist),
      reminders: carryOver(project.reminders, opened.reminders, draft.reminders),
      images: carryOver(project.images, opened.images, draft.images),
    };
    if (links === project.dependencies) return saved;
    return withoutOrphans({ ...saved, dependencies: withoutRepeatedLinks(links) });
  };
}

/** The editor's Done switch, without the editor. */
export function setDone(taskId: string, done: boolean): Edit {
  return (project, tools) => {
    const task = project.tasks.find(({ id }) => id === taskId);
    if (!task) return project;
    const opened = draftOf(project, task);
    return saveDraft(opened, withDone(opened, done))(project, tools);
  };
}
