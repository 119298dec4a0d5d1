import { useStore } from 'zustand';

import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { countText } from '@/utils/countText';

/** The ways to keep and get back projects, each shown once there is something for it. */
export function RecoveryRows() {
  const navigation = useAppNavigation();
  const { projects, recentlyDeleted } = useStores();
  const hasProjects = useStore(projects, ({ summaries }) => summaries.length > 0);
  const archivedCount = useStore(
    projects,
    ({ summaries }) => summaries.filter(({ isArchived }) => isArchived).length,
  );
  const deletedCount = useStore(recentlyDeleted, ({ deleted }) => deleted.length);
  if (!hasProjects && deletedCount === 0) return null;

  return (
    <Panel isFlush>
      {archivedCount > 0 && (
        <MenuRow
          icon="archive"
          label="Archived"
          detail={countText(archivedCount, 'project')}
          leadsOn
          onPress={() => navigation.navigate('Archived')}
        />
      )}
      {hasProjects && (
        <MenuRow
          icon="backup"
          label="Back up everything"
          leadsOn
          onPress={() => navigation.navigate('Backup')}
        />
      )}
      {deletedCount > 0 && (
        <MenuRow
          icon="delete"
          label="Recently deleted"
          detail={countText(deletedCount, 'project')}
          leadsOn
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      )}
    </Panel>
  );
}
