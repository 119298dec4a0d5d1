import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { CORNER, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { CatchUpEffect } from '@/planning/progress/describeCatchUp';

const TONE_ICONS = { success: 'check', warning: 'clock', danger: 'fixed' } as const;

/** What the answers so far would do to one plan. */
export function EffectNote({ text, tone }: CatchUpEffect) {
  const palette = usePalette();
  // It changes away from the screen reader's focus, and iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <Line gap={SPACE.cards} style={[styles.note, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Glyph name={TONE_ICONS[tone]} size={18} ink={tone} />
      <Label kind="control" ink={tone} style={fill}>
        {text}
      </Label>
    </Line>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACE.inset, borderRadius: CORNER.field },
});
