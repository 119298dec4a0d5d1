import { shorten } from '@/formats/import/text';
import type { ColumnRole, SheetColumn } from '@/types/import.types';

export const ROLE_NAMES: Record<ColumnRole, string> = {
  name: 'Task name',
  start: 'Start',
  end: 'End',
  duration: 'Duration',
  people: 'People',
  progress: 'Progress',
  predecessors: 'Predecessors',
  successors: 'Successors',
  notes: 'Notes',
  milestone: 'Milestone',
  phase: 'Phase',
  parent: 'Parent task',
  outline: 'Outline number',
  id: 'ID',
  colour: 'Colour',
  fixed: 'Fixed date',
  runsOnDaysOff: 'Runs on days off',
  baselineStart: 'Baseline start',
  baselineEnd: 'Baseline end',
  daysOff: 'Project days off',
};

export const ROLES = Object.keys(ROLE_NAMES) as ColumnRole[];

const LONGEST_SAMPLE = 60;

export const sampleOf = ({ sample }: SheetColumn) =>
  sample && `Such as ${shorten(sample, LONGEST_SAMPLE)}`;
