import { z } from 'zod';

import { FIELDS, fieldSet, list } from '@/formats/envelope/fields';
import { LIST_KINDS } from '@/planning/records';
import { recordSchemas, stampSchema } from '@/types/recordSchemas';

export const FORMAT_VERSION = 2;

export const RECORD_SCHEMAS = recordSchemas(FIELDS);

const { optional, matching } = FIELDS;
const optionalList = <Entry>(entry: z.ZodType<Entry>) => optional(list(entry), []);

const taskSchema = RECORD_SCHEMAS.tasks
  .refine((task) => task.end >= task.start, { path: ['end'], error: 'must not be before start' })
  .refine((task) => !task.isMilestone || task.end === task.start, {
    path: ['end'],
    error: 'must be the same as start for a milestone',
  });

const dependencySchema = RECORD_SCHEMAS.dependencies
  .extend({ type: matching(/^(fs|finish.?to.?start)$/i, 'must be finish-to-start').nullish() })
  .transform(({ type: _type, ...dependency }) => dependency);

const [firstTombstone, ...otherTombstones] = LIST_KINDS.map((kind) =>
  fieldSet({
    id: z.string('must be text'),
    kind: z.literal(kind),
    stamp: stampSchema.nullable().default(null),
    record: RECORD_SCHEMAS[kind].nullish(),
  }),
);

export const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION, `must be the number 1 or ${FORMAT_VERSION}`),
  project: RECORD_SCHEMAS.settings.extend({ createdAt: FIELDS.moment, updatedAt: FIELDS.moment }),
  tasks: list(taskSchema),
  checklist: optionalList(RECORD_SCHEMAS.checklist),
  dependencies: optionalList(dependencySchema),
  reminders: optionalList(RECORD_SCHEMAS.reminders),
  phases: optionalList(RECORD_SCHEMAS.phases),
  baseline: RECORD_SCHEMAS.baselines.nullish(),
  images: optionalList(RECORD_SCHEMAS.images),
  tombstones: optionalList(
    z.discriminatedUnion(
      'kind',
      [firstTombstone, ...otherTombstones],
      `must be one of ${LIST_KINDS.join(', ')}`,
    ),
  ),
});

/** A checked envelope, with its values as they are in memory. */
export type Envelope = z.output<typeof envelopeSchema>;
