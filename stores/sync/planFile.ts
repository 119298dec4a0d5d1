import { IMPORT_LIMITS } from '@/constants/limits';
import { NewerFormatError, readEnvelope } from '@/formats/envelope/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { refuseProject } from '@/planning/allowance';
import { mergeProjects } from '@/planning/merge/merge';
import { holdsAllOf } from '@/planning/merge/versions';
import { DriveError } from '@/services/drive/driveError';
import type { SharedProject } from '@/stores/sync/link';
import { driveOf, type SyncNeeds } from '@/stores/sync/needs';
import type { DriveFile } from '@/types/drive.types';
import type { Project } from '@/types/project.types';

/** Marks a project's file on Drive, so that the account's other devices can list it. */
export const PLAN_TAG = { key: 'spanwise', value: 'project' };
export const PLAN_SUFFIX = '.spanwise.json';

export async function downloadPlan(needs: SyncNeeds, fileId: string): Promise<Project> {
  const text = await driveOf(needs).client.download(fileId);
  try {
    return readEnvelope(text).project;
  } catch (error) {
    throw new DriveError(error instanceof NewerFormatError ? 'newerFormat' : 'unreadable');
  }
}

/** Two valid plans can merge into one beyond the reader's limits, which would lock everyone out. */
export function planText(project: Project): string {
  const text = writeEnvelope(project, 'drive');
  if (text.length > IMPORT_LIMITS.fileBytes || refuseProject('pro', 0, project)) {
    throw new DriveError('tooLarge');
  }
  return text;
}

export async function receivePlan(needs: SyncNeeds, shared: SharedProject, file: DriveFile) {
  const remote = await downloadPlan(needs, file.id);
  const local = shared.project();
  if (remote.id !== local.id) throw new DriveError('unreadable');

  const { deviceId, put, putMerged } = needs.projects.getState();
  const { calendarFor, device } = needs;
  const merged = mergeProjects(local, remote, { deviceId, now: device.now(), calendarFor });
  const link = shared.link();
  const owesUpload = !holdsAllOf(remote, merged);
  const drive = {
    ...link,
    revision: file.revision,
    owesUpload: owesUpload || link.owesUpload,
    sentUpTo: owesUpload ? link.sentUpTo : merged.updatedAt,
    pack: { ...link.pack, mayHaveChanged: true },
  };
  if (merged === local) put({ ...local, drive });
  else putMerged({ ...merged, drive });
}

export async function sendPlan(needs: SyncNeeds, shared: SharedProject) {
  const sent = shared.project();
  const revision = await driveOf(needs).client.upload(shared.link().fileId, planText(sent));
  const pack = { ...shared.link().pack, mayHaveChanged: true };
  shared.updateLink({ revision, sentUpTo: sent.updatedAt, owesUpload: false, pack });
}
