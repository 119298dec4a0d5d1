import { useState } from 'react';

import { DayPicker } from '@/components/ui/DayPicker';
import { Pair } from '@/components/ui/Pair';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { useDateText } from '@/hooks/useDateText';
import type { Day, Span } from '@/types/calendar.types';

interface TemplateDateFieldsProps {
  span: Span;
  endLabel: string;
  onPick(edge: keyof Span, day: Day): void;
}

/** The picker opens under both fields, since a calendar needs the whole width. */
export function TemplateDateFields({ span, endLabel, onPick }: TemplateDateFieldsProps) {
  const dates = useDateText();
  const [openEdge, setOpenEdge] = useState<keyof Span | null>(null);
  const labels = { start: 'Start date', end: endLabel };

  const field = (edge: keyof Span) => (
    <Section title={labels[edge]}>
      <PickerField
        label={labels[edge]}
        text={dates.day(span[edge])}
        isOpen={openEdge === edge}
        onPress={() => setOpenEdge(openEdge === edge ? null : edge)}
      />
    </Section>
  );

  return (
    <>
      <Pair>
        {field('start')}
        {field('end')}
      </Pair>
      {openEdge && (
        <DayPicker
          key={openEdge}
          label={labels[openEdge]}
          value={span[openEdge]}
          onPick={(day) => onPick(openEdge, day)}
          onClose={() => setOpenEdge(null)}
        />
      )}
    </>
  );
}
