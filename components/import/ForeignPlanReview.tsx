import { useEffect, useState } from 'react';

import { ColumnChoices } from '@/components/import/ColumnChoices';
import { PlanReview } from '@/components/import/PlanReview';
import { DayField } from '@/components/ui/DayField';
import { Label } from '@/components/ui/Label';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { previewPlan } from '@/formats/import/previewPlan';
import { useDateText, useToday } from '@/hooks/useDateText';
import type { DateOrder, ImportChoices, ParsedPlan } from '@/types/import.types';
import { afterPaint } from '@/utils/afterPaint';
import { countText } from '@/utils/countText';

const ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface ForeignPlanReviewProps {
  plan: ParsedPlan;
}

/** The preview of another tool's plan, with the questions that only the user can settle. */
export function ForeignPlanReview({ plan }: ForeignPlanReviewProps) {
  const dates = useDateText();
  const [choices, setChoices] = useState<ImportChoices>({ start: useToday() });
  // A long sheet takes a moment to read again, so a choice is shown before it is applied.
  const [applied, setApplied] = useState(choices);
  useEffect(() => void afterPaint().then(() => setApplied(choices)), [choices]);

  const {
    project,
    problem,
    notes,
    sheet,
    dateQuestion,
    usesStart,
    linksLeftOut,
    linksKeptByMoving,
  } = previewPlan(plan, applied);
  const sentences = notes.map(({ row, message }) =>
    row === null ? message : `Row ${row}: ${message}`,
  );
  const choose = (fields: Partial<ImportChoices>) =>
    setChoices((current) => ({ ...current, ...fields }));

  return (
    <PlanReview
      project={project}
      notes={sentences}
      problem={problem}
      isUpdating={applied !== choices}
      columns={
        sheet && (
          <ColumnChoices
            {...sheet}
            onChange={(roles) => choose({ roles: { ...choices.roles, ...roles } })}
          />
        )
      }
    >
      {dateQuestion && (
        <Section title={`Which date is ${dateQuestion.example}?`}>
          <Panel isFlush>
            {dateQuestion.options.map(({ order, day }) => (
              <MenuRow
                key={order}
                label={day === null ? 'Not a date' : dates.spoken(day)}
                detail={ORDER_NAMES[order]}
                isChosen={order === choices.dateOrder}
                onPress={() => choose({ dateOrder: order })}
              />
            ))}
          </Panel>
        </Section>
      )}
      {usesStart && (
        <Section title="Rows without dates start on">
          <DayField
            label="Start date"
            value={choices.start}
            onChange={(start) => choose({ start })}
          />
        </Section>
      )}
      {linksLeftOut + linksKeptByMoving > 0 && (
        <Section title="Links">
          {linksLeftOut > 0 && (
            <Label ink="muted">{`${countText(linksLeftOut, 'link')} left out, as listed below.`}</Label>
          )}
          {linksKeptByMoving > 0 && (
            <SwitchRow
              label={`Keep ${countText(linksKeptByMoving, 'link')} by moving tasks`}
              detail="Otherwise the dates stay as written"
              value={choices.movesTasks ?? false}
              onChange={(movesTasks) => choose({ movesTasks })}
            />
          )}
        </Section>
      )}
    </PlanReview>
  );
}
