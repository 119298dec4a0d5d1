import type { AgendaEntry } from '@/planning/progress/agenda';
import type { Day } from '@/types/calendar.types';

/** More would let one busy person fill the screen. Their own sheet lists every task. */
const MOST_ROWS = 4;

/** Stacks tasks, given by start, in as few rows as keep them apart. */
export function stackInRows(entries: readonly AgendaEntry[]) {
  const rows: AgendaEntry[][] = [];
  const rowEnds: Day[] = [];
  let leftOut = 0;
  for (const entry of entries) {
    const { start, end } = entry.task;
    let row = 0;
    while (row < rows.length && rowEnds[row] >= start) row++;
    if (row === MOST_ROWS) {
      leftOut++;
    } else {
      (rows[row] ??= []).push(entry);
      rowEnds[row] = end;
    }
  }
  return { rows, leftOut };
}
