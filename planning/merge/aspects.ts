import { isSameSpan } from '@/planning/dates/days';
import { enteredProgressOf } from '@/planning/progress/progress';
import { cloneRecord } from '@/planning/records';
import { isAlikeButForSpan } from '@/planning/taskFields';
import type { RecordKind, RecordsByKind, Stamped, Task } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';

type EditableField<Kind extends RecordKind> = Exclude<
  keyof RecordsByKind[Kind],
  keyof Stamped | 'pushedAt'
>;

/**
 * The aspect that each field belongs to. An aspect is what a person thinks of as one thing, such as
 * a task's dates. It is stamped, merged and undone as a whole, and apart from the others.
 */
const ASPECTS = {
  settings: {
    name: 'name',
    colour: 'colour',
    workingDaysOnly: 'workingDays',
    holidayCountry: 'holidays',
    holidayRegion: 'holidays',
    weekendDays: 'weekend',
    extraDaysOff: 'daysOff',
    weekStart: 'weekStart',
  },
  phases: { name: 'name', phaseId: 'place', order: 'place' },
  tasks: {
    name: 'name',
    start: 'dates',
    end: 'dates',
    isMilestone: 'dates',
    isFixed: 'dates',
    runsOnDaysOff: 'dates',
    progress: 'progress',
    done: 'progress',
    progressBeforeDone: 'progress',
    enteredProgress: 'progress',
    colour: 'colour',
    notes: 'notes',
    people: 'people',
    phaseId: 'place',
    order: 'place',
  },
  checklist: {
    text: 'text',
    checked: 'checked',
    isCheckedByDone: 'checked',
    taskId: 'place',
    order: 'place',
  },
  dependencies: { fromTaskId: 'gap', toTaskId: 'gap', lagDays: 'gap', overlapDays: 'gap' },
  reminders: { taskId: 'time', kind: 'time', time: 'time', customOffsetDays: 'time' },
  images: { taskId: 'file', fileName: 'file', width: 'file', height: 'file', createdAt: 'file' },
  baselines: { savedOn: 'dates', spans: 'dates' },
} as const satisfies { [Kind in RecordKind]: Record<EditableField<Kind>, string> };

export type AspectOf<Kind extends RecordKind> = string &
  (typeof ASPECTS)[Kind][keyof (typeof ASPECTS)[Kind]];

function fieldsByAspect(aspects: Record<string, string>): Record<string, string[]> {
  const fields: Record<string, string[]> = {};
  for (const [field, aspect] of Object.entries(aspects)) (fields[aspect] ??= []).push(field);
  return fields;
}

const FIELDS = Object.fromEntries(
  Object.entries(ASPECTS).map(([kind, aspects]) => [kind, fieldsByAspect(aspects)]),
);

type Values = Stamped & Record<string, unknown>;

/** The aspects in which two versions of a record differ. */
export function changedAspects(kind: RecordKind, before: Stamped, after: Stamped): string[] {
  if (before === after) return [];
  if (kind === 'tasks' && isAlikeButForSpan(before as Task, after as Task)) {
    return isSameSpan(before as Task, after as Task) ? [] : ['dates'];
  }
  const aspects: Record<string, string> = ASPECTS[kind];
  const changed: string[] = [];
  for (const field in after) {
    const old = (before as Values)[field];
    const current = (after as Values)[field];
    if (old === current) continue;
    const aspect = aspects[field];
    if (aspect && !changed.includes(aspect) && !isEqual(old, current)) changed.push(aspect);
  }
  return changed;
}

/** Whether a person would see that two versions of a record differ in an aspect. */
export function looksDifferent(kind: RecordKind, a: Stamped, b: Stamped, aspect: string): boolean {
  if (aspect === 'progress') return enteredProgressOf(a as Task) !== enteredProgressOf(b as Task);
  // A tick's other field only remembers how to clear Done.
  const fields = aspect === 'checked' ? [aspect] : FIELDS[kind][aspect];
  return fields.some((field) => !isEqual((a as Values)[field], (b as Values)[field]));
}

/** The aspects that someone has entered. Adding a record enters all of them. */
export function editedAspects(kind: RecordKind, { stamps }: Stamped): string[] {
  const aspects = FIELDS[kind];
  return stamps.added
    ? Object.keys(aspects)
    : Object.keys(stamps).filter((name) => name in aspects);
}

/** Whether a person could not tell two records apart. */
export function looksAlike(kind: RecordKind, a: Stamped, b: Stamped): boolean {
  return changedAspects(kind, a, b).length === 0;
}

/** A record with some aspects taken from another version of it. Its stamps stay. */
export function withAspects<T extends Stamped>(
  kind: RecordKind,
  record: T,
  source: Stamped,
  taken: readonly string[],
): T {
  const result = cloneRecord(kind, record);
  for (const aspect of taken) {
    for (const field of FIELDS[kind][aspect]) (result as Values)[field] = (source as Values)[field];
  }
  return result;
}

export function valuesOf(kind: RecordKind, record: Stamped, aspect: string): unknown[] {
  return FIELDS[kind][aspect].map((field) => (record as Values)[field]);
}
