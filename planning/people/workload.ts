import { isWorkingDay } from '@/planning/dates/calendar';
import { daysWorked, type Job } from '@/planning/people/jobs';
import type { AgendaEntry } from '@/planning/progress/agenda';
import type { Day, Span } from '@/types/calendar.types';

/** A run of days on which a person works in more than one project. A day off does not end it. */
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

/** Limits the search for a free day, since projects with different weekends may share none. */
const DAYS_SEARCHED_AFTER_WORK = 14;

export function workloadOf(jobs: readonly Job[], today: Day): Workload {
  const entries: AgendaEntry[] = [];
  let overdueCount = 0;
  let dayAfterWork = today;
  for (const { project, tasks } of jobs) {
    for (const task of tasks) {
      entries.push({ project, task });
      if (task.end < today) overdueCount++;
      if (task.end >= dayAfterWork) dayAfterWork = task.end + 1;
    }
  }
  entries.sort((a, b) => a.task.start - b.task.start);

  // The first count is today's.
  const jobCounts = new Array<number>(dayAfterWork - today + DAYS_SEARCHED_AFTER_WORK).fill(0);
  for (const job of jobs) for (const day of daysWorked(job, today)) jobCounts[day - today]++;

  const isDayOff = (day: Day) => jobs.some(({ calendar }) => !isWorkingDay(calendar, day));
  const clashes: Clash[] = [];
  let running: Clash | null = null;
  let nextBusyDay: Day | null = null;
  let nextFreeDay: Day | null = null;
  for (let day = today; day < today + jobCounts.length; day++) {
    const jobCount = jobCounts[day - today];
    if (jobCount === 0 && isDayOff(day)) continue;
    if (jobCount === 0) nextFreeDay ??= day;
    else nextBusyDay ??= day;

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

  return { entries, clashes, nextBusyDay, nextFreeDay: nextFreeDay ?? dayAfterWork, overdueCount };
}

type WriteSpan = (span: Span) => string;

const SMALL_COUNTS: Record<number, string> = { 2: 'Two', 3: 'Three', 4: 'Four' };

/** "Two jobs 26 May – 27 May" */
export function describeClash(clash: Clash, writeSpan: WriteSpan): string {
  return `${SMALL_COUNTS[clash.jobCount] ?? clash.jobCount} jobs ${writeSpan(clash)}`;
}

function freeText({ nextBusyDay, nextFreeDay }: Workload, writeSpan: WriteSpan): string {
  const writeDay = (day: Day) => writeSpan({ start: day, end: day });
  if (nextBusyDay === null) return 'Free';
  if (nextBusyDay < nextFreeDay) return `Free from ${writeDay(nextFreeDay)}`;
  return `Free until ${writeDay(nextBusyDay)}`;
}

/** When a person is free, and any overdue work that may take that time. */
export function describeFreeTime(workload: Workload, writeSpan: WriteSpan): string {
  const free = freeText(workload, writeSpan);
  return workload.overdueCount > 0 ? `${free} · ${workload.overdueCount}\u00a0overdue` : free;
}
