import { Base64 } from 'js-base64';

import { sentUpdateSchema } from '@/formats/stored/localValues';
import { recipientKey } from '@/planning/updates/sent';
import type { ProjectStorage } from '@/services/projectStorage.service';
import type { Recipient, SentUpdate } from '@/types/sharing.types';

const PREFIX = 'sent-';

/** The last update that this device sent to each of a project's recipients. */
export function sentUpdatesOf(storage: ProjectStorage, projectId: string) {
  /** By `recipientKey`. */
  async function read(): Promise<Map<string, SentUpdate>> {
    const updates = await storage.readLocal(projectId, PREFIX, sentUpdateSchema);
    return new Map(updates.map((update) => [recipientKey(update.person), update]));
  }

  function write(person: Recipient, update: SentUpdate | undefined) {
    return storage.writeLocal(projectId, PREFIX + Base64.encodeURI(recipientKey(person)), update);
  }

  /** Moves a person's last update to their new name. Returns a function that undoes it. */
  async function rename(from: string, to: string) {
    const updates = await read();
    const [old, existing] = [from, to].map((person) => updates.get(recipientKey(person)));
    const kept = existing ?? old;
    await write(from, undefined);
    await write(to, kept && { ...kept, person: to });
    return async () => {
      await write(to, existing);
      await write(from, old);
    };
  }

  return { read, write, rename };
}
