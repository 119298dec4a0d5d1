import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAsk } from '@/hooks/feedback/useAsk';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useTier } from '@/hooks/tiers/useTier';
import { useIfAllowed } from '@/hooks/tiers/useUpgrade';
import { useActions, useStores } from '@/hooks/useApp';
import { useOpenProject } from '@/hooks/useAppNavigation';
import type { Stores } from '@/stores/appStores';
import { driveStatusOf, reviewStatusOf, syncStatusOf } from '@/stores/sync/status';
import type { SharedFiles } from '@/types/drive.types';
import type { Project } from '@/types/project.types';

type Sync = ReturnType<Stores['sync']['getState']>;

export function useSyncStatus(project: Project) {
  const activity = useStore(useStores().sync, (state) => state.activity[project.id]);
  const tier = useTier();
  return {
    drive: driveStatusOf(project, activity, tier),
    review: reviewStatusOf(project),
    overall: syncStatusOf(project, activity, tier),
  };
}

/** The project on screen is synced as it opens, and now and then while it stays open. */
export function useSyncWhileOpen(projectId: string) {
  const { setOpenProject } = useActions();
  useEffect(() => {
    setOpenProject(projectId);
    return () => setOpenProject(null);
  }, [setOpenProject, projectId]);
}

/** Runs one of the sync store's actions, and reports its failure as `useAttempt` does. */
export function useDrive(report?: (message: string) => void) {
  const { sync } = useStores();
  const attempt = useAttempt(report);
  return function onDrive<Result>(action: (actions: Sync) => Promise<Result>) {
    return attempt(() => action(sync.getState()), "Google Drive didn't answer. Try again.");
  };
}

/** Joins a project on Drive and opens it. */
export function useJoin(report: (message: string) => void) {
  const onDrive = useDrive(report);
  const openProject = useOpenProject();
  const ifAllowed = useIfAllowed();
  const ask = useAsk();

  async function joinAndOpen(files: SharedFiles) {
    let result = await onDrive(({ join }) => join(files));
    if (result?.outcome === 'askToCombine') {
      const isSure = await ask('Confirm', {
        title: `Combine with your “${result.name}”?`,
        detail: 'This device has its own copy. Every change that you made to it will be shared.',
        action: 'Combine',
      });
      if (isSure) result = await onDrive(({ join }) => join(files, { combine: true }));
    }
    if (result?.outcome === 'joined') openProject(result.projectId);
    return result?.outcome === 'refused' ? result.refusal : null;
  }

  return async (files: SharedFiles) => void (await ifAllowed(() => joinAndOpen(files)));
}
