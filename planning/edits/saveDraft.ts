import { diffRecords, idOf, replaceRecords } from '@/planning/changes';
import { draftOf, withDone, writtenItems, type TaskDraft } from '@/planning/editor/taskDraft';
import { moveToPhase } from '@/planning/edits/reorder';
import { addTasks } from '@/planning/edits/tasks';
import { changedAspects, looksAlike, withAspects } from '@/planning/merge/aspects';
import { seenBefore } from '@/planning/merge/hiddenEdits';
import { asEntered, havingSeen } from '@/planning/merge/stamping';
import { authorsOf, stampsOf } from '@/planning/merge/stamps';
import { hasChecklist } from '@/planning/progress/progress';
import {
  byId,
  hasItsTasks,
  latestVersion,
  recordsOf,
  withRecords,
  withoutOrphans,
} from '@/planning/records';
import { repair } from '@/planning/repair';
import type { Change, Edit } from '@/types/edit.types';
import type { NewId, Project } from '@/types/project.types';
import type { Stamped } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

const DRAFT_KINDS = ['tasks', 'checklist', 'dependencies', 'reminders', 'images'] as const;

type DraftKind = (typeof DRAFT_KINDS)[number];

function cleaned(draft: TaskDraft): TaskDraft {
  const checklist = writtenItems(draft.checklist).map((item) => ({
    ...item,
    text: item.text.trim(),
  }));
  return { ...draft, checklist, task: { ...draft.task, name: draft.task.name.trim() } };
}

function changesIn(kind: DraftKind, opened: TaskDraft, draft: TaskDraft): Change<Stamped>[] {
  const recordsIn = (each: TaskDraft) => (kind === 'tasks' ? [each.task] : each[kind]);
  return diffRecords<Stamped>(recordsIn(opened), recordsIn(draft)).filter(
    ({ before, after }) => !before || !after || !looksAlike(kind, before, after),
  );
}

export function hasDraftChanged(opened: TaskDraft, current: TaskDraft): boolean {
  const [before, after] = [cleaned(opened), cleaned(current)];
  return DRAFT_KINDS.some((kind) => changesIn(kind, before, after).length > 0);
}

/** Writes the changed aspects of each record onto its latest version in the project. */
function withChanges(project: Project, kind: DraftKind, changes: Change<Stamped>[]): Project {
  const saved = new Map<string, Stamped | undefined>();
  for (const change of changes) {
    const { before, after } = change;
    const current = before && after && latestVersion(project, kind, after.id);
    const aspects = current ? changedAspects(kind, before, after) : [];
    const record = current ? asEntered(withAspects(kind, current, after, aspects), aspects) : after;
    saved.set(idOf(change), record);
  }
  return withRecords(project, kind, replaceRecords(recordsOf(project, kind), saved));
}

/**
 * A dependency that was just entered replaces one between the same tasks that synced in meanwhile.
 * That one counts as unseen even if it is older than the form, as when it came back with its task.
 */
function withoutDuplicateDependencies(
  project: Project,
  changes: Change<Stamped>[],
  draft: TaskDraft,
): Project {
  const entered = changes.flatMap((change) => byId(draft.dependencies).get(idOf(change)) ?? []);
  if (entered.length === 0) return project;
  const replaced = project.dependencies.filter(
    ({ id, fromTaskId, toTaskId }) =>
      toTaskId === draft.task.id &&
      entered.some((own) => own.fromTaskId === fromTaskId && own.id !== id),
  );
  const unseen = replaced.filter(({ id }) => !changes.some((change) => idOf(change) === id));
  return {
    ...project,
    dependencies: project.dependencies.filter((each) => !replaced.includes(each)),
    seen: unseen.flatMap(stampsOf).map(authorsOf).reduce(seenBefore, project.seen),
  };
}

/** Done covers the items that synced in while the editor was open, too. */
function withAllChecked(project: Project, taskId: string): Project {
  const checklist = project.checklist.map((item) =>
    item.taskId === taskId && !item.checked
      ? { ...item, checked: true, isCheckedByDone: true }
      : item,
  );
  return { ...project, checklist };
}

/**
 * Two things cannot be saved after a sync: a progress once the task has a checklist, and a
 * dependency on a task that was deleted. They go to Review, as they would after a merge.
 */
function withUnsavedAsConflicts(
  project: Project,
  opened: TaskDraft,
  draft: TaskDraft,
  newId: NewId,
) {
  const conflicts: Conflict[] = [];
  const { task } = draft;
  if (task.progress !== opened.task.progress && !task.done && hasChecklist(project, task.id)) {
    conflicts.push({
      id: newId(),
      kind: 'tasks',
      recordId: task.id,
      aspect: 'progress',
      mine: task,
    });
  }
  for (const change of changesIn('dependencies', opened, draft)) {
    const recordId = idOf(change);
    if (hasItsTasks(project, (change.after ?? change.before)!)) continue;
    const mine = byId(draft.dependencies).get(recordId) ?? null;
    conflicts.push({ id: newId(), kind: 'dependencies', recordId, aspect: mine && 'gap', mine });
  }
  return conflicts.length === 0
    ? project
    : { ...project, conflicts: project.conflicts.concat(conflicts) };
}

/**
 * Saves only the aspects that were changed in the editor, so that whatever else synced in while it
 * was open is kept. A task that someone else has deleted meanwhile comes back whole.
 */
export function saveDraft(openedDraft: TaskDraft, currentDraft: TaskDraft): Edit {
  const opened = cleaned(openedDraft);
  const draft = cleaned(currentDraft);
  // A checklist sets the progress by itself, which is nobody's edit.
  if (draft.checklist.length > 0) {
    draft.task = withAspects('tasks', draft.task, opened.task, ['progress']);
  }

  return havingSeen(opened.seen, (project, context) => {
    let saved = project;
    // What the draft is compared with. It takes in each part that is saved ahead of the rest.
    let base = opened;
    if (!byId(project.tasks).has(draft.task.id)) {
      const deleted = latestVersion(project, 'tasks', draft.task.id);
      if (deleted) {
        saved = repair({ ...project, tasks: project.tasks.concat(deleted) }, project);
      } else {
        saved = addTasks([draft.task])(project, context);
        base = draftOf(project, draft.task);
      }
    }
    if (draft.task.phaseId !== base.task.phaseId) {
      saved = moveToPhase([draft.task.id], draft.task.phaseId)(saved, context);
      base = { ...base, task: { ...base.task, phaseId: draft.task.phaseId } };
    }
    saved = withoutDuplicateDependencies(saved, changesIn('dependencies', base, draft), draft);
    for (const kind of DRAFT_KINDS) saved = withChanges(saved, kind, changesIn(kind, base, draft));
    if (currentDraft.task.done && !opened.task.done) saved = withAllChecked(saved, draft.task.id);
    saved = withUnsavedAsConflicts(saved, base, draft, context.newId);
    return saved.dependencies === project.dependencies ? saved : withoutOrphans(saved);
  });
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
