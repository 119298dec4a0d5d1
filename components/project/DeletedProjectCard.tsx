import { ActionButton } from '@/components/ui/ActionButton';
import { Line } from '@/components/ui/Line';
import { Pair } from '@/components/ui/Pair';
import { Panel } from '@/components/ui/Panel';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useIfAllowed } from '@/hooks/tiers/useUpgrade';
import { useActions, useStores } from '@/hooks/useApp';
import { useClose } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { lastDayKept } from '@/stores/recentlyDeleted.store';
import type { DeletedProject } from '@/types/storage.types';
import { countText } from '@/utils/countText';

interface DeletedProjectCardProps {
  deleted: DeletedProject;
}

export function DeletedProjectCard({ deleted }: DeletedProjectCardProps) {
  const { eraseProject } = useStores();
  const { restoreProject, say, syncNow } = useActions();
  const ifAllowed = useIfAllowed();
  const attempt = useAttempt();
  const ask = useAsk();
  const close = useClose();
  const dates = useDateText();
  const { id, name, taskCount, isArchived } = deleted.summary;

  async function restore() {
    if (!(await ifAllowed(() => restoreProject(id)))) return;
    void syncNow(id);
    close();
    say(isArchived ? `Restored “${name}” to Archived` : `Restored “${name}”`);
  }

  async function erase() {
    const isSure = await ask('Confirm', {
      title: `Erase “${name}”?`,
      detail:
        'The project, its images and its earlier versions are erased from this device. This cannot be undone.',
      action: 'Erase',
    });
    if (isSure) await attempt(() => eraseProject(id), "It couldn't be erased.");
  }

  return (
    <Panel>
      <Line>
        <TitleAndDetail
          kind="title"
          title={name}
          detail={`${countText(taskCount, 'task')} · Kept until ${dates.short(lastDayKept(deleted))}`}
        />
      </Line>
      <Pair narrowest={110}>
        <ActionButton look="small" icon="delete" label="Erase now" onPress={() => void erase()} />
        <ActionButton
          look="small"
          icon="undo"
          label="Restore"
          onPress={() => attempt(restore, "It can't be read.")}
        />
      </Pair>
    </Panel>
  );
}
