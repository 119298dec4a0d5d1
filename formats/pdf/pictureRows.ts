import { LIGHT } from '@/constants/theme';
import { PIN_ROOM, boxIn, drawBar, type Annotations } from '@/formats/pdf/bars';
import type { PrintOptions } from '@/formats/pdf/options';
import { LINE_HEIGHT, TEXT_SIZE } from '@/formats/pdf/paper';
import { polygon, text, verticalLine, type TextStyle } from '@/formats/pdf/svg';
import { boldSize, textWidth, wrapText } from '@/formats/pdf/wrapping';
import { isSameYear } from '@/planning/dates/days';
import { middleOf, type Scale } from '@/planning/geometry/bars';
import { phaseOf } from '@/planning/outline/outline';
import { isPhaseRow, spanOfRow, type Row } from '@/planning/outline/rows';
import type { Project } from '@/types/project.types';
import { spanText } from '@/utils/dateText';

/** At the width of a phone, this makes the PDF's text 12 points high. */
export const WIDTH = 240;
export const MARGIN = 8;
const GAP = 4;
/** Up to this many rows, there is room to spell out dates and people. */
export const MOST_DETAILED_ROWS = 20;

interface Layout {
  project: Project;
  scale: Scale;
  annotations: Annotations;
  options: PrintOptions;
}

function linesOf(words: string, ...styles: TextStyle[]) {
  const size = styles.includes('bold') ? boldSize() : TEXT_SIZE;
  const lines = wrapText(words, WIDTH - MARGIN * 2, size);
  return lines.map((line) => ({ line, styles, width: textWidth(line, size) }));
}

function nameLines(row: Row, { annotations }: Layout) {
  if (isPhaseRow(row)) return linesOf(row.phase.name, 'bold');
  const lateness = annotations.lateness.get(row.id);
  if (lateness) return linesOf(`${row.name} · ${lateness}`, 'danger');
  return row.done ? linesOf(row.name, 'muted') : linesOf(row.name);
}

/** One person's picture has no rows for phases, so it names a task's phase in place of its people. */
function detailAfterDates(row: Row, { project, options }: Layout): string | undefined {
  if (isPhaseRow(row)) return row.progress > 0 ? `${row.progress}% done` : undefined;
  return options.person ? phaseOf(project, row)?.name : row.people.join(', ');
}

function detailLines(row: Row, layout: Layout) {
  const span = spanOfRow(row);
  if (!span) return [];
  const { dateText, today } = layout.options;
  const isThisYear = isSameYear(span.start, today) && isSameYear(span.end, today);
  const dates = spanText(span, isThisYear ? dateText.short : dateText.withYear);
  return linesOf([dates, detailAfterDates(row, layout)].filter(Boolean).join(' · '), 'muted');
}

/** After the bar, or else before it. Where neither side has room, the label stands above it. */
function placeLabel(row: Row, scale: Scale, width: number) {
  const span = spanOfRow(row);
  if (!span) return { left: MARGIN, side: 'after' };
  const task = isPhaseRow(row) ? undefined : row;
  const box = boxIn(scale, { top: 0, height: 0 }, span, task?.isMilestone ?? false);
  const after = box.left + box.width + GAP;
  if (after + width <= WIDTH - GAP) return { left: after, side: 'after' };
  const before = box.left - (task?.isFixed ? PIN_ROOM : 0) - GAP - width;
  if (before >= GAP) return { left: before, side: 'before' };
  return { left: Math.max(MARGIN, Math.min(box.left, WIDTH - MARGIN - width)), side: 'above' };
}

function drawRow(row: Row, top: number, layout: Layout, isDetailed: boolean) {
  const { scale, annotations, options } = layout;
  const label = [...nameLines(row, layout), ...(isDetailed ? detailLines(row, layout) : [])];
  const width = Math.max(...label.map((line) => line.width));
  const { left, side } = placeLabel(row, scale, width);
  const padding = (scale.rowHeight - LINE_HEIGHT + (isDetailed ? GAP : 0)) / 2;
  const labelHeight = label.length * LINE_HEIGHT;
  const barTop = side === 'above' ? top + labelHeight + padding : top;
  const bottom = top + labelHeight + padding * 2 + (side === 'above' ? LINE_HEIGHT : 0);

  let shapes = drawBar(scale, row, { top: barTop, height: bottom - barTop }, annotations);

  // The today line breaks off where it would strike through the label.
  const todayX = middleOf(scale, options.today);
  const crossesLabel = todayX > left - 1 && todayX < left + width + 1;
  if (!crossesLabel) shapes += verticalLine(todayX, top, bottom - top, 'today');
  else if (side === 'above') shapes += verticalLine(todayX, barTop, bottom - barTop, 'today');

  label.forEach(({ line, styles }, index) => {
    const y = top + padding + (index + 0.5) * LINE_HEIGHT;
    shapes +=
      side === 'before'
        ? text(left + width, y, line, 'right', ...styles)
        : text(left, y, line, ...styles);
  });
  return { shapes, bottom };
}

/** Points at today from under the dates, since labels may hide most of its line. */
function drawTodayPointer({ scale, options }: Layout): string {
  const x = middleOf(scale, options.today);
  return polygon([x - GAP, 0, x + GAP, 0, x, GAP + 1], LIGHT.alert);
}

/** Bars across the whole width, each with its name beside it. */
export function drawPictureRows(rows: Row[], layout: Layout) {
  const isDetailed = rows.length <= MOST_DETAILED_ROWS;
  let shapes = drawTodayPointer(layout);
  let top = GAP;
  for (const row of rows) {
    const drawn = drawRow(row, top, layout, isDetailed);
    shapes += drawn.shapes;
    top = drawn.bottom;
  }
  return { shapes, height: top + GAP };
}
