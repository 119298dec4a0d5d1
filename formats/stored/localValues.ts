import { z } from 'zod';

import { RECORD_SCHEMAS, forEachKind } from '@/formats/stored/records';
import type { Renaming, StoredUpdate, UnseenChange, UnseenChanges } from '@/types/sharing.types';

const sentTask = RECORD_SCHEMAS.tasks.pick({
  id: true,
  name: true,
  start: true,
  end: true,
  done: true,
});

export const sentUpdateSchema: z.ZodType<StoredUpdate> = z.object({
  id: z.string(),
  person: z.string().optional(),
  sentOn: z.number(),
  planEnd: z.number().optional(),
  tasks: z.array(sentTask),
  firstLeftOut: sentTask.optional(),
});

export const renamingSchema: z.ZodType<Renaming> = z.object({ from: z.string(), to: z.string() });

const unseenChange = forEachKind<UnseenChange>((kind) => ({
  before: RECORD_SCHEMAS[kind].optional(),
  after: RECORD_SCHEMAS[kind].optional(),
}));

export const unseenChangesSchema: z.ZodType<UnseenChanges> = z.object({
  changes: z.array(unseenChange),
  hasMore: z.boolean(),
});
