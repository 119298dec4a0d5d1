import type { Day, Span } from '@/types/calendar.types';
import type { PersonFilter } from '@/types/people.types';
import type {
  Baseline,
  ChecklistItem,
  Dependency,
  ImageAttachment,
  Phase,
  ProjectSettings,
  Reminder,
  Task,
  Tombstone,
} from '@/types/records.types';
import type { Conflict, DriveState } from '@/types/sync.types';

/** By device id, the time of an edit. */
export type Seen = Record<string, number>;

/** Tasks placed between these two times were counted without the holidays of these years. */
export interface AwaitedHolidays {
  years: number[];
  from: number;
  to: number;
}

/** Lists hold live records only. Those with an `order` are kept sorted by it. */
export interface Project {
  id: string;
  createdAt: number;
  /** No stamp or push in the project is later than this. */
  updatedAt: number;
  /** Each other device's latest edit that has arrived here. */
  seen: Seen;
  settings: ProjectSettings;
  phases: Phase[];
  tasks: Task[];
  checklist: ChecklistItem[];
  dependencies: Dependency[];
  reminders: Reminder[];
  images: ImageAttachment[];
  /** None or one. */
  baselines: Baseline[];
  tombstones: Tombstone[];

  // The rest belongs to this device: it is never sent or merged.
  collapsedPhaseIds: string[];
  /** Out of the Project List, Today and reminders. */
  isArchived: boolean;
  /** It is not stored, so a launch always shows every task. */
  personFilter?: PersonFilter;
  awaitedHolidays: AwaitedHolidays | null;
  drive: DriveState | null;
  conflicts: Conflict[];
}

/** What the Project List shows, stored apart so that start-up reads no tasks. */
export interface ProjectSummary {
  id: string;
  name: string;
  colour: string;
  createdAt: number;
  span: Span | null;
  taskCount: number;
  progress: number;
  isShared: boolean;
  isArchived: boolean;
  miniature: MiniatureBar[];
  /** The earliest ends of unfinished tasks, from which overdue tasks are counted on any day. */
  unfinishedEnds: Day[];
  conflictCount: number;
}

/** A row of the small picture of a plan. */
export interface MiniatureBar extends Span {
  colour: string;
}

export type NewId = () => string;
