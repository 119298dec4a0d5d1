import { useState } from 'react';
import { Platform } from 'react-native';

import { DateOptions } from '@/components/task/DateOptions';
import { DayPicker } from '@/components/ui/DayPicker';
import { FieldError } from '@/components/ui/FieldError';
import { Label } from '@/components/ui/Label';
import { Pair } from '@/components/ui/Pair';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PLAN_LIMITS } from '@/constants/limits';
import { useCalendar } from '@/hooks/project/useCalendar';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { useDateText } from '@/hooks/useDateText';
import { durationOf, taskCalendar } from '@/planning/dates/calendar';
import { daysIn, readDuration } from '@/planning/dates/durations';
import {
  withDuration,
  withFields,
  withRunsOnDaysOff,
  withStart,
  type TaskDraft,
} from '@/planning/editor/taskDraft';
import type { Day } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';

const LABELS = { start: 'Start', end: 'End' };

/** Room for the word "Milestone" beside the widest switch, which is iOS's. */
const SWITCH_ROW_WIDTH = 170;

/** For typing `2w`. On Android, only the keyboard for visible passwords shows digits with letters. */
const DIGITS_AND_LETTERS = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

const DURATION_ADVICE = 'For weeks or months, type 2w or 3m.';

type Edge = keyof typeof LABELS;

interface DateSectionProps extends DraftProps {
  heldBy: Task | undefined;
  problems: Record<'end' | 'duration', string | null>;
  onDurationProblem(problem: string | null): void;
}

export function DateSection({
  project,
  draft: { task },
  onChange,
  heldBy,
  problems,
  onDurationProblem,
}: DateSectionProps) {
  const dates = useDateText();
  const calendar = useCalendar(project.settings);
  const [openEdge, setOpenEdge] = useState<Edge | null>(null);
  const [durationBeforeMilestone, setDurationBeforeMilestone] = useState(1);
  // Picking a day off turns "Runs on days off" on. Picking a working day puts it back to this.
  const [choseDaysOff, setChoseDaysOff] = useState(task.runsOnDaysOff);
  const { workingDaysOnly } = project.settings;
  const ownCalendar = taskCalendar(calendar, task);
  const countedDays = durationOf(ownCalendar, task);
  const duration = Math.max(1, countedDays);

  /** Changes the dates that are shown, which a predecessor may have made later than those entered. */
  function changeDates(change: (draft: TaskDraft) => TaskDraft) {
    onChange((draft) => change(withFields(draft, { start: task.start, end: task.end })));
  }

  function pick(day: Day) {
    changeDates((draft) =>
      openEdge === 'start'
        ? withStart(withRunsOnDaysOff(draft, choseDaysOff, calendar), day, calendar)
        : withFields(draft, { end: day }),
    );
  }

  function setMilestone(isMilestone: boolean) {
    setOpenEdge(null);
    if (isMilestone) setDurationBeforeMilestone(duration);
    changeDates((draft) => {
      const switched = withFields(draft, { isMilestone, end: draft.task.start });
      return isMilestone ? switched : withDuration(switched, durationBeforeMilestone, calendar);
    });
  }

  function setRunsOnDaysOff(runsOnDaysOff: boolean) {
    setChoseDaysOff(runsOnDaysOff);
    onChange((draft) => withRunsOnDaysOff(draft, runsOnDaysOff, calendar));
  }

  function readDays(text: string) {
    const typed = readDuration(text);
    return typed && daysIn(typed, ownCalendar, task.start);
  }

  const field = (edge: Edge) => (
    <Section title={LABELS[edge]}>
      <PickerField
        label={LABELS[edge]}
        text={dates.day(task[edge])}
        isOpen={openEdge === edge}
        isInvalid={edge === 'end' && problems.end !== null}
        onPress={() => setOpenEdge(openEdge === edge ? null : edge)}
      />
    </Section>
  );

  return (
    <>
      <Pair>
        {field('start')}
        {!task.isMilestone && field('end')}
      </Pair>
      <FieldError message={problems.end} />
      {heldBy && (
        <Label aria-live="polite" kind="caption" ink="muted">
          {`It cannot start sooner, because it waits for “${heldBy.name}”.`}
        </Label>
      )}
      {openEdge && (
        <DayPicker
          key={openEdge}
          label={`${LABELS[openEdge]} date`}
          value={task[openEdge]}
          onPick={pick}
          onClose={() => setOpenEdge(null)}
        />
      )}
      <Pair narrowest={SWITCH_ROW_WIDTH}>
        <SwitchRow label="Milestone" value={task.isMilestone} onChange={setMilestone} />
        {!task.isMilestone && (
          <Section title={workingDaysOnly && !task.runsOnDaysOff ? 'Working days' : 'Days'}>
            <Stepper
              label="Duration"
              min={1}
              max={PLAN_LIMITS.typedDays}
              value={duration}
              notation={{ read: readDays, keyboard: DIGITS_AND_LETTERS, advice: DURATION_ADVICE }}
              onChange={(days) => changeDates((draft) => withDuration(draft, days, calendar))}
              onProblem={onDurationProblem}
            />
          </Section>
        )}
      </Pair>
      <FieldError message={problems.duration} />
      <DateOptions
        task={task}
        hasDaysOff={workingDaysOnly}
        onFix={(isFixed) => onChange((draft) => withFields(draft, { isFixed }))}
        onRunOnDaysOff={setRunsOnDaysOff}
      />
    </>
  );
}
