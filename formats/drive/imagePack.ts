import { z } from 'zod';

import { NewerFormatError } from '@/formats/envelope/read';

const PACK_VERSION = 1;

/** Base64 JPEGs by image id. */
export type ImagePack = Map<string, string>;

const versionSchema = z.object({ formatVersion: z.number() });

const packSchema = z.object({
  projectId: z.string(),
  images: z.record(
    z.string(),
    z.string().refine((data) => !/[^A-Za-z\d+/=\s]/.test(data)),
  ),
});

export function writeImagePack(projectId: string, pack: ImagePack): string {
  return JSON.stringify({
    formatVersion: PACK_VERSION,
    projectId,
    images: Object.fromEntries(pack),
  });
}

/** Throws on a pack that is damaged, of a newer format, or another project's. */
export function readImagePack(projectId: string, text: string): ImagePack {
  const json: unknown = JSON.parse(text);
  if (versionSchema.parse(json).formatVersion > PACK_VERSION) throw new NewerFormatError();
  const pack = packSchema.parse(json);
  if (pack.projectId !== projectId) throw new Error("The pack is another project's");
  return new Map(Object.entries(pack.images));
}
