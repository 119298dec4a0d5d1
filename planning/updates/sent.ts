import { withoutChanges } from '@/planning/changes';
import { comparePlans } from '@/planning/comparing/comparePlans';
import { differencesToShow } from '@/planning/comparing/describeDifferences';
import { isSameSpan } from '@/planning/dates/days';
import { personKey } from '@/planning/people/names';
import { blankProject, blankTask, byId } from '@/planning/records';
import type { Day } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import type { SentTask, SentUpdate } from '@/types/sharing.types';
import { memoize } from '@/utils/memoize';

/** Keeps what is stored for one recipient far below the 2 MB that Android can read back. */
const MOST_REMEMBERED = 1000;

const tasksByPerson = memoize((tasks: Task[]) => {
  const byPerson = new Map<string, Task[]>();
  for (const task of tasks) {
    for (const key of new Set(task.people.map(personKey))) {
      if (!byPerson.has(key)) byPerson.set(key, []);
      byPerson.get(key)!.push(task);
    }
  }
  return byPerson;
});

export function tasksFor({ tasks }: Project, person: string | undefined): Task[] {
  return person === undefined ? tasks : (tasksByPerson(tasks).get(personKey(person)) ?? []);
}

/** What is under way or coming, soonest first. Then what is overdue and what is done, latest first. */
export function mostPressingFirst<T extends SentTask>(tasks: T[], today: Day): T[] {
  const open = tasks.filter(({ done }) => !done);
  const latestFirst = (a: T, b: T) => b.end - a.end;
  return [
    ...open.filter(({ end }) => end >= today).sort((a, b) => a.start - b.start),
    ...open.filter(({ end }) => end < today).sort(latestFirst),
    ...tasks.filter(({ done }) => done).sort(latestFirst),
  ];
}

const asSent = ({ id, name, start, end, done }: SentTask): SentTask => ({
  id,
  name,
  start,
  end,
  done,
});

function remember(tasks: SentTask[], person: string | undefined, today: Day): SentUpdate {
  const sorted = mostPressingFirst(tasks, today);
  const firstLeftOut = sorted.at(MOST_REMEMBERED);
  return {
    person,
    sentOn: today,
    tasks: sorted.slice(0, MOST_REMEMBERED).map(asSent),
    firstLeftOut: firstLeftOut && asSent(firstLeftOut),
  };
}

/** A text tells of every change, whatever its period, except those that it had no room for. */
export function afterText(
  project: Project,
  person: string | undefined,
  today: Day,
  leftOut: Change<SentTask>[] = [],
): SentUpdate {
  return remember(withoutChanges(tasksFor(project, person), leftOut), person, today);
}

/** A picture tells only of the tasks that it shows, so other changes still wait to be told. */
export function afterPicture(last: SentUpdate, shown: Task[], today: Day): SentUpdate {
  const others = last.tasks.filter(({ id }) => !byId(shown).has(id));
  const sent = remember([...shown, ...others], last.person, today);
  return { ...sent, firstLeftOut: sent.firstLeftOut ?? last.firstLeftOut };
}

/** A task that is not remembered is new only if it would have been remembered. */
function isNew(task: SentTask, { firstLeftOut, sentOn }: SentUpdate): boolean {
  if (task.done) return false;
  return !firstLeftOut || mostPressingFirst([firstLeftOut, task], sentOn)[0] === task;
}

const NO_PLAN = blankProject('', 0, { name: '' });
const planOf = (tasks: SentTask[]) => ({ ...NO_PLAN, tasks: tasks.map(asSent).map(blankTask) });

/** How a recipient's tasks differ from what they were last sent. One taken from them has no `after`. */
export function changesSince(last: SentUpdate, project: Project): Change<SentTask>[] {
  const known = byId(last.tasks);
  const tasks = tasksFor(project, last.person).filter(
    (task) => known.has(task.id) || isNew(task, last),
  );
  const plans = {
    earlier: planOf(last.tasks),
    later: planOf(mostPressingFirst(tasks, last.sentOn)),
  };
  const changes = differencesToShow(
    comparePlans(plans.earlier, plans.later),
    plans,
  ) as Change<Task>[];
  // What happens to finished work is no news, unless it is reopened.
  return changes.filter(({ before, after }) => !before?.done || after?.done === false);
}

function changesDates({ before, after }: Change<SentTask>): boolean {
  if (!after) return true;
  return !after.done && !(before && isSameSpan(before, after));
}

/** The people who have gained or lost unfinished work since their last update, or whose has moved. */
export function whoNeedsTelling(lastUpdates: SentUpdate[], project: Project): string[] {
  return lastUpdates.flatMap((last) =>
    last.person && changesSince(last, project).some(changesDates) ? last.person : [],
  );
}
