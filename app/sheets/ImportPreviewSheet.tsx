import { BackupReview } from '@/components/backup/BackupReview';
import { ForeignPlanReview } from '@/components/import/ForeignPlanReview';
import { PlanReview } from '@/components/import/PlanReview';
import { Refused } from '@/components/import/Refused';
import { Sheet } from '@/components/layout/Sheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Working } from '@/components/ui/Working';
import { FILE_REFUSAL, LINK_REFUSAL, isMeantAsLink } from '@/formats/received';
import { useReceived } from '@/hooks/sharing/useReceived';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function ImportPreviewSheet({ route: { params } }: ScreenProps<'ImportPreview'>) {
  const { received, problem, percent } = useReceived(params);

  if (problem) {
    return (
      <Refused
        title={'text' in params && isMeantAsLink(params) ? LINK_REFUSAL : FILE_REFUSAL}
        cause={problem}
      />
    );
  }
  if (received && 'own' in received) return <PlanReview {...received.own} />;
  if (received && 'backup' in received) return <BackupReview backup={received.backup} />;
  if (received) return <ForeignPlanReview plan={received.foreign} />;
  return (
    <Sheet title="Import">
      {percent === null ? (
        <Working label="Reading the plan…" />
      ) : (
        <ProgressBar label="Checking the backup…" percent={percent} />
      )}
    </Sheet>
  );
}
