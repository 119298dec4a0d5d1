import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { NO_PHASE, useChoosePhase } from '@/hooks/tasks/useChoosePhase';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { withFields } from '@/planning/editor/taskDraft';
import { pathText } from '@/planning/outline/outline';

export function PhaseSection({ project, draft, onChange }: DraftProps) {
  const choosePhase = useChoosePhase(project);
  const text = pathText(project, draft.task) ?? NO_PHASE.label;

  async function choose() {
    const phaseId = await choosePhase(draft.task);
    if (phaseId !== undefined) onChange((current) => withFields(current, { phaseId }));
  }

  return (
    <Section title="Phase">
      <PickerField label="Phase" icon="folder" text={text} onPress={choose} />
    </Section>
  );
}
