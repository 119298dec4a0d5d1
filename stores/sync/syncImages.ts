import { readImagePack, writeImagePack, type ImagePack } from '@/formats/drive/imagePack';
import { NewerFormatError } from '@/formats/envelope/read';
import { byId } from '@/planning/records';
import { DriveError, nullOn } from '@/services/drive/driveError';
import { requireDrive, type Sync } from '@/stores/sync/context';
import type { SharedProject } from '@/stores/sync/sharedProject';
import type { Project } from '@/types/project.types';

/**
 * Saves the images that this device lacks, from the one file on Drive that holds them all: the pack.
 * Returns the pack if this device has images to add to it or to take out.
 */
export async function downloadImages(sync: Sync): Promise<ImagePack | undefined> {
  const { shared } = sync;
  const { packId, pack: known } = shared.drive();
  // The pack is large, so what it last held decides whether to ask Drive about it at all.
  const expected = compareWithPack(sync, shared.project(), known.imageIds);
  const wasInStep = !expected.isOutdated && expected.missing.length === 0;
  const mayBeOverwritten = known.mayHaveChanged && shared.project().images.length > 0;
  if (wasInStep && !mayBeOverwritten) return;

  // Its revision then decides whether to download it.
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

export async function uploadImages(sync: Sync, project: Project, pack: ImagePack) {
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
