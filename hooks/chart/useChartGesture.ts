import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Scene } from '@/hooks/chart/hitTest';
import { oneFingerGestures } from '@/hooks/chart/oneFinger';
import type { Touch } from '@/hooks/chart/touch';
import { twoFingerGestures, type Pinch } from '@/hooks/chart/twoFingers';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import type { ChartMoves } from '@/hooks/chart/useChartMoves';
import { useDragging } from '@/hooks/chart/useDragging';
import { useScrolling } from '@/hooks/chart/useScrolling';
import type { Viewport } from '@/hooks/chart/useViewport';
import type { WorkCalendar } from '@/types/calendar.types';

/** The one gesture that covers the whole chart. `ChartLayers` fills `scene` as it mounts rows. */
export function useChartGesture(
  { scroll, opening }: Viewport,
  calendar: WorkCalendar,
  actions: ChartActions,
  moves: ChartMoves,
) {
  const scene = useSharedValue<Scene>({
    layout: opening.layout,
    firstRow: 0,
    bars: [],
    bounds: { middleDay: [0, 0], topRow: [0, 0] },
    narrowestDay: opening.layout.dayWidth,
    selectedId: null,
    isSelecting: false,
  });
  const touch = useSharedValue<Touch | null>(null);
  const pinch = useSharedValue<Pinch | null>(null);
  const scrolling = useScrolling(scroll, scene, moves.onRest);
  const { drag, liveDrag, dragging } = useDragging(scroll, scene, calendar, actions);

  const gesture = useMemo(() => {
    const shared = { scroll, scene, scrolling };
    const { gestures, cancelTouch } = oneFingerGestures({ ...shared, touch, dragging, actions });
    return Gesture.Simultaneous(
      ...gestures,
      ...twoFingerGestures({ ...shared, pinch, moves, cancelTouch }),
    );
  }, [scroll, scene, scrolling, touch, dragging, actions, pinch, moves]);

  return { gesture, scene, drag, liveDrag };
}
