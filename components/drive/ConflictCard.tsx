import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Pair } from '@/components/ui/Pair';
import { SideBySide } from '@/components/ui/SideBySide';
import { SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useSideBySideDateText } from '@/hooks/useDateText';
import { dismissConflicts, restoreConflict } from '@/planning/edits/conflicts';
import { describeConflict } from '@/planning/merge/describeConflict';
import type { Conflict } from '@/types/sync.types';

interface ConflictCardProps {
  conflict: Conflict;
}

export function ConflictCard({ conflict }: ConflictCardProps) {
  const project = useProject();
  const { edit } = useEditing(project.id);
  const dates = useSideBySideDateText();
  const { title, reason, differences } = describeConflict(conflict, project, dates);

  return (
    <View style={styles.card}>
      <View>
        <Label role="heading" kind="title">
          {title}
        </Label>
        <Label kind="caption" ink="muted">
          {reason}
        </Label>
      </View>
      {differences.map(({ label, yours, now }) => (
        <SideBySide key={label} label={label} versions={{ yours, now }} />
      ))}
      <Pair>
        <ActionButton
          look="plain"
          label="Restore mine"
          onPress={() => edit(restoreConflict(conflict), 'Your change is restored')}
        />
        <ActionButton
          look="plain"
          label="Keep as it is"
          onPress={() => edit(dismissConflicts([conflict]), 'Your change is discarded')}
        />
      </Pair>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.inset, paddingVertical: SPACE.md, gap: SPACE.inset },
});
