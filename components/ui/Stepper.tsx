import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import { TYPE } from '@/constants/theme';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

/** A whole number that can be typed or stepped. */
export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const field = useFieldStyles();
  // On the way to a number, the field may be empty or below the minimum.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function choose(number: number) {
    setUnfinished(null);
    onChange(Math.min(number, max));
  }

  function type(text: string) {
    const digits = text.replace(/\D/g, '');
    if (digits !== '' && Number(digits) >= min) choose(Number(digits));
    else setUnfinished(digits);
  }

  return (
    <View style={[field.box, styles.box]}>
      <GlyphButton
        icon="subtract"
        label={`${label}, one less`}
        disabled={value <= min}
        onPress={() => choose(value - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus

        value={unfinished ?? String(value)}
        onChangeText={type}
        onBlur={() => setUnfinished(null)}
        style={[field.input, styles.number]}
      />
      <GlyphButton
        icon="add"
        label={`${label}, one more`}
        disabled={value >= max}
        onPress={() => choose(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  number: { ...TYPE.strong, textAlign: 'center' },
});
