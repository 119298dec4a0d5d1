import { overallSpan } from '@/planning/dates/days';
import { peopleOn, personKey } from '@/planning/people/names';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

/** A project with the calendar in which it counts. */
export interface Schedule {
  project: Project;
  calendar: WorkCalendar;
}

/** One person's unfinished work in one project. */
export interface Job extends Schedule {
  /** By start. */
  tasks: Task[];
}

/** Whether a project takes up anyone's time. */
export function booksPeople({ tasks, isArchived }: Project): boolean {
  return !isArchived && peopleOn(tasks).length > 0;
}

const unfinishedByPerson = memoize((tasks: Task[]) => {
  const byPerson = new Map<string, Task[]>();
  for (const task of tasks) {
    if (task.done) continue;
    for (let index = 0; index < task.people.length; index++) {
      const key = personKey(task.people[index]);
      const theirs = byPerson.get(key);
      if (!theirs) byPerson.set(key, [task]);
      // An imported task may spell one person twice.
      else if (theirs.at(-1) !== task) theirs.push(task);
    }
  }
  for (const theirs of byPerson.values()) theirs.sort((a, b) => a.start - b.start);
  return byPerson;
});

export function jobsOf(person: string, schedules: readonly Schedule[]): Job[] {
  return schedules.flatMap(({ project, calendar }) => {
    const tasks = unfinishedByPerson(project.tasks).get(personKey(person));
    return tasks ? [{ project, calendar, tasks }] : [];
  });
}

/** How many days there are from today to the end of the last task. */
export function daysAhead(jobs: readonly Job[], today: Day): number {
  return jobs.reduce((most, { tasks }) => Math.max(most, overallSpan(tasks)!.end - today + 1), 0);
}

/** Those with unfinished tasks, and then the rest. */
export function busyFirst(people: readonly string[], schedules: readonly Schedule[]): string[] {
  const indexes = schedules.map(({ project }) => unfinishedByPerson(project.tasks));
  const busy = people.filter((name) => indexes.some((index) => index.has(personKey(name))));
  return [...new Set([...busy, ...people])];
}
