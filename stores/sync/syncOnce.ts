import { DriveError } from '@/services/drive/driveError';
import { exchangeImages } from '@/stores/sync/images';
import { hasUnsentWork, type SharedProject } from '@/stores/sync/link';
import { driveOf, type SyncNeeds } from '@/stores/sync/needs';
import { receivePlan, sendPlan } from '@/stores/sync/planFile';

/** Brings in what Drive has, then sends what it lacks. With nothing new, that is one request. */
export async function syncOnce(needs: SyncNeeds, shared: SharedProject, onImage: () => void) {
  const file = await driveOf(needs).client.inspect(shared.link().fileId);
  if (file.isTrashed) throw new DriveError('gone');
  if (!file.revision || file.revision !== shared.link().revision) {
    await receivePlan(needs, shared, file);
  }

  let hasSent = false;
  try {
    // Images go first, so that nobody receives a record before its picture.
    await exchangeImages(needs, shared, onImage);
  } finally {
    // Trouble with the images must not hold up the plan.
    if (hasUnsentWork(shared.project())) {
      if (!file.canEdit) throw new DriveError('readOnly');
      await sendPlan(needs, shared);
      hasSent = true;
    }
  }
  // Our upload may have hidden another's, and with it the news that they replaced the pack.
  if (hasSent) await exchangeImages(needs, shared, onImage);
  shared.updateLink({ lastSyncAt: needs.device.now() });
}
