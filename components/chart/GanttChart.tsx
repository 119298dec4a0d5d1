import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ChartLayers } from '@/components/chart/ChartLayers';
import { useChartActions } from '@/hooks/chart/useChartActions';
import { useChartGesture } from '@/hooks/chart/useChartGesture';
import { glide, type Viewport } from '@/hooks/chart/useViewport';
import { useCalendar } from '@/hooks/useCalendar';
import { useProject } from '@/hooks/useProject';
import { themedStyles } from '@/hooks/useTheme';
import { daysInSight, rowsInSight, within } from '@/planning/geometry/viewport';

/** Screen readers page through the rows as they adjust a slider, and through the dates by name. */
const PAGE_TURNS = [
  { name: 'increment', label: 'Scroll down', axis: 'topRow', pages: 1 },
  { name: 'decrement', label: 'Scroll up', axis: 'topRow', pages: -1 },
  { name: 'later', label: 'Show later dates', axis: 'middleDay', pages: 1 },
  { name: 'earlier', label: 'Show earlier dates', axis: 'middleDay', pages: -1 },
] as const;

interface GanttChartProps {
  viewport: Viewport;
}

/** The gesture surface. It passes no tasks down, since each render makes the detector reconfigure. */
export function GanttChart({ viewport }: GanttChartProps) {
  const styles = useStyles();
  const { layout, scroll, onLayout } = viewport;
  const { id, settings } = useProject();
  const calendar = useCalendar(settings);
  const actions = useChartActions(id, viewport);
  const { gesture, scene, drag, liveDrag } = useChartGesture(viewport, calendar, actions);

  function turnPage({ nativeEvent }: AccessibilityActionEvent) {
    const turn = PAGE_TURNS.find(({ name }) => name === nativeEvent.actionName);
    if (!turn) return;
    const page = Math.floor(turn.axis === 'topRow' ? rowsInSight(layout) : daysInSight(layout));
    glide(
      scroll[turn.axis],
      within(scroll[turn.axis].get() + turn.pages * page, scene.get().bounds[turn.axis]),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="chart" collapsable={false} onLayout={onLayout} style={styles.chart}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Scroll the chart"
          accessibilityActions={PAGE_TURNS}
          onAccessibilityAction={turnPage}
          style={{ width: layout.nameWidth, height: layout.headerHeight }}
        />
        {/* A new zoom mounts afresh, so that its offsets and its bars arrive in the same frame. */}
        <ChartLayers
          key={layout.dayWidth}

          viewport={viewport}

          scene={scene}
          drag={drag}
          liveDrag={liveDrag}
          actions={actions}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flex: 1, overflow: 'hidden', backgroundColor: palette.card },
}));
