import { TEXT_LIMITS } from '@/constants/limits';
import { dateHabitsOf } from '@/formats/quickAdd/dateHabits';
import { readTypedDates } from '@/formats/quickAdd/typedDates';
import { readDuration } from '@/planning/durations';
import type { Listed, ListedTask } from '@/planning/listedPlan';
import type { Day } from '@/types/calendar.types';
import type { DateText } from '@/utils/dateText';

/** Bullets, numbering and tick boxes. A sign that could begin a name needs a space after it. */
const MARKERS =
  /^(?:(?:[•◦▪▫‣⁃●○■□☐☑☒✓✔✅⬜]\ufe0f?|\[[ xX✓]?\]|-(?=[a-zA-Z]))\s*|(?:[-*+–—·>]|#{1,6}|\(?(?:\d{1,3}|[a-z])\)|(?:\d{1,3}\.)+|[a-z]\.)(?:\s+|$)){1,4}/;

/** "From Mon 28 Dec 2027 to Wed 5 Jan 2028" has as many. */
const LONGEST_DETAIL_WORDS = 10;

/** A longer line is refused for its name whatever it ends in, so it is not read. */
const LONGEST_LINE = 4 * TEXT_LIMITS.taskName;

/** "Skirting 25m" is in metres. */
const MOST_SHORT_MONTHS = 12;

type Details = Pick<ListedTask, 'duration' | 'isMilestone' | 'start' | 'end'>;

interface Reader {
  dates: DateText;
  today: Day;
}

/** Stricter than a field for lengths: "3D" and "60W" are not read, nor is the "3 m" of a size. */
function readLength(text: string): Details | null {
  const [, count, unit] = /^(?:for )?(\d{1,4})([dwm]| ?(?:day|week|month)s?)$/.exec(text) ?? [];
  if (!unit || (unit === 'm' && Number(count) > MOST_SHORT_MONTHS)) return null;
  const duration = readDuration(count + unit);
  return duration ? { duration } : { isMilestone: true };
}

/** Takes the longest ending that can be read off the words, and leaves at least one for the name. */
function takeEnding(words: string[], read: (text: string) => Details | null): Details | null {
  for (
    let first = Math.max(1, words.length - LONGEST_DETAIL_WORDS);
    first < words.length;
    first++
  ) {
    const ending = words.slice(first).join(' ');
    if (!/\d/.test(ending)) break;
    const details = read(ending.replace(/^\((.*)\)$/, '$1'));
    if (!details) continue;
    words.length = first;
    if (words.length > 1 && /^[-–—|·]$/.test(words[first - 1])) words.pop();
    words.push(words.pop()!.replace(/(.)[,:;]$/, '$1'));
    return details;
  }
  return null;
}

/** Only the end of a line holds details, so that "Buy 3m of cable" keeps its name. */
function readTask(text: string, { dates, today }: Reader) {
  const words = text.split(' ');
  const readDates = (ending: string) => readTypedDates(ending, dateHabitsOf(dates), today);
  const lengthAfterDates = takeEnding(words, readLength);
  const span = takeEnding(words, readDates);
  const length = lengthAfterDates ?? (span && takeEnding(words, readLength));
  return { name: words.join(' '), people: [], ...length, ...span };
}

/** One task a line, or a phase where the line ends in a colon. */
export function readList(list: string, reader: Reader): Listed[] {
  return list.split(/\r\n|[\n\r\u2028\u2029]/).flatMap((line, index): Listed | [] => {
    const text = line
      .replace(/[\s\u200b]+/g, ' ')
      .trim()
      .replace(MARKERS, '');
    if (/^[-_=*: ]*$/.test(text)) return [];
    const place = { lineNumber: index + 1, indent: line.length - line.trimStart().length };
    if (/[:：]$/.test(text)) return { kind: 'phase', name: text.slice(0, -1).trim(), ...place };
    const task = text.length > LONGEST_LINE ? { name: text, people: [] } : readTask(text, reader);
    return { kind: 'task', ...task, ...place };
  });
}
