import { LIGHT } from '@/constants/theme';
import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_LINE } from '@/formats/pdf/paper';
import { rectangle, text, uprightLine } from '@/formats/pdf/svg';
import { textWidth } from '@/formats/pdf/wrapping';
import { overallSpan, partsOf } from '@/planning/days';
import { widthOf, xOf, type Scale } from '@/planning/geometry/bars';
import { daysOffIn, periodsIn } from '@/planning/geometry/columns';
import type { Day, Span, Weekday } from '@/types/calendar.types';
import { spanText, type DateText } from '@/utils/dateText';

const FEWEST_DAYS = 7;
/** The share of the plan's length that is left clear at each end. */
const CLEAR_SHARE = 0.025;
const YEAR_STEPS = [1, 2, 5, 10, 20, 50];
const YEAR_LABEL_WIDTH = 24;

/** The narrowest day at which each of these can still be read. */
const DAY_WIDTH_FOR = {
  weekdays: 34,
  days: 11,
  weekRanges: 4.5,
  weeks: 1.55,
  shading: 1,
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

const dateLabel = ({ start }: Span) => String(partsOf(start).date);
const datesLabel = (days: Span) => spanText(days, (day) => String(partsOf(day).date));
const quarterLabel = ({ start }: Span) => `Q${Math.ceil(partsOf(start).month / 3)}`;
const yearLabel = ({ start }: Span) => String(partsOf(start).year);

/** The finest pair of units whose labels fit. */
function headerLines(span: Span, dayWidth: number, weekStart: Weekday, dateText: DateText) {
  const cells = (periods: Span[], ...labellers: ((days: Span) => string)[]): Cell[] =>
    periods.map(({ start, end }) => {
      const shown = { start: Math.max(start, span.start), end: Math.min(end, span.end) };
      return { ...shown, labels: labellers.map((label) => label(shown)) };
    });
  const weekdayLabel = (day: Span) => `${dateText.weekdayShort(day.start)} ${dateLabel(day)}`;
  const monthLabel = ({ start }: Span) => dateText.month(start);

  if (dayWidth >= DAY_WIDTH_FOR.weeks) {
    const upper = cells(
      monthRuns(span, 1),
      ({ start }) => dateText.monthAndYear(start),
      monthLabel,
    );
    const periods = periodsIn(span, dayWidth >= DAY_WIDTH_FOR.days ? 'day' : 'week', weekStart);
    const fullLabel = dayWidth >= DAY_WIDTH_FOR.weekdays ? weekdayLabel : datesLabel;
    // Where only some weeks have room for both their dates, all show just the first.
    const labellers = dayWidth >= DAY_WIDTH_FOR.weekRanges ? [fullLabel, dateLabel] : [dateLabel];
    return { upper, lower: cells(periods, ...labellers) };
  }

  const step = YEAR_STEPS.find((years) => years * 365 * dayWidth >= YEAR_LABEL_WIDTH) ?? 100;
  const upper = cells(monthRuns(span, step * 12), yearLabel);
  if (dayWidth < DAY_WIDTH_FOR.quarters) return { upper, lower: [] };
  const months = cells(monthRuns(span, 1), monthLabel);
  const doMonthsFit = months.every(({ labels }) => textWidth(labels[0]) < dayWidth * 28);
  return { upper, lower: doMonthsFit ? months : cells(monthRuns(span, 3), quarterLabel) };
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
