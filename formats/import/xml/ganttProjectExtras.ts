import { oneLine } from '@/formats/import/text';
import {
  child,
  children,
  dayIn,
  hasChild,
  numberOf,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import { spanFrom } from '@/planning/dates/calendar';
import type { WorkCalendar } from '@/types/calendar.types';
import type { DraftRow } from '@/types/import.types';

const baselinesOf = (project: XmlElement) => children(child(project, 'previous'), 'previous-tasks');
const peopleOf = (project: XmlElement) => children(child(project, 'resources'), 'resource');

/** Gives the rows what the file keeps apart from its tasks: people and the latest baseline. */
export function readExtras(
  project: XmlElement,
  byId: Map<string, DraftRow>,
  calendar: WorkCalendar,
): void {
  const names = new Map(
    peopleOf(project).map((person) => [textOf(person, 'id'), oneLine(textOf(person, 'name'))]),
  );
  for (const allocation of children(child(project, 'allocations'), 'allocation')) {
    const name = names.get(textOf(allocation, 'resource-id'));
    if (name) byId.get(textOf(allocation, 'task-id'))?.people.push(name);
  }

  for (const saved of children(baselinesOf(project).at(-1) ?? {}, 'previous-task')) {
    const row = byId.get(textOf(saved, 'id'));
    const start = dayIn(saved, 'start');
    const duration = Math.ceil(numberOf(saved, 'duration') ?? 0);
    if (!row || start === null) continue;
    row.baseline = { start, end: duration > 0 ? spanFrom(calendar, start, duration).end : start };
  }
}

export function unreadIn(project: XmlElement, tasks: XmlElement[]): string[] {
  const kinds = {
    Costs:
      tasks.some((task) => numberOf(task, 'cost-manual-value')) ||
      peopleOf(project).some((person) => hasChild(person, 'rate')),
    'Contact details': peopleOf(project).some(
      (person) => textOf(person, 'contacts') || textOf(person, 'phone'),
    ),
    'People’s days off': children(child(project, 'vacations'), 'vacation').length > 0,
    'Earlier baselines': baselinesOf(project).length > 1,
    'Custom fields': tasks.some((task) => hasChild(task, 'customproperty')),
    'Web links': tasks.some((task) => textOf(task, 'webLink')),
    Priorities: new Set(tasks.map((task) => textOf(task, 'priority'))).size > 1,
  };
  return Object.entries(kinds).flatMap(([kind, isPresent]) => (isPresent ? kind : []));
}
