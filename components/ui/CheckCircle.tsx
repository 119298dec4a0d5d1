import { View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, SIZE } from '@/constants/theme';
import { useServices } from '@/hooks/useApp';
import { themedStyles } from '@/hooks/useTheme';

interface CheckCircleProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckCircle({ label, isChecked, onChange }: CheckCircleProps) {
  const styles = useStyles();
  const { device } = useServices();

  function toggle() {
    device.haptic('tick');
    onChange(!isChecked);
  }

  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.circle, isChecked && styles.checked]}>
        {isChecked && <Glyph name="check" size={16} ink="onAction" />}
      </View>
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((palette) => ({
  target: { ...centred, width: SIZE.target, height: SIZE.target },
  circle: {
    ...centred,
    width: 22,
    height: 22,
    borderRadius: CORNER.pill,
    borderWidth: 1.5,
    borderColor: palette.muted,
  },
  checked: { backgroundColor: palette.success, borderColor: palette.success },
}));
