import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { CORNER, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

const TONE_ICONS = {
  action: 'calendar',
  success: 'check',
  warning: 'clock',
  danger: 'fixed',
} as const;

/** What the answers so far would do to one plan. */
export function EffectNote({ text, tone }: { text: string; tone: Tone }) {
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
  // High enough for two lines, so that the sheet holds still as the text changes.
  note: { minHeight: 60, padding: SPACE.inset, borderRadius: CORNER.field },
});
