import { createStore } from 'zustand/vanilla';

import { unseenChangesSchema } from '@/formats/stored/localValues';
import { NOTHING_UNSEEN, withMerge } from '@/planning/comparing/unseenChanges';
import type { ProjectStorage } from '@/services/projectStorage.service';
import type { ProjectsStore } from '@/stores/projects.store';
import type { UnseenChanges } from '@/types/sharing.types';
import { logError } from '@/utils/log';

const NAME = 'unseen';

interface UnseenState {
  /** By project id, for those that have been loaded. */
  byProject: Record<string, UnseenChanges | undefined>;
  load(projectId: string): Promise<void>;
  markSeen(projectId: string): Promise<void>;
}

/** What merges have brought into shared projects since the user last looked at the list of it. */
export function createUnseenStore(storage: ProjectStorage, projects: ProjectsStore) {
  return createStore<UnseenState>((set, get) => {
    let lastUpdate = Promise.resolve();

    /** One at a time, so that each begins from what the one before it stored. */
    function update(projectId: string, change: (stored: UnseenChanges) => UnseenChanges) {
      async function run() {
        const [stored = NOTHING_UNSEEN] = await storage.readLocal(
          projectId,
          NAME,
          unseenChangesSchema,
        );
        const unseen = change(stored);
        set({ byProject: { ...get().byProject, [projectId]: unseen } });
        if (unseen === stored) return;
        await storage.writeLocal(projectId, NAME, unseen.changes.length > 0 ? unseen : undefined);
      }
      lastUpdate = lastUpdate.then(run).catch((error) => logError('unseen changes', error));
      return lastUpdate;
    }

    projects.getState().watchMerges((local, merged) => {
      void update(merged.id, (stored) => withMerge(stored, local, merged));
    });

    return {
      byProject: {},
      load: (projectId) => update(projectId, (stored) => stored),
      markSeen: (projectId) => update(projectId, () => NOTHING_UNSEEN),
    };
  });
}
