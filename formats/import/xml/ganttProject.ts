import { readColour } from '@/formats/import/colours';
import { readDate } from '@/formats/import/dates/readDate';
import { draftRow, notADateNote } from '@/formats/import/draft/rows';
import { oneLine } from '@/formats/import/text';
import {
  child,
  children,
  dayIn,
  flagOf,
  numberOf,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import { readExtras, unreadIn } from '@/formats/import/xml/ganttProjectExtras';
import { readGanttProjectWeek } from '@/formats/import/xml/ganttProjectWeek';
import { calendarWithDaysOff, spanFrom } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import type { Span } from '@/types/calendar.types';
import type { Draft, DraftRow, ImportNote, DependencyType } from '@/types/import.types';

const DEPENDENCY_TYPES: Record<number, DependencyType> = { 1: 'SS', 2: 'FS', 3: 'FF', 4: 'SF' };
const DEFAULT_NAME = 'Untitled Gantt Project';
/** Holidays are brought along for this long after the plan, in case it slips. */
const SPARE_DAYS = 730;

function readRows(project: XmlElement, notes: ImportNote[]): Map<DraftRow, XmlElement> {
  const elements = new Map<DraftRow, XmlElement>();
  const writesDayFirst = textOf(project, 'version').startsWith('1.');

  function visit(task: XmlElement, parent: DraftRow | null) {
    const row = draftRow(elements.size + 1, oneLine(textOf(task, 'name')));
    elements.set(row, task);
    row.parent = parent;
    row.notes = textOf(task, 'notes');
    const inner = children(task, 'task');
    for (const element of inner) visit(element, row);
    if (inner.length > 0) return;

    const start = textOf(task, 'start');
    const duration = numberOf(task, 'duration');
    row.start = writesDayFirst ? (readDate(start)?.dayFirst ?? null) : dayIn(task, 'start');
    if (start && row.start === null) {
      notes.push(notADateNote(row, start));
    }
    row.isMilestone = flagOf(task, 'meeting') || duration === 0;
    if (duration !== null && duration > 0 && !row.isMilestone) row.duration = Math.ceil(duration);
    row.progress = numberOf(task, 'complete') ?? 0;
    row.colour = readColour(textOf(task, 'color'));
  }

  for (const task of children(child(project, 'tasks'), 'task')) visit(task, null);
  return elements;
}

/** The days that the plan could cover, even with one working day a week. */
function reachOf(rows: DraftRow[]): Span {
  const spans = rows.flatMap(({ start, duration }) =>
    start === null ? [] : { start, end: start + (duration ?? 0) * 7 + SPARE_DAYS },
  );
  return overallSpan(spans) ?? { start: 0, end: -1 };
}

export function readGanttProject(project: XmlElement): Draft {
  const notes: ImportNote[] = [];
  const elements = readRows(project, notes);
  const rows = [...elements.keys()];
  const { week, calendar } = readGanttProjectWeek(project, reachOf(rows), notes);
  for (const row of rows) {
    if (row.start !== null && row.duration) {
      row.end = spanFrom(calendar, row.start, row.duration).end;
    }
  }

  const name = oneLine(textOf(project, 'name'));
  const draft: Draft = {
    name: name === DEFAULT_NAME ? '' : name,
    isOwn: false,
    week,
    rows,
    dependencies: [],
    strayDependencies: [],
    unread: unreadIn(project, [...elements.values()]),
    notes,
  };
  const byId = new Map(rows.map((row) => [textOf(elements.get(row)!, 'id'), row]));
  readExtras(project, byId, calendarWithDaysOff(week, []));
  for (const [from, task] of elements) {
    for (const dependency of children(task, 'depend')) {
      const reference = textOf(dependency, 'id');
      const to = byId.get(reference);
      const type = DEPENDENCY_TYPES[numberOf(dependency, 'type') ?? 2] ?? 'FS';
      const lagDays = Math.floor(numberOf(dependency, 'difference') ?? 0);
      if (to) draft.dependencies.push({ from, to, type, lagDays });
      else draft.strayDependencies.push({ row: from, reference });
    }
  }
  return draft;
}
