import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_LINE, LINE_HEIGHT, TEXT_SIZE } from '@/formats/pdf/paper';
import { text } from '@/formats/pdf/svg';
import { boldSize, textWidth, wrapText } from '@/formats/pdf/wrapping';
import { durationOf, taskCalendar } from '@/planning/calendar';
import { overallSpan } from '@/planning/days';
import { graphOf } from '@/planning/graph';
import { indentOf } from '@/planning/indent';
import { depthOf } from '@/planning/outline';
import { isPhaseRow, rowsOf, type Row } from '@/planning/rows';
import type { Project } from '@/types/project.types';

const PADDING = 4;
const INDENT = 8;
const NAME_COLUMN = 1;
const MOST_PREDECESSORS = 6;

/** Each column is as wide as its widest cell, within these bounds. Wider text wraps. */
const COLUMNS = [
  { title: '#', least: 8, most: 30, classes: 'right muted' },
  { title: 'Task', least: 80, most: 150, classes: '' },
  { title: 'Start', least: 30, most: 80, classes: 'right' },
  { title: 'End', least: 30, most: 80, classes: 'right' },
  { title: 'Days', least: 20, most: 40, classes: 'right' },
  { title: 'Done', least: 22, most: 40, classes: 'right' },
  { title: 'After', least: 20, most: 42, classes: 'muted' },
];

interface Column {
  title: string;
  classes: string;
  /** Where its text is anchored. */
  x: number;
  textRoom: number;
}

export interface TableRow {
  row: Row;
  depth: number;
  /** For each column, the lines of its text. */
  cells: string[][];
  lineCount: number;
}

/** The names and figures to the left of the chart. */
export interface Table {
  columns: Column[];
  rows: TableRow[];
  width: number;
}

const indentIn = (column: number, depth: number) =>
  column === NAME_COLUMN ? indentOf(depth, INDENT) : 0;
const sizeOf = (row: Row) => (isPhaseRow(row) ? boldSize() : TEXT_SIZE);

function predecessorsText(numbers: number[]): string {
  const shown = numbers.sort((a, b) => a - b).slice(0, MOST_PREDECESSORS);
  const more = numbers.length - shown.length;
  return shown.join(', ') + (more > 0 ? ` and ${more} more` : '');
}

function cellTexts(project: Project, rows: Row[], { dateText, calendar }: PrintOptions) {
  const whole = overallSpan(project.tasks);
  // Within twelve months a date needs no year, which leaves more room for the bars.
  const writeDay = whole && whole.end - whole.start < 365 ? dateText.short : dateText.withYear;
  const { nodes } = graphOf(project.dependencies);
  const numbers = new Map<string, number>();
  for (const row of rows) if (!isPhaseRow(row)) numbers.set(row.id, numbers.size + 1);

  return rows.map((row): string[] => {
    const span = isPhaseRow(row) ? row.span : row;
    const isMilestone = !isPhaseRow(row) && row.isMilestone;
    const own = isPhaseRow(row) ? calendar : taskCalendar(calendar, row);
    const days = span && !isMilestone ? String(durationOf(own, span)) : '–';
    const figures = span
      ? [writeDay(span.start), writeDay(span.end), days, `${row.progress}%`]
      : [];
    if (isPhaseRow(row)) return ['', row.phase.name, ...figures];

    const before = nodes.get(row.id)?.incoming.map(({ from }) => numbers.get(from.taskId)!) ?? [];
    return [String(numbers.get(row.id)), row.name, ...figures, predecessorsText(before)];
  });
}

function tableRow(columns: Column[], row: Row, depth: number, texts: string[]): TableRow {
  const size = sizeOf(row);
  let lineCount = 1;
  const cells = columns.map(({ textRoom }, index) => {
    const room = textRoom - indentIn(index, depth);
    const lines = texts[index] ? wrapText(texts[index], room, size) : [];
    lineCount = Math.max(lineCount, lines.length);
    return lines;
  });
  return { row, depth, cells, lineCount };
}

/** Lists every task, also those of a phase that is collapsed on screen. */
export function layOutTable(project: Project, options: PrintOptions): Table {
  const rows = rowsOf(project);
  const depths = rows.map((row) => depthOf(project, row));
  const texts = cellTexts(project, rows, options);
  const shown = project.dependencies.length > 0 ? COLUMNS : COLUMNS.slice(0, -1);

  let width = 0;
  const columns = shown.map(({ title, least, most, classes }, index): Column => {
    let widest = least;
    for (let place = 0; place < rows.length && widest < most; place++) {
      const needed = textWidth(texts[place][index] ?? '', sizeOf(rows[place]));
      widest = Math.max(widest, indentIn(index, depths[place]) + needed);
    }
    const textRoom = Math.ceil(Math.min(widest, most));
    const x = width + PADDING + (classes.includes('right') ? textRoom : 0);
    width += textRoom + PADDING * 2;
    return { title, classes, x, textRoom };
  });
  return {
    columns,
    width,
    rows: rows.map((row, place) => tableRow(columns, row, depths[place], texts[place])),
  };
}

/** A phase's row as it is repeated at the top of a later page. */
export function continuedRow({ columns }: Table, { row, depth, cells }: TableRow): TableRow {
  const [number, name, ...figures] = cells.map((lines) => lines.join(' '));
  return tableRow(columns, row, depth, [number, `${name} (continued)`, ...figures]);
}

export function drawColumnTitles({ columns }: Table): string {
  return columns
    .map(({ x, title, classes }) => text(x, HEADER_LINE * 1.5, title, `${classes} bold muted`))
    .join('');
}

export function drawCells(
  { columns }: Table,
  { row, depth, cells }: TableRow,
  middle: number,
): string {
  const weight = isPhaseRow(row) ? ' bold' : '';
  let shapes = '';
  columns.forEach(({ x, classes }, index) => {
    const lines = cells[index];
    for (let line = 0; line < lines.length; line++) {
      const y = middle + (line - (lines.length - 1) / 2) * LINE_HEIGHT;
      shapes += text(x + indentIn(index, depth), y, lines[line], classes + weight);
    }
  });
  return shapes;
}
