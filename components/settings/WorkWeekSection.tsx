import { ActionButton } from '@/components/ui/ActionButton';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { Line } from '@/components/ui/Line';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACE } from '@/constants/theme';
import { useSay } from '@/hooks/feedback/useSay';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/project/useSettings';
import { useGate } from '@/hooks/tiers/useTier';
import { useDateText } from '@/hooks/useDateText';
import { startOfWeek, weekdayOf } from '@/planning/dates/days';
import { isOffWorkingDays, moveOntoWorkingDays } from '@/planning/edits/calendarChange';
import type { Weekday } from '@/types/calendar.types';
import { countText } from '@/utils/countText';

export function WorkWeekSection() {
  const project = useProject();
  const { settings, change } = useSettings();
  const { edit } = useEditing(project.id);
  const say = useSay();
  const calendar = useCalendar(settings);
  const dates = useDateText();
  const gate = useGate();
  const onDaysOffCount = project.tasks.filter((task) => isOffWorkingDays(task, calendar)).length;
  const oneWeek = Array.from(
    { length: 7 },
    (_, offset) => startOfWeek(0, settings.weekStart) + offset,
  );

  function toggle(weekday: Weekday) {
    const weekend = new Set(settings.weekendDays);
    const isAdded = !weekend.delete(weekday);
    if (isAdded) weekend.add(weekday);
    if (weekend.size === oneWeek.length) return say('A week needs at least one working day.');
    gate(isAdded ? 'workingDays' : undefined, () => change({ weekendDays: [...weekend].sort() }));
  }

  return (
    <>
      <SwitchRow
        label="Working days only"
        detail="Durations skip weekends and holidays"
        feature="workingDays"
        value={settings.workingDaysOnly}
        onChange={(workingDaysOnly) => change({ workingDaysOnly })}
      />
      {onDaysOffCount > 0 && (
        <ActionButton
          look="dashed"
          label={`Move ${countText(onDaysOffCount, 'task')} onto working days`}
          onPress={() => edit(moveOntoWorkingDays, `Moved ${countText(onDaysOffCount, 'task')}`)}
        />
      )}
      <Section title="Weekend" feature="workingDays">
        <Line wraps gap={SPACE.xs}>
          {oneWeek.map((day) => (
            <ChoicePill
              key={day}
              isRound
              label={dates.weekdayShort(day)}
              isChosen={settings.weekendDays.includes(weekdayOf(day))}
              onPress={() => toggle(weekdayOf(day))}
            />
          ))}
        </Line>
      </Section>
    </>
  );
}
