import { useState } from 'react';

import { FieldError } from '@/components/ui/FieldError';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useProject } from '@/hooks/project/useProject';
import { useDrive } from '@/hooks/sharing/useSync';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Shares the project if it is not yet shared, and then opens the list of its participants. */
export function DriveRow() {
  const navigation = useAppNavigation();
  const { id, drive } = useProject();
  const [problem, setProblem] = useState<string | null>(null);
  const onDrive = useDrive(setProblem);

  async function open() {
    setProblem(null);
    const isShared = drive !== null || (await onDrive(({ share }) => share(id)));
    if (isShared && navigation.isFocused()) navigation.replace('Drive', { projectId: id });
  }

  return (
    <>
      <Panel isFlush>
        <MenuRow
          icon="people"
          label="Share via Drive"
          detail={
            drive
              ? 'Shared. Invite people and see who takes part'
              : 'Everyone edits the same plan, images included'
          }
          feature={drive ? undefined : 'drive'}
          onPress={open}
        />
      </Panel>
      <FieldError message={problem} />
    </>
  );
}
