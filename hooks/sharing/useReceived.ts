import type { Routes } from '@/constants/routes';
import { isBackup } from '@/formats/backup/contents';
import { readBackup } from '@/formats/backup/read';
import { readReceived, readReceivedFile, type Received } from '@/formats/received';
import { useProgress } from '@/hooks/feedback/useProgress';
import { useLoaded } from '@/hooks/project/useLoaded';
import { useServices } from '@/hooks/useApp';
import type { Backup } from '@/types/storage.types';

/** Reads what was received. `percent` tells how much of a backup has been read. */
export function useReceived(source: Routes['ImportPreview']) {
  const { files, device } = useServices();
  const { percent, track } = useProgress();

  async function read(): Promise<Received | { backup: Backup }> {
    if ('text' in source) return readReceived(source);
    const { name, bytes } = await files.open(source.fileUrl);
    if (isBackup(bytes)) {
      return { backup: await track((report) => readBackup(bytes, report, device)) };
    }
    return readReceivedFile({ name: source.fileName ?? name, bytes });
  }
  const { loaded, problem } = useLoaded(
    read,
    'Save it to this device, then choose it under Import.',
  );

  return { received: loaded, problem, percent };
}
