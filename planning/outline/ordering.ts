import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

interface Ordered {
  id: string;
  order: string;
}

/** How many characters of its author's id go into an order. */
const MARK_LENGTH = 4;

/** Each row added to a run makes its orders a little longer, so a run ends at this length. */
const LONGEST_RUN_ORDER = 48;

const FURTHEST_NUMBER = 4e15;

/** An order that sorts as the number does. In fractional-indexing, "p" means 16 whole digits. */
export function orderAt(number: number): string {
  const limited = Math.min(FURTHEST_NUMBER, Math.max(-FURTHEST_NUMBER, number));
  const whole = Math.floor(limited);
  const fraction = whole === limited ? '' : (limited - whole).toFixed(17).slice(2);
  return `p${String(whole + FURTHEST_NUMBER).padStart(16, '0')}${fraction.replace(/0+$/, '')}`;
}

/** Whether text from outside is an order that the library can work with. */
export function isOrder(text: string): boolean {
  const [, head, rest] = /^([a-zB-Z])([a-zA-Z\d]+)$/.exec(text) ?? [];
  if (!head) return false;
  // The first letter gives the number of whole digits: a and Z one, b and Y two, and so on.
  // The rest are a fraction, which may not end in 0.
  const whole = head >= 'a' ? head.charCodeAt(0) - 96 : 91 - head.charCodeAt(0);
  return rest.length === whole || (rest.length > whole && !rest.endsWith('0'));
}

function compareOrder(a: Ordered, b: Ordered): number {
  // Two rows can have the same order, and every device must sort them alike.
  if (a.order === b.order) return a.id < b.id ? -1 : 1;
  return a.order < b.order ? -1 : 1;
}

/** Gives back the same list when it is sorted already. */
export function inOrder<T extends Ordered>(records: T[]): T[] {
  for (let index = 1; index < records.length; index++) {
    if (records[index - 1].order < records[index].order) continue;
    if (compareOrder(records[index - 1], records[index]) > 0) {
      return records.slice().sort(compareOrder);
    }
  }
  return records;
}

/**
 * Adds records that have their orders to a sorted list. Only the stretch in which they land is
 * sorted again, since Hermes sorts a list that is nearly in order no faster than any other.
 */
export function mergeInOrder<T extends Ordered>(sorted: T[], records: T[]): T[] {
  if (records.length === 0) return sorted;
  const placeOf = (record: T) => sorted.findLastIndex((each) => compareOrder(each, record) < 0) + 1;

  const added = inOrder(records);
  const [from, to] = [placeOf(added[0]), placeOf(added.at(-1)!)];
  const stretch = inOrder(sorted.slice(from, to).concat(added));
  return sorted.slice(0, from).concat(stretch, sorted.slice(to));
}

/**
 * What the orders of new rows between two others begin with. It ends in a mark of their author's,
 * so that two people who add rows at the same place get a run each, and not their rows in turns.
 * Between "a1" and "a3", the device "…7f3c" has the run "a27f3cV". Its rows get orders that go on
 * from there and stay below "a27f3cVz", since z is the highest digit.
 */
function runBetween(above: string | null, below: string | null, authorId: string): string {
  // An order holds only letters and digits, and may not end in 0.
  const mark = `${authorId.replace(/[^a-z\d]/gi, '').slice(-MARK_LENGTH)}V`;
  if (above?.includes(mark) && above.length < LONGEST_RUN_ORDER) {
    const ownRun = above.slice(0, above.lastIndexOf(mark) + mark.length);
    if (above < `${ownRun}z` && !below?.startsWith(ownRun)) return ownRun;
  }
  let start = generateKeyBetween(above, below);
  while (below?.startsWith(start)) start = generateKeyBetween(start, below);
  return start + mark;
}

/**
 * The added records, with orders that put them after the order `above` and before the rows `below`.
 * They are followed by any of those rows that needed a new order to make room.
 */
export function orderedBetween<T extends Ordered>(
  above: string | null,
  below: T[],
  added: T[],
  authorId: string,
): T[] {
  // Nothing fits between rows of the same order, so those below are given new ones too.
  let next = 0;
  while (below[next]?.order === above) next++;
  const placed = added.concat(below.slice(0, next));

  const run = runBetween(above, below[next]?.order ?? null, authorId);
  const low = above?.startsWith(run) ? above : run;
  const orders = generateNKeysBetween(low, `${run}z`, placed.length);
  return placed.map((record, place) => ({ ...record, order: orders[place] }));
}

export function insertInOrder<T extends Ordered>(
  records: T[],
  index: number,
  added: T[],
  authorId: string,
): T[] {
  const above = records[index - 1]?.order ?? null;
  const ordered = orderedBetween(above, records.slice(index), added, authorId);
  const below = records.slice(index + ordered.length - added.length);
  return records.slice(0, index).concat(ordered, below);
}

export function moveToIndex<T extends Ordered>(records: T[], id: string, index: number): T[] {
  const from = records.findIndex((record) => record.id === id);
  if (from < 0 || from === index || index < 0 || index >= records.length) return records;
  const others = records.filter((record) => record.id !== id);
  // A moved row belongs to no run, so it is marked with its own id.
  return insertInOrder(others, index, [records[from]], id);
}
