import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { useProject } from '@/hooks/project/useProject';
import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { byRecipient, needsTellingText, whoNeedsTelling } from '@/planning/updates/sent';
import { sentUpdatesOf } from '@/services/sentUpdates.service';
import type { SentHistory } from '@/types/sharing.types';
import { logError } from '@/utils/log';

/** Leads to Send an update, and names anyone who needs telling. */
export function UpdateRow() {
  const navigation = useAppNavigation();
  const project = useProject();
  const { storage } = useStores();
  const isFocused = useIsFocused();
  const [history, setHistory] = useState<SentHistory>({ updates: [], renamings: [] });

  useEffect(() => {
    if (!isFocused) return;
    sentUpdatesOf(storage, project.id)
      .read()
      .then(setHistory)
      .catch((error) => logError('reading sent updates', error));
  }, [isFocused, storage, project.id]);

  const toTell = whoNeedsTelling([...byRecipient(history, project).values()], project);
  return (
    <MenuRow
      icon="message"
      label="Send an update"
      detail={toTell.length > 0 ? needsTellingText(toTell) : 'Text or a picture, for any chat'}
      feature="textUpdates"
      leadsOn
      onPress={() => navigation.navigate('SendUpdate', { projectId: project.id })}
    />
  );
}
