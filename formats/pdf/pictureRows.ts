import { PIN_ROOM, boxIn, drawBar, type Remarks } from '@/formats/pdf/bars';
import type { PrintOptions } from '@/formats/pdf/options';
import { LINE_HEIGHT, TEXT_SIZE } from '@/formats/pdf/paper';
import { text, uprightLine } from '@/formats/pdf/svg';
import { boldSize, textWidth, wrapText } from '@/formats/pdf/wrapping';
import { partsOf } from '@/planning/dates/days';
import { middleOf, type Scale } from '@/planning/geometry/bars';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import { spanText } from '@/utils/dateText';

/** At the width of a phone, this makes the PDF's text 12 points high. */
export const WIDTH = 240;
export const MARGIN = 8;
const GAP = 4;
/** Up to this many rows, there is room to spell out each task's dates and people. */
const MOST_DETAILED_ROWS = 16;

interface Layout {
  scale: Scale;
  remarks: Remarks;
  options: PrintOptions;
}

function linesOf(words: string, looks: string) {
  const size = looks === 'bold' ? boldSize() : TEXT_SIZE;
  const lines = wrapText(words, WIDTH - MARGIN * 2, size);
  return lines.map((line) => ({ line, looks, width: textWidth(line, size) }));
}

function labelOf(row: Row, { remarks, options }: Layout, isDetailed: boolean) {
  if (isPhaseRow(row)) return linesOf(row.phase.name, 'bold');
  const lateness = remarks.lateness.get(row.id);
  const name = lateness
    ? linesOf(`${row.name} · ${lateness}`, 'danger')
    : linesOf(row.name, row.done ? 'muted' : '');
  if (!isDetailed) return name;

  const { dateText, today, person } = options;
  const isThisYear = [row.start, row.end].every((day) => partsOf(day).year === partsOf(today).year);
  const details = [spanText(row, isThisYear ? dateText.short : dateText.withYear)];
  if (!person && row.people.length > 0) details.push(row.people.join(', '));
  return [...name, ...linesOf(details.join(' · '), 'muted')];
}

/** After the bar, or else before it. Where neither side has room, the label stands above it. */
function placeLabel(row: Row, scale: Scale, width: number) {
  const span = isPhaseRow(row) ? row.span : row;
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
  const { scale, remarks, options } = layout;
  const label = labelOf(row, layout, isDetailed);
  const width = Math.max(...label.map((line) => line.width));
  const { left, side } = placeLabel(row, scale, width);
  const labelHeight = label.length * LINE_HEIGHT;
  const padding = scale.rowHeight - LINE_HEIGHT;
  const aboveBar = side === 'above' ? labelHeight : 0;
  const height = labelHeight + (side === 'above' ? scale.rowHeight : padding);

  // The today line breaks off where it would strike through the label.
  const todayX = middleOf(scale, options.today);
  const clear = todayX > left - 1 && todayX < left + width + 1 ? labelHeight + padding : 0;
  const [x, anchor] = side === 'before' ? [left + width, 'right'] : [left, ''];
  const shapes = [
    drawBar(scale, row, { top: top + aboveBar, height: height - aboveBar }, remarks),
    uprightLine(todayX, top + clear, height - clear, 'today'),
    ...label.map(({ line, looks }, index) =>
      text(x, top + padding / 2 + (index + 0.5) * LINE_HEIGHT, line, `${looks} ${anchor}`),
    ),
  ];
  return { shapes: shapes.join(''), height };
}

/** Bars across the whole width, each with its name beside it. */
export function drawPictureRows(rows: Row[], layout: Layout) {
  const isDetailed = rows.length <= MOST_DETAILED_ROWS;
  let shapes = '';
  let height = GAP;
  for (const row of rows) {
    const drawn = drawRow(row, height, layout, isDetailed);
    shapes += drawn.shapes;
    height += drawn.height + (isDetailed ? GAP : 0);
  }
  return { shapes, height: height + GAP };
}
