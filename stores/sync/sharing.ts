import { z } from 'zod';

import { writeImagePack } from '@/formats/drive/imagePack';
import { readCached } from '@/services/cache.service';
import { DriveError, nullOn } from '@/services/drive/driveError';
import type { Account } from '@/stores/sync/account';
import { requireDrive, requirePremium, type SyncContext } from '@/stores/sync/context';
import { ownFolderId, removeAccess } from '@/stores/sync/participants';
import type { Scheduler } from '@/stores/sync/scheduler';
import { newlyShared, sharedProject } from '@/stores/sync/sharedProject';
import { hasUnsentWork, isOwner } from '@/stores/sync/status';
import { downloadPlan } from '@/stores/sync/syncProject';
import type { DriveFile, LeavingRisk, NewDriveFile } from '@/types/drive.types';
import type { Project } from '@/types/project.types';
import type { DriveState, SyncProblem } from '@/types/sync.types';
import { logError } from '@/utils/log';

export type StopResult = { outcome: 'stopped' } | { outcome: 'askFirst'; risks: LeavingRisk[] };

/** Marks a project's file on Drive, so that the account's other devices can list it. */
export const PLAN_TAG = { key: 'spanwise', value: 'project' };
export const PLAN_SUFFIX = '.spanwise.json';

/** While one of these lasts, Drive can't be asked to end anyone's access either. */
const UNREACHABLE: SyncProblem[] = [
  'offline',
  'busy',
  'overQuota',
  'signedOut',
  'wrongAccount',
  'blocked',
  'notSetUp',
];

const locationSchema = z.object({
  email: z.string(),
  folderId: z.string(),
  fileId: z.string(),
  packId: z.string(),
});

type OwnLocation = z.infer<typeof locationSchema>;

/** Where the ids that were reserved for a project's files are kept. */
const reservedKey = (projectId: string) => `share/${projectId}`;

