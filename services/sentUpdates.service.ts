import { Base64 } from 'js-base64';

import { renamingSchema, sentUpdateSchema } from '@/formats/stored/localValues';
import type { ProjectStorage } from '@/services/projectStorage.service';
import type { Renaming, SentHistory, SentUpdate } from '@/types/sharing.types';

const UPDATE_PREFIX = 'sent-';
const RENAMING_PREFIX = 'renamed-';

/** The last update that this device sent to each of a project's recipients. */
export function sentUpdatesOf(storage: ProjectStorage, projectId: string) {
  async function read(): Promise<SentHistory> {
    const updates = await storage.readLocal(projectId, UPDATE_PREFIX, sentUpdateSchema);
    const renamings = await storage.readLocal(projectId, RENAMING_PREFIX, renamingSchema);
    return { updates, renamings };
  }

  function write(id: string, update: SentUpdate | undefined) {
    return storage.writeLocal(projectId, UPDATE_PREFIX + id, update && { ...update, id });
  }

  function noteRenaming(renaming: Renaming) {
    const name = RENAMING_PREFIX + Base64.encodeURI(JSON.stringify(renaming));
    return storage.writeLocal(projectId, name, renaming);
  }

  return { read, write, noteRenaming };
}
