import { ICalCalendar, ICalEventTransparency, escape } from 'ical-generator';

import { MS_PER_DAY } from '@/constants/time';
import { printable } from '@/formats/export/printable';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';

/** ical-generator calls the global `crypto.randomUUID` for each event, even one that has an id. */
export function writeCalendarFile(project: Project, now: number): string {
  const calendar = new ICalCalendar({
    // The one text that the library does not escape by itself.
    name: escape(printable(project.settings.name), false),
    prodId: { company: 'Spanwise', product: 'Spanwise', language: 'EN' },
  });
  for (const task of project.tasks) {
    const phase = byId(project.phases).get(task.phaseId ?? '');
    calendar.createEvent({
      // The same in every export, so that a calendar can tell an update from a new event.
      id: `${task.id}@spanwise`,
      stamp: new Date(now),
      allDay: true,
      start: new Date(task.start * MS_PER_DAY),
      // An all-day event ends as the day after its last begins.
      end: new Date((task.end + 1) * MS_PER_DAY),
      summary: printable(task.name),
      description: printable(task.notes) || null,
      categories: phase ? [{ name: printable(phase.name) }] : [],
      // Weeks of work should not show their owner as busy.
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  return `${calendar.toString()}\r\n`;
}
