import { tierIncludes } from '@/planning/allowance';
import { DriveError } from '@/services/drive/driveError';
import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsStore } from '@/stores/projects.store';
import type { SharedProject } from '@/stores/sync/sharedProject';
import type { Tier } from '@/types/billing.types';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';
import type { Drive } from '@/types/drive.types';
import type { ImageFiles } from '@/types/photos.types';
import type { ProjectSettings } from '@/types/records.types';
import type { KeyValueStore } from '@/types/storage.types';

/** The services and stores that everything in this folder works with. */
export interface SyncContext {
  /** Null in a build with no Google client id. */
  drive: Drive | null;
  projects: ProjectsStore;
  loading: LoadingStore;
  imageFiles: Pick<ImageFiles, 'exists' | 'readBase64' | 'writeBase64'>;
  keyValue: KeyValueStore;
  device: Pick<Device, 'now' | 'watchForeground'>;
  currentTier(): Tier;
  calendarFor(settings: ProjectSettings): WorkCalendar;
}

/** What one sync of one project works with. */
export interface Sync extends SyncContext {
  shared: SharedProject;
  onImageArrived(): void;
}

export function requireDrive({ drive }: SyncContext): Drive {
  if (!drive) throw new DriveError('notSetUp');
  return drive;
}

export function requirePremium({ currentTier }: SyncContext): void {
  if (!tierIncludes(currentTier(), 'drive')) throw new DriveError('paused');
}
