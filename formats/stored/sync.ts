import { z } from 'zod';

import { RECORD_KINDS } from '@/planning/records';
import type { Conflict, DriveLink } from '@/types/sync.types';

export const driveLinkSchema: z.ZodType<DriveLink> = z.object({
  fileId: z.string(),
  folderId: z.string().nullable(),
  lastSyncAt: z.number().nullable(),
  syncState: z.enum(['synced', 'pending', 'conflict', 'error']),
});

export const conflictSchema: z.ZodType<Conflict> = z.object({
  id: z.string(),
  kind: z.enum(RECORD_KINDS),
});
