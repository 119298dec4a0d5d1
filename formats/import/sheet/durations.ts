import { PLAN_LIMITS } from '@/constants/limits';
import { weekdayNamed } from '@/formats/import/dates/words';
import { draftWeek, noteOn } from '@/formats/import/draft/rows';
import {
  amountInDays,
  readAmount,
  unitInHeader,
  type Amount,
} from '@/formats/import/sheet/amounts';
import { NEARLY_ALL, shareOf } from '@/formats/import/sheet/candidates';
import { cellValue, oncePerText, type Line } from '@/formats/import/sheet/cells';
import { headerWords } from '@/formats/import/sheet/headerWords';
import { quoted } from '@/formats/import/text';
import { calendarWithDaysOff, countWorkingDays } from '@/planning/dates/calendar';
import { daysIn } from '@/planning/dates/durations';
import type { Day, Weekday, WorkCalendar } from '@/types/calendar.types';
import type { DraftWeek, DurationUnit, ImportNote, SheetColumn } from '@/types/import.types';

const MOST_MONTHS = (PLAN_LIMITS.lastYear - PLAN_LIMITS.firstYear) * 12;
const USUAL_WEEKENDS = [
  [0, 6],
  [5, 6],
];

/** A header may name the weekend, as in "Duration (Sun Sat off)". */
function weekendInHeader(words: string[]): Weekday[] | null {
  if (!words.includes('off')) return null;
  return [...new Set(words.flatMap((word) => weekdayNamed(word) ?? []))].sort();
}

/** Calendar days, unless the unit says otherwise or most durations match their dates less a weekend. */
function weekendInRows(lines: Line[], amounts: (Amount | null)[]): Weekday[] {
  const measured = lines.flatMap(({ row: { start, end, runsOnDaysOff } }, position) => {
    const amount = amounts[position];
    return !runsOnDaysOff && start !== null && end !== null && amount?.count
      ? { start, end, amount }
      : [];
  });
  const saysWorkingDays = amounts.some((amount) => amount?.unit === 'workingDay');
  const weekends = saysWorkingDays ? USUAL_WEEKENDS : [[], ...USUAL_WEEKENDS];
  const matches = weekends.map((weekend) => {
    const calendar = calendarWithDaysOff(draftWeek(weekend), []);
    return measured.filter(
      ({ start, end, amount }) =>
        countWorkingDays(calendar, start, end) === amountInDays(amount, 7 - weekend.length),
    ).length;
  });
  const most = Math.max(...matches);
  return weekends[most * 2 > measured.length ? matches.indexOf(most) : 0];
}

/** Whether the durations are end minus start, so that 0 is a one-day task and not a milestone. */
function subtractsDates(lines: Line[], amounts: (Amount | null)[]): boolean {
  const results = lines.flatMap(({ row: { start, end } }, position) =>
    start !== null && end !== null && start < end ? end - start === amounts[position]?.count : [],
  );
  return shareOf(results, Boolean) > NEARLY_ALL;
}

/** From a known start, whole months and years run to the same date, as they do in the editor. */
function daysFrom(start: Day | null, amount: Amount, calendar: WorkCalendar): number | null {
  const months = amount.count * (amount.unit === 'year' ? 12 : 1);
  const isMonths = (amount.unit === 'month' || amount.unit === 'year') && Number.isInteger(months);
  return start !== null && isMonths && months > 0 && months <= MOST_MONTHS
    ? daysIn({ count: months, unit: 'm' }, calendar, start)
    : amountInDays(amount, calendar.workedPlaces.length);
}

/** Gives the rows their durations, and returns the work week in which those are counted. */
export function readDurations(
  lines: Line[],
  column: SheetColumn | undefined,
  chosenUnit: DurationUnit | undefined,
  notes: ImportNote[],
): { week: DraftWeek; durationUnit: DurationUnit | null } {
  if (!column) return { week: draftWeek([]), durationUnit: null };
  const words = headerWords(column.header).split(' ');
  const statedUnit = chosenUnit ?? unitInHeader(words);
  const unit = statedUnit ?? 'day';
  const texts = lines.map(({ source }) => cellValue(source, column.index));
  const written = texts.map(oncePerText(readAmount));
  const amounts = written.map(
    (amount) => amount && { count: amount.count, unit: amount.unit ?? unit },
  );
  let durationUnit: DurationUnit | null = null;
  const week = draftWeek(weekendInHeader(words) ?? weekendInRows(lines, amounts));
  const calendar = calendarWithDaysOff(week, []);
  const isDifference = subtractsDates(lines, amounts);

  lines.forEach(({ row }, position) => {
    const amount = amounts[position];
    if (isDifference && amount?.count === 0) return;
    const days = amount && daysFrom(row.start, amount, calendar);
    const isNeeded = row.start === null || row.end === null;
    if (days !== null) row.duration = Math.ceil(days);
    if (days === 0 && (isNeeded || row.start === row.end)) row.isMilestone = true;
    if (!isNeeded || !texts[position]) return;
    if (written[position]?.unit === null) durationUnit = unit;
    if (days === null) {
      notes.push(
        noteOn(row, 'unreadable', `has ${quoted(texts[position])}, which is not a duration`),
      );
    } else if (days !== row.duration) {
      notes.push(noteOn(row, 'assumed', `has ${quoted(texts[position])} rounded up to whole days`));
    }
  });
  if (durationUnit && !statedUnit && words.join(' ') !== 'duration') {
    const message = `The numbers under ${quoted(column.header)} are read as days.`;
    notes.push({ row: null, kind: 'assumed', message });
  }
  return { week, durationUnit };
}
