import { draftRow } from '@/formats/import/draft/rows';
import { cellText, cellValue, filledCells, type Line } from '@/formats/import/sheet/cells';
import { readDates } from '@/formats/import/sheet/dates';
import { dependencyColumns, readDependencies } from '@/formats/import/sheet/dependencyColumns';
import { isOwnSheet, isoDaysIn, readDetails } from '@/formats/import/sheet/details';
import { readDurations } from '@/formats/import/sheet/durations';
import { leaveOutExtraRows } from '@/formats/import/sheet/extraRows';
import { isWording } from '@/formats/import/sheet/marks';
import { nestRows } from '@/formats/import/sheet/nesting';
import { withPhaseHeadings } from '@/formats/import/sheet/phaseColumn';
import { readProgress } from '@/formats/import/sheet/progress';
import { chosenRoles } from '@/formats/import/sheet/roles';
import { quoted } from '@/formats/import/text';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import type {
  ColumnRoles,
  Draft,
  ImportChoices,
  ImportNote,
  Sheet,
  SheetColumn,
  SheetReading,
  SheetRow,
} from '@/types/import.types';

const PAINTED_BARS_NOTE: ImportNote = {
  row: null,
  kind: 'leftOut',
  message:
    'This sheet paints its bars and has no column of dates, so its tasks come without their dates.',
};
const NO_NAMES_MESSAGE = 'No row has a task name. Choose the column that holds the names.';

function hasDates(source: SheetRow, roles: ColumnRoles): boolean {
  return Boolean(cellValue(source, roles.start) || cellValue(source, roles.end));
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

/** A phase's own row has an outline number but no id, and names no other task. */
function phaseRowIn(source: SheetRow, roles: ColumnRoles): string {
  const phase = cellText(source, roles.phase);
  const isTask = roles.id === null ? hasDates(source, roles) : cellText(source, roles.id) !== '';
  const namesTask = !['', phase].includes(cellText(source, roles.name));
  return cellText(source, roles.outline) && !isTask && !namesTask ? phase : '';
}

function namedLines(sheet: Sheet, roles: ColumnRoles, notes: ImportNote[]): Line[] {
  const lines: Line[] = [];
  for (const source of sheet.rows) {
    const phaseName = phaseRowIn(source, roles);
    const taskName = phaseName ? '' : nameIn(source, roles);
    const name = phaseName || taskName || bannerIn(source, roles);
    if (name) {
      const row = draftRow(source.number, name);
      row.isHeading = !taskName;
      lines.push({ source, row });
      continue;
    }
    const cells = filledCells(source);
    const labels = [roles.phase, roles.id, roles.outline].filter((column) =>
      cellText(source, column),
    );
    if (cells.length === labels.length) continue;
    const message = `The row with ${quoted(cells[0])} has no task name, so it is left out.`;
    notes.push({ row: source.number, kind: 'leftOut', message });
  }
  return lines;
}

function unreadColumnsOf(sheet: Sheet, lines: Line[], roles: ColumnRoles): SheetColumn[] {
  const read = new Set([...Object.values(roles), ...dependencyColumns(sheet, roles)]);
  const holdsMore = (index: number) =>
    lines.some(({ source, row }) => !['', row.name].includes(cellValue(source, index)));
  return sheet.columns.filter(({ index }) => !read.has(index) && holdsMore(index));
}

export function readSheet(
  sheet: Sheet,
  choices: ImportChoices,
): { draft: Draft; reading: SheetReading; problem: string | null } {
  const { name, columns } = sheet;
  const roles = chosenRoles(sheet.guessedRoles, choices.roles ?? {});
  const notes = sheet.notes.slice();
  if (sheet.hasTimeline && (roles.start ?? roles.end) === null) notes.push(PAINTED_BARS_NOTE);
  const lines = namedLines(sheet, roles, notes);
  readDetails(lines, roles, notes);
  const { problem, ...dates } = readDates(sheet, lines, roles, choices, notes);
  const durations = columns.find(({ index }) => index === roles.duration);
  const { week, durationUnit } = readDurations(lines, durations, choices.durationUnit, notes);
  const daysOff = sheet.rows.flatMap((source) => isoDaysIn(cellText(source, roles.daysOff)));
  week.extraDaysOff = [...new Set(daysOff)].sort((a, b) => a - b);
  readProgress(lines, roles.progress, notes);
  leaveOutExtraRows(lines, roles);
  nestRows(sheet, lines, roles, calendarWithDaysOff(week, []), notes);

  const rows = withPhaseHeadings(sheet, lines, roles.phase);
  const unreadColumns = unreadColumnsOf(sheet, lines, roles);
  const draft: Draft = {
    name: sheet.title,
    isOwn: isOwnSheet(roles),
    week,
    rows,
    dependencies: [],
    strayDependencies: [],
    unread: sheet.hasTimeline ? ['The timeline beside the table'] : [],
    notes,
  };
  readDependencies(sheet, lines, roles, draft);
  return {
    draft,
    reading: { name, columns, roles, unreadColumns, durationUnit, ...dates },
    problem: lines.length === 0 ? NO_NAMES_MESSAGE : problem,
  };
}
