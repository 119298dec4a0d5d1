import { z } from 'zod';

import { PLAN_LIMITS, TEXT_LIMITS } from '@/constants/limits';
import { DEFAULT_COLOUR } from '@/constants/taskColours';
import { ALLOWED_DAYS, dayFromIso } from '@/planning/dates/days';
import { isOrder, orderAt } from '@/planning/outline/ordering';
import { UNSTAMPED, USUAL_WEEKEND } from '@/planning/records';
import { stampsSchema, type Fields } from '@/types/recordSchemas';

// Each message ends a sentence that begins with the field's name.

export const fieldSet = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape, 'must be a set of fields');

/** Stops at the first bad entry, where `z.array` would describe each of a million. */
export const list = <Entry>(entry: z.ZodType<Entry>) =>
  z.custom<unknown[]>(Array.isArray, 'must be a list').transform((values, context) => {
    const entries: Entry[] = [];
    for (const value of values) {
      const result = entry.safeParse(value);
      if (!result.success) {
        const [{ message, path }] = result.error.issues;
        context.addIssue({ code: 'custom', message, path: [entries.length, ...path] });
        return z.NEVER;
      }
      entries.push(result.data);
    }
    return entries;
  });

/** Other programs write `null` for a field that they have no value for. */
const optional = <Value>(schema: z.ZodType<Value>, usual: Value) =>
  schema.nullish().transform((value) => value ?? usual);

const id = () => z.string('must be text').min(1, 'must not be empty');

const matching = (pattern: RegExp, rule: string) => z.string(rule).regex(pattern, rule);

function text(limit: keyof typeof TEXT_LIMITS) {
  const most = TEXT_LIMITS[limit];
  return z.string('must be text').max(most, `must have at most ${most} characters`);
}

const name = (limit: keyof typeof TEXT_LIMITS) => text(limit).regex(/\S/, 'must not be empty');

function wholeNumber(least: number, most: number) {
  const rule = `must be a whole number from ${least} to ${most}`;
  return z.int(rule).min(least, rule).max(most, rule);
}

const day = z.iso
  .date('must be a real date, written like 2027-05-31')
  .transform(dayFromIso)
  .refine(
    (value) => value >= ALLOWED_DAYS.start && value <= ALLOWED_DAYS.end,
    `must be in the years ${PLAN_LIMITS.firstYear} to ${PLAN_LIMITS.lastYear}`,
  );

const MOMENT_RULE = 'must be written like 2027-05-31T09:00:00Z';
const MOMENT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

const moment = matching(MOMENT, MOMENT_RULE)
  // Databases write a space for the T and no colon in the offset, which not every engine parses.
  .transform((iso) => Date.parse(iso.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')))
  .refine(Number.isFinite, MOMENT_RULE);

const colour = matching(/^#([\da-f]{3}){1,2}$/i, 'must be written like #3B82F6').transform((hex) =>
  hex.length === 4 ? hex.replace(/\w/g, '$&$&') : hex,
);

const country = matching(/^[a-z]{2}$/i, 'must be a country code like DE').toUpperCase();

/** A link or a file numbers its rows. Drive keeps each order as it is, so that copies can merge. */
const order = z.union(
  [z.string().refine(isOrder, 'must be a number'), z.number().transform(orderAt)],
  'must be a number',
);

const spansByTask = list(
  fieldSet({ taskId: id(), start: day, end: day }).refine(
    (span) => span.end >= span.start,
    'must not end before they start',
  ),
).transform((spans) => Object.fromEntries(spans.map(({ taskId, ...span }) => [taskId, span])));

const FURTHEST_OFFSET = ALLOWED_DAYS.end - ALLOWED_DAYS.start;

/** A missing id or order is read as empty, for `toProject` to fill in from the record's place. */
export const FIELDS: Fields = {
  id: optional(id(), ''),
  taskId: id(),
  phaseId: id(),
  parentId: optional<string | null>(id(), null),
  order: optional(order, ''),
  stamps: optional(stampsSchema, UNSTAMPED),
  flag: optional(z.boolean('must be true or false'), false),
  number: z.number('must be a number'),
  colour: optional(colour, DEFAULT_COLOUR),
  country: optional<string | null>(country, null),
  day,
  days: optional(list(day), []),
  weekend: optional(
    list(wholeNumber(0, 6)).refine(
      (days) => new Set(days).size < 7,
      'must leave at least one working day in the week',
    ),
    USUAL_WEEKEND,
  ),
  gapDays: optional(wholeNumber(0, PLAN_LIMITS.lagDays), 0),
  offsetDays: optional(wholeNumber(-FURTHEST_OFFSET, FURTHEST_OFFSET), 0),
  moment: optional(moment, 0),
  people: optional(list(name('personName')), []),
  spansByTask,
  name,
  text,
  wholeNumber,
  matching,
  optional,
};
