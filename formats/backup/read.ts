import { strFromU8 } from 'fflate';

import {
  BACKUP_VERSION,
  IMAGES_FOLDER,
  INDEX_PATH,
  PROJECTS_FOLDER,
  checkBackupSize,
  comparablePath,
  indexSchema,
} from '@/formats/backup/contents';
import { readEnvelope } from '@/formats/envelope/read';
import { unzipWithinLimits } from '@/formats/unzip';
import { PlanError } from '@/planning/planError';
import type { Device } from '@/types/device.types';
import type { Project } from '@/types/project.types';
import type { Backup, ReportProgress } from '@/types/storage.types';

const DAMAGED = 'This backup is damaged or was cut short. Copy it again, or choose another.';
const NEWER = 'This backup was made by a newer version of Spanwise. Update the app to restore it.';

function readIndex(bytes: Uint8Array | undefined) {
  if (!bytes) throw new Error('The index is missing');
  const json = JSON.parse(strFromU8(bytes));
  if (json.formatVersion > BACKUP_VERSION) throw new PlanError(NEWER);
  return indexSchema.parse(json);
}

async function unpack(
  zip: Uint8Array,
  report: ReportProgress,
  device: Pick<Device, 'sha256'>,
): Promise<Backup> {
  const found = await unzipWithinLimits(zip, checkBackupSize, (share) => report(share / 2));
  const files = new Map([...found].map(([path, bytes]) => [comparablePath(path), bytes]));
  const { madeAt, checksums, archived } = readIndex(files.get(INDEX_PATH));

  const projects: Project[] = [];
  const images = new Map<string, Uint8Array>();
  for (const [path, checksum] of Object.entries(checksums)) {
    const bytes = files.get(comparablePath(path));
    if (!bytes || (await device.sha256(bytes)) !== checksum) {
      throw new Error(`A file is missing or changed: ${path}`);
    }
    if (path.startsWith(PROJECTS_FOLDER)) {
      const { project } = readEnvelope(strFromU8(bytes));
      projects.push({ ...project, isArchived: archived.includes(path) });
    } else images.set(path.slice(IMAGES_FOLDER.length), bytes);
    await report((1 + (projects.length + images.size) / files.size) / 2);
  }

  if (projects.length === 0) throw new Error('There is no project');
  for (const { fileName } of projects.flatMap((project) => project.images)) {
    if (!images.has(fileName)) throw new Error(`An image is missing: ${fileName}`);
  }
  return { madeAt: Date.parse(madeAt), projects, images };
}

/** Reads and checks all of a backup. Throws a `PlanError` that says why it cannot be restored. */
export function readBackup(
  zip: Uint8Array,
  report: ReportProgress,
  device: Pick<Device, 'sha256'>,
): Promise<Backup> {
  return unpack(zip, report, device).catch((cause: unknown) => {
    throw cause instanceof PlanError ? cause : new PlanError(DAMAGED, { cause });
  });
}
