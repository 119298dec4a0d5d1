import { PillToggle } from '@/components/ui/PillToggle';

const PERIODS = [
  { value: 1, label: 'This week' },
  { value: 4, label: '4 weeks' },
  { value: undefined, label: 'Whole plan' },
];

interface PeriodToggleProps {
  /** Undefined for the whole plan. */
  weeks: number | undefined;
  onChange(weeks: number | undefined): void;
}

export function PeriodToggle({ weeks, onChange }: PeriodToggleProps) {
  return <PillToggle label="Period" options={PERIODS} value={weeks} onChange={onChange} />;
}
