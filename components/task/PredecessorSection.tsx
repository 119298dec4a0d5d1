import { useState } from 'react';

import { ScheduleNote } from '@/components/task/ScheduleNote';
import { AddRow } from '@/components/ui/AddRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { UnfoldingRow } from '@/components/ui/UnfoldingRow';
import { PLAN_LIMITS } from '@/constants/limits';
import { useServices } from '@/hooks/useApp';
import { useAsk } from '@/hooks/useAsk';
import type { DraftProps } from '@/hooks/useTaskDraft';
import { blankLink, byId, patchRecord } from '@/planning/records';
import { withFields } from '@/planning/taskDraft';
import type { Dependency } from '@/types/records.types';
import { durationText } from '@/utils/countText';

export function PredecessorSection({ project, draft, onChange }: DraftProps) {
  const { newId } = useServices().device;
  const ask = useAsk();
  const [openId, setOpenId] = useState<string | null>(null);
  const { task, dependencies } = draft;
  const { workingDaysOnly } = project.settings;

  function change(rewrite: (links: Dependency[]) => Dependency[]) {
    onChange((current) => ({ ...current, dependencies: rewrite(current.dependencies) }));
  }

  async function add() {
    const linkedIds = dependencies.map((link) => link.fromTaskId);
    const fromTaskId = await ask('PickPredecessor', {
      projectId: project.id,
      taskId: task.id,
      linkedIds,
    });
    if (!fromTaskId) return;
    const link = blankLink(newId(), fromTaskId, task.id);
    change((links) => [...links, link]);
  }

  return (
    <Section title="Starts after">
      <Panel isFlush>
        {dependencies.map(({ id, fromTaskId, lagDays }) => (
          <UnfoldingRow
            key={id}
            icon="link"
            title={byId(project.tasks).get(fromTaskId)?.name ?? 'A deleted task'}
            detail={lagDays === 0 ? 'No gap' : `Gap of ${durationText(lagDays, workingDaysOnly)}`}
            isOpen={openId === id}
            onToggle={() => setOpenId(openId === id ? null : id)}
            onRemove={() => change((links) => links.filter((link) => link.id !== id))}
          >
            <Section title={workingDaysOnly ? 'Gap in working days' : 'Gap in days'}>
              <Stepper
                label="Gap"
                min={0}
                max={PLAN_LIMITS.lagDays}
                value={lagDays}
                onChange={(days) => change((links) => patchRecord(links, id, { lagDays: days }))}
              />
            </Section>
          </UnfoldingRow>
        ))}
        <AddRow label="Add dependency" feature="dependencies" onPress={() => void add()} />
      </Panel>
      <SwitchRow
        label="Fixed date"
        detail="Dependencies never move it"
        feature="fixedDates"
        value={task.isFixed}
        onChange={(isFixed) => onChange((current) => withFields(current, { isFixed }))}
      />
      <ScheduleNote project={project} task={task} />
    </Section>
  );
}
