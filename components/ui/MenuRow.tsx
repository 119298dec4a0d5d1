import { ActivityIndicator, StyleSheet } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Tappable } from '@/components/ui/Tappable';
import { TierTag } from '@/components/ui/TierTag';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import type { Feature } from '@/constants/features';
import type { IconName } from '@/constants/icons';
import { SIZE, SPACE } from '@/constants/theme';
import { useBusyPress } from '@/hooks/feedback/useBusyPress';
import { useGate } from '@/hooks/tiers/useTier';
import { usePalette } from '@/hooks/useTheme';

interface MenuRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** The row shows that it is working for as long as a returned promise is pending. */
  onPress(): unknown;
  /** While this is locked, the row shows its tier and opens Upgrade. */
  feature?: Feature;
  isDanger?: boolean;
  /** Given for a row that is one of several choices. */
  isChosen?: boolean;
  /** Whether choosing it rules out the others. */
  role?: 'radio' | 'checkbox';
  leadsOn?: boolean;
}

export function MenuRow({
  label,
  detail,
  icon,
  onPress,
  feature,
  isDanger,
  isChosen,
  role = 'radio',
  leadsOn,
}: MenuRowProps) {
  const palette = usePalette();
  const gate = useGate();
  const { isBusy, press } = useBusyPress(() => gate(feature, onPress));

  return (
    <Tappable
      role={isChosen === undefined ? 'button' : role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isChosen}
      aria-busy={isBusy}
      onPress={press}
      style={styles.row}
    >
      {icon && <GlyphTile icon={icon} tone={isDanger ? 'danger' : 'action'} />}
      <TitleAndDetail title={label} detail={detail} ink={isDanger ? 'danger' : 'text'} />
      {feature && <TierTag feature={feature} />}
      {isBusy && <ActivityIndicator color={palette.action} />}
      {isChosen !== undefined && <CheckMark isChecked={isChosen} tone="action" />}
      {leadsOn && <Glyph name="forward" ink="muted" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    paddingVertical: SPACE.cards,
    paddingHorizontal: SPACE.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inset,
  },
});
