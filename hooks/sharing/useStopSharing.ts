import { useAsk } from '@/hooks/feedback/useAsk';
import { useDrive } from '@/hooks/sharing/useSync';
import { useActions } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LeavingRisk } from '@/types/drive.types';
import type { DriveState } from '@/types/sync.types';
import { stopSharingQuestion } from '@/utils/sharingQuestions';

/** Stops sharing once the user has agreed to what that would leave behind. */
export function useStopSharing(projectId: string): () => Promise<void> {
  const navigation = useAppNavigation();
  const { currentProject, syncNow, risksOfLeaving } = useActions();
  const onDrive = useDrive();
  const ask = useAsk();

  /** Gives the risks to ask about again if they have grown since the question, or else null. */
  async function askAndStop(drive: DriveState, risks: LeavingRisk[]) {
    if (!(await ask('Confirm', stopSharingQuestion(drive, risks)))) return null;
    if (risks.includes('othersKeepAccess')) {
      await onDrive(({ stopSyncingHere }) => stopSyncingHere(projectId));
      return null;
    }
    const result = await onDrive(({ stopSharing }) => stopSharing(projectId, risks));
    return result?.outcome === 'askFirst' ? result.risks : null;
  }

  return async () => {
    await syncNow(projectId);
    const project = currentProject(projectId);
    if (!project?.drive || !navigation.isFocused()) return;
    let risks: LeavingRisk[] | null = risksOfLeaving(project);
    while (risks) risks = await askAndStop(project.drive, risks);
  };
}
