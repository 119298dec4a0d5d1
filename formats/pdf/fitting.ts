import type { PrintOptions } from '@/formats/pdf/options';
import { tightHeightOf } from '@/formats/pdf/pagination';
import { HEADER_HEIGHT, type Paper } from '@/formats/pdf/paper';
import { layOutTable, type Table } from '@/formats/pdf/table';
import { collapsedToFit } from '@/planning/outline/excerpt';
import type { Row } from '@/planning/outline/rows';
import type { Project } from '@/types/project.types';

/** At the least, text is 6 points high. */
const ZOOM = { least: 0.74, most: 1.4 };
const MOST_ROWS_ON_A_PAGE = 41;
/** Enlarging stops before the table takes more of the page's width than this. */
const TABLE_SHARE = 0.48;

/** The table, and how much the chart is enlarged to fill a page or reduced to fit on one. */
export function fitTable(project: Project, rows: Row[], options: PrintOptions, room: Paper) {
  // The extra point keeps a rounding error from sending the last row to a second page.
  const zoomToFill = (table: Table) => room.height / (HEADER_HEIGHT + tightHeightOf(table) + 1);

  function fitted(shown: Row[]) {
    const table = layOutTable(project, shown, options);
    const widest = Math.max(1, (room.width * TABLE_SHARE) / table.width);
    return { table, zoom: Math.min(ZOOM.most, widest, zoomToFill(table)) };
  }

  const choices = options.isOnePage ? collapsedToFit(project, rows, MOST_ROWS_ON_A_PAGE) : [];
  const onePage = choices.map(fitted).find(({ zoom }) => zoom >= ZOOM.least);
  if (onePage) return onePage;
  const { table, zoom } = fitted(rows);
  return { table, zoom: Math.max(1, zoom) };
}
