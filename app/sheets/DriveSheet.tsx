import { AccountRow } from '@/components/drive/AccountRow';
import { ParticipantsSection } from '@/components/drive/ParticipantsSection';
import { SyncNotice } from '@/components/drive/SyncNotice';
import { Gone } from '@/components/layout/Gone';
import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { useProject } from '@/hooks/project/useProject';
import { useStopSharing } from '@/hooks/sharing/useStopSharing';

export function DriveSheet() {
  const project = useProject();
  const { id, drive } = project;
  const stopSharing = useStopSharing(id);

  if (!drive) return <Gone />;
  return (
    <Sheet title="Shared via Drive" subtitle={project.settings.name} isTall>
      <SyncNotice project={project} />
      <ParticipantsSection projectId={id} drive={drive} />
      <AccountRow />
      <ActionButton look="danger" label="Stop sharing" onPress={stopSharing} />
    </Sheet>
  );
}
