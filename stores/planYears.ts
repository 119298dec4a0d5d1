import { summarize } from '@/planning/summary';
import type { ProjectsStore } from '@/stores/projects.store';
import type { Span } from '@/types/calendar.types';
import type { ProjectSettings } from '@/types/records.types';

/** Far enough that the holidays are there before an edit pushes the plan into the next year. */
const DAYS_AHEAD = 120;

/** Asks for the holidays of every year that a plan touches, as it loads and as it changes. */
export function watchPlanYears(
  projects: ProjectsStore,
  request: (settings: ProjectSettings, span: Span) => unknown,
): () => void {
  return projects.subscribe((now, before) => {
    for (const project of Object.values(now.loaded)) {
      const span = project !== before.loaded[project.id] && summarize(project).span;
      if (span) request(project.settings, { start: span.start, end: span.end + DAYS_AHEAD });
    }
  });
}
