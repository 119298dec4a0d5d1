import { tierIncludes } from '@/planning/allowance';
import { PROBLEMS } from '@/services/drive/driveError';
import type { Tier } from '@/types/billing.types';
import type { Project } from '@/types/project.types';
import type { SyncProblem, SyncStatus } from '@/types/sync.types';
import { countText } from '@/utils/countText';

export interface SyncActivity {
  isSyncing: boolean;
  /** What stopped the last sync. */
  problem: SyncProblem | null;
}

export const IDLE: SyncActivity = { isSyncing: false, problem: null };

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
  sentence: 'All your changes are on Google Drive.',
  remedies: ['syncNow'],
};

/** Every edit moves the project's clock on, so this comparison is the whole queue. */
export function hasUnsentWork({ drive, updatedAt }: Project): boolean {
  return drive !== null && (drive.owesUpload || updatedAt > drive.sentUpTo);
}

function toReview(count: number): SyncStatus {
  return {
    state: 'conflict',
    label: `${count} to review`,
    sentence: `Someone else's work replaced ${countText(count, 'change')} of yours. You can compare and restore.`,
    remedies: ['review'],
  };
}

export function syncStatusOf(
  project: Project,
  activity: SyncActivity | undefined,
  tier: Tier,
): SyncStatus {
  const { isSyncing, problem } = activity ?? IDLE;
  const review = project.conflicts.length > 0 ? toReview(project.conflicts.length) : null;
  if (!project.drive) return review ?? LOCAL;
  if (!tierIncludes(tier, 'drive')) return PROBLEMS.paused;

  const trouble = problem && problem !== 'paused' ? PROBLEMS[problem] : null;
  if (trouble?.state === 'error') return trouble;
  // A routine check changes no status, or the badge would flicker twice a minute.
  if (!hasUnsentWork(project)) return review ?? trouble ?? SYNCED;
  return review ?? trouble ?? (isSyncing ? SYNCING : WAITING);
}
