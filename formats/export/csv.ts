import { unparse } from 'papaparse';

import { printable } from '@/formats/escaping';
import { NEEDS_FORMULA_GUARD } from '@/formats/export/formulaGuard';
import { tableOf, type Cells, type Column } from '@/formats/export/table';
import { isoFromDay } from '@/planning/dates/days';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Where the comma is the decimal mark, Excel splits cells at semicolons. */
function separatorIn(locale: string): string {
  return (0.5).toLocaleString(locale).includes(',') ? ';' : ',';
}

function cellText(cells: Cells, { key, kind }: Column): string | undefined {
  const value = cells[key];
  if (typeof value !== 'number') return value && printable(value);
  if (kind === 'date') return isoFromDay(value);
  return kind === 'percent' ? `${value}%` : `${value}`;
}

export function writeCsv(project: Project, calendar: WorkCalendar, locale: string): string {
  const { columns, lines } = tableOf(project, calendar);
  const headers = columns.map(({ header }) => header);
  const rows = lines.map(({ cells }) => columns.map((column) => cellText(cells, column)));
  const text = unparse([headers, ...rows], {
    delimiter: separatorIn(locale),
    escapeFormulae: NEEDS_FORMULA_GUARD,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
