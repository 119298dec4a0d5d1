import { z } from 'zod';

import type { Day, Span, Weekday } from '@/types/calendar.types';

export const stampSchema = z.object({
  /** When an edit was made, in milliseconds since 1970. */
  at: z.number(),
  /** The id of the device that made it. */
  by: z.string(),
  /** By other device, the time of its latest edit that this one knowingly replaced. */
  seen: z.record(z.string(), z.number()).optional(),
  /** By other device, the time of an older edit that made the very same change. */
  alsoBy: z.record(z.string(), z.number()).optional(),
});

/** The last edit of each aspect that has had one, and when the record was `added` and `restored`. */
export const stampsSchema = z.record(z.string(), stampSchema.optional());

type TextLimit = 'projectName' | 'phaseName' | 'taskName' | 'checklistItem' | 'notes';

/**
 * How each sort of field is read. Storage holds a value as it is in memory, while the envelope
 * spells dates out and holds its values to the limits on input.
 */
export interface Fields {
  /** Nothing refers to some records, so a sender may leave their ids out. */
  id: z.ZodType<string>;
  taskId: z.ZodType<string>;
  phaseId: z.ZodType<string>;
  /** The phase that a row stands in. */
  parentId: z.ZodType<string | null>;
  /** Sorts as text. There is always room between two, so moving a row changes that row alone. */
  order: z.ZodType<string>;
  stamps: z.ZodType<z.infer<typeof stampsSchema>>;
  flag: z.ZodType<boolean>;
  number: z.ZodType<number>;
  colour: z.ZodType<string>;
  /** ISO 3166-1, such as `DE`. */
  country: z.ZodType<string | null>;
  day: z.ZodType<Day>;
  days: z.ZodType<Day[]>;
  weekend: z.ZodType<Weekday[]>;
  gapDays: z.ZodType<number>;
  offsetDays: z.ZodType<number>;
  /** Milliseconds since 1970, or 0 for never. */
  moment: z.ZodType<number>;
  people: z.ZodType<string[]>;
  spansByTask: z.ZodType<Record<string, Span>>;
  name(limit: TextLimit): z.ZodType<string>;
  text(limit: TextLimit): z.ZodType<string>;
  wholeNumber(least: number, most: number): z.ZodType<number>;
  matching(pattern: RegExp, rule: string): z.ZodType<string>;
  optional<Value>(schema: z.ZodType<Value>, usual: Value): z.ZodType<Value>;
}

const REMINDER_KINDS = ['start', 'dayBeforeStart', 'end', 'dayBeforeEnd', 'custom'] as const;

/**
 * The one description of each record. It gives the record's type, checks it in storage and in the
 * envelope, and tells the envelope what to write. A new field must have a usual value, because
 * what is already stored lacks it. Each rule ends a sentence that begins with the field's name.
 */
export function recordSchemas(field: Fields) {
  const record = <Shape extends z.ZodRawShape>(id: z.ZodType<string>, shape: Shape) =>
    z.object({ id, ...shape, stamps: field.stamps }, 'must be a set of fields');

  return {
    settings: record(field.id, {
      name: field.name('projectName'),
      colour: field.colour,
      workingDaysOnly: field.flag,
      holidayCountry: field.country,
      holidayRegion: field.optional<string | null>(
        field.matching(/^[A-Z]{2}-.{1,40}$/, 'must be a code like DE-BY').nullable(),
        null,
      ),
      weekendDays: field.weekend,
      extraDaysOff: field.days,
      weekStart: field.optional(z.literal([0, 1], 'must be 0 for Sunday or 1 for Monday'), 1),
    }),

    phases: record(field.phaseId, {
      name: field.name('phaseName'),
      phaseId: field.parentId,
      order: field.order,
    }),

    tasks: record(field.taskId, {
      name: field.name('taskName'),
      start: field.day,
      end: field.day,
      isMilestone: field.flag,
      /** Dependencies never push a task whose date is fixed. */
      isFixed: field.flag,
      /** Such a task counts calendar days and may start on any day. */
      runsOnDaysOff: field.flag,
      /** Kept in step with the checklist when the task has one. */
      progress: field.optional(field.wholeNumber(0, 100), 0),
      done: field.flag,
      /** What clearing Done goes back to. */
      progressBeforeDone: field.optional(field.wholeNumber(0, 99), 0),
      /** What a person last entered, while a checklist sets something else. */
      enteredProgress: field.optional<number | null>(field.wholeNumber(0, 100).nullable(), null),
      colour: field.colour,
      notes: field.optional(field.text('notes'), ''),
      people: field.people,
      phaseId: field.parentId,
      order: field.order,
      /** When a dependency last moved the task. A push is nobody's edit, so it makes no stamp. */
      pushedAt: field.moment,
    }),

    checklist: record(field.id, {
      taskId: field.taskId,
      text: field.name('checklistItem'),
      checked: field.flag,
      /** Whether ticking its task done checked it, so that clearing Done unchecks it. */
      isCheckedByDone: field.flag,
      order: field.order,
    }),

    /** Always finish-to-start. */
    dependencies: record(field.id, {
      fromTaskId: field.taskId,
      toTaskId: field.taskId,
      lagDays: field.gapDays,
      /** How many days sooner the successor may start, so 1 is the predecessor's last day. */
      overlapDays: field.gapDays,
    }),

    reminders: record(field.id, {
      taskId: field.taskId,
      kind: z.enum(REMINDER_KINDS, `must be one of ${REMINDER_KINDS.join(', ')}`),
      /** On the device's clock. */
      time: field.optional(
        field.matching(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be written like 09:00'),
        '09:00',
      ),
      /** Signed calendar days from the task's start. It counts only when the kind is custom. */
      customOffsetDays: field.offsetDays,
    }),

    images: record(field.id, {
      taskId: field.taskId,
      /**
       * A name and not a path, because the documents folder moves when iOS updates the app. It is
       * joined onto the images folder, so it must not be able to lead out of it.
       */
      fileName: field.matching(/^\w[\w.-]{0,127}$/, 'must be a plain file name'),
      width: field.number,
      height: field.number,
      createdAt: field.moment,
    }),

    baselines: record(field.id, {
      savedOn: field.day,
      spans: field.spansByTask,
    }),
  };
}

export type RecordSchemas = ReturnType<typeof recordSchemas>;
