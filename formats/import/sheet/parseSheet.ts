import { candidatesOf } from '@/formats/import/sheet/candidates';
import { filledCells } from '@/formats/import/sheet/cells';
import { findHeader, titleIn } from '@/formats/import/sheet/header';
import { isHeaderFor, isKnownHeader } from '@/formats/import/sheet/headerWords';
import { guessRoles } from '@/formats/import/sheet/roles';
import { withoutTimeline } from '@/formats/import/sheet/timeline';
import { oneLine, quoted } from '@/formats/import/text';
import type { ImportNote, Sheet, SheetRow } from '@/types/import.types';

/** In a header of two rows, a cell that is merged across both is saved in the upper one. */
function headerAt(rows: SheetRow[], position: number): SheetRow {
  if (position < 0) return { number: 0, cells: [] };
  const { number, cells } = rows[position];
  const upper = rows[position - 1]?.number === number - 1 ? rows[position - 1].cells : [];
  const merged = (cell: string, index: number) =>
    cell === '' && isKnownHeader(upper[index] ?? '') ? upper[index] : cell;
  return { number, cells: cells.map(merged) };
}

function notesOnRowsAbove(above: SheetRow[], title: string): ImportNote[] {
  const [first, ...others] = above.filter(
    (row) => !title || !row.cells.some((cell) => oneLine(cell).endsWith(title)),
  );
  if (!first) return [];
  const rest =
    others.length > 0
      ? 'and the other rows above the headers are left out'
      : 'is above the headers, so it is left out';
  return [
    { row: first.number, kind: 'leftOut', message: `${quoted(filledCells(first)[0])} ${rest}.` },
  ];
}

/** A separator that is typed into a cell of a text file moves the cells after it along. */
function notesOnShiftedRows(header: SheetRow, rows: SheetRow[]): ImportNote[] {
  return rows.flatMap(({ number, cells }) => {
    const extra = cells.slice(header.cells.length).find((cell) => cell.trim());
    if (!extra) return [];
    const message = `${quoted(extra)} lies beyond the last header, so this row’s cells may have shifted.`;
    return { row: number, kind: 'unreadable', message };
  });
}

/** Finds the table, if there is one, and guesses what its columns are for. Only a workbook's sheets have names. */
export function parseSheet(written: SheetRow[], name = ''): Sheet | null {
  const { rows: allRows, headingRow } = withoutTimeline(written) ?? {
    rows: written,
    headingRow: 0,
  };
  const hasTimeline = allRows !== written;
  const found = findHeader(allRows);
  const position = found >= 0 ? found : allRows.findIndex(({ number }) => number === headingRow);
  const header = headerAt(allRows, position);
  const repeatsHeader = ({ cells }: SheetRow) =>
    cells.every((cell, index) => cell === header.cells[index]);
  const rows = allRows
    .slice(position + 1)
    .filter((row) => row.cells.length < 2 || !repeatsHeader(row));

  const candidates = candidatesOf(header, rows);
  const guessedRoles = guessRoles(candidates);
  const isPlan =
    hasTimeline ||
    (guessedRoles.start ?? guessedRoles.end ?? guessedRoles.duration) !== null ||
    header.cells.some((cell) => isHeaderFor('name', cell)) ||
    header.cells.filter(isKnownHeader).length > 1;
  if (!isPlan || rows.length === 0) return null;

  const above = allRows.slice(0, Math.max(0, position));
  const title = titleIn(above);
  const columns = candidates.map((column) => ({
    index: column.index,
    header: column.header || `Column ${column.index + 1}`,
    sample: column.samples[0] ?? '',
  }));
  const shifted = position >= 0 && name === '' ? notesOnShiftedRows(header, rows) : [];
  const notes = notesOnRowsAbove(above, title).concat(shifted);
  return { name, title, columns, guessedRoles, rows, hasTimeline, notes };
}
