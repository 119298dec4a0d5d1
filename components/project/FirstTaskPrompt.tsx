import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { SHADOW, SPACE } from '@/constants/theme';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface FirstTaskPromptProps {
  projectId: string;
}

export function FirstTaskPrompt({ projectId }: FirstTaskPromptProps) {
  const navigation = useAppNavigation();
  const { addTask } = useRowActions(projectId);
  return (
    <View style={[StyleSheet.absoluteFill, styles.place]}>
      <Panel collapsable={false} style={styles.card}>
        <Label role="heading" kind="sheet" isChrome style={styles.title}>
          No tasks yet
        </Label>
        <ActionButton label="Add the first task" onPress={() => addTask()} />
        <ActionButton
          look="text"
          label="Type or paste a list"
          onPress={() => navigation.navigate('QuickAdd', { projectId })}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: { minWidth: 260, paddingBottom: SPACE.sm, boxShadow: SHADOW.resting },
  title: { textAlign: 'center', paddingVertical: SPACE.xs },
});
