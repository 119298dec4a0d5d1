import { Switch, View } from 'react-native';

import { useFieldStyles } from '@/components/ui/fieldStyles';
import { Tappable } from '@/components/ui/Tappable';
import { TierTag } from '@/components/ui/TierTag';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import type { Feature } from '@/constants/features';
import { useGate } from '@/hooks/tiers/useTier';
import { usePalette } from '@/hooks/useTheme';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** Needed to turn the switch on. Turning it off is always allowed. */
  feature?: Feature;
}

export function SwitchRow({ label, detail, value, onChange, feature }: SwitchRowProps) {
  const styles = useFieldStyles();
  const palette = usePalette();
  const gate = useGate();
  const needed = value ? undefined : feature;

  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => gate(needed, () => onChange(!value))}
      style={[styles.box, styles.padded]}
    >
      <TitleAndDetail title={label} detail={detail} />
      {needed && <TierTag feature={needed} />}
      {/* The whole row is the control, so the switch only shows its state. */}
      <View aria-hidden style={styles.inert}>
        <Switch
          value={value}
          thumbColor={palette.onNavy}
          trackColor={{ false: palette.outline, true: palette.action }}
        />
      </View>
    </Tappable>
  );
}
