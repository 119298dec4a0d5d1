import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_HEIGHT, LINE_HEIGHT, type Paper } from '@/formats/pdf/paper';
import { continuedRow, layOutTable, type Table, type TableRow } from '@/formats/pdf/table';
import { collapsedToFit } from '@/planning/outline/excerpt';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { Project } from '@/types/project.types';

// The rows are placed down one long chart, and each page shows a slice of it.

const ROW_HEIGHTS = { tight: 15, roomy: 64 };
const MOST_KEPT_TOGETHER = 5;

/** Text shrinks to 7 points to save a second page, and to 6 when one page is asked for. */
const ZOOM = { least: 0.85, leastForOnePage: 0.74, most: 1.4 };
const MOST_ROWS_ON_A_PAGE = 41;
/** Enlarging stops before the table takes more of the page's width than this. */
const TABLE_SHARE = 0.48;
/** With its heading and footer, this stays within the 14,400 points that PDF readers allow a page. */
const TALLEST_CHART = 14_200;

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

/** The least height of the chart. An extra point keeps a rounding error from adding a page. */
function tightHeightOf({ rows }: Table): number {
  return rows.reduce(
    (sum, entry) => sum + ROW_HEIGHTS.tight + extraHeight(entry),
    HEADER_HEIGHT + 1,
  );
}

/**
 * The table, how much the chart is enlarged to fill a page or reduced to fit on one, and its height
 * on a page. That is more than the room only when one page is asked for and nothing else gives it.
 */
export function fitTable(project: Project, rows: Row[], options: PrintOptions, room: Paper) {
  function onOnePage(shown: Row[]) {
    const table = layOutTable(project, shown, options);
    const tallest = room.height / tightHeightOf(table);
    const widest = Math.max(1, (room.width * TABLE_SHARE) / table.width);
    return { table, zoom: Math.min(ZOOM.most, widest, tallest), height: room.height };
  }

  const choices = options.isOnePage ? collapsedToFit(project, rows, MOST_ROWS_ON_A_PAGE) : [];
  const chosen = choices.map(onOnePage).find(({ zoom }) => zoom >= ZOOM.leastForOnePage);
  if (chosen) return chosen;
  const whole = onOnePage(rows);
  if (whole.zoom >= ZOOM.least) return whole;
  const needed = tightHeightOf(whole.table);
  const isLongPage = options.isOnePage && needed <= TALLEST_CHART;
  return { table: whole.table, zoom: 1, height: isLongPage ? needed : room.height };
}

/** The height of a one-line row. A plan that fits on one page spreads out. */
export function rowHeightFor({ rows }: Table, pageHeight: number): number {
  const room = rows.reduce((left, entry) => left - extraHeight(entry), pageHeight);
  return Math.max(
    ROW_HEIGHTS.tight,
    Math.min(ROW_HEIGHTS.roomy, Math.floor((room / rows.length) * 4) / 4),
  );
}

/** The rows that must share a page with this one: a phase stays with its first task. */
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
