import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import type { IconName } from '@/constants/icons';
import { CORNER, SIZE, SPACE, type Tone } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/sharing/useSync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePalette } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Project } from '@/types/project.types';
import type { SyncState } from '@/types/sync.types';

export const SYNC_TONES: Record<SyncState, Tone> = {
  local: 'action',
  synced: 'success',
  pending: 'action',
  conflict: 'warning',
  error: 'danger',
};

const SYNC_ICONS: Record<SyncState, IconName> = {
  local: 'sync',
  synced: 'synced',
  pending: 'sync',
  conflict: 'people',
  error: 'warning',
};

const ICON_SIZE = 14;
const DISC_SIZE = ICON_SIZE + 2 * SPACE.xs;

interface SyncTagProps {
  project: Project;
}

/** In a cramped window it is an icon, which leaves the room to the project's name. */
export function SyncTag({ project }: SyncTagProps) {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { isCramped } = useWindowLayout();
  const { state, label } = useSyncStatus(project).overall;
  const tone = SYNC_TONES[state];
  return (
    <Tappable
      aria-label={`Drive: ${label}`}
      onPress={() => navigation.navigate('Drive', { projectId: project.id })}
      style={[styles.target, isCramped && styles.iconTarget]}
    >
      {isCramped ? (
        <View style={[styles.disc, { backgroundColor: palette[`${tone}Tint`] }]}>
          <Glyph name={SYNC_ICONS[state]} size={ICON_SIZE} ink={tone} />
        </View>
      ) : (
        <Tag label={label} tone={tone} />
      )}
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
  // The target reaches back over the end of the name, so that it takes only the disc's room.
  iconTarget: { width: SIZE.target, marginLeft: DISC_SIZE - SIZE.target, alignItems: 'flex-end' },
  disc: { padding: SPACE.xs, borderRadius: CORNER.pill },
});
