import { LINE_HEIGHT } from '@/formats/pdf/paper';
import { continuedRow, type Table, type TableRow } from '@/formats/pdf/table';
import { isPhaseRow } from '@/planning/outline/rows';

// Heights run on from page to page, as down one long chart of which each page shows a slice.

const ROW_HEIGHTS = { tight: 15, roomy: 64 };
const MOST_KEPT_TOGETHER = 5;

export interface PlacedRow {
  entry: TableRow;
  top: number;
  height: number;
}

export interface Page {
  rows: PlacedRow[];
  top: number;
  height: number;
}

const extraHeight = (entry: TableRow) => (entry.lineCount - 1) * LINE_HEIGHT;

export function tightHeightOf({ rows }: Table): number {
  return rows.reduce((sum, entry) => sum + ROW_HEIGHTS.tight + extraHeight(entry), 0);
}

/** The height of a one-line row. A plan that fits on one page spreads out. */
export function rowHeightFor({ rows }: Table, pageHeight: number): number {
  const room = rows.reduce((left, entry) => left - extraHeight(entry), pageHeight);
  return Math.max(
    ROW_HEIGHTS.tight,
    Math.min(ROW_HEIGHTS.roomy, Math.floor((room / rows.length) * 4) / 4),
  );
}

/** A row, and after a phase's the rows down to its first task. */
function keptTogether(rows: TableRow[], index: number): TableRow[] {
  let end = index + 1;
  while (end < index + MOST_KEPT_TOGETHER && rows[end]?.row.phaseId === rows[end - 1].row.id) end++;
  return rows.slice(index, end);
}

/** Never splits a row, or parts a phase from its first task. There is always a first page. */
export function paginate(table: Table, rowHeight: number, pageHeight: number): Page[] {
  let page: Page = { rows: [], top: 0, height: 0 };
  const pages = [page];
  const phases = new Map<string | null, TableRow>();

  const heightOf = (entry: TableRow) => rowHeight + extraHeight(entry);
  function place(entry: TableRow) {
    page.rows.push({ entry, top: page.top + page.height, height: heightOf(entry) });
    page.height += heightOf(entry);
  }

  table.rows.forEach((entry, index) => {
    if (isPhaseRow(entry.row)) phases.set(entry.row.id, entry);
    const needed = keptTogether(table.rows, index).reduce((sum, kept) => sum + heightOf(kept), 0);
    if (page.height + needed > pageHeight) {
      page = { rows: [], top: page.top + page.height, height: 0 };
      pages.push(page);
      const phase = phases.get(entry.row.phaseId);
      if (phase) place(continuedRow(table, phase));
    }
    place(entry);
  });
  return pages;
}
