import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Meter } from '@/components/ui/Meter';
import { SIZE, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  percent: number;
}

/** Like `Working`, for work that can tell how far it has come. */
export function ProgressBar({ label, percent }: ProgressBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Line>
        {/* It keeps turning while one long step holds the bar still. */}
        <ActivityIndicator aria-hidden color={palette.action} />
        <Label kind="caption" ink="muted">
          {label}
        </Label>
      </Line>
      <Meter percent={percent} colour={palette.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, minHeight: SIZE.button, justifyContent: 'center', gap: SPACE.xs },
});
