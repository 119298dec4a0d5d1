import { unparse } from 'papaparse';

import { NEEDS_FORMULA_GUARD } from '@/formats/export/formulaGuard';
import { printable } from '@/formats/export/printable';
import { durationOf } from '@/planning/calendar';
import { isoFromDay } from '@/planning/days';
import { graphOf } from '@/planning/graph';
import { byId } from '@/planning/records';
import { isPhaseRow, rowsOf } from '@/planning/rows';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { ProjectSettings, Task } from '@/types/records.types';

/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Names the weekend, so that durations and lags mean the same when the file is read back. */
function durationHeader({ workingDaysOnly, weekendDays }: ProjectSettings): string {
  if (!workingDaysOnly) return 'Duration (days)';
  const daysOff = weekendDays.map((weekday) => WEEKDAY_NAMES[weekday]).join(' ') || 'holidays';
  return `Duration (working days - ${daysOff} off)`;
}

/** Where the comma is the decimal mark, Excel splits cells at semicolons. */
function separatorIn(locale: string): string {
  return (0.5).toLocaleString(locale).includes(',') ? ';' : ',';
}

export function writeCsv(project: Project, calendar: WorkCalendar, locale: string): string {
  const rows = rowsOf(project).filter((row) => !isPhaseRow(row) || row.taskCount === 0);
  const numbers = new Map(
    rows.filter((row) => !isPhaseRow(row)).map(({ id }, place) => [id, place + 1]),
  );
  const phases = byId(project.phases);
  const { nodes } = graphOf(project.dependencies);

  function cellsOf(task: Task) {
    const predecessors = (nodes.get(task.id)?.incoming ?? []).map(
      ({ link }) =>
        `${numbers.get(link.fromTaskId)}${link.lagDays > 0 ? `FS+${link.lagDays}d` : ''}`,
    );
    return [
      numbers.get(task.id),
      task.name,
      phases.get(task.phaseId ?? '')?.name ?? '',
      isoFromDay(task.start),
      isoFromDay(task.end),
      task.isMilestone ? 0 : durationOf(calendar, task),
      `${task.progress}%`,
      task.isMilestone ? 'Yes' : 'No',
      // The space keeps a spreadsheet from taking "1,234" for one number.
      predecessors.join(', '),
      task.notes,
      task.people.join(', '),
    ].map((cell) => printable(String(cell)));
  }

  // Excel takes a file that begins with "ID" for another format.
  const fields = [
    'Task ID',
    'Task name',
    'Phase',
    'Start',
    'End',
    durationHeader(project.settings),
    'Progress',
    'Milestone',
    'Predecessors',
    'Notes',
    'People',
  ];
  const data = rows.map((row) =>
    isPhaseRow(row) ? ['', '', printable(row.phase.name)] : cellsOf(row),
  );
  const table = unparse(
    { fields, data },
    { delimiter: separatorIn(locale), escapeFormulae: NEEDS_FORMULA_GUARD },
  );
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
