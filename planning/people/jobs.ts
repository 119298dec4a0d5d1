import { isWorkingDay, taskCalendar } from '@/planning/calendar';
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
  tasks: Task[];
  /** The days on which any of the tasks is worked. */
  days: ReadonlySet<Day>;
}

/** Whether a project takes up anyone's time. */
export function booksPeople({ tasks, isArchived }: Project): boolean {
  return !isArchived && peopleOn(tasks).length > 0;
}

const unfinishedByPerson = memoize((tasks: Task[]) => {
  const byPerson = new Map<string, Task[]>();
  for (const task of tasks) {
    if (task.done) continue;
    for (const name of task.people) {
      const theirs = byPerson.get(personKey(name));
      if (!theirs) byPerson.set(personKey(name), [task]);
      // An imported task may spell one person twice.
      else if (theirs.at(-1) !== task) theirs.push(task);
    }
  }
  return byPerson;
});

const workedDays = memoize((tasks: Task[]) =>
  memoize((projectCalendar: WorkCalendar) => {
    const days = new Set<Day>();
    // With this, tasks that overlap do not walk the same days again.
    const walkedUpTo = new Map<WorkCalendar, Day>();
    for (const task of [...tasks].sort((a, b) => a.start - b.start)) {
      const calendar = taskCalendar(projectCalendar, task);
      let day = Math.max(task.start, walkedUpTo.get(calendar) ?? task.start);
      for (; day <= task.end; day++) if (isWorkingDay(calendar, day)) days.add(day);
      walkedUpTo.set(calendar, day);
    }
    return days;
  }),
);

export function jobsOf(person: string, schedules: readonly Schedule[]): Job[] {
  return schedules.flatMap(({ project, calendar }) => {
    const tasks = unfinishedByPerson(project.tasks).get(personKey(person));
    return tasks ? [{ project, calendar, tasks, days: workedDays(tasks)(calendar) }] : [];
  });
}

export function hasWork(person: string, schedules: readonly Schedule[]): boolean {
  return schedules.some(({ project }) => unfinishedByPerson(project.tasks).has(personKey(person)));
}
