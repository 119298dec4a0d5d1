import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { SPACE } from '@/constants/theme';

/**
 * Props for a scroll view that the keyboard shortens. It brings back a focused field that this
 * pushed out of sight, which iOS does not do by itself.
 */
export function useFieldInView(givenRef?: RefObject<ScrollView | null>) {
  const ownRef = useRef<ScrollView>(null);
  const ref = givenRef ?? ownRef;
  const innerViewRef = useRef<View>(null);
  const visibleHeight = useRef(0);
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    'worklet';
    offset.set(contentOffset.y);
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!innerViewRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_left, top, _width, height) => {
          const y = top + height + SPACE.xxl - visibleHeight.current;
          if (y > offset.get()) ref.current?.scrollTo({ y: Math.min(y, top) });
        },
      );
    });
    return () => subscription.remove();
  }, [ref, offset]);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    visibleHeight.current = nativeEvent.layout.height;
  }

  return { ref, innerViewRef: innerViewRef as RefObject<View>, onLayout, onScroll };
}
