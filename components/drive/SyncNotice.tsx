import { SYNC_TONES } from '@/components/drive/SyncTag';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useStopSharing } from '@/hooks/sharing/useStopSharing';
import { useDrive, useSyncStatus } from '@/hooks/sharing/useSync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Project } from '@/types/project.types';
import type { SyncRemedy, SyncStatus } from '@/types/sync.types';

interface SyncNoticeProps {
  project: Project;
  /** Says nothing while the sync will take care of itself. */
  onlyWhenStuck?: boolean;
}

/** How the sync stands and what there is to review, each with what to do about it. */
export function SyncNotice({ project, onlyWhenStuck }: SyncNoticeProps) {
  const navigation = useAppNavigation();
  const onDrive = useDrive();
  const stopSharing = useStopSharing(project.id);
  const { drive, review } = useSyncStatus(project);
  const projectId = project.id;

  const buttons: Record<SyncRemedy, { label: string; onPress(): unknown }> = {
    syncNow: { label: 'Sync now', onPress: () => onDrive((sync) => sync.syncNow(projectId)) },
    signIn: { label: 'Sign in', onPress: () => onDrive((sync) => sync.signIn()) },
    pickAgain: {
      label: 'Select the files',
      onPress: () => onDrive((sync) => sync.pickAgain(projectId)),
    },
    stopSharing: { label: 'Stop sharing', onPress: stopSharing },
    upgrade: {
      label: 'See Premium',
      onPress: () => navigation.navigate('Upgrade', { feature: 'drive' }),
    },
    review: { label: 'Review', onPress: () => navigation.navigate('Conflicts', { projectId }) },
  };

  function notice({ state, label, sentence, remedies }: SyncStatus) {
    return (
      <Notice icon="sync" tone={SYNC_TONES[state]} title={label} detail={sentence}>
        {remedies.map((remedy) => (
          <ActionButton key={remedy} look="text" {...buttons[remedy]} />
        ))}
      </Notice>
    );
  }

  return (
    <>
      {review && notice(review)}
      {(!onlyWhenStuck || drive.state === 'error') && notice(drive)}
    </>
  );
}
