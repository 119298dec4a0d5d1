import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { DifferencesSheet } from '@/components/versions/DifferencesSheet';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useActions, useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { comparePlans } from '@/planning/comparing/comparePlans';
import { differencesToShow } from '@/planning/comparing/describeDifferences';
import { restorePlan } from '@/planning/edits/restorePlan';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

/** This sheet and the list of versions under it. */
const OPEN_SHEETS = 2;

interface VersionReviewProps {
  /** The version's day, as the list of versions wrote it. */
  day: string;
  earlier: Project;
}

/** How an earlier version differs from the plan now, and the way back to it. */
export function VersionReview({ day, earlier }: VersionReviewProps) {
  const navigation = useAppNavigation();
  const project = useProject();
  const { storage } = useStores();
  const { saveNow } = useActions();
  const { edit } = useEditing(project.id);
  const attempt = useAttempt();
  const plans = { earlier, later: project };
  const differences = differencesToShow(comparePlans(earlier, project), plans);
  const differs = differences.length > 0;

  async function restore() {
    // Undo lasts only until the app closes, and today's work must outlast that.
    await saveNow();
    await storage.keepAsVersion(project.id);
    if (!navigation.isFocused()) return;
    edit(restorePlan(earlier), `Restored the plan of ${day}`, () => navigation.pop(OPEN_SHEETS));
  }

  return (
    <DifferencesSheet
      title={day}
      subtitle={differs ? `${countText(differences.length, 'difference')} from now` : undefined}
      differences={differences}
      plans={plans}
      whenEmpty={{ title: 'No differences', detail: 'The plan is just as it was then.' }}
      footer={
        differs && (
          <ActionButton
            label="Restore this version"
            onPress={() => attempt(restore, 'Free some space on this device, then try again.')}
            style={fill}
          />
        )
      }
    >
      {differs && (
        <Label kind="caption" ink="muted">
          {project.drive
            ? 'Restoring changes the plan for everyone who shares it. The plan as it is now is kept as a version.'
            : 'If you restore it, the plan as it is now is kept as a version too.'}
        </Label>
      )}
    </DifferencesSheet>
  );
}
