import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';

import { SyncNotice } from '@/components/drive/SyncNotice';
import { UnseenNotice } from '@/components/drive/UnseenNotice';
import { FilterNotice } from '@/components/people/ProjectFilter';
import { OverrunNotice } from '@/components/project/OverrunNotice';
import { SaveNotice } from '@/components/project/StorageNotices';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { SampleHint } from '@/components/sample/SampleHint';
import { HolidayNotice } from '@/components/settings/HolidayNotice';
import { LateHolidaysNotice } from '@/components/settings/LateHolidaysNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Notice, NoticeDock } from '@/components/ui/Notice';
import { SAMPLE_ID } from '@/constants/samplePlan';
import { SPACE } from '@/constants/theme';
import { useArchiving } from '@/hooks/project/useArchiving';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useView } from '@/hooks/project/useProject';
import { useSlack } from '@/hooks/tasks/useTaskStates';
import { useActions } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { describeSlip } from '@/planning/progress/baseline';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

interface ProjectNoticesProps {
  project: Project;
}

/** They stand under the chart, so that no row moves under a finger when one appears. */
export function ProjectNotices({ project }: ProjectNoticesProps) {
  const styles = useStyles();
  const { changeView } = useActions();
  const pendingPredecessorId = useView(project.id, (view) => view.pendingPredecessorId);
  const predecessor = pendingPredecessorId
    ? byId(project.tasks).get(pendingPredecessorId)
    : undefined;
  const today = useToday();
  const calendar = useCalendar(project.settings);
  const slack = useSlack(project);
  const criticalCount = [...(slack?.values() ?? [])].filter((days) => days === 0).length;
  const planFacts = [
    describeSlip(project, today, calendar),
    slack && countText(criticalCount, 'critical task'),
  ].filter(Boolean);
  const cancelDependency = useCallback(
    () => changeView(project.id, { pendingPredecessorId: null }),
    [changeView, project.id],
  );
  // Leaving the screen cancels it, since nothing elsewhere says that a tap would add a dependency.
  useFocusEffect(useCallback(() => cancelDependency, [cancelDependency]));

  return (
    <NoticeDock>
      {predecessor && (
        <Notice
          icon="dependency"
          tone="action"
          title={`Tap the task that starts after “${predecessor.name}”`}
        >
          <ActionButton look="text" label="Cancel" onPress={cancelDependency} />
        </Notice>
      )}
      {project.id === SAMPLE_ID && <SampleHint />}
      <SaveNotice />
      {project.isArchived && <ArchivedNotice projectId={project.id} />}
      <FilterNotice project={project} />
      <OverrunNotice project={project} />
      <SyncNotice project={project} onlyWhenStuck />
      {project.drive && <UnseenNotice project={project} />}
      {project.reminders.length > 0 && <PermissionNotice asksToRingOnTime={false} />}
      <HolidayNotice project={project} />
      {project.awaitedHolidays && (
        <LateHolidaysNotice project={project} awaited={project.awaitedHolidays} />
      )}
      {planFacts.length > 0 && (
        <View style={styles.planFacts}>
          <Label kind="tag" ink="muted" isChrome>
            {planFacts.join(' · ')}
          </Label>
        </View>
      )}
    </NoticeDock>
  );
}

function ArchivedNotice({ projectId }: { projectId: string }) {
  const { unarchive } = useArchiving(projectId);
  return (
    <Notice
      icon="archive"
      tone="action"
      title="This project is archived"
      detail="Its reminders do not ring."
    >
      <ActionButton look="text" label="Unarchive" onPress={unarchive} />
    </Notice>
  );
}

const useStyles = themedStyles((palette) => ({
  planFacts: {
    alignItems: 'center',
    padding: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
