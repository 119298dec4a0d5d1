import type { ProjectsState } from '@/stores/projects.store';
import type { SyncContext } from '@/stores/sync/context';
import type { Scheduler } from '@/stores/sync/scheduler';
import { hasUnsentWork, type SyncActivity } from '@/stores/sync/status';
import type { SyncProblem } from '@/types/sync.types';

/** Long enough for a few drags to become one upload. */
const AFTER_EDIT_MS = 3000;
const CHECK_EVERY_MS = 30_000;

/** No timer retries after these: it would only use up quota or download the same bad file. */
const LASTING_PROBLEMS: SyncProblem[] = ['overQuota', 'full', 'unreadable', 'newerFormat'];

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
