import { z } from 'zod';

import { PLAN_LIMITS, TEXT_LIMITS } from '@/constants/limits';
import { DEFAULT_COLOUR } from '@/constants/taskColours';
import { fieldSet, list, optional, refuse } from '@/formats/envelope/containers';
import { ALLOWED_DAYS, dayFromIso, includesDay } from '@/planning/dates/days';
import { isOrder, orderAt } from '@/planning/outline/ordering';
import { UNSTAMPED, USUAL_WEEKEND } from '@/planning/records';
import { stampsSchema, type Fields } from '@/types/recordSchemas';

// A field that every task or dependency has is one `z.transform`, which is the quickest to read.
// Each rule ends a sentence that begins with the field's name.

const matches = (pattern: RegExp, value: unknown): value is string =>
  typeof value === 'string' && pattern.test(value);

const matching = (pattern: RegExp, rule: string) => z.string(rule).regex(pattern, rule);

const id = () =>
  z.transform((value, context) => {
    if (typeof value !== 'string') return refuse(context, 'must be text');
    return value || refuse(context, 'must not be empty');
  });

const flag = z.transform((value, context) =>
  typeof value === 'boolean' ? value : refuse(context, 'must be true or false'),
);

function text(limit: keyof typeof TEXT_LIMITS, { mayBeEmpty } = { mayBeEmpty: true }) {
  const most = TEXT_LIMITS[limit];
  return z.transform((value, context) => {
    if (typeof value !== 'string') return refuse(context, 'must be text');
    if (value.length > most) return refuse(context, `must have at most ${most} characters`);
    return mayBeEmpty || value.trim() ? value : refuse(context, 'must not be empty');
  });
}

const name = (limit: keyof typeof TEXT_LIMITS) => text(limit, { mayBeEmpty: false });

const wholeNumber = (least: number, most: number) =>
  z.transform((value, context) =>
    typeof value === 'number' && Number.isInteger(value) && value >= least && value <= most
      ? value
      : refuse(context, `must be a whole number from ${least} to ${most}`),
  );

const YEARS_RULE = `must be in the years ${PLAN_LIMITS.firstYear} to ${PLAN_LIMITS.lastYear}`;

const day = z.transform((value, context) => {
  if (!matches(z.regexes.date, value)) {
    return refuse(context, 'must be a real date, written like 2027-05-31');
  }
  const date = dayFromIso(value);
  return includesDay(ALLOWED_DAYS, date) ? date : refuse(context, YEARS_RULE);
});

const MOMENT_RULE = 'must be written like 2027-05-31T09:00:00Z';
/** It checks each part's range, since Hermes would read month 13 as January of the next year. */
const MOMENT =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[T ]([01]\d|2[0-4]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

const moment = z.transform((value, context) => {
  if (!matches(MOMENT, value)) return refuse(context, MOMENT_RULE);
  // Databases write a space for the T and no colon in the offset, which not every engine parses.
  const time = Date.parse(value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
  return Number.isFinite(time) ? time : refuse(context, MOMENT_RULE);
});

const colour = z.transform((value, context) => {
  if (!matches(/^#([\da-f]{3}){1,2}$/i, value)) {
    return refuse(context, 'must be written like #3B82F6');
  }
  return value.length === 4 ? value.replace(/\w/g, '$&$&') : value;
});

const country = matching(/^[a-z]{2}$/i, 'must be a country code like DE').toUpperCase();

/** A link or a file numbers its rows. Drive keeps each order as it is, so that copies can merge. */
const order = z.transform((value, context) => {
  if (typeof value === 'number' && Number.isFinite(value)) return orderAt(value);
  return typeof value === 'string' && isOrder(value) ? value : refuse(context, 'must be a number');
});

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
  flag: optional(flag, false),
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
