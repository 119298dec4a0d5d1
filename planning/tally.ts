import type { Tally } from '@/types/calendar.types';

/** A stretch is 2 to this power long. */
const STRETCH_BITS = 4;

export function tallyOf(values: number[]): Tally {
  const first = values[0] ?? 0;
  const counts: number[] = [];
  values.forEach((value, count) => {
    while (first + (counts.length << STRETCH_BITS) <= value) counts.push(count);
  });
  return { values, first, last: values.at(-1) ?? 0, counts };
}

export function countBelow(tally: Tally, limit: number): number {
  'worklet';
  if (limit <= tally.first) return 0;
  const { values } = tally;
  if (limit > tally.last) return values.length;
  let count = tally.counts[(limit - tally.first) >> STRETCH_BITS];
  while (values[count] < limit) count++;
  return count;
}
