import type { Tally } from '@/types/calendar.types';

export function tallyOf(values: number[]): Tally {
  const first = values[0] ?? 0;
  const counts: number[] = [];
  values.forEach((value, count) => {
    while (first + counts.length <= value) counts.push(count);
  });
  return { values, first, counts };
}

export function countBelow(tally: Tally, limit: number): number {
  'worklet';
  const offset = limit - tally.first;
  return offset < 0 ? 0 : (tally.counts[offset] ?? tally.values.length);
}
