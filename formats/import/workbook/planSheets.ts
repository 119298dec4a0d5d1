import { cellValue } from '@/formats/import/sheet/cells';
import { parseSheet } from '@/formats/import/sheet/parseSheet';
import { TOO_MANY_TASKS } from '@/formats/import/taskLimit';
import { quoted } from '@/formats/import/text';
import type { Tab } from '@/formats/import/workbook/readWorkbook';
import { PlanError } from '@/planning/planError';
import type { Sheet } from '@/types/import.types';

/** A sheet with this share of the most dated tasks on any sheet is as likely to be the plan. */
const ABOUT_AS_MANY = 0.75;

interface Table {
  sheet: Sheet;
  isHidden: boolean;
  /** Rows with two of a start, an end, a duration and dependencies. A log has only one date a row. */
  scheduledRows: number;
  /** Rows with at least one of those. */
  datedRows: number;
  namedRows: number;
}

function tableOf(sheet: Sheet, { isHidden }: Tab): Table {
  const roles = sheet.guessedRoles;
  const columns = [roles.start, roles.end, roles.duration, roles.predecessors ?? roles.successors];
  const counts = sheet.rows
    .filter((row) => cellValue(row, roles.name))
    .map((row) => columns.filter((column) => cellValue(row, column)).length);
  const rowsWith = (least: number) => counts.filter((count) => count >= least).length;
  return {
    sheet,
    isHidden,
    scheduledRows: rowsWith(2),
    datedRows: rowsWith(1),
    namedRows: counts.length,
  };
}

function likelierFirst(a: Table, b: Table): number {
  return (
    Number(a.isHidden) - Number(b.isHidden) ||
    b.scheduledRows - a.scheduledRows ||
    Number(b.sheet.hasTimeline) - Number(a.sheet.hasTimeline) ||
    b.datedRows - a.datedRows ||
    b.namedRows - a.namedRows
  );
}

/** The tabs that hold a table, the likeliest plan first. */
export function planSheetsOf(tabs: Tab[]): Sheet[] {
  const tables = tabs.flatMap((tab) => {
    const sheet = tab.rows && parseSheet(tab.rows, tab.name);
    return sheet ? tableOf(sheet, tab) : [];
  });
  // A long table of other data beside the plan is no reason to refuse the workbook.
  for (const { name } of tabs.filter(({ rows }) => rows === null)) {
    if (tables.length === 0) throw new PlanError(TOO_MANY_TASKS);
    const message = `The sheet ${quoted(name)} has more rows than a plan can have, so it is not read.`;
    for (const { sheet } of tables) sheet.notes.push({ row: null, kind: 'leftOut', message });
  }
  const ranked = tables.slice().sort(likelierFirst);
  const [best] = ranked;
  // Logs and old copies stand behind the plan, so the order of the tabs settles a near tie.
  const nearTies = tables.filter(
    ({ isHidden, scheduledRows }) =>
      !isHidden && scheduledRows > best.scheduledRows * ABOUT_AS_MANY,
  );
  return [...new Set([...nearTies, ...ranked])].map(({ sheet }) => sheet);
}
