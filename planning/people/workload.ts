import { isWorkingDay } from '@/planning/dates/calendar';
import { daysAhead, type Job } from '@/planning/people/jobs';
import { mostPressingFirst, type AgendaEntry } from '@/planning/progress/agenda';
import type { Day, Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';
import { countBelow } from '@/utils/tally';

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

/** The days from today that some tasks span, as spans in order that share no day. */
function spansAhead(tasks: readonly Task[], today: Day): Span[] {
  const spans: Span[] = [];
  let next = today;
  for (const { start, end } of tasks) {
    if (end < next) continue;
    spans.push({ start: Math.max(start, next), end });
    next = end + 1;
  }
  return spans;
}

/** Adds 1 to `counts`, which begin with today, for each day on which a job is worked. */
function countDaysOf({ tasks, calendar }: Job, today: Day, counts: number[]) {
  const { workedPlaces, daysOff } = calendar;
  // Taking holidays off afterwards is far quicker than asking the calendar about every day.
  for (const { start, end } of spansAhead(tasks, today)) {
    for (let day = start; day <= end; day++) {
      if (workedPlaces.includes(day % 7)) counts[day - today]++;
    }
    for (let at = countBelow(daysOff, start); daysOff.values[at] <= end; at++) {
      counts[daysOff.values[at] - today]--;
    }
  }
  const onDaysOff = tasks.filter((task) => task.runsOnDaysOff);
  for (const { start, end } of spansAhead(onDaysOff, today)) {
    for (let day = start; day <= end; day++) {
      if (!isWorkingDay(calendar, day)) counts[day - today]++;
    }
  }
}

export function workloadOf(jobs: readonly Job[], today: Day): Workload {
  const entries: AgendaEntry[] = [];
  for (const { project, tasks } of jobs) for (const task of tasks) entries.push({ project, task });
  const dayCount = daysAhead(jobs, today);
  const jobCounts = new Array<number>(dayCount + DAYS_SEARCHED_AFTER_WORK).fill(0);
  for (const job of jobs) countDaysOf(job, today, jobCounts);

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
    nextFreeDay: nextFreeDay ?? today + dayCount,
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
