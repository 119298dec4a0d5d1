import type { Day } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { ProjectSettings } from '@/types/records.types';

export type ColumnRole =
  | 'name'
  | 'start'
  | 'end'
  | 'duration'
  | 'progress'
  | 'milestone'
  | 'phase'
  | 'parent'
  | 'outline'
  | 'id'
  | 'predecessors'
  | 'notes';

/** For each role, the `index` of its column, or null when it has none. */
export type ColumnRoles = Record<ColumnRole, number | null>;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

export interface SheetColumn {
  index: number;
  /** "Column 3" when the sheet gives none. */
  header: string;
  /** The first filled cell, or an empty string. */
  sample: string;
}

export interface Sheet {
  title: string;
  /** Wholly empty columns are missing. */
  columns: SheetColumn[];
  guessedRoles: ColumnRoles;
  /** The filled rows under the header. */
  rows: SheetRow[];
  notes: ImportNote[];
}

export interface ImportNote {
  /** The sheet's row, or the task's number in an XML file. Null for the file as a whole. */
  row: number | null;
  kind: 'unreadable' | 'placed' | 'assumed' | 'shortened' | 'leftOut';
  /** A whole sentence, without the row number. */
  message: string;
}

/** A task or a group, with as much as the file says about it. */
export interface DraftRow {
  number: number;
  name: string;
  parent: DraftRow | null;
  /** A group even if nothing is under it. Any row that is a parent is a group too. */
  isHeading: boolean;
  start: Day | null;
  end: Day | null;
  /** In whole days of the draft's work week. */
  duration: number | null;
  isMilestone: boolean;
  progress: number;
  notes: string;
}

export type LinkType = 'FS' | 'SS' | 'FF' | 'SF';

export interface DraftLink {
  from: DraftRow;
  to: DraftRow;
  type: LinkType;
  /** May be negative. */
  lagDays: number;
}

export type DraftWeek = Pick<ProjectSettings, 'weekendDays' | 'extraDaysOff'>;

/** What every reader yields. */
export interface Draft {
  /** Empty when the content names no project. */
  name: string;
  week: DraftWeek;
  rows: DraftRow[];
  links: DraftLink[];
  /** Links whose other end, as written, is no task in the file. */
  strayLinks: { row: DraftRow; reference: string }[];
  notes: ImportNote[];
}

export type ParsedPlan = { fileName: string } & (
  { format: 'sheet'; sheet: Sheet } | { format: 'msProject' | 'ganttProject'; draft: Draft }
);

export interface ImportChoices {
  /** Where rows without dates begin. */
  start: Day;
  /** Only the roles that the user has changed. */
  roles?: Partial<ColumnRoles>;
  dateOrder?: DateOrder;
  /** Keeps finish-to-start links that the dates break, by moving tasks later. */
  movesTasks?: boolean;
}

export interface DateQuestion {
  row: number;
  example: string;
  /** What the example means in each order that is still possible. Null if it is no date there. */
  options: { order: DateOrder; day: Day | null }[];
}

export interface ImportPreview {
  project: Project;
  /** Why the project must not be added with these choices, and the fix. */
  problem: string | null;
  sheet: { columns: SheetColumn[]; roles: ColumnRoles } | null;
  /** Set whenever the dates cannot settle their order, also once the user has answered. */
  dateQuestion: DateQuestion | null;
  usesStart: boolean;
  /** In row order. */
  notes: ImportNote[];
  linksLeftOut: number;
  /** How many links hold only if tasks are moved, whether or not that is chosen. */
  linksKeptByMoving: number;
}
