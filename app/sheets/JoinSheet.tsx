import { useState } from 'react';

import { AccountRow } from '@/components/drive/AccountRow';
import { Refused } from '@/components/import/Refused';
import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { TierTag } from '@/components/ui/TierTag';
import { readJoinLink } from '@/formats/drive/joinLink';
import { LINK_REFUSAL } from '@/formats/received';
import { useJoin } from '@/hooks/sharing/useSync';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { logError } from '@/utils/log';

function filesNamedIn(text: string) {
  try {
    return readJoinLink(text);
  } catch (error) {
    logError('join link', error);
    return null;
  }
}

export function JoinSheet({ route }: ScreenProps<'Join'>) {
  const [problem, setProblem] = useState<string | null>(null);
  const join = useJoin(setProblem);
  const files = filesNamedIn(route.params.text);

  if (!files) {
    return (
      <Refused title={LINK_REFUSAL} cause="Part of the invitation is missing. Ask for it again." />
    );
  }
  return (
    <Sheet
      title="Invitation"
      status={problem && <Notice tone="danger" title="Not joined yet" detail={problem} />}
      footer={<ActionButton label="Join project" onPress={() => join(files)} style={fill} />}
    >
      <BlankSlate
        icon="people"
        title="Plan it together"
        detail="Sign in with the Google account that was invited. When Google shows two files, select both. Spanwise sees nothing else on your Drive."
      >
        <TierTag feature="drive" />
      </BlankSlate>
      <AccountRow />
    </Sheet>
  );
}
