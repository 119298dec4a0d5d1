import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GlyphTile } from '@/components/ui/GlyphTile';
import { Label } from '@/components/ui/Label';
import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';

interface BlankSlateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show yet, or where something went wrong. */
export function BlankSlate({ icon, tone, title, detail, children }: BlankSlateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.slate}
    >
      <GlyphTile icon={icon} tone={tone} size={64} />
      <Label role="heading" kind="sheet" style={[styles.text, styles.spaced]}>
        {title}
      </Label>
      <Label ink="muted" style={styles.text}>
        {detail}
      </Label>
      {children && <View style={styles.spaced}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
  text: { textAlign: 'center', maxWidth: 320 },
  spaced: { marginTop: SPACE.sm, gap: SPACE.xs },
});
