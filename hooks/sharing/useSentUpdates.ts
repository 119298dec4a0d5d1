import { useState } from 'react';

import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useLoaded } from '@/hooks/project/useLoaded';
import { useStores } from '@/hooks/useApp';
import { whoNeedsTelling } from '@/planning/updates/sent';
import { recipientKey, sentUpdatesOf } from '@/services/sentUpdates.service';
import type { Project } from '@/types/project.types';
import type { SentUpdate } from '@/types/sharing.types';

const WRITE_FAILURE =
  "The update couldn't be marked as sent. Check that the device has free space.";

export type SentUpdates = ReturnType<typeof useSentUpdates>;

/** What one recipient has been sent, and which people need telling. */
export function useSentUpdates(project: Project, person: string | undefined) {
  const stored = sentUpdatesOf(useStores().storage, project.id);
  const attempt = useAttempt();
  const { loaded: atFirst } = useLoaded(stored.read, "Earlier updates couldn't be read.");
  const [changed, setChanged] = useState<Map<string, SentUpdate>>();
  const current = changed ?? atFirst;
  const key = recipientKey(person);

  async function write(update: SentUpdate | undefined) {
    await stored.write(person, update);
    const next = new Map(current);
    if (update) next.set(key, update);
    else next.delete(key);
    setChanged(next);
  }

  return {
    isLoaded: atFirst !== undefined,
    /** From before the sheet opened, so that a text sent after a picture still has the changes. */
    earlier: atFirst?.get(key),
    latest: current?.get(key),
    untoldAtFirst: whoNeedsTelling([...(atFirst?.values() ?? [])], project),
    untold: whoNeedsTelling([...(current?.values() ?? [])], project),
    remember: (update: SentUpdate | undefined) => attempt(() => write(update), WRITE_FAILURE),
  };
}
