import type { Day, Span, Weekday } from '@/types/calendar.types';

/** Who last edited a record, and when. Times are milliseconds since 1970. */
export interface Stamp {
  updatedAt: number;
  deviceId: string;
  /** The latest edit of this record by each device, as far as its last editor knew. */
  seen: Record<string, number>;
}

/** Anything that is edited, undone and merged as one piece. */
export interface Stamped {
  id: string;
  stamp: Stamp;
}

export interface ProjectSettings extends Stamped {
  name: string;
  colour: string;
  workingDaysOnly: boolean;
  /** ISO 3166-1, such as `DE`. */
  holidayCountry: string | null;
  /** ISO 3166-2, such as `DE-BY`. */
  holidayRegion: string | null;
  weekendDays: Weekday[];
  extraDaysOff: Day[];
  weekStart: 0 | 1;
}

export interface Task extends Stamped, Span {
  name: string;
  isMilestone: boolean;
  /** Dependencies never push a task whose date is fixed. */
  isFixed: boolean;
  /** From 0 to 100. Kept in step with the checklist when the task has one. */
  progress: number;
  done: boolean;
  colour: string;
  notes: string;
  phaseId: string | null;
  order: number;
  /** When a dependency last moved the task, or 0. A push is nobody's edit, so it keeps the stamp. */
  pushedAt: number;
}

export interface Phase extends Stamped {
  name: string;
  order: number;
}

export interface ChecklistItem extends Stamped {
  taskId: string;
  text: string;
  checked: boolean;
  order: number;
}

/** Always finish-to-start. */
export interface Dependency extends Stamped {
  fromTaskId: string;
  toTaskId: string;
  lagDays: number;
}

export type ReminderKind = 'start' | 'dayBeforeStart' | 'end' | 'dayBeforeEnd' | 'custom';

export interface Reminder extends Stamped {
  taskId: string;
  kind: ReminderKind;
  /** Local time as `HH:mm`. */
  time: string;
  /** Signed calendar days from the task's start; 0 unless the kind is custom. */
  customOffsetDays: number;
}

export interface ImageAttachment extends Stamped {
  taskId: string;
  /** A name and not a path, because the documents folder moves when iOS updates the app. */
  fileName: string;
  width: number;
  height: number;
  createdAt: number;
}

export interface Baseline extends Stamped {
  savedOn: Day;
  /** By task id. */
  spans: Record<string, Span>;
}

export interface RecordsByKind {
  settings: ProjectSettings;
  phases: Phase;
  tasks: Task;
  checklist: ChecklistItem;
  dependencies: Dependency;
  reminders: Reminder;
  images: ImageAttachment;
  baselines: Baseline;
}

export type RecordKind = keyof RecordsByKind;

/** What remains of a deleted record, so that a merge does not bring it back. */
export interface Tombstone extends Stamped {
  kind: RecordKind;
}
