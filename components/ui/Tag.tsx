import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { CORNER, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'action' }: TagProps) {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Label kind="tag" ink={tone} isChrome>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: CORNER.pill, paddingHorizontal: SPACE.sm, paddingVertical: 3 },
});
