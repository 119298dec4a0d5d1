import { StyleSheet, View } from 'react-native';

import { Line } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { TASK_COLOURS } from '@/constants/taskColours';
import { CORNER, SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { shadeFor } from '@/utils/colours';

interface ColourChoiceProps {
  value: string;
  onChange(colour: string): void;
}

export function ColourChoice({ value, onChange }: ColourChoiceProps) {
  const palette = usePalette();
  return (
    <Line role="radiogroup" aria-label="Colour" wraps gap={0}>
      {TASK_COLOURS.map(({ name, light }) => {
        const shade = shadeFor(palette, light);
        return (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={light === value}
            onPress={() => onChange(light)}
            style={[styles.ring, light === value && { borderColor: shade }]}
          >
            <View style={[styles.swatch, { backgroundColor: shade }]} />
          </Tappable>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE.target,
    height: SIZE.target,
    padding: 3,
    borderRadius: CORNER.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: CORNER.pill },
});
