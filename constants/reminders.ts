import type { ReminderKind } from '@/types/records.types';

export const REMINDER_NAMES: Record<ReminderKind, string> = {
  start: 'On the start',
  dayBeforeStart: 'Day before start',
  end: 'On the end',
  dayBeforeEnd: 'Day before end',
  custom: 'Custom',
};

export const REMINDER_KINDS = Object.keys(REMINDER_NAMES) as ReminderKind[];

export const DEFAULT_REMINDER_TIME = '09:00';
