import { z } from 'zod';

// A large plan has over 100,000 values, and zod's own objects and lists spend far longer handing
// each one on than its check takes. These call the check themselves. They also stop at the first
// fault, where zod's would describe each of a million.

type Context = z.core.ParsePayload;
type Read<Value> = (value: unknown, context: Context) => Value;

/** The rule ends a sentence that begins with the field's name. */
export function refuse(context: Context, rule: string, path: PropertyKey[] = []): never {
  context.issues.push({ code: 'custom', message: rule, path, input: context.value });
  return z.NEVER;
}

/** Passes a refusal on, with the field or the place in a list where it arose. */
function refusedAt(key: PropertyKey, { issues: [issue] }: Context): never {
  issue.path?.unshift(key);
  return z.NEVER;
}

/** A schema as a function, which a `z.transform` with nothing added to it is already. */
function readerOf<Value>(schema: z.ZodType<Value>): Read<Value> {
  if (schema instanceof z.ZodTransform && !schema.def.checks) {
    return schema.def.transform as Read<Value>;
  }
  return (value, context) => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const [{ message, path }] = result.error.issues;
    return refuse(context, message, path);
  };
}

/** Other programs write `null` for a field that they have no value for. */
export function optional<Value>(schema: z.ZodType<Value>, usual: Value) {
  const read = readerOf(schema);
  return z.transform((value, context) =>
    value === undefined || value === null ? usual : read(value, context),
  ) as z.ZodType<Value>;
}

export function list<Entry>(entry: z.ZodType<Entry>) {
  const read = readerOf(entry);
  return z.transform((values, context) => {
    if (!Array.isArray(values)) return refuse(context, 'must be a list');
    const entries: Entry[] = [];
    for (const value of values) {
      entries.push(read(value, context));
      if (context.issues.length > 0) return refusedAt(entries.length - 1, context);
    }
    return entries;
  });
}

/** Leaves out any field that the shape does not name. */
export function fieldSet<Shape extends Record<string, z.ZodType>>(shape: Shape) {
  const fields = Object.entries(shape).map(([name, schema]) => ({ name, read: readerOf(schema) }));
  return z.transform((value, context) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      return refuse(context, 'must be a set of fields');
    }
    const record: Record<string, unknown> = {};
    for (const { name, read } of fields) {
      record[name] = read(value[name as keyof object], context);
      if (context.issues.length > 0) return refusedAt(name, context);
    }
    return record as z.output<z.ZodObject<Shape>>;
  });
}
