import { LIGHT } from '@/constants/theme';
import { layOutArrows } from '@/formats/pdf/arrows';
import { drawBar, drawWarning, annotationsOf, type Annotations } from '@/formats/pdf/bars';
import { drawLegend } from '@/formats/pdf/legend';
import type { PrintOptions } from '@/formats/pdf/options';
import { fitTable, paginate, rowHeightFor, type Page } from '@/formats/pdf/pagination';
import { HEADER_HEIGHT, type Paper } from '@/formats/pdf/paper';
import { clipped, horizontalLine, moved, rectangle, verticalLine, zoomed } from '@/formats/pdf/svg';
import { drawCells, drawColumnTitles, type Table } from '@/formats/pdf/table';
import {
  chartedSpan,
  drawDateHeader,
  drawGrid,
  layOutTimeline,
  type Timeline,
} from '@/formats/pdf/timeline';
import { middleOf, type Scale } from '@/planning/geometry/bars';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { Project } from '@/types/project.types';

const BAR_TO_ROW = 0.58;
const TALLEST_BAR = 18;

interface Layout {
  table: Table;
  timeline: Timeline;
  annotations: Annotations;
  scale: Scale;
  /** Of the table and the bars together. */
  width: number;
}

function drawRows(
  { table, timeline, annotations, scale, width }: Layout,
  page: Page,
  arrows: string,
) {
  const area = { left: table.width, top: 0, width: width - table.width, height: page.height };
  let rows = '';
  let bars = '';
  let warnings = '';
  for (const placed of page.rows) {
    const { entry, height } = placed;
    const top = placed.top - page.top;
    if (isPhaseRow(entry.row)) rows += rectangle({ left: 0, top, width, height }, LIGHT.actionTint);
    rows += horizontalLine(0, top, width, 'rule') + drawCells(table, entry, top + height / 2);
    bars += drawBar(scale, entry.row, placed, annotations);
    warnings += drawWarning(scale, placed, annotations, area.width);
  }
  const { today } = timeline;
  const todayLine =
    today === null ? '' : verticalLine(middleOf(scale, today), page.top, page.height, 'today');
  return (
    clipped(area, drawGrid(timeline, scale, page.height)) +
    rows +
    clipped(area, moved(0, -page.top, arrows + bars + todayLine + warnings))
  );
}

function drawFrame({ table, width }: Layout, page: Page): string {
  const height = HEADER_HEIGHT + page.height;
  return [
    ...[0, HEADER_HEIGHT, height].map((y) => horizontalLine(0, y, width, 'frame')),
    ...[0, table.width, width].map((x) => verticalLine(x, 0, height, 'frame')),
  ].join('');
}

/** Fits all the dates into the width, and cuts the rows into pages. */
export function layOutChart(project: Project, rows: Row[], options: PrintOptions, room: Paper) {
  const { table, zoom, height } = fitTable(project, rows, options, room);
  const width = room.width / zoom;
  const annotations = annotationsOf(project, options);
  const span = options.period ?? chartedSpan([...project.tasks, ...annotations.baseline.values()]);
  const rowHeight = rowHeightFor(table, height / zoom - HEADER_HEIGHT);
  const scale: Scale = {
    origin: span.start,
    dayWidth: (width - table.width) / (span.end - span.start + 1),
    rowHeight,
    barHeight: Math.min(TALLEST_BAR, rowHeight * BAR_TO_ROW),
  };
  const timeline = layOutTimeline(span, scale, project.settings.weekStart, options);
  const layout = { table, timeline, annotations, scale, width };

  const header =
    rectangle({ left: 0, top: 0, width, height: HEADER_HEIGHT }, LIGHT.page) +
    drawColumnTitles(table) +
    moved(table.width, 0, drawDateHeader(timeline, scale));

  function cutIntoPages(pageHeight: number) {
    const pages = paginate(table, rowHeight, pageHeight / zoom - HEADER_HEIGHT);
    const drawArrows = layOutArrows(scale, pages, project.dependencies, annotations);
    function drawPage(index: number) {
      const body = moved(0, HEADER_HEIGHT, drawRows(layout, pages[index], drawArrows(index)));
      return zoomed(zoom, header + body + drawFrame(layout, pages[index]));
    }
    return { pageCount: pages.length, drawPage };
  }
  return { legend: drawLegend(project, annotations, timeline), height, cutIntoPages };
}
