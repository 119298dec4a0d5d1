import type { WorkCalendar } from '@/types/calendar.types';
import type { NewId, Project } from '@/types/project.types';
import type { ProjectSettings, RecordKind, RecordsByKind, Task } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';

export interface EditTools {
  calendar: WorkCalendar;
  newId: NewId;
}

/** What a person changed. It need not stamp, sort, push or tidy: `applyEdit` does those. */
export interface Edit {
  (project: Project, context: EditContext): Project;
  /** Whether it brings lost work back, which is free at any tier. */
  isRestoring?: boolean;
  /** Moves tasks once the edit is stamped. Like pushes, those moves are nobody's edit. */
  moveAfterwards?(project: Project, calendar: WorkCalendar): Task[];
}

export interface EditContext extends EditTools {
  /** For an edit that changes the settings: `calendar` is the one from before. */
  calendarFor(settings: ProjectSettings): WorkCalendar;
  deviceId: string;
  now: number;
}

/** A record added (no `before`), changed, or deleted (no `after`). */
export interface Change<T> {
  before: T | undefined;
  after: T | undefined;
}

export type Changes = { [Kind in RecordKind]: Change<RecordsByKind[Kind]>[] } & {
  conflicts: Change<Conflict>[];
};

export interface EditOutcome {
  project: Project;
  changes: Changes;
  /** The predecessor that kept a task from starting as early as the person put it. */
  heldBy?: Task;
  /** Whether an Undo or a Redo left something alone, because someone else has changed it since. */
  isPartial?: boolean;
}
