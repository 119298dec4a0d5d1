import { useAsk } from '@/hooks/feedback/useAsk';
import { useDrive } from '@/hooks/sharing/useSync';
import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LeavingRisk } from '@/types/drive.types';
import type { DriveState } from '@/types/sync.types';
import { stopSharingQuestion } from '@/utils/sharingQuestions';

/** Stops sharing once the user has agreed to what that would leave behind. */
export function useStopSharing(projectId: string): () => Promise<void> {
  const navigation = useAppNavigation();
  const { projects, sync } = useStores();
  const onDrive = useDrive();
  const ask = useAsk();

  async function askAndStop(drive: DriveState, risks: LeavingRisk[]): Promise<void> {
    if (!(await ask('Confirm', stopSharingQuestion(drive, risks)))) return;
    if (risks.includes('othersKeepAccess')) {
      return onDrive(({ stopSyncingHere }) => stopSyncingHere(projectId));
    }
    const result = await onDrive(({ stopSharing }) => stopSharing(projectId, risks));
    if (result?.outcome === 'askFirst') await askAndStop(drive, result.risks);
  }

  return async () => {
    await sync.getState().syncNow(projectId);
    const project = projects.getState().loaded[projectId];
    if (!project?.drive || !navigation.isFocused()) return;
    await askAndStop(project.drive, sync.getState().risksOfLeaving(project));
  };
}
