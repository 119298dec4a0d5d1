import { DRIVE_LOGINS } from '@/dev/driveLogins';
import { createFakeDrive } from '@/test/fakes/drive';
import { launchApp, openProject } from '@/test/support/app';
import type { Project } from '@/types/project.types';

const [OWNER, GUEST] = DRIVE_LOGINS;

/** Shares a project from one app, invites a second account, and joins from a second app. */
export async function shareBetweenTwoPhones(project: Project) {
  const cloud = createFakeDrive(DRIVE_LOGINS);
  const drives = [cloud.connect(OWNER.email), cloud.connect(GUEST.email)];

  const owner = await openProject(project, { tier: 'premium', drive: drives[0] });
  await owner.press('Share', 'Share via Drive');
  await owner.type('E-mail address', GUEST.email);
  await owner.press('Invite', 'Send join link', 'Close');

  const guest = await launchApp({ tier: 'premium', drive: drives[1] });
  await guest.press('Import');
  await guest.type('Link', owner.services.links.shared[0]);
  await guest.press('Continue', 'Join project');

  return {
    owner,
    guest,
    drives,
    setOffline(isOffline: boolean) {
      for (const { controls } of drives) controls.failure = isOffline ? 'offline' : null;
    },
    async syncBoth() {
      for (const app of [owner, guest, owner]) await app.returnToApp();
    },
  };
}
