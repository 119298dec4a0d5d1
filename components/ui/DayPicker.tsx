import { useServices } from '@/hooks/useApp';
import { localDay, localMoment } from '@/planning/dates/days';
import type { Day } from '@/types/calendar.types';

interface DayPickerProps {
  label: string;
  value: Day;
  onPick(day: Day): void;
  onClose(): void;
}

/** The system's date picker, open for as long as it is mounted. */
export function DayPicker({ label, value, onPick, onClose }: DayPickerProps) {
  const { MomentPicker } = useServices();
  return (
    <MomentPicker
      mode="date"
      label={label}
      value={localMoment(value)}
      onPick={(moment) => onPick(localDay(moment))}
      onClose={onClose}
    />
  );
}
