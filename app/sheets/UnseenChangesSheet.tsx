import { useEffect, useState } from 'react';

import { Label } from '@/components/ui/Label';
import { DifferencesSheet } from '@/components/versions/DifferencesSheet';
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
  const count = countText(differences.length, 'change');
  const before = overallSpan(plans.earlier.tasks);
  const after = overallSpan(plans.later.tasks);

  return (
    <DifferencesSheet
      title="Since you last looked"
      subtitle={hasMore ? `The first ${count} by others` : `${count} by others`}
      differences={differences}
      plans={plans}
      whenEmpty={{ title: 'Nothing new', detail: 'You have seen all that others changed.' }}
    >
      {before && after && before.end !== after.end && (
        <Label kind="strong" ink="warning">
          {planEndText(after.end, before.end, dates.day)}
        </Label>
      )}
    </DifferencesSheet>
  );
}
