import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { SymbolView } from 'expo-symbols';
import { Platform } from 'react-native';

import { ICONS, type IconName } from '@/constants/icons';
import type { Ink } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface GlyphProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Material icons come with a margin, and SF Symbols fill their box. */
const SYMBOL_MARGIN = 0.12;

export function Glyph({ name, size = 20, ink = 'text' }: GlyphProps) {
  const palette = usePalette();
  const [symbol, material] = ICONS[name];
  const tint = palette[ink];

  if (Platform.OS !== 'ios') {
    return <MaterialIcons aria-hidden name={material} size={size} color={tint} />;
  }
  const margin = size * SYMBOL_MARGIN;
  return (
    <SymbolView
      accessibilityElementsHidden
      name={symbol}
      size={size - 2 * margin}
      weight="medium"
      tintColor={tint}
      style={{ margin }}
    />
  );
}
