import { LIGHT } from '@/constants/theme';
import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_LINE } from '@/formats/pdf/paper';
import { rectangle, text, uprightLine } from '@/formats/pdf/svg';
import { textWidth } from '@/formats/pdf/wrapping';
import { overallSpan, partsOf } from '@/planning/days';
import { widthOf, xOf, type Scale } from '@/planning/geometry/bars';
import { daysOffIn, periodsIn } from '@/planning/geometry/columns';
import type { Day, Span, Weekday } from '@/types/calendar.types';
import type { DateText } from '@/utils/dateText';

const FEWEST_DAYS = 7;
/** The share of the plan's length that is left clear at each end. */
const CLEAR_SHARE = 0.025;
const YEAR_STEPS = [1, 2, 5, 10, 20, 50];
const YEAR_LABEL_WIDTH = 24;

/** The narrowest day at which each of these can still be read. */
const DAY_WIDTH_FOR = {
  weekdays: 34,
  days: 11,
  weeks: 1.6,
  shading: 1.2,
  months: 0.62,
  quarters: 0.15,
};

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

/** Runs of months that begin at multiples of the count: quarters, years or decades. */
function monthRuns(span: Span, count: number): Span[] {
  const runs: Span[] = [];
  for (const period of periodsIn(span, 'month', 0)) {
    const { year, month } = partsOf(period.start);
    const last = runs.at(-1);
    if (last && (year * 12 + month - 1) % count > 0) last.end = period.end;
    else runs.push(period);
  }
  return runs;
}

function headerLines(span: Span, dayWidth: number, weekStart: Weekday, dateText: DateText) {
  const cells = (periods: Span[], ...writers: ((day: Day) => string)[]): Cell[] =>
    periods.map((period) => ({
      start: Math.max(period.start, span.start),
      end: Math.min(period.end, span.end),
      labels: writers.map((write) => write(Math.max(period.start, span.start))),
    }));
  const date = (day: Day) => String(partsOf(day).date);
  const year = (day: Day) => String(partsOf(day).year);
  const quarter = (day: Day) => `Q${Math.ceil(partsOf(day).month / 3)}`;
  const weekday = (day: Day) => `${dateText.weekdayShort(day)} ${date(day)}`;

  if (dayWidth >= DAY_WIDTH_FOR.weeks) {
    const periods = periodsIn(span, dayWidth >= DAY_WIDTH_FOR.days ? 'day' : 'week', weekStart);
    return {
      upper: cells(monthRuns(span, 1), dateText.monthAndYear, dateText.month),
      lower: cells(periods, dayWidth >= DAY_WIDTH_FOR.weekdays ? weekday : date, date),
    };
  }
  const step = YEAR_STEPS.find((years) => years * 365 * dayWidth >= YEAR_LABEL_WIDTH) ?? 100;
  const upper = cells(monthRuns(span, step * 12), year);
  if (dayWidth >= DAY_WIDTH_FOR.months) {
    const named = cells(monthRuns(span, 1), dateText.month);
    const isLegible = named.every(({ labels }) => textWidth(labels[0]) < dayWidth * 28);
    if (isLegible) return { upper, lower: named };
  }
  return {
    upper,
    lower: dayWidth >= DAY_WIDTH_FOR.quarters ? cells(monthRuns(span, 3), quarter) : [],
  };
}

export function layOutTimeline(
  span: Span,
  { dayWidth }: Scale,
  weekStart: Weekday,
  { today, dateText, shadingCalendar }: PrintOptions,
): Timeline {
  return {
    today: today >= span.start && today <= span.end ? today : null,
    ...headerLines(span, dayWidth, weekStart, dateText),
    daysOff: dayWidth >= DAY_WIDTH_FOR.shading ? daysOffIn(span, shadingCalendar) : [],
  };
}

export function drawDateHeader({ upper, lower }: Timeline, scale: Scale): string {
  function drawCell(cell: Cell, top: number, height: number, classes: string) {
    const left = xOf(scale, cell.start);
    const width = widthOf(scale, cell);
    const label = cell.labels.find((candidate) => textWidth(candidate) < width);
    const edge = uprightLine(left, top, height, top === 0 ? 'frame' : 'rule');
    return edge + (label ? text(left + width / 2, top + height / 2, label, classes) : '');
  }

  const upperHeight = lower.length > 0 ? HEADER_LINE : HEADER_LINE * 2;
  return [
    ...upper.map((cell) => drawCell(cell, 0, upperHeight, 'centred bold')),
    ...lower.map((cell) => drawCell(cell, HEADER_LINE, HEADER_LINE, 'centred muted')),
  ].join('');
}

/** The shading and upright rules behind the bars. */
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
  const rules = ruled.map((cell) => uprightLine(xOf(scale, cell.start), 0, height, 'rule'));
  return shading.join('') + rules.join('');
}
