import { overallSpan } from '@/planning/dates/days';
import { tasksInOrder } from '@/planning/outline/outline';
import { overallProgress } from '@/planning/progress/progress';
import type { Day } from '@/types/calendar.types';
import type { MiniatureBar, Project, ProjectSummary } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

// These two keep a summary near a kilobyte, however long the plan is.
const MINIATURE_BARS = 16;
const MOST_OVERDUE_COUNTED = 99;

export const summarize = memoize((project: Project): ProjectSummary => {
  const miniature = miniatureOf(tasksInOrder(project));
  return {
    id: project.id,
    name: project.settings.name,
    colour: project.settings.colour,
    createdAt: project.createdAt,
    span: overallSpan(miniature),
    taskCount: project.tasks.length,
    progress: overallProgress(project.tasks),
    isShared: project.drive !== null,
    isArchived: project.isArchived,
    miniature,
    unfinishedEnds: earliestUnfinishedEnds(project.tasks, MOST_OVERDUE_COUNTED + 1),
    conflictCount: project.conflicts.length,
  };
});

/** "3 overdue" or "99+ overdue", and null when nothing is. */
export function describeOverdue({ unfinishedEnds }: ProjectSummary, today: Day): string | null {
  const count = unfinishedEnds.filter((end) => end < today).length;
  if (count === 0) return null;
  return count > MOST_OVERDUE_COUNTED ? `${MOST_OVERDUE_COUNTED}+ overdue` : `${count} overdue`;
}

/** In a long plan, each bar covers a run of neighbouring tasks. */
function miniatureOf(tasks: Task[]): MiniatureBar[] {
  const barCount = Math.min(tasks.length, MINIATURE_BARS);
  const firstTaskOf = (bar: number) => Math.floor((bar * tasks.length) / barCount);
  return Array.from({ length: barCount }, (_, bar) => {
    const run = tasks.slice(firstTaskOf(bar), firstTaskOf(bar + 1));
    return { ...overallSpan(run)!, colour: run[0].colour };
  });
}

/** Runs after every edit, so it sorts a few ends at a time and skips those that are too late. */
function earliestUnfinishedEnds(tasks: Task[], limit: number): Day[] {
  const earliestOf = (days: Day[]) => [...new Int32Array(days).sort().slice(0, limit)];
  let ends: Day[] = [];
  let tooLate = Infinity;
  for (const { done, end } of tasks) {
    if (end >= tooLate || done) continue;
    ends.push(end);
    if (ends.length < 2 * limit) continue;
    ends = earliestOf(ends);
    tooLate = ends[limit - 1];
  }
  return earliestOf(ends);
}
