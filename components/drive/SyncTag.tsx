import { StyleSheet } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { SIZE, SPACE, type Tone } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/sharing/useSync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Project } from '@/types/project.types';
import type { SyncState } from '@/types/sync.types';

export const SYNC_TONES: Record<SyncState, Tone> = {
  local: 'action',
  synced: 'success',
  pending: 'action',
  conflict: 'warning',
  error: 'danger',
};

interface SyncTagProps {
  project: Project;
}

export function SyncTag({ project }: SyncTagProps) {
  const navigation = useAppNavigation();
  const { state, label } = useSyncStatus(project).overall;
  return (
    <Tappable
      aria-label={`Drive: ${label}`}
      onPress={() => navigation.navigate('Drive', { projectId: project.id })}
      style={styles.target}
    >
      <Tag label={label} tone={SYNC_TONES[state]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: SIZE.target,
    marginVertical: -SPACE.inset,
    maxWidth: '60%',
    justifyContent: 'center',
  },
});
