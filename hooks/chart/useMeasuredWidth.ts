import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

/** A view's width for the UI thread, which is 0 until it is measured. Measuring renders nothing. */
export function useMeasuredWidth() {
  const width = useSharedValue(0);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => width.set(nativeEvent.layout.width);
  return { width, onLayout };
}
