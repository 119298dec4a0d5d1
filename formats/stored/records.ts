import { z } from 'zod';

import { REMINDER_KINDS } from '@/constants/reminders';
import { RECORD_KINDS } from '@/planning/records';
import type { RecordKind, RecordsByKind, Tombstone } from '@/types/records.types';

// Storage holds records as they are in memory. These schemas check their shape and not the limits
// on input, so that tightening a limit can never lock someone out of a saved project.
// A new field needs a `.default()`, since projects that are already saved lack it.

const day = z.number();

export const spanSchema = z.object({ start: day, end: day });

const stamped = z.object({
  id: z.string(),
  stamp: z.object({
    updatedAt: z.number(),
    deviceId: z.string(),
    seen: z.record(z.string(), z.number()),
  }),
});

const ownedByTask = stamped.extend({ taskId: z.string() });

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<Required<RecordsByKind[Kind]>> } = {
  settings: stamped.extend({
    name: z.string(),
    colour: z.string(),
    workingDaysOnly: z.boolean(),
    holidayCountry: z.string().nullable(),
    holidayRegion: z.string().nullable(),
    weekendDays: z.array(z.number()),
    extraDaysOff: z.array(day),
    weekStart: z.literal([0, 1]),
  }),
  phases: stamped.extend({ name: z.string(), order: z.number() }),
  tasks: stamped.extend({
    name: z.string(),
    start: day,
    end: day,
    isMilestone: z.boolean(),
    isFixed: z.boolean(),
    progress: z.number(),
    done: z.boolean(),
    colour: z.string(),
    notes: z.string(),
    phaseId: z.string().nullable(),
    order: z.number(),
    pushedAt: z.number(),
  }),
  checklist: ownedByTask.extend({ text: z.string(), checked: z.boolean(), order: z.number() }),
  dependencies: stamped.extend({
    fromTaskId: z.string(),
    toTaskId: z.string(),
    lagDays: z.number(),
  }),
  reminders: ownedByTask.extend({
    kind: z.enum(REMINDER_KINDS),
    time: z.string(),
    customOffsetDays: z.number(),
  }),
  images: ownedByTask.extend({
    fileName: z.string(),
    width: z.number(),
    height: z.number(),
    createdAt: z.number(),
  }),
  baselines: stamped.extend({ savedOn: day, spans: z.record(z.string(), spanSchema) }),
};

export const tombstoneSchema: z.ZodType<Tombstone> = stamped.extend({ kind: z.enum(RECORD_KINDS) });
