import { isWorkingDay, taskCalendar } from '@/planning/calendar';
import { daysAhead, jobsOf, type Job, type Schedule } from '@/planning/people/jobs';
import { includesPerson } from '@/planning/people/names';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

interface NewClash extends Span {
  person: string;
  otherProjectName: string;
}

function worksOn(task: Task, person: string, day: Day, calendar: WorkCalendar): boolean {
  return (
    !task.done &&
    task.start <= day &&
    day <= task.end &&
    includesPerson(task.people, person) &&
    isWorkingDay(taskCalendar(calendar, task), day)
  );
}

/** A person's other jobs, with a mark for each day from today that one of their tasks spans. */
function workElsewhere(person: string, others: readonly Schedule[], today: Day) {
  const jobs = jobsOf(person, others);
  const spanned = new Uint8Array(daysAhead(jobs, today));
  for (const { tasks } of jobs) {
    for (const { start, end } of tasks) {
      if (end >= today) spanned.fill(1, Math.max(0, start - today), end - today + 1);
    }
  }
  return { jobs, spanned };
}

/** The days that a task shares with a task of another job that is worked on a given day. */
function clashOn(day: Day, task: Task, person: string, jobs: Job[]): NewClash | null {
  for (const { project, calendar, tasks } of jobs) {
    const other = tasks.find((each) => worksOn(each, person, day, calendar));
    if (!other) continue;
    const shared = { start: Math.max(task.start, other.start), end: Math.min(task.end, other.end) };
    return { person, otherProjectName: project.settings.name, ...shared };
  }
  return null;
}

/** The first clash that an edit has given a task, or made longer. Only changed tasks are looked at. */
export function findNewClash(
  changes: readonly Change<Task>[],
  calendar: WorkCalendar,
  others: readonly Schedule[],
  today: Day,
): NewClash | null {
  if (others.length === 0) return null;
  const byPerson = new Map<string, ReturnType<typeof workElsewhere>>();
  for (const { before, after } of changes) {
    if (!after) continue;
    for (const person of after.people) {
      if (!byPerson.has(person)) byPerson.set(person, workElsewhere(person, others, today));
      const { jobs, spanned } = byPerson.get(person)!;
      const lastDay = Math.min(after.end, today + spanned.length - 1);
      for (let day = Math.max(after.start, today); day <= lastDay; day++) {
        if (!spanned[day - today] || (before && worksOn(before, person, day, calendar))) continue;
        const clash = worksOn(after, person, day, calendar) && clashOn(day, after, person, jobs);
        if (clash) return { ...clash, start: Math.max(clash.start, today) };
      }
    }
  }
  return null;
}
