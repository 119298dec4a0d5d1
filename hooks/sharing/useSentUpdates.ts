import { useState } from 'react';

import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useLoaded } from '@/hooks/project/useLoaded';
import { useServices, useStores } from '@/hooks/useApp';
import { byRecipient, lastUpdateTo, recipientKey, whoNeedsTelling } from '@/planning/updates/sent';
import { sentUpdatesOf } from '@/services/sentUpdates.service';
import type { Project } from '@/types/project.types';
import type { Recipient, SentUpdate, StoredUpdate } from '@/types/sharing.types';

const READ_FAILURE = "Earlier updates couldn't be read. Close this and try again.";
const WRITE_FAILURE =
  "The update couldn't be marked as sent. Check that the device has free space.";

export type SentUpdates = ReturnType<typeof useSentUpdates>;

/** What one recipient has been sent, and who needs telling. */
export function useSentUpdates(project: Project, person: Recipient) {
  const stored = sentUpdatesOf(useStores().storage, project.id);
  const { newId } = useServices().device;
  const attempt = useAttempt();
  const read = async () => byRecipient(await stored.read(), project);
  const { loaded: atOpening, problem } = useLoaded(read, READ_FAILURE);
  const [sinceOpening, setSinceOpening] = useState<Map<string, StoredUpdate>>();
  const current = sinceOpening ?? atOpening;
  const updatesAtOpening = [...(atOpening?.values() ?? [])];
  const updates = [...(current?.values() ?? [])];
  const key = recipientKey(person);

  async function write(update: SentUpdate | undefined) {
    const id = current?.get(key)?.id ?? newId();
    await stored.write(id, update);
    const next = new Map(current);
    if (update) next.set(key, { ...update, id });
    else next.delete(key);
    setSinceOpening(next);
  }

  return {
    isLoaded: atOpening !== undefined,
    problem,
    last: lastUpdateTo(person, updates, project),
    /** The text compares with this, so that it still lists the changes after a picture has gone. */
    lastAtOpening: lastUpdateTo(person, updatesAtOpening, project),
    toTell: whoNeedsTelling(updates, project),
    toTellAtOpening: whoNeedsTelling(updatesAtOpening, project),
    isJustSent: current?.get(key) !== atOpening?.get(key),
    markAsSent: (update: SentUpdate) => attempt(() => write(update), WRITE_FAILURE),
    undo: () => attempt(() => write(atOpening?.get(key)), WRITE_FAILURE),
  };
}
