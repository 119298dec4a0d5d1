import { Platform } from 'react-native';
import { Gesture, MouseButton, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hitTest, type Scene } from '@/hooks/chart/hitTest';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import type { ChartMoves } from '@/hooks/chart/useChartMoves';
import { useDragging } from '@/hooks/chart/useDragging';
import { useOneFinger } from '@/hooks/chart/useOneFinger';
import { useScrolling } from '@/hooks/chart/useScrolling';
import { useTwoFingers } from '@/hooks/chart/useTwoFingers';
import { positionOf, type Viewport } from '@/hooks/chart/useViewport';
import type { WorkCalendar } from '@/types/calendar.types';

/** The one gesture that covers the whole chart. Whoever mounts the rows keeps `scene` true. */
export function useChartGesture(
  { scroll, opening }: Viewport,
  calendar: WorkCalendar,
  actions: ChartActions,
  moves: ChartMoves,
) {
  const { onTap, onMenu } = actions;
  const scene = useSharedValue<Scene>({
    layout: opening.layout,
    firstRow: 0,
    targets: [],
    bounds: { middleDay: [0, 0], topRow: [0, 0] },
    narrowestDay: opening.layout.dayWidth,
    selectedId: null,
  });

  const hitAt = (x: number, y: number) => {
    'worklet';
    return hitTest(scene.get(), positionOf(scroll), x, y);
  };

  const scrolling = useScrolling(scroll, scene, moves.onRest);
  const { drag, liveDrag, dragging } = useDragging(scroll, scene, calendar, actions);
  const { gestures, interrupt } = useOneFinger({
    scene,
    hitAt,
    scrolling,
    dragging,
    onTap,
    onMenu,
  });
  const twoFingers = useTwoFingers({ scroll, scene, scrolling, moves, interrupt });

  // Gesture Handler cannot tell mouse buttons apart on iOS, where a held click opens the menu.
  const rightClick = Gesture.Tap()
    .enabled(Platform.OS !== 'ios')
    .mouseButton(MouseButton.RIGHT)
    .onEnd(({ x, y, pointerType }, isFinished) => {
      'worklet';
      if (isFinished && pointerType === PointerType.MOUSE) scheduleOnRN(onMenu, hitAt(x, y));
    });

  const gesture = Gesture.Simultaneous(...gestures, ...twoFingers, rightClick);
  return { gesture, scene, drag, liveDrag };
}
