import { cellValue } from '@/formats/import/sheet/cells';
import { parseSheet } from '@/formats/import/sheet/parseSheet';
import { TOO_MANY_TASKS } from '@/formats/import/taskLimit';
import { quoted } from '@/formats/import/text';
import type { Tab } from '@/formats/import/workbook/readWorkbook';
import { PlanError } from '@/planning/planError';
import type { Sheet } from '@/types/import.types';

/** What speaks for a sheet being the plan, the weightiest first. A log has one date a row, a plan two. */
function meritsOf({ rows, guessedRoles: roles, hasTimeline }: Sheet, { isHidden }: Tab): number[] {
  const columns = [roles.start, roles.end, roles.duration, roles.predecessors];
  const counts = rows
    .filter((row) => cellValue(row, roles.name))
    .map((row) => columns.filter((column) => cellValue(row, column)).length);
  const rowsWith = (least: number) => counts.filter((count) => count >= least).length;
  return [Number(!isHidden), rowsWith(2), Number(hasTimeline), rowsWith(1), rowsWith(0)];
}

/** The tabs that hold a table, the likeliest plan first. */
export function planSheetsOf(tabs: Tab[]): Sheet[] {
  const found = tabs.flatMap((tab) => {
    const sheet = tab.rows && parseSheet(tab.rows, tab.name);
    return sheet ? { sheet, merits: meritsOf(sheet, tab) } : [];
  });
  // A long table of other data beside the plan is no reason to refuse the workbook.
  for (const { name } of tabs.filter(({ rows }) => rows === null)) {
    if (found.length === 0) throw new PlanError(TOO_MANY_TASKS);
    const message = `The sheet ${quoted(name)} has more rows than a plan can have, so it is not read.`;
    for (const { sheet } of found) sheet.notes.push({ row: null, kind: 'leftOut', message });
  }
  const lead = (a: number[], b: number[]) =>
    a.map((merit, place) => merit - b[place]).find(Boolean) ?? 0;
  return found.sort((a, b) => lead(b.merits, a.merits)).map(({ sheet }) => sheet);
}
