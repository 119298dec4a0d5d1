import { createContext, useContext } from 'react';

import { useRuntime } from '@/hooks/useApp';
import { isSameYear } from '@/planning/dates/days';
import type { Day, Span } from '@/types/calendar.types';
import { spanText } from '@/utils/dateText';

/** A context and not a store subscription, since every row and date of the chart reads it. */
export const TodayContext = createContext<Day>(0);

export function useToday(): Day {
  return useContext(TodayContext);
}

/** Dates in the device's locale. `day` and `span` name the year only when it is not this one. */
export function useDateText() {
  const { dateText } = useRuntime();
  const today = useToday();
  const isThisYear = (day: Day) => isSameYear(day, today);
  return {
    ...dateText,
    day: (day: Day) => (isThisYear(day) ? dateText.withWeekday(day) : dateText.withYear(day)),
    span: (span: Span) =>
      spanText(
        span,
        isThisYear(span.start) && isThisYear(span.end) ? dateText.short : dateText.withYear,
      ),
  };
}

/** For two versions side by side, whose dates fit a phone only when this year is left out. */
export function useSideBySideDateText() {
  const dates = useDateText();
  return { ...dates, withYear: (day: Day) => dates.span({ start: day, end: day }) };
}
