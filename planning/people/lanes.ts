import type { AgendaEntry } from '@/planning/agenda';

/** More would let one busy person fill the screen. Their own sheet lists every task. */
const MOST_ROWS = 4;

/** Stacks tasks, given by start, in as few rows as keep them apart. */
export function stackInRows(entries: readonly AgendaEntry[]) {
  const rows: AgendaEntry[][] = [];
  let leftOut = 0;
  for (const entry of entries) {
    const row = rows.find((placed) => placed[placed.length - 1].task.end < entry.task.start);
    if (row) row.push(entry);
    else if (rows.length < MOST_ROWS) rows.push([entry]);
    else leftOut++;
  }
  return { rows, leftOut };
}
