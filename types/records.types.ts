import type { z } from 'zod';

import type { RecordSchemas, stampSchema, stampsSchema } from '@/types/recordSchemas';

export type Stamp = z.infer<typeof stampSchema>;
export type Stamps = z.infer<typeof stampsSchema>;

/** What every record has. */
export interface Stamped {
  id: string;
  stamps: Stamps;
}

export type RecordKind = keyof RecordSchemas;
export type RecordsByKind = { [Kind in RecordKind]: z.infer<RecordSchemas[Kind]> };

export type ProjectSettings = RecordsByKind['settings'];
export type Phase = RecordsByKind['phases'];
export type Task = RecordsByKind['tasks'];
export type ChecklistItem = RecordsByKind['checklist'];
export type Dependency = RecordsByKind['dependencies'];
export type Reminder = RecordsByKind['reminders'];
export type ReminderKind = Reminder['kind'];
export type ImageAttachment = RecordsByKind['images'];
export type Baseline = RecordsByKind['baselines'];

/** What remains of a deleted record: a merge must not bring it back, unless it was edited later. */
export interface Tombstone {
  id: string;
  kind: RecordKind;
  /** Null for a record that only went with its task, and comes back if the task does. */
  stamp: Stamp | null;
  /** Null when it was deleted from a project that was not shared. */
  record: Stamped | null;
}
