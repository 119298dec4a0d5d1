import { diffRecords } from '@/planning/changes';
import { isSameSpan } from '@/planning/dates/days';
import { isPushable, pushTasks } from '@/planning/dependencies/pushing';
import { looksAlike } from '@/planning/merge/aspects';
import { inOrder } from '@/planning/outline/ordering';
import { withoutPhaseLoops } from '@/planning/outline/phaseLoops';
import { withContentsInPlace } from '@/planning/outline/removedPhases';
import { withChecklistProgress } from '@/planning/progress/progress';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Changes } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

/** The tasks whose dependencies these changes may have broken. */
function rescheduledIds(changes: Changes): string[] {
  const ids: string[] = [];
  for (const { before, after } of changes.tasks) {
    if (!after) continue;
    if (!before || !isSameSpan(before, after) || (isPushable(after) && !isPushable(before))) {
      ids.push(after.id);
    }
  }
  for (const { before, after } of changes.dependencies) {
    if (after && !(before && looksAlike('dependencies', before, after))) ids.push(after.toTaskId);
  }
  return ids;
}

/** Puts rows in order and makes progress agree with checklists. No date changes. */
export function tidy(project: Project): Project {
  return withChecklistProgress({
    ...project,
    phases: inOrder(project.phases),
    tasks: inOrder(project.tasks),
    checklist: inOrder(project.checklist),
  });
}

/** Rows leave a phase that the changes removed, and return to one that they brought back. */
function withPhasesFollowed(project: Project, { phases }: Changes): Project {
  if (phases.length === 0) return project;
  const formerPhases = phases.flatMap(({ before }) => before ?? []);
  return withoutPhaseLoops(withContentsInPlace(project, formerPhases));
}

/** Completes changes that the project already holds: sorts rows, updates progress and pushes tasks. */
export function settle(project: Project, changes: Changes, calendar: WorkCalendar): Project {
  const tidied = tidy(withPhasesFollowed(project, changes));
  // A checklist can reopen a finished task, which must then wait for its predecessors again.
  const byChecklist = changes.checklist.length > 0 ? diffRecords(project.tasks, tidied.tasks) : [];
  const ids = rescheduledIds({ ...changes, tasks: changes.tasks.concat(byChecklist) });
  return { ...tidied, tasks: pushTasks(tidied, ids, calendar) };
}
