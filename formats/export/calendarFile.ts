import { printable } from '@/formats/escaping';
import { isoFromDay } from '@/planning/dates/days';
import { phaseOf, tasksInOrder } from '@/planning/outline/outline';
import type { Day } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

// The format is RFC 5545. docs/exporting.md says why no library writes it.

/** A line may have 75 bytes: a space and 74 ASCII characters, or 18 characters of any size. */
const LINE_PIECE = /[ -~]{19,74}|[^]{1,18}/gu;

/** A sequence number must fit 31 bits, which seconds since 1970 do only until 2038. */
const SEQUENCE_START = Date.UTC(2025, 0, 1);

const dateValue = (day: Day) => isoFromDay(day).replaceAll('-', '');
const momentValue = (moment: number) => new Date(moment).toISOString().replace(/[-:]|\.\d+/g, '');

function textValue(text: string): string {
  return printable(text)
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n');
}

/** A long line goes on after a line break and a space. */
function textLine(name: string, text: string): string {
  return `${name}:${textValue(text)}`.match(LINE_PIECE)!.join('\r\n ');
}

/**
 * A calendar replaces an event only with one of a higher number, so each export takes its own
 * second. The time of a task's last edit would not do, since Undo takes that back too.
 */
function sequenceAt(now: number): number {
  return Math.max(0, Math.floor((now - SEQUENCE_START) / 1000));
}

export function writeCalendarFile(project: Project, now: number): string {
  const writtenAt = momentValue(now);
  const sequence = sequenceAt(now);
  const events = tasksInOrder(project).flatMap((task) => {
    const phase = phaseOf(project, task);
    return [
      'BEGIN:VEVENT',
      // The same in every export, so that a calendar can tell an update from a new event.
      textLine('UID', `${task.id}@spanwise`),
      `SEQUENCE:${sequence}`,
      `DTSTAMP:${writtenAt}`,
      `DTSTART;VALUE=DATE:${dateValue(task.start)}`,
      // An all-day event ends as the day after its last begins.
      `DTEND;VALUE=DATE:${dateValue(task.end + 1)}`,
      textLine('SUMMARY', task.name),
      ...(task.notes ? [textLine('DESCRIPTION', task.notes)] : []),
      ...(phase ? [textLine('CATEGORIES', phase.name)] : []),
      // Weeks of work should not show their owner as busy.
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    ];
  });
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Spanwise//Spanwise//EN',
    textLine('NAME', project.settings.name),
    textLine('X-WR-CALNAME', project.settings.name),
    ...events,
    'END:VCALENDAR\r\n',
  ].join('\r\n');
}
