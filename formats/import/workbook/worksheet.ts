import { NEEDS_FORMULA_GUARD } from '@/formats/export/formulaGuard';
import { SERIAL_OF_DAY_ZERO, looksLikeDate } from '@/formats/import/dates/dateCell';
import { filledCells, oncePerText } from '@/formats/import/sheet/cells';
import type { CellStyle } from '@/formats/import/workbook/cellStyles';
import {
  child,
  children,
  flagOf,
  numberOf,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import { isoFromDay } from '@/planning/dates/days';
import type { SheetRow } from '@/types/import.types';

/** What the sheets of a workbook have in common. */
export interface Shared {
  texts: string[];
  styles: CellStyle[];
  countsFrom1904: boolean;
}

const DAYS_FROM_1900_TO_1904 = 1462;
/** A smaller number in a date's format is a duration, and a larger one is past the year 9999. */
const DATE_SERIALS = { least: 1000, most: 2_950_000 };
/** Rows are padded up to their last cell, so columns are capped. Only a timeline runs further. */
const MOST_COLUMNS = 500;
/** Excel shows no more, and so hides that it stores 1.1 as 1.1000000000000001. */
const SHOWN_DIGITS = 15;

const shownNumber = (number: number) => String(Number(number.toPrecision(SHOWN_DIGITS)));

/** A text is in one piece, or in runs that each have their own font. */
export function readText(element: XmlElement): string {
  return [element, ...children(element, 'r')]
    .map((run) => child(run, 't').text ?? '')
    .join('')
    .replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function cellText(cell: XmlElement, style: CellStyle | undefined, shared: Shared): string {
  const type = textOf(cell, 't') || 'n';
  const value = child(cell, 'v').text ?? '';
  if (type === 'inlineStr') return readText(child(cell, 'is'));
  if (value === '') return '';
  if (type === 's') return shared.texts[Number(value)] ?? '';
  if (type === 'b') return flagOf(cell, 'v') ? 'TRUE' : 'FALSE';
  if (type !== 'n') return value;

  const number = Number(value);
  if (style?.shows === 'percent') return `${shownNumber(number * 100)}%`;
  const isDate =
    style?.shows === 'date' && number >= DATE_SERIALS.least && number <= DATE_SERIALS.most;
  if (!isDate) return shownNumber(number);
  const serial = Math.floor(number) + (shared.countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0);
  return isoFromDay(serial - SERIAL_OF_DAY_ZERO);
}

/** "C" is column 2. */
function columnNamed(letters: string): number {
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** A date that is merged down beside several tasks is saved only in the row of the first. */
function copyMergedDates(worksheet: XmlElement, rows: SheetRow[]): void {
  const byNumber = new Map(rows.map((row) => [row.number, row]));
  for (const merge of children(child(worksheet, 'mergeCells'), 'mergeCell')) {
    const [, letters = '', top, bottom] =
      /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(textOf(merge, 'ref')) ?? [];
    const column = columnNamed(letters);
    const text = byNumber.get(Number(top))?.cells[column] ?? '';
    if (!looksLikeDate(text)) continue;
    for (let number = Number(top) + 1; number <= Number(bottom); number++) {
      const cells = byNumber.get(number)?.cells;
      if (!cells || cells[column]) break;
      put(cells, column, text);
    }
  }
}

function put(cells: string[], column: number, text: string): void {
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

/** Microsoft's templates begin with a column of unseen instructions for screen readers. */
function emptyInstructions(rows: { cells: string[]; looks: (CellStyle | undefined)[] }[]): void {
  const isSeen = (column: number) =>
    rows.some(({ cells, looks }) => cells[column] && !looks[column]?.isWhiteOnWhite);
  if (!isSeen(0) && isSeen(1)) for (const { cells } of rows) cells[0] = '';
}

/** The filled rows, with each cell as the text that a CSV file would hold. */
export function readRows(worksheet: XmlElement, shared: Shared): SheetRow[] {
  const columnOf = oncePerText(columnNamed);
  const rows = children(child(worksheet, 'sheetData'), 'row').map((row, position) => {
    const cells: string[] = [];
    const looks: CellStyle[] = [];
    for (const cell of children(row, 'c')) {
      const letters = textOf(cell, 'r').replace(/\d+/, '');
      // A cell without an address follows the one before it.
      const column = letters ? columnOf(letters) : cells.length;
      if (column >= MOST_COLUMNS) break;
      looks[column] = shared.styles[Number(textOf(cell, 's'))];
      const text = cellText(cell, looks[column], shared);
      // The reader takes one apostrophe off a guarded text, but in a workbook it was typed.
      const looksGuarded = text.startsWith("'") && NEEDS_FORMULA_GUARD.test(text);
      put(cells, column, looksGuarded ? `'${text}` : text);
    }
    return { number: numberOf(row, 'r') ?? position + 1, cells, looks };
  });
  emptyInstructions(rows);
  const filled = rows.filter((row) => filledCells(row).length > 0);
  copyMergedDates(worksheet, filled);
  return filled;
}
