import { NEARLY_ALL, shareOf, type Candidate } from '@/formats/import/sheet/candidates';
import { keyOf, bareReferences } from '@/formats/import/sheet/directory';
import { readPredecessor, readList } from '@/formats/import/sheet/predecessorText';
import type { Span } from '@/types/calendar.types';

// Recognises the columns of predecessors and parents by looking up the rows that their cells name.

/** The positions of a row and of the one it names, if there is such a row. */
interface Reference {
  row: number;
  named: number | undefined;
}

/**
 * Any column of small numbers seems to name rows above. It is taken for predecessors only if at
 * least this share of its cells name the row directly above.
 */
const CHAINED = 1 / 3;

/** `keys` says what each row is called. */
function referencesIn({ cells }: Candidate, keys: string[]): Reference[] {
  const positions = new Map(keys.map((key, position) => [keyOf(key), position]));
  positions.delete('');
  const find = (text: string) =>
    positions.get(keyOf(text)) ??
    positions.get(keyOf(readPredecessor(text, 7)?.reference ?? '')) ??
    null;
  return cells.flatMap((cell, row) =>
    readList(bareReferences(cell), find).map(({ found }) => ({ row, named: found ?? undefined })),
  );
}

/** A group has dates around those of its rows, or stands above them without dates. */
function namesItsGroup({ row, named }: Reference, spans: (Span | null)[]): boolean {
  const inner = spans[row];
  if (named === undefined || named === row || !inner) return false;
  const outer = spans[named];
  if (!outer) return named < row;
  const isLonger = outer.end - outer.start > inner.end - inner.start;
  return isLonger && outer.start <= inner.start && inner.end <= outer.end;
}

/** Whether most of a column's entries are the keys of other rows. */
export function refersTo(column: Candidate, keys: string[]): boolean {
  return shareOf(referencesIn(column, keys), ({ row, named = row }) => named !== row) >= 0.5;
}

export function namesParents(column: Candidate, names: string[], spans: (Span | null)[]): boolean {
  return shareOf(referencesIn(column, names), (one) => namesItsGroup(one, spans)) >= NEARLY_ALL;
}

export function namesPredecessors(
  column: Candidate,
  keys: string[],
  spans: (Span | null)[],
): boolean {
  const references = referencesIn(column, keys);
  const chained = references.filter(({ row, named }) => named === row - 1).length;
  const isChain =
    chained > 1 &&
    chained >= column.cells.filter(Boolean).length * CHAINED &&
    references.every(({ row, named }) => named !== row);
  const couldBeAmounts = column.samples.every((cell) => /^\d+([.,]\d+)?$/.test(cell));
  const followsOn = ({ row, named = row }: Reference) =>
    named === row - 1 && (spans[named]?.end ?? Infinity) <= (spans[row]?.start ?? -Infinity);
  return (
    shareOf(references, ({ row, named = row }) => named < row) >= NEARLY_ALL &&
    (!couldBeAmounts || isChain || references.every(followsOn)) &&
    !namesParents(column, keys, spans)
  );
}
