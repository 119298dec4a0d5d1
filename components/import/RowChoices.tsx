import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { MenuRow } from '@/components/ui/MenuRow';
import type { ImportChoices, RowChoice } from '@/types/import.types';

/** Every row shown has views, so a long plan is paged through. */
const ROWS_A_PAGE = 50;

interface RowChoicesProps {
  rows: RowChoice[];
  chosen: ImportChoices['rows'];
  onChange(chosen: ImportChoices['rows']): void;
}

export function RowChoices({ rows, chosen, onChange }: RowChoicesProps) {
  const [wantedFirst, setFirst] = useState(0);
  const first = wantedFirst < rows.length ? wantedFirst : 0;
  const end = first + ROWS_A_PAGE;

  return (
    <>
      {rows.slice(first, end).map(({ number, name, isIncluded }, place) => {
        const isChosen = chosen?.[number] ?? isIncluded;
        return (
          <MenuRow
            key={first + place}
            role="checkbox"
            label={name}
            detail={`Row ${number}`}
            isChosen={isChosen}
            onPress={() => onChange({ ...chosen, [number]: !isChosen })}
          />
        );
      })}
      {first > 0 && (
        <ActionButton
          look="text"
          label="Earlier rows"
          onPress={() => setFirst(first - ROWS_A_PAGE)}
        />
      )}
      {end < rows.length && (
        <ActionButton look="text" label="Later rows" onPress={() => setFirst(end)} />
      )}
    </>
  );
}
