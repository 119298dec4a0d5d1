import { z } from 'zod';

import { RECORD_KINDS } from '@/planning/records';
import { recordSchemas, stampSchema, stampsSchema } from '@/types/recordSchemas';
import type { RecordKind, Tombstone } from '@/types/records.types';
import type { Conflict, DriveState } from '@/types/sync.types';

const text = z.string();
const number = z.number();

export const spanSchema = z.object({ start: number, end: number });

/**
 * Storage holds records as they are in memory. It checks their shape and not the limits on input,
 * so that tightening a limit can never lock someone out of a saved project.
 */
export const RECORD_SCHEMAS = recordSchemas({
  id: text,
  taskId: text,
  phaseId: text,
  parentId: text.nullable().default(null),
  order: text,
  stamps: stampsSchema,
  flag: z.boolean().default(false),
  number,
  colour: text,
  country: text.nullable(),
  day: number,
  days: z.array(number),
  weekend: z.array(number),
  gapDays: number.default(0),
  offsetDays: number.default(0),
  moment: number.default(0),
  people: z.array(text).default([]),
  spansByTask: z.record(text, spanSchema),
  name: () => text,
  text: () => text,
  wholeNumber: () => number,
  matching: () => text,
  optional: (schema, usual) => schema.prefault(usual),
});

/** A schema for each kind of record, told apart by `kind`. */
export function forEachKind<Value>(shapeFor: (kind: RecordKind) => z.ZodRawShape) {
  const [first, ...others] = RECORD_KINDS.map((kind) =>
    z.object({ id: text, kind: z.literal(kind), ...shapeFor(kind) }),
  );
  return z.discriminatedUnion('kind', [first, ...others]) as z.ZodType as z.ZodType<Value>;
}

export const tombstoneSchema = forEachKind<Tombstone>((kind) => ({
  stamp: stampSchema.nullable(),
  record: RECORD_SCHEMAS[kind].nullable(),
}));

export const conflictSchema = forEachKind<Conflict>((kind) => ({
  recordId: text,
  aspect: text.nullable(),
  mine: RECORD_SCHEMAS[kind].nullable(),
  deletedAt: number.optional(),
}));

export const driveStateSchema: z.ZodType<DriveState> = z.object({
  fileId: text,
  packId: text,
  folderId: text.nullable(),
  email: text,
  lastSyncAt: number.nullable(),
  revision: text.nullable(),
  sentUpTo: number,
  owesUpload: z.boolean(),
  pack: z.object({
    revision: text.nullable(),
    imageIds: z.array(text),
    mayHaveChanged: z.boolean(),
  }),
});
