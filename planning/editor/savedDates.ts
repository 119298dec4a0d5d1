import { withFields, type TaskDraft } from '@/planning/editor/taskDraft';
import { blankProject, byId, withoutOrphans } from '@/planning/records';
import type { Edit, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Dependency, Task } from '@/types/records.types';

/**
 * A draft on the dates that Save would store, which its predecessors may make later than those
 * entered. This runs at every keystroke, so the edit is tried on those few tasks alone.
 */
export function withSavedDates(
  project: Project,
  opened: TaskDraft,
  draft: TaskDraft,
  preview: (project: Project, edit: Edit) => EditOutcome,
): TaskDraft {
  const { task } = draft;
  if (draft.dependencies.length === 0 || task.end < task.start) return draft;

  const tasks = byId(project.tasks);
  const predecessors = draft.dependencies.flatMap(({ fromTaskId }) => tasks.get(fromTaskId) ?? []);
  const planWith = (own: Task[], dependencies: Dependency[]) =>
    withoutOrphans({
      ...blankProject(project.id, project.updatedAt, project.settings),
      settings: project.settings,
      tasks: [...predecessors, ...own],
      dependencies,
    });

  const before = planWith(tasks.has(task.id) ? [opened.task] : [], opened.dependencies);
  const saved = preview(before, () => planWith([task], draft.dependencies)).project;
  const { start, end } = byId(saved.tasks).get(task.id)!;
  return withFields(draft, { start, end });
}
