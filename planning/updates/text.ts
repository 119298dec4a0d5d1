import { isSameSpan, overallSpan } from '@/planning/dates/days';
import { phaseOf } from '@/planning/outline/outline';
import { tasksOf } from '@/planning/people/names';
import { changesSince, nearestFirst } from '@/planning/updates/sent';
import type { Day, Span } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import type { Recipient, SentTask, SentUpdate } from '@/types/sharing.types';
import { numberText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';
import { groupBy } from '@/utils/groupBy';

const MOST_LINES = 40;

interface TextOptions {
  person?: Recipient;
  period?: Span;
  last?: SentUpdate;
  today: Day;
  writeDay(day: Day): string;
}

interface TextContext extends TextOptions {
  nameOf(task: SentTask): string;
  /** The tasks whose dates are given in full further down, among what is coming. */
  listedIds: Set<string>;
}

/** Tasks that share a name are told apart by their phases: "Paint (Flat 2)". */
function taskNamer(project: Project) {
  const byName = groupBy(project.tasks, ({ name }) => name);
  return ({ id, name }: SentTask) => {
    const namesakes = byName.get(name) ?? [];
    const task = namesakes.length > 1 ? namesakes.find((each) => each.id === id) : undefined;
    const phase = task && phaseOf(project, task);
    return phase ? `${name} (${phase.name})` : name;
  };
}

function changeLine({ before, after }: Change<SentTask>, context: TextContext): string {
  const { person, writeDay, nameOf, listedIds } = context;
  const dates = (span: Span) => spanText(span, writeDay);
  if (!before) return `${nameOf(after!)} is new: ${dates(after!)}`;
  if (!after) {
    // Only what was sent is repeated, since the task may now be someone else's.
    return person
      ? `${before.name} is no longer on your list (was ${dates(before)})`
      : `${before.name} is no longer planned (was ${dates(before)})`;
  }

  const formerly = before.name === after.name ? '' : ` (formerly ${before.name})`;
  const name = nameOf(after) + formerly;
  if (after.done) return `${name} is done`;
  if (before.done) return `${name} is open again: ${dates(after)}`;
  if (isSameSpan(before, after)) return `${before.name} is now called ${nameOf(after)}`;
  if (before.start === after.start) {
    return `${name} now ends ${writeDay(after.end)} (was ${writeDay(before.end)})`;
  }
  if (after.start < after.end && listedIds.has(after.id)) {
    return `${name} now starts ${writeDay(after.start)} (was ${writeDay(before.start)})`;
  }
  return `${name} is now ${dates(after)} (was ${dates(before)})`;
}

function taskLine(task: Task, { person, today, writeDay, nameOf }: TextContext): string {
  const who = !person && task.people.length > 0 ? ` (${task.people.join(', ')})` : '';
  if (task.end < today) return `${nameOf(task)}: was due ${writeDay(task.end)}${who}`;
  if (task.start < today) return `${nameOf(task)}: until ${writeDay(task.end)}${who}`;
  return `${nameOf(task)}: ${spanText(task, writeDay)}${who}`;
}

function listText<Item>(heading: string, items: Item[], lineOf: (item: Item) => string): string {
  const lines = items.slice(0, MOST_LINES).map((item) => `• ${lineOf(item)}`);
  if (items.length > MOST_LINES) lines.push(`and ${numberText(items.length - MOST_LINES)} more`);
  return [heading, ...lines].join('\n');
}

export function planEndText(end: Day, formerEnd: Day, writeDay: (day: Day) => string): string {
  if (end === formerEnd) return `The plan ends ${writeDay(end)}.`;
  return `The plan now ends ${writeDay(end)} (was ${writeDay(formerEnd)}).`;
}

function headingText({ settings, tasks }: Project, { person, last, writeDay }: TextOptions) {
  if (person) return `${settings.name}: update for ${person}`;
  const end = overallSpan(tasks)?.end;
  if (end === undefined) return `${settings.name}: update`;
  return `${settings.name}: update\n${planEndText(end, last?.planEnd ?? end, writeDay)}`;
}

function changesText(changes: Change<SentTask>[], sentOn: Day, context: TextContext): string {
  const since = context.writeDay(sentOn);
  if (changes.length === 0) return `No changes since ${since}.`;
  return listText(`Changes since ${since}:`, changes, (change) => changeLine(change, context));
}

function comingText(tasks: Task[], context: TextContext): string {
  const lastDay = context.period && context.writeDay(context.period.end);
  if (tasks.length === 0) {
    return lastDay
      ? `Nothing is planned from now to ${lastDay}.`
      : 'Nothing is planned from now on.';
  }
  const heading = lastDay ? `From now to ${lastDay}:` : 'Coming up:';
  return listText(heading, tasks, (task) => taskLine(task, context));
}

/**
 * Plain lines for any chat: what has changed since the last update, what is overdue and what is
 * coming. `leftOut` holds the changes that there was no room for.
 */
export function writeUpdate(project: Project, options: TextOptions) {
  const { person, period, last, today } = options;
  const changes = last ? changesSince(last, project) : [];
  const unfinished = tasksOf(person, project.tasks).filter(
    ({ done, start }) => !done && (!period || start <= period.end),
  );
  const tasks = nearestFirst(unfinished, today);
  const overdue = tasks.filter(({ end }) => end < today);
  const coming = tasks.filter(({ end }) => end >= today);
  const listedIds = new Set(coming.slice(0, MOST_LINES).map(({ id }) => id));
  const context = { ...options, nameOf: taskNamer(project), listedIds };

  const paragraphs = [
    headingText(project, options),
    last && changesText(changes, last.sentOn, context),
    overdue.length > 0 && listText('Overdue:', overdue, (task) => taskLine(task, context)),
    comingText(coming, context),
  ];
  return { text: paragraphs.filter(Boolean).join('\n\n'), leftOut: changes.slice(MOST_LINES) };
}
