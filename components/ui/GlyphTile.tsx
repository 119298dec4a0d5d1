import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface GlyphTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function GlyphTile({ icon, tone = 'action', size = 36 }: GlyphTileProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Glyph name={icon} ink={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
