import { useStore } from 'zustand';

import { useStores } from '@/hooks/useApp';
import { schedulingCalendar } from '@/planning/dates/calendar';
import { holidaysFor } from '@/stores/holidays.store';
import type { Holiday, WorkCalendar } from '@/types/calendar.types';
import type { ProjectSettings } from '@/types/records.types';

export function useHolidays(settings: ProjectSettings): Holiday[] {
  return useStore(useStores().holidays, (state) => holidaysFor(state, settings));
}

/** The calendar in which a project counts, with the holidays that have arrived so far. */
export function useCalendar(settings: ProjectSettings): WorkCalendar {
  return schedulingCalendar(settings, useHolidays(settings));
}
