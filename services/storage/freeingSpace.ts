import type { StoredProject } from '@/services/storage/storedProject';
import { logError } from '@/utils/log';

/** AsyncStorage's errors have no code. These are the messages of SQLite on Android, and of iOS. */
const OUT_OF_SPACE = /disk is full|NSCocoaErrorDomain Code=640|No space left on device/;

async function versionsOldestFirst(projects: StoredProject[]) {
  const versions = [];
  for (const project of projects) {
    for (const { editedAt } of await project.versions.all()) versions.push({ project, editedAt });
  }
  return versions.sort((a, b) => a.editedAt - b.editedAt);
}

/** While a write fails for lack of space, removes the oldest earlier version and tries again. */
export async function writeFreeingSpace(write: () => Promise<void>, projects: StoredProject[]) {
  // Listed only once, or a write that itself adds a version could loop for ever.
  let versions;
  while (true) {
    try {
      return await write();
    } catch (error) {
      if (!OUT_OF_SPACE.test(String(error))) throw error;
      versions ??= await versionsOldestFirst(projects);
      const oldest = versions.shift();
      if (!oldest) throw error;
      logError('project save', error);
      await oldest.project.versions.remove(oldest.editedAt);
      await oldest.project.clearLeftovers();
    }
  }
}
