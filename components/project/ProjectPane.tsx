import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GanttChart } from '@/components/chart/GanttChart';
import { ImageGrid } from '@/components/images/ImageGrid';
import { ToastHost } from '@/components/layout/ToastHost';
import { TaskList } from '@/components/list/TaskList';
import { FirstTaskPrompt } from '@/components/project/FirstTaskPrompt';
import { ProjectHeader } from '@/components/project/ProjectHeader';
import { ProjectNotices } from '@/components/project/ProjectNotices';
import { ProjectToolbar, RAIL_WIDTH } from '@/components/project/ProjectToolbar';
import { ViewControls } from '@/components/project/ViewControls';
import { fill } from '@/components/ui/Line';
import { SIZE, SPACE } from '@/constants/theme';
import { useViewport } from '@/hooks/chart/useViewport';
import { useProject, useView } from '@/hooks/useProject';
import { useSyncWhileOpen } from '@/hooks/useSync';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export function ProjectPane() {
  const project = useProject();
  const { left, right, bottom } = useSafeAreaInsets();
  const { width, isShort, hasTwoPanes } = useWindowLayout();
  const mode = useView(project.id, (view) => view.mode);
  const contentWidth =
    width - left - right - (hasTwoPanes ? SIZE.listPane : 0) - (isShort ? RAIL_WIDTH : 0);
  const viewport = useViewport(project, contentWidth);
  const isEmpty = project.tasks.length === 0 && project.phases.length === 0;
  useSyncWhileOpen(project.id);

  return (
    <View style={[fill, isShort && styles.sideways]}>
      <View style={[fill, isShort && { paddingBottom: bottom }]}>
        <ProjectHeader project={project}>
          <ViewControls projectId={project.id} scroll={viewport.scroll} />
        </ProjectHeader>
        <View style={fill}>
          {mode === 'gantt' && <GanttChart viewport={viewport} />}
          {mode === 'list' && !isEmpty && <TaskList project={project} />}
          {mode === 'images' && <ImageGrid project={project} width={contentWidth} />}
          {mode !== 'images' && isEmpty && <FirstTaskPrompt projectId={project.id} />}
          <ToastHost place={{ bottom: SPACE.md }} />
        </View>
        <ProjectNotices project={project} />
      </View>
      <ProjectToolbar projectId={project.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
});
