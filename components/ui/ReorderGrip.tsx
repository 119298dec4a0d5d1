import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Glyph } from '@/components/ui/Glyph';
import { SIZE, SPACE } from '@/constants/theme';

const ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** A reorderable list's pan, kept to the grips so that it leaves scrolls and swipes alone. */
export function useGripGesture() {
  const [gesture] = useState(() =>
    Gesture.Pan().hitSlop({ right: 0, width: SIZE.target + SPACE.lg }),
  );
  return gesture;
}

interface ReorderGripProps {
  name: string;
  /** Moves the row one place, for those who cannot drag it. */
  onStep(places: -1 | 1): void;
}

export function ReorderGrip({ name, onStep }: ReorderGripProps) {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${name}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={startDrag}
      style={styles.grip}
    >
      <Glyph name="grip" ink="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: SIZE.target,
    minHeight: SIZE.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
