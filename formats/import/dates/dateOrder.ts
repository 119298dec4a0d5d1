import type { Readings } from '@/formats/import/dates/readDate';
import { overallSpan } from '@/planning/dates/days';
import type { DateOrder, DateQuestion } from '@/types/import.types';

export interface WrittenDate {
  row: number;
  text: string;
  readings: Readings;
}

export interface WrittenSpan {
  start: WrittenDate | null;
  end: WrittenDate | null;
}

function lengthOfPlan(dates: WrittenDate[], order: DateOrder): number {
  const days = dates.flatMap(({ readings }) => readings[order] ?? []);
  const span = overallSpan(days.map((day) => ({ start: day, end: day })));
  return span ? span.end - span.start : Infinity;
}

/** For each row: 2 for each date that does not exist in this order, 1 if it runs backwards. */
function faultsIn(spans: WrittenSpan[], order: DateOrder): number[] {
  return spans.map(({ start, end }) => {
    const first = start?.readings[order];
    const last = end?.readings[order];
    if (typeof first === 'number' && typeof last === 'number') return Number(first > last);
    return 2 * (Number(first === null) + Number(last === null));
  });
}

/** An order is ruled out only by one that reads no row worse and some row better. */
function possibleOrders(spans: WrittenSpan[], dates: WrittenDate[]): DateOrder[] {
  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  // 14/05/27 could begin with its year too, but a plan read that way is strewn over decades.
  const yearFirstLength = lengthOfPlan(dates, 'yearFirst');
  const dayFirstLength = lengthOfPlan(dates, 'dayFirst');
  const usualLength =
    dayFirstLength < Infinity ? dayFirstLength : lengthOfPlan(dates, 'monthFirst');
  if (yearFirstLength < usualLength) orders.push('yearFirst');

  const faults = orders.map((order) => faultsIn(spans, order));
  const beats = (a: number[], b: number[]) =>
    a.every((count, row) => count <= b[row]) && a.some((count, row) => count < b[row]);
  return orders.filter((_, place) => !faults.some((other) => beats(other, faults[place])));
}

/** Settles the order from all the dates together. The answer counts only where they cannot. */
export function settleDateOrder(
  spans: WrittenSpan[],
  answer: DateOrder | undefined,
): { order: DateOrder; question: DateQuestion | null } {
  const dates = spans.flatMap(({ start, end }) => [start, end]).filter((date) => date !== null);
  const orders = possibleOrders(spans, dates);
  const order = answer && orders.includes(answer) ? answer : orders[0];

  const disputed = dates.filter(({ readings }) =>
    orders.some((other) => readings[other] !== readings[order]),
  );
  if (disputed.length === 0) return { order, question: null };
  const { row, text, readings } =
    disputed.find((date) => orders.every((other) => date.readings[other] !== null)) ?? disputed[0];
  const options = orders.map((other) => ({ order: other, day: readings[other] }));
  return { order, question: { row, example: text, options } };
}
