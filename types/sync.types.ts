import type { DriveFailure, SharedFiles } from '@/types/drive.types';
import type { RecordKind, RecordsByKind } from '@/types/records.types';

/** Where a shared project's files are on Drive, and how far this device has synced with them. */
export interface DriveState extends SharedFiles {
  /** Null for a participant, who cannot reach the owner's folder. */
  folderId: string | null;
  /** The address of the Google account that shared or joined. */
  email: string;
  lastSyncAt: number | null;
  /** The revision of the project file whose work this device holds. */
  revision: string | null;
  /** The project's `updatedAt` when Drive last lacked nothing held here. */
  sentUpTo: number;
  /** An upload is due even without a new edit, as when another upload overwrote ours. */
  owesUpload: boolean;
  /** The image pack as last seen. */
  pack: { revision: string | null; imageIds: string[]; mayHaveChanged: boolean };
}

interface ConflictOver<Kind extends RecordKind> {
  id: string;
  kind: Kind;
  recordId: string;
  /** The one aspect in dispute, or null when the dispute is whether the record stays at all. */
  aspect: string | null;
  /** Null when the edit was a deletion. */
  mine: RecordsByKind[Kind] | null;
  /** When this device made that deletion, if it had a stamp. */
  deletedAt?: number;
}

/** An edit made on this device that a merge set aside. */
export type Conflict = { [Kind in RecordKind]: ConflictOver<Kind> }[RecordKind];

export type SyncState = 'local' | 'synced' | 'pending' | 'conflict' | 'error';

export type SyncProblem =
  | DriveFailure
  | 'paused'
  | 'wrongAccount'
  | 'gone'
  | 'unreadable'
  | 'newerFormat'
  | 'tooLarge'
  | 'imagesLost';

export type SyncRemedy = 'syncNow' | 'signIn' | 'pickAgain' | 'upgrade' | 'stopSharing' | 'review';

export interface SyncStatus {
  state: SyncState;
  /** A word or two for a pill. */
  label: string;
  sentence: string;
  /** The first is the main one. */
  remedies: SyncRemedy[];
}
