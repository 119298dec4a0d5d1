import { useState } from 'react';
import { Platform } from 'react-native';

import { ScheduleNote } from '@/components/task/ScheduleNote';
import { ActionButton } from '@/components/ui/ActionButton';
import { AddRow } from '@/components/ui/AddRow';
import { FieldError } from '@/components/ui/FieldError';
import { Label } from '@/components/ui/Label';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { UnfoldingRow } from '@/components/ui/UnfoldingRow';
import { PLAN_LIMITS } from '@/constants/limits';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useCalendar } from '@/hooks/project/useCalendar';
import type { DraftProps } from '@/hooks/tasks/useTaskDraft';
import { useServices } from '@/hooks/useApp';
import { useDateText, useToday } from '@/hooks/useDateText';
import { gapFields, gapOf } from '@/planning/dependencies/gaps';
import { decidingPredecessor, isPushable, landingFrom } from '@/planning/dependencies/pushing';
import { withStart } from '@/planning/editor/taskDraft';
import { blankDependency, byId, patchRecord } from '@/planning/records';
import type { Dependency } from '@/types/records.types';
import { gapText } from '@/utils/countText';

const SIGNED_DAYS = {
  read: (text: string) => (/^[+-]?\d+$/.test(text) ? Number(text) : null),
  // The number pads of iOS have no minus sign.
  keyboard: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  advice: 'For an overlap of 2 days, type -2.',
} as const;

interface PredecessorSectionProps extends DraftProps {
  /** Whether a predecessor makes the task start later than was entered. */
  isHeld: boolean;
  gapProblem: string | null;
  onGapProblem(problem: string | null): void;
}

export function PredecessorSection({
  project,
  draft,
  onChange,
  isHeld,
  gapProblem,
  onGapProblem,
}: PredecessorSectionProps) {
  const { newId } = useServices().device;
  const ask = useAsk();
  const calendar = useCalendar(project.settings);
  const dates = useDateText();
  const today = useToday();
  const [openId, setOpenId] = useState<string | null>(null);
  const [hasChanged, setChanged] = useState(false);
  const { task, dependencies } = draft;
  const describeGap = (gap: number) => gapText(gap, project.settings.workingDaysOnly);

  // A dependency never pulls by itself, so one that was just added or eased would seem to do nothing.
  const allowed = decidingPredecessor({ ...project, dependencies }, task.id, calendar)?.earliest;
  const earliest = landingFrom(calendar, task, Math.max(allowed ?? task.start, today)).start;
  const canStartSooner =
    (hasChanged || openId !== null) && isPushable(task) && earliest < task.start;

  function change(rewrite: (list: Dependency[]) => Dependency[]) {
    setChanged(true);
    onChange((current) => ({ ...current, dependencies: rewrite(current.dependencies) }));
  }

  async function add() {
    const fromTaskId = await ask('PickPredecessor', {
      projectId: project.id,
      taskId: task.id,
      predecessorIds: dependencies.map((dependency) => dependency.fromTaskId),
    });
    if (!fromTaskId) return;
    const added = blankDependency(newId(), fromTaskId, task.id);
    change((list) => [...list, added]);
  }

  return (
    <Section title="Starts after">
      <Panel isFlush>
        {dependencies.map(({ id, fromTaskId, ...dependency }) => (
          <UnfoldingRow
            key={id}
            icon="dependency"
            title={byId(project.tasks).get(fromTaskId)?.name ?? 'A deleted task'}
            detail={describeGap(gapOf(dependency))}
            isOpen={openId === id}
            onToggle={() => setOpenId(openId === id ? null : id)}
            onRemove={() => change((list) => list.filter((each) => each.id !== id))}
          >
            <Stepper
              label="Gap"
              min={-PLAN_LIMITS.lagDays}
              max={PLAN_LIMITS.lagDays}
              value={gapOf(dependency)}
              describe={describeGap}
              notation={SIGNED_DAYS}
              onChange={(gap) =>
                change((list) => patchRecord<Dependency>(list, id, gapFields(gap)))
              }
              onProblem={onGapProblem}
            />
            <FieldError message={gapProblem} />
          </UnfoldingRow>
        ))}
        <AddRow label="Add dependency" feature="dependencies" onPress={() => void add()} />
      </Panel>
      {isHeld && (
        <Label kind="control" ink="muted">{`Now starts on ${dates.day(task.start)}`}</Label>
      )}
      {canStartSooner && (
        <ActionButton
          look="small"
          icon="pullIn"
          label={`Start sooner, on ${dates.day(earliest)}`}
          onPress={() => onChange((current) => withStart(current, earliest, calendar))}
        />
      )}
      <ScheduleNote project={project} draft={draft} />
    </Section>
  );
}
