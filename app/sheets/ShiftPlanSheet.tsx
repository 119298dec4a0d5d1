import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { DayField } from '@/components/ui/DayField';
import { fill } from '@/components/ui/Line';
import { Pair } from '@/components/ui/Pair';
import { PillToggle } from '@/components/ui/PillToggle';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PLAN_LIMITS } from '@/constants/limits';
import { SIZE } from '@/constants/theme';
import { useClose } from '@/hooks/useAppNavigation';
import { useCalendar, useHolidayRequest } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useDateText';
import { useEditing } from '@/hooks/useEditing';
import { useProject } from '@/hooks/useProject';
import { addWorkingDays, workingDaysUntil } from '@/planning/calendar';
import { overallSpan } from '@/planning/days';
import { shiftTasks } from '@/planning/edits/shift';
import type { Task } from '@/types/records.types';
import { afterPaint } from '@/utils/afterPaint';
import { countText } from '@/utils/countText';

const SCOPES = [
  { value: false, label: 'Unfinished' },
  { value: true, label: 'All tasks' },
];

const DIRECTIONS = [
  { value: -1, label: 'Earlier' },
  { value: 1, label: 'Later' },
];

export function ShiftPlanSheet() {
  const { id, tasks, settings } = useProject();
  const { edit } = useEditing(id);
  const calendar = useCalendar(settings);
  const today = useToday();
  const close = useClose();
  const [movesDone, setMovesDone] = useState(false);
  const [movesFixed, setMovesFixed] = useState(false);
  const [days, setDays] = useState(calendar.workedPlaces.length);

  const isChosen = (task: Task) => (movesDone || !task.done) && (movesFixed || !task.isFixed);
  const chosen = tasks.filter(isChosen);
  const span = overallSpan(chosen) ?? { start: today, end: today };
  const shifted = {
    start: addWorkingDays(calendar, span.start, days),
    end: addWorkingDays(calendar, span.end, days),
  };
  const direction = days < 0 ? -1 : 1;
  const count = countText(chosen.length, 'task');
  useHolidayRequest(settings, shifted);

  async function shift() {
    await afterPaint();
    if (edit(shiftTasks(isChosen, days), `Moved ${count}`)) close();
  }

  return (
    <Sheet
      title="Shift the plan"
      footer={
        <ActionButton
          label={`Move ${count}`}
          disabled={chosen.length === 0 || days === 0}
          onPress={shift}
          style={fill}
        />
      }
    >
      <PillToggle
        label="Tasks to move"
        options={SCOPES}
        value={movesDone}
        onChange={setMovesDone}
      />
      <Section title={settings.workingDaysOnly ? 'By working days' : 'By days'}>
        <Pair>
          <Stepper
            label="Days"
            min={1}
            max={PLAN_LIMITS.typedDays}
            value={Math.abs(days)}
            onChange={(size) => setDays(size * direction)}
          />
          <PillToggle
            label="Direction"
            options={DIRECTIONS}
            value={direction}
            onChange={(sign) => setDays(Math.abs(days) * sign)}
            style={{ minHeight: SIZE.field }}
          />
        </Pair>
      </Section>
      <Section title="Or to a new start">
        <DayField
          label="New start"
          value={shifted.start}
          onChange={(day) => setDays(workingDaysUntil(calendar, span.start, day))}
        />
      </Section>
      {tasks.some((task) => task.isFixed) && (
        <SwitchRow label="Move fixed dates too" value={movesFixed} onChange={setMovesFixed} />
      )}
    </Sheet>
  );
}