export function createSharing(context: SyncContext, account: Account, scheduler: Scheduler) {
  const { keyValue, loading, projects, imageFiles } = context;
  const client = () => requireDrive(context).client;

  /** The project may have been edited or deleted while Drive was answering. */
  function update(projectId: string, change: (project: Project) => Project) {
    const project = projects.getState().loaded[projectId];
    if (project) projects.getState().put(change(project));
  }

  const makeLocal = (projectId: string) => update(projectId, (each) => ({ ...each, drive: null }));

  async function projectIdOf(file: DriveFile): Promise<string | undefined> {
    if (file.properties.projectId) return file.properties.projectId;
    // A file that version 1 created names its project only inside.
    const plan = downloadPlan(context, file.id).catch(nullOn('unreadable', 'newerFormat'));
    return (await plan)?.id;
  }

  /** The files of a share that was never ended on Drive. Others may still be editing them. */
  async function findExistingFiles(projectId: string, email: string): Promise<OwnLocation | null> {
    for (const file of await client().list(PLAN_TAG.key, PLAN_TAG.value)) {
      const { folderId, packId } = file.properties;
      if (!file.isMine || !folderId || !packId) continue;
      if ((await projectIdOf(file)) === projectId) {
        return { email, folderId, fileId: file.id, packId };
      }
    }
    return null;
  }

  async function ensureFile(wanted: Omit<NewDriveFile, 'type'>) {
    await client().create({ ...wanted, type: 'json' });
    const file = await client().inspect(wanted.id);
    if (file.isTrashed) throw new DriveError('gone');
    return file;
  }

  /** The files hold nothing of the project until its first sync. */
  async function ensureFiles(project: Project, location: OwnLocation): Promise<OwnLocation> {
    const { folderId, fileId, packId } = location;
    const { name } = project.settings;
    const properties = { [PLAN_TAG.key]: PLAN_TAG.value, projectId: project.id, folderId, packId };
    await client().create({ id: folderId, name: `${name} (Spanwise)`, type: 'folder' });
    const pack = await ensureFile({ id: packId, name: `${name}.images.json`, parentId: folderId });
    if (pack.isEmpty) await client().upload(packId, writeImagePack(project.id, new Map()));
    await ensureFile({ id: fileId, name: name + PLAN_SUFFIX, parentId: folderId, properties });
    return location;
  }

  /** The ids are stored before any is used, so a second try makes no duplicates. */
  async function createFiles(project: Project, email: string): Promise<OwnLocation> {
    const reserved = await readCached(keyValue, reservedKey(project.id), locationSchema);
    if (reserved?.email === email) {
      const resumed = await ensureFiles(project, reserved).catch(nullOn('gone', 'notFound'));
      if (resumed) return resumed;
    }
    const [folderId, fileId, packId] = await client().reserveIds(3);
    const location = { email, folderId, fileId, packId };
    await keyValue.setItem(reservedKey(project.id), JSON.stringify(location));
    return ensureFiles(project, location);
  }

  async function putOnDrive(projectId: string, email: string) {
    const project = await loading.getState().loadProject(projectId);
    if (!project || project.drive) return;
    const location =
      (await findExistingFiles(projectId, email)) ?? (await createFiles(project, email));
    update(projectId, (latest) => newlyShared(latest, location));
  }

  async function takeOffDrive(projectId: string, drive: DriveState) {
    const folderId = await ownFolderId(account, drive);
    const whoCanOpen = (id: string) => client().participants(id).catch(nullOn('notFound'));
    const participants = (await whoCanOpen(drive.fileId)) ?? (await whoCanOpen(folderId)) ?? [];
    // Putting the files in the bin is not enough: others could still open them there.
    for (const { role, permissionId } of participants) {
      if (role !== 'owner') await removeAccess(client(), { ...drive, folderId }, permissionId);
    }
    for (const id of [drive.fileId, drive.packId]) {
      await client().trash(id).catch(nullOn('notFound'));
    }
    // Drive may refuse this when the owner has put files of their own in the folder.
    await client()
      .trash(folderId)
      .catch(nullOn('notFound', 'notPicked', 'failed'));
    await keyValue.multiRemove([reservedKey(projectId)]);
  }

  /** `problem` is what stopped the project's last sync. */
  function risksOfLeaving(project: Project, problem: SyncProblem | null): LeavingRisk[] {
    const { drive, images } = project;
    if (!drive) return [];
    const hasUnsentImage = images.some(
      ({ id, fileName }) => imageFiles.exists(fileName) && !drive.pack.imageIds.includes(id),
    );
    const risks: LeavingRisk[] = [];
    if (hasUnsentWork(project) || hasUnsentImage) risks.push('unsent');
    if (problem) risks.push('unfetched');
    if (problem && isOwner(drive) && UNREACHABLE.includes(problem)) risks.push('othersKeepAccess');
    return risks;
  }

  async function stopSharing(projectId: string, accepted: LeavingRisk[] = []) {
    // The copy that stays should have everyone's last changes, and the others should have ours.
    const problem = await scheduler.sync(projectId);
    return scheduler.inTurn(projectId, async (): Promise<StopResult> => {
      const shared = sharedProject(projects, projectId);
      const risks = risksOfLeaving(shared.project(), problem);
      if (risks.some((risk) => !accepted.includes(risk))) return { outcome: 'askFirst', risks };
      try {
        if (isOwner(shared.drive())) await takeOffDrive(projectId, shared.drive());
      } catch (error) {
        logError('stop sharing', error);
        return {
          outcome: 'askFirst',
          risks: [...new Set([...risks, 'othersKeepAccess' as const])],
        };
      }
      makeLocal(projectId);
      return { outcome: 'stopped' };
    });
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
    risksOfLeaving,
    stopSharing,
    stopSyncingHere: (projectId: string) =>
      scheduler.inTurn(projectId, async () => makeLocal(projectId)),
  };
}
