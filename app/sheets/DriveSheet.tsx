import { AccountRow } from '@/components/drive/AccountRow';
import { PeopleSection } from '@/components/drive/PeopleSection';
import { SyncNotice } from '@/components/drive/SyncNotice';
import { Sheet } from '@/components/layout/Sheet';
import { Gone } from '@/components/project/WithProject';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAsk } from '@/hooks/useAsk';
import { useProject } from '@/hooks/useProject';
import { useDrive } from '@/hooks/useSync';

export function DriveSheet() {
  const project = useProject();
  const onDrive = useDrive();
  const ask = useAsk();
  const { id, drive } = project;

  async function stop() {
    const detail = drive?.folderId
      ? 'Syncing ends for everyone. Each person keeps their own copy.'
      : 'This device keeps its copy and stops syncing. The others carry on.';
    if (await ask('Confirm', { title: 'Stop sharing?', detail, action: 'Stop sharing' }))
      await onDrive((sync) => sync.stopSharing(id));
  }

  if (!drive) return <Gone />;
  return (
    <Sheet title="Shared via Drive" subtitle={project.settings.name} isTall>
      <SyncNotice project={project} />
      <PeopleSection projectId={id} link={drive} />
      <AccountRow />
      <ActionButton look="danger" label="Stop sharing" onPress={stop} />
    </Sheet>
  );
}
