import { z } from 'zod';

import { readCached, writeCached } from '@/services/cache.service';
import { DriveError, problemOf } from '@/services/drive/driveError';
import { requireDrive, type SyncContext } from '@/stores/sync/context';
import type { DriveAccount, SharedFiles } from '@/types/drive.types';

const KEY = 'driveAccount';
const accountSchema = z.object({ email: z.string(), name: z.string() });

export type Account = ReturnType<typeof createAccount>;

/** Who is signed in. Only the name and address are cached, so that they show offline. */
export function createAccount(context: SyncContext, show: (account: DriveAccount | null) => void) {
  let known: DriveAccount | null | undefined;

  async function current(): Promise<DriveAccount | null> {
    if (known !== undefined) return known;
    const cached = await readCached(context.keyValue, KEY, accountSchema);
    if (known === undefined) known = cached;
    show(known);
    return known;
  }

  async function remember(account: DriveAccount | null) {
    known = account;
    show(account);
    await writeCached(context.keyValue, KEY, account);
    return account;
  }

  async function identify() {
    // Should asking fail, the former account must not be shown beside the new one's token.
    await remember(null);
    return remember(await requireDrive(context).client.whoAmI());
  }

  const signIn = async () => ((await requireDrive(context).signIn()) ? identify() : null);

  return {
    current,
    signIn,
    currentOrSignIn: async () => (await current()) ?? signIn(),

    async required(): Promise<DriveAccount> {
      const account = await current();
      if (!account) throw new DriveError(context.drive ? 'signedOut' : 'notSetUp');
      return account;
    },

    async pick({ fileId, packId }: SharedFiles, email: string) {
      return (await requireDrive(context).pickFiles([fileId, packId], email)) ? identify() : null;
    },

    async signOut() {
      await requireDrive(context).signOut();
      await remember(null);
    },

    /** Once Google has refused the token, whatever the user taps next starts with signing in. */
    async forgetIfRefused<T>(work: () => Promise<T>): Promise<T> {
      const account = await current();
      try {
        return await work();
      } catch (error) {
        if (problemOf(error) === 'signedOut' && account && account === known) await remember(null);
        throw error;
      }
    },
  };
}
