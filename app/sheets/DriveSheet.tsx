import { AccountRow } from '@/components/drive/AccountRow';
import { PeopleSection } from '@/components/drive/PeopleSection';
import { SyncNotice } from '@/components/drive/SyncNotice';
import { Sheet } from '@/components/layout/Sheet';
import { Gone } from '@/components/project/WithProject';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAsk } from '@/hooks/useAsk';
import { useProject } from '@/hooks/useProject';
import { useDrive } from '@/hooks/useSync';

const STOP_HERE = {
  title: 'Stop on this device only?',
  detail: "Drive couldn't be told, so the others would keep their access to the shared plan.",
  action: 'Stop here',
};

export function DriveSheet() {
  const project = useProject();
  const onDrive = useDrive();
  const ask = useAsk();
  const { id, drive } = project;

  async function stop() {
    const detail = drive?.folderId
      ? 'Syncing ends for everyone. Each person keeps their own copy.'
      : 'This device keeps its copy and stops syncing. The others carry on.';
    if (!(await ask('Confirm', { title: 'Stop sharing?', detail, action: 'Stop sharing' }))) return;
    const hasStopped = await onDrive((sync) => sync.stopSharing(id).then(() => true));
    if (!hasStopped && (await ask('Confirm', STOP_HERE))) {
      await onDrive((sync) => sync.stopSyncingHere(id));
    }
  }

  if (!drive) return <Gone />;
  return (
    <Sheet title="Shared via Drive" subtitle={project.settings.name} isTall>
      <SyncNotice project={project} />
      <PeopleSection projectId={id} drive={drive} />
      <AccountRow />
      <ActionButton look="danger" label="Stop sharing" onPress={stop} />
    </Sheet>
  );
}
