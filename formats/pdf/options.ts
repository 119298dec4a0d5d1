import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { DateText } from '@/utils/dateText';

/** With nothing chosen, the whole plan is drawn on as many pages as it needs. */
export interface PrintChoices {
  person?: string;
  period?: Span;
  isOnePage?: boolean;
  /** Leaves out all that depends on the day: progress, warnings, the baseline and today. */
  isPlain?: boolean;
}

export interface PrintOptions extends PrintChoices {
  today: Day;
  dateText: DateText;
  /** The device's country, which decides between A4 and Letter. */
  country: string | null;
  /** The scheduling calendar, in which durations and lateness are counted. */
  calendar: WorkCalendar;
  /** The calendar whose days off are shaded. */
  shadingCalendar: WorkCalendar;
}
