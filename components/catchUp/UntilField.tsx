import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayPicker } from '@/components/ui/DayPicker';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { useDateText } from '@/hooks/useDateText';
import { addWorkingDays } from '@/planning/dates/calendar';
import type { Day, WorkCalendar } from '@/types/calendar.types';

interface UntilFieldProps {
  taskName: string;
  calendar: WorkCalendar;
  value: Day;
  min: Day;
  onChange(day: Day): void;
}

/** A task's new end, stepped by working days or picked. */
export function UntilField({ taskName, calendar, value, min, onChange }: UntilFieldProps) {
  const field = useFieldStyles();
  const text = `Until ${useDateText().day(value)}`;
  const [isOpen, setOpen] = useState(false);
  const choose = (day: Day) => onChange(Math.max(min, day));

  return (
    <>
      <View style={[field.box, isOpen && field.active, styles.box]}>
        <GlyphButton
          icon="subtract"
          label={`${taskName}, one day less`}
          disabled={value <= min}
          onPress={() => choose(addWorkingDays(calendar, value, -1))}
        />
        <Tappable
          aria-label={text}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.date}
        >
          <Label kind="strong">{text}</Label>
        </Tappable>
        <GlyphButton
          icon="add"
          label={`${taskName}, one day more`}
          onPress={() => choose(addWorkingDays(calendar, value, 1))}
        />
      </View>
      {isOpen && (
        <DayPicker label="Until" value={value} onPick={choose} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  date: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
