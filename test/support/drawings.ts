import { unescapeText } from '@/formats/escaping';
import type { PrintOptions } from '@/formats/pdf/options';
import { EVERY_DAY } from '@/planning/dates/calendar';
import { aTask, day, weekdaysOnly } from '@/test/support/builders';
import { createDateText } from '@/utils/dateText';

export const OPTIONS: PrintOptions = {
  today: day('2027-05-03'),
  dateText: createDateText('en-GB'),
  country: 'GB',
  calendar: EVERY_DAY,
  shadingCalendar: weekdaysOnly,
};

export function textsOn(svg: string): string[] {
  return [...svg.matchAll(/<text[^>]*>([^<]*)<\/text>/g)].map(([, text]) => unescapeText(text));
}

export const numberedTasks = (count: number, phaseId: string | null = null) =>
  Array.from({ length: count }, (_, index) =>
    aTask({ name: `${phaseId ?? 'Job'} ${index + 1}`, phaseId }),
  );
