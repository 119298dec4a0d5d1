import { z } from 'zod';

import { readCached, writeCached } from '@/services/cache.service';
import { DriveError, problemOf } from '@/services/drive/driveError';
import { requireDrive, type SyncContext } from '@/stores/sync/context';
import type { DriveAccount, SharedFiles } from '@/types/drive.types';

const KEY = 'driveAccount';
const accountSchema = z.object({ email: z.string(), name: z.string() });

export type Account = ReturnType<typeof createAccount>;

/** Who is signed in. Only the name and address are cached, so that they show offline. */
export function createAccount(
  context: SyncContext,
  onChange: (account: DriveAccount | null) => void,
) {
  // Undefined until the cache has been read, and null when nobody is signed in.
  let known: DriveAccount | null | undefined;

  async function current(): Promise<DriveAccount | null> {
    if (known !== undefined) return known;
    const cached = await readCached(context.keyValue, KEY, accountSchema);
    // The user may have signed in or out while the cache was being read.
    if (known === undefined) known = cached;
    onChange(known);
    return known;
  }

  async function remember(account: DriveAccount | null) {
    known = account;
    onChange(account);
    await writeCached(context.keyValue, KEY, account);
    return account;
  }

  async function askWhoSignedIn() {
    // Forgotten first: if the request fails, the former account must not seem to be signed in.
    await remember(null);
    return remember(await requireDrive(context).client.whoAmI());
  }

  const signIn = async () => ((await requireDrive(context).signIn()) ? askWhoSignedIn() : null);

  return {
    current,
    signIn,
    currentOrSignIn: async () => (await current()) ?? signIn(),

    async required(): Promise<DriveAccount> {
      const account = await current();
      if (!account) throw new DriveError(context.drive ? 'signedOut' : 'notSetUp');
      return account;
    },

    /** Gives the account that picked them, since the user can change account on Google's page. */
    async pickFiles({ fileId, packId }: SharedFiles, email: string) {
      return (await requireDrive(context).pickFiles([fileId, packId], email))
        ? askWhoSignedIn()
        : null;
    },

    async signOut() {
      await requireDrive(context).signOut();
      await remember(null);
    },

    /** Runs `work`. If Google refuses the token, forgets the account so that the user signs in again. */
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
