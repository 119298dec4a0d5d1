import type { Day } from '@/types/calendar.types';

/** Any length shrinks when a big day is near. Only a pair grows when it is far off. */
export type TemplateLength = number | [usual: number, most: number];

export interface TemplateTask {
  /** Unique in its template, since dependencies refer to it. */
  name: string;
  /** A task with none is a milestone. */
  days?: TemplateLength;
  /** The names of its predecessors, which are listed before it. */
  after?: string[];
  /** How many days before their end it may start. */
  overlap?: number;
  /** Places it back from the big day, with this many days between the two. */
  daysToSpare?: TemplateLength;
  runsOnDaysOff?: boolean;
  notes?: string;
  checklist?: string[];
}

interface TemplatePhase {
  name: string;
  colour: string;
  tasks: TemplateTask[];
}

/** The fixed milestone that a plan leads up to. The lengths are calendar days from the start. */
export interface BigDay {
  name: string;
  /** The time for which the lengths of the tasks are written. */
  usualDays: number;
  fewestDays: number;
}

export interface Template {
  name: string;
  description: string;
  /** Whether the working-days switch starts on. */
  workingDaysOnly: boolean;
  bigDay: BigDay | null;
  phases: TemplatePhase[];
}

export interface TemplateDates {
  start: Day;
  /** The big day. A plan that has none keeps its length, so an end decides its start. */
  end: Day | null;
}
