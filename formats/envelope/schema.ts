import { z } from 'zod';

import { PLAN_LIMITS, TEXT_LIMITS } from '@/constants/limits';
import { REMINDER_KINDS } from '@/constants/reminders';
import * as field from '@/formats/envelope/fields';
import { ALLOWED_DAYS } from '@/planning/days';
import { RECORD_KINDS } from '@/planning/records';

export const FORMAT_VERSION = 1;

const stampFields = () => ({
  updatedAt: field.moment().nullish(),
  deviceId: z.string('must be text').nullish(),
  seen: z.record(z.string(), field.number(), 'must be a set of fields').nullish(),
});

/** Nothing refers to a record of this sort, so a link leaves out its id. */
const ownedFields = () => ({ ...stampFields(), id: field.id().nullish(), taskId: field.id() });

const projectSchema = () =>
  field.record({
    id: field.id().nullish(),
    name: field.name(TEXT_LIMITS.projectName),
    createdAt: field.moment().nullish(),
    updatedAt: field.moment().nullish(),
    colour: field.colour(),
    workingDaysOnly: field.flag(),
    holidayCountry: field
      .matching(/^[a-z]{2}$/i, 'must be a country code like DE')
      .toUpperCase()
      .nullish(),
    holidayRegion: field.matching(/^[A-Z]{2}-.{1,40}$/, 'must be a code like DE-BY').nullish(),
    weekStart: z.literal([0, 1], 'must be 0 for Sunday or 1 for Monday').nullish(),
    weekendDays: field
      .list(field.wholeNumber(0, 6))
      .refine((days) => new Set(days).size < 7, 'must leave at least one working day in the week')
      .nullish(),
    extraDaysOff: field.list(field.day()).nullish(),
    settingsStamp: field.record(stampFields()).nullish(),
  });

const liveTaskSchema = () =>
  field
    .record({
      ...stampFields(),
      id: field.id(),
      deleted: z.literal(false).nullish(),
      name: field.name(TEXT_LIMITS.taskName),
      start: field.day(),
      end: field.day(),
      isMilestone: field.flag(),
      isFixed: field.flag(),
      progress: field.wholeNumber(0, 100).nullish(),
      done: field.flag(),
      colour: field.colour(),
      notes: field.text(TEXT_LIMITS.notes).nullish(),
      phaseId: field.id().nullish(),
      order: field.number().nullish(),
      pushedAt: field.moment().nullish(),
    })
    .refine((task) => task.end >= task.start, { path: ['end'], error: 'must not be before start' })
    .refine((task) => !task.isMilestone || task.end === task.start, {
      path: ['end'],
      error: 'must be the same as start for a milestone',
    });

const taskSchema = () =>
  z.discriminatedUnion(
    'deleted',
    [
      liveTaskSchema(),
      field.record({ ...stampFields(), id: field.id(), deleted: z.literal(true) }),
    ],
    {
      error: ({ code }) =>
        code === 'invalid_union' ? 'must be true or false' : 'must be a set of fields',
    },
  );

const phaseSchema = () =>
  field.record({
    ...stampFields(),
    id: field.id(),
    name: field.name(TEXT_LIMITS.phaseName),
    order: field.number().nullish(),
  });

const checklistItemSchema = () =>
  field.record({
    ...ownedFields(),
    text: field.name(TEXT_LIMITS.checklistItem),
    checked: field.flag(),
    order: field.number().nullish(),
  });

const dependencySchema = () =>
  field.record({
    ...stampFields(),
    id: field.id().nullish(),
    fromTaskId: field.id(),
    toTaskId: field.id(),
    type: field.matching(/^(fs|finish.?to.?start)$/i, 'must be finish-to-start').nullish(),
    lagDays: field.wholeNumber(0, PLAN_LIMITS.lagDays).nullish(),
  });

function reminderSchema() {
  const furthest = ALLOWED_DAYS.end - ALLOWED_DAYS.start;
  return field.record({
    ...ownedFields(),
    kind: z.enum(REMINDER_KINDS, `must be one of ${REMINDER_KINDS.join(', ')}`),
    time: field.matching(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be written like 09:00').nullish(),
    customOffsetDays: field.wholeNumber(-furthest, furthest).nullish(),
  });
}

const baselineSchema = () =>
  field.record({
    ...stampFields(),
    savedOn: field.day(),
    spans: field.list(
      field
        .record({ taskId: field.id(), start: field.day(), end: field.day() })
        .refine((span) => span.end >= span.start, 'must not end before they start'),
    ),
  });

const imageSchema = () =>
  field.record({
    ...ownedFields(),
    // The name is joined onto the images folder, so it must not be able to lead out of it.
    fileName: field.matching(/^\w[\w.-]{0,127}$/, 'must be a plain file name'),
    width: field.number(),
    height: field.number(),
    createdAt: field.moment(),
  });

const tombstoneSchema = () =>
  field.record({
    ...stampFields(),
    id: field.id(),
    kind: z.enum(RECORD_KINDS, `must be one of ${RECORD_KINDS.join(', ')}`),
  });

/** Built on first use, so that it costs nothing at start-up. */
export const envelopeSchema = z.lazy(() =>
  z.object({
    formatVersion: z.literal(FORMAT_VERSION, `must be the number ${FORMAT_VERSION}`),
    project: projectSchema(),
    tasks: field.list(taskSchema()),
    checklist: field.list(checklistItemSchema()).nullish(),
    dependencies: field.list(dependencySchema()).nullish(),
    reminders: field.list(reminderSchema()).nullish(),
    phases: field.list(phaseSchema()).nullish(),
    baseline: baselineSchema().nullish(),
    images: field.list(imageSchema()).nullish(),
    tombstones: field.list(tombstoneSchema()).nullish(),
  }),
);

/** A checked envelope, with its dates as days and its moments as milliseconds. */
export type Envelope = z.output<typeof envelopeSchema>;
