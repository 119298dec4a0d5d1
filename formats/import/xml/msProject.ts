import { draftRow, notADateNote, parentsByLevel } from '@/formats/import/draft/rows';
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
import { colourFieldOf, readExtras, unreadIn } from '@/formats/import/xml/msProjectExtras';
import { readMsProjectWeek } from '@/formats/import/xml/msProjectWeek';
import { EVERY_DAY, calendarWithDaysOff, countWorkingDays } from '@/planning/dates/calendar';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Draft, DraftRow, ImportNote, DependencyType } from '@/types/import.types';

const DEPENDENCY_TYPES: DependencyType[] = ['FF', 'FS', 'SF', 'SS'];
const ELAPSED_FORMATS = [4, 6, 8, 10, 12];
const PERCENT_FORMATS = [19, 20];
/** Added to a format that is marked as an estimate. */
const ESTIMATED = 32;
const MINUTES_ON_THE_CLOCK = 1440;

interface WorkingTime {
  calendar: WorkCalendar;
  minutesPerDay: number;
}

function durationIn(task: XmlElement, minutesPerDay: number): number | null {
  const parts = /^PT(\d{1,9})H(?:(\d{1,9})M)?/.exec(textOf(task, 'Duration'));
  return parts && Math.ceil((Number(parts[1]) * 60 + Number(parts[2] ?? 0)) / minutesPerDay);
}

/**
 * Work that stops at midnight takes nothing of the day that begins then. But some tools write
 * every date as midnight, and then the duration shows that the last day is worked.
 */
function lastDayOf(
  element: XmlElement,
  start: Day | null,
  finish: Day,
  { calendar, minutesPerDay }: WorkingTime,
): Day {
  if (finish === start || !textOf(element, 'Finish').includes('T00:00')) return finish;
  const isWorked =
    start !== null &&
    [calendar, EVERY_DAY].some(
      (days) =>
        countWorkingDays(days, start, finish - 1) + 1 === durationIn(element, minutesPerDay),
    );
  return isWorked ? finish : finish - 1;
}

function baselineOf(task: XmlElement, time: WorkingTime): Span | null {
  const baseline = children(task, 'Baseline').find((saved) => !numberOf(saved, 'Number'));
  if (!baseline) return null;
  const [start, finish] = [dayIn(baseline, 'Start'), dayIn(baseline, 'Finish')];
  if (start === null || finish === null) return null;
  return { start, end: lastDayOf(baseline, start, finish, time) };
}

function readRow(
  task: XmlElement,
  position: number,
  time: WorkingTime,
  notes: ImportNote[],
): DraftRow {
  const row = draftRow(numberOf(task, 'ID') ?? position + 1, oneLine(textOf(task, 'Name')));
  [row.start, row.end] = ['Start', 'Finish'].map((name) => {
    const day = dayIn(task, name);
    if (day === null && textOf(task, name)) {
      notes.push(notADateNote(row, textOf(task, name)));
    }
    return day;
  });
  if (row.end !== null) row.end = lastDayOf(task, row.start, row.end, time);
  row.isHeading = flagOf(task, 'Summary') && row.start === null;
  row.baseline = baselineOf(task, time);
  row.runsOnDaysOff = ELAPSED_FORMATS.includes((numberOf(task, 'DurationFormat') ?? 0) % ESTIMATED);
  if (textOf(task, 'Active') && !flagOf(task, 'Active')) row.leftOutBecause = 'is inactive';
  row.duration = durationIn(task, time.minutesPerDay);
  row.isMilestone = flagOf(task, 'Milestone');
  row.progress = numberOf(task, 'PercentComplete') ?? 0;
  row.notes = textOf(task, 'Notes');
  return row;
}

