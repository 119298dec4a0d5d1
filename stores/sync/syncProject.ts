import { IMPORT_LIMITS } from '@/constants/limits';
import { readImagePack, writeImagePack, type ImagePack } from '@/formats/drive/imagePack';
import { NewerFormatError, readEnvelope } from '@/formats/envelope/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { refusePlan } from '@/planning/allowance';
import { holdsAllOf, mergeProjects } from '@/planning/merge/merge';
import { byId } from '@/planning/records';
import { DriveError, nullOn } from '@/services/drive/driveError';
import { requireDrive, type SyncContext } from '@/stores/sync/context';
import type { SharedProject } from '@/stores/sync/sharedProject';
import { hasUnsentWork } from '@/stores/sync/status';
import type { DriveFile } from '@/types/drive.types';
import type { Project } from '@/types/project.types';

interface Sync extends SyncContext {
  shared: SharedProject;
  onImageArrived(): void;
}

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

// Download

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

/**
 * Saves the images that this device lacks, from the one file on Drive that holds them all: the pack.
 * Returns the pack if this device has images to add to it or to take out.
 */
async function downloadImages(sync: Sync): Promise<ImagePack | undefined> {
  const { shared } = sync;
  const { packId, pack: known } = shared.drive();
  const expected = compareWithPack(sync, shared.project(), known.imageIds);
  const mayBeOverwritten = known.mayHaveChanged && shared.project().images.length > 0;
  if (!expected.isOutdated && expected.missing.length === 0 && !mayBeOverwritten) return;

  const file = await requireDrive(sync).client.inspect(packId).catch(nullOn('notFound'));
  if (!file || file.isTrashed) throw new DriveError('imagesLost');
  const needsContents = expected.toSave.length > 0 || (expected.isOutdated && file.canEdit);
  if (file.revision === known.revision && !needsContents) {
    shared.updateDrive({ pack: { ...known, mayHaveChanged: false } });
    return;
  }

  const pack = await downloadPack(sync);
  const { toSave, isOutdated } = compareWithPack(sync, shared.project(), [...pack.keys()]);
  for (const { id, fileName } of toSave) {
    await sync.imageFiles.writeBase64(fileName, pack.get(id)!);
    sync.onImageArrived();
  }
  rememberPack(shared, pack, file.revision);
  if (!isOutdated || !file.canEdit) return;
  // Others look at the pack only when the plan file changes, so the plan must follow it.
  shared.updateDrive({ owesUpload: true });
  return pack;
}

/** What must be copied from the pack (`toSave`), into it (`toAdd`) and taken out of it (`toDrop`). */
function compareWithPack({ imageFiles }: Sync, project: Project, packedIds: string[]) {
  const missing = project.images.filter((image) => !imageFiles.exists(image.fileName));
  const toSave = missing.filter(({ id }) => packedIds.includes(id));
  const toAdd = project.images.filter(
    (image) => !missing.includes(image) && !packedIds.includes(image.id),
  );
  // An image that the plan does not know stays: the plan that shows it may still be on its way.
  const toDrop = packedIds.filter((id) => byId(project.tombstones).has(id));
  return { missing, toSave, toAdd, toDrop, isOutdated: toAdd.length + toDrop.length > 0 };
}

async function downloadPack(sync: Sync): Promise<ImagePack> {
  const projectId = sync.shared.project().id;
  const text = await requireDrive(sync).client.download(sync.shared.drive().packId);
  try {
    return readImagePack(projectId, text);
  } catch (error) {
    const problem = error instanceof NewerFormatError ? 'newerFormat' : 'imagesLost';
    throw new DriveError(problem, { cause: error });
  }
}

// Merge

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

// Upload

async function uploadImages(sync: Sync, project: Project, pack: ImagePack) {
  const { shared, imageFiles } = sync;
  const { toAdd, toDrop } = compareWithPack(sync, project, [...pack.keys()]);
  for (const { id, fileName } of toAdd) pack.set(id, await imageFiles.readBase64(fileName));
  for (const id of toDrop) pack.delete(id);
  const text = writeImagePack(project.id, pack);
  rememberPack(shared, pack, await requireDrive(sync).client.upload(shared.drive().packId, text));
}

function rememberPack(shared: SharedProject, pack: ImagePack, revision: string | null) {
  shared.updateDrive({ pack: { revision, imageIds: [...pack.keys()], mayHaveChanged: false } });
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
