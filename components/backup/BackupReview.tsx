import { useState } from 'react';

import { ProjectChoices } from '@/components/backup/ProjectChoices';
import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useProgress } from '@/hooks/feedback/useProgress';
import { useSummaries } from '@/hooks/project/useProject';
import { useIfAllowed } from '@/hooks/tiers/useUpgrade';
import { useActions, useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { localDay } from '@/planning/dates/days';
import type { ProjectSummary } from '@/types/project.types';
import type { Backup } from '@/types/storage.types';
import { countText } from '@/utils/countText';

interface BackupReviewProps {
  backup: Backup;
}

/** A restored project has a new id, so one that is here already is known by its name and age. */
function choicesOf({ projects }: Backup, here: ProjectSummary[]) {
  return projects.map(({ id, createdAt, settings: { name }, tasks, images, isArchived }) => {
    const isHere = here.some(
      (other) => other.id === id || (other.createdAt === createdAt && other.name === name),
    );
    return { id, name, taskCount: tasks.length, imageCount: images.length, isArchived, isHere };
  });
}

/** What a backup holds. Nothing is added until "Restore". */
export function BackupReview({ backup }: BackupReviewProps) {
  const navigation = useAppNavigation();
  const { backups } = useStores();
  const { say } = useActions();
  const ifAllowed = useIfAllowed();
  const dates = useDateText();
  const choices = choicesOf(backup, useSummaries());
  const [untickedIds, setUntickedIds] = useState(() =>
    choices.filter(({ isHere }) => isHere).map(({ id }) => id),
  );
  const [problem, setProblem] = useState<string | null>(null);
  const attempt = useAttempt(setProblem);
  const { percent, track } = useProgress();
  const projects = backup.projects.filter(({ id }) => !untickedIds.includes(id));
  const amount = countText(projects.length, 'project');

  async function restore() {
    setProblem(null);
    const addProjects = () => track((report) => backups.restore({ ...backup, projects }, report));
    if (!(await ifAllowed(addProjects))) return;
    say(`Restored ${amount}`);
    if (!navigation.isFocused()) return;
    // This sheet closes by itself first, since a form under it may refuse to.
    navigation.goBack();
    navigation.popTo('Projects', undefined, { merge: true });
  }

  const button = (
    <ActionButton
      label={projects.length > 0 ? `Restore ${amount}` : 'Restore'}
      disabled={projects.length === 0}
      onPress={() => attempt(restore, 'Free some space on this device, then try again.')}
      style={fill}
    />
  );

  return (
    <Sheet
      title="Restore a backup"
      subtitle={`Made on ${dates.spoken(localDay(new Date(backup.madeAt)))}`}
      status={problem && <Notice tone="danger" title="Nothing was restored" detail={problem} />}
      footer={percent === null ? button : <ProgressBar label="Restoring…" percent={percent} />}
    >
      <ProjectChoices choices={choices} untickedIds={untickedIds} onChange={setUntickedIds} />
      <Label kind="caption" ink="muted">
        Each ticked project is added as a copy that is not shared. Nothing on this device is
        replaced.
      </Label>
    </Sheet>
  );
}
