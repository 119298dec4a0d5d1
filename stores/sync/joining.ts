import { tierIncludes, type Refusal } from '@/planning/allowance';
import { PlanError } from '@/planning/planError';
import { DriveError, nullOn } from '@/services/drive/driveError';
import type { Account } from '@/stores/sync/account';
import { requireDrive, type SyncContext } from '@/stores/sync/context';
import type { Scheduler } from '@/stores/sync/scheduler';
import { neverSynced, newlyShared } from '@/stores/sync/sharedProject';
import { PLAN_SUFFIX, PLAN_TAG } from '@/stores/sync/sharing';
import { downloadPlan } from '@/stores/sync/syncProject';
import type { DriveFile, SharedFiles } from '@/types/drive.types';
import type { Project } from '@/types/project.types';
import type { DriveState } from '@/types/sync.types';

export interface DriveProject extends SharedFiles {
  name: string;
  modifiedAt: number;
  isMine: boolean;
  isOnThisDevice: boolean;
}

export type JoinResult =
  | { outcome: 'joined'; projectId: string }
  | { outcome: 'cancelled' }
  | { outcome: 'refused'; refusal: Refusal }
  /** The project is here but does not sync with these files. Combining shares all edits made to it. */
  | { outcome: 'askToCombine'; name: string };

export function createJoining(context: SyncContext, account: Account, scheduler: Scheduler) {
  const { loading, projects } = context;
  const client = () => requireDrive(context).client;

  async function projectIdsByFile(): Promise<Map<string, string>> {
    const ids = new Map<string, string>();
    for (const { id, isShared } of projects.getState().summaries) {
      const drive = isShared && (await loading.getState().loadProject(id))?.drive;
      if (drive) ids.set(drive.fileId, id);
    }
    return ids;
  }

  /** Gives the project file, or null unless the app may open both it and the image pack. */
  function inspectBoth({ fileId, packId }: SharedFiles): Promise<DriveFile | null> {
    const both = Promise.all([client().inspect(fileId), client().inspect(packId)]);
    return both.then(([file]) => file, nullOn('notFound', 'notPicked'));
  }

  async function pickAndInspect(files: SharedFiles, email: string): Promise<DriveFile> {
    const pickedBy = await account.pickFiles(files, email);
    const file = pickedBy && (await inspectBoth(files));
    if (file) return file;
    // Also said after backing out, because an account that was not invited gets an empty picker.
    throw new PlanError(
      `The project can't be opened as ${pickedBy?.email ?? email}. Select both of its files when Google asks. If none are shown, sign in with the account that was invited.`,
    );
  }

  async function addOrCombine(
    remote: Project,
    drive: DriveState,
    combine: boolean,
  ): Promise<JoinResult> {
    const { id } = remote;
    // Projects are kept in a plain object by id, where an id such as `constructor` is taken.
    if (id in Object.prototype) throw new DriveError('unreadable');
    await loading.getState().loadProject(id);
    const { stage, unreadable } = loading.getState();
    if (stage === 'starting' || stage === 'failed') {
      throw new PlanError("The projects on this device haven't been read yet. Try again.");
    }
    if (unreadable.some((project) => project.id === id)) {
      throw new PlanError(
        "This device has a copy of the project that can't be read. Remove that copy, then join again.",
      );
    }

    const local = projects.getState().loaded[id];
    if (!local) {
      const refusal = projects
        .getState()
        .add({ ...remote, drive: { ...drive, sentUpTo: remote.updatedAt } });
      if (refusal) return { outcome: 'refused', refusal };
    } else if (local.drive?.fileId !== drive.fileId) {
      if (!combine) return { outcome: 'askToCombine', name: local.settings.name };
      projects.getState().put(newlyShared(local, drive));
    }
    return { outcome: 'joined', projectId: id };
  }

  async function downloadAndAdd(files: SharedFiles, combine: boolean): Promise<JoinResult> {
    if (!tierIncludes(context.currentTier(), 'drive')) {
      return { outcome: 'refused', refusal: { feature: 'drive' } };
    }
    const me = await account.currentOrSignIn();
    if (!me) return { outcome: 'cancelled' };

    const file = (await inspectBoth(files)) ?? (await pickAndInspect(files, me.email));
    if (file.isTrashed) throw new PlanError('This project is no longer shared.');
    if (file.isEmpty) {
      throw new PlanError(
        "This project hasn't reached Google Drive yet. Ask its owner to open it.",
      );
    }
    const remote = await downloadPlan(context, file.id);
    const drive = neverSynced({
      fileId: file.id,
      // Anyone can edit a join link, so the pack that the project file names comes first.
      packId: file.properties.packId ?? files.packId,
      folderId: (file.isMine && file.properties.folderId) || null,
      email: (await account.required()).email,
    });
    return scheduler.inTurn(remote.id, () =>
      addOrCombine(remote, { ...drive, revision: file.revision }, combine),
    );
  }

  return {
    async join(files: SharedFiles, { combine = false } = {}): Promise<JoinResult> {
      const projectId = (await projectIdsByFile()).get(files.fileId);
      const result: JoinResult = projectId
        ? { outcome: 'joined', projectId }
        : await downloadAndAdd(files, combine);
      // The plan can open while its images are still arriving.
      if (result.outcome === 'joined') void scheduler.sync(result.projectId);
      return result;
    },

    async listDriveProjects(): Promise<DriveProject[] | null> {
      if (!(await account.currentOrSignIn())) return null;
      const files = await client().list(PLAN_TAG.key, PLAN_TAG.value);
      const here = await projectIdsByFile();
      const found = files.flatMap(
        ({ id, name, modifiedAt, isMine, isEmpty, properties: { packId } }) => {
          if (isEmpty || !packId) return [];
          return {
            fileId: id,
            packId,
            name: name.replace(PLAN_SUFFIX, ''),
            modifiedAt,
            isMine,
            isOnThisDevice: here.has(id),
          };
        },
      );
      return found.sort((a, b) => b.modifiedAt - a.modifiedAt);
    },
  };
}
