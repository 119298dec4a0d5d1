import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { StoredImage } from '@/components/images/StoredImage';
import { fill } from '@/components/ui/Line';
import { useZoomAndSwipe } from '@/hooks/images/useZoomAndSwipe';

interface ZoomableImageProps {
  fileName: string;
  onSwipe(step: number): void;
}

export function ZoomableImage({ fileName, onSwipe }: ZoomableImageProps) {
  const { gesture, zoomed } = useZoomAndSwipe(onSwipe);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View testID="zoomed-image" style={[fill, zoomed]}>
          <StoredImage fileName={fileName} fit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
