import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AddRow } from '@/components/ui/AddRow';
import { DayField } from '@/components/ui/DayField';
import { FieldError } from '@/components/ui/FieldError';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SPACE } from '@/constants/theme';
import { useSettings } from '@/hooks/project/useSettings';
import { useDateText, useToday } from '@/hooks/useDateText';
import { ALLOWED_DAYS, runsOf } from '@/planning/dates/days';
import type { Day, Span } from '@/types/calendar.types';
import { countText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

const LONGEST_BREAK = 120;

export function DaysOffSection() {
  const { settings, change } = useSettings();
  const dates = useDateText();
  const today = useToday();
  const [first, setFirst] = useState<Day | null>(null);
  const [length, setLength] = useState(1);
  const [problem, setProblem] = useState<string | null>(null);

  function add(start: Day) {
    const added = Array.from({ length }, (_, offset) => Math.min(start + offset, ALLOWED_DAYS.end));
    change({
      extraDaysOff: [...new Set([...settings.extraDaysOff, ...added])].sort((a, b) => a - b),
    });
    setFirst(null);
  }

  function remove({ start, end }: Span) {
    change({ extraDaysOff: settings.extraDaysOff.filter((day) => day < start || day > end) });
  }

  return (
    <Section title="Extra days off">
      <Panel isFlush>
        {runsOf(settings.extraDaysOff).map((run) => (
          <Line key={run.start} style={styles.run}>
            <Label kind="strong" style={fill}>
              {spanText(run, dates.day)}
            </Label>
            <GlyphButton
              icon="close"
              label={`Remove ${spanText(run, dates.day)}`}
              onPress={() => remove(run)}
            />
          </Line>
        ))}
        {first === null ? (
          <AddRow label="Add days off" feature="workingDays" onPress={() => setFirst(today)} />
        ) : (
          <View style={styles.form}>
            <Section title="First day off">
              <DayField label="First day off" value={first} onChange={setFirst} />
            </Section>
            <Section title="Days off">
              <Stepper
                label="Days off"
                min={1}
                max={LONGEST_BREAK}
                value={length}
                onChange={setLength}
                onProblem={setProblem}
              />
              <FieldError message={problem} />
              {length > 1 && !problem && (
                <Label aria-live="polite" kind="caption" ink="muted">
                  {`The last day off is ${dates.day(first + length - 1)}.`}
                </Label>
              )}
            </Section>
            <Line>
              <ActionButton look="plain" label="Cancel" onPress={() => setFirst(null)} />
              <ActionButton
                label={`Add ${countText(length, 'day')} off`}
                disabled={problem !== null}
                onPress={() => add(first)}
                style={fill}
              />
            </Line>
          </View>
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  run: { paddingLeft: SPACE.inset },
  form: { padding: SPACE.inset, gap: SPACE.cards },
});
