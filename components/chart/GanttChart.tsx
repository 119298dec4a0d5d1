import { useImperativeHandle, type Ref } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ChartLayers } from '@/components/chart/ChartLayers';
import { CHART } from '@/constants/chart';
import { useChartActions } from '@/hooks/chart/useChartActions';
import { useChartGesture } from '@/hooks/chart/useChartGesture';
import { useChartMoves } from '@/hooks/chart/useChartMoves';
import { DragContext } from '@/hooks/chart/useDragging';
import { useViewport, type Viewport } from '@/hooks/chart/useViewport';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useProject } from '@/hooks/project/useProject';
import { themedStyles } from '@/hooks/useTheme';

/** Screen readers page through the rows as they adjust a slider, and through the dates by name. */
const PAGE_TURNS = [
  { name: 'increment', label: 'Scroll down', axis: 'topRow', pages: 1 },
  { name: 'decrement', label: 'Scroll up', axis: 'topRow', pages: -1 },
  { name: 'later', label: 'Show later dates', axis: 'middleDay', pages: 1 },
  { name: 'earlier', label: 'Show earlier dates', axis: 'middleDay', pages: -1 },
] as const;

export interface ChartHandle {
  viewport: Viewport;
  showToday(): void;
}

interface GanttChartProps {
  width: number;
  /** Used until the chart is measured, so that it can be drawn at once. */
  expectedHeight: number;
  ref?: Ref<ChartHandle>;
}

/**
 * The gesture surface. Each render of `GestureDetector` sends all its callbacks to the UI thread
 * again, so nothing that changes with an edit or a drag is passed through it as a prop.
 */
export function GanttChart({ width, expectedHeight, ref }: GanttChartProps) {
  const styles = useStyles();
  const project = useProject();
  const calendar = useCalendar(project.settings);
  const viewport = useViewport(project, width, expectedHeight);
  const moves = useChartMoves(project.id, viewport);
  const actions = useChartActions(project.id, viewport.scroll, moves);
  const { gesture, scene, drag, liveDrag } = useChartGesture(viewport, calendar, actions, moves);
  useImperativeHandle(ref, () => ({ viewport, showToday: moves.showToday }));

  function turnPage({ nativeEvent }: AccessibilityActionEvent) {
    const turn = PAGE_TURNS.find(({ name }) => name === nativeEvent.actionName);
    if (turn) moves.turnPage(turn.axis, turn.pages);
  }

  return (
    <DragContext value={drag}>
      <GestureDetector gesture={gesture}>
        <View testID="chart" collapsable={false} onLayout={viewport.onLayout} style={styles.chart}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label="Scroll the chart"
            accessibilityActions={PAGE_TURNS}
            onAccessibilityAction={turnPage}
            style={styles.pager}
          />
          <ChartLayers
            viewport={viewport}
            scene={scene}
            liveDrag={liveDrag}
            actions={actions}
            moves={moves}
          />
        </View>
      </GestureDetector>
    </DragContext>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flex: 1, overflow: 'hidden', backgroundColor: palette.card },
  pager: { width: CHART.nameWidth, height: CHART.headerHeight },
}));
