import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useArchiving } from '@/hooks/project/useArchiving';

export function ArchivedNotice({ projectId }: { projectId: string }) {
  const { unarchive } = useArchiving(projectId);
  return (
    <Notice
      icon="archive"
      tone="action"
      title="This project is archived"
      detail="Its reminders do not ring."
    >
      <ActionButton look="link" label="Unarchive" onPress={unarchive} />
    </Notice>
  );
}
