import type { WorkCalendar } from '@/types/calendar.types';
import type { NewId, Project } from '@/types/project.types';
import type { RecordKind, RecordsByKind, Task } from '@/types/records.types';

export interface EditTools {
  calendar: WorkCalendar;
  newId: NewId;
}

/** What a person changed. It need not stamp, sort, push or tidy: `applyEdit` does those. */
export type Edit = (project: Project, tools: EditTools) => Project;

export interface EditContext extends EditTools {
  deviceId: string;
  now: number;
}

/** A record added (no `before`), changed, or deleted (no `after`). */
export interface Change<T> {
  before: T | undefined;
  after: T | undefined;
}

export type Changes = { [Kind in RecordKind]: Change<RecordsByKind[Kind]>[] };

export interface EditOutcome {
  project: Project;
  changes: Changes;
  /** The predecessor that kept a task from starting as early as the person put it. */
  heldBy?: Task;
}
