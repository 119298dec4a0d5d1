import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Glyph } from '@/components/ui/Glyph';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import type { IconName } from '@/constants/icons';
import { SPACE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, error, ...input }: TextFieldProps) {
  const field = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);

  return (
    <View style={styles.withError}>
      <View style={[field.box, isFocused && field.active, !!error && field.invalid]}>
        {icon && <Glyph name={icon} ink="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[field.input, input.multiline && styles.multiline]}
          {...input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  withError: { gap: SPACE.xs },
  multiline: {
    minHeight: 130,
    maxHeight: 180,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
});
