import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAsk } from '@/hooks/feedback/useAsk';
import type { ColumnRole, ColumnRoles, SheetColumn } from '@/types/import.types';
import { cutToLength } from '@/utils/characters';

const ROLE_NAMES: Record<ColumnRole, string> = {
  name: 'Task name',
  start: 'Start',
  end: 'End',
  duration: 'Duration',
  progress: 'Progress',
  milestone: 'Milestone',
  phase: 'Phase',
  parent: 'Parent task',
  outline: 'Outline number',
  id: 'ID',
  predecessors: 'Predecessors',
  notes: 'Notes',
  people: 'People',
  colour: 'Colour',
  fixed: 'Fixed date',
  runsOnDaysOff: 'Runs on days off',
  baselineStart: 'Baseline start',
  baselineEnd: 'Baseline end',
  daysOff: 'Project days off',
};

const ROLES = Object.keys(ROLE_NAMES) as ColumnRole[];
const ALWAYS_SHOWN: ColumnRole[] = ['name', 'start', 'end'];
const NO_COLUMN = { value: null, label: 'No column' };
const LONGEST_SAMPLE = 60;

interface ColumnChoicesProps {
  columns: SheetColumn[];
  roles: ColumnRoles;
  onChange(roles: Partial<ColumnRoles>): void;
}

export function ColumnChoices({ columns, roles, onChange }: ColumnChoicesProps) {
  const ask = useAsk();
  const [showsAll, setShowsAll] = useState(false);
  const shown = ROLES.filter(
    (role) => showsAll || roles[role] !== null || ALWAYS_SHOWN.includes(role),
  );
  const options = columns.map(({ index, header, sample }) => ({
    value: String(index),
    label: header,
    detail: cutToLength(sample, LONGEST_SAMPLE),
  }));
  const optionFor = (role: ColumnRole) =>
    options.find(({ value }) => value === String(roles[role]));

  async function choose(role: ColumnRole) {
    const option = await ask('Choose', {
      title: ROLE_NAMES[role],
      options: [...options, NO_COLUMN],
      chosen: optionFor(role)?.value ?? null,
    });
    if (option) onChange({ [role]: option.value === null ? null : Number(option.value) });
  }

  return (
    <>
      {shown.map((role) => {
        const column = optionFor(role);
        return (
          <MenuRow
            key={role}
            label={ROLE_NAMES[role]}
            detail={column ? `From “${column.label}”` : NO_COLUMN.label}
            leadsOn
            onPress={() => void choose(role)}
          />
        );
      })}
      {shown.length < ROLES.length && (
        <ActionButton look="link" label="Use more columns" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
