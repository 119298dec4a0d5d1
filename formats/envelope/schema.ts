import { z } from 'zod';

import { fieldSet, list, optional } from '@/formats/envelope/containers';
import { FIELDS } from '@/formats/envelope/fields';
import { LIST_KINDS } from '@/planning/records';
import { recordSchemas, stampSchema } from '@/types/recordSchemas';

export const FORMAT_VERSION = 2;

export const RECORD_SCHEMAS = recordSchemas(FIELDS);

const optionalList = <Entry>(entry: z.ZodType<Entry>) => optional(list(entry), []);
const { tasks, dependencies, checklist, reminders, phases, images } = RECORD_SCHEMAS;

const taskSchema = fieldSet(tasks.shape)
  .refine((task) => task.end >= task.start, { path: ['end'], error: 'must not be before start' })
  .refine((task) => !task.isMilestone || task.end === task.start, {
    path: ['end'],
    error: 'must be the same as start for a milestone',
  });

const dependencySchema = fieldSet({
  ...dependencies.shape,
  type: optional(FIELDS.matching(/^(fs|finish.?to.?start)$/i, 'must be finish-to-start'), ''),
}).transform(({ type: _type, ...dependency }) => dependency);

const [firstTombstone, ...otherTombstones] = LIST_KINDS.map((kind) =>
  z.object({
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
  checklist: optionalList(fieldSet(checklist.shape)),
  dependencies: optionalList(dependencySchema),
  reminders: optionalList(fieldSet(reminders.shape)),
  phases: optionalList(fieldSet(phases.shape)),
  baseline: RECORD_SCHEMAS.baselines.nullish(),
  images: optionalList(fieldSet(images.shape)),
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
