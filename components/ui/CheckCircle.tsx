import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import { Tappable } from '@/components/ui/Tappable';
import { SIZE } from '@/constants/theme';
import { useServices } from '@/hooks/useApp';

interface CheckCircleProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckCircle({ label, isChecked, onChange }: CheckCircleProps) {
  const { device } = useServices();

  function toggle() {
    device.haptic('tick');
    onChange(!isChecked);
  }

  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggle}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} tone="success" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
