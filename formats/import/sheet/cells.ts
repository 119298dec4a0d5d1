import { withoutFormulaGuard } from '@/formats/export/formulaGuard';
import { oneLine } from '@/formats/import/text';
import type { DraftRow, SheetRow } from '@/types/import.types';

/** Comes along unseen with pasted text. Only a name keeps it, since some scripts break lines there. */
const ZERO_WIDTH_SPACE = '\u200b';

/** A row of the sheet beside what is being read from it. */
export interface Line {
  source: SheetRow;
  row: DraftRow;
}

/** The cell as typed, but on one line. Empty when the role has no column. */
export function cellText({ cells }: SheetRow, column: number | null): string {
  const cell = column === null ? '' : cells[column];
  return cell ? oneLine(withoutFormulaGuard(cell)) : '';
}

/** What people and programs write in a cell to say that it has no value. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—?/]+|#?n\/?a|none|null|nan|tb[acd])$/i.test(text);
}

export function cellValue(source: SheetRow, column: number | null): string {
  const text = cellText(source, column).replaceAll(ZERO_WIDTH_SPACE, '').trim();
  return text && isPlaceholder(text) ? '' : text;
}

export function filledCells({ cells }: SheetRow): string[] {
  return cells.filter((cell) => cell.trim() !== '');
}

/** A column repeats a few texts many times, so each is read once. */
export function oncePerText<Value>(read: (text: string) => Value): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    if (!values.has(text)) values.set(text, read(text));
    return values.get(text) as Value;
  };
}
