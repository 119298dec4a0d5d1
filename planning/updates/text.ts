import { isSameSpan, overallSpan } from '@/planning/dates/days';
import { changesSince, mostPressingFirst, tasksFor } from '@/planning/updates/sent';
import type { Day, Span } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import type { SentTask, SentUpdate } from '@/types/sharing.types';
import { numberText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

const MOST_LINES = 40;

interface TextOptions {
  /** Undefined for everyone. */
  person?: string;
  period?: Span;
  last?: SentUpdate;
  today: Day;
  writeDay(day: Day): string;
}

/** A task that is gone is named as it was sent, which gives away nothing of what became of it. */
function changeLine({ before, after }: Change<SentTask>, { person, writeDay }: TextOptions) {
  const dates = (span: Span) => spanText(span, writeDay);
  if (!before) return `${after!.name} is new: ${dates(after!)}`;
  if (!after) {
    const fate = person ? 'is no longer on your list' : 'is no longer planned';
    return `${before.name} ${fate} (was ${dates(before)})`;
  }

  const isRenamed = before.name !== after.name;
  const name = isRenamed ? `${after.name} (formerly ${before.name})` : after.name;
  if (after.done) return `${name} is done`;
  if (before.done) return `${name} is open again: ${dates(after)}`;
  if (isSameSpan(before, after)) return `${before.name} is now called ${after.name}`;
  if (before.start === after.start) {
    return `${name} now ends ${writeDay(after.end)} (was ${writeDay(before.end)})`;
  }
  return `${name} is now ${dates(after)} (was ${dates(before)})`;
}

function comingLine(task: Task, { person, today, writeDay }: TextOptions): string {
  const who = !person && task.people.length > 0 ? ` (${task.people.join(', ')})` : '';
  if (task.end < today) return `${task.name}: was due ${writeDay(task.end)}${who}`;
  if (task.start < today) return `${task.name}: until ${writeDay(task.end)}${who}`;
  return `${task.name}: ${spanText(task, writeDay)}${who}`;
}

function listText<Item>(heading: string, items: Item[], lineOf: (item: Item) => string): string {
  const lines = items.slice(0, MOST_LINES).map((item) => `• ${lineOf(item)}`);
  if (items.length > MOST_LINES) lines.push(`and ${numberText(items.length - MOST_LINES)} more`);
  return [heading, ...lines].join('\n');
}

function changesText(changes: Change<SentTask>[], sentOn: Day, options: TextOptions): string {
  const since = options.writeDay(sentOn);
  if (changes.length === 0) return `No changes since ${since}.`;
  return listText(`Changes since ${since}:`, changes, (change) => changeLine(change, options));
}

function comingText(project: Project, options: TextOptions): string {
  const { person, period, today, writeDay } = options;
  const tasks = tasksFor(project, person).filter(
    ({ done, start }) => !done && (!period || start <= period.end),
  );
  const until = period ? ` to ${writeDay(period.end)}` : '';
  if (tasks.length === 0) return `Nothing is planned from now${until || ' on'}.`;
  const heading = period ? `From now${until}:` : 'Coming up:';
  return listText(heading, mostPressingFirst(tasks, today), (task) => comingLine(task, options));
}

/** Plain lines for any chat: what has changed since the last update, then what is coming. */
export function writeUpdate(project: Project, options: TextOptions) {
  const { person, last, writeDay } = options;
  const span = overallSpan(project.tasks);
  const changes = last ? changesSince(last, project) : [];
  const paragraphs = [
    `${project.settings.name}: update${person ? ` for ${person}` : ''}`,
    last && changesText(changes, last.sentOn, options),
    comingText(project, options),
    !person && span && `The plan ends ${writeDay(span.end)}.`,
  ];
  return { text: paragraphs.filter(Boolean).join('\n\n'), leftOut: changes.slice(MOST_LINES) };
}
