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

/** What the rows that a cell names are to the cell's own row. */
const SIDES = ['predecessor', 'successor'] as const;
type Side = (typeof SIDES)[number];

interface Ends<Row> {
  from: Row;
  to: Row;
}

function endsOf<Row>(side: Side, own: Row, named: Row): Ends<Row> {
  return side === 'predecessor' ? { from: named, to: own } : { from: own, to: named };
}

/** A side's column and its repeats, since Jira repeats a column for each further dependency. */
function columnsOf(side: Side, { columns }: Sheet, roles: ColumnRoles): number[] {
  const own = side === 'predecessor' ? roles.predecessors : roles.successors;
  const header = columns.find(({ index }) => index === own)?.header;
  const usedOtherwise = Object.values(roles).filter((index) => index !== own);
  return columns
    .filter((column) => column.header === header && !usedOtherwise.includes(column.index))
    .map(({ index }) => index);
}

export function dependencyColumns(sheet: Sheet, roles: ColumnRoles): number[] {
  return SIDES.flatMap((side) => columnsOf(side, sheet, roles));
}

function cellsIn(lines: Line[], columns: number[]): string[] {
  const indexes = new Set(columns);
  return lines.map(({ source }) =>
    bareReferences(source.cells.filter((_, index) => indexes.has(index)).join('\n')),
  );
}

/**
 * What each row is called in the columns of dependencies. Without a column of ids that is its outline
 * number, its position among the tasks or its row in the sheet, whichever the numbers there fit.
 */
function rowIds(
  lines: Line[],
  cells: Record<Side, string[]>,
  roles: ColumnRoles,
  notes: ImportNote[],
): string[] {
  if (roles.id !== null) return lines.map(({ source }) => cellText(source, roles.id));
  const names = new Set(lines.map(({ row }) => keyOf(row.name)));
  const outline = lines.map(({ source }) => cellText(source, roles.outline));
  // With a decimal comma, outline number 1,2 must not be taken for tasks 1 and 2.
  if (outline.some((number) => number.includes(','))) return outline;
  const references = SIDES.flatMap((side) =>
    cells[side].flatMap((cell, position) =>
      cell.split(/[,;\n]/).flatMap((piece) => {
        const number = /^\s*#?(\d[\d.]*)/.exec(piece)?.[1];
        return number && !names.has(keyOf(piece)) ? { side, position, key: keyOf(number) } : [];
      }),
    ),
  );

  function countFitting(ids: string[], fits: (ends: Ends<number>) => boolean): number {
    const positions = new Map(ids.map((id, position) => [keyOf(id), position]));
    return references.filter(
      ({ side, key, position }) =>
        positions.has(key) && fits(endsOf(side, position, positions.get(key)!)),
    ).length;
  }
  const isDotted = roles.outline !== null && references.some(({ key }) => key.includes('.'));
  const holdsLevels = new Set(outline).size * 2 <= outline.length && references.length > 0;
  const runsDown = countFitting(outline, ({ from, to }) => from < to) === references.length;
  if (isDotted || (runsDown && !holdsLevels)) return outline;

  // Microsoft Project numbers its summary row 0.
  const byPosition = lines.map((_, position) =>
    String(outline[0] === '0' ? position : position + 1),
  );
  const byRow = lines.map(({ source }) => String(source.number));
  const isOther = ({ from, to }: Ends<number>) => from !== to;
  const usesRows = countFitting(byRow, isOther) > countFitting(byPosition, isOther);
  const meaning = usesRows ? 'are read as rows of the sheet' : 'count the tasks from the top';
  const side: Side = roles.predecessors === null ? 'successor' : 'predecessor';
  notes.push({
    row: null,
    kind: 'assumed',
    message: `With no ID column, ${side} numbers ${meaning}.`,
  });
  return usesRows ? byRow : byPosition;
}

const pairOf = ({ from, to }: DraftDependency) => `${from.number}>${to.number}`;

/** Keeps a dependency that both columns name once, as written by the first to give a type or lag. */
function joined(predecessors: DraftDependency[], successors: DraftDependency[]): DraftDependency[] {
  const detailed = new Set(
    predecessors.filter(({ type, lagDays }) => type !== 'FS' || lagDays !== 0).map(pairOf),
  );
  const added = successors.filter((dependency) => !detailed.has(pairOf(dependency)));
  const replaced = new Set(added.map(pairOf));
  return predecessors.filter((dependency) => !replaced.has(pairOf(dependency))).concat(added);
}

/** Adds the dependencies that the columns of predecessors and successors name to the draft. */
export function readDependencies(
  sheet: Sheet,
  lines: Line[],
  roles: ColumnRoles,
  draft: Draft,
): void {
  if (dependencyColumns(sheet, roles).length === 0) return;
  const cells = {
    predecessor: cellsIn(lines, columnsOf('predecessor', sheet, roles)),
    successor: cellsIn(lines, columnsOf('successor', sheet, roles)),
  };
  const ids = rowIds(lines, cells, roles, draft.notes);
  const daysPerWeek = 7 - draft.week.weekendDays.length;

  function readSide(side: Side): DraftDependency[] {
    if (!cells[side].some(Boolean)) return [];
    const dependencies: DraftDependency[] = [];
    const directory = createDirectory(lines, ids, draft.notes);

    /** A name may end in what looks like a type or a lag, so the whole text is looked up first. */
    function dependencyIn(text: string, row: DraftRow): DraftDependency | null {
      const whole = directory.find(text, row);
      if (whole) return { ...endsOf(side, row, whole), type: 'FS', lagDays: 0 };
      const terms = readPredecessor(text, daysPerWeek);
      const named = terms && directory.find(terms.reference, row);
      if (!terms || !named) return null;
      const { from, to } = endsOf(side, row, named);
      const days = terms.isPercent ? (terms.lag * (from.duration ?? 1)) / 100 : terms.lag;
      return { from, to, type: terms.type, lagDays: Math.floor(days) };
    }

    // Going up the sheet makes a repeated name mean the nearest row below.
    const positions = side === 'predecessor' ? [...lines.keys()] : [...lines.keys()].reverse();
    for (const position of positions) {
      const { row } = lines[position];
      const entries = readList(cells[side][position], (text) => dependencyIn(text, row));
      for (const { text, found } of entries) {
        if (found) dependencies.push(found);
        else draft.strayDependencies.push({ row, reference: text });
      }
      directory.markPassed(position);
    }
    return dependencies;
  }

  draft.dependencies = joined(readSide('predecessor'), readSide('successor'));
}
