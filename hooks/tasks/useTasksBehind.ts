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

/** What is behind in one project, or in all. It follows an edit once that has been painted. */
export function useTasksBehind(projectId?: string): ProjectBehind[] {
  const stores = useStores();
  const today = useToday();
  const holidays = useStore(stores.holidays);
  const loaded = useDeferredValue(useStore(stores.projects, (state) => state.loaded));
  return Object.values(loaded)
    .filter(({ id, isArchived }) => (projectId === undefined ? !isArchived : id === projectId))
    .map((project) => {
      const calendar = calendarOf(holidays, project.settings);
      return { project, calendar, tasks: tasksBehind(project, today, calendar) };
    })
    .filter(({ tasks }) => tasks.length > 0);
}
