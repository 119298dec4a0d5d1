import { weekdayNamed } from '@/formats/import/dates/words';
import { draftWeek } from '@/formats/import/draft/rows';
import { readAmount, unitInHeader } from '@/formats/import/sheet/amounts';
import { mostly, shareOf, type Candidate } from '@/formats/import/sheet/candidates';
import { peopleIn } from '@/formats/import/sheet/details';
import { isCode, isWording } from '@/formats/import/sheet/marks';
import { isStatus } from '@/formats/import/sheet/progress';
import { folded } from '@/formats/import/text';
import { EVERY_DAY, calendarWithDaysOff, durationOf } from '@/planning/dates/calendar';
import { USUAL_WEEKEND } from '@/planning/records';
import type { Span } from '@/types/calendar.types';

// What a column's cells say about it, whatever language its header is in.

const USUAL_CALENDARS = [EVERY_DAY, calendarWithDaysOff(draftWeek(USUAL_WEEKEND), [])];
/** Some task names repeat, so the column of names need only be nearly the most varied. */
const NEARLY = 0.9;

const varietyOf = ({ cells }: Candidate) => new Set(cells.filter(Boolean)).size;

export const holdsWording = mostly(isWording);

function firstMostVaried(columns: Candidate[]): Candidate | undefined {
  const most = columns.reduce((variety, column) => Math.max(variety, varietyOf(column)), 0);
  return columns.find((column) => varietyOf(column) >= most * NEARLY);
}

/**
 * The column of words that tells the rows apart, from before the dates if there is one. A first
 * column that groups the rows is passed over, as there may be more rooms than kinds of job.
 */
export function likeliestNames(columns: Candidate[], firstDates: number): Candidate | undefined {
  const worded = columns.filter(holdsWording);
  const beforeDates = worded.filter(({ index }) => index < firstDates);
  const considered = beforeDates.length > 0 ? beforeDates : worded;
  const [first, ...rest] = considered;
  const inner = firstMostVaried(rest);
  const changesEachRow = inner?.cells.every(
    (cell, row, cells) =>
      !cell || cell !== cells[row - 1] || first.cells[row] !== first.cells[row - 1],
  );
  return inner && changesEachRow && holdsGroups(first, inner) ? inner : firstMostVaried(considered);
}

/** Distinct codes, or numbers that count upwards. */
export function holdsIds({ samples, index }: Candidate): boolean {
  if (samples.length === 0 || new Set(samples).size < samples.length) return false;
  if (samples.every(isCode)) return true;
  const rises = samples.every(
    (cell, row) => row === 0 || parseInt(cell, 10) >= parseInt(samples[row - 1], 10),
  );
  return samples.every((cell) => /^\d[\d.]*$/.test(cell)) && (rises || index === 0);
}

/** Numbers such as 2.1, under a row that is numbered 2. */
export function holdsOutlineNumbers({ samples }: Candidate): boolean {
  const isUnderAnother = (cell: string) =>
    samples.includes(/^([\d.]+)\.\d+$/.exec(cell)?.[1] ?? '');
  return (
    samples.includes('1.1') &&
    new Set(samples).size >= samples.length * NEARLY &&
    shareOf(samples, isUnderAnother) >= 0.5
  );
}

/** Words that each label one unbroken run of rows, as phases do. */
export function holdsGroups(column: Candidate, names: Candidate): boolean {
  const runs = column.cells.filter(Boolean).filter((cell, row, cells) => cell !== cells[row - 1]);
  const variety = varietyOf(column);
  const sharesRows = column.cells.some((cell, row) => cell && names.cells[row]);
  return (
    holdsWording(column) &&
    sharesRows &&
    runs.length === variety &&
    variety > 1 &&
    variety < names.cells.filter(Boolean).length * NEARLY
  );
}

/** Amounts with a unit, numbers under a word for days, or numbers that match the rows' dates. */
export function holdsDurations(column: Candidate, spans: (Span | null)[]): boolean {
  if (mostly((cell) => readAmount(cell)?.unit)(column)) return true;
  if (!mostly(readAmount)(column)) return false;
  // "Day" and "Tag" head the number of a day, not a count of them.
  if (unitInHeader(column.words.split(' ').filter((word) => word.length > 3)) === 'day') {
    return true;
  }
  const matching = column.cells.filter((cell, row) => {
    const span = spans[row];
    return span && USUAL_CALENDARS.some((calendar) => durationOf(calendar, span) === Number(cell));
  });
  return new Set(matching).size > 1 && matching.length * 2 > spans.filter(Boolean).length;
}

/** Capitalised names that recur, and are full names or stand in lists. Lone words could be anything. */
export function holdsPeople({ samples }: Candidate): boolean {
  const names = samples.flatMap(peopleIn);
  const isCapitalised = (word: string) => word[0] !== word[0].toLowerCase() && !/\d/.test(word);
  const isName = (name: string) =>
    /^\S+( \S+){0,2}$/.test(name) &&
    name.split(' ').every(isCapitalised) &&
    !isStatus(name) &&
    weekdayNamed(folded(name)) === undefined;
  const variety = new Set(names).size;
  return (
    variety > 1 &&
    variety < names.length &&
    names.every(isName) &&
    (names.length > samples.length || names.every((name) => name.includes(' ')))
  );
}
