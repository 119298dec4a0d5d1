import { remarksOn } from '@/formats/pdf/bars';
import { titleOf } from '@/formats/pdf/heading';
import type { PrintOptions } from '@/formats/pdf/options';
import { HEADER_HEIGHT, LINE_HEIGHT, LONG_TITLE_SIZE } from '@/formats/pdf/paper';
import { MARGIN, WIDTH, drawPictureRows } from '@/formats/pdf/pictureRows';
import { drawingOf, levelLine, moved, text } from '@/formats/pdf/svg';
import { chartedSpan, drawDateHeader, drawGrid, layOutTimeline } from '@/formats/pdf/timeline';
import { boldSize, wrapText } from '@/formats/pdf/wrapping';
import { overallSpan } from '@/planning/dates/days';
import { collapsedToFit, partFor, rowsDuring } from '@/planning/outline/excerpt';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import { mostPressingFirst } from '@/planning/updates/sent';
import type { Day } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';
import { spanText } from '@/utils/dateText';

/** About as many as one phone screen shows. */
const MOST_ROWS = 32;
/** Fewer phases than this say less than the next tasks do. */
const FEWEST_COLLAPSED_ROWS = 3;
const TITLE_LINE = 15;
const TEXT_ROOM = WIDTH - MARGIN * 2;

const tasksAmong = (rows: Row[]) => rows.filter((row): row is Task => !isPhaseRow(row));

/** A long plan is cut down to its phases or to its next tasks, and a footnote says so. */
function cutDown(project: Project, rows: Row[], today: Day): { rows: Row[]; footnote?: string } {
  if (rows.length === 0) return { rows, footnote: 'Nothing is planned.' };
  if (rows.length <= MOST_ROWS) return { rows };

  const tasks = tasksAmong(rows);
  const total = countText(tasks.length, 'task');
  const [collapsed = []] = collapsedToFit(project, rows, MOST_ROWS);
  if (collapsed.length >= FEWEST_COLLAPSED_ROWS) {
    return { rows: collapsed, footnote: `${total}, shown by phase` };
  }
  const next = new Set(mostPressingFirst(tasks, today).slice(0, MOST_ROWS));
  return {
    rows: tasks.filter((task) => next.has(task)),
    footnote: `The nearest ${MOST_ROWS} of ${total}`,
  };
}

function drawHeading(project: Project, options: PrintOptions) {
  const { today, dateText, period, person } = options;
  const span = overallSpan(project.tasks);
  const details = [`As of ${dateText.withYear(today)}`];
  if (period) details.push(spanText(period, dateText.short));
  else if (span && !person) details.push(`ends ${dateText.withYear(span.end)}`);

  let shapes = '';
  let height = MARGIN;
  function addLines(lines: string[], lineHeight: number, looks: string) {
    for (const line of lines) {
      shapes += text(MARGIN, height + lineHeight / 2, line, looks);
      height += lineHeight;
    }
  }
  const title = wrapText(titleOf(project, options), TEXT_ROOM, boldSize(LONG_TITLE_SIZE));
  addLines(title, TITLE_LINE, 'longTitle bold');
  addLines(wrapText(details.join(' · '), TEXT_ROOM), LINE_HEIGHT, 'muted');
  return { shapes, height: height + MARGIN };
}

function drawChart(project: Project, rows: Row[], options: PrintOptions) {
  const spans = rows.flatMap((row) => (isPhaseRow(row) ? (row.span ?? []) : row));
  if (spans.length === 0) return { shapes: '', height: 0 };

  const span = options.period ?? chartedSpan(spans);
  const dayWidth = WIDTH / (span.end - span.start + 1);
  const scale = { origin: span.start, dayWidth, rowHeight: 15, barHeight: 8.5 };
  const timeline = layOutTimeline(span, scale, project.settings.weekStart, options);
  const shown = { ...project, tasks: tasksAmong(rows), dependencies: [], baselines: [] };
  const remarks = remarksOn(shown, options);
  const body = drawPictureRows(rows, { scale, remarks, options });
  // Over months, a stripe for each weekend would make the names hard to read.
  const grid = drawGrid(
    options.period ? timeline : { ...timeline, daysOff: [] },
    scale,
    body.height,
  );
  const height = HEADER_HEIGHT + body.height;
  const rules = [0, HEADER_HEIGHT].map((y) => levelLine(0, y, WIDTH, 'rule')).join('');
  const shapes =
    drawDateHeader(timeline, scale) + moved(0, HEADER_HEIGHT, grid + body.shapes) + rules;
  return { shapes, height };
}

/** The PDF's chart, laid out to be read on a phone. Also gives the tasks that it has a bar for. */
export function drawPicture(whole: Project, options: PrintOptions) {
  const project = partFor(whole, options.person);
  const { rows, footnote } = cutDown(project, rowsDuring(project, options.period), options.today);
  const heading = drawHeading(project, options);
  const chart = drawChart(project, rows, options);

  let shapes = heading.shapes + moved(0, heading.height, chart.shapes);
  let height = heading.height + chart.height;
  if (footnote) {
    shapes +=
      levelLine(0, height, WIDTH, 'rule') + text(MARGIN, height + LINE_HEIGHT, footnote, 'muted');
    height += LINE_HEIGHT * 2;
  }
  const drawing = drawingOf({ left: 0, top: 0, width: WIDTH, height }, shapes);
  return { drawing, tasks: tasksAmong(rows) };
}
