import type { ReminderAnswer } from '@/types/notifications.types';
import type { ReminderKind } from '@/types/records.types';

export const REMINDER_NAMES: Record<ReminderKind, string> = {
  start: 'On the start',
  dayBeforeStart: 'Day before start',
  end: 'On the end',
  dayBeforeEnd: 'Day before end',
  custom: 'Custom',
};

export const REMINDER_KINDS = Object.keys(REMINDER_NAMES) as ReminderKind[];

/** The buttons of a reminder that rings at its task's end. */
export const REMINDER_BUTTONS: { answer: ReminderAnswer; title: string }[] = [
  { answer: 'done', title: 'Done' },
  { answer: 'oneMoreDay', title: 'One more day' },
];

export const DEFAULT_REMINDER_TIME = '09:00';
