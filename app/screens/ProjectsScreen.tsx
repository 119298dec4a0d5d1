import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { ProjectList } from '@/components/project/ProjectList';
import { ProjectPane } from '@/components/project/ProjectPane';
import { WithProject } from '@/components/project/WithProject';
import { SAMPLE_ID } from '@/constants/samplePlan';
import { SIZE } from '@/constants/theme';
import { useSummaries } from '@/hooks/project/useProject';
import { useIncoming } from '@/hooks/sharing/useIncoming';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export function ProjectsScreen({ route, navigation }: ScreenProps<'Projects'>) {
  const styles = useStyles();
  const { hasTwoPanes } = useWindowLayout();
  const isFocused = useIsFocused();
  const isUnderProject = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Project'),
  );
  const summaries = useSummaries();
  const openableIds = summaries.length > 0 ? summaries.map(({ id }) => id) : [SAMPLE_ID];
  const chosenId = openableIds.find((id) => id === route.params?.projectId);
  const firstId = summaries.find(({ isArchived }) => !isArchived)?.id;
  const openId = hasTwoPanes && !isUnderProject ? (chosenId ?? firstId) : undefined;
  // This screen is always mounted, under whatever else is open.
  useIncoming();

  // The project that two panes show by default counts as chosen.
  useEffect(() => {
    if (openId && openId !== chosenId && isFocused) navigation.setParams({ projectId: openId });
  }, [openId, chosenId, isFocused, navigation]);

  // When the window narrows to one pane, the chosen project stays open.
  useEffect(() => {
    if (hasTwoPanes || !chosenId || !isFocused) return;
    navigation.setParams({ projectId: undefined });
    navigation.navigate('Project', { projectId: chosenId });
  }, [hasTwoPanes, chosenId, isFocused, navigation]);

  return (
    <Page showsProject={openId !== undefined}>
      <View style={styles.panes}>
        <View style={openId ? styles.listBeside : styles.listAlone}>
          <ProjectList openId={openId} />
        </View>
        {openId && (
          <WithProject key={openId} projectId={openId}>
            <ProjectPane />
          </WithProject>
        )}
      </View>
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  listAlone: { flex: 1, maxWidth: SIZE.column },
  listBeside: { width: SIZE.listPane, borderRightWidth: 1, borderRightColor: palette.border },
}));
