import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ALLOWED_DAYS, localMoment } from '@/planning/dates/days';
import type { MomentPickerProps } from '@/types/device.types';

const allowedRange = () => ({
  minimumDate: localMoment(ALLOWED_DAYS.start),
  maximumDate: localMoment(ALLOWED_DAYS.end),
});

function InlinePicker({ mode, label, value, onPick }: MomentPickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      onValueChange={(_, moment) => onPick(moment)}
      style={styles.inline}
      {...allowedRange()}
    />
  );
}

/** Opened once, by hand: the library's component reopens its dialog, and so resets it, on a render. */
function DialogPicker({ mode, value, onPick, onClose }: MomentPickerProps) {
  const finish = useEffectEvent((moment?: Date) => {
    if (moment) onPick(moment);
    onClose();
  });
  const currentValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: currentValue(),
      onValueChange: (_, moment) => finish(moment),
      onDismiss: () => finish(),
      ...allowedRange(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const SystemMomentPicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({
  inline: { alignSelf: 'center' },
});
