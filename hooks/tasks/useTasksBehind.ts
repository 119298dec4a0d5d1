import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { tasksBehind } from '@/planning/progress/catchUp';
import { calendarOf } from '@/stores/holidays.store';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

interface ProjectBehind {
  project: Project;
  calendar: WorkCalendar;
  tasks: Task[];
}

/** The tasks that are behind in one project, or in all. An archived project has none. */
export function useTasksBehind(projectId?: string): ProjectBehind[] {
  const stores = useStores();
  const today = useToday();
  const holidays = useStore(stores.holidays);
  // Deferred, so that going through every task does not hold up drawing an edit.
  const loaded = useDeferredValue(useStore(stores.projects, (state) => state.loaded));
  return Object.values(loaded)
    .filter(({ id, isArchived }) => !isArchived && (projectId === undefined || id === projectId))
    .map((project) => {
      const calendar = calendarOf(holidays, project.settings);
      return { project, calendar, tasks: tasksBehind(project, today, calendar) };
    })
    .filter(({ tasks }) => tasks.length > 0);
}
