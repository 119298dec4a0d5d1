import { useDeferredValue, useMemo, useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { DayField } from '@/components/ui/DayField';
import { FieldError } from '@/components/ui/FieldError';
import { fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { Pair } from '@/components/ui/Pair';
import { PillToggle } from '@/components/ui/PillToggle';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PLAN_LIMITS } from '@/constants/limits';
import { SIZE } from '@/constants/theme';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import { useClose, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { overallSpan } from '@/planning/dates/days';
import { forecastShift } from '@/planning/dependencies/shiftForecast';
import {
  shiftBetween,
  shiftOfDays,
  shiftTasksBy,
  shiftedSpan,
  type Shift,
} from '@/planning/edits/shift';
import { pickByIds } from '@/planning/records';
import type { Project } from '@/types/project.types';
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

interface Choices {
  shift: Shift;
  /** Null for the whole plan. */
  selectedIds: ReadonlySet<string> | null;
  movesDone: boolean;
  movesFixed: boolean;
}

function isChosenBy({ selectedIds, movesDone, movesFixed }: Choices) {
  return (task: Task) =>
    (!selectedIds || selectedIds.has(task.id)) &&
    (movesDone || !task.done) &&
    (movesFixed || !task.isFixed);
}

function useForecast(project: Project, latestChoices: Choices) {
  const { previewEdit } = useActions();
  const calendar = useCalendar(project.settings);
  // Trying a shift of thousands of tasks must not hold up typing.
  const choices = useDeferredValue(latestChoices);
  return useMemo(() => {
    const isChosen = isChosenBy(choices);
    const outcome = previewEdit(project, shiftTasksBy(isChosen, choices.shift));
    return {
      ...forecastShift(project.tasks.filter(isChosen), choices.shift, outcome, calendar),
      span: overallSpan(outcome.project.tasks),
    };
  }, [previewEdit, project, choices, calendar]);
}

/** Moves the whole plan, or the tasks ticked in Select. */
export function ShiftPlanSheet({ route }: ScreenProps<'ShiftPlan'>) {
  const { taskIds } = route.params;
  const project = useProject();
  const { id, settings } = project;
  const tasks = taskIds ? pickByIds(project.tasks, taskIds) : project.tasks;
  const { edit } = useEditing(id);
  const calendar = useCalendar(settings);
  const dates = useDateText();
  const today = useToday();
  const close = useClose();
  const { isShort } = useWindowLayout();
  const [problem, setProblem] = useState<string | null>(null);
  const [choices, setChoices] = useState<Choices>({
    shift: shiftOfDays(calendar, calendar.workedPlaces.length),
    selectedIds: taskIds ? new Set(taskIds) : null,
    movesDone: taskIds !== undefined,
    movesFixed: false,
  });
  const { movedCount, warnings, span } = useForecast(project, choices);

  const { shift } = choices;
  const chosen = tasks.filter(isChosenBy(choices));
  const start = overallSpan(chosen)?.start ?? today;
  const first = chosen.find((task) => task.start === start);
  const days = Math.abs(shift.workingDays);
  const direction = shift.calendarDays < 0 ? -1 : 1;
  const count = countText(movedCount, 'task');
  const choose = (changed: Partial<Choices>) => setChoices({ ...choices, ...changed });

  async function move() {
    await afterPaint();
    if (edit(shiftTasksBy(isChosenBy(choices), shift), `Moved ${count}`)) close();
  }

  return (
    <Sheet
      title={taskIds ? 'Move' : 'Shift the plan'}
      isTall={isShort}
      status={
        span &&
        !problem && (
          <Notice
            icon={warnings.length > 0 ? 'warning' : 'calendar'}
            tone={warnings.length > 0 ? 'warning' : 'action'}
            title={`The plan will end on ${dates.day(span.end)}`}
            detail={warnings.join(' ') || undefined}
          />
        )
      }
      footer={
        <ActionButton
          label={movedCount > 0 ? `Move ${count}` : 'Nothing would move'}
          disabled={movedCount === 0 || problem !== null}
          onPress={move}
          style={fill}
        />
      }
    >
      {(!taskIds || tasks.some((task) => task.done)) && (
        <PillToggle
          label="Tasks to move"
          options={SCOPES}
          value={choices.movesDone}
          onChange={(movesDone) => choose({ movesDone })}
        />
      )}
      <Section title={settings.workingDaysOnly ? 'By working days' : 'By days'}>
        <Pair>
          <Stepper
            label="Days"
            min={1}
            max={PLAN_LIMITS.typedDays}
            value={days}
            onChange={(size) => choose({ shift: shiftOfDays(calendar, size * direction) })}
            onProblem={setProblem}
          />
          <PillToggle
            label="Direction"
            options={DIRECTIONS}
            value={direction}
            onChange={(sign) => choose({ shift: shiftOfDays(calendar, days * sign) })}
            style={{ minHeight: SIZE.field }}
          />
        </Pair>
        <FieldError message={problem} />
      </Section>
      <Section title="Or to a new start">
        <DayField
          label="New start"
          value={first ? shiftedSpan(calendar, first, shift).start : today}
          onChange={(day) => choose({ shift: shiftBetween(calendar, start, day) })}
        />
      </Section>
      {tasks.some((task) => task.isFixed) && (
        <SwitchRow
          label="Move fixed dates too"
          value={choices.movesFixed}
          onChange={(movesFixed) => choose({ movesFixed })}
        />
      )}
    </Sheet>
  );
}
