import { readDateCell } from '@/formats/import/dates/dateCell';
import { cellText, cellValue, filledCells } from '@/formats/import/sheet/cells';
import { findHeader, titleIn } from '@/formats/import/sheet/header';
import { headerWords, isKnownHeader } from '@/formats/import/sheet/headerWords';
import { guessRoles } from '@/formats/import/sheet/roles';
import { splitRows } from '@/formats/import/sheet/splitRows';
import { checkTaskCount } from '@/formats/import/taskLimit';
import { oneLine, quoted, shorten } from '@/formats/import/text';
import { PlanError } from '@/planning/planError';
import type { ColumnRoles, ImportNote, Sheet, SheetRow } from '@/types/import.types';

const SAMPLES_PER_COLUMN = 40;
const SAMPLE_LENGTH = 100;
const NO_PLAN_MESSAGE =
  'No plan was found. A sheet needs a row for each task, with a column of names and columns of dates or durations, under headers such as Task, Start and End.';

function samplesOf(rows: SheetRow[]): Map<number, string[]> {
  const samples = new Map<number, string[]>();
  for (const row of rows) {
    row.cells.forEach((cell, index) => {
      if (cell === '' || samples.get(index)?.length === SAMPLES_PER_COLUMN) return;
      const value = shorten(cellValue(row, index), SAMPLE_LENGTH);
      if (value) samples.set(index, [...(samples.get(index) ?? []), value]);
    });
  }
  return samples;
}

/** Of two date columns under unknown headers, the one with the earlier dates is the start. */
function withDatesInOrder(roles: ColumnRoles, header: SheetRow, rows: SheetRow[]): ColumnRoles {
  const columns = [roles.start, roles.end];
  if (columns.some((column) => isKnownHeader(cellText(header, column)))) return roles;
  const lengths = rows.slice(0, SAMPLES_PER_COLUMN).flatMap((row) => {
    const [start, end] = columns.map((column) => readDateCell(cellText(row, column))[0]);
    return (['dayFirst', 'monthFirst'] as const).map(
      (order) => (end?.[order] ?? NaN) - (start?.[order] ?? NaN),
    );
  });
  const isReversed = lengths.some((days) => days < 0) && !lengths.some((days) => days > 0);
  return isReversed ? { ...roles, start: roles.end, end: roles.start } : roles;
}

function layoutNotes(
  above: SheetRow[],
  header: SheetRow,
  rows: SheetRow[],
  title: string,
): ImportNote[] {
  const notes: ImportNote[] = [];
  for (const row of above) {
    const cells = filledCells(row);
    if (cells.some((cell) => oneLine(cell) === title)) continue;
    const message = `${quoted(cells[0])} is above the headers, so it is left out.`;
    notes.push({ row: row.number, kind: 'leftOut', message });
  }
  for (const { number, cells } of rows) {
    const extra = cells.slice(header.cells.length).find((cell) => cell.trim());
    if (!extra) continue;
    const message = `${quoted(extra)} lies beyond the last header, so this row’s cells may have shifted.`;
    notes.push({ row: number, kind: 'unreadable', message });
  }
  return notes;
}

/** Finds the table in separated text, and guesses what each of its columns is for. */
export function parseSheet(text: string): Sheet {
  // JSON has commas and dates enough to pass for a sheet.
  if (/^\s*(\[\s*)?\{\s*"/.test(text)) throw new PlanError(NO_PLAN_MESSAGE);
  const allRows = splitRows(text);
  const place = findHeader(allRows);
  const header = allRows[place] ?? { number: 0, cells: [] };
  const repeatsHeader = ({ cells }: SheetRow) =>
    cells.every((cell, index) => cell === header.cells[index]);
  const rows = allRows
    .slice(place + 1)
    .filter((row) => row.cells.length < 2 || !repeatsHeader(row));
  checkTaskCount(rows.length);

  const samples = samplesOf(rows);
  const headed = header.cells.flatMap((cell, index) => (cell.trim() ? index : []));
  const indexes = [...new Set([...headed, ...samples.keys()])].sort((a, b) => a - b);
  const guessedRoles = guessRoles(
    indexes.map((index) => ({
      index,
      words: headerWords(cellText(header, index)),
      samples: samples.get(index) ?? [],
    })),
  );
  const isTable = place >= 0 || guessedRoles.start !== null || guessedRoles.duration !== null;
  if (!isTable || rows.length === 0) throw new PlanError(NO_PLAN_MESSAGE);

  const above = allRows.slice(0, Math.max(0, place));
  const title = titleIn(above);
  const columns = indexes.map((index) => ({
    index,
    header: shorten(cellText(header, index), SAMPLE_LENGTH) || `Column ${index + 1}`,
    sample: samples.get(index)?.[0] ?? '',
  }));
  return {
    title,
    columns,
    guessedRoles: withDatesInOrder(guessedRoles, header, rows),
    rows,
    notes: place < 0 ? [] : layoutNotes(above, header, rows, title),
  };
}
