import { problemOf } from '@/services/drive/driveError';
import type { ProjectsState } from '@/stores/projects.store';
import type { Account } from '@/stores/sync/account';
import { requirePremium, type SyncContext } from '@/stores/sync/context';
import { NotSharedError, sharedProject } from '@/stores/sync/sharedProject';
import { hasUnsentWork, type SyncActivity } from '@/stores/sync/status';
import { syncProject } from '@/stores/sync/syncProject';
import type { DriveState, SyncProblem } from '@/types/sync.types';
import { logError } from '@/utils/log';

/** Long enough for a few drags to become one upload. */
const AFTER_EDIT_MS = 3000;
const CHECK_EVERY_MS = 30_000;

/** No timer retries after these: it would only use up quota or download the same bad file. */
const LASTING_PROBLEMS: SyncProblem[] = ['overQuota', 'full', 'unreadable', 'newerFormat'];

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
    return drive.folderId ? 'gone' : 'notFound';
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

interface WatchedState {
  openProjectId: string | null;
  activity: Record<string, SyncActivity | undefined>;
}

/** Starts every sync that the user did not ask for. Returns a way to stop. */
export function watchForSync(
  { projects, loading, device }: SyncContext,
  scheduler: Scheduler,
  getState: () => WatchedState,
) {
  let isInForeground = true;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function syncUnlessStuck(projectId: string) {
    const problem = getState().activity[projectId]?.problem;
    if (!problem || !LASTING_PROBLEMS.includes(problem)) void scheduler.sync(projectId);
  }

  function sendUnsent() {
    clearTimeout(editTimer);
    editTimer = undefined;
    for (const project of Object.values(projects.getState().loaded)) {
      if (hasUnsentWork(project)) syncUnlessStuck(project.id);
    }
  }

  function noteEdits(now: ProjectsState, before: ProjectsState) {
    for (const id in now.loaded) {
      const isEdited = now.loaded[id].updatedAt > (before.loaded[id]?.updatedAt ?? Infinity);
      if (isEdited && hasUnsentWork(now.loaded[id])) {
        editTimer ??= setTimeout(sendUnsent, AFTER_EDIT_MS);
      }
    }
  }

  function check() {
    if (!isInForeground) return;
    const { openProjectId } = getState();
    if (openProjectId) syncUnlessStuck(openProjectId);
    sendUnsent();
  }

  function noteForeground(isForeground: boolean) {
    isInForeground = isForeground;
    if (isForeground) void scheduler.syncAll();
    else sendUnsent();
  }

  if (loading.getState().stage === 'complete') void scheduler.syncAll();
  const checkTimer = setInterval(check, CHECK_EVERY_MS);
  const stops = [
    loading.subscribe(({ stage }, before) => {
      if (stage === 'complete' && before.stage !== 'complete') void scheduler.syncAll();
    }),
    projects.subscribe(noteEdits),
    device.watchForeground(noteForeground),
  ];
  return () => {
    for (const stop of stops) stop();
    clearInterval(checkTimer);
    clearTimeout(editTimer);
  };
}