/** A lag is in tenths of a minute, unless it is a percentage of the predecessor. */
function lagOf(
  dependency: XmlElement,
  from: DraftRow,
  { calendar, minutesPerDay }: WorkingTime,
): number {
  const lag = numberOf(dependency, 'LinkLag') ?? 0;
  const format = (numberOf(dependency, 'LagFormat') ?? 0) % ESTIMATED;
  if (PERCENT_FORMATS.includes(format)) return Math.floor((lag * (from.duration ?? 0)) / 100);
  if (!ELAPSED_FORMATS.includes(format)) return Math.floor(lag / 10 / minutesPerDay);
  const days = Math.floor(lag / 10 / MINUTES_ON_THE_CLOCK);
  return from.end === null ? days : countWorkingDays(calendar, from.end + 1, from.end + days);
}

/** Project counts in minutes, so a task may begin on the day that its predecessor ends. */
function followsOnSameDay(before: XmlElement, after: XmlElement): boolean {
  const [finish, start] = [textOf(before, 'Finish'), textOf(after, 'Start')];
  return finish <= start && /T(?!00:00)/.test(finish) && start.startsWith(finish.split('T')[0]);
}

function isProjectSummary(task: XmlElement): boolean {
  return numberOf(task, 'UID') === 0 && numberOf(task, 'OutlineLevel') === 0;
}

function isBlank(task: XmlElement): boolean {
  return flagOf(task, 'IsNull') || !(textOf(task, 'Name') || textOf(task, 'Start'));
}

function nameOf(project: XmlElement, summary: XmlElement = {}): string {
  const names = [textOf(project, 'Title'), textOf(summary, 'Name')];
  return oneLine(names.find((name) => !/^(pro[jy]e[ck]?to? ?\d*)?$/i.test(name)) ?? '');
}

/** Counts in the text itself, so that a plan over the limit is refused before the slow parsing. */
export function countMsProjectTasks(xml: string): number {
  const count = (pattern: RegExp) => xml.match(pattern)?.length ?? 0;
  return count(/<Task>/g) - count(/<(?:Summary|IsNull)>1</g);
}

export function readMsProject(project: XmlElement): Draft {
  const notes: ImportNote[] = [];
  const week = readMsProjectWeek(project, notes);
  const time = {
    calendar: calendarWithDaysOff(week, []),
    minutesPerDay: Math.max(0, numberOf(project, 'MinutesPerDay') ?? 0) || 480,
  };

  const listed = children(child(project, 'Tasks'), 'Task');
  const tasks = listed.filter((task) => !isBlank(task) && !isProjectSummary(task));
  const rows = tasks.map((task, position) => readRow(task, position, time, notes));
  // Other tools get the Summary flag wrong, so only the levels say what is a group.
  const levels = tasks.map((task) => numberOf(task, 'OutlineLevel') ?? 1);
  parentsByLevel(rows, levels).forEach((parent, position) => (rows[position].parent = parent));

  const name = nameOf(project, listed.find(isProjectSummary));
  const unread = unreadIn(project, tasks);
  const isOwn = colourFieldOf(project) !== '';
  const draft: Draft = {
    name,
    isOwn,
    week,
    rows,
    dependencies: [],
    strayDependencies: [],
    unread,
    notes,
  };
  const byUid = new Map(tasks.map((task, position) => [textOf(task, 'UID'), rows[position]]));
  const elements = new Map(rows.map((row, position) => [row, tasks[position]]));
  readExtras(project, tasks, byUid);
  for (const [to, task] of elements) {
    for (const dependency of children(task, 'PredecessorLink')) {
      const reference = textOf(dependency, 'PredecessorUID');
      const from = byUid.get(reference);
      if (!from) {
        draft.strayDependencies.push({ row: to, reference });
        continue;
      }
      const type = DEPENDENCY_TYPES[numberOf(dependency, 'Type') ?? 1] ?? 'FS';
      const lag = lagOf(dependency, from, time);
      const sharesDay =
        !isOwn && type === 'FS' && lag === 0 && followsOnSameDay(elements.get(from)!, task);
      draft.dependencies.push({ from, to, type, lagDays: sharesDay ? -1 : lag });
    }
  }
  return draft;
}
