import { useState } from 'react';

import { DayPicker } from '@/components/ui/DayPicker';
import { PickerField } from '@/components/ui/PickerField';
import { useDateText } from '@/hooks/useDateText';
import type { Day } from '@/types/calendar.types';

interface DayFieldProps {
  label: string;
  value: Day;
  onChange(day: Day): void;
}

export function DayField({ label, value, onChange }: DayFieldProps) {
  const dates = useDateText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={dates.day(value)}
        isOpen={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <DayPicker label={label} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
