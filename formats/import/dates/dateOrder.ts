import type { Readings } from '@/formats/import/dates/readDate';
import { overallSpan } from '@/planning/dates/days';
import type { DateOrder, DateQuestion } from '@/types/import.types';

export interface WrittenDate {
  row: number;
  text: string;
  readings: Readings;
  /** Without one, only the day and month of the readings count. */
  hasYear: boolean;
}

export interface WrittenSpan {
  start: WrittenDate | null;
  end: WrittenDate | null;
}

/** An order needs this many rows for it for each row against it, which is then taken for a typo. */
const ROWS_PER_TYPO = 5;
/** Fewer rows than this could all be typos. */
const CONVINCING_ROWS = 3;
/** Read in the wrong order, days become months and a plan grows at least this many times. */
const STRETCH = 4;

export function datesIn(spans: WrittenSpan[]): WrittenDate[] {
  return spans.flatMap(({ start, end }) => [start, end]).filter((date) => date !== null);
}

export function lengthOfPlan(dates: WrittenDate[], order: DateOrder): number {
  const days = dates.flatMap(({ readings }) => readings[order] ?? []);
  const span = overallSpan(days.map((day) => ({ start: day, end: day })));
  return span ? span.end - span.start : Infinity;
}

/** For each row: 2 for each date that does not exist in this order, 1 if it runs backwards. */
export function faultsIn(spans: WrittenSpan[], order: DateOrder): number[] {
  return spans.map(({ start, end }) => {
    const first = start?.readings[order];
    const last = end?.readings[order];
    if (typeof first === 'number' && typeof last === 'number') return Number(first > last);
    return 2 * (Number(first === null) + Number(last === null));
  });
}

function ordersToOffer(dates: WrittenDate[]): DateOrder[] {
  // 14/05/27 could begin with its year too, but a plan read that way is strewn over decades.
  const dayFirstLength = lengthOfPlan(dates, 'dayFirst');
  const usualLength =
    dayFirstLength < Infinity ? dayFirstLength : lengthOfPlan(dates, 'monthFirst');
  const readable = dates.filter(({ readings }) => readings.yearFirst !== null);
  const mayBeginWithYear =
    readable.some(({ readings }) => readings.yearFirst !== readings.dayFirst) &&
    lengthOfPlan(readable, 'yearFirst') < usualLength;
  return mayBeginWithYear ? ['dayFirst', 'monthFirst', 'yearFirst'] : ['dayFirst', 'monthFirst'];
}

/** Whether the rows favour one order over another more clearly than a typo could explain. */
function rulesOut(
  order: DateOrder,
  other: DateOrder,
  spans: WrittenSpan[],
  dates: WrittenDate[],
): boolean {
  const [faults, otherFaults] = [faultsIn(spans, order), faultsIn(spans, other)];
  const rowsFor = faults.filter((count, row) => count < otherFaults[row]).length;
  const rowsAgainst = faults.filter((count, row) => count > otherFaults[row]).length;
  if (rowsFor === 0 || rowsFor < rowsAgainst * ROWS_PER_TYPO) return false;
  if (rowsFor >= CONVINCING_ROWS) return true;

  const readable = dates.filter(({ readings }) => readings[order] !== null);
  const inBoth = readable.filter(({ readings }) => readings[other] !== null);
  const stretchesPlan =
    inBoth.length > 2 && lengthOfPlan(inBoth, order) > lengthOfPlan(inBoth, other) * STRETCH;
  return inBoth.length < readable.length && !stretchesPlan;
}

/** What all the dates together say about their order. Null when it makes no difference. */
export function dateQuestionOf(spans: WrittenSpan[]): DateQuestion | null {
  const dates = datesIn(spans);
  const orders = ordersToOffer(dates);
  const disputed = dates.filter(({ readings }) =>
    orders.some((order) => readings[order] !== readings.dayFirst),
  );
  if (disputed.length === 0) return null;

  const evident = orders.find((order) =>
    orders.every((other) => other === order || rulesOut(order, other, spans, dates)),
  );
  const { row, text, readings, hasYear } =
    disputed.find((date) => orders.every((order) => date.readings[order] !== null)) ?? disputed[0];
  const options = orders.map((order) => ({ order, day: readings[order] }));
  return { row, example: text, hasYear, options, evident: evident ?? null };
}
