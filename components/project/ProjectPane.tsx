import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CatchUpPill } from '@/components/catchUp/CatchUpPill';
import { GanttChart, type ChartHandle } from '@/components/chart/GanttChart';
import { ImageGrid } from '@/components/images/ImageGrid';
import { ToastHost } from '@/components/layout/ToastHost';
import { TaskList } from '@/components/list/TaskList';
import { FirstTaskPrompt } from '@/components/project/FirstTaskPrompt';
import { ProjectHeader } from '@/components/project/ProjectHeader';
import { ProjectNotices } from '@/components/project/ProjectNotices';
import { ProjectToolbar, RAIL_WIDTH } from '@/components/project/ProjectToolbar';
import { ViewControls } from '@/components/project/ViewControls';
import { SELECTION_RAIL_WIDTH, SelectionToolbar } from '@/components/selection/SelectionToolbar';
import { fill } from '@/components/ui/Line';
import { SIZE, SPACE } from '@/constants/theme';
import { useProject, useView } from '@/hooks/project/useProject';
import { useSyncWhileOpen } from '@/hooks/sharing/useSync';
import { useEndOfSelecting, useSelection } from '@/hooks/tasks/useSelection';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** What the header and the toolbar take from the chart, at the usual text size. */
const BARS_HEIGHT = 171;
const SHORT_BARS_HEIGHT = 52;

export function ProjectPane() {
  const project = useProject();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { width, height, isShort, hasTwoPanes } = useWindowLayout();
  const mode = useView(project.id, (view) => view.mode);
  const selection = useSelection(project);
  const railWidth = selection ? SELECTION_RAIL_WIDTH : RAIL_WIDTH;
  const contentWidth =
    width - left - right - (hasTwoPanes ? SIZE.listPane : 0) - (isShort ? railWidth : 0);
  const chartHeight = height - top - bottom - (isShort ? SHORT_BARS_HEIGHT : BARS_HEIGHT);
  const chart = useRef<ChartHandle>(null);
  const isEmpty = project.tasks.length === 0 && project.phases.length === 0;
  useSyncWhileOpen(project.id);
  useEndOfSelecting(project.id);

  return (
    <View style={fill}>
      <ProjectHeader project={project}>
        <ViewControls projectId={project.id} onToday={() => chart.current?.showToday()} />
      </ProjectHeader>
      <View style={[fill, isShort && styles.sideways]}>
        <View style={[fill, isShort && { paddingBottom: bottom }]}>
          <View style={fill}>
            {mode === 'gantt' && (
              <GanttChart ref={chart} width={contentWidth} expectedHeight={chartHeight} />
            )}
            {mode === 'list' && !isEmpty && <TaskList project={project} />}
            {mode === 'images' && <ImageGrid project={project} width={contentWidth} />}
            {mode !== 'images' && isEmpty && <FirstTaskPrompt projectId={project.id} />}
            <View style={styles.overlay}>
              <View style={styles.abovePill}>
                <ToastHost place={{ bottom: SPACE.md }} />
              </View>
              {mode === 'gantt' && !selection && (
                <CatchUpPill projectId={project.id} style={styles.pill} />
              )}
            </View>
          </View>
          <ProjectNotices project={project} />
        </View>
        {selection ? (
          <SelectionToolbar project={project} items={selection} />
        ) : (
          <ProjectToolbar projectId={project.id} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  abovePill: { flex: 1, pointerEvents: 'box-none' },
  // The last row has "New task" at its left, and a plan ends at the right.
  pill: { alignSelf: 'center', marginBottom: SPACE.sm },
});
