import type { Network } from '@/formats/import/draft/network';
import type { Outline } from '@/formats/import/draft/outline';
import { isUndated, noteOn } from '@/formats/import/draft/rows';
import { durationOf, spanFrom, workingDayAt, workingDayNumber } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { earliestStart } from '@/planning/dependencies/gaps';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { DraftLink, DraftRow, ImportChoices, ImportNote } from '@/types/import.types';

interface Placement {
  /** A group spans its tasks, and an empty one is missing. */
  spans: Map<DraftRow, Span>;
  usesStart: boolean;
  notes: ImportNote[];
}

function writtenSpan({ start, end, duration }: DraftRow, calendar: WorkCalendar): Span | null {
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

/** Gives every task its dates: those written, or else the earliest that its links allow. */
export function placeRows(
  { groups, parents }: Outline,
  network: Network,
  calendar: WorkCalendar,
  { start, movesTasks }: ImportChoices,
): Placement {
  const spans = new Map<DraftRow, Span>();
  const notes: ImportNote[] = [];
  const earliestInGroup = new Map<DraftRow | undefined, Day>();
  const datesOfGroup = new Map<DraftRow | undefined, Span | undefined>();
  let usesStart = false;

  function allowedBy({ from, to, type, lagDays }: DraftLink): Day {
    const before = spans.get(from);
    if (!before || (type !== 'FS' && groups.has(to))) return -Infinity;
    if (type === 'FS' && (lagDays >= 0 || movesTasks)) {
      return earliestStart(calendar, before.end, Math.max(0, lagDays));
    }
    const anchor = type.startsWith('S') ? before.start : before.end + 1;
    const lead = type.endsWith('F') ? to.duration || 1 : 0;
    return workingDayAt(calendar, workingDayNumber(calendar, anchor) + lagDays - lead);
  }

  function placeDated(row: DraftRow, earliest: Day): Span {
    const span = writtenSpan(row, calendar)!;
    const doubt = doubtAbout(row);
    if (doubt) notes.push(doubt);
    if (!movesTasks || earliest <= span.start) return span;
    notes.push(noteOn(row, 'placed', 'is moved later to keep its links'));
    return spanFrom(calendar, earliest, durationOf(calendar, span));
  }

  function placeUndated(row: DraftRow, earliest: Day): Span {
    const around = datesOfGroup.get(parents.get(row));
    if (earliest > (around?.start ?? -Infinity)) {
      notes.push(noteOn(row, 'placed', 'has no dates, so it is placed by its predecessors'));
      return spanFrom(calendar, earliest, row.duration || 1);
    }
    if (around) {
      notes.push(noteOn(row, 'placed', 'has no dates, so it is placed by those of its group'));
      if (row.duration === null && !row.isMilestone) return around;
      return spanFrom(calendar, around.start, row.duration || 1);
    }
    usesStart = true;
    notes.push(noteOn(row, 'placed', 'has no dates, so it begins on the start date'));
    return spanFrom(calendar, start, row.duration || 1);
  }

  for (const row of network.sorted) {
    let earliest = earliestInGroup.get(parents.get(row)) ?? -Infinity;
    for (const link of network.incoming.get(row)!) earliest = Math.max(earliest, allowedBy(link));
    if (groups.has(row)) {
      const written = writtenSpan(row, calendar);
      datesOfGroup.set(row, written ?? datesOfGroup.get(parents.get(row)));
      if (!written || movesTasks) earliestInGroup.set(row, earliest);
      continue;
    }
    const span = isUndated(row) ? placeUndated(row, earliest) : placeDated(row, earliest);
    spans.set(row, span);
    for (let group = parents.get(row); group; group = parents.get(group)) {
      spans.set(group, overallSpan([span, spans.get(group) ?? span])!);
    }
  }
  return { spans, usesStart, notes };
}
