import { z } from 'zod';

import { RECORD_SCHEMAS } from '@/formats/stored/records';
import { RECORD_KINDS } from '@/planning/records';
import type { Conflict, DriveState } from '@/types/sync.types';

export const driveStateSchema: z.ZodType<DriveState> = z.object({
  fileId: z.string(),
  packId: z.string(),
  folderId: z.string().nullable(),
  email: z.string(),
  lastSyncAt: z.number().nullable(),
  revision: z.string().nullable(),
  sentUpTo: z.number(),
  owesUpload: z.boolean(),
  pack: z.object({
    revision: z.string().nullable(),
    imageIds: z.array(z.string()),
    mayHaveChanged: z.boolean(),
  }),
});

export const conflictSchema = z.union(
  RECORD_KINDS.map((kind) =>
    z.object({
      id: z.string(),
      kind: z.literal(kind),
      recordId: z.string(),
      cause: z.enum(['overwritten', 'dropped']),
      mine: RECORD_SCHEMAS[kind].nullable(),
      tasks: z.array(RECORD_SCHEMAS.tasks),
      foundAt: z.number(),
    }),
  ),
) as z.ZodType<Conflict>;
