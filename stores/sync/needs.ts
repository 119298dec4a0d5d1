import { tierIncludes } from '@/planning/allowance';
import { DriveError } from '@/services/drive/driveError';
import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsNeeds, ProjectsStore } from '@/stores/projects.store';
import type { Device } from '@/types/device.types';
import type { Drive } from '@/types/drive.types';
import type { ImageFiles } from '@/types/photos.types';
import type { KeyValueStore } from '@/types/storage.types';

export interface SyncNeeds extends Omit<ProjectsNeeds, 'device'> {
  /** Null in a build with no Google client id. */
  drive: Drive | null;
  projects: ProjectsStore;
  loading: LoadingStore;
  imageFiles: Pick<ImageFiles, 'exists' | 'readBase64' | 'writeBase64'>;
  keyValue: KeyValueStore;
  device: Pick<Device, 'now' | 'watchForeground'>;
}

export function driveOf({ drive }: SyncNeeds): Drive {
  if (!drive) throw new DriveError('notSetUp');
  return drive;
}

export function requirePremium({ currentTier }: SyncNeeds): void {
  if (!tierIncludes(currentTier(), 'drive')) throw new DriveError('paused');
}
