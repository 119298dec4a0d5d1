import { CHROME_TEXT_SCALE } from '@/constants/theme';
import { dayOf, partsOf } from '@/planning/dates/days';
import { xOf, type DateScale } from '@/planning/geometry/bars';
import {
  dateLabel,
  headerUnits,
  quarterLabel,
  yearLabel,
  type Unit,
} from '@/planning/geometry/columns';
import { isFitted, type Layout } from '@/planning/geometry/layout';
import type { Day, Span } from '@/types/calendar.types';
import type { DateText } from '@/utils/dateText';

const HEADING_INSET = 5;
/** An estimate, since the units are chosen before any heading is measured. */
const CHARACTER_WIDTH = 7;
/** In most languages no date is longer to write. */
const LONGEST_DATE = dayOf(2000, 9, 28);

/** The units of the chart's header. */
export interface HeaderLines {
  main: Unit;
  /** Null where the month and year can be told without a second line. */
  above: Unit | null;
}

/** Such a header has the room to put a weekday's letter over each date. */
export const isDaysAlone = ({ main, above }: HeaderLines) => main === 'day' && above === null;

export function headingText(unit: Unit, day: Day, dates: DateText): string {
  switch (unit) {
    case 'day':
      return dateLabel(day);
    case 'week':
      return dates.short(day);
    case 'month':
      return dates.month(day);
    case 'quarter':
      return quarterLabel(day);
    default:
      return yearLabel(day);
  }
}

function roomFor(text: string, { textScale }: Layout): number {
  return text.length * CHARACTER_WIDTH * Math.min(textScale, CHROME_TEXT_SCALE) + 2 * HEADING_INSET;
}

/** How many days it takes to hold a heading such as "Sept 2027". */
function daysForMonthAndYear(layout: Layout, dates: DateText): number {
  return roomFor(dates.monthAndYear(LONGEST_DATE), layout) / layout.dayWidth;
}

export function headerLinesOf(layout: Layout, dates: DateText): HeaderLines {
  const { upper, lower } = headerUnits(layout.dayWidth, (unit) =>
    roomFor(headingText(unit, LONGEST_DATE, dates), layout),
  );
  if (!lower) return { main: upper, above: null };
  // The upper unit is named over the name column, or in the first month while nothing can scroll.
  const hasNameColumn = layout.nameWidth > 0;
  const hasWideMonths = daysForMonthAndYear(layout, dates) <= 28;
  const isUpperNamed =
    upper === 'month' ? hasNameColumn : hasWideMonths && (hasNameColumn || isFitted(layout));
  return { main: lower, above: isUpperNamed ? null : upper };
}

/** In a line of months, January names its year, and so does the first one with the room in sight. */
export function namesItsYear(
  month: Span,
  firstDayInSight: Day | null,
  layout: Layout,
  dates: DateText,
): boolean {
  const isJanuary = partsOf(month.start).month === 1;
  if (firstDayInSight === null) return isJanuary;
  const day = Math.floor(firstDayInSight + daysForMonthAndYear(layout, dates));
  return month.end >= day && (month.start <= day || isJanuary);
}

/**
 * Null when the heading would be cut, since "25 Jan" would then read as "5 Jan". The name of a
 * month, quarter or year waits at the edge for as long as its cell has room.
 */
export function headingLeft(
  dates: DateScale,
  unit: Unit,
  period: Span,
  width: number,
  gridWidth: number,
): number | null {
  'worklet';
  const start = xOf(dates, period.start);
  const end = xOf(dates, period.end + 1);
  let left = unit === 'day' ? (start + end - width) / 2 : start + HEADING_INSET;
  if (start < 0 && (unit === 'month' || unit === 'quarter' || unit === 'year')) {
    left = Math.min(HEADING_INSET, end - 1 - width);
  }
  return left >= 0 && left + width <= gridWidth ? left : null;
}

/** Going out by the grid's left (-1) or right (1), the first day whose heading is not whole. */
export function firstDayPast(
  { origin, dayWidth }: DateScale,
  side: -1 | 1,
  gridWidth: number,
  headingWidth: number,
): Day {
  'worklet';
  const lastWholeMiddle = side < 0 ? headingWidth / 2 : gridWidth - headingWidth / 2;
  const dayCentredThere = origin + lastWholeMiddle / dayWidth - 0.5;
  return side < 0 ? Math.ceil(dayCentredThere) - 1 : Math.floor(dayCentredThere) + 1;
}
