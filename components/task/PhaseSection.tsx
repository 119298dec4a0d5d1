import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { useAsk } from '@/hooks/useAsk';
import type { DraftProps } from '@/hooks/useTaskDraft';
import { withFields } from '@/planning/taskDraft';

const NO_PHASE = { value: null, label: 'No phase' };

export function PhaseSection({ project, draft, onChange }: DraftProps) {
  const ask = useAsk();
  const options = [NO_PHASE, ...project.phases.map(({ id, name }) => ({ value: id, label: name }))];
  const chosen = options.find(({ value }) => value === draft.task.phaseId) ?? NO_PHASE;

  async function choose() {
    const option = await ask('Choose', { title: 'Phase', options, chosen: chosen.value });
    if (option) onChange((current) => withFields(current, { phaseId: option.value }));
  }

  return (
    <Section title="Phase">
      <PickerField label="Phase" icon="folder" text={chosen.label} onPress={choose} />
    </Section>
  );
}
