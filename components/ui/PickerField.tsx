import { Keyboard } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import type { IconName } from '@/constants/icons';

interface PickerFieldProps {
  label: string;
  text: string;
  icon?: IconName;
  isOpen?: boolean;
  isInvalid?: boolean;
  onPress(): void;
}

/** Shows a value that is chosen in a picker. */
export function PickerField({
  label,
  text,
  icon = 'calendar',
  isOpen,
  isInvalid,
  onPress,
}: PickerFieldProps) {
  const field = useFieldStyles();

  function press() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Tappable
      aria-label={`${label}, ${text}`}
      aria-expanded={isOpen}
      onPress={press}
      style={[field.box, isOpen && field.active, isInvalid && field.invalid]}
    >
      <Glyph name={icon} size={18} ink="muted" />
      <Label kind="strong" style={fill}>
        {text}
      </Label>
    </Tappable>
  );
}
