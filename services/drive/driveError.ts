import { PlanError } from '@/planning/planError';
import type { SyncProblem, SyncRemedy, SyncStatus } from '@/types/sync.types';

function pending(label: string, sentence: string, ...remedies: SyncRemedy[]): SyncStatus {
  return { state: 'pending', label, sentence, remedies };
}

function error(label: string, sentence: string, ...remedies: SyncRemedy[]): SyncStatus {
  return { state: 'error', label, sentence, remedies };
}

/** What the user is told about each problem, whether it stopped a sync or something they tapped. */
export const PROBLEMS: Record<SyncProblem, SyncStatus> = {
  offline: pending(
    'Offline',
    "Google Drive can't be reached. Your work is safe on this device until you are back online.",
    'syncNow',
  ),
  busy: pending('Waiting', 'Google Drive is busy. Try again in a moment.', 'syncNow'),
  paused: pending(
    'Paused',
    'Sharing through Drive needs Premium. Your changes are kept on this device.',
    'upgrade',
  ),
  notSetUp: error('Not set up', 'Google Drive is not set up in this build of Spanwise.'),
  signedOut: error('Sign in', 'Sign in to Google again to carry on.', 'signIn'),
  wrongAccount: error(
    'Wrong account',
    'This project belongs with another Google account. Sign in with that one.',
    'signIn',
  ),
  notPicked: error(
    'Needs access',
    "Select both of this project's files in Google Drive so that Spanwise may open them.",
    'pickAgain',
  ),
  notFound: error(
    'No access',
    'The project is no longer shared with you, or its files need selecting again. Your copy stays on this device.',
    'pickAgain',
    'stopSharing',
  ),
  gone: error(
    'File gone',
    "The project's file has been deleted from Google Drive. Your copy stays on this device.",
    'stopSharing',
    'syncNow',
  ),
  readOnly: error(
    'Read-only',
    'You may only view this project, so your changes stay on this device. Ask its owner to let you edit.',
    'syncNow',
    'stopSharing',
  ),
  full: error(
    'Drive full',
    "The owner's Google Drive is full. Free some space there, then try again.",
    'syncNow',
  ),
  overQuota: error(
    'Limit reached',
    'Google Drive has had too many requests for now. Try again later.',
    'syncNow',
  ),
  blocked: error(
    'Blocked',
    "This account's organisation doesn't let Spanwise use Google Drive. Ask its administrator, or use another account.",
    'signIn',
  ),
  inviteRefused: error(
    'Not invited',
    "Google Drive wouldn't share with that address. Check that it has a Google account.",
  ),
  unreadable: error(
    'Unreadable',
    "The project's file on Google Drive can't be read, so it was left as it is. Its owner can bring back an earlier version in Drive.",
    'syncNow',
    'stopSharing',
  ),
  newerFormat: error(
    'Update needed',
    'This project was saved by a newer version of Spanwise. Update the app to sync it.',
  ),
  tooLarge: error(
    'Too large',
    'This project is too large to share, or runs too far ahead. Remove or move some tasks.',
    'syncNow',
  ),
  imagesLost: error(
    'Images stuck',
    'The plan is in sync, but its images file on Google Drive is missing or damaged. Its owner can restore that file, or stop sharing and share again.',
    'syncNow',
    'stopSharing',
  ),
  failed: error('Not synced', 'Something went wrong with Google Drive. Try again.', 'syncNow'),
};

/** Carries nothing of the request that failed, since that holds the token. */
export class DriveError extends PlanError {
  readonly problem: SyncProblem;

  constructor(problem: SyncProblem, options?: ErrorOptions) {
    super(PROBLEMS[problem].sentence, options);
    this.problem = problem;
  }
}

export function problemOf(thrown: unknown): SyncProblem {
  return thrown instanceof DriveError ? thrown.problem : 'failed';
}

/** For `catch`: turns these problems into null and throws any other. */
export function nullOn(...problems: SyncProblem[]) {
  return (thrown: unknown): null => {
    if (problems.includes(problemOf(thrown))) return null;
    throw thrown;
  };
}
