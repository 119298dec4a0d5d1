import type { PrintOptions } from '@/formats/pdf/options';
import { useCalendar, useHolidays } from '@/hooks/project/useCalendar';
import { useServices } from '@/hooks/useApp';
import { useDateText, useToday } from '@/hooks/useDateText';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import type { ProjectSettings } from '@/types/records.types';

/** What the PDF and the picture are drawn with, before the user has chosen anything. */
export function usePrintOptions(settings: ProjectSettings): PrintOptions {
  return {
    today: useToday(),
    dateText: useDateText(),
    country: useServices().device.country,
    calendar: useCalendar(settings),
    shadingCalendar: calendarWithDaysOff(settings, useHolidays(settings)),
  };
}
