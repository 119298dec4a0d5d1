import { z } from 'zod';

import { writeJoinLink } from '@/formats/drive/joinLink';
import { PlanError } from '@/planning/planError';
import { DriveError, nullOn } from '@/services/drive/driveError';
import type { Account } from '@/stores/sync/account';
import { requireDrive, requirePremium, type SyncContext } from '@/stores/sync/context';
import type { Scheduler } from '@/stores/sync/scheduler';
import { sharedProject } from '@/stores/sync/sharedProject';
import type { DriveClient, Participant, SharedFiles } from '@/types/drive.types';
import type { DriveState } from '@/types/sync.types';

/** Throws unless the project's owner is signed in. */
export async function ownFolderId(account: Account, drive: DriveState): Promise<string> {
  if (!drive.folderId) throw new PlanError("Only the project's owner can change who takes part.");
  if ((await account.required()).email !== drive.email) throw new DriveError('wrongAccount');
  return drive.folderId;
}

/** We invite to the folder, but in Drive itself the owner may have shared the files one by one. */
export async function removeAccess(
  client: DriveClient,
  { folderId, fileId, packId }: SharedFiles & { folderId: string },
  permissionId: string,
) {
  const removeFrom = (id: string) =>
    client.removeParticipant(id, permissionId).then(() => true, nullOn('notFound'));
  if (await removeFrom(folderId)) return;
  await removeFrom(fileId);
  await removeFrom(packId);
}

export function createParticipants(context: SyncContext, account: Account, { inTurn }: Scheduler) {
  const client = () => requireDrive(context).client;
  const driveOf = (projectId: string) => sharedProject(context.projects, projectId).drive();

  /** The owner first. It asks about the project file, since only the owner can open the folder. */
  async function list(projectId: string): Promise<Participant[]> {
    await account.required();
    const participants = await client().participants(driveOf(projectId).fileId);
    return participants.sort((a, b) => Number(b.role === 'owner') - Number(a.role === 'owner'));
  }

  async function invite(projectId: string, typed: string): Promise<Participant[]> {
    requirePremium(context);
    const email = typed.trim().toLowerCase();
    if (!z.email().safeParse(email).success) {
      throw new PlanError('Enter an e-mail address, like name@example.com.');
    }
    const drive = driveOf(projectId);
    const folderId = await ownFolderId(account, drive);
    if (email === drive.email.toLowerCase()) throw new PlanError('That is your own address.');

    const message = `To join, open this link on your phone or paste it under Import in Spanwise: ${writeJoinLink(drive)}`;
    const wasSent = await inTurn(projectId, () => client().invite(folderId, email, message)).then(
      () => true,
      nullOn('inviteRefused'),
    );
    // Drive also answers with a refusal when it gave access and only its e-mail failed.
    const participants = await list(projectId);
    const hasAccess = participants.some((each) => each.email.toLowerCase() === email);
    if (wasSent || hasAccess) return participants;
    throw new DriveError('inviteRefused');
  }

  async function remove(projectId: string, permissionId: string): Promise<Participant[]> {
    const drive = driveOf(projectId);
    const folderId = await ownFolderId(account, drive);
    await inTurn(projectId, () => removeAccess(client(), { ...drive, folderId }, permissionId));
    return list(projectId);
  }

  return { list, invite, remove };
}
