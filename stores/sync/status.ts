import { tierIncludes } from '@/planning/allowance';
import { PROBLEMS } from '@/services/drive/driveError';
import type { Tier } from '@/types/billing.types';
import type { Project } from '@/types/project.types';
import type { DriveState, SyncProblem, SyncStatus } from '@/types/sync.types';
import { countText } from '@/utils/countText';

export interface SyncActivity {
  isSyncing: boolean;
  /** What stopped the last sync. */
  problem: SyncProblem | null;
}

export const IDLE: SyncActivity = { isSyncing: false, problem: null };

export const isOwner = (drive: DriveState) => drive.folderId !== null;

const LOCAL: SyncStatus = {
  state: 'local',
  label: 'Not shared',
  sentence: 'This project is only on this device.',
  remedies: [],
};

const SYNCING: SyncStatus = {
  state: 'pending',
  label: 'Syncing',
  sentence: 'Syncing with Google Drive.',
  remedies: [],
};

const WAITING: SyncStatus = {
  state: 'pending',
  label: 'Waiting',
  sentence: 'Your latest changes have yet to reach Google Drive.',
  remedies: ['syncNow'],
};

const SYNCED: SyncStatus = {
  state: 'synced',
  label: 'Synced',
  sentence: 'This plan is up to date on Google Drive.',
  remedies: ['syncNow'],
};

/** No queue of edits is kept: every edit raises `updatedAt`, and an upload sends the whole plan. */
export function hasUnsentWork({ drive, updatedAt }: Project): boolean {
  return drive !== null && (drive.owesUpload || updatedAt > drive.sentUpTo);
}

/** Separate from `driveStatusOf`, so that Review stays in reach whatever is wrong with Drive. */
export function reviewStatusOf(project: Project): SyncStatus | null {
  const count = project.conflicts.length;
  if (count === 0) return null;
  return {
    state: 'conflict',
    label: `${count} to review`,
    sentence: `Someone else's work replaced ${countText(count, 'change')} of yours. You can compare and restore.`,
    remedies: ['review'],
  };
}

export function driveStatusOf(
  project: Project,
  activity: SyncActivity | undefined,
  tier: Tier,
): SyncStatus {
  const { isSyncing, problem } = activity ?? IDLE;
  if (!project.drive) return LOCAL;
  if (!tierIncludes(tier, 'drive')) return PROBLEMS.paused;
  if (problem && problem !== 'paused') return PROBLEMS[problem];
  // A routine check changes no status, or the badge would flicker twice a minute.
  if (!hasUnsentWork(project)) return SYNCED;
  return isSyncing ? SYNCING : WAITING;
}

/** The more pressing of the two, for where there is room for only one. */
export function syncStatusOf(
  project: Project,
  activity: SyncActivity | undefined,
  tier: Tier,
): SyncStatus {
  const status = driveStatusOf(project, activity, tier);
  return status.state === 'error' ? status : (reviewStatusOf(project) ?? status);
}
