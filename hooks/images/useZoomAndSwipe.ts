import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { clamp } from '@/utils/clamp';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom. A drag pans a zoomed image, and otherwise swipes to the next. */
export function useZoomAndSwipe(onSwipe: (step: number) => void) {
  const { width, height } = useWindowLayout();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const settleAt = (scale: number) => {
    'worklet';
    const spare = (scale - 1) / 2;
    zoom.set(withTiming(scale));
    x.set(withTiming(clamp(x.get(), [-spare * width, spare * width])));
    y.set(withTiming(clamp(y.get(), [-spare * height, spare * height])));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      'worklet';
      zoom.set(clamp(zoom.get() * scaleChange, [1, MOST_ZOOM]));
    })
    .onEnd(() => {
      'worklet';
      settleAt(zoom.get());
    });

  const pan = Gesture.Pan()
    .withTestId('image-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      x.set(x.get() + changeX);
      if (zoom.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(({ translationX }, isFinished) => {
      'worklet';
      const isSwipe = isFinished && zoom.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
      settleAt(zoom.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE)
    .onStart(() => {
      'worklet';
      settleAt(zoom.get() > 1 ? 1 : TAP_ZOOM);
    });

  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomed };
}
