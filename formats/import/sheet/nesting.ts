import { isUndated, noteOn, parentsByLevel } from '@/formats/import/draft/rows';
import { cellText, cellValue, type Line } from '@/formats/import/sheet/cells';
import { bareReferences, createDirectory, keyOf } from '@/formats/import/sheet/directory';
import { nestUnderHeadings } from '@/formats/import/sheet/headings';
import { quoted } from '@/formats/import/text';
import type { ColumnRoles, DraftRow, ImportNote, Sheet } from '@/types/import.types';

/** One for each line. */
type Parents = (DraftRow | null)[];

const LONGEST_OUTLINE_NUMBER = 100;

const rowsOf = (lines: Line[]) => lines.map(({ row }) => row);
const nestedCount = (parents: Parents) => parents.filter(Boolean).length;

function byParentColumn(lines: Line[], roles: ColumnRoles, notes: ImportNote[]): Parents | null {
  if (roles.parent === null) return null;
  const ids = lines.map(({ source }) => cellText(source, roles.id ?? roles.outline));
  const directory = createDirectory(lines, ids, notes);
  const parents = lines.map(({ source, row }, position) => {
    const text = bareReferences(cellValue(source, roles.parent));
    const parent = directory.find(text, row);
    if (text && text !== '0' && !parent) {
      notes.push(
        noteOn(row, 'unreadable', `belongs under ${quoted(text)}, which is not in the sheet`),
      );
    }
    directory.markPassed(position);
    return parent;
  });
  return nestedCount(parents) > 0 ? parents : null;
}

function liesApart(a: DraftRow, b: DraftRow): boolean {
  return (
    (a.start ?? -Infinity) > (b.end ?? Infinity) || (b.start ?? -Infinity) > (a.end ?? Infinity)
  );
}

/** A single space is taken for a typo, and so is an indent under a row whose dates lie elsewhere. */
function byIndent(lines: Line[], nameColumn: number): Parents {
  const levels = lines.map(({ source }) => {
    if (!cellValue(source, nameColumn)) return 0;
    const spaces = source.cells[nameColumn].replace(/\t/g, '  ').search(/\S/);
    return (source.looks?.[nameColumn]?.indent ?? 0) + Math.floor(spaces / 2);
  });
  const parents = new Map<DraftRow, DraftRow | null>();
  parentsByLevel(rowsOf(lines), levels).forEach((parent, position) => {
    const { row } = lines[position];
    parents.set(row, parent && liesApart(row, parent) ? parents.get(parent)! : parent);
  });
  return [...parents.values()];
}

function byOutlineNumber(lines: Line[], numberOf: (line: Line) => string): Parents {
  const above = new Map<string, DraftRow>();
  return lines.map((line) => {
    // A spreadsheet takes 1.2 for a decimal, and in many countries saves it as 1,2.
    const key = keyOf(numberOf(line).slice(0, LONGEST_OUTLINE_NUMBER).replace(',', '.'));
    const parts = key.split('.');
    above.set(key, line.row);
    for (let length = parts.length - 1; length > 0; length--) {
      const parent = above.get(parts.slice(0, length).join('.'));
      if (parent) return parent;
    }
    return null;
  });
}

/** A phase has no dates of its own, so a numbered list in which every row has them stays a list. */
function byNumberInName(lines: Line[]): Parents {
  const parents = byOutlineNumber(
    lines,
    ({ row }) => /^\d[\d.]*(?=[\s):])/.exec(row.name)?.[0] ?? '',
  );
  return parents.some((parent) => parent && isUndated(parent)) ? parents : [];
}

/** A row without a level goes under the nearest row that has one. */
function levelsIn(sheet: Sheet, lines: Line[], column: number | null): number[] | null {
  const header = sheet.columns.find(({ index }) => index === column)?.header ?? '';
  if (!/level/i.test(header)) return null;
  return lines.map(({ source }) => Number(/^\d+$/.exec(cellText(source, column))?.[0] ?? Infinity));
}

/** Sets each row's parent. With no column for it, indents or numbers do, whichever nest more. */
export function nestRows(
  sheet: Sheet,
  lines: Line[],
  roles: ColumnRoles,
  notes: ImportNote[],
): void {
  const setParents = (parents: Parents) =>
    parents.forEach((parent, position) => (lines[position].row.parent = parent));
  const byNumberIn = (column: number | null) =>
    column === null ? [] : byOutlineNumber(lines, ({ source }) => cellValue(source, column));
  const levels = levelsIn(sheet, lines, roles.outline);
  const byLevel = parentsByLevel(rowsOf(lines), levels ?? []);

  const stated = byParentColumn(lines, roles, notes) ?? (levels?.every(Number.isFinite) && byLevel);
  if (stated) return setParents(stated);

  const shown = [
    byLevel,
    byIndent(lines, roles.name ?? 0),
    byNumberIn(roles.outline),
    byNumberIn(roles.id),
    byNumberInName(lines),
  ];
  setParents(shown.reduce((best, next) => (nestedCount(next) > nestedCount(best) ? next : best)));
  if (roles.phase === null) nestUnderHeadings(lines, roles.name ?? 0, notes);
}
