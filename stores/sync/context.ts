import { tierIncludes } from '@/planning/allowance';
import { PlanError } from '@/planning/planError';
import { DriveError } from '@/services/drive/driveError';
import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsStore } from '@/stores/projects.store';
import type { Tier } from '@/types/billing.types';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';
import type { Drive } from '@/types/drive.types';
import type { ImageFiles } from '@/types/photos.types';
import type { Project } from '@/types/project.types';
import type { ProjectSettings } from '@/types/records.types';
import type { KeyValueStore } from '@/types/storage.types';
import type { DriveState } from '@/types/sync.types';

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

export function requireDrive({ drive }: SyncContext): Drive {
  if (!drive) throw new DriveError('notSetUp');
  return drive;
}

export function requirePremium({ currentTier }: SyncContext): void {
  if (!tierIncludes(currentTier(), 'drive')) throw new DriveError('paused');
}

/** Where a project's files are, and the account that reaches them. */
export type DriveLocation = Pick<DriveState, 'fileId' | 'packId' | 'folderId' | 'email'>;

export function neverSynced(location: DriveLocation): DriveState {
  return {
    ...location,
    lastSyncAt: null,
    revision: null,
    sentUpTo: 0,
    owesUpload: false,
    pack: { revision: null, imageIds: [], mayHaveChanged: true },
  };
}

export class NotSharedError extends PlanError {
  constructor() {
    super('This project is no longer shared on this device.');
  }
}

export type SharedProject = ReturnType<typeof sharedProject>;

/**
 * Reads the project afresh each time, since it can be edited or deleted while a request is under
 * way. Once it is deleted or no longer shared, every use throws and nothing is written back.
 */
export function sharedProject(projects: ProjectsStore, projectId: string) {
  function project(): Project {
    const current = projects.getState().loaded[projectId];
    if (!current?.drive) throw new NotSharedError();
    return current;
  }

  const drive = () => project().drive!;

  function updateDrive(fields: Partial<DriveState>) {
    projects.getState().put({ ...project(), drive: { ...drive(), ...fields } });
  }

  return { project, drive, updateDrive };
}
