import { cutToLength } from '@/utils/characters';

import type { z } from 'zod';

const LONGEST_QUOTE = 40;

const ENTRY_NAMES: Record<PropertyKey, string | undefined> = {
  tasks: 'Task',
  phases: 'Phase',
  checklist: 'Checklist item',
  dependencies: 'Dependency',
  reminders: 'Reminder',
  images: 'Image',
  tombstones: 'Deleted record',
};

/** Looks inside JSON that has not been checked. */
export function valueAt(json: unknown, ...path: PropertyKey[]): unknown {
  let value = json;
  for (const key of path) value = Object(value)[key];
  return value;
}

function quoted(value: unknown): string | null {
  if (typeof value !== 'string' || !value.trim()) return null;
  return value.length > LONGEST_QUOTE ? `"${cutToLength(value, LONGEST_QUOTE)}…"` : `"${value}"`;
}

/** Such as `Task "Tiling"` or `Reminder 2 of "Tiling"`. */
function entryText(json: unknown, list: PropertyKey, place: number): string {
  const entry = valueAt(json, list, place);
  const title = quoted(valueAt(entry, 'name') ?? valueAt(entry, 'text')) ?? place + 1;
  const ownerId = valueAt(entry, 'taskId') ?? valueAt(entry, 'toTaskId');
  const tasks = valueAt(json, 'tasks');
  const owner =
    ownerId && Array.isArray(tasks) && tasks.find((task) => valueAt(task, 'id') === ownerId);
  const ownerName = quoted(valueAt(owner, 'name'));
  return `${ENTRY_NAMES[list]} ${title}${ownerName ? ` of ${ownerName}` : ''}`;
}

/** A sentence that names the record and the field, such as `Task "Tiling": end is missing.` */
export function describeProblem(
  json: unknown,
  { path, message }: Pick<z.core.$ZodIssue, 'path' | 'message'>,
): string {
  const fault = valueAt(json, ...path) === undefined ? 'is missing' : message;
  const [part, inPart, inEntry] = path;
  if (inPart === undefined) return `The plan's "${String(part)}" field ${fault}.`;
  if (typeof inPart !== 'number') return `The ${String(part)}'s ${String(inPart)} ${fault}.`;
  const entry = entryText(json, part, inPart);
  return inEntry === undefined ? `${entry} ${fault}.` : `${entry}: ${String(inEntry)} ${fault}.`;
}
