import { useContext, useLayoutEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Arrows } from '@/components/chart/Arrows';
import { BarLayer } from '@/components/chart/BarLayer';
import { ChartHeader } from '@/components/chart/ChartHeader';
import { DateColumns } from '@/components/chart/DateColumns';
import { DragLabel } from '@/components/chart/DragLabel';
import { EdgeMarkers } from '@/components/chart/EdgeMarkers';
import { LiftedBar } from '@/components/chart/LiftedBar';
import { NameLayer } from '@/components/chart/NameLayer';
import { ScrollThumbs } from '@/components/chart/ScrollThumbs';
import { StretchingLayer } from '@/components/chart/StretchingLayer';
import { sceneOf, type Scene } from '@/hooks/chart/hitTest';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import type { ChartMoves } from '@/hooks/chart/useChartMoves';
import { DragContext, type Drag } from '@/hooks/chart/useDragging';
import { useDragPreview } from '@/hooks/chart/useDragPreview';
import { useFollowPlan } from '@/hooks/chart/useFollowPlan';
import { useMountedWindow } from '@/hooks/chart/useMountedWindow';
import type { Viewport } from '@/hooks/chart/useViewport';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useProject, useView } from '@/hooks/project/useProject';
import { useSelection } from '@/hooks/tasks/useSelection';
import { useSlack, useTaskStates } from '@/hooks/tasks/useTaskStates';
import { useToday } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { isFitted, layoutOf, planOf } from '@/planning/geometry/layout';
import { byId } from '@/planning/records';

interface ChartLayersProps {
  viewport: Viewport;
  scene: SharedValue<Scene>;
  liveDrag: SharedValue<Drag | null>;
  actions: ChartActions;
  moves: ChartMoves;
}

/** Three layers follow one scroll: the dates move sideways, the names up and down, the bars both. */
export function ChartLayers({ viewport, scene, liveDrag, actions, moves }: ChartLayersProps) {
  const styles = useStyles();
  const project = useProject();
  const { id, settings } = project;
  const calendar = useCalendar(settings);
  const stateOf = useTaskStates(project);
  const slack = useSlack(project);
  const drag = useContext(DragContext);
  const preview = useDragPreview(project, drag);
  const selection = useSelection(project);
  const isSelecting = selection !== null;
  const selectedId = useView(id, (view) => (view.selection ? null : view.selectedId));
  const plan = planOf(project, useToday());
  const layout = useView(
    id,
    useShallow((view) => layoutOf(viewport.frame, view, plan)),
  );
  const { window, isFirstFrame, shownDates, shownY } = useMountedWindow(id, layout, viewport);
  const { firstRow, endRow } = window;

  useFollowPlan(id, viewport, moves, layout, plan);
  useLayoutEffect(() => {
    scene.set(sceneOf(layout, plan, { firstRow, endRow }, { selectedId, isSelecting }));
  }, [scene, layout, plan, firstRow, endRow, selectedId, isSelecting]);

  const upAndDown = useAnimatedStyle(() => ({ transform: [{ translateY: -shownY.get() }] }));
  const { rows } = plan;
  const allRows = { height: (rows.length + 1) * layout.rowHeight };
  const dateProps = { layout, firstDay: window.days.start, lastDay: window.days.end, shownDates };
  const rowProps = { plan, layout, selectedId, landings: preview?.landings, stateOf, actions };
  // A new bar is drawn on the empty row under the last one.
  const rowOf = (bar: Drag) =>
    bar.shape === 'new' ? rows.length : rows.findIndex((row) => row.id === bar.id);
  // On Fit's low rows, every arrow at once would be a tangle through the names.
  const showsAllArrows = layout.zoom !== 'fit';

  return (
    <>
      <View aria-hidden style={[styles.clip, { left: layout.nameWidth }]}>
        <StretchingLayer drawn={layout} shownDates={shownDates}>
          <DateColumns {...dateProps} settings={settings} />
        </StretchingLayer>
      </View>
      <ChartHeader {...dateProps} projectId={id} weekStart={settings.weekStart} />
      <View style={[styles.clip, styles.overBars, { top: layout.headerHeight }]}>
        {/* TalkBack finds a name under a finger only if it lies inside its parent's bounds. */}
        <Animated.View pointerEvents="box-none" style={[allRows, upAndDown]}>
          <NameLayer
            {...rowProps}
            firstRow={firstRow}
            endRow={endRow}
            selection={selection && byId(selection)}
            drag={drag}
            shownDates={shownDates}
          />
          {!isFirstFrame && !isFitted(layout) && (
            <EdgeMarkers
              rows={rows}
              firstRow={firstRow}
              endRow={endRow}
              layout={layout}
              liftedId={drag?.id}
              scene={scene}
              shownDates={shownDates}
            />
          )}
        </Animated.View>
      </View>
      <View style={[styles.clip, { left: layout.nameWidth, top: layout.headerHeight }]}>
        <StretchingLayer testID="bars" drawn={layout} shownDates={shownDates} shownY={shownY}>
          {(showsAllArrows || selectedId !== null) && (
            <Arrows
              rows={rows}
              dependencies={project.dependencies}
              onlyOf={showsAllArrows ? null : selectedId}
              window={window}
              layout={layout}
              calendar={calendar}
              slack={slack}
              drag={drag}
              preview={preview}
            />
          )}
          <BarLayer
            {...rowProps}
            window={window}
            baseline={project.baselines.at(0)?.spans}
            liftedId={drag?.id}
            slack={slack}
            shownDates={shownDates}
          />
          {drag && (
            <LiftedBar
              drag={drag}
              liveDrag={liveDrag}
              row={rows[rowOf(drag)]}
              index={rowOf(drag)}
              layout={layout}
              days={window.days}
            />
          )}
        </StretchingLayer>
      </View>
      {layout.nameWidth > 0 && <View style={[styles.nameRule, { left: layout.nameWidth - 1 }]} />}
      {!isFirstFrame && <ScrollThumbs layout={layout} plan={plan} scroll={viewport.scroll} />}
      {drag && preview && (
        <DragLabel
          drag={drag}
          preview={preview}
          settings={settings}
          index={rowOf(drag)}
          layout={layout}
          shownY={shownY}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  clip: { position: 'absolute', left: 0, top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  overBars: { zIndex: 1, pointerEvents: 'box-none' },
  nameRule: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: palette.border,
  },
}));
