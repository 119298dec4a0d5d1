import type { Day } from '@/types/calendar.types';

export interface TemplateTask {
  /** Unique in its template, since links refer to it. */
  name: string;
  /** Calendar days. A task with none is a milestone. */
  days?: number;
  /** The names of its predecessors. */
  after?: string[];
  /** Starts no sooner than this many days into the plan. */
  notBefore?: number;
  notes?: string;
  checklist?: string[];
}

export interface TemplatePhase {
  name: string;
  colour: string;
  tasks: TemplateTask[];
}

export interface Template {
  id: string;
  name: string;
  description: string;
  /** The name of the fixed milestone that people plan back from, such as "Moving day". */
  bigDay: string | null;
  phases: TemplatePhase[];
}

/** The end of a template that has a big day is that day, even when tasks follow it. */
export interface TemplateAnchor {
  edge: 'start' | 'end';
  day: Day;
}
