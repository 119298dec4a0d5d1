import { mostPressingFirst, type AgendaEntry } from '@/planning/agenda';
import { isWorkingDay, taskCalendar } from '@/planning/calendar';
import { daysAhead, type Job } from '@/planning/people/jobs';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';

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

/** For each day from today, in how many of the jobs it is worked. */
function countJobsByDay(jobs: readonly Job[], today: Day): Uint16Array {
  const counts = new Uint16Array(daysAhead(jobs, today) + DAYS_SEARCHED_AFTER_WORK);
  const lastCounted = new Array<Job>(counts.length);
  for (const job of jobs) {
    // With this, tasks that overlap do not walk the same days again.
    const walkedUpTo = new Map<WorkCalendar, Day>();
    const ahead = job.tasks.filter(({ end }) => end >= today).sort((a, b) => a.start - b.start);
    for (const task of ahead) {
      const calendar = taskCalendar(job.calendar, task);
      let day = Math.max(task.start, walkedUpTo.get(calendar) ?? today);
      for (; day <= task.end; day++) {
        if (lastCounted[day - today] === job || !isWorkingDay(calendar, day)) continue;
        lastCounted[day - today] = job;
        counts[day - today]++;
      }
      walkedUpTo.set(calendar, day);
    }
  }
  return counts;
}

export function workloadOf(jobs: readonly Job[], today: Day): Workload {
  const entries = jobs.flatMap(({ project, tasks }) => tasks.map((task) => ({ project, task })));
  const jobCounts = countJobsByDay(jobs, today);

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
    nextFreeDay: nextFreeDay ?? today + daysAhead(jobs, today),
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
