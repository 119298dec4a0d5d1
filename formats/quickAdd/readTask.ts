import { TEXT_LIMITS } from '@/constants/limits';
import { localeDatesOf } from '@/formats/quickAdd/localeDates';
import { readTypedDates } from '@/formats/quickAdd/typedDates';
import type { ListedTask } from '@/planning/creating/listedPlan';
import { readDuration } from '@/planning/dates/durations';
import { includesPerson, spelledAsKnown } from '@/planning/people/names';
import type { Day } from '@/types/calendar.types';
import type { DateText } from '@/utils/dateText';

/** "From Mon 28 Dec 2027 to Wed 5 Jan 2028" has this many. */
const MOST_WORDS_IN_A_DETAIL = 10;

/** A longer line is not searched for details, since its name would be too long anyway. */
const LONGEST_LINE = 4 * TEXT_LIMITS.taskName;

/** Above this, "m" is taken for metres, as in "Skirting 25m". */
const MOST_MONTHS_WRITTEN_AS_M = 12;

/** Stricter than the editor's field: "3D" and "60W" are no lengths, nor is the "3 m" of a size. */
const LENGTH = /^(?:for |~)?(\d{1,4})([dwm]| ?(?:[Dd]ay|[Ww]eek|wk|[Mm]onth)s?)\.?$/;

export interface ReadingContext {
  dates: DateText;
  today: Day;
  knownPeople: readonly string[];
}

export type TypedTask = Omit<ListedTask, 'kind' | 'lineNumber' | 'indent'>;

/** What a line says besides the task's name. */
type Details = Partial<Omit<TypedTask, 'name'>>;
type ReadDetails = (text: string) => Details | null;

interface Split {
  details: Details;
  rest: string;
}

function readLength(text: string): Details | null {
  const [, count, unit] = LENGTH.exec(text) ?? [];
  if (!unit || (unit === 'm' && Number(count) > MOST_MONTHS_WRITTEN_AS_M)) return null;
  const duration = readDuration(count + unit);
  return duration ? { duration } : { isMilestone: true };
}

/** "@sam", or "@Sam Smith". Further words must be capitalised, unless the name is a known one. */
function readPerson(text: string, known: readonly string[]): Details | null {
  const name = /^@([^\d\s@£$€,][^\d@,]*)$/.exec(text)?.[1];
  if (!name || name.length > TEXT_LIMITS.personName) return null;
  const isCapitalised = ([letter]: string) => letter !== letter.toLowerCase();
  const isOneName = name.split(' ').slice(1).every(isCapitalised) || includesPerson(known, name);
  return isOneName ? { people: [name] } : null;
}

/** The longest beginning that can be read and is followed by a colon, a dash or a bar. */
function splitOffBeginning(text: string, read: ReadDetails): Split | null {
  for (const separator of [...text.matchAll(/: | [-–—|] /g)].reverse()) {
    const details = read(text.slice(0, separator.index));
    if (details) return { details, rest: text.slice(separator.index + separator[0].length) };
  }
  return null;
}

/** The longest ending that can be read and leaves at least one word for the name. */
function splitOffEnding(text: string, read: ReadDetails): Split | null {
  const words = text.split(' ');
  for (let count = Math.min(words.length - 1, MOST_WORDS_IN_A_DETAIL); count > 0; count--) {
    const ending = words.slice(-count).join(' ');
    if (!/[\d@]/.test(ending)) return null;
    const details = read(ending.replace(/^\((.*)\)$/, '$1'));
    if (details) return { details, rest: withoutSeparator(words.slice(0, -count).join(' ')) };
  }
  return null;
}

/** Drops what stood between a name and its details, as in "Paint, 3d" or "Paint - 3d". */
function withoutSeparator(name: string): string {
  return name.replace(/ [-–—|·&]$/, '').replace(/(.)[,:;]$/, '$1');
}

/**
 * A line may begin with dates, and end in dates, a length and people in any order. Its middle is
 * never read, so "Buy 3m of cable" is all name.
 */
export function readTask(line: string, { dates, today, knownPeople }: ReadingContext): TypedTask {
  if (line.length > LONGEST_LINE) return { name: line, people: [] };
  let task: TypedTask = { name: line, people: [] };
  const readDates = (text: string) => readTypedDates(text, localeDatesOf(dates), today);

  function readMissingDetail(text: string): Details | null {
    const hasLength = task.duration ?? task.isMilestone;
    const hasDates = (task.start ?? task.end) !== undefined;
    return (
      readPerson(text, knownPeople) ??
      (hasLength ? null : readLength(text)) ??
      (hasDates ? null : readDates(text))
    );
  }

  let split = splitOffBeginning(line, readDates) ?? splitOffEnding(line, readMissingDetail);
  while (split) {
    const { details, rest } = split;
    task = { ...task, ...details, name: rest, people: [...(details.people ?? []), ...task.people] };
    split = splitOffEnding(rest, readMissingDetail);
  }
  return { ...task, people: spelledAsKnown(task.people, knownPeople) };
}
