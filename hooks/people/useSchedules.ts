import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useActivePeople } from '@/hooks/people/usePeople';
import { useActions, useStores } from '@/hooks/useApp';
import { useDateText, useToday } from '@/hooks/useDateText';
import { describeNewClash } from '@/planning/people/clashes';
import { booksPeople, jobsOf, type Schedule } from '@/planning/people/jobs';
import { orderLanes } from '@/planning/people/lanes';
import { workloadOf, type Workload } from '@/planning/people/workload';
import { calendarOf } from '@/stores/holidays.store';
import type { EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

type HolidaysState = Parameters<typeof calendarOf>[0];

function schedulesOf(projects: Project[], holidays: HolidaysState): Schedule[] {
  return projects
    .filter(booksPeople)
    .map((project) => ({ project, calendar: calendarOf(holidays, project.settings) }));
}

/** The projects in which people have work. Deferred, so that it never holds up drawing an edit. */
export function useSchedules(): Schedule[] {
  const stores = useStores();
  const holidays = useStore(stores.holidays);
  const loaded = useDeferredValue(useStore(stores.projects, (state) => state.loaded));
  return schedulesOf(Object.values(loaded), holidays);
}

export function useWorkload(person: string, schedules: Schedule[]): Workload {
  const today = useToday();
  return workloadOf(jobsOf(person, schedules), today);
}

export function useLanes(schedules: Schedule[]) {
  return orderLanes(useActivePeople(), schedules, useToday());
}

/** Returns a function that describes the clash that an edit has made, or gives null. */
export function useClashWarning(): (outcome: EditOutcome) => string | null {
  const { loadedProjects, currentDay, currentHolidays } = useActions();
  const dates = useDateText();
  return ({ project, changes }) => {
    const schedules = schedulesOf(loadedProjects(), currentHolidays());
    const edited = schedules.find((schedule) => schedule.project.id === project.id);
    if (!edited) return null;
    const others = schedules.filter((schedule) => schedule !== edited);
    return describeNewClash(changes.tasks, edited, others, currentDay(), dates.span);
  };
}
