import {
  CALENDAR_UIDS,
  WORKDAY,
  calendarElements,
  timesOf,
} from '@/formats/export/msProjectCalendar';
import { peopleElements } from '@/formats/export/msProjectPeople';
import { XML_DECLARATION, xmlOf, type Elements } from '@/formats/export/xml';
import { overallSpan } from '@/planning/dates/days';
import { graphOf } from '@/planning/dependencies/graph';
import { depthOf, tasksInOrder } from '@/planning/outline/outline';
import { isPhaseRow, rowsOf, type PhaseRow } from '@/planning/outline/rows';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

// Elements stand in the order in which Project writes them, and these are its codes.
const IN_DAYS = 7;
const FINISH_TO_START = 1;
const FIXED_DURATION = 1;
const MUST_START_ON = 2;
const START_NO_EARLIER_THAN = 4;
const PROJECT_2010 = 14;

/** The format has no colours, so a custom text field holds them. */
const COLOUR_FIELD = { FieldID: 188743731, FieldName: 'Text1', Alias: 'Colour' };

interface Source {
  project: Project;
  calendar: WorkCalendar;
  /** The number of each task and phase, by its id. */
  uids: Map<string, number>;
}

function phaseElement(row: PhaseRow, { project, calendar, uids }: Source): Elements {
  const times = timesOf(calendar, row.span!);
  return {
    UID: uids.get(row.id),
    ID: uids.get(row.id),
    Name: row.phase.name,
    Manual: 0,
    OutlineLevel: depthOf(project, row) + 1,
    Start: times.start,
    Finish: times.finish,
    Duration: times.duration,
    DurationFormat: IN_DAYS,
    Summary: 1,
    PercentComplete: row.progress,
  };
}

/** Manual mode holds the dates as they are, and the constraint holds them if that is switched off. */
function taskElement(task: Task, { project, calendar, uids }: Source): Elements {
  const times = timesOf(calendar, task, task);
  const plannedSpan = project.baselines.at(0)?.spans[task.id];
  const planned = plannedSpan && timesOf(calendar, plannedSpan, task);
  const incoming = graphOf(project.dependencies).nodes.get(task.id)?.incoming;
  return {
    UID: uids.get(task.id),
    ID: uids.get(task.id),
    Name: task.name,
    Manual: 1,
    Type: FIXED_DURATION,
    OutlineLevel: depthOf(project, task) + 1,
    Start: times.start,
    Finish: times.finish,
    Duration: times.duration,
    ManualStart: times.start,
    ManualFinish: times.finish,
    ManualDuration: times.duration,
    DurationFormat: IN_DAYS,
    Milestone: Number(task.isMilestone),
    Summary: 0,
    PercentComplete: task.progress,
    ActualStart: times.actualStart,
    ActualFinish: times.actualFinish,
    ActualDuration: times.done,
    RemainingDuration: times.remaining,
    ConstraintType: task.isFixed ? MUST_START_ON : START_NO_EARLIER_THAN,
    CalendarUID: task.runsOnDaysOff ? CALENDAR_UIDS.everyDay : CALENDAR_UIDS.none,
    ConstraintDate: times.start,
    IgnoreResourceCalendar: task.runsOnDaysOff ? 1 : undefined,
    Notes: task.notes || undefined,
    PredecessorLink: incoming?.map(({ from, gap }) => ({
      PredecessorUID: uids.get(from.taskId),
      Type: FINISH_TO_START,
      // In tenths of a minute.
      LinkLag: gap * WORKDAY.minutes * 10,
      LagFormat: IN_DAYS,
    })),
    ExtendedAttribute: { FieldID: COLOUR_FIELD.FieldID, Value: task.colour },
    Baseline: planned && {
      Number: 0,
      Start: planned.start,
      Finish: planned.finish,
      Duration: planned.duration,
      DurationFormat: IN_DAYS,
    },
  };
}

export function writeMsProject(project: Project, calendar: WorkCalendar): string {
  // Microsoft Project has no summary row without tasks, so an empty phase is left out.
  const rows = rowsOf(project).filter((row) => !isPhaseRow(row) || row.span);
  const uids = new Map(rows.map(({ id }, place) => [id, place + 1]));
  const source = { project, calendar, uids };
  const span = overallSpan(project.tasks);
  const times = span && timesOf(calendar, span);
  const content = xmlOf({
    SaveVersion: PROJECT_2010,
    Title: project.settings.name,
    ScheduleFromStart: 1,
    StartDate: times?.start,
    FinishDate: times?.finish,
    CalendarUID: CALENDAR_UIDS.project,
    DefaultStartTime: WORKDAY.from,
    DefaultFinishTime: WORKDAY.to,
    MinutesPerDay: WORKDAY.minutes,
    MinutesPerWeek: WORKDAY.minutes * calendar.workedPlaces.length,
    DurationFormat: IN_DAYS,
    WeekStartDay: project.settings.weekStart,
    ExtendedAttributes: { ExtendedAttribute: COLOUR_FIELD },
    Calendars: { Calendar: calendarElements(calendar) },
    Tasks: {
      Task: rows.map((row) =>
        isPhaseRow(row) ? phaseElement(row, source) : taskElement(row, source),
      ),
    },
    ...peopleElements(tasksInOrder(project), uids, calendar),
  });
  return `${XML_DECLARATION}<Project xmlns="http://schemas.microsoft.com/project">\n${content}</Project>\n`;
}
