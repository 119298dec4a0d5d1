import { isWorkingDay, taskCalendar } from '@/planning/dates/calendar';
import { daysAhead, jobsOf, type Job, type Schedule } from '@/planning/people/jobs';
import { includesPerson } from '@/planning/people/names';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

interface NewClash extends Span {
  person: string;
  otherProjectName: string;
}

interface Booking {
  task: Task;
  person: string;
  calendar: WorkCalendar;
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

/** The days from today that a task shares with another job's task, given one that they might. */
function clashOn(day: Day, mine: Booking, jobs: Job[], today: Day): NewClash | null {
  const { task, person } = mine;
  if (!worksOn(task, person, day, mine.calendar)) return null;
  for (const { project, calendar, tasks } of jobs) {
    const other = tasks.find((each) => worksOn(each, person, day, calendar));
    if (!other) continue;
    const isShared = (each: Day) =>
      worksOn(task, person, each, mine.calendar) && worksOn(other, person, each, calendar);
    let start = Math.max(task.start, other.start, today);
    let end = Math.min(task.end, other.end);
    while (!isShared(start)) start++;
    while (!isShared(end)) end--;
    return { person, otherProjectName: project.settings.name, start, end };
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
        const clash = clashOn(day, { task: after, person, calendar }, jobs, today);
        if (clash) return clash;
      }
    }
  }
  return null;
}
