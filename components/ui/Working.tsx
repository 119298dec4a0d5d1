import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface WorkingProps {
  label: string;
}

export function Working({ label }: WorkingProps) {
  const palette = usePalette();
  return (
    <View aria-busy aria-live="polite" style={styles.working}>
      <ActivityIndicator color={palette.action} />
      <Label kind="caption" ink="muted">
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  working: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
});
