import { z } from 'zod';

import { writeImagePack } from '@/formats/drive/imagePack';
import { readCached } from '@/services/cache.service';
import { DriveError, allowing } from '@/services/drive/driveError';
import type { Account } from '@/stores/sync/account';
import {
  requireDrive,
  requirePremium,
  neverSynced,
  sharedProject,
  type SyncContext,
} from '@/stores/sync/context';
import { ownFolderId, withdraw } from '@/stores/sync/people';
import type { Scheduler } from '@/stores/sync/scheduler';
import type { NewDriveFile } from '@/types/drive.types';
import type { Project } from '@/types/project.types';
import type { DriveState } from '@/types/sync.types';

/** Marks a project's file on Drive, so that the account's other devices can list it. */
export const PLAN_TAG = { key: 'spanwise', value: 'project' };
export const PLAN_SUFFIX = '.spanwise.json';

const placeSchema = z.object({
  email: z.string(),
  folderId: z.string(),
  fileId: z.string(),
  packId: z.string(),
});

/** The ids reserved for a share. Stored before any is used, so a second try makes no duplicates. */
type Place = z.infer<typeof placeSchema>;

const placeKey = (projectId: string) => `share/${projectId}`;

export function createSharing(context: SyncContext, account: Account, scheduler: Scheduler) {
  const { keyValue, loading, projects } = context;
  const client = () => requireDrive(context).client;

  function setDrive(projectId: string, drive: DriveState | null) {
    const project = projects.getState().loaded[projectId];
    if (project) projects.getState().put({ ...project, drive });
  }

  async function reservePlace(projectId: string, email: string): Promise<Place> {
    const [folderId, fileId, packId] = await client().reserveIds(3);
    const place = { email, folderId, fileId, packId };
    await keyValue.setItem(placeKey(projectId), JSON.stringify(place));
    return place;
  }

  async function ensureFile(wanted: Omit<NewDriveFile, 'type'>) {
    await client().create({ ...wanted, type: 'json' });
    const file = await client().inspect(wanted.id);
    if (file.isTrashed) throw new DriveError('gone');
    return file;
  }

  /** The files hold nothing of the project until its first sync. */
  async function createFiles(project: Project, place: Place): Promise<Place> {
    const { folderId, fileId, packId } = place;
    const { name } = project.settings;
    const properties = { [PLAN_TAG.key]: PLAN_TAG.value, folderId, packId };
    await client().create({ id: folderId, name: `${name} (Spanwise)`, type: 'folder' });
    const pack = await ensureFile({ id: packId, name: `${name}.images.json`, parentId: folderId });
    if (pack.isEmpty) await client().upload(packId, writeImagePack(project.id, new Map()));
    await ensureFile({ id: fileId, name: name + PLAN_SUFFIX, parentId: folderId, properties });
    return place;
  }

  async function putOnDrive(projectId: string, email: string) {
    const project = await loading.getState().loadProject(projectId);
    if (!project || project.drive) return;
    const begun = await readCached(keyValue, placeKey(projectId), placeSchema);
    const resumed =
      begun?.email === email
        ? await createFiles(project, begun).catch(allowing('gone', 'notFound'))
        : null;
    const place = resumed ?? (await createFiles(project, await reservePlace(projectId, email)));
    setDrive(projectId, neverSynced(place));
  }

  async function takeOffDrive(drive: DriveState) {
    const folderId = await ownFolderId(account, drive);
    // Others can still open a file that is in its owner's bin.
    const people = await client().participants(drive.fileId).catch(allowing('notFound'));
    for (const { role, permissionId } of people ?? []) {
      if (role !== 'owner') await withdraw(client(), { ...drive, folderId }, permissionId);
    }
    for (const id of [drive.fileId, drive.packId]) {
      await client().trash(id).catch(allowing('notFound'));
    }
    // Drive may refuse this when the owner has put files of their own in the folder.
    await client()
      .trash(folderId)
      .catch(allowing('notFound', 'notPicked', 'failed'));
  }

  async function makeLocal(projectId: string) {
    await keyValue.multiRemove([placeKey(projectId)]);
    setDrive(projectId, null);
  }

  return {
    async share(projectId: string): Promise<boolean> {
      requirePremium(context);
      const me = await account.currentOrSignIn();
      if (!me) return false;
      await scheduler.inTurn(projectId, () => putOnDrive(projectId, me.email));
      await scheduler.sync(projectId);
      return true;
    },

    async stopSharing(projectId: string): Promise<void> {
      // The copy that stays should have everyone's last changes, and the others should have ours.
      const problem = await scheduler.sync(projectId);
      if (problem === 'offline' || problem === 'busy') throw new DriveError(problem);
      await scheduler.inTurn(projectId, async () => {
        const drive = sharedProject(projects, projectId).drive();
        if (drive.folderId) await takeOffDrive(drive);
        await makeLocal(projectId);
      });
    },

    stopSyncingHere: (projectId: string) => scheduler.inTurn(projectId, () => makeLocal(projectId)),
  };
}
