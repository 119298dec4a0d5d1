import type { ProjectsState } from '@/stores/projects.store';
import { hasUnsentWork } from '@/stores/sync/link';
import type { SyncNeeds } from '@/stores/sync/needs';
import type { Runner } from '@/stores/sync/runner';
import type { SyncActivity } from '@/stores/sync/status';
import type { SyncProblem } from '@/types/sync.types';

/** Long enough for a few drags to become one upload. */
const AFTER_EDIT_MS = 3000;
const CHECK_EVERY_MS = 30_000;

/** Trying again soon would only use up quota or download the same file. */
const LASTING_PROBLEMS: SyncProblem[] = ['overQuota', 'full', 'unreadable', 'newerFormat'];

interface Watched {
  openProjectId: string | null;
  activity: Record<string, SyncActivity | undefined>;
}

/** Starts every sync that the user did not ask for. Returns a way to stop. */
export function watchForSync(
  { projects, loading, device }: SyncNeeds,
  runner: Runner,
  read: () => Watched,
) {
  let isInForeground = true;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function syncUnlessStuck(projectId: string) {
    const problem = read().activity[projectId]?.problem;
    if (!problem || !LASTING_PROBLEMS.includes(problem)) void runner.sync(projectId);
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
    const { openProjectId } = read();
    if (openProjectId) syncUnlessStuck(openProjectId);
    sendUnsent();
  }

  function noteForeground(isForeground: boolean) {
    isInForeground = isForeground;
    if (isForeground) void runner.syncAll();
    else sendUnsent();
  }

  if (loading.getState().stage === 'complete') void runner.syncAll();
  const checkTimer = setInterval(check, CHECK_EVERY_MS);
  const stops = [
    loading.subscribe(({ stage }, before) => {
      if (stage === 'complete' && before.stage !== 'complete') void runner.syncAll();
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
