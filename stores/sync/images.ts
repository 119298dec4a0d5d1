import { readImagePack, writeImagePack, type ImagePack } from '@/formats/drive/imagePack';
import { NewerFormatError } from '@/formats/envelope/read';
import { byId } from '@/planning/records';
import { DriveError, allowing } from '@/services/drive/driveError';
import type { SharedProject } from '@/stores/sync/link';
import { driveOf, type SyncNeeds } from '@/stores/sync/needs';
import type { Project } from '@/types/project.types';

function compareWithPack({ imageFiles }: SyncNeeds, project: Project, packedIds: string[]) {
  const missing = project.images.filter((image) => !imageFiles.exists(image.fileName));
  const toFetch = missing.filter(({ id }) => packedIds.includes(id));
  const toAdd = project.images.filter(
    (image) => !missing.includes(image) && !packedIds.includes(image.id),
  );
  // An image with no record stays, since its record may still be on the way.
  const toDrop = packedIds.filter((id) => byId(project.tombstones).has(id));
  return { missing, toFetch, toAdd, toDrop, needsUpload: toAdd.length + toDrop.length > 0 };
}

async function downloadPack(
  needs: SyncNeeds,
  projectId: string,
  packId: string,
): Promise<ImagePack> {
  const text = await driveOf(needs).client.download(packId);
  try {
    return readImagePack(projectId, text);
  } catch (error) {
    throw new DriveError(error instanceof NewerFormatError ? 'newerFormat' : 'imagesLost');
  }
}

/** Fetches the images that this device lacks, and adds those that the pack lacks. */
export async function exchangeImages(
  needs: SyncNeeds,
  shared: SharedProject,
  onArrival: () => void,
) {
  const { imageFiles } = needs;
  const { client } = driveOf(needs);
  const { id: projectId, images } = shared.project();
  const { packId, pack: known } = shared.link();
  const expected = compareWithPack(needs, shared.project(), known.imageIds);
  const isInDoubt = expected.missing.length > 0 || (known.mayHaveChanged && images.length > 0);
  if (!expected.needsUpload && !isInDoubt) return;

  const file = await client.inspect(packId).catch(allowing('notFound'));
  if (!file || file.isTrashed) throw new DriveError('imagesLost');
  const hasWork = expected.toFetch.length > 0 || (expected.needsUpload && file.canEdit);
  if (file.revision === known.revision && !hasWork) {
    shared.updateLink({ pack: { ...known, mayHaveChanged: false } });
    return;
  }

  const pack = await downloadPack(needs, projectId, packId);
  const { toFetch, toAdd, toDrop, needsUpload } = compareWithPack(needs, shared.project(), [
    ...pack.keys(),
  ]);
  for (const { id, fileName } of toFetch) {
    await imageFiles.writeBase64(fileName, pack.get(id)!);
    onArrival();
  }

  let { revision } = file;
  if (needsUpload && file.canEdit) {
    for (const { id, fileName } of toAdd) pack.set(id, await imageFiles.readBase64(fileName));
    for (const id of toDrop) pack.delete(id);
    // This may overwrite another's images, and they look at the pack only once the plan is written.
    shared.updateLink({ owesUpload: true });
    revision = await client.upload(packId, writeImagePack(projectId, pack));
  }
  shared.updateLink({ pack: { revision, imageIds: [...pack.keys()], mayHaveChanged: false } });
}
