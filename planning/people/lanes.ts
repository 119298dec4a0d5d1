import { hasClash } from '@/planning/people/clashes';
import { jobsOf, type Schedule } from '@/planning/people/jobs';
import type { AgendaEntry } from '@/planning/progress/agenda';
import type { Day } from '@/types/calendar.types';

/** More would let one busy person fill the screen. Their own sheet lists every task. */
const MOST_ROWS = 4;
const NEVER: Day = Number.MAX_SAFE_INTEGER;

/** People with a clash come first, and then those whose work is soonest. */
export function orderLanes(people: string[], schedules: Schedule[], today: Day) {
  const lanes = people.map((person) => {
    const jobs = jobsOf(person, schedules);
    const firstStart = Math.min(NEVER, ...jobs.map(({ tasks }) => tasks[0].start));
    return { person, hasClash: hasClash(jobs, today), busyFrom: Math.max(firstStart, today) };
  });
  return lanes.sort((a, b) => Number(b.hasClash) - Number(a.hasClash) || a.busyFrom - b.busyFrom);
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
