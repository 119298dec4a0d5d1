import { amountInDays, readAmount } from '@/formats/import/sheet/amounts';
import { isPlaceholder } from '@/formats/import/sheet/cells';
import type { DependencyType } from '@/types/import.types';

interface PredecessorText {
  reference: string;
  type: DependencyType;
  /** In days, or as a percentage of the predecessor's duration. */
  lag: number;
  isPercent: boolean;
}

/** Microsoft Project's codes in English, Spanish, German, French, Portuguese and Italian. */
const TYPE_CODES: Record<DependencyType, RegExp> = {
  FS: /fs|fc|ea|fd|ti|fi/i,
  SS: /ss|cc|aa|dd|ii/i,
  FF: /ff|ee|tt/i,
  SF: /sf|cf|ae|df|it|if/i,
};
const TYPES = Object.keys(TYPE_CODES) as DependencyType[];
const LONGEST_TEXT = 200;
/** A name in a list may hold commas itself, up to this many. */
const MOST_COMMAS = 4;
const BETWEEN_NAMES = / and | [&+] /i;
const BETWEEN_IDS = /[\s&+/|]+/;

/** Reads "3FS+2 days", "3SS", "Design +2d" and GanttProject's "3-FS=P2D". */
export function readPredecessor(written: string, daysPerWeek: number): PredecessorText | null {
  if (written.length > LONGEST_TEXT) return null;
  const text = written
    .trim()
    .replace(/[=>]P(-?)(\d+)D$/i, (_, sign, days) => `${sign || '+'}${days}d`);
  const [, head = text, sign, lag] = /^(.+?) ?([+-]) ?(\d[\d.]* ?[^\d+-]*)$/.exec(text) ?? [];
  const [, number, code = ''] = /^(.*?(?:\d|(?=[ -])))[ -]?([a-z]{2})$/i.exec(head) ?? [];
  const type = TYPES.find((candidate) => TYPE_CODES[candidate].test(code));
  const dependency = type ? { reference: number, type } : { reference: head, type: 'FS' as const };
  if (!lag) return { ...dependency, lag: 0, isPercent: false };
  if (lag.endsWith('%')) return { ...dependency, lag: parseFloat(sign + lag), isPercent: true };

  const amount = readAmount(lag);
  // Without a type or a unit, "1+2" and "1-3" are not lags.
  const days = amount && (type || amount.unit) ? amountInDays(amount, daysPerWeek) : null;
  return days === null
    ? null
    : { ...dependency, lag: sign === '-' ? -days : days, isPercent: false };
}

/** An entry of a list as written, and what it stands for, or null if that is not known. */
interface Entry<Found> {
  text: string;
  found: Found | null;
}

/** "Dig and Pour" or "1 2" are two entries, but only if each part is found and the whole is not. */
function entriesIn<Found>(piece: string, find: (text: string) => Found | null): Entry<Found>[] {
  const whole = { text: piece, found: find(piece) };
  if (whole.found !== null) return [whole];
  if (piece === '' || piece === '0' || isPlaceholder(piece)) return [];
  const parts = piece
    .split(BETWEEN_NAMES.test(piece) ? BETWEEN_NAMES : BETWEEN_IDS)
    .map((text) => ({ text, found: find(text) }));
  return parts.every(({ found }) => found !== null) ? parts : [whole];
}

/** Splits a list of predecessors. A name may hold commas, so the longest text that is found wins. */
export function readList<Found>(
  cell: string,
  find: (text: string) => Found | null,
): Entry<Found>[] {
  const pieces = cell.match(/[^,;\n]+[,;\n]?/g) ?? [];
  const entries: Entry<Found>[][] = [];
  for (let first = 0; first < pieces.length;) {
    const textOf = (count: number) =>
      pieces
        .slice(first, first + count)
        .join('')
        .replace(/[,;\n]$/, '')
        .trim();
    let count = Math.min(pieces.length - first, MOST_COMMAS + 1);
    while (count > 1 && find(textOf(count)) === null) count--;
    entries.push(entriesIn(textOf(count), find));
    first += count;
  }
  return entries.flat();
}
