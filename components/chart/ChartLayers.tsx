import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { BarLayer } from '@/components/chart/BarLayer';
import { DateColumns } from '@/components/chart/DateColumns';
import { DragLabel } from '@/components/chart/DragLabel';
import { LiftedBar } from '@/components/chart/LiftedBar';
import { MonthInSight } from '@/components/chart/MonthInSight';
import { NameLayer } from '@/components/chart/NameLayer';
import { ScrollThumb } from '@/components/chart/ScrollThumb';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useFollowPlan } from '@/hooks/chart/useFollowPlan';
import { useMountedWindow } from '@/hooks/chart/useMountedWindow';
import type { Viewport } from '@/hooks/chart/useViewport';
import { useServices } from '@/hooks/useApp';
import { useCalendar, useHolidayRequest } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useDateText';
import { useProject, useRows, useView } from '@/hooks/useProject';
import { themedStyles } from '@/hooks/useTheme';
import { previewDrop, type Drag } from '@/planning/drag';
import { NEW_ROW, targetOf, type Scene } from '@/planning/geometry/hitTest';
import { scrollBounds } from '@/planning/geometry/viewport';
import { summarize } from '@/planning/summary';

interface ChartLayersProps {
  viewport: Viewport;
  scene: SharedValue<Scene>;
  drag: Drag | null;
  liveDrag: SharedValue<Drag | null>;
  actions: ChartActions;
}

/** Three layers follow one scroll: the dates move sideways, the names up and down, the bars both. */
export function ChartLayers({ viewport, scene, drag, liveDrag, actions }: ChartLayersProps) {
  const styles = useStyles();
  const { layout, scroll } = viewport;
  const project = useProject();
  const rows = useRows(project);
  const bounds = scrollBounds(layout, summarize(project).span, rows.length, useToday());
  const { newId } = useServices().device;
  const calendar = useCalendar(project.settings);
  const selectedId = useView(project.id, (view) => view.selectedId);
  const { window, isComplete, shownX, shownY } = useMountedWindow(layout, scroll);
  const { firstRow, endRow } = window;
  const { start: firstDay, end: lastDay } = window.days;
  useHolidayRequest(project.settings, window.days);
  useFollowPlan(project.id, viewport, rows, bounds);

  useLayoutEffect(() => {
    const targets = rows.slice(firstRow, endRow).map(targetOf);
    if (firstRow <= rows.length && rows.length < endRow) targets.push(NEW_ROW);
    scene.set({ firstRow, targets, bounds, selectedId });
  }, [scene, rows, firstRow, endRow, bounds, selectedId]);

  const sideways = useAnimatedStyle(() => ({ transform: [{ translateX: -shownX.get() }] }));
  const upAndDown = useAnimatedStyle(() => ({ transform: [{ translateY: -shownY.get() }] }));
  const bothWays = useAnimatedStyle(() => ({
    transform: [{ translateX: -shownX.get() }, { translateY: -shownY.get() }],
  }));

  const preview = drag && previewDrop(project, drag, { calendar, newId });
  const dragRow =
    !drag || drag.shape === 'new' ? rows.length : rows.findIndex(({ id }) => id === drag.id);

  return (
    <>
      <View style={[styles.clip, { left: layout.nameWidth }]}>
        <Animated.View aria-hidden style={[styles.layer, sideways]}>
          <DateColumns
            settings={project.settings}
            layout={layout}
            firstDay={firstDay}
            lastDay={lastDay}
          />
        </Animated.View>
      </View>
      <View style={[styles.clip, styles.overBars, { top: layout.headerHeight }]}>
        <Animated.View
          testID="names"
          style={[
            styles.names,
            { top: firstRow * layout.rowHeight, width: layout.nameWidth },
            upAndDown,
          ]}
        >
          <NameLayer
            project={project}
            rows={rows}
            firstRow={firstRow}
            endRow={endRow}
            layout={layout}
            selectedId={selectedId}
            shownX={isComplete ? shownX : null}
            actions={actions}
          />
        </Animated.View>
      </View>
      <View style={[styles.clip, { left: layout.nameWidth, top: layout.headerHeight }]}>
        <Animated.View testID="bars" style={[styles.layer, bothWays]}>
          <BarLayer
            project={project}
            rows={rows}
            window={window}
            layout={layout}
            selectedId={selectedId}
            drag={drag}
            preview={preview}
            showsArrows={isComplete}
            actions={actions}
          />
          {drag && (
            <LiftedBar
              drag={drag}
              liveDrag={liveDrag}
              row={rows[dragRow]}
              index={dragRow}
              layout={layout}
            />
          )}
        </Animated.View>
      </View>
      <View style={[styles.headerRules, { height: layout.headerHeight }]} />
      <View style={[styles.nameRule, { left: layout.nameWidth - 1 }]} />
      <MonthInSight layout={layout} firstDay={firstDay} lastDay={lastDay} shownX={shownX} />
      {isComplete && (
        <ScrollThumb axis="topRow" viewport={viewport} max={bounds.topRow[1]} min={0} />
      )}
      {isComplete && (
        <ScrollThumb
          axis="middleDay"
          viewport={viewport}
          min={bounds.middleDay[0]}
          max={bounds.middleDay[1]}
        />
      )}
      {drag && preview && (
        <DragLabel
          drag={drag}
          preview={preview}
          settings={project.settings}
          index={dragRow}
          layout={layout}
          shownY={shownY}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  clip: { position: 'absolute', left: 0, top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  layer: { flex: 1 },
  overBars: { zIndex: 1, pointerEvents: 'box-none' },
  names: { position: 'absolute' },
  headerRules: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    pointerEvents: 'none',
  },
  nameRule: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: palette.border,
  },
}));
