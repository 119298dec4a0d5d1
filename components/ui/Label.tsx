import { StyleSheet, Text, type TextProps } from 'react-native';

import { CHROME_TEXT_SCALE, TYPE, type Ink } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface LabelProps extends TextProps {
  kind?: keyof typeof TYPE;
  ink?: Ink;
  /** For bars and toolbars: one line, which grows only a little with the system's text size. */
  isChrome?: boolean;
}

export function Label({ kind = 'body', ink = 'text', isChrome, style, ...rest }: LabelProps) {
  const palette = usePalette();
  return (
    <Text
      numberOfLines={isChrome ? 1 : undefined}
      maxFontSizeMultiplier={isChrome ? CHROME_TEXT_SCALE : undefined}
      style={[styles[kind], { color: palette[ink] }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create(TYPE);
