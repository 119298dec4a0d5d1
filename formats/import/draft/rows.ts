import { quoted } from '@/formats/import/text';
import type { Day, Weekday } from '@/types/calendar.types';
import type { DraftRow, DraftWeek, ImportNote } from '@/types/import.types';

export function draftRow(number: number, name: string): DraftRow {
  return {
    number,
    name: name || 'Untitled task',
    parent: null,
    isHeading: false,
    start: null,
    end: null,
    duration: null,
    isMilestone: false,
    progress: 0,
    notes: '',
    people: [],
    colour: null,
    isFixed: false,
    runsOnDaysOff: false,
    baseline: null,
    leftOutBecause: null,
  };
}

export function isUndated(row: DraftRow): boolean {
  return row.start === null && row.end === null;
}

/** The row's name is the subject of the sentence that `rest` completes. */
export function noteOn(row: DraftRow, kind: ImportNote['kind'], rest: string): ImportNote {
  return { row: row.number, kind, message: `${quoted(row.name)} ${rest}.` };
}

export function notADateNote(row: DraftRow, text: string): ImportNote {
  return noteOn(row, 'unreadable', `has ${quoted(text)}, which is not a date`);
}

/** For each row, the nearest row above it that has a lower level. */
export function parentsByLevel(rows: DraftRow[], levels: number[]): (DraftRow | null)[] {
  const open: number[] = [];
  return levels.map((level, position) => {
    while (open.length > 0 && levels[open[open.length - 1]] >= level) open.pop();
    const parent = open.length > 0 ? rows[open[open.length - 1]] : null;
    open.push(position);
    return parent;
  });
}

export function draftWeek(weekendDays: Weekday[], extraDaysOff: Day[] = []): DraftWeek {
  // Nothing can be counted in a week without a working day.
  return { weekendDays: weekendDays.length < 7 ? weekendDays : [], extraDaysOff };
}

export const WORKED_WEEKEND_NOTE: ImportNote = {
  row: null,
  kind: 'leftOut',
  message: 'Single weekend dates that the calendar marks as worked become days off. No task moves.',
};
