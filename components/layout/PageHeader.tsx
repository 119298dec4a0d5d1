import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';
import { useClose } from '@/hooks/useAppNavigation';

interface PageHeaderProps {
  title: string;
  subtitle: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** The top of a screen that was opened from the Project List. */
export function PageHeader({ title, subtitle, children }: PageHeaderProps) {
  const close = useClose();
  return (
    <Line gap={0} style={styles.header}>
      <GlyphButton icon="back" label="Back" onPress={close} />
      <View style={fill}>
        <Label role="heading" kind="page" isChrome adjustsFontSizeToFit>
          {title}
        </Label>
        <Label kind="control" ink="muted" isChrome adjustsFontSizeToFit>
          {subtitle}
        </Label>
      </View>
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
});
