import { isUndated, nestByLevel, noteOn } from '@/formats/import/draft/rows';
import { cellText, cellValue, filledCells, type Line } from '@/formats/import/sheet/cells';
import { createDirectory, keyOf, withoutPageAddresses } from '@/formats/import/sheet/directory';
import { quoted } from '@/formats/import/text';
import type { ColumnRoles, DraftRow, ImportNote, Sheet } from '@/types/import.types';

const LONGEST_OUTLINE_NUMBER = 100;

function nestByParent(lines: Line[], roles: ColumnRoles, notes: ImportNote[]): void {
  const ids = lines.map(({ source }) => cellText(source, roles.id ?? roles.outline));
  const directory = createDirectory(lines, ids, notes);
  lines.forEach(({ source, row }, place) => {
    const text = withoutPageAddresses(cellValue(source, roles.parent));
    row.parent = directory.find(text, row);
    if (text && text !== '0' && !row.parent) {
      notes.push(
        noteOn(row, 'unreadable', `belongs under ${quoted(text)}, which is not in the sheet`),
      );
    }
    directory.leave(place);
  });
}

function liesApart(a: DraftRow, b: DraftRow): boolean {
  return (
    (a.start ?? -Infinity) > (b.end ?? Infinity) || (b.start ?? -Infinity) > (a.end ?? Infinity)
  );
}

function nestByIndent(lines: Line[], nameColumn: number): void {
  const rows = lines.map(({ row }) => row);
  // One space is a slip of the thumb, and so is an indent under a row whose dates lie elsewhere.
  const levels = lines.map(({ source }) => {
    const spaces = (source.cells[nameColumn] ?? '').replace(/\t/g, '  ').search(/\S/);
    return (source.indents?.[nameColumn] ?? 0) + (Math.max(0, spaces) >> 1);
  });
  nestByLevel(rows, levels);
  for (const row of rows) {
    if (row.parent && liesApart(row, row.parent)) row.parent = row.parent.parent;
  }
}

function nestByOutlineNumber(lines: Line[], numberOf: (line: Line) => string): void {
  const above = new Map<string, DraftRow>();
  for (const line of lines) {
    const key = keyOf(numberOf(line).slice(0, LONGEST_OUTLINE_NUMBER));
    const parts = key.split('.');
    for (let length = parts.length - 1; length > 0 && !line.row.parent; length--) {
      line.row.parent = above.get(parts.slice(0, length).join('.')) ?? null;
    }
    above.set(key, line.row);
  }
}

/** A phase has no dates of its own, so a numbered list in which every row has them stays a list. */
function nestByNumberInName(lines: Line[]): void {
  nestByOutlineNumber(lines, ({ row }) => /^\d[\d.]*(?=[\s):])/.exec(row.name)?.[0] ?? '');
  if (lines.some(({ row }) => row.parent && isUndated(row.parent))) return;
  for (const { row } of lines) row.parent = null;
}

/** A row with nothing but a name heads the scheduled rows after it. */
function markHeadings(lines: Line[], notes: ImportNote[]): void {
  const isScheduled = (row?: DraftRow) => row && (!isUndated(row) || row.duration !== null);
  lines.forEach(({ source, row }, place) => {
    if (isScheduled(row) || !isScheduled(lines[place + 1]?.row) || filledCells(source).length > 1) {
      return;
    }
    row.isHeading = true;
    notes.push(noteOn(row, 'assumed', 'has only a name, so it is the phase of the rows below it'));
  });
}

function nestByHeadings(lines: Line[]): void {
  let heading: DraftRow | null = null;
  for (const { row } of lines) {
    if (row.isHeading) heading = row;
    else row.parent = heading;
  }
}

/** Sets each row's parent, in the first of the ways of showing an outline that the sheet uses. */
export function nestRows(
  sheet: Sheet,
  lines: Line[],
  roles: ColumnRoles,
  notes: ImportNote[],
): void {
  const isFlat = () => lines.every(({ row }) => row.parent === null);
  const outline = sheet.columns.find(({ index }) => index === roles.outline);
  if (roles.parent !== null) nestByParent(lines, roles, notes);
  if (outline && /level/i.test(outline.header) && isFlat()) {
    const levels = lines.map(({ source }) => parseInt(cellText(source, outline.index), 10));
    nestByLevel(
      lines.map(({ row }) => row),
      levels.map((level) => (Number.isNaN(level) ? Infinity : level)),
    );
    // Levels say all there is to say, also when they are all the same.
    if (
      !levels.some(Number.isNaN) &&
      !lines.some(({ source }) => cellText(source, outline.index).includes('.'))
    ) {
      return;
    }
  }
  if (roles.name !== null && isFlat()) nestByIndent(lines, roles.name);
  if (outline && isFlat()) {
    nestByOutlineNumber(lines, ({ source }) => cellValue(source, outline.index));
  }
  if (roles.id !== null && isFlat()) {
    nestByOutlineNumber(lines, ({ source }) => cellValue(source, roles.id));
  }
  if (isFlat()) nestByNumberInName(lines);
  if (roles.phase !== null || !isFlat()) return;
  if (!lines.some(({ row }) => row.isHeading)) markHeadings(lines, notes);
  nestByHeadings(lines);
}
