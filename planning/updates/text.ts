import { isSameSpan, overallSpan } from '@/planning/days';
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
    return before.done ? null : `${before.name} ${fate} (was ${dates(before)})`;
  }

  const isRenamed = before.name !== after.name;
  const name = isRenamed ? `${after.name} (formerly ${before.name})` : after.name;
  if (after.done) return before.done ? null : `${name} is done`;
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

function listText(heading: string, lines: string[]): string {
  const shown = lines.slice(0, MOST_LINES).map((line) => `• ${line}`);
  const more = lines.length - shown.length;
  return [heading, ...shown, ...(more > 0 ? [`and ${numberText(more)} more`] : [])].join('\n');
}

function changesText(project: Project, last: SentUpdate, options: TextOptions): string {
  const since = options.writeDay(last.sentOn);
  const lines = changesSince(last, project).flatMap((change) => changeLine(change, options) ?? []);
  return lines.length > 0
    ? listText(`Changes since ${since}:`, lines)
    : `No changes since ${since}.`;
}

function comingText(project: Project, options: TextOptions): string {
  const { person, period, today, writeDay } = options;
  const tasks = tasksFor(project, person).filter(
    ({ done, start }) => !done && (!period || start <= period.end),
  );
  const lines = mostPressingFirst(tasks, today).map((task) => comingLine(task, options));
  const until = period ? ` to ${writeDay(period.end)}` : '';
  if (lines.length === 0) return `Nothing is planned from now${until || ' on'}.`;
  return listText(period ? `From now${until}:` : 'Coming up:', lines);
}

/** Plain lines for any chat: what has changed since the last update, then what is coming. */
export function updateText(project: Project, options: TextOptions): string {
  const { person, last, writeDay } = options;
  const span = overallSpan(project.tasks);
  const paragraphs = [
    `${project.settings.name}: update${person ? ` for ${person}` : ''}`,
    last && changesText(project, last, options),
    comingText(project, options),
    !person && span && `The plan ends ${writeDay(span.end)}.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
