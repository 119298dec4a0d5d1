import { NEEDS_FORMULA_GUARD } from '@/formats/export/formulaGuard';
import { SERIAL_OF_DAY_ZERO } from '@/formats/import/dates/dateCell';
import { filledCells } from '@/formats/import/sheet/cells';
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
/** Below these lie durations that took on a date's format, and above them the year 10000. */
const DATE_SERIALS = { least: 1000, most: 2_950_000 };
/** Only a timeline runs further, and one far cell in each row would fill the memory. */
const MOST_COLUMNS = 500;
/** Excel shows no more, and so hides that it stores 1.1 as 1.1000000000000001. */
const SHOWN_DIGITS = 15;

const contentOf = (element: XmlElement) => String(element['#text'] ?? '');
const shownNumber = (number: number) => String(Number(number.toPrecision(SHOWN_DIGITS)));

/** A text is in one piece, or in runs that each have their own font. */
export function readText(element: XmlElement): string {
  return [element, ...children(element, 'r')]
    .map((run) => contentOf(child(run, 't')))
    .join('')
    .replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function cellText(cell: XmlElement, style: CellStyle | undefined, shared: Shared): string {
  const type = textOf(cell, 't') || 'n';
  const value = contentOf(child(cell, 'v'));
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

/** "C7" is in column 2. Null for a cell without an address, which follows the one before it. */
function columnOf(cell: XmlElement): number | null {
  const letters = /^[A-Z]+/.exec(textOf(cell, 'r'))?.[0];
  if (!letters) return null;
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** The filled rows, with each cell as the text that a CSV file would hold. */
export function readRows(worksheet: XmlElement, shared: Shared): SheetRow[] {
  const rows = children(child(worksheet, 'sheetData'), 'row').map((row, place) => {
    const cells: string[] = [];
    const indents: number[] = [];
    for (const cell of children(row, 'c')) {
      const column = columnOf(cell) ?? cells.length;
      if (column >= MOST_COLUMNS) break;
      const style = shared.styles[numberOf(cell, 's') ?? 0];
      while (cells.length < column) cells.push('');
      const text = cellText(cell, style, shared);
      // The reader takes one apostrophe off a guarded text, but in a workbook it was typed.
      cells[column] = text.startsWith("'") && NEEDS_FORMULA_GUARD.test(text) ? `'${text}` : text;
      if (style?.indent) indents[column] = style.indent;
    }
    return { number: numberOf(row, 'r') ?? place + 1, cells, indents };
  });
  return rows.filter((row) => filledCells(row).length > 0);
}
