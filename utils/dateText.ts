import { MS_PER_DAY } from '@/constants/time';
import type { Day, Span } from '@/types/calendar.types';
import { shiftText } from '@/utils/countText';

export type DateText = ReturnType<typeof createDateText>;

/**
 * The chart counts Gregorian days in Western digits, whereas Intl follows the locale, which may be
 * Persian or Thai. This goes in the tag because Hermes on iOS can ignore the `calendar` option.
 */
function withChartCalendar(locale: string): string {
  return `${locale.split('-u-')[0]}-u-ca-gregory-nu-latn`;
}

/** Every way that the app writes a date, in one locale. The examples are British. */
export function createDateText(locale: string, uses24HourClock: boolean | null = null) {
  // Intl is slow on Android, where each call crosses into Java, so each text is made once.
  function style(options: Intl.DateTimeFormatOptions) {
    const texts = new Map<Day, string>();
    let format: Intl.DateTimeFormat | undefined;
    return (day: Day): string => {
      format ??= new Intl.DateTimeFormat(withChartCalendar(locale), {
        ...options,
        timeZone: 'UTC',
      });
      const text = texts.get(day) ?? format.format(Math.round(day * MS_PER_DAY));
      texts.set(day, text);
      return text;
    };
  }

  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const timeOfDay = style({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle }),
  });

  return {
    /** 09:00, from `HH:mm` */
    time: (clockTime: string) => timeOfDay(Date.parse(`1970-01-01T${clockTime}:00Z`) / MS_PER_DAY),
    /** 6 May */
    short: style({ day: 'numeric', month: 'short' }),
    /** 6 Sept 2027 */
    withYear: style({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** 06/09/2027 */
    numeric: style({ day: 'numeric', month: 'numeric', year: 'numeric' }),
    /** 6 September 2027 */
    spoken: style({ day: 'numeric', month: 'long', year: 'numeric' }),
    /** Thu 6 May */
    withWeekday: style({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** Thursday 6 May */
    headline: style({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** Sept */
    month: style({ month: 'short' }),
    /** Sept 2027 */
    monthAndYear: style({ month: 'short', year: 'numeric' }),
    /** Thursday */
    weekday: style({ weekday: 'long' }),
    /** Thu */
    weekdayShort: style({ weekday: 'short' }),
    /** T */
    weekdayLetter: style({ weekday: 'narrow' }),
  };
}

/** "6 May – 10 May", or the one date of a one-day span. */
export function spanText({ start, end }: Span, write: (day: Day) => string): string {
  return start === end ? write(start) : `${write(start)} – ${write(end)}`;
}

/** What a change would do to a plan's last day. */
export function endShiftText(formerEnd: Day, end: Day, write: (day: Day) => string): string {
  if (end === formerEnd) return `The plan still ends ${write(end)}`;
  return `The plan ends ${write(end)}, ${shiftText(end - formerEnd)}`;
}
