import { View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { CORNER, type Tone } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';

interface CheckMarkProps {
  isChecked: boolean;
  tone: Tone;
  isSmall?: boolean;
}

/** An empty ring, or a filled one with a check. */
export function CheckMark({ isChecked, tone, isSmall }: CheckMarkProps) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  if (!isChecked) return <View style={[styles.circle, isSmall && styles.small, styles.ring]} />;
  return (
    <View style={[styles.circle, isSmall && styles.small, { backgroundColor }]}>
      <Glyph name="check" size={isSmall ? 12 : 16} ink="onAction" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  circle: {
    width: 22,
    height: 22,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 16, height: 16 },
  ring: { borderWidth: 1.5, borderColor: palette.muted },
}));
