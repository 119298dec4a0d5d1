import { isUndated, noteOn, parentsByLevel } from '@/formats/import/draft/rows';
import { cellText, cellValue, type Line } from '@/formats/import/sheet/cells';
import { bareReferences, createDirectory, keyOf } from '@/formats/import/sheet/directory';
import { nestUnderHeadings } from '@/formats/import/sheet/headings';
import { readIndents } from '@/formats/import/sheet/indents';
import { quoted } from '@/formats/import/text';
import type { WorkCalendar } from '@/types/calendar.types';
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
  calendar: WorkCalendar,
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

  const indents = readIndents(lines, roles.name ?? 0, calendar);
  const byNumbers = [byNumberIn(roles.outline), byNumberIn(roles.id), byNumberInName(lines)];
  // The first wins a tie, so indents that leave a doubt come last.
  const shown =
    indents.notes.length > 0
      ? [byLevel, ...byNumbers, indents.parents]
      : [byLevel, indents.parents, ...byNumbers];
  const parents = shown.reduce((best, next) =>
    nestedCount(next) > nestedCount(best) ? next : best,
  );
  setParents(parents);
  const wentByIndents = parents === indents.parents || nestedCount(parents) === 0;
  if (wentByIndents) indents.notes.forEach((note) => notes.push(note));
  if (roles.phase === null) nestUnderHeadings(lines, roles.name ?? 0, notes);
}
