import { problemOf } from '@/services/drive/driveError';
import type { Account } from '@/stores/sync/account';
import { requirePremium, type SyncContext } from '@/stores/sync/context';
import { NotSharedError, sharedProject } from '@/stores/sync/sharedProject';
import { isOwner, type SyncActivity } from '@/stores/sync/status';
import { syncProject } from '@/stores/sync/syncProject';
import type { DriveState, SyncProblem } from '@/types/sync.types';
import { logError } from '@/utils/log';

interface Reports {
  onActivity(projectId: string, activity: Partial<SyncActivity>): void;
  onImageArrived(): void;
}

export type Scheduler = ReturnType<typeof createScheduler>;

/** Runs all work on a project's Drive files, one piece at a time. */
export function createScheduler(
  context: SyncContext,
  account: Account,
  { onActivity, onImageArrived }: Reports,
) {
  const lastInLine = new Map<string, Promise<unknown>>();
  const queuedSyncs = new Map<string, Promise<SyncProblem | null>>();

  function inTurn<T>(projectId: string, work: () => Promise<T>): Promise<T> {
    const result = (lastInLine.get(projectId) ?? Promise.resolve()).then(work, work);
    lastInLine.set(projectId, result);
    return result;
  }

  /** Drive says "not found" whether a file is deleted, no longer shared, or another account's. */
  async function problemBehind(error: unknown, drive: DriveState): Promise<SyncProblem | null> {
    if (error instanceof NotSharedError) return null;
    const problem = problemOf(error);
    if (problem !== 'notFound') return problem;
    if ((await account.current())?.email !== drive.email) return 'wrongAccount';
    return isOwner(drive) ? 'gone' : 'notFound';
  }

  async function attempt(projectId: string): Promise<SyncProblem | null> {
    queuedSyncs.delete(projectId);
    const drive = (await context.loading.getState().loadProject(projectId))?.drive;
    if (!drive) return null;

    let problem: SyncProblem | null = null;
    try {
      requirePremium(context);
      await account.required();
      onActivity(projectId, { isSyncing: true });
      const shared = sharedProject(context.projects, projectId);
      await account.forgetIfRefused(() => syncProject({ ...context, shared, onImageArrived }));
    } catch (error) {
      logError('sync', error);
      problem = await problemBehind(error, drive);
    }
    onActivity(projectId, { isSyncing: false, problem });
    return problem;
  }

  /** Gives what stopped the sync, and never throws. Calls during a sync queue just one more. */
  function sync(projectId: string): Promise<SyncProblem | null> {
    const queued = queuedSyncs.get(projectId) ?? inTurn(projectId, () => attempt(projectId));
    queuedSyncs.set(projectId, queued);
    return queued;
  }

  async function syncAll(): Promise<void> {
    for (const { id, isShared } of context.projects.getState().summaries) {
      if (isShared) await sync(id);
    }
  }

  return { inTurn, sync, syncAll };
}
