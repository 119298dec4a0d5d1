import { LIGHT } from '@/constants/theme';
import { barMark, baselineMark, diamondMark, phaseMark, pinMark } from '@/formats/pdf/marks';
import type { PrintOptions } from '@/formats/pdf/options';
import type { PlacedRow } from '@/formats/pdf/pagination';
import { LINE_HEIGHT } from '@/formats/pdf/paper';
import { rectangle, text } from '@/formats/pdf/svg';
import { textWidth } from '@/formats/pdf/wrapping';
import { overrunDays } from '@/planning/dependencies/gaps';
import { graphOf } from '@/planning/dependencies/graph';
import { barBox, type Box, type Scale } from '@/planning/geometry/bars';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import { latenessOf, type Lateness } from '@/planning/progress/progress';
import { LATENESS_WORDS, overrunText } from '@/planning/progress/taskState';
import { byId } from '@/planning/records';
import type { Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Dependency } from '@/types/records.types';

/** A day can be far thinner than a printer's dot. */
const THINNEST_BAR = 2;
export const PIN_ROOM = 8;
const GAP = 3;

/** What the chart says about tasks besides their dates. The maps are by task id. */
export interface Annotations {
  showsProgress: boolean;
  lateness: Map<string, NonNullable<Lateness>>;
  baseline: Map<string, Span>;
  /** By how many days a fixed date's predecessors run past it. */
  overruns: Map<string, number>;
  overrunDependencies: Set<Dependency>;
}

export function annotationsOf(project: Project, options: PrintOptions): Annotations {
  const annotations: Annotations = {
    showsProgress: !options.isPlain,
    lateness: new Map(),
    baseline: new Map(),
    overruns: new Map(),
    overrunDependencies: new Set(),
  };
  if (options.isPlain) return annotations;

  const tasks = byId(project.tasks);
  for (const [id, span] of Object.entries(project.baselines[0]?.spans ?? {})) {
    if (tasks.has(id)) annotations.baseline.set(id, span);
  }
  for (const task of project.tasks) {
    const lateness = latenessOf(task, options.today, options.calendar);
    if (lateness) annotations.lateness.set(task.id, lateness);
    if (!task.isFixed) continue;
    for (const { dependency, gap } of graphOf(project.dependencies).nodes.get(task.id)?.incoming ??
      []) {
      const days = overrunDays(options.calendar, tasks.get(dependency.fromTaskId)!, task, gap);
      if (days === 0) continue;
      annotations.overrunDependencies.add(dependency);
      annotations.overruns.set(task.id, Math.max(days, annotations.overruns.get(task.id) ?? 0));
    }
  }
  return annotations;
}

type Band = Pick<Box, 'top' | 'height'>;

/** The chart's own box for a bar, in the middle of a row that may have several lines. */
export function boxIn(scale: Scale, placed: Band, span: Span, isMilestone: boolean): Box {
  const row = (placed.top + placed.height / 2) / scale.rowHeight - 0.5;
  const box = barBox(scale, span, row, isMilestone);
  return box.width < THINNEST_BAR ? { ...box, width: THINNEST_BAR } : box;
}

export function drawBar(scale: Scale, row: Row, placed: Band, annotations: Annotations): string {
  const progress = annotations.showsProgress ? row.progress : 100;
  if (isPhaseRow(row)) {
    return row.span ? phaseMark(boxIn(scale, placed, row.span, false), progress) : '';
  }
  const box = boxIn(scale, placed, row, row.isMilestone);
  const planned = annotations.baseline.get(row.id);
  const colour = annotations.lateness.has(row.id) ? LIGHT.alert : row.colour;

  let shapes = row.isMilestone ? diamondMark(box, colour) : barMark(box, colour, progress);
  if (planned) shapes += baselineMark(boxIn(scale, placed, planned, false));
  if (row.isFixed) shapes += pinMark({ x: box.left - PIN_ROOM / 2, y: box.top + box.height / 2 });
  return shapes;
}

function warningText(taskId: string, annotations: Annotations): string {
  const lateness = annotations.lateness.get(taskId);
  const overrun = annotations.overruns.get(taskId);
  const warnings = [];
  if (lateness) warnings.push(LATENESS_WORDS[lateness]);
  if (overrun) warnings.push(overrunText(overrun));
  return warnings.join(', ');
}

/** Says in words what red means, since the page may be printed in grey. */
export function drawWarning(
  scale: Scale,
  placed: PlacedRow,
  annotations: Annotations,
  chartWidth: number,
): string {
  const { row } = placed.entry;
  const words = warningText(row.id, annotations);
  if (!words || isPhaseRow(row)) return '';

  // Before the bar, where no arrow leaves; failing that, after it or at the chart's edge.
  const box = boxIn(scale, placed, row, row.isMilestone);
  const width = textWidth(words) + GAP;
  const before = box.left - (row.isFixed ? PIN_ROOM : 0) - GAP - width;
  const after = Math.min(box.left + box.width + GAP * 3, chartWidth - width - GAP);
  const left = before > 0 ? before : after;
  const middle = box.top + box.height / 2;
  const background = { left, top: middle - LINE_HEIGHT / 2, width, height: LINE_HEIGHT };
  return (
    rectangle(background, LIGHT.dangerTint, 2) +
    text(left + width / 2, middle, words, 'centred', 'danger')
  );
}
