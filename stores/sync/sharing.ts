import { z } from 'zod';

import { writeImagePack } from '@/formats/drive/imagePack';
import { readCached } from '@/services/cache.service';
import { DriveError, allowing } from '@/services/drive/driveError';
import type { Account } from '@/stores/sync/account';
import { newLink, sharedProject } from '@/stores/sync/link';
import { driveOf, requirePremium, type SyncNeeds } from '@/stores/sync/needs';
import { PLAN_SUFFIX, PLAN_TAG, planText } from '@/stores/sync/planFile';
import { ownFolderId, withdraw } from '@/stores/sync/people';
import type { Runner } from '@/stores/sync/runner';
import type { NewDriveFile } from '@/types/drive.types';
import type { Project } from '@/types/project.types';
import type { DriveState } from '@/types/sync.types';

const placeSchema = z.object({
  email: z.string(),
  folderId: z.string(),
  fileId: z.string(),
  packId: z.string(),
});

/** The ids reserved for a share. Stored before any is used, so a second try makes no duplicates. */
type Place = z.infer<typeof placeSchema>;

const placeKey = (projectId: string) => `share/${projectId}`;

export function createSharing(needs: SyncNeeds, account: Account, runner: Runner) {
  const { keyValue, loading, projects } = needs;
  const client = () => driveOf(needs).client;

  function setLink(projectId: string, drive: DriveState | null) {
    const project = projects.getState().loaded[projectId];
    if (project) projects.getState().put({ ...project, drive });
  }

  async function reservePlace(projectId: string, email: string): Promise<Place> {
    const [folderId, fileId, packId] = await client().reserveIds(3);
    const place = { email, folderId, fileId, packId };
    await keyValue.setItem(placeKey(projectId), JSON.stringify(place));
    return place;
  }

  async function ensureFile(file: Omit<NewDriveFile, 'type'>, text: string) {
    await client().create({ ...file, type: 'json' });
    const { isTrashed, isEmpty } = await client().inspect(file.id);
    if (isTrashed) throw new DriveError('gone');
    if (isEmpty) await client().upload(file.id, text);
  }

  async function fillPlace(project: Project, place: Place): Promise<Place> {
    const { folderId, fileId, packId } = place;
    const { name } = project.settings;
    const text = planText(project);
    const properties = { [PLAN_TAG.key]: PLAN_TAG.value, folderId, packId };
    await client().create({ id: folderId, name: `${name} (Spanwise)`, type: 'folder' });
    await ensureFile(
      { id: packId, name: `${name}.images.json`, parentId: folderId },
      writeImagePack(project.id, new Map()),
    );
    await ensureFile(
      { id: fileId, name: name + PLAN_SUFFIX, parentId: folderId, properties },
      text,
    );
    return place;
  }

  async function putOnDrive(projectId: string, email: string) {
    const project = await loading.getState().loadProject(projectId);
    if (!project || project.drive) return;
    const begun = await readCached(keyValue, placeKey(projectId), placeSchema);
    const resumed =
      begun?.email === email
        ? await fillPlace(project, begun).catch(allowing('gone', 'notFound'))
        : null;
    const place = resumed ?? (await fillPlace(project, await reservePlace(projectId, email)));
    setLink(projectId, newLink(place));
  }

  async function takeOffDrive(link: DriveState) {
    const folderId = await ownFolderId(account, link);
    // Others can still open a file that is in its owner's bin.
    const people = await client().participants(link.fileId).catch(allowing('notFound'));
    for (const { role, permissionId } of people ?? []) {
      if (role !== 'owner') await withdraw(client(), { ...link, folderId }, permissionId);
    }
    for (const id of [link.fileId, link.packId]) {
      await client().trash(id).catch(allowing('notFound'));
    }
    // Drive may refuse this when the owner has put files of their own in the folder.
    await client()
      .trash(folderId)
      .catch(allowing('notFound', 'notPicked', 'failed'));
  }

  async function unlink(projectId: string) {
    await keyValue.multiRemove([placeKey(projectId)]);
    setLink(projectId, null);
  }

  return {
    async share(projectId: string): Promise<boolean> {
      requirePremium(needs);
      const me = await account.currentOrSignIn();
      if (!me) return false;
      await runner.inTurn(projectId, () => putOnDrive(projectId, me.email));
      await runner.sync(projectId);
      return true;
    },

    async stopSharing(projectId: string): Promise<void> {
      // The copy that stays should have everyone's last changes, and the others should have ours.
      const problem = await runner.sync(projectId);
      if (problem === 'offline' || problem === 'busy') throw new DriveError(problem);
      await runner.inTurn(projectId, async () => {
        const link = sharedProject(projects, projectId).link();
        if (link.folderId) await takeOffDrive(link);
        await unlink(projectId);
      });
    },

    stopSyncingHere: (projectId: string) => runner.inTurn(projectId, () => unlink(projectId)),
  };
}
