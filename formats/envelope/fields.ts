import { z } from 'zod';

import { PLAN_LIMITS } from '@/constants/limits';
import { ALLOWED_DAYS, dayFromIso } from '@/planning/days';

// Each message ends a sentence that begins with the field's name.

export const id = () => z.string('must be text').min(1, 'must not be empty');

export const flag = () => z.boolean('must be true or false').nullish();

export const number = () => z.number('must be a number');

export const text = (limit: number) =>
  z.string('must be text').max(limit, `must have at most ${limit} characters`);

export const name = (limit: number) => text(limit).regex(/\S/, 'must not be empty');

export const matching = (pattern: RegExp, rule: string) => z.string(rule).regex(pattern, rule);

export function wholeNumber(least: number, most: number) {
  const rule = `must be a whole number from ${least} to ${most}`;
  return z.int(rule).min(least, rule).max(most, rule);
}

export const day = () =>
  z.iso
    .date('must be a real date, written like 2027-05-31')
    .transform(dayFromIso)
    .refine(
      (value) => value >= ALLOWED_DAYS.start && value <= ALLOWED_DAYS.end,
      `must be in the years ${PLAN_LIMITS.firstYear} to ${PLAN_LIMITS.lastYear}`,
    );

export function moment() {
  const rule = 'must be written like 2027-05-31T09:00:00Z';
  // Databases write a space for the T and no colon in the offset, which not every engine parses.
  return matching(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/, rule)
    .transform((iso) => Date.parse(iso.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')))
    .refine(Number.isFinite, rule);
}

export const colour = () =>
  matching(/^#([\da-f]{3}){1,2}$/i, 'must be written like #3B82F6')
    .transform((hex) => (hex.length === 4 ? hex.replace(/\w/g, '$&$&') : hex))
    .nullish();

export const record = <Shape extends z.ZodRawShape>(shape: Shape) =>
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
