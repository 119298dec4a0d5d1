import { MenuRow } from '@/components/ui/MenuRow';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useDrive, useJoin } from '@/hooks/sharing/useSync';
import { useActions } from '@/hooks/useApp';
import { useDateText } from '@/hooks/useDateText';
import { localDay } from '@/planning/dates/days';

export function DriveProjectsRow() {
  const { say } = useActions();
  const onDrive = useDrive();
  const join = useJoin(say);
  const dates = useDateText();
  const ask = useAsk();

  async function choose() {
    const found = await onDrive(({ listDriveProjects }) => listDriveProjects());
    if (!found) return;
    if (found.length === 0) {
      return say('This Google account has no Spanwise projects. To join one, paste its link.');
    }

    const options = found.map(({ fileId, name, modifiedAt, isOnThisDevice }) => ({
      value: fileId,
      label: name,
      detail: isOnThisDevice
        ? 'Already on this device'
        : `Changed ${dates.day(localDay(new Date(modifiedAt)))}`,
    }));
    const option = await ask('Choose', { title: 'On Google Drive', options, chosen: null });
    const files = found.find(({ fileId }) => fileId === option?.value);
    if (files) await join(files);
  }

  return (
    <MenuRow
      icon="sync"
      label="From Google Drive"
      detail="Projects that you shared or joined elsewhere"
      feature="drive"
      onPress={choose}
    />
  );
}
