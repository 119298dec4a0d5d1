import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Page } from '@/components/layout/Page';
import { ProjectPane } from '@/components/project/ProjectPane';
import { WithProject } from '@/components/project/WithProject';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>) {
  const { projectId } = route.params;
  const { hasTwoPanes } = useWindowLayout();
  const isFocused = useIsFocused();

  // When the window widens to two panes, the project moves beside the list.
  useEffect(() => {
    if (hasTwoPanes && isFocused) navigation.popTo('Projects', { projectId });
  }, [hasTwoPanes, isFocused, navigation, projectId]);

  return (
    <Page showsProject>
      <WithProject projectId={projectId}>
        <ProjectPane />
      </WithProject>
    </Page>
  );
}
