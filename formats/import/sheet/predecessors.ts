import { isPlaceholder, type Line } from '@/formats/import/sheet/cells';
import { createDirectory, bareReferences } from '@/formats/import/sheet/directory';
import { readLinkText } from '@/formats/import/sheet/linkText';
import { idsForLinks } from '@/formats/import/sheet/numbering';
import type { ColumnRoles, Draft, DraftLink, DraftRow, Sheet } from '@/types/import.types';

/** A name in a list may hold commas itself, up to this many. */
const MOST_COMMAS = 4;

/** Jira repeats the column for each further link. */
export function predecessorColumns({ columns }: Sheet, roles: ColumnRoles): Set<number> {
  const header = columns.find(({ index }) => index === roles.predecessors)?.header;
  return new Set(columns.filter((column) => column.header === header).map(({ index }) => index));
}

function predecessorCells(lines: Line[], indexes: Set<number>): string[] {
  return lines.map(({ source }) =>
    bareReferences(source.cells.filter((_, index) => indexes.has(index)).join('\n')),
  );
}

/** Adds the links that the predecessors column names to the draft. */
export function readPredecessors(
  sheet: Sheet,
  lines: Line[],
  roles: ColumnRoles,
  draft: Draft,
): void {
  if (roles.predecessors === null) return;
  const cells = predecessorCells(lines, predecessorColumns(sheet, roles));
  const directory = createDirectory(
    lines,
    idsForLinks(lines, cells, roles, draft.notes),
    draft.notes,
  );
  const daysPerWeek = 7 - draft.week.weekendDays.length;

  function plainLink(text: string, to: DraftRow): DraftLink | null {
    const from = directory.find(text, to);
    return from && { from, to, type: 'FS', lagDays: 0 };
  }

  function linkWithTerms(text: string, to: DraftRow): DraftLink | null {
    const terms = readLinkText(text, daysPerWeek);
    const from = terms && directory.find(terms.reference, to);
    if (!terms || !from) return null;
    const days = terms.isPercent ? (terms.lag * (from.duration ?? 1)) / 100 : terms.lag;
    return { from, to, type: terms.type, lagDays: Math.floor(days) };
  }

  function addPiece(piece: string, to: DraftRow) {
    const link = plainLink(piece, to) ?? linkWithTerms(piece, to);
    const joiner = / and | [&+] /i.test(piece) ? / and | [&+] /i : /[\s&+/|]+/;
    const links = link ? [link] : piece.split(joiner).map((part) => plainLink(part, to));
    if (links.every((found) => found !== null)) for (const found of links) draft.links.push(found);
    else if (!isPlaceholder(piece) && piece !== '0') {
      draft.strayLinks.push({ row: to, reference: piece });
    }
  }

  /** Takes pieces with their separators between them, and returns the place of the last it used. */
  function addLongestAt(parts: string[], first: number, to: DraftRow): number {
    for (let last = Math.min(parts.length - 1, first + 2 * MOST_COMMAS); last > first; last -= 2) {
      const text = parts.slice(first, last + 1).join('');
      // A list of numbers is never one name.
      const link = /^[\d\s,;]*$/.test(text) ? null : plainLink(text, to);
      if (!link) continue;
      draft.links.push(link);
      return last;
    }
    if (parts[first].trim()) addPiece(parts[first].trim(), to);
    return first;
  }

  lines.forEach(({ row }, place) => {
    const parts = cells[place].split(/([,;\n])/);
    let next = 0;
    while (next < parts.length) next = addLongestAt(parts, next, row) + 2;
    directory.leave(place);
  });
}
