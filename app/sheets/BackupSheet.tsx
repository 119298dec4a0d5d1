import { useState } from 'react';
import { useStore } from 'zustand';

import { ProjectChoices } from '@/components/backup/ProjectChoices';
import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useProgress } from '@/hooks/feedback/useProgress';
import { useActions, useServices, useStores } from '@/hooks/useApp';
import { useClose, type ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useDateText';
import { isoFromDay } from '@/planning/dates/days';

const FAILURE = 'Check that there is free space, or try another place.';

export function BackupSheet({ navigation }: ScreenProps<'Backup'>) {
  const { files, imageFiles } = useServices();
  const { projects, backups } = useStores();
  const { say } = useActions();
  const { summaries, loaded } = useStore(projects);
  const today = useToday();
  const close = useClose();
  const [untickedIds, setUntickedIds] = useState<string[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const attempt = useAttempt(setProblem);
  const { percent, track } = useProgress();
  const chosenIds = summaries.map(({ id }) => id).filter((id) => !untickedIds.includes(id));
  const choices = summaries.map((summary) => ({
    ...summary,
    imageCount:
      loaded[summary.id]?.images.filter(({ fileName }) => imageFiles.exists(fileName)).length ?? 0,
  }));

  async function backUp(way: 'save' | 'share') {
    setProblem(null);
    const content = await track((report) => backups.make(chosenIds, report));
    // Closing the sheet meanwhile is how the user cancels.
    if (!navigation.isFocused()) return;
    const name = `Spanwise backup ${isoFromDay(today)}.zip`;
    const savedName = await files[way]({ name, mimeType: 'application/zip', content });
    if (!savedName) return;
    close();
    say(`Saved as “${savedName}”`);
  }

  const buttons = (
    <>
      <ActionButton
        look="plain"
        label="Send"
        disabled={chosenIds.length === 0}
        onPress={() => attempt(() => backUp('share'), FAILURE)}
        style={fill}
      />
      <ActionButton
        label="Save to Files"
        disabled={chosenIds.length === 0}
        onPress={() => attempt(() => backUp('save'), FAILURE)}
        style={fill}
      />
    </>
  );

  return (
    <Sheet
      title="Back up everything"
      subtitle="Projects and images in one zip file"
      status={problem && <Notice tone="danger" title="No backup was made" detail={problem} />}
      footer={
        percent === null ? buttons : <ProgressBar label="Making the backup…" percent={percent} />
      }
    >
      <ProjectChoices choices={choices} untickedIds={untickedIds} onChange={setUntickedIds} />
      <Label kind="caption" ink="muted">
        Keep it somewhere other than this device. To restore it, choose it under Import. Earlier
        versions and deleted projects are not in it.
      </Label>
    </Sheet>
  );
}
