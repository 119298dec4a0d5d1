import { timesOf } from '@/formats/export/msProjectCalendar';
import type { Elements } from '@/formats/export/xml';
import { peopleOn, personKey } from '@/planning/people/names';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';

const WORK_RESOURCE = 1;

/** Project works a duration out from the work assigned, so each person has the task full time. */
export function peopleElements(
  tasks: Task[],
  taskUids: Map<string, number>,
  calendar: WorkCalendar,
): Elements {
  const people = peopleOn(tasks);
  const personUids = new Map(people.map((name, place) => [personKey(name), place + 1]));
  const resources = people.map((name, place) => ({
    UID: place + 1,
    ID: place + 1,
    Name: name,
    Type: WORK_RESOURCE,
  }));

  const assignments: Elements[] = [];
  for (const task of tasks) {
    for (const name of task.people) {
      const times = timesOf(calendar, task, task);
      assignments.push({
        UID: assignments.length + 1,
        TaskUID: taskUids.get(task.id),
        ResourceUID: personUids.get(personKey(name)),
        PercentWorkComplete: task.progress,
        ActualFinish: times.actualFinish,
        ActualStart: times.actualStart,
        ActualWork: times.done,
        Finish: times.finish,
        RemainingWork: times.remaining,
        Start: times.start,
        Units: 1,
        Work: times.duration,
      });
    }
  }
  return { Resources: { Resource: resources }, Assignments: { Assignment: assignments } };
}
