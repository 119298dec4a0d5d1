import type { Feature } from '@/constants/features';
import type { CalendarEffect, Span } from '@/types/calendar.types';
import type { PeopleChange } from '@/types/people.types';

interface InProject {
  projectId: string;
}

interface Option {
  value: string | null;
  label: string;
  detail?: string;
  /** Other words that a search finds it by. */
  aliases?: string;
}

/** Every screen and sheet, with what it is opened with. */
export type Routes = {
  /** With two panes, `projectId` is the project shown beside the list. */
  Projects: Partial<InProject> | undefined;
  Project: InProject;
  Today: undefined;
  People: undefined;
  /** Without a `projectId` it covers every project. */
  CatchUp: InProject | undefined;

  Confirm: { title: string; detail: string; action: string; cancel?: string };
  Choose: { title: string; options: Option[]; chosen?: Option['value'] };
  ChooseColour: { chosen?: string };
  Upgrade: { feature: Feature } | undefined;

  NewProject: undefined;
  Templates: { name: string };
  RenameProject: InProject;
  DuplicateProject: InProject;
  ProjectMenu: InProject;
  ProjectSettings: InProject;
  CalendarChange: CalendarEffect;
  Archived: undefined;
  RecentlyDeleted: undefined;
  Backup: undefined;

  ViewMenu: InProject;
  PlanMenu: InProject;
  QuickAdd: InProject & { phaseId?: string; text?: string };
  /** With `taskIds` it moves only those. */
  ShiftPlan: InProject & { taskIds?: string[] };
  Find: InProject;
  EarlierVersions: InProject;
  EarlierVersion: InProject & { editedAt: number };

  /** Without a `taskId` it makes a new task. */
  TaskEditor: InProject & { taskId?: string; span?: Span; phaseId?: string };
  TaskMenu: InProject & { taskId: string };
  PickPredecessor: InProject & { taskId: string; predecessorIds: string[] };

  /** Without a `phaseId` it makes a new phase: of `memberIds`, or inside `parentId`, if given. */
  PhaseEditor: InProject & { phaseId?: string; parentId?: string; memberIds?: string[] };
  PhaseMenu: InProject & { phaseId: string };
  DeletePhase: InProject & { phaseId: string };

  /** The people who are on all of the tasks in question, and those who are on only some. */
  Who: { onAll: string[]; onSome: string[] };
  Person: { person: string };
  RenamePerson: { person: string };

  ImageViewer: InProject & { imageId: string };

  Share: InProject;
  SendUpdate: InProject;
  Export: InProject;
  PdfOptions: InProject;
  Import: undefined;
  ImportPreview: { text: string } | { fileUrl: string; fileName?: string };

  Drive: InProject;
  Conflicts: InProject;
  UnseenChanges: InProject;
  Join: { text: string };
};

/** The sheets that ask something, and what each answers with. */
export interface Answers {
  Confirm: true;
  Choose: Option;
  ChooseColour: string;
  CalendarChange: 'durations' | 'dates';
  PickPredecessor: string;
  Upgrade: true;
  Who: PeopleChange;
}
