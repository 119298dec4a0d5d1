import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useAsk } from '@/hooks/feedback/useAsk';
import { useDrive } from '@/hooks/sharing/useSync';
import { useStores } from '@/hooks/useApp';
import type { Participant } from '@/types/drive.types';

export function useParticipants(projectId: string) {
  const ask = useAsk();
  const signedInAs = useStore(useStores().sync, (state) => state.account?.email);
  const [participants, setParticipants] = useState<Participant[] | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const onDrive = useDrive(setProblem);

  /** Tells whether Drive answered with the new list. */
  function show(answer: Participant[] | undefined): boolean {
    if (!answer) return false;
    setParticipants(answer);
    setProblem(null);
    return true;
  }

  const load = () => onDrive((sync) => sync.participants(projectId)).then(show);
  const invite = (email: string) => onDrive((sync) => sync.invite(projectId, email)).then(show);

  async function remove({ name, permissionId }: Participant) {
    const question = {
      title: `Remove ${name}?`,
      detail: 'They keep their copy, but it stops syncing.',
      action: 'Remove',
    };
    if (await ask('Confirm', question)) {
      show(await onDrive((sync) => sync.removeParticipant(projectId, permissionId)));
    }
  }

  const loadForAccount = useEffectEvent(load);
  useEffect(() => void loadForAccount(), [signedInAs]);

  return { participants, problem, load, invite, remove };
}
