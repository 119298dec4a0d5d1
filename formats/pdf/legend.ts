import { DEFAULT_COLOUR } from '@/constants/taskColours';
import { LIGHT } from '@/constants/theme';
import type { Annotations } from '@/formats/pdf/bars';
import {
  arrowHeads,
  arrowLines,
  barMark,
  baselineMark,
  diamondMark,
  phaseMark,
  pinMark,
} from '@/formats/pdf/marks';
import { moved, rectangle, text, verticalLine } from '@/formats/pdf/svg';
import type { Timeline } from '@/formats/pdf/timeline';
import { textWidth } from '@/formats/pdf/wrapping';
import type { Project } from '@/types/project.types';

const WIDE = { left: 0, top: -4, width: 14, height: 8 };
const SQUARE = { ...WIDE, width: 8 };
const ARROW_SCALE = { origin: 0, dayWidth: 1, rowHeight: 15, barHeight: 9 };
const ARROW_ROUTE = [
  { x: 0, y: -3 },
  { x: 7, y: -3 },
  { x: 7, y: 4 },
];
const LABEL_GAP = 4;
const ENTRY_GAP = 9;

/** Explains only what this chart shows. */
export function drawLegend(project: Project, annotations: Annotations, timeline: Timeline): string {
  let shapes = '';
  let x = 0;
  function add(label: string, width: number, mark: string) {
    shapes += moved(x, 0, mark + text(width + LABEL_GAP, 0, label, 'muted'));
    x += width + LABEL_GAP + textWidth(label) + ENTRY_GAP;
  }

  const { tasks, phases, dependencies } = project;
  if (annotations.showsProgress) {
    add('Done', WIDE.width, barMark(WIDE, DEFAULT_COLOUR, 100));
    add('To do', WIDE.width, barMark(WIDE, DEFAULT_COLOUR, 0));
  }
  if (annotations.lateness.size > 0) {
    add('Late or overdue', WIDE.width, barMark(WIDE, LIGHT.alert, 50));
  }
  if (phases.length > 0) add('Phase', WIDE.width, phaseMark(WIDE, 100));
  if (tasks.some((task) => task.isMilestone)) {
    add('Milestone', SQUARE.width, diamondMark(SQUARE, DEFAULT_COLOUR));
  }
  if (tasks.some((task) => task.isFixed)) add('Fixed date', 6, pinMark({ x: 3, y: 0 }));
  if (dependencies.length > 0) {
    const parts = [arrowLines, arrowHeads].map((draw) =>
      draw(ARROW_SCALE, [ARROW_ROUTE], LIGHT.muted),
    );
    add('Dependency', SQUARE.width, parts.join(''));
  }
  if (annotations.baseline.size > 0) {
    add('Baseline', WIDE.width, baselineMark({ ...WIDE, height: 3 }));
  }
  if (timeline.daysOff.length > 0) add('Day off', SQUARE.width, rectangle(SQUARE, LIGHT.border));
  if (timeline.today !== null) add('Today', 1, verticalLine(0.5, -4.5, 9, 'today'));
  return shapes;
}
