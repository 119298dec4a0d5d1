import { SYNC_TONES } from '@/components/drive/SyncTag';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDrive, useSyncStatus } from '@/hooks/useSync';
import type { Project } from '@/types/project.types';
import type { SyncRemedy } from '@/types/sync.types';

interface SyncNoticeProps {
  project: Project;
  /** Says nothing while the sync will take care of itself. */
  onlyWhenStuck?: boolean;
}

/** How the sync stands, in a sentence, with what to do about it. */
export function SyncNotice({ project, onlyWhenStuck }: SyncNoticeProps) {
  const navigation = useAppNavigation();
  const onDrive = useDrive();
  const { state, label, sentence, remedies } = useSyncStatus(project);
  const projectId = project.id;

  const buttons: Record<SyncRemedy, { label: string; onPress(): unknown }> = {
    syncNow: { label: 'Sync now', onPress: () => onDrive((sync) => sync.syncNow(projectId)) },
    signIn: { label: 'Sign in', onPress: () => onDrive((sync) => sync.signIn()) },
    pickAgain: {
      label: 'Select the files',
      onPress: () => onDrive((sync) => sync.pickAgain(projectId)),
    },
    stopSharing: {
      label: 'Stop syncing',
      onPress: () => onDrive((sync) => sync.stopSyncingHere(projectId)),
    },
    upgrade: {
      label: 'See Premium',
      onPress: () => navigation.navigate('Upgrade', { feature: 'drive' }),
    },
    review: { label: 'Review', onPress: () => navigation.navigate('Conflicts', { projectId }) },
  };

  if (onlyWhenStuck && state !== 'error' && state !== 'conflict') return null;
  return (
    <Notice icon="sync" tone={SYNC_TONES[state]} title={label} detail={sentence}>
      {remedies.map((remedy) => (
        <ActionButton key={remedy} look="link" {...buttons[remedy]} />
      ))}
    </Notice>
  );
}
