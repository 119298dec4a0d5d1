import { useState } from 'react';

import { ROLES, ROLE_NAMES, sampleOf } from '@/components/import/columnNames';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { quoted } from '@/formats/import/text';
import { useAsk } from '@/hooks/feedback/useAsk';
import type { ColumnRoles, SheetColumn } from '@/types/import.types';
import { countText } from '@/utils/countText';

const FIRST_COLUMNS = 4;
const COLUMNS_A_PAGE = 50;
const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role] }));

interface LeftOutProps {
  columns: SheetColumn[];
  /** The kinds of data that a project cannot hold. */
  kinds: string[];
  onChange(roles: Partial<ColumnRoles>): void;
}

/** What an import leaves behind. A tap on a column lets the user say what it holds. */
export function LeftOut({ columns, kinds, onChange }: LeftOutProps) {
  const ask = useAsk();
  const [shownCount, setShownCount] = useState(FIRST_COLUMNS);

  async function chooseRole({ header, index }: SheetColumn) {
    const role = await ask('Choose', {
      title: `Use ${quoted(header)} as`,
      options: ROLE_OPTIONS,
      chosen: null,
    });
    if (role?.value) onChange({ [role.value]: index });
  }

  if (columns.length + kinds.length === 0) return null;
  return (
    <Section title="Left out">
      {columns.length > 0 && (
        <Panel isFlush>
          {columns.slice(0, shownCount).map((column) => (
            <MenuRow
              key={column.index}
              label={quoted(column.header)}
              detail={sampleOf(column)}
              leadsOn
              onPress={() => void chooseRole(column)}
            />
          ))}
          {columns.length > shownCount && (
            <ActionButton
              look="text"
              label={`and ${countText(columns.length - shownCount, 'more column')}`}
              onPress={() => setShownCount(shownCount + COLUMNS_A_PAGE)}
            />
          )}
        </Panel>
      )}
      {kinds.length > 0 && (
        <Panel>
          <Label kind="caption">{kinds.join(' · ')}</Label>
        </Panel>
      )}
    </Section>
  );
}
