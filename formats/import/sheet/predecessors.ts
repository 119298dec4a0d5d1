import type { Line } from '@/formats/import/sheet/cells';
import { createDirectory, bareReferences } from '@/formats/import/sheet/directory';
import { readLinkText, readList } from '@/formats/import/sheet/linkText';
import { idsForLinks } from '@/formats/import/sheet/numbering';
import type { ColumnRoles, Draft, DraftLink, DraftRow, Sheet } from '@/types/import.types';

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

  lines.forEach(({ row }, place) => {
    const entries = readList(
      cells[place],
      (text) => plainLink(text, row) ?? linkWithTerms(text, row),
    );
    for (const { text, found } of entries) {
      if (found) draft.links.push(found);
      else draft.strayLinks.push({ row, reference: text });
    }
    directory.leave(place);
  });
}
