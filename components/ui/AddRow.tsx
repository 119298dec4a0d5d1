import { ActivityIndicator, StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { TierTag } from '@/components/ui/TierTag';
import type { Feature } from '@/constants/features';
import { SIZE, SPACE } from '@/constants/theme';
import { useBusyPress } from '@/hooks/feedback/useBusyPress';
import { useGate } from '@/hooks/tiers/useTier';
import { usePalette } from '@/hooks/useTheme';

interface AddRowProps {
  label: string;
  feature: Feature;
  onPress(): unknown;
}

/** The last row of a panel, which adds to it. */
export function AddRow({ label, feature, onPress }: AddRowProps) {
  const palette = usePalette();
  const gate = useGate();
  const { isBusy, press } = useBusyPress(() => gate(feature, onPress));
  return (
    <Tappable aria-label={label} aria-busy={isBusy} onPress={press} style={styles.row}>
      <Glyph name="add" ink="action" />
      <Label kind="title" ink="action" style={fill}>
        {label}
      </Label>
      {isBusy && <ActivityIndicator color={palette.action} />}
      <TierTag feature={feature} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inset,
  },
});
