import { IMPORT_LIMITS } from '@/constants/limits';
import { NewerFormatError, readEnvelope } from '@/formats/envelope/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { refusePlan } from '@/planning/allowance';
import { holdsAllOf, mergeProjects } from '@/planning/merge/merge';
import { DriveError } from '@/services/drive/driveError';
import { requireDrive, type Sync, type SyncContext } from '@/stores/sync/context';
import { hasUnsentWork } from '@/stores/sync/status';
import { downloadImages, uploadImages } from '@/stores/sync/syncImages';
import type { DriveFile } from '@/types/drive.types';
import type { Project } from '@/types/project.types';

/** One sync of one project: download, merge, upload. With nothing new, that is one request. */
export async function syncProject(sync: Sync) {
  const { shared } = sync;
  // Trouble with the images must not hold up the plan, so it is thrown last.
  const imageErrors: unknown[] = [];
  const postpone = (error: unknown) => void imageErrors.push(error);

  const file = await requireDrive(sync).client.inspect(shared.drive().fileId);
  if (file.isTrashed) throw new DriveError('gone');

  if (hasChanged(file, shared.drive().revision)) {
    const remote = await downloadPlan(sync, file.id);
    merge(sync, remote, file.revision);
  }
  const outdatedPack = await downloadImages(sync).catch(postpone);

  if (hasUnsentWork(shared.project())) {
    if (!file.canEdit) throw new DriveError('readOnly');
    // What is edited during the upload waits for the next sync.
    const outgoing = shared.project();
    sync.projects.getState().markSent(outgoing.id);
    // Images go first, so that nobody receives a plan whose images are not on Drive yet.
    if (outdatedPack) await uploadImages(sync, outgoing, outdatedPack).catch(postpone);
    await uploadPlan(sync, outgoing);
    // Someone may have replaced the pack meanwhile. A new plan file would tell us so, but our
    // upload may just have overwritten theirs, so the pack is checked once more.
    if (imageErrors.length === 0) await downloadImages(sync);
  }

  if (imageErrors.length > 0) throw imageErrors[0];
  shared.updateDrive({ lastSyncAt: sync.device.now() });
}

function hasChanged(file: DriveFile, knownRevision: string | null): boolean {
  // Sharing creates the file empty, and leaves it to the first sync to fill.
  if (knownRevision === null) return !file.isEmpty;
  return file.revision !== knownRevision;
}

export async function downloadPlan(context: SyncContext, fileId: string): Promise<Project> {
  const text = await requireDrive(context).client.download(fileId);
  try {
    return readEnvelope(text).project;
  } catch (error) {
    const problem = error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
    throw new DriveError(problem, { cause: error });
  }
}

function merge(sync: Sync, remote: Project, revision: string | null) {
  const { shared, projects, device, calendarFor } = sync;
  const local = shared.project();
  if (remote.id !== local.id) throw new DriveError('unreadable');

  const { deviceId, put, putMerged } = projects.getState();
  const merged = mergeProjects(local, remote, { deviceId, now: device.now(), calendarFor });
  const before = shared.drive();
  const isDriveBehind = !holdsAllOf(remote, merged);
  const drive = {
    ...before,
    revision,
    owesUpload: isDriveBehind || before.owesUpload,
    sentUpTo: isDriveBehind ? before.sentUpTo : merged.updatedAt,
    pack: { ...before.pack, mayHaveChanged: true },
  };
  if (merged === local) put({ ...local, drive });
  else putMerged({ ...merged, drive });
}

async function uploadPlan(sync: Sync, project: Project) {
  const { shared } = sync;
  const text = writeEnvelope(project, 'drive');
  // Two valid plans can merge into one that is over even Pro's limits, which nobody could open.
  if (text.length > IMPORT_LIMITS.fileBytes || refusePlan('pro', project)) {
    throw new DriveError('tooLarge');
  }
  const revision = await requireDrive(sync).client.upload(shared.drive().fileId, text);
  const pack = { ...shared.drive().pack, mayHaveChanged: true };
  shared.updateDrive({ revision, sentUpTo: project.updatedAt, owesUpload: false, pack });
}
