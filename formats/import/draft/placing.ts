import type { Network } from '@/formats/import/draft/network';
import type { Outline } from '@/formats/import/draft/outline';
import { isUndated, noteOn } from '@/formats/import/draft/rows';
import { spanFrom, taskCalendar, workingDayAt, workingDayNumber } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { earliestStart } from '@/planning/dependencies/gaps';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { DraftDependency, DraftRow, ImportNote } from '@/types/import.types';

interface Placement {
  /** A group spans its tasks, and an empty one is missing. */
  spans: Map<DraftRow, Span>;
  usesStart: boolean;
  notes: ImportNote[];
}

/** The dates that a row's own cells give it, or null if they give none. */
export function writtenSpan(
  { start, end, duration }: DraftRow,
  calendar: WorkCalendar,
): Span | null {
  if (start !== null && end !== null) return { start, end: Math.max(start, end) };
  const only = start ?? end;
  if (only === null) return null;
  if (duration === null || duration <= 1) return { start: only, end: only };
  if (start !== null) return { start, end: spanFrom(calendar, start, duration).end };
  return {
    start: workingDayAt(calendar, workingDayNumber(calendar, only + 1) - duration),
    end: only,
  };
}

function doubtAbout(row: DraftRow): ImportNote | null {
  if (row.start !== null && row.end !== null) {
    if (row.start <= row.end) return null;
    return noteOn(row, 'unreadable', 'ends before it starts, so it lasts one day from its start');
  }
  if (row.duration !== null || row.isMilestone) return null;
  return noteOn(row, 'placed', 'has only one date, so it lasts that one day');
}

/** The first day on which a dependency lets a successor of this duration start. */
export function startAllowedBy(
  { type, lagDays }: DraftDependency,
  before: Span,
  duration: number,
  calendar: WorkCalendar,
): Day {
  if (type === 'FS') return earliestStart(calendar, before.end, lagDays);
  const anchor = type.startsWith('S') ? before.start : before.end + 1;
  const lead = type.endsWith('F') ? duration : 0;
  return workingDayAt(calendar, workingDayNumber(calendar, anchor) + lagDays - lead);
}

/** Gives every task its dates: those written, or else the earliest that its dependencies allow. */
export function placeRows(
  { groups, parents }: Outline,
  network: Network,
  calendar: WorkCalendar,
  start: Day,
): Placement {
  const spans = new Map<DraftRow, Span>();
  const notes: ImportNote[] = [];
  const earliestInGroup = new Map<DraftRow | undefined, Day>();
  const datesOfGroup = new Map<DraftRow | undefined, Span | undefined>();
  let usesStart = false;

  // Where no row has a date, that is how the plan was written and nothing to point out.
  const hasDates = !network.sorted.every(isUndated);

  function allowedBy(dependency: DraftDependency): Day {
    const before = spans.get(dependency.from);
    if (!before || (dependency.type.endsWith('F') && groups.has(dependency.to))) return -Infinity;
    // A milestone takes no time, so it is reached on its predecessor's last day.
    const lagDays =
      dependency.lagDays - Number(dependency.to.isMilestone && dependency.type === 'FS');
    return startAllowedBy(
      { ...dependency, lagDays },
      before,
      dependency.to.duration || 1,
      calendar,
    );
  }

  function placeDated(row: DraftRow): Span {
    const doubt = doubtAbout(row);
    if (doubt) notes.push(doubt);
    return writtenSpan(row, taskCalendar(calendar, row))!;
  }

  function placeUndated(row: DraftRow, earliest: Day): Span {
    const around = datesOfGroup.get(parents.get(row));
    function placeFrom(day: Day, how: string): Span {
      if (hasDates) notes.push(noteOn(row, 'placed', `has no dates, so it ${how}`));
      return spanFrom(taskCalendar(calendar, row), day, row.duration || 1);
    }
    if (earliest > (around?.start ?? -Infinity)) {
      return placeFrom(earliest, 'is placed by its predecessors');
    }
    if (around) {
      const span = placeFrom(around.start, 'is placed by those of its group');
      return row.duration === null && !row.isMilestone ? around : span;
    }
    usesStart = true;
    return placeFrom(start, 'begins on the start date');
  }

  for (const row of network.sorted) {
    let earliest = earliestInGroup.get(parents.get(row)) ?? -Infinity;
    for (const dependency of network.incoming.get(row)!) {
      earliest = Math.max(earliest, allowedBy(dependency));
    }
    if (groups.has(row)) {
      const written = writtenSpan(row, calendar);
      datesOfGroup.set(row, written ?? datesOfGroup.get(parents.get(row)));
      if (!written) earliestInGroup.set(row, earliest);
      continue;
    }
    const span = isUndated(row) ? placeUndated(row, earliest) : placeDated(row);
    spans.set(row, span);
    for (let group = parents.get(row); group; group = parents.get(group)) {
      spans.set(group, overallSpan([span, spans.get(group) ?? span])!);
    }
  }
  return { spans, usesStart, notes };
}
