import type { RecordKind } from '@/types/project.types';

export type SyncState = 'synced' | 'pending' | 'conflict' | 'error';

/** Ties a project to its files on Drive. A project without one is local. */
export interface DriveLink {
  fileId: string;
  folderId: string | null;
  lastSyncAt: number | null;
  syncState: SyncState;
}

/** An edit made on this device that a merge set aside. */
export interface Conflict {
  id: string;
  kind: RecordKind;
}
