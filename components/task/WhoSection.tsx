import { useState } from 'react';

import { AddRow } from '@/components/ui/AddRow';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { useAsk } from '@/hooks/feedback/useAsk';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { useGate } from '@/hooks/tiers/useTier';
import { withFields } from '@/planning/editor/taskDraft';
import { withPeopleChange } from '@/planning/edits/people';
import { distinctPeople, includesPerson, peopleOn } from '@/planning/people/names';
import type { PeopleChange } from '@/types/people.types';

/** A project with more people than this shows only the task's own, and the rest in a sheet. */
const MOST_OFFERED = 6;

export function WhoSection({ project, draft, onChange }: DraftProps) {
  const ask = useAsk();
  const gate = useGate();
  const { people } = draft.task;
  const [saved] = useState(people);
  const inProject = peopleOn(project.tasks);
  const offered = distinctPeople([
    ...(inProject.length > MOST_OFFERED ? saved : inProject),
    ...people,
  ]);

  function apply(change: PeopleChange) {
    onChange((current) =>
      withFields(current, { people: withPeopleChange(current.task.people, change) }),
    );
  }

  function toggle(name: string) {
    if (includesPerson(people, name)) return apply({ added: [], removed: [name] });
    const feature = includesPerson(saved, name) ? undefined : 'people';
    gate(feature, () => apply({ added: [name], removed: [] }));
  }

  async function choose() {
    const change = await ask('Who', { onAll: people, onSome: [] });
    if (change) apply(change);
  }

  if (offered.length === 0) {
    return (
      <Section title="Who">
        <Panel isFlush>
          <AddRow label="Add person" feature="people" onPress={() => void choose()} />
        </Panel>
      </Section>
    );
  }
  return (
    <Section title="Who" feature="people">
      <Line wraps>
        {offered.map((name) => (
          <ChoicePill
            key={name}
            label={name}
            isChosen={includesPerson(people, name)}
            onPress={() => toggle(name)}
          />
        ))}
        <GlyphButton
          icon="add"
          label="Add person"
          ink="action"
          onPress={() => gate('people', choose)}
        />
      </Line>
    </Section>
  );
}
