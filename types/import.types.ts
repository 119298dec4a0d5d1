import type { Day, Span } from '@/types/calendar.types';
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
  | 'successors'
  | 'people'
  | 'colour'
  | 'fixed'
  | 'runsOnDaysOff'
  | 'baselineStart'
  | 'baselineEnd'
  | 'daysOff'
  | 'notes';

/** For each role, the `index` of its column, or null when it has none. */
export type ColumnRoles = Record<ColumnRole, number | null>;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export type DurationUnit =
  'minute' | 'hour' | 'day' | 'workingDay' | 'calendarDay' | 'week' | 'month' | 'year';

/** The formatting by which a workbook shows its outline. */
export interface CellLook {
  indent: number;
  isBold: boolean;
}

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
  /** By column. Only a workbook has them. */
  looks?: (CellLook | undefined)[];
}

export interface SheetColumn {
  index: number;
  /** "Column 3" when the sheet gives none. */
  header: string;
  /** The first filled cell, or an empty string. */
  sample: string;
}

export interface Sheet {
  /** Its tab in a workbook. Empty for text. */
  name: string;
  title: string;
  /** Wholly empty columns are missing. */
  columns: SheetColumn[];
  guessedRoles: ColumnRoles;
  /** The filled rows under the header. */
  rows: SheetRow[];
  /** Whether a grid of days or weeks stood beside the table. */
  hasTimeline: boolean;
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
  people: string[];
  colour: string | null;
  isFixed: boolean;
  runsOnDaysOff: boolean;
  baseline: Span | null;
  /** Why the row stays out unless the user switches it on, such as "is a total". */
  leftOutBecause: string | null;
}

export type DependencyType = 'FS' | 'SS' | 'FF' | 'SF';

export interface DraftDependency {
  from: DraftRow;
  to: DraftRow;
  type: DependencyType;
  /** May be negative. */
  lagDays: number;
  /** Whether the lag stands even where the dates break it. */
  mayBeOverrun?: boolean;
}

export type DraftWeek = Pick<ProjectSettings, 'weekendDays' | 'extraDaysOff'>;

/** What every reader yields. */
export interface Draft {
  /** Empty when the content names no project. */
  name: string;
  /** Whether Spanwise exported the file, so that it means exactly what it says. */
  isOwn: boolean;
  week: DraftWeek;
  rows: DraftRow[];
  dependencies: DraftDependency[];
  /** Dependencies whose other end, as written, is no task in the file. */
  strayDependencies: { row: DraftRow; reference: string }[];
  /** The kinds of data that the file has and a project cannot hold. */
  unread: string[];
  notes: ImportNote[];
}

/** Of several sheets, the likeliest to hold the plan comes first. */
export type ParsedPlan = { fileName: string } & (
  { format: 'sheet'; sheets: Sheet[] } | { format: 'msProject' | 'ganttProject'; draft: Draft }
);

/** Besides today's date, only what the user has changed. */
export interface ImportChoices {
  today: Day;
  /** Where rows without dates begin. */
  start?: Day;
  sheetName?: string;
  roles?: Partial<ColumnRoles>;
  dateOrder?: DateOrder;
  /** The year of the first date, in a sheet that gives none. */
  year?: number;
  durationUnit?: DurationUnit;
  /** By a row's number, whether it comes in. */
  rows?: Record<number, boolean>;
}

export interface DateQuestion {
  row: number;
  example: string;
  hasYear: boolean;
  /** What the example means in each order. Null if it is no date there. */
  options: { order: DateOrder; day: Day | null }[];
  /** The order that the dates themselves show, or null when the user must say. */
  evident: DateOrder | null;
}

/** How a sheet was read, for the user to check and change. */
export interface SheetReading {
  name: string;
  columns: SheetColumn[];
  roles: ColumnRoles;
  /** Those that hold something and have no role. */
  unreadColumns: SheetColumn[];
  /** Null when the dates read alike in every order. */
  dateQuestion: DateQuestion | null;
  /** The first date, when none has a year. */
  dateWithoutYear: string | null;
  /** What a bare number counts. Null when no task is placed by one. */
  durationUnit: DurationUnit | null;
}

export interface RowChoice {
  number: number;
  name: string;
  isIncluded: boolean;
}

export interface ImportPreview {
  project: Project;
  /** Why the project must not be added with these choices, and the fix. */
  problem: string | null;
  sheet: SheetReading | null;
  /** Where rows without dates begin. Null when none needs it. */
  start: Day | null;
  /** Every row that holds no others. */
  rows: RowChoice[];
  unread: string[];
  /** In row order. */
  notes: ImportNote[];
}
