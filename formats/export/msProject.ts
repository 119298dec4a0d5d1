import { XMLBuilder } from 'fast-xml-parser';

import { CALENDAR_UID, WORKDAY, calendarElement } from '@/formats/export/msProjectCalendar';
import { printable } from '@/formats/export/printable';
import { durationOf } from '@/planning/calendar';
import { isoFromDay, overallSpan } from '@/planning/days';
import { graphOf } from '@/planning/graph';
import { byId } from '@/planning/records';
import { isPhaseRow, rowsOf, type PhaseRow } from '@/planning/rows';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

// Elements stand in the order in which Project writes them, and these are its codes.
const IN_DAYS = 7;
const FINISH_TO_START = 1;
const MUST_START_ON = 2;
const START_NO_EARLIER_THAN = 4;
const PROJECT_2010 = 14;

const morningOf = (day: Day) => `${isoFromDay(day)}T${WORKDAY.from}`;
const eveningOf = (day: Day) => `${isoFromDay(day)}T${WORKDAY.to}`;
const workingTime = (minutes: number) => `PT${Math.floor(minutes / 60)}H${minutes % 60}M0S`;

function summaryElement({ phase, span, progress }: PhaseRow, uid: number, calendar: WorkCalendar) {
  return {
    UID: uid,
    ID: uid,
    Name: printable(phase.name),
    Manual: 0,
    OutlineLevel: 1,
    Start: morningOf(span!.start),
    Finish: eveningOf(span!.end),
    Duration: workingTime(durationOf(calendar, span!) * WORKDAY.minutes),
    DurationFormat: IN_DAYS,
    Summary: 1,
    PercentComplete: progress,
  };
}

/** Manual mode holds the dates as they are, and the constraint holds them if that is switched off. */
function taskElement(task: Task, uid: number, level: number, calendar: WorkCalendar) {
  const start = morningOf(task.start);
  const finish = task.isMilestone ? start : eveningOf(task.end);
  const minutes = task.isMilestone ? 0 : durationOf(calendar, task) * WORKDAY.minutes;
  const minutesDone = Math.round((minutes * task.progress) / 100);
  return {
    UID: uid,
    ID: uid,
    Name: printable(task.name),
    Manual: 1,
    OutlineLevel: level,
    Start: start,
    Finish: finish,
    Duration: workingTime(minutes),
    ManualStart: start,
    ManualFinish: finish,
    ManualDuration: workingTime(minutes),
    DurationFormat: IN_DAYS,
    Milestone: Number(task.isMilestone),
    Summary: 0,
    PercentComplete: task.progress,
    ActualStart: task.progress > 0 ? start : undefined,
    ActualFinish: task.done ? finish : undefined,
    ActualDuration: workingTime(minutesDone),
    RemainingDuration: workingTime(minutes - minutesDone),
    ConstraintType: task.isFixed ? MUST_START_ON : START_NO_EARLIER_THAN,
    ConstraintDate: start,
    Notes: printable(task.notes) || undefined,
  };
}

function taskElements(project: Project, calendar: WorkCalendar) {
  // Project has no summary without tasks.
  const rows = rowsOf(project).filter((row) => !isPhaseRow(row) || row.span);
  const uids = new Map(rows.map(({ id }, place) => [id, place + 1]));
  const phases = byId(project.phases);
  const { nodes } = graphOf(project.dependencies);

  return rows.map((row, place) => {
    if (isPhaseRow(row)) return summaryElement(row, place + 1, calendar);
    return {
      ...taskElement(row, place + 1, phases.has(row.phaseId ?? '') ? 2 : 1, calendar),
      PredecessorLink: nodes.get(row.id)?.incoming.map(({ link }) => ({
        PredecessorUID: uids.get(link.fromTaskId),
        Type: FINISH_TO_START,
        // In tenths of a minute.
        LinkLag: link.lagDays * WORKDAY.minutes * 10,
        LagFormat: IN_DAYS,
      })),
    };
  });
}

export function writeMsProject(project: Project, calendar: WorkCalendar): string {
  const span = overallSpan(project.tasks);
  return new XMLBuilder({ ignoreAttributes: false, format: true, indentBy: '' }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8', '@_standalone': 'yes' },
    Project: {
      '@_xmlns': 'http://schemas.microsoft.com/project',
      SaveVersion: PROJECT_2010,
      Title: printable(project.settings.name),
      ScheduleFromStart: 1,
      ...(span && { StartDate: morningOf(span.start), FinishDate: eveningOf(span.end) }),
      CalendarUID: CALENDAR_UID,
      DefaultStartTime: WORKDAY.from,
      DefaultFinishTime: WORKDAY.to,
      MinutesPerDay: WORKDAY.minutes,
      MinutesPerWeek: WORKDAY.minutes * calendar.workedPlaces.length,
      DurationFormat: IN_DAYS,
      WeekStartDay: project.settings.weekStart,
      Calendars: { Calendar: calendarElement(calendar) },
      Tasks: { Task: taskElements(project, calendar) },
    },
  });
}
