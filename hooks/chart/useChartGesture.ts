import { Platform } from 'react-native';
import { Gesture, MouseButton, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH } from '@/constants/chart';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useDragging } from '@/hooks/chart/useDragging';
import { useOneFinger } from '@/hooks/chart/useOneFinger';
import { useScrolling } from '@/hooks/chart/useScrolling';
import { positionOf, type Viewport } from '@/hooks/chart/useViewport';
import { hitTest, type Scene } from '@/planning/geometry/hitTest';
import type { WorkCalendar } from '@/types/calendar.types';

const EMPTY_SCENE: Scene = {
  firstRow: 0,
  targets: [],
  bounds: { middleDay: [0, 0], topRow: [0, 0] },
  selectedId: null,
};

/** The one gesture that covers the whole chart. Whoever mounts the rows keeps `scene` true. */
export function useChartGesture(
  { layout, scroll }: Viewport,
  calendar: WorkCalendar,
  actions: ChartActions,
) {
  const { onTap, onMenu, onZoom } = actions;
  const scene = useSharedValue(EMPTY_SCENE);
  const scaleAtLastStep = useSharedValue(1);

  const hitAt = (x: number, y: number) => {
    'worklet';
    return hitTest(layout, scene.get(), positionOf(scroll), x, y);
  };

  const scrolling = useScrolling(layout, scroll, scene);
  const { drag, liveDrag, dragging } = useDragging(layout, scroll, calendar, actions);
  const { gestures, interrupt } = useOneFinger({
    scene,
    hitAt,
    scrolling,
    dragging,
    onTap,
    onMenu,
  });

  const twoFingerScroll = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onStart(() => {
      'worklet';
      interrupt();
    })
    .onChange(({ changeX, changeY }) => {
      'worklet';
      scrolling.pull(changeX, changeY);
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      scrolling.fling(velocityX, velocityY);
    });

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onStart(() => {
      'worklet';
      interrupt();
      scaleAtLastStep.set(1);
    })
    .onUpdate(({ scale }) => {
      'worklet';
      const growth = scale / scaleAtLastStep.get();
      if (Math.max(growth, 1 / growth) < TOUCH.pinchStep) return;
      scaleAtLastStep.set(scale);
      scheduleOnRN(onZoom, growth > 1 ? -1 : 1);
    });

  // Gesture Handler cannot tell mouse buttons apart on iOS, where a held click opens the menu.
  const rightClick = Gesture.Tap()
    .enabled(Platform.OS !== 'ios')
    .mouseButton(MouseButton.RIGHT)
    .onEnd(({ x, y, pointerType }, isFinished) => {
      'worklet';
      if (isFinished && pointerType === PointerType.MOUSE) scheduleOnRN(onMenu, hitAt(x, y));
    });

  const gesture = Gesture.Simultaneous(
    ...gestures,
    rightClick,
    Gesture.Race(pinch, twoFingerScroll),
  );
  return { gesture, scene, drag, liveDrag };
}
