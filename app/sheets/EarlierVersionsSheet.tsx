import { Sheet } from '@/components/layout/Sheet';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Working } from '@/components/ui/Working';
import { KEPT_DAYS } from '@/constants/limits';
import { useLoaded } from '@/hooks/project/useLoaded';
import { useStores } from '@/hooks/useApp';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { clockTime, localDay } from '@/planning/dates/days';
import type { EarlierVersion } from '@/types/storage.types';
import { countText } from '@/utils/countText';

export function EarlierVersionsSheet({ route, navigation }: ScreenProps<'EarlierVersions'>) {
  const { projectId } = route.params;
  const { storage } = useStores();
  const dates = useDateText();
  const { loaded: versions, problem } = useLoaded(
    () => storage.listVersions(projectId),
    'Your plan is unchanged. Try again after restarting Spanwise.',
  );

  function rowFor({ editedAt, summary: { taskCount, progress, span } }: EarlierVersion) {
    const moment = new Date(editedAt);
    return (
      <MenuRow
        key={editedAt}
        label={`${dates.day(localDay(moment))}, ${dates.time(clockTime(moment))}`}
        detail={
          span
            ? `${dates.span(span)} · ${countText(taskCount, 'task')} · ${progress}% done`
            : 'No tasks'
        }
        leadsOn
        onPress={() => navigation.navigate('EarlierVersion', { projectId, editedAt })}
      />
    );
  }

  function content() {
    if (problem) {
      return (
        <BlankSlate
          icon="warning"
          tone="danger"
          title="The versions can't be read"
          detail={problem}
        />
      );
    }
    if (!versions) return <Working label="Looking for versions…" />;
    if (versions.length > 0) return <Panel isFlush>{versions.map(rowFor)}</Panel>;
    return (
      <BlankSlate
        icon="history"
        title="No earlier versions yet"
        detail="When you edit this plan on another day, you can come back here to how it was."
      />
    );
  }

  return (
    <Sheet
      title="Earlier versions"
      subtitle={`From the last ${KEPT_DAYS.versions} days with edits`}
    >
      {content()}
    </Sheet>
  );
}
