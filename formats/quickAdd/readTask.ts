import { TEXT_LIMITS } from '@/constants/limits';
import { localeDatesOf } from '@/formats/quickAdd/localeDates';
import { readTypedDates } from '@/formats/quickAdd/typedDates';
import type { ListedTask } from '@/planning/creating/listedPlan';
import { readDuration, type Duration } from '@/planning/dates/durations';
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
const DURATION = /^(\d{1,4})([dwm]| ?(?:[Dd]ay|[Ww]eek|wk|[Mm]onth)s?)$/;

/** What stands between the parts of "1w2d", "1w 2d" or "1 week and 2 days". */
const BETWEEN_DURATIONS = /(?<=[a-z])(?:,| and| ?\+)? ?(?=\d)/;

export interface ReadingContext {
  dates: DateText;
  today: Day;
  knownPeople: readonly string[];
}

export type TypedTask = Omit<ListedTask, 'kind' | 'lineNumber' | 'indent'>;

/** What a line says besides the task's name. */
type Details = Partial<Omit<TypedTask, 'name'>>;
/** `before` is the words that lead straight into the text, if any do. */
type ReadDetails = (text: string, before?: string) => Details | null;

interface Split {
  details: Details;
  rest: string;
}

function readOneDuration(text: string): Duration | null {
  const [, count, unit] = DURATION.exec(text) ?? [];
  if (!unit || (unit === 'm' && Number(count) > MOST_MONTHS_WRITTEN_AS_M)) return null;
  return readDuration(text) ?? { count: 0, unit: 'd' };
}

function readLength(text: string): Details | null {
  const parts = text.replace(/^(?:for |~)|\.$/g, '').split(BETWEEN_DURATIONS);
  // The "3m" of "Cable 3m 2d" is as likely to be metres as months.
  if (parts.length > 1 && parts.some((part) => part.endsWith('m'))) return null;
  const durations = parts.map(readOneDuration);
  if (!durations.every((duration) => duration !== null)) return null;
  const repeatsUnit = new Set(durations.map(({ unit }) => unit)).size < durations.length;
  if (repeatsUnit) return null;
  return durations.some(({ count }) => count > 0) ? { durations } : { isMilestone: true };
}

/** Whether a length after these words would be only the end of one, as in "Dig 2 to 3 days". */
function endsInPartOfLength(words: string): boolean {
  const withoutJoiner = words.replace(/(?:,| and| \+| to| or)$/, '');
  return (
    /\d (?:to|or)$/.test(words) ||
    /\d(?:y| years?)$/.test(withoutJoiner) ||
    splitOffEnding(withoutJoiner, readLength) !== null
  );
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
    const before = words.slice(0, -count).join(' ');
    const inBrackets = /^\((.*)\)$/.exec(ending)?.[1];
    const details = read(inBrackets ?? ending, /^\d/.test(ending) ? before : undefined);
    if (details) return { details, rest: withoutSeparator(before) };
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

  function readMissingDetail(text: string, before = ''): Details | null {
    const hasLength = task.durations ?? task.isMilestone;
    const hasDates = (task.start ?? task.end) !== undefined;
    const length = hasLength ? null : readLength(text);
    if (length) return endsInPartOfLength(before) ? null : length;
    return readPerson(text, knownPeople) ?? (hasDates ? null : readDates(text));
  }

  let split = splitOffBeginning(line, readDates) ?? splitOffEnding(line, readMissingDetail);
  while (split) {
    const { details, rest } = split;
    task = { ...task, ...details, name: rest, people: [...(details.people ?? []), ...task.people] };
    split = splitOffEnding(rest, readMissingDetail);
  }
  return { ...task, people: spelledAsKnown(task.people, knownPeople) };
}
