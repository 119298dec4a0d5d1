import { annotationsOf } from '@/formats/pdf/bars';
import { titleOf } from '@/formats/pdf/heading';
import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_HEIGHT, LINE_HEIGHT, LONG_TITLE_SIZE } from '@/formats/pdf/paper';
import { MARGIN, MOST_DETAILED_ROWS, WIDTH, drawPictureRows } from '@/formats/pdf/pictureRows';
import { drawingOf, horizontalLine, moved, text, type TextStyle } from '@/formats/pdf/svg';
import { chartedSpan, drawDateHeader, drawGrid, layOutTimeline } from '@/formats/pdf/timeline';
import { boldSize, wrapText } from '@/formats/pdf/wrapping';
import { overallSpan } from '@/planning/dates/days';
import { collapsedToFit, partFor, rowsDuring } from '@/planning/outline/excerpt';
import { isPhaseRow, spanOfRow, type Row } from '@/planning/outline/rows';
import { nearestFirst } from '@/planning/updates/sent';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

/** About as many as one phone screen shows. */
const MOST_ROWS = 40;
const TITLE_LINE = 15;
const TEXT_ROOM = WIDTH - MARGIN * 2;

const tasksAmong = (rows: Row[]) => rows.filter((row): row is Task => !isPhaseRow(row));

interface ChosenRows {
  rows: Row[];
  footnote?: string;
}

function nearestTasks(tasks: Task[], most: number, { today }: PrintOptions): ChosenRows {
  if (tasks.length <= most) return { rows: tasks };
  const nearest = new Set(nearestFirst(tasks, today).slice(0, most));
  return {
    rows: tasks.filter((task) => nearest.has(task)),
    footnote: `The nearest ${most} of ${countText(tasks.length, 'task')}`,
  };
}

/** A long plan is cut down to its phases or to its nearest tasks, and a footnote says so. */
function chooseRows(project: Project, options: PrintOptions): ChosenRows {
  const rows = rowsDuring(project, options.period);
  const tasks = tasksAmong(rows);
  if (tasks.length === 0) return { rows: [], footnote: 'Nothing is planned.' };
  // One person needs their dates spelt out, and a phase's bar around their tasks only repeats them.
  if (options.person) return nearestTasks(tasks, MOST_DETAILED_ROWS, options);
  if (rows.length <= MOST_ROWS) return { rows };

  const [collapsed] = collapsedToFit(project, rows, MOST_ROWS);
  if (!collapsed) return nearestTasks(tasks, MOST_ROWS, options);
  return { rows: collapsed, footnote: `${countText(tasks.length, 'task')}, shown by phase` };
}

/** Unfinished work from before the period has no bar, but is still to do. */
function overdueFootnote({ tasks }: Project, { period }: PrintOptions): string | undefined {
  const count = tasks.filter(({ done, end }) => period && !done && end < period.start).length;
  return count > 0
    ? `${countText(count, 'earlier task is', 'earlier tasks are')} overdue.`
    : undefined;
}

function drawHeading(project: Project, options: PrintOptions) {
  const { today, dateText, period, person } = options;
  const span = overallSpan(project.tasks);
  const details = [`As of ${dateText.withYear(today)}`];
  if (period) details.push(spanText(period, dateText.short));
  else if (span && !person) details.push(`ends ${dateText.withYear(span.end)}`);

  let shapes = '';
  let height = MARGIN;
  function addLines(lines: string[], lineHeight: number, ...styles: TextStyle[]) {
    for (const line of lines) {
      shapes += text(MARGIN, height + lineHeight / 2, line, ...styles);
      height += lineHeight;
    }
  }
  const title = wrapText(titleOf(project, options), TEXT_ROOM, boldSize(LONG_TITLE_SIZE));
  addLines(title, TITLE_LINE, 'longTitle', 'bold');
  addLines(wrapText(details.join(' · '), TEXT_ROOM), LINE_HEIGHT, 'muted');
  return { shapes, height: height + MARGIN };
}

function drawChart(project: Project, rows: Row[], options: PrintOptions) {
  const spans = rows.flatMap((row) => spanOfRow(row) ?? []);
  if (spans.length === 0) return { shapes: '', height: 0 };

  const span = options.period ?? chartedSpan(spans);
  const dayWidth = WIDTH / (span.end - span.start + 1);
  const scale = { origin: span.start, dayWidth, rowHeight: 15, barHeight: 8.5 };
  const timeline = layOutTimeline(span, scale, project.settings.weekStart, options);
  const shown = { ...project, tasks: tasksAmong(rows), dependencies: [], baselines: [] };
  const annotations = annotationsOf(shown, options);
  const body = drawPictureRows(rows, { project, scale, annotations, options });
  // Over months, a stripe for each weekend would make the names hard to read.
  const grid = drawGrid(
    options.period ? timeline : { ...timeline, daysOff: [] },
    scale,
    body.height,
  );
  const height = HEADER_HEIGHT + body.height;
  const rules = [0, HEADER_HEIGHT].map((y) => horizontalLine(0, y, WIDTH, 'rule')).join('');
  const shapes =
    drawDateHeader(timeline, scale) + moved(0, HEADER_HEIGHT, grid + body.shapes) + rules;
  return { shapes, height };
}

/** The PDF's chart, laid out to be read on a phone. Also gives the tasks that it has a bar for. */
export function drawPicture(whole: Project, options: PrintOptions) {
  const project = partFor(whole, options.person);
  const { rows, footnote } = chooseRows(project, options);
  const heading = drawHeading(project, options);
  const chart = drawChart(project, rows, options);

  let shapes = heading.shapes + moved(0, heading.height, chart.shapes);
  let height = heading.height + chart.height;
  for (const line of [footnote, overdueFootnote(project, options)]) {
    if (!line) continue;
    shapes +=
      horizontalLine(0, height, WIDTH, 'rule') + text(MARGIN, height + LINE_HEIGHT, line, 'muted');
    height += LINE_HEIGHT * 2;
  }
  const drawing = drawingOf({ left: 0, top: 0, width: WIDTH, height }, shapes);
  return { drawing, tasks: tasksAmong(rows) };
}
