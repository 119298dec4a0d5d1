import { escapeText } from '@/formats/escaping';
import type { Cells, Column, Table } from '@/formats/export/table';
import { createStyles } from '@/formats/export/workbookStyles';
import { dayOf } from '@/planning/dates/days';
import { isPhaseRow, type PhaseRow } from '@/planning/outline/rows';
import { PlanError } from '@/planning/planError';
import type { Day } from '@/types/calendar.types';

// Excel's limits. It calls a file that passes one damaged.
const DEEPEST_GROUP = 7;
const LONGEST_CELL = 32_767;

const SERIAL_OF_DAY_ZERO = 25_569;
const FIRST_OF_MARCH_1900 = dayOf(1900, 3, 1);

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Excel counts a 29 February 1900, which there never was. */
function serialOf(day: Day): number {
  return day + SERIAL_OF_DAY_ZERO - Number(day < FIRST_OF_MARCH_1900);
}

function numberIn({ kind }: Column, value: number): number {
  if (kind === 'date') return serialOf(value);
  return kind === 'percent' ? value / 100 : value;
}

/** Excel reads `_x000B_` as a character that XML cannot hold, so a typed `_x000B_` is coded too. */
const NEEDS_CODE = /[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4})/g;

function textItem(text: string): string {
  if (text.length > LONGEST_CELL) {
    throw new PlanError(
      'A list in this project is too long for a cell in Excel. Export a .csv file instead.',
    );
  }
  const coded = text.replace(NEEDS_CODE, (character) => {
    return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  });
  return `<si><t xml:space="preserve">${escapeText(coded)}</t></si>`;
}

/** What a phase's row shows for its tasks, also while its group is closed. */
function summaryCells({ phase, span, progress }: PhaseRow): Cells {
  return { name: phase.name, ...(span && { ...span, progress }) };
}

function widthElement({ width }: Column, place: number): string {
  return `<col min="${place + 1}" max="${place + 1}" width="${width}" customWidth="1"/>`;
}

/** What goes inside the sheet, and inside the lists of texts and styles that its cells refer to. */
export function sheetContents({ columns, lines }: Table) {
  const styles = createStyles();
  const textNumbers = new Map<string, number>();

  function cellElement(place: number, rowNumber: number, value: string | number, style: number) {
    const opening = `<c r="${COLUMN_LETTERS[place]}${rowNumber}" s="${style}"`;
    if (typeof value === 'number') {
      return `${opening}><v>${numberIn(columns[place], value)}</v></c>`;
    }
    if (!textNumbers.has(value)) textNumbers.set(value, textNumbers.size);
    return `${opening} t="s"><v>${textNumbers.get(value)}</v></c>`;
  }

  const headers = columns.map(({ header, kind }, place) =>
    cellElement(place, 1, header, styles.ofHeader(kind)),
  );
  const groups = lines.map(({ depth }) => Math.min(depth, DEEPEST_GROUP));
  const rows = lines.map(({ row, depth, cells }, index) => {
    const rowNumber = index + 2;
    const isPhase = isPhaseRow(row);
    const values = isPhase ? { ...cells, ...summaryCells(row) } : cells;
    const elements = columns.map(({ key, kind }, place) => {
      const value = values[key] ?? '';
      if (value === '') return '';
      return cellElement(
        place,
        rowNumber,
        value,
        styles.ofCell(kind, isPhase, key === 'name' ? depth : 0),
      );
    });
    return `<row r="${rowNumber}" outlineLevel="${groups[index]}">${elements.join('')}</row>`;
  });

  const sheet = `
<sheetPr><outlinePr summaryBelow="0"/></sheetPr>
<dimension ref="A1:${COLUMN_LETTERS[columns.length - 1]}${lines.length + 1}"/>
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<sheetFormatPr defaultRowHeight="15" outlineLevelRow="${Math.max(0, ...new Set(groups))}"/>
<cols>${columns.map(widthElement).join('')}</cols>
<sheetData>
<row r="1" ht="32" customHeight="1">${headers.join('')}</row>
${rows.join('\n')}
</sheetData>`;
  return { sheet, texts: [...textNumbers.keys()].map(textItem).join(''), styles: styles.xml() };
}
