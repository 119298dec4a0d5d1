import { durationOf, taskCalendar } from '@/planning/dates/calendar';
import { includesDay, isoFromDay, overallSpan } from '@/planning/dates/days';
import { graphOf } from '@/planning/dependencies/graph';
import { depthOf, phaseOf, tasksInOrder } from '@/planning/outline/outline';
import { isPhaseRow, rowsOf, type Row } from '@/planning/outline/rows';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { ProjectSettings, Task } from '@/types/records.types';

// The one table that a CSV file and a workbook both hold.

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Names the weekend, so that durations and lags mean the same when the file is read back. */
function durationHeader({ workingDaysOnly, weekendDays }: ProjectSettings): string {
  if (!workingDaysOnly) return 'Duration (days)';
  const daysOff = weekendDays.map((weekday) => WEEKDAY_NAMES[weekday]).join(' ') || 'holidays';
  return `Duration (working days - ${daysOff} off)`;
}

/** Widths are in characters. A new column goes last, since people's formulas point at the others. */
function columnsOf(settings: ProjectSettings) {
  return [
    // Excel takes a text file that begins with "ID" for another format.
    { key: 'id', header: 'Task ID', kind: 'number', width: 8 },
    { key: 'name', header: 'Task name', kind: 'text', width: 40 },
    { key: 'phase', header: 'Phase', kind: 'text', width: 20 },
    { key: 'start', header: 'Start', kind: 'date', width: 13 },
    { key: 'end', header: 'End', kind: 'date', width: 13 },
    { key: 'duration', header: durationHeader(settings), kind: 'number', width: 20 },
    { key: 'progress', header: 'Progress', kind: 'percent', width: 10 },
    { key: 'isMilestone', header: 'Milestone', kind: 'text', width: 11 },
    { key: 'predecessors', header: 'Predecessors', kind: 'text', width: 18 },
    { key: 'notes', header: 'Notes', kind: 'text', width: 40 },
    { key: 'people', header: 'People', kind: 'text', width: 24 },
    { key: 'level', header: 'Outline level', kind: 'number', width: 9 },
    { key: 'colour', header: 'Colour', kind: 'text', width: 10 },
    { key: 'isFixed', header: 'Fixed date', kind: 'text', width: 8 },
    { key: 'runsOnDaysOff', header: 'Runs on days off', kind: 'text', width: 10 },
    { key: 'baselineStart', header: 'Baseline start', kind: 'date', width: 13 },
    { key: 'baselineEnd', header: 'Baseline end', kind: 'date', width: 13 },
    { key: 'daysOff', header: 'Project days off', kind: 'text', width: 24 },
  ] as const;
}

export type Column = ReturnType<typeof columnsOf>[number];

/** A date is a `Day`, and a percentage runs to 100. */
export type Cells = Partial<Record<Column['key'], string | number>>;

export interface Table {
  columns: readonly Column[];
  lines: { row: Row; depth: number; cells: Cells }[];
}

const yesOrNo = (isSo: boolean) => (isSo ? 'Yes' : 'No');

/** As Microsoft Project writes it: `3`, `3FS+2d` or `3FS-1d`. */
function predecessorText(number: number, gap: number): string {
  return gap === 0 ? `${number}` : `${number}FS${gap > 0 ? '+' : ''}${gap}d`;
}

/** Quotes keep "Smith, Jo" one person in a list. */
function personText(name: string): string {
  return /[,;"]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name;
}

/** The project's own days off, and the holidays that fall while it runs. */
function daysOffText({ settings, tasks }: Project, calendar: WorkCalendar): string {
  const own = new Set(settings.extraDaysOff);
  const span = overallSpan(tasks);
  return calendar.daysOff.values
    .filter((day) => own.has(day) || (span && includesDay(span, day)))
    .map(isoFromDay)
    .join(', ');
}

export function tableOf(project: Project, calendar: WorkCalendar): Table {
  const numbers = new Map(tasksInOrder(project).map(({ id }, place) => [id, place + 1]));
  const { nodes } = graphOf(project.dependencies);
  const baseline = project.baselines.at(0);

  function taskCells(task: Task, level: number): Cells {
    const planned = baseline?.spans[task.id];
    return {
      id: numbers.get(task.id),
      name: task.name,
      phase: phaseOf(project, task)?.name,
      start: task.start,
      end: task.end,
      duration: task.isMilestone ? 0 : durationOf(taskCalendar(calendar, task), task),
      progress: task.progress,
      isMilestone: yesOrNo(task.isMilestone),
      predecessors: nodes
        .get(task.id)
        ?.incoming.map(({ from, gap }) => predecessorText(numbers.get(from.taskId)!, gap))
        // The space keeps a spreadsheet from taking "1,234" for one number.
        .join(', '),
      notes: task.notes,
      people: task.people.map(personText).join(', '),
      level,
      colour: task.colour,
      isFixed: yesOrNo(task.isFixed),
      runsOnDaysOff: yesOrNo(task.runsOnDaysOff),
      baselineStart: planned?.start,
      baselineEnd: planned?.end,
    };
  }

  const lines: Table['lines'] = rowsOf(project).map((row) => {
    const depth = depthOf(project, row);
    const level = depth + 1;
    const cells = isPhaseRow(row) ? { phase: row.phase.name, level } : taskCells(row, level);
    return { row, depth, cells };
  });
  if (lines.length > 0) lines[0].cells.daysOff = daysOffText(project, calendar);
  return { columns: columnsOf(project.settings), lines };
}
