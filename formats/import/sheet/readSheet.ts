import { withoutFormulaGuard } from '@/formats/export/formulaGuard';
import { draftRow } from '@/formats/import/draft/rows';
import {
  cellText,
  cellValue,
  filledCells,
  oncePerText,
  type Line,
} from '@/formats/import/sheet/cells';
import { readDates } from '@/formats/import/sheet/dates';
import { readDurations } from '@/formats/import/sheet/durations';
import { isMilestoneMark, isWording } from '@/formats/import/sheet/marks';
import { nestRows } from '@/formats/import/sheet/nesting';
import { withPhaseHeadings } from '@/formats/import/sheet/phaseColumn';
import { readPredecessors } from '@/formats/import/sheet/predecessors';
import { readProgress } from '@/formats/import/sheet/progress';
import { quoted } from '@/formats/import/text';
import type {
  ColumnRoles,
  DateOrder,
  Draft,
  ImportNote,
  ImportPreview,
  Sheet,
  SheetRow,
} from '@/types/import.types';

const NO_NAMES_MESSAGE = 'No row has a task name. Choose the column that holds the names.';

function hasDates(source: SheetRow, roles: ColumnRoles): boolean {
  return Boolean(cellValue(source, roles.start) || cellValue(source, roles.end));
}

function isTotal(name: string, source: SheetRow, roles: ColumnRoles): boolean {
  if (!/^((grand |sub-?)?totals?|sum):?$/i.test(name)) return false;
  return !hasDates(source, roles) && !cellValue(source, roles.predecessors);
}

/** A section's name is often merged across the table, which saves it in the first column. */
function bannerIn(source: SheetRow, roles: ColumnRoles): string {
  const column = source.cells.findIndex((cell) => cell.trim() !== '');
  const isBanner =
    column < (roles.name ?? 0) && column !== roles.phase && filledCells(source).length === 1;
  return isBanner && isWording(cellText(source, column)) ? cellText(source, column) : '';
}

/** A phase that is a single dated row need not repeat its name as a task's. */
function nameIn(source: SheetRow, roles: ColumnRoles): string {
  if (roles.name === null) return '';
  return (
    cellText(source, roles.name) || (hasDates(source, roles) ? cellText(source, roles.phase) : '')
  );
}

function namedLines(sheet: Sheet, roles: ColumnRoles, notes: ImportNote[]): Line[] {
  const lines: Line[] = [];
  const isMilestone = oncePerText(isMilestoneMark);
  for (const source of sheet.rows) {
    const taskName = nameIn(source, roles);
    const name = taskName || bannerIn(source, roles);
    if (name && !isTotal(name, source, roles)) {
      const row = draftRow(source.number, name);
      const text = roles.notes === null ? '' : (source.cells[roles.notes] ?? '');
      row.notes = text.trim() ? withoutFormulaGuard(text) : '';
      row.isMilestone = isMilestone(cellText(source, roles.milestone));
      row.isHeading = !taskName;
      lines.push({ source, row });
      continue;
    }
    const cells = filledCells(source);
    if (cells.length === 1 && cellText(source, roles.phase)) continue;
    const message = `The row with ${quoted(cells[0])} ${name ? 'is a total' : 'has no task name'}, so it is left out.`;
    notes.push({ row: source.number, kind: 'leftOut', message });
  }
  return lines;
}

export function readSheet(
  sheet: Sheet,
  roles: ColumnRoles,
  dateOrder: DateOrder | undefined,
): { draft: Draft } & Pick<ImportPreview, 'dateQuestion' | 'problem'> {
  const notes = sheet.notes.slice();
  const lines = namedLines(sheet, roles, notes);
  const { dateQuestion, problem } = readDates(sheet, lines, roles, dateOrder, notes);
  const week = readDurations(
    lines,
    sheet.columns.find(({ index }) => index === roles.duration),
    notes,
  );
  readProgress(lines, roles.progress, notes);
  nestRows(sheet, lines, roles, notes);

  const rows = withPhaseHeadings(sheet, lines, roles.phase);
  const draft: Draft = { name: sheet.title, week, rows, links: [], strayLinks: [], notes };
  readPredecessors(sheet, lines, roles, draft);
  return { draft, dateQuestion, problem: lines.length === 0 ? NO_NAMES_MESSAGE : problem };
}
