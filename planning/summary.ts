import { overallSpan } from '@/planning/days';
import { overallProgress } from '@/planning/progress';
import type { Project, ProjectSummary } from '@/types/project.types';
import { memoize } from '@/utils/memoize';

export const summarize = memoize((project: Project): ProjectSummary => ({
  id: project.id,
  name: project.settings.name,
  colour: project.settings.colour,
  createdAt: project.createdAt,
  span: overallSpan(project.tasks),
  taskCount: project.tasks.length,
  progress: overallProgress(project.tasks),
  isShared: project.drive !== null,
}));
