import { mostPressingFirst, type AgendaEntry } from '@/planning/agenda';
import { isWorkingDay } from '@/planning/calendar';
import type { Job } from '@/planning/people/jobs';
import type { Day, Span } from '@/types/calendar.types';

/** Days in a row, but for days off, on which a person works in more than one project. */
export interface Clash extends Span {
  /** The most projects on any one of those days. */
  jobCount: number;
}

/** What lies ahead of one person. Days that have passed can no longer clash. */
export interface Workload {
  /** Their unfinished tasks, by start. */
  entries: AgendaEntry[];
  clashes: Clash[];
  /** The first day from today with work, and the first working day with none. */
  nextBusyDay: Day | null;
  nextFreeDay: Day;
  overdueCount: number;
}

/** Projects whose weekends differ may have no working day in common, so the search for one ends. */
const DAYS_SEARCHED_AFTER_WORK = 14;

export function workloadOf(jobs: readonly Job[], today: Day): Workload {
  const entries = jobs.flatMap(({ project, tasks }) => tasks.map((task) => ({ project, task })));
  const lastDay = entries.reduce((last, { task }) => Math.max(last, task.end), today - 1);
  const jobCounts = new Uint16Array(lastDay - today + 1 + DAYS_SEARCHED_AFTER_WORK);
  for (const { days } of jobs) for (const day of days) if (day >= today) jobCounts[day - today]++;

  const clashes: Clash[] = [];
  let running: Clash | null = null;
  let nextBusyDay: Day | null = null;
  let nextFreeDay: Day | null = null;
  for (let day = today; day < today + jobCounts.length; day++) {
    const jobCount = jobCounts[day - today];
    if (jobCount > 0) nextBusyDay ??= day;
    else if (jobs.every(({ calendar }) => isWorkingDay(calendar, day))) nextFreeDay ??= day;
    else continue;

    if (jobCount < 2) {
      running = null;
    } else if (running) {
      running.end = day;
      running.jobCount = Math.max(running.jobCount, jobCount);
    } else {
      running = { start: day, end: day, jobCount };
      clashes.push(running);
    }
  }

  return {
    entries: mostPressingFirst(entries, 'starting'),
    clashes,
    nextBusyDay,
    nextFreeDay: nextFreeDay ?? lastDay + 1,
    overdueCount: entries.filter(({ task }) => task.end < today).length,
  };
}

type WriteSpan = (span: Span) => string;

const SMALL_COUNTS: Record<number, string> = { 2: 'Two', 3: 'Three', 4: 'Four' };

/** "Two jobs 26 May – 27 May" */
export function describeClash(clash: Clash, writeSpan: WriteSpan): string {
  return `${SMALL_COUNTS[clash.jobCount] ?? clash.jobCount} jobs ${writeSpan(clash)}`;
}

/** "Free from 4 Jun", "Free until 28 May" or "Free", and any overdue work that may take that time. */
export function describeFreeTime(workload: Workload, writeSpan: WriteSpan): string {
  const { nextBusyDay, nextFreeDay, overdueCount } = workload;
  const overdue = overdueCount > 0 ? ` · ${overdueCount} overdue` : '';
  if (nextBusyDay === null) return `Free${overdue}`;
  const day = Math.max(nextBusyDay, nextFreeDay);
  const word = nextBusyDay < nextFreeDay ? 'from' : 'until';
  return `Free ${word} ${writeSpan({ start: day, end: day })}${overdue}`;
}
