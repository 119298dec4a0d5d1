import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Props for a reorderable list, which keep one screen of rows mounted on each side of those in
 * sight. A dragged row is drawn from the place it left, so the window widens to keep hold of that.
 */
export function useListWindow(rowsInSight: number) {
  const [screensDragged, setScreensDragged] = useState(0);
  const draggedFrom = useSharedValue(0);

  const onDragStart = ({ index }: { index: number }) => {
    'worklet';
    draggedFrom.set(index);
  };

  const onIndexChange = ({ index }: { index: number }) => {
    'worklet';
    const rows = Math.abs(index - draggedFrom.get());
    scheduleOnRN(setScreensDragged, Math.floor(rows / rowsInSight));
  };

  const onDragEnd = () => {
    'worklet';
    scheduleOnRN(setScreensDragged, 0);
  };

  return { windowSize: 3 + 2 * screensDragged, onDragStart, onIndexChange, onDragEnd };
}
