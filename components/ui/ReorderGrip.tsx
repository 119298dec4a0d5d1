import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { Glyph } from '@/components/ui/Glyph';
import { SIZE, SPACE } from '@/constants/theme';

const ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** A reorderable list's pan: up or down from a grip, so that it leaves scrolls and swipes alone. */
export function useGripGesture() {
  const [gesture] = useState(() =>
    Gesture.Pan().hitSlop({ right: 0, width: SIZE.target }).activeOffsetY([-SPACE.xs, SPACE.xs]),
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
  const isDown = useSharedValue(false);

  // A row that is lifted after the finger has left would stay lifted, and the list would not scroll.
  const lift = () => isDown.get() && startDrag();
  const touch = Gesture.Tap()
    .onBegin(() => {
      'worklet';
      isDown.set(true);
      scheduleOnRN(lift);
    })
    .onFinalize(() => {
      'worklet';
      isDown.set(false);
    });

  return (
    <GestureDetector gesture={touch}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${name}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }

        style={styles.grip}
      >
        <Glyph name="grip" ink="muted" />
      </View>
    </GestureDetector>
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
