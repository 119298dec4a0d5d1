import { LIGHT } from '@/constants/theme';
import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_LINE } from '@/formats/pdf/paper';
import { rectangle, text, verticalLine, type TextStyle } from '@/formats/pdf/svg';
import { textWidth } from '@/formats/pdf/wrapping';
import { includesDay, overallSpan, startOfMonth } from '@/planning/dates/days';
import { widthOf, xOf, type Scale } from '@/planning/geometry/bars';
import {
  dateLabel,
  daysOffIn,
  headerUnits,
  periodsIn,
  quarterLabel,
  yearLabel,
  type Unit,
} from '@/planning/geometry/columns';
import type { Day, Span, Weekday } from '@/types/calendar.types';
import { spanText, type DateText } from '@/utils/dateText';

const FEWEST_DAYS = 7;
/** The share of the plan's length that is left clear at each end. */
const CLEAR_SHARE = 0.025;
const NARROWEST_SHADED_DAY = 1;

/** The narrowest cell in which each kind of label can still be read. */
const CELL_WIDTH_FOR = { date: 11, weekday: 34, twoDates: 31.5, quarter: 13.5, year: 24 };
const MONTHS_OF_A_YEAR = Array.from({ length: 12 }, (_, month) => startOfMonth(0, month));

interface Cell extends Span {
  /** Ways to label it, fullest first. */
  labels: string[];
}

/** What every page shows of the calendar. */
export interface Timeline {
  /** Null when it lies outside the chart. */
  today: Day | null;
  upper: Cell[];
  lower: Cell[];
  daysOff: Span[];
}

/** The dates that the chart covers: one or more spans, and a little either side. */
export function chartedSpan(spans: Span[]): Span {
  const { start, end } = overallSpan(spans)!;
  const clear = Math.ceil((end - start + 1) * CLEAR_SHARE);
  return { start: start - clear, end: Math.max(end + clear, start - clear + FEWEST_DAYS - 1) };
}

function labelWidth(unit: Unit, dateText: DateText): number {
  switch (unit) {
    case 'day':
    case 'week':
      return CELL_WIDTH_FOR.date;
    case 'month':
      return Math.max(...MONTHS_OF_A_YEAR.map((day) => textWidth(dateText.month(day))));
    case 'quarter':
      return CELL_WIDTH_FOR.quarter;
    default:
      return CELL_WIDTH_FOR.year;
  }
}

function upperLabels(unit: Unit, { start }: Span, dateText: DateText): string[] {
  if (unit === 'month') return [dateText.monthAndYear(start), dateText.month(start)];
  return [yearLabel(start)];
}

function lowerLabels(unit: Unit, days: Span, dayWidth: number, dateText: DateText): string[] {
  if (unit === 'quarter') return [quarterLabel(days.start)];
  if (unit === 'month') return [dateText.month(days.start)];
  const date = dateLabel(days.start);
  if (dayWidth >= CELL_WIDTH_FOR.weekday) {
    return [`${dateText.weekdayShort(days.start)} ${date}`, date];
  }
  // Where only some weeks have room for both their dates, all show just the first.
  return dayWidth * 7 >= CELL_WIDTH_FOR.twoDates ? [spanText(days, dateLabel), date] : [date];
}

function headerLines(span: Span, dayWidth: number, weekStart: Weekday, dateText: DateText) {
  const cells = (unit: Unit, labelsOf: (days: Span) => string[]): Cell[] =>
    periodsIn(span, unit, weekStart).map(({ start, end }) => {
      const shown = { start: Math.max(start, span.start), end: Math.min(end, span.end) };
      return { ...shown, labels: labelsOf(shown) };
    });
  const { upper, lower } = headerUnits(dayWidth, (unit) => labelWidth(unit, dateText));
  return {
    upper: cells(upper, (days) => upperLabels(upper, days, dateText)),
    lower: lower ? cells(lower, (days) => lowerLabels(lower, days, dayWidth, dateText)) : [],
  };
}

export function layOutTimeline(
  span: Span,
  { dayWidth }: Scale,
  weekStart: Weekday,
  { today, dateText, shadingCalendar, isPlain }: PrintOptions,
): Timeline {
  return {
    today: !isPlain && includesDay(span, today) ? today : null,
    ...headerLines(span, dayWidth, weekStart, dateText),
    daysOff: dayWidth >= NARROWEST_SHADED_DAY ? daysOffIn(span, shadingCalendar) : [],
  };
}

export function drawDateHeader({ upper, lower }: Timeline, scale: Scale): string {
  function drawCell(cell: Cell, top: number, height: number, style: TextStyle) {
    const left = xOf(scale, cell.start);
    const width = widthOf(scale, cell);
    const label = cell.labels.find((candidate) => textWidth(candidate) < width);
    const edge = verticalLine(left, top, height, top === 0 ? 'frame' : 'rule');
    return edge + (label ? text(left + width / 2, top + height / 2, label, 'centred', style) : '');
  }

  const upperHeight = lower.length > 0 ? HEADER_LINE : HEADER_LINE * 2;
  return [
    ...upper.map((cell) => drawCell(cell, 0, upperHeight, 'bold')),
    ...lower.map((cell) => drawCell(cell, HEADER_LINE, HEADER_LINE, 'muted')),
  ].join('');
}

/** The shading and vertical lines behind the bars. */
export function drawGrid(
  { upper, lower, daysOff }: Timeline,
  scale: Scale,
  height: number,
): string {
  const shading = daysOff.map((run) =>
    rectangle(
      { left: xOf(scale, run.start), top: 0, width: widthOf(scale, run), height },
      LIGHT.dayOff,
    ),
  );
  const ruled = lower.length > 0 ? lower : upper;
  const rules = ruled.map((cell) => verticalLine(xOf(scale, cell.start), 0, height, 'rule'));
  return shading.join('') + rules.join('');
}
