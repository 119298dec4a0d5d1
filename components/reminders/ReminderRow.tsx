import { useState } from 'react';

import { ChoicePill } from '@/components/ui/ChoicePill';
import { DayField } from '@/components/ui/DayField';
import { Line } from '@/components/ui/Line';
import { PickerField } from '@/components/ui/PickerField';
import { UnfoldingRow } from '@/components/ui/UnfoldingRow';
import { REMINDER_KINDS, REMINDER_NAMES } from '@/constants/reminders';
import { useServices } from '@/hooks/useApp';
import { useDateText } from '@/hooks/useDateText';
import { clockTime } from '@/planning/dates/days';
import { fireTime, isSchedulable, reminderDay } from '@/planning/reminders';
import type { Reminder, Task } from '@/types/records.types';

interface ReminderRowProps {
  task: Task;
  reminder: Reminder;
  isOpen: boolean;
  onToggle(): void;
  onChange(fields: Partial<Reminder>): void;
  onRemove(): void;
}

export function ReminderRow({ task, reminder, onChange, ...row }: ReminderRowProps) {
  const { device, MomentPicker } = useServices();
  const dates = useDateText();
  const [isPickingTime, setPickingTime] = useState(false);
  const day = reminderDay(task, reminder);
  const fireAt = fireTime(task, reminder);
  const time = dates.time(reminder.time);

  function detail() {
    if (task.done) return 'Silent, because the task is done';
    const when = `${dates.day(day)} at ${time}`;
    return isSchedulable(fireAt, device.now()) ? when : `${when} has passed`;
  }

  return (
    <UnfoldingRow icon="bell" title={REMINDER_NAMES[reminder.kind]} detail={detail()} {...row}>
      <Line wraps role="radiogroup" aria-label="When">
        {REMINDER_KINDS.map((kind) => (
          <ChoicePill
            key={kind}
            role="radio"
            label={REMINDER_NAMES[kind]}
            isChosen={kind === reminder.kind}
            onPress={() =>
              onChange({ kind, customOffsetDays: kind === 'custom' ? day - task.start : 0 })
            }
          />
        ))}
      </Line>
      {reminder.kind === 'custom' && (
        <DayField
          label="Reminder date"
          value={day}
          onChange={(picked) => onChange({ customOffsetDays: picked - task.start })}
        />
      )}
      <PickerField
        label="Time"
        icon="clock"
        text={time}
        isOpen={isPickingTime}
        onPress={() => setPickingTime(!isPickingTime)}
      />
      {isPickingTime && (
        <MomentPicker
          mode="time"
          label="Time"
          value={new Date(fireAt)}
          onPick={(moment) => onChange({ time: clockTime(moment) })}
          onClose={() => setPickingTime(false)}
        />
      )}
    </UnfoldingRow>
  );
}
