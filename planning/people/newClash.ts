import { isWorkingDay, taskCalendar } from '@/planning/calendar';
import { jobsOf, type Job, type Schedule } from '@/planning/people/jobs';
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

/**
 * The first clash that an edit has given a task, or made longer. It looks only at the changed
 * tasks, and only for people who also work elsewhere, so it costs nothing in most edits.
 */
export function findNewClash(
  changes: readonly Change<Task>[],
  calendar: WorkCalendar,
  others: readonly Schedule[],
  today: Day,
): NewClash | null {
  if (others.length === 0) return null;
  const jobsElsewhere = new Map<string, Job[]>();
  for (const { before, after } of changes) {
    if (!after) continue;
    for (const person of after.people) {
      if (!jobsElsewhere.has(person)) jobsElsewhere.set(person, jobsOf(person, others));
      for (const { days, project } of jobsElsewhere.get(person)!) {
        const shared: Day[] = [];
        for (let day = Math.max(after.start, today); day <= after.end; day++) {
          if (days.has(day) && worksOn(after, person, day, calendar)) shared.push(day);
        }
        if (shared.every((day) => before && worksOn(before, person, day, calendar))) continue;
        const otherProjectName = project.settings.name;
        return { person, otherProjectName, start: shared[0], end: shared[shared.length - 1] };
      }
    }
  }
  return null;
}
