import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useActions } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { layoutOf, planOf, type Frame, type Layout } from '@/planning/geometry/layout';
import { startingPosition } from '@/planning/geometry/places';
import type { Position } from '@/planning/geometry/viewport';
import { summarize } from '@/planning/progress/summary';
import type { Project } from '@/types/project.types';

/** The one position and scale, on the UI thread, that the grid, the dates and the names follow. */
export type Scroll = Record<keyof Position | 'dayWidth', SharedValue<number>>;

export interface Viewport {
  frame: Frame;
  scroll: Scroll;
  /** How the chart was first drawn. */
  opening: { layout: Layout; position: Position };
  onLayout(event: LayoutChangeEvent): void;
}

export function positionOf(scroll: Scroll): Position {
  'worklet';
  return { middleDay: scroll.middleDay.get(), topRow: scroll.topRow.get() };
}

export function useViewport(project: Project, width: number, expectedHeight: number): Viewport {
  const { currentView } = useActions();
  const { fontScale } = useWindowLayout();
  const today = useToday();
  const [origin] = useState(() => summarize(project).span?.start ?? today);
  // The measured height less the expected one. It still holds after a rotation changes both.
  const [extraHeight, setExtraHeight] = useState(0);
  const height = expectedHeight + extraHeight;
  const frame = { width, height, textScale: Math.max(1, fontScale), origin };

  const [opening] = useState(() => {
    const plan = planOf(project, today);
    const view = currentView(project.id);
    const layout = layoutOf(frame, view, plan);
    return { layout, position: startingPosition(layout, plan, view) };
  });
  const middleDay = useSharedValue(opening.position.middleDay);
  const topRow = useSharedValue(opening.position.topRow);
  const dayWidth = useSharedValue(opening.layout.dayWidth);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another may report no size.
    if (layout.height > 0) setExtraHeight(Math.round(layout.height - expectedHeight));
  }

  return { frame, scroll: { middleDay, topRow, dayWidth }, opening, onLayout };
}
