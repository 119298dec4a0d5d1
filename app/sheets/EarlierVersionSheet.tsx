import { SheetFrame } from '@/components/layout/SheetFrame';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Working } from '@/components/ui/Working';
import { VersionReview } from '@/components/versions/VersionReview';
import { useLoaded } from '@/hooks/project/useLoaded';
import { useStores } from '@/hooks/useApp';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { localDay } from '@/planning/dates/days';

export function EarlierVersionSheet({ route }: ScreenProps<'EarlierVersion'>) {
  const { projectId, editedAt } = route.params;
  const { storage } = useStores();
  const day = useDateText().day(localDay(new Date(editedAt)));
  const { loaded, problem } = useLoaded(
    () => storage.loadVersion(projectId, editedAt),
    'Your plan is unchanged. Try another version.',
  );

  if (loaded) return <VersionReview day={day} earlier={loaded} />;
  return (
    <SheetFrame title={day} isTall>
      {problem ? (
        <BlankSlate
          icon="warning"
          tone="danger"
          title="This version can't be read"
          detail={problem}
        />
      ) : (
        <Working label="Comparing…" />
      )}
    </SheetFrame>
  );
}
