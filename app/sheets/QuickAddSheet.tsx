import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { DayField } from '@/components/ui/DayField';
import { fill } from '@/components/ui/Line';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { PLAN_LIMITS } from '@/constants/limits';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useDateText';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { listProblem, namesIn, quickAdd } from '@/planning/edits/quickAdd';
import { placementAtEnd } from '@/planning/newTasks';
import { afterPaint } from '@/utils/afterPaint';
import { countText } from '@/utils/countText';

export function QuickAddSheet({ route }: ScreenProps<'QuickAdd'>) {
  const project = useProject();
  const { edit } = useEditing(project.id);
  const today = useToday();
  const [text, setText] = useState('');
  const [placement, setPlacement] = useState(() =>
    placementAtEnd(project, today, route.params.phaseId),
  );
  const [duration, setDuration] = useState(1);
  const [isLinked, setLinked] = useState(false);
  const names = namesIn(text);
  const problem = listProblem(names);
  const leave = useDiscardGuard(names.length > 0);
  const phase = project.phases.find(({ id }) => id === placement.phaseId);
  const count = names.length > 0 ? countText(names.length, 'task') : 'tasks';

  async function add() {
    await afterPaint();
    edit(quickAdd(names, { placement, duration, isLinked }), `Added ${count}`, leave);
  }

  return (
    <Sheet
      title="Quick add"
      subtitle={phase && `To ${phase.name}`}
      footer={
        <ActionButton
          label={`Add ${count}`}
          disabled={names.length === 0 || problem !== null}
          onPress={add}
          style={fill}
        />
      }
    >
      <TextField
        label="Task names"
        placeholder="Task names, one a line"
        multiline
        autoFocus
        value={text}
        error={problem}
        onChangeText={setText}
      />
      <Section title="The first starts">
        <DayField
          label="Start"
          value={placement.start}
          onChange={(start) => setPlacement({ ...placement, start })}
        />
      </Section>
      <Section title="Days each">
        <Stepper
          label="Days each"
          min={1}
          max={PLAN_LIMITS.typedDays}
          value={duration}
          onChange={setDuration}
        />
      </Section>
      <SwitchRow
        label="Link in order"
        detail="A delay in one pushes the rest"
        feature="dependencies"
        value={isLinked}
        onChange={setLinked}
      />
    </Sheet>
  );
}
