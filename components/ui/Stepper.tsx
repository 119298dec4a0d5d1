import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View, type KeyboardTypeOptions } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import { TYPE } from '@/constants/theme';
import { numberText } from '@/utils/countText';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  /**
   * Told why the field's text cannot be used, and null once it can. The form shows that, and does
   * not go ahead meanwhile. Pass a state setter, or another function that keeps its identity.
   */
  onProblem(problem: string | null): void;
  /** For a field that takes more than digits. `advice` is a sentence that says what else. */
  notation?: { read(text: string): number | null; keyboard?: KeyboardTypeOptions; advice: string };
  describe?(value: number): string;
}

function readDigits(text: string): number | null {
  return /^\d+$/.test(text) ? Number(text) : null;
}

/** A whole number that can be typed or stepped. */
export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  onProblem,
  notation,
  describe = String,
}: StepperProps) {
  const field = useFieldStyles();
  // What was typed stays in the field until the value changes in some other way.
  const [typed, setTyped] = useState<{ text: string; value: number; isValid: boolean } | null>(
    null,
  );
  if (typed && typed.value !== value) setTyped(null);

  const rule = `Enter a whole number from ${numberText(min)} to ${numberText(max)}.`;
  const problem = typed && !typed.isValid ? `${rule} ${notation?.advice ?? ''}`.trim() : null;
  useEffect(() => {
    onProblem(problem);
    return () => onProblem(null);
  }, [problem, onProblem]);

  function step(by: number) {
    setTyped(null);
    onChange(value + by);
  }

  function type(text: string) {
    const number = (notation?.read ?? readDigits)(text.trim());
    const isValid = number !== null && number >= min && number <= max;
    setTyped({ text, isValid, value: isValid ? number : value });
    if (isValid) onChange(number);
  }

  return (
    <View style={[field.box, styles.box, problem !== null && field.invalid]}>
      <GlyphButton
        icon="subtract"
        label={`${label}, one less`}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={label}
        keyboardType={notation ? notation.keyboard : 'number-pad'}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={typed?.text ?? describe(value)}
        onChangeText={type}
        onBlur={() => typed?.isValid && setTyped(null)}
        style={[field.input, styles.number]}
      />
      <GlyphButton
        icon="add"
        label={`${label}, one more`}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  number: { ...TYPE.strong, textAlign: 'center' },
});
