import { problemOf } from '@/services/drive/driveError';
import type { Account } from '@/stores/sync/account';
import { NotSharedError, sharedProject } from '@/stores/sync/link';
import { requirePremium, type SyncNeeds } from '@/stores/sync/needs';
import type { SyncActivity } from '@/stores/sync/status';
import { syncOnce } from '@/stores/sync/syncOnce';
import type { DriveState, SyncProblem } from '@/types/sync.types';

interface Reports {
  onActivity(projectId: string, activity: Partial<SyncActivity>): void;
  onImage(): void;
}

export type Runner = ReturnType<typeof createRunner>;

/** Runs all work on a project's Drive files, one piece at a time. */
export function createRunner(needs: SyncNeeds, account: Account, { onActivity, onImage }: Reports) {
  const lastInLine = new Map<string, Promise<unknown>>();
  const waitingSyncs = new Map<string, Promise<SyncProblem | null>>();

  function inTurn<T>(projectId: string, work: () => Promise<T>): Promise<T> {
    const result = (lastInLine.get(projectId) ?? Promise.resolve()).then(work, work);
    lastInLine.set(projectId, result);
    return result;
  }

  /** Drive answers alike whether a file is deleted, no longer shared, or another account's. */
  async function explain(error: unknown, link: DriveState): Promise<SyncProblem | null> {
    if (error instanceof NotSharedError) return null;
    const problem = problemOf(error);
    if (problem !== 'notFound') return problem;
    if ((await account.current())?.email !== link.email) return 'wrongAccount';
    return link.folderId ? 'gone' : 'notFound';
  }

  async function attempt(projectId: string): Promise<SyncProblem | null> {
    waitingSyncs.delete(projectId);
    const link = (await needs.loading.getState().loadProject(projectId))?.drive;
    if (!link) return null;

    let problem: SyncProblem | null = null;
    try {
      requirePremium(needs);
      await account.required();
      onActivity(projectId, { isSyncing: true });
      const shared = sharedProject(needs.projects, projectId);
      await account.forgetIfRefused(() => syncOnce(needs, shared, onImage));
    } catch (error) {
      problem = await explain(error, link);
    }
    onActivity(projectId, { isSyncing: false, problem });
    return problem;
  }

  /** Never fails. All who ask during one sync share the next. */
  function sync(projectId: string): Promise<SyncProblem | null> {
    const waiting = waitingSyncs.get(projectId) ?? inTurn(projectId, () => attempt(projectId));
    waitingSyncs.set(projectId, waiting);
    return waiting;
  }

  async function syncAll(): Promise<void> {
    for (const { id, isShared } of needs.projects.getState().summaries) {
      if (isShared) await sync(id);
    }
  }

  return { inTurn, sync, syncAll };
}
