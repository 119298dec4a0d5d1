import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useApp';
import { useDateText, useToday } from '@/hooks/useDateText';
import { booksPeople, jobsOf, type Schedule } from '@/planning/people/jobs';
import { findNewClash } from '@/planning/people/newClash';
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

/** The projects in which people have work. It follows an edit once that has been painted. */
export function useSchedules(): Schedule[] {
  const { projects, holidays } = useStores();
  const loaded = useDeferredValue(useStore(projects, (state) => state.loaded));
  return schedulesOf(Object.values(loaded), useStore(holidays));
}

export function useWorkload(person: string, schedules: Schedule[]): Workload {
  const today = useToday();
  return workloadOf(jobsOf(person, schedules), today);
}

/** Gives the words for a clash that an edit has made, or null. */
export function useClashWarning(): (outcome: EditOutcome) => string | null {
  const { projects, holidays, today } = useStores();
  const dates = useDateText();
  return ({ project, changes }) => {
    const others = Object.values(projects.getState().loaded).filter(({ id }) => id !== project.id);
    const clash =
      booksPeople(project) &&
      findNewClash(
        changes.tasks,
        calendarOf(holidays.getState(), project.settings),
        schedulesOf(others, holidays.getState()),
        today.getState().today,
      );
    if (!clash) return null;
    return `Clash: ${clash.person} is also on “${clash.otherProjectName}”, ${dates.span(clash)}`;
  };
}
