import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_LINE, LINE_HEIGHT, TEXT_SIZE } from '@/formats/pdf/paper';
import { text, type TextStyle } from '@/formats/pdf/svg';
import { boldSize, textWidth, wrapText } from '@/formats/pdf/wrapping';
import { durationOf, taskCalendar } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { graphOf } from '@/planning/dependencies/graph';
import { indentOf } from '@/planning/outline/indent';
import { depthOf } from '@/planning/outline/outline';
import { isPhaseRow, spanOfRow, type Row } from '@/planning/outline/rows';
import type { Project } from '@/types/project.types';

const PADDING = 4;
const INDENT = 8;
const NAME_COLUMN = 1;
const MOST_PREDECESSORS = 6;

/** Each column is as wide as its widest cell, within these bounds. Wider text wraps. */
const COLUMNS: { title: string; least: number; most: number; styles: TextStyle[] }[] = [
  { title: '#', least: 8, most: 30, styles: ['right', 'muted'] },
  { title: 'Task', least: 80, most: 150, styles: [] },
  { title: 'Who', least: 20, most: 64, styles: ['muted'] },
  { title: 'Start', least: 30, most: 80, styles: ['right'] },
  { title: 'End', least: 30, most: 80, styles: ['right'] },
  { title: 'Days', least: 20, most: 40, styles: ['right'] },
  { title: 'Done', least: 22, most: 40, styles: ['right'] },
  { title: 'After', least: 20, most: 42, styles: ['muted'] },
];

interface Column {
  title: string;
  styles: TextStyle[];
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

/** For each row, its texts by column title. */
function cellTexts(project: Project, rows: Row[], { dateText, calendar }: PrintOptions) {
  const whole = overallSpan(project.tasks);
  // Within twelve months a date needs no year, which leaves more room for the bars.
  const writeDay = whole && whole.end - whole.start < 365 ? dateText.short : dateText.withYear;
  const { nodes } = graphOf(project.dependencies);
  const numbers = new Map<string, number>();
  for (const row of rows) if (!isPhaseRow(row)) numbers.set(row.id, numbers.size + 1);

  return rows.map((row): Record<string, string | undefined> => {
    const span = spanOfRow(row);
    const isMilestone = !isPhaseRow(row) && row.isMilestone;
    const own = isPhaseRow(row) ? calendar : taskCalendar(calendar, row);
    const days = span && !isMilestone ? String(durationOf(own, span)) : '–';
    const figures = span && {
      Start: writeDay(span.start),
      End: writeDay(span.end),
      Days: days,
      Done: `${row.progress}%`,
    };
    if (isPhaseRow(row)) return { Task: row.phase.name, ...figures };

    const before = nodes
      .get(row.id)
      ?.incoming.flatMap(({ from }) => numbers.get(from.taskId) ?? []);
    return {
      '#': String(numbers.get(row.id)),
      Task: row.name,
      Who: row.people.join(', '),
      After: predecessorsText(before ?? []),
      ...figures,
    };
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

/** A column with nothing in it is left out. */
export function layOutTable(project: Project, rows: Row[], options: PrintOptions): Table {
  const depths = rows.map((row) => depthOf(project, row));
  const byTitle = cellTexts(project, rows, options);
  const shown = COLUMNS.filter(({ title }, index) => {
    if (title === 'Done' && options.isPlain) return false;
    return index <= NAME_COLUMN || byTitle.some((cells) => cells[title]);
  });
  const texts = byTitle.map((cells) => shown.map(({ title }) => cells[title] ?? ''));

  let width = 0;
  const columns = shown.map(({ title, least, most, styles }, index): Column => {
    let widest = least;
    for (let place = 0; place < rows.length && widest < most; place++) {
      const needed = textWidth(texts[place][index] ?? '', sizeOf(rows[place]));
      widest = Math.max(widest, indentIn(index, depths[place]) + needed);
    }
    const textRoom = Math.ceil(Math.min(widest, most));
    const x = width + PADDING + (styles.includes('right') ? textRoom : 0);
    width += textRoom + PADDING * 2;
    return { title, styles, x, textRoom };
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
    .map(({ x, title, styles }) => {
      const alignment = styles.filter((style) => style === 'right');
      return text(x, HEADER_LINE * 1.5, title, ...alignment, 'bold', 'muted');
    })
    .join('');
}

export function drawCells(
  { columns }: Table,
  { row, depth, cells }: TableRow,
  middle: number,
): string {
  const weight: TextStyle[] = isPhaseRow(row) ? ['bold'] : [];
  let shapes = '';
  columns.forEach(({ x, styles }, index) => {
    const lines = cells[index];
    for (let line = 0; line < lines.length; line++) {
      const y = middle + (line - (lines.length - 1) / 2) * LINE_HEIGHT;
      shapes += text(x + indentIn(index, depth), y, lines[line], ...styles, ...weight);
    }
  });
  return shapes;
}
