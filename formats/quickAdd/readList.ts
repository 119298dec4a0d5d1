import { TEXT_LIMITS } from '@/constants/limits';
import { dateHabitsOf } from '@/formats/quickAdd/dateHabits';
import { readTypedDates } from '@/formats/quickAdd/typedDates';
import type { Listed, ListedTask } from '@/planning/creating/listedPlan';
import { readDuration } from '@/planning/dates/durations';
import { includesPerson, spelledAsKnown } from '@/planning/people/names';
import type { Day } from '@/types/calendar.types';
import type { DateText } from '@/utils/dateText';
import { memoize } from '@/utils/memoize';

/** Bullets, numbering and tick boxes. A sign that could begin a name needs a space after it. */
const MARKERS =
  /^(?:(?:[•◦▪▫‣⁃●○■□☐☑☒✓✔✅⬜]\ufe0f?|\[[ xX✓]?\]|-(?=[a-zA-Z]))\s*|(?:[-*+–—·>]|#{1,6}|\(?(?:\d{1,3}|[a-z])\)|(?:\d{1,3}\.)+|[a-h]\.)(?:\s+|$)){1,4}/;

/** "From Mon 28 Dec 2027 to Wed 5 Jan 2028" has as many. */
const LONGEST_DETAIL_WORDS = 10;

/** A longer line is refused for its name whatever it ends in, so it is not read. */
const LONGEST_LINE = 4 * TEXT_LIMITS.taskName;

/** "Skirting 25m" is in metres. */
const MOST_SHORT_MONTHS = 12;

type ReadTask = Omit<ListedTask, 'kind' | 'lineNumber' | 'indent'>;
type Details = Partial<Omit<ReadTask, 'name'>>;

interface Reader {
  dates: DateText;
  today: Day;
  knownPeople: readonly string[];
}

/** Stricter than a field for lengths: "3D" and "60W" are not read, nor is the "3 m" of a size. */
function readLength(text: string): Details | null {
  const [, count, unit] = /^(?:for )?(\d{1,4})([dwm]| ?(?:day|week|month)s?)$/.exec(text) ?? [];
  if (!unit || (unit === 'm' && Number(count) > MOST_SHORT_MONTHS)) return null;
  const duration = readDuration(count + unit);
  return duration ? { duration } : { isMilestone: true };
}

/** "@sam", or "@Sam Smith". Further words count only in capitals or as a name that is known. */
function readPerson(text: string, known: readonly string[]): Details | null {
  const name = /^@([^\d\s@£$€,][^\d@,]*)$/.exec(text)?.[1];
  if (!name || name.length > TEXT_LIMITS.personName) return null;
  const isCapitalised = ([letter]: string) => letter !== letter.toLowerCase();
  const isOneName = name.split(' ').slice(1).every(isCapitalised) || includesPerson(known, name);
  return isOneName ? { people: [name] } : null;
}

/** Takes the longest ending that can be read off the words, and leaves at least one for the name. */
function takeEnding(words: string[], read: (text: string) => Details | null): Details | null {
  const earliest = Math.max(1, words.length - LONGEST_DETAIL_WORDS);
  for (let first = earliest; first < words.length; first++) {
    const ending = words.slice(first).join(' ');
    if (!/[\d@]/.test(ending)) break;
    const details = read(ending.replace(/^\((.*)\)$/, '$1'));
    if (!details) continue;
    words.length = first;
    if (words.length > 1 && /^[-–—|·&]$/.test(words[first - 1])) words.pop();
    words.push(words.pop()!.replace(/(.)[,:;]$/, '$1'));
    return details;
  }
  return null;
}

/** Only the end of a line holds details, in any order, so "Buy 3m of cable" keeps its name. */
function readTask(text: string, { dates, today, knownPeople }: Reader): ReadTask {
  if (text.length > LONGEST_LINE) return { name: text, people: [] };
  const words = text.split(' ');
  let found: Details = {};
  const people: string[] = [];

  function readDetail(ending: string): Details | null {
    const hasLength = found.duration ?? found.isMilestone;
    const hasDates = (found.start ?? found.end) !== undefined;
    return (
      readPerson(ending, knownPeople) ??
      (hasLength ? null : readLength(ending)) ??
      (hasDates ? null : readTypedDates(ending, dateHabitsOf(dates), today))
    );
  }

  for (let next = takeEnding(words, readDetail); next; next = takeEnding(words, readDetail)) {
    found = { ...found, ...next };
    people.unshift(...(next.people ?? []));
  }
  return { ...found, name: words.join(' '), people: spelledAsKnown(people, knownPeople) };
}

/** The list is read at every keystroke, of which each changes one line. */
const tasksReadBy = memoize((_reader: Reader) => new Map<string, ReadTask>());

/** One task a line, or a phase where the line ends in a colon. */
export function readList(list: string, reader: Reader): Listed[] {
  const known = tasksReadBy(reader);
  return list.split(/\r\n|[\n\r\u2028\u2029]/).flatMap((line, index): Listed | [] => {
    const text = line
      .replace(/[\s\u200b]+/g, ' ')
      .trim()
      .replace(MARKERS, '');
    if (/^[-_=*: ]*$/.test(text)) return [];
    const place = { lineNumber: index + 1, indent: line.length - line.trimStart().length };
    if (/[:：]$/.test(text)) return { kind: 'phase', name: text.slice(0, -1).trim(), ...place };
    const task = known.get(text) ?? readTask(text, reader);
    known.set(text, task);
    return { kind: 'task', ...task, ...place };
  });
}
