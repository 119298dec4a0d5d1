import { isUndated } from '@/formats/import/draft/rows';
import { cellValue, type Line } from '@/formats/import/sheet/cells';
import { hasOnlyName, isScheduled } from '@/formats/import/sheet/headings';
import type { ColumnRoles } from '@/types/import.types';

const TOTAL = /^((grand |sub-?)?totals?|sum|summe|gesamt|totale|totaal)\b:?| total:?$/i;
/** A smaller number is too often the sum by chance, as 3 is after 1 and 2. */
const SMALLEST_SUM = 10;

/** "Total" may sum up the durations, but "Total rewire" with a duration is a task. */
function isNamedTotal({ source, row }: Line, roles: ColumnRoles): boolean {
  if (!TOTAL.test(row.name)) return false;
  const saysOnlyTotal = row.name.replace(TOTAL, '') === '';
  return saysOnlyTotal || roles.start !== null || !cellValue(source, roles.duration);
}

/** In any language, a last row is a total if it has no duration and adds up a column such as the costs. */
function addsUpRowsAbove(line: Line, lines: Line[], roles: ColumnRoles): boolean {
  if (line !== lines.at(-1) || isScheduled(line)) return false;
  return line.source.cells.some((_, column) => {
    const numberIn = ({ source }: Line) => Number(cellValue(source, column).replace(/\D/g, ''));
    if (Object.values(roles).includes(column) || numberIn(line) < SMALLEST_SUM) return false;
    const above = lines.slice(0, -1).map(numberIn).filter(Boolean);
    return above.length > 1 && above.reduce((sum, number) => sum + number) === numberIn(line);
  });
}

function leaveOutTotals(lines: Line[], roles: ColumnRoles): void {
  for (const line of lines) {
    const { source, row } = line;
    const hasDependency =
      cellValue(source, roles.predecessors) || cellValue(source, roles.successors);
    if (row.isHeading || !isUndated(row) || hasDependency) continue;
    if (isNamedTotal(line, roles) || addsUpRowsAbove(line, lines, roles)) {
      row.leftOutBecause = 'is a total';
    }
  }
}

/** Legends and footnotes stand under the table, after an empty row. */
function leaveOutFootnotes(lines: Line[]): void {
  const lastTask = lines.findLastIndex((line) => !hasOnlyName(line));
  if (lastTask < 0 || !lines.some(isScheduled)) return;
  let isApart = false;
  for (let position = lastTask + 1; position < lines.length; position++) {
    const { row } = lines[position];
    isApart ||= row.number > lines[position - 1].row.number + 1;
    if (isApart) row.leftOutBecause ??= 'stands apart under the table';
  }
}

/** Switches off the rows that are not part of the plan. The user can switch them on again. */
export function leaveOutExtraRows(lines: Line[], roles: ColumnRoles): void {
  leaveOutTotals(lines, roles);
  leaveOutFootnotes(lines);
}
