import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { Target } from '@/planning/geometry/hitTest';
import { blend } from '@/utils/colours';

interface BarFillProps {
  shape: Target['shape'];
  colour: string;
  progress: number;
  isOutlined?: boolean;
}

/** Paints its parent as a diamond, or as a tint of a colour that is solid up to the progress. */
export function BarFill({ shape, colour, progress, isOutlined }: BarFillProps) {
  const palette = usePalette();
  const outline = isOutlined && { borderWidth: 2, borderColor: palette.text };
  if (shape === 'milestone') {
    return <View style={[styles.diamond, { backgroundColor: colour }, outline]} />;
  }

  const paint = { backgroundColor: blend(colour, palette.card, 0.32), borderColor: colour };
  return (
    <View style={[styles.bar, shape === 'phase' && styles.slim, paint, outline]}>
      {progress > 0 && (
        <View style={{ width: `${progress}%`, height: '100%', backgroundColor: colour }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, borderWidth: 1, borderRadius: CORNER.bar, overflow: 'hidden' },
  slim: { marginVertical: 8, borderRadius: 4 },
  diamond: { flex: 1, margin: 3, borderRadius: 3, transform: [{ rotate: '45deg' }] },
});
