import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { DateText } from '@/utils/dateText';

export interface PrintOptions {
  today: Day;
  dateText: DateText;
  /** The device's country, which decides between A4 and Letter. */
  country: string | null;
  /** The scheduling calendar, in which durations and lateness are counted. */
  calendar: WorkCalendar;
  /** The calendar whose days off are shaded. */
  shadingCalendar: WorkCalendar;
  showsLateness: boolean;
}
