import { useEffect, useState } from 'react';

import { ListSheet } from '@/components/layout/ListSheet';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { DifferenceRow } from '@/components/versions/DifferenceRow';
import { useProject } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import { useDateText } from '@/hooks/useDateText';
import { NOTHING_UNSEEN, compareWithLastSeen } from '@/planning/comparing/unseenChanges';
import { overallSpan } from '@/planning/dates/days';
import { planEndText } from '@/planning/updates/text';
import { countText } from '@/utils/countText';

export function UnseenChangesSheet() {
  const project = useProject();
  const { markSeen, currentUnseen } = useActions();
  const dates = useDateText();
  // The list holds still while it is read. What arrives meanwhile raises the notice again.
  const [{ plans, differences, hasMore }] = useState(() =>
    compareWithLastSeen(project, currentUnseen(project.id) ?? NOTHING_UNSEEN),
  );
  useEffect(() => void markSeen(project.id), [markSeen, project.id]);
  const before = overallSpan(plans.earlier.tasks);
  const after = overallSpan(plans.later.tasks);

  return (
    <ListSheet
      title="Since you last looked"
      subtitle={`${hasMore ? 'The first ' : ''}${countText(differences.length, 'change')} by others`}
      items={differences}
      keyOf={({ kind, id }) => `${kind}/${id}`}
      renderItem={(difference) => <DifferenceRow difference={difference} plans={plans} />}
      whenEmpty={
        <BlankSlate
          icon="check"
          tone="success"
          title="Nothing new"
          detail="You have seen all that others changed."
        />
      }
    >
      {before && after && before.end !== after.end && (
        <Label kind="strong" ink="warning">
          {planEndText(after.end, before.end, dates.day)}
        </Label>
      )}
    </ListSheet>
  );
}
