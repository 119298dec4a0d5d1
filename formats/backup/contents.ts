import { z } from 'zod';

import { BACKUP_LIMITS } from '@/constants/limits';
import { megabytesText } from '@/formats/envelope/size';
import { PlanError } from '@/planning/planError';
import { countText } from '@/utils/countText';

/** Of the zip's layout. Each project file names the version of its own format. */
export const BACKUP_VERSION = 1;

const FOLDER = 'Spanwise backup';
export const INDEX_PATH = `${FOLDER}/index.json`;
export const PROJECTS_FOLDER = `${FOLDER}/projects/`;
export const IMAGES_FOLDER = `${FOLDER}/images/`;

/** Unpacking may number the folder ("Spanwise backup 2"), or put it in one named after the zip. */
const FOLDER_AS_UNPACKED = new RegExp(`^(${FOLDER}[^/]*/)+`);

/** The same for a file after its backup was unpacked and zipped again. A Mac splits é into e and ´. */
export const comparablePath = (path: string) =>
  path.replace(FOLDER_AS_UNPACKED, `${FOLDER}/`).normalize('NFC');

export const LIMITS_MESSAGE = `A backup can hold up to ${megabytesText(BACKUP_LIMITS.bytes)} in ${countText(BACKUP_LIMITS.files, 'file')}.`;

export const indexSchema = z.object({
  formatVersion: z.number(),
  madeAt: z.iso.datetime(),
  /** The SHA-256 of every other file by its path, since fflate does not check the zip's CRC-32. */
  checksums: z.record(z.string(), z.string()),
  /** The paths of the projects that were archived, which a project's own file does not say. */
  archived: z.array(z.string()).default([]),
});

export type BackupIndex = z.infer<typeof indexSchema>;

/** A zip begins with `PK` and has its first path this many bytes in. */
const FIRST_PATH_AT = 30;
export const BYTES_TO_RECOGNISE = FIRST_PATH_AT + FOLDER.length;

/** Goes by the first bytes alone, so a backup that was cut short is still reported as one. */
export function isBackup(bytes: Uint8Array): boolean {
  const start = String.fromCharCode(...bytes.subarray(0, BYTES_TO_RECOGNISE));
  return start.startsWith('PK') && start.slice(FIRST_PATH_AT) === FOLDER;
}

export function isWithinLimits(bytes: number, files = 1): boolean {
  return bytes <= BACKUP_LIMITS.bytes && files <= BACKUP_LIMITS.files;
}

export function checkBackupSize(bytes: number, files?: number): void {
  if (!isWithinLimits(bytes, files)) throw new PlanError(`It is too large. ${LIMITS_MESSAGE}`);
}
