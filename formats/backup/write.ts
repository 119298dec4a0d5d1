import { Zip, ZipDeflate, strToU8 } from 'fflate';

import {
  BACKUP_VERSION,
  IMAGES_FOLDER,
  INDEX_PATH,
  LIMITS_MESSAGE,
  PROJECTS_FOLDER,
  isWithinLimits,
  type BackupIndex,
} from '@/formats/backup/contents';
import { readEnvelope } from '@/formats/envelope/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { fileNameFor } from '@/formats/fileName';
import { PlanError } from '@/planning/planError';
import type { Device } from '@/types/device.types';
import type { ImageFiles } from '@/types/photos.types';
import type { Project } from '@/types/project.types';
import type { ReportProgress } from '@/types/storage.types';

interface BackupTools {
  imageFiles: Pick<ImageFiles, 'exists' | 'readBytes'>;
  device: Pick<Device, 'now' | 'sha256'>;
  report: ReportProgress;
}

function checkLimits(bytes: number, files?: number) {
  if (isWithinLimits(bytes, files)) return;
  throw new PlanError(`${LIMITS_MESSAGE} Untick some projects, and back them up separately.`);
}

/** Reads it back at once, since the day that a backup is needed is too late to find a fault. */
function projectFile(project: Project): Uint8Array {
  const text = writeEnvelope(project, 'backup');
  try {
    readEnvelope(text);
  } catch (cause) {
    if (!(cause instanceof PlanError)) throw cause;
    throw new PlanError(
      `“${project.settings.name}” can't go into a backup. ${cause.message} Untick it to back up the rest.`,
      { cause },
    );
  }
  return strToU8(text);
}

function joined(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let filled = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}

/** One zip of the projects and their images. An image that has not arrived from Drive is left out. */
export async function writeBackup(
  projects: Project[],
  { imageFiles, device, report }: BackupTools,
): Promise<Uint8Array> {
  const imageNames = new Set(
    projects
      .flatMap(({ images }) => images.map(({ fileName }) => fileName))
      .filter((fileName) => imageFiles.exists(fileName)),
  );
  const now = device.now();
  const index: BackupIndex = {
    formatVersion: BACKUP_VERSION,
    madeAt: new Date(now).toISOString(),
    checksums: {},
    archived: [],
  };
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const total = { bytes: 0, files: 0 };

  async function add(path: string, bytes: Uint8Array) {
    checkLimits((total.bytes += bytes.length), ++total.files);
    // Nothing is compressed, as a JPEG is already. Some unzip apps refuse `ZipPassThrough`'s files.
    const file = new ZipDeflate(path, { level: 0 });
    file.mtime = now;
    zip.add(file);
    file.push(bytes, true);
    index.checksums[path] = await device.sha256(bytes);
    await report(total.files / (projects.length + imageNames.size + 1));
  }

  for (const [place, project] of projects.entries()) {
    const path = PROJECTS_FOLDER + fileNameFor(`${place + 1} ${project.settings.name}`, 'json');
    const images = project.images.filter(({ fileName }) => imageNames.has(fileName));
    await add(path, projectFile({ ...project, images }));
    if (project.isArchived) index.archived.push(path);
  }
  for (const name of imageNames) {
    await add(IMAGES_FOLDER + name, await imageFiles.readBytes(name));
  }
  await add(INDEX_PATH, strToU8(JSON.stringify(index, null, 2)));
  zip.end();

  const backup = joined(chunks);
  checkLimits(backup.length);
  return backup;
}
