import { View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { CORNER, type Tone } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';

interface CheckMarkProps {
  isChecked: boolean;
  tone: Tone;
}

/** An empty ring, or a filled one with a check. */
export function CheckMark({ isChecked, tone }: CheckMarkProps) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  if (!isChecked) return <View style={[styles.circle, styles.ring]} />;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Glyph name="check" size={16} ink="onAction" />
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
  ring: { borderWidth: 1.5, borderColor: palette.muted },
}));
