import { withoutChanges } from '@/planning/changes';
import { comparePlans } from '@/planning/comparing/comparePlans';
import { isSameSpan, overallSpan } from '@/planning/dates/days';
import {
  distinctPeople,
  includesPerson,
  peopleOn,
  personKey,
  tasksOf,
} from '@/planning/people/names';
import { blankProject, blankTask, byId } from '@/planning/records';
import type { Day } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import type {
  Recipient,
  Renaming,
  SentHistory,
  SentTask,
  SentUpdate,
  StoredUpdate,
} from '@/types/sharing.types';

/** Keeps what is stored for one recipient far below the 2 MB that Android can read back. */
const MOST_STORED = 1000;
const MOST_NAMED = 5;

export const recipientKey = (person: Recipient) => personKey(person ?? '');

/** A name and all the names that it has been changed to or from, in any number of steps. */
function namesOf(person: string, renamings: Renaming[]): string[] {
  const names = [person];
  const addsName = ({ from, to }: Renaming) =>
    includesPerson(names, from) !== includesPerson(names, to);
  for (let next = renamings.find(addsName); next; next = renamings.find(addsName)) {
    names.push(next.from, next.to);
  }
  return names;
}

/** Which of its recipient's names is on an update's tasks now. A renaming may have been undone. */
function presentName({ person, tasks }: SentUpdate, renamings: Renaming[], project: Project) {
  if (person === undefined) return undefined;
  const people = peopleOn(tasks.flatMap(({ id }) => byId(project.tasks).get(id) ?? []));
  const spellings = new Map(people.map((name) => [personKey(name), name]));
  const present = namesOf(person, renamings).map((name) => spellings.get(personKey(name)));
  return present.find(Boolean) ?? person;
}

/**
 * Each update under its recipient's present name, by `recipientKey`. Of two people who were merged,
 * the one whose name was kept keeps their update.
 */
export function byRecipient({ updates, renamings }: SentHistory, project: Project) {
  const found = new Map<string, StoredUpdate>();
  for (const update of updates) {
    const person = presentName(update, renamings, project);
    const key = recipientKey(person);
    const keptName = key === recipientKey(update.person);
    if (keptName || !found.has(key)) found.set(key, { ...update, person });
  }
  return found;
}

/** What is under way or coming, soonest first. Then what is overdue and what is done, latest first. */
export function nearestFirst<T extends SentTask>(tasks: T[], today: Day): T[] {
  const open = tasks.filter(({ done }) => !done);
  const latestFirst = (a: T, b: T) => b.end - a.end;
  return [
    ...open.filter(({ end }) => end >= today).sort((a, b) => a.start - b.start),
    ...open.filter(({ end }) => end < today).sort(latestFirst),
    ...tasks.filter(({ done }) => done).sort(latestFirst),
  ];
}

function asSent({ id, name, start, end, done }: SentTask): SentTask {
  return { id, name, start, end, done };
}

function sentUpdateOf(tasks: SentTask[], person: Recipient, today: Day): SentUpdate {
  const sorted = nearestFirst(tasks, today);
  const firstLeftOut = sorted.at(MOST_STORED);
  return {
    person,
    sentOn: today,
    tasks: sorted.slice(0, MOST_STORED).map(asSent),
    firstLeftOut: firstLeftOut && asSent(firstLeftOut),
  };
}

/** What a recipient knows after a text: every change, except those that it had no room for. */
export function afterText(
  project: Project,
  person: Recipient,
  today: Day,
  leftOut: Change<SentTask>[] = [],
): SentUpdate {
  const tasks = withoutChanges(tasksOf(person, project.tasks), leftOut);
  return { ...sentUpdateOf(tasks, person, today), planEnd: overallSpan(project.tasks)?.end };
}

/** What a recipient knows after a picture: the tasks that it shows, and the rest as before. */
export function afterPicture(last: SentUpdate, shown: Task[], today: Day): SentUpdate {
  const others = last.tasks.filter(({ id }) => !byId(shown).has(id));
  const sent = sentUpdateOf([...shown, ...others], last.person, today);
  return { ...last, ...sent, firstLeftOut: sent.firstLeftOut ?? last.firstLeftOut };
}

/**
 * Whether a task that is missing from a stored update was added since. In a huge plan it may only
 * have been too far off to be stored.
 */
function wasAddedSince(task: SentTask, { firstLeftOut, sentOn }: SentUpdate): boolean {
  return !firstLeftOut || nearestFirst([firstLeftOut, task], sentOn)[0] === task;
}

const NO_PLAN = blankProject('', 0, { name: '' });
const planOf = (tasks: SentTask[]) => ({ ...NO_PLAN, tasks: tasks.map(asSent).map(blankTask) });

/** How a recipient's tasks differ from what they were last sent. One taken from them has no `after`. */
export function changesSince(last: SentUpdate, project: Project): Change<SentTask>[] {
  const known = byId(last.tasks);
  const tasks = tasksOf(last.person, project.tasks).filter(
    (task) => known.has(task.id) || (!task.done && wasAddedSince(task, last)),
  );
  const now = planOf(nearestFirst(tasks, last.sentOn));
  const changes = comparePlans(planOf(last.tasks), now) as Change<Task>[];
  // A change to a finished task is not worth telling, unless it reopens the task.
  const news = changes.filter(({ before, after }) => !before?.done || after?.done === false);
  return [...news.filter(({ after }) => !after), ...news.filter(({ after }) => after)];
}

/** Whether unfinished work has been added, taken away or moved since an update. */
function isOutOfDate(last: SentUpdate, project: Project): boolean {
  return changesSince(last, project).some(
    ({ before, after }) => !before || !after || (!after.done && !isSameSpan(before, after)),
  );
}

/**
 * The update that a recipient's next one is compared with. Someone who never had their own may have
 * read the one to everyone, so that counts once it has become wrong for them.
 */
export function lastUpdateTo(person: Recipient, updates: SentUpdate[], project: Project) {
  const own = updates.find((update) => recipientKey(update.person) === recipientKey(person));
  const toEveryone = updates.find((update) => update.person === undefined);
  if (own || !toEveryone) return own;

  const sentTasks = byId(toEveryone.tasks);
  const tasks = tasksOf(person, project.tasks).flatMap(({ id }) => sentTasks.get(id) ?? []);
  const theirPart = { ...toEveryone, person, tasks };
  return isOutOfDate(theirPart, project) ? theirPart : undefined;
}

/** The recipients whose last update is out of date, including any who have no task left. */
export function whoNeedsTelling(updates: SentUpdate[], project: Project): Recipient[] {
  const sentTo = updates.flatMap(({ person }) => person ?? []);
  return [undefined, ...distinctPeople([...peopleOn(project.tasks), ...sentTo])].filter(
    (person) => {
      const last = lastUpdateTo(person, updates, project);
      return last && isOutOfDate(last, project);
    },
  );
}

/** "Needs telling: Ana, Sam", or "Everyone" when no one person's work has changed. */
export function needsTellingText(recipients: Recipient[]): string {
  const people = recipients.filter((person) => person !== undefined);
  const names = people.length > 0 ? people.slice(0, MOST_NAMED) : ['Everyone'];
  const more = people.length - names.length;
  return `Needs telling: ${names.join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}
