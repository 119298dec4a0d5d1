import type { PrintOptions } from '@/formats/pdf/options';
import { useServices } from '@/hooks/useApp';
import { useCalendar, useHolidays } from '@/hooks/useCalendar';
import { useDateText, useToday } from '@/hooks/useDateText';
import { calendarWithDaysOff } from '@/planning/calendar';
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
