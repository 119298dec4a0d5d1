import type { LeavingRisk } from '@/types/drive.types';
import type { DriveState } from '@/types/sync.types';

function unsyncedSentences(risks: LeavingRisk[]): string[] {
  const sentences = [];
  if (risks.includes('unsent')) {
    sentences.push("Your latest changes haven't been sent, so the others may never get them.");
  }
  if (risks.includes('unfetched')) {
    sentences.push("This device couldn't sync, so it may lack changes that others made.");
  }
  return sentences;
}

const STOP_AS_PARTICIPANT = {
  title: 'Stop sharing?',
  detail: 'This device keeps its copy and stops syncing. Nothing changes for anyone else.',
  action: 'Stop sharing',
};

const STOP_FOR_EVERYONE = {
  title: 'Stop sharing?',
  detail: 'Syncing ends for everyone. Each person keeps their own copy.',
  action: 'Stop sharing',
};

const STOP_HERE = {
  title: 'Stop on this device only?',
  detail:
    "Google Drive can't be told now, so anyone you invited keeps their access. To rejoin or remove them later, share this project again.",
  action: 'Stop here',
};

/** What has not been synced comes first, in a paragraph of its own. */
function withWarning(risks: LeavingRisk[], detail: string): string {
  const warning = unsyncedSentences(risks).join(' ');
  return warning ? `${warning}\n\n${detail}` : detail;
}

export function stopSharingQuestion({ folderId }: DriveState, risks: LeavingRisk[]) {
  const asOwner = risks.includes('othersKeepAccess') ? STOP_HERE : STOP_FOR_EVERYONE;
  const question = folderId ? asOwner : STOP_AS_PARTICIPANT;
  return { ...question, detail: withWarning(risks, question.detail) };
}

/** What the question before deleting a project says when the project is shared. */
export function deleteSharedDetail({ folderId }: DriveState, risks: LeavingRisk[]): string {
  return withWarning(
    risks,
    folderId
      ? 'It is removed from this device only. It stays on your Google Drive, and anyone you invited keeps their access unless you stop sharing first.'
      : 'It is removed from this device only. It stays on Google Drive for the others.',
  );
}
