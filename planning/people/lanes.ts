import { jobsOf, type Schedule } from '@/planning/people/jobs';
import { includesPerson } from '@/planning/people/names';
import type { AgendaEntry } from '@/planning/progress/agenda';
import type { Day } from '@/types/calendar.types';

/** More would let one busy person fill the screen. Their own sheet lists every task. */
const MOST_ROWS = 4;

/** Those with clashes, then others with unfinished tasks, then the rest. */
export function inLaneOrder(people: string[], withClashes: string[], schedules: Schedule[]) {
  const clashing = people.filter((person) => includesPerson(withClashes, person));
  const busy = people.filter((person) => schedules.some((one) => jobsOf(person, [one]).length > 0));
  return [...new Set([...clashing, ...busy, ...people])];
}

/** Puts each task in the first row where it overlaps no other. Takes tasks sorted by start. */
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
