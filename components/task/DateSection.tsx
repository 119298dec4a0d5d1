import { useState } from 'react';

import { DayPicker } from '@/components/ui/DayPicker';
import { FieldError } from '@/components/ui/FieldError';
import { Pair } from '@/components/ui/Pair';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PLAN_LIMITS } from '@/constants/limits';
import { useCalendar } from '@/hooks/useCalendar';
import { useDateText } from '@/hooks/useDateText';
import type { DraftProps } from '@/hooks/useTaskDraft';
import { durationOf } from '@/planning/calendar';
import { withDuration, withFields, withStart } from '@/planning/taskDraft';
import type { Day } from '@/types/calendar.types';

const LABELS = { start: 'Start', end: 'End' };

/** "Milestone" beside the widest switch, which is iOS's. */
const SWITCH_ROW_WIDTH = 170;

type Edge = keyof typeof LABELS;

interface DateSectionProps extends DraftProps {
  endProblem: string | null;
}

export function DateSection({ project, draft: { task }, onChange, endProblem }: DateSectionProps) {
  const dates = useDateText();
  const calendar = useCalendar(project.settings);
  const [openEdge, setOpenEdge] = useState<Edge | null>(null);
  const [durationAsBar, setDurationAsBar] = useState(1);
  const duration = Math.max(1, durationOf(calendar, task));

  function pick(day: Day) {
    onChange((draft) =>
      openEdge === 'start' ? withStart(draft, day, calendar) : withFields(draft, { end: day }),
    );
  }

  function setMilestone(isMilestone: boolean) {
    setOpenEdge(null);
    if (isMilestone) setDurationAsBar(duration);
    onChange((draft) => {
      const switched = withFields(draft, { isMilestone, end: draft.task.start });
      return isMilestone ? switched : withDuration(switched, durationAsBar, calendar);
    });
  }

  const field = (edge: Edge) => (
    <Section title={LABELS[edge]}>
      <PickerField
        label={LABELS[edge]}
        text={dates.day(task[edge])}
        isOpen={openEdge === edge}
        isInvalid={edge === 'end' && endProblem !== null}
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
      <FieldError message={endProblem} />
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
          <Section title={project.settings.workingDaysOnly ? 'Working days' : 'Days'}>
            <Stepper
              label="Duration"
              min={1}
              max={PLAN_LIMITS.typedDays}
              value={duration}
              onChange={(days) => onChange((draft) => withDuration(draft, days, calendar))}
            />
          </Section>
        )}
      </Pair>
    </>
  );
}
