import { cellText, type Line } from '@/formats/import/sheet/cells';
import { bareReferences, createDirectory, keyOf } from '@/formats/import/sheet/directory';
import { readPredecessor, readList } from '@/formats/import/sheet/predecessorText';
import type {
  ColumnRoles,
  Draft,
  DraftDependency,
  DraftRow,
  ImportNote,
  Sheet,
} from '@/types/import.types';

/** Jira repeats the column for each further dependency. */
export function predecessorColumns({ columns }: Sheet, roles: ColumnRoles): Set<number> {
  const header = columns.find(({ index }) => index === roles.predecessors)?.header;
  return new Set(columns.filter((column) => column.header === header).map(({ index }) => index));
}

function predecessorCells(lines: Line[], indexes: Set<number>): string[] {
  return lines.map(({ source }) =>
    bareReferences(source.cells.filter((_, index) => indexes.has(index)).join('\n')),
  );
}

/**
 * What each row is called in the predecessors column. Without a column of ids that is its outline
 * number, its position among the tasks or its row in the sheet, whichever the numbers there fit.
 */
function predecessorIds(
  lines: Line[],
  cells: string[],
  roles: ColumnRoles,
  notes: ImportNote[],
): string[] {
  if (roles.id !== null) return lines.map(({ source }) => cellText(source, roles.id));
  const names = new Set(lines.map(({ row }) => keyOf(row.name)));
  const outline = lines.map(({ source }) => cellText(source, roles.outline));
  // With a decimal comma, outline number 1,2 must not be taken for tasks 1 and 2.
  if (outline.some((number) => number.includes(','))) return outline;
  const references = cells.flatMap((cell, position) =>
    cell.split(/[,;\n]/).flatMap((piece) => {
      const number = /^\s*#?(\d[\d.]*)/.exec(piece)?.[1];
      return number && !names.has(keyOf(piece)) ? { position, key: keyOf(number) } : [];
    }),
  );

  function countFitting(ids: string[], fits: (found: number, asker: number) => boolean): number {
    const positions = new Map(ids.map((id, position) => [keyOf(id), position]));
    return references.filter(
      ({ key, position }) => positions.has(key) && fits(positions.get(key)!, position),
    ).length;
  }
  const isDotted = roles.outline !== null && references.some(({ key }) => key.includes('.'));
  const holdsLevels = new Set(outline).size * 2 <= outline.length && references.length > 0;
  const pointsUp = countFitting(outline, (found, asker) => found < asker) === references.length;
  if (isDotted || (pointsUp && !holdsLevels)) return outline;

  // Microsoft Project numbers its summary row 0.
  const byPosition = lines.map((_, position) =>
    String(outline[0] === '0' ? position : position + 1),
  );
  const byRow = lines.map(({ source }) => String(source.number));
  const isOther = (found: number, asker: number) => found !== asker;
  const usesRows = countFitting(byRow, isOther) > countFitting(byPosition, isOther);
  const meaning = usesRows ? 'are read as rows of the sheet' : 'count the tasks from the top';
  notes.push({
    row: null,
    kind: 'assumed',
    message: `With no ID column, predecessor numbers ${meaning}.`,
  });
  return usesRows ? byRow : byPosition;
}

/** Adds the dependencies that the predecessors column names to the draft. */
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
    predecessorIds(lines, cells, roles, draft.notes),
    draft.notes,
  );
  const daysPerWeek = 7 - draft.week.weekendDays.length;

  /** A name may end in what looks like a type or a lag, so the whole text is looked up first. */
  function dependencyOn(text: string, to: DraftRow): DraftDependency | null {
    const named = directory.find(text, to);
    if (named) return { from: named, to, type: 'FS', lagDays: 0 };
    const terms = readPredecessor(text, daysPerWeek);
    const from = terms && directory.find(terms.reference, to);
    if (!terms || !from) return null;
    const days = terms.isPercent ? (terms.lag * (from.duration ?? 1)) / 100 : terms.lag;
    return { from, to, type: terms.type, lagDays: Math.floor(days) };
  }

  lines.forEach(({ row }, position) => {
    const entries = readList(cells[position], (text) => dependencyOn(text, row));
    for (const { text, found } of entries) {
      if (found) draft.dependencies.push(found);
      else draft.strayDependencies.push({ row, reference: text });
    }
    directory.markPassed(position);
  });
}
