import { useState } from 'react';

import { ROLES, ROLE_NAMES, sampleOf } from '@/components/import/columnNames';
import { ActionButton } from '@/components/ui/ActionButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAsk } from '@/hooks/feedback/useAsk';
import type { ColumnRole, ColumnRoles, SheetColumn } from '@/types/import.types';

const ALWAYS_SHOWN: ColumnRole[] = ['name', 'start', 'end'];
const NO_COLUMN = { value: null, label: 'No column' };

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
  const options = columns.map((column) => ({
    value: String(column.index),
    label: column.header,
    detail: sampleOf(column),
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
        <ActionButton look="text" label="Use more columns" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
