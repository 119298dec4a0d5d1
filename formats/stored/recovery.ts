import { z } from 'zod';

// Both list the image files that they need, so that unused files can be told from needed ones
// without reading a whole plan.

export const versionSchema = z.object({
  editedAt: z.number(),
  /** The project's head as it was stored then, in the format of that time. */
  head: z.string(),
  partNumbers: z.array(z.number()),
  imageFileNames: z.array(z.string()),
});

export const deletionSchema = z.object({
  deletedAt: z.number(),
  imageFileNames: z.array(z.string()),
});

export type StoredVersion = z.infer<typeof versionSchema>;
export type StoredDeletion = z.infer<typeof deletionSchema>;
