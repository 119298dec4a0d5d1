import { withAwaitedHolidays } from '@/planning/dates/lateHolidays';
import { missingYears, type HolidaysStore } from '@/stores/holidays.store';
import type { ProjectsStore } from '@/stores/projects.store';

/** Loads each project's holidays, and notes the edits that are made before they are there. */
export function watchAwaitedHolidays(projects: ProjectsStore, holidays: HolidaysStore): () => void {
  return projects.subscribe((now, before) => {
    for (const project of Object.values(now.loaded)) {
      const earlier = before.loaded[project.id];
      if (project === earlier) continue;
      void holidays.getState().request(project.settings.holidayCountry);
      if (!earlier || project.updatedAt === earlier.updatedAt) continue;

      const noted = withAwaitedHolidays(
        earlier,
        project,
        missingYears(holidays.getState(), project),
      );
      if (noted !== project) now.put(noted);
    }
  });
}
