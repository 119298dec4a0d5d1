import { useDeferredValue, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { CHART, DAY_WIDTHS } from '@/constants/chart';
import { CHROME_TEXT_SCALE } from '@/constants/theme';
import { useToday } from '@/hooks/useDateText';
import { useView } from '@/hooks/useProject';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import {
  daysInSight,
  openingDay,
  scrollBounds,
  within,
  type Layout,
  type Position,
} from '@/planning/geometry/viewport';
import { isPhaseRow, rowsOf } from '@/planning/rows';
import { summarize } from '@/planning/summary';
import type { Day } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

const WIDE_CHART = 600;
const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };

/** The one scroll position, on the UI thread, that the grid, the dates and the names all follow. */
export type Scroll = Record<keyof Position, SharedValue<number>>;

export interface Viewport {
  layout: Layout;
  scroll: Scroll;
  onLayout(event: LayoutChangeEvent): void;
}

export function positionOf(scroll: Scroll): Position {
  'worklet';
  return { middleDay: scroll.middleDay.get(), topRow: scroll.topRow.get() };
}

export function glide(axis: SharedValue<number>, to: number) {
  axis.set(withTiming(to, GLIDE));
}

/** Skips the rows whose bars all lie before the opening dates, but for two to give bearings. */
function openingPosition(layout: Layout, project: Project, today: Day): Position {
  const { span } = summarize(project);
  const middleDay = openingDay(layout, span, today);
  const firstDay = middleDay - daysInSight(layout) / 2;
  const rows = rowsOf(project, project.collapsedPhaseIds);
  const firstInSight = rows.findIndex((row) => !isPhaseRow(row) && row.end >= firstDay);
  return {
    middleDay,
    topRow: within(firstInSight - 2, scrollBounds(layout, span, rows.length, today).topRow),
  };
}

export function useViewport(project: Project, width: number): Viewport {
  const window = useWindowLayout();
  const today = useToday();
  // The zoom control answers at once, and the chart follows as soon as it has been drawn.
  const zoom = useDeferredValue(useView(project.id, (view) => view.zoom));
  // Coordinates count from a day near the plan, which keeps them small enough to be exact.
  const [origin] = useState(() => summarize(project).span?.start ?? today);
  // Until it is measured, the chart is taken to fill the window, so that it draws at once.
  const [height, setHeight] = useState(window.height);

  const textScale = Math.max(1, window.fontScale);
  const grown = (size: number, scale: number) =>
    Math.round(size + CHART.rowTextHeight * (scale - 1));
  const chromeScale = Math.min(textScale, CHROME_TEXT_SCALE);
  const nameWidth = Math.round(
    Math.min(
      (width >= WIDE_CHART ? CHART.wideNameWidth : CHART.nameWidth) * chromeScale,
      width / 2,
    ),
  );
  const headerHeight = grown(CHART.headerHeight, chromeScale);
  const layout: Layout = {
    origin,
    zoom,
    dayWidth: DAY_WIDTHS[zoom],
    rowHeight: grown(CHART.rowHeight, textScale),
    barHeight: CHART.barHeight,
    nameWidth,
    headerHeight,
    gridWidth: width - nameWidth,
    gridHeight: height - headerHeight,
  };

  const [opening] = useState(() => openingPosition(layout, project, today));
  const middleDay = useSharedValue(opening.middleDay);
  const topRow = useSharedValue(opening.topRow);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A screen that is covered by another may report no size.
    if (nativeEvent.layout.height > 0) setHeight(nativeEvent.layout.height);
  }

  return { layout, scroll: { middleDay, topRow }, onLayout };
}
